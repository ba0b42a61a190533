import { getDeviceInstant } from '@/features/timeZone/localTime'

import type { EventDatabase, StoredEvent } from '../EventDatabase'
import {
  convertEventToSnapshot,
  convertSnapshotToProperties,
  createEmptyEvent,
  type EventKitEvent,
} from './eventKitEvent'
import { formatEventKitRule } from './eventKitRule'

export type EventStore = ReturnType<typeof createEventStore>

const validateEvent = ({ startDate, endDate, rule, allDay }: EventKitEvent) => {
  if (startDate === undefined) throw new Error('No start date has been set.')
  if (endDate === undefined) throw new Error('No end date has been set.')
  if (endDate < startDate) throw new Error('The start date must be before the end date.')
  if (rule) formatEventKitRule(rule, allDay)
}

const convertToStoredEvent = (event: EventKitEvent): StoredEvent => ({
  id: event.id,
  calendarId: event.calendarId,
  snapshot: convertEventToSnapshot(event),
  isBusy: event.isBusy,
  seriesId: event.seriesId,
  guestEmails: event.guestEmails,
})

/** An EKEventStore. */
export const createEventStore = () => {
  const events = new Map<string, EventKitEvent>()
  let lastItemNumber = 0

  const createIdentifier = () => {
    lastItemNumber += 1
    return `ITEM-${lastItemNumber}`
  }

  const saveEvent = (event: EventKitEvent) => {
    validateEvent(event)
    const id = event.id ?? createIdentifier()
    events.set(id, { ...event, id, timeZone: event.allDay ? null : event.timeZone })
    return id
  }

  const removeEvent = (id: string) => {
    if (events.get(id).exceptionDates.length > 0) {
      const detachedEvents = [...events.values()].filter(event => event.seriesId === id)
      detachedEvents.forEach(event => events.delete(event.id))
    }
    events.delete(id)
  }

  const removeOccurrence = (id: string, startDate: number) => {
    const event = events.get(id)
    if (event.rule) saveEvent({ ...event, exceptionDates: [...event.exceptionDates, startDate] })
    else removeEvent(id)
  }

  const database: EventDatabase = {
    listEvents: () => [...events.values()].map(convertToStoredEvent),
    getEvent: id => convertToStoredEvent(events.get(id)),
    addEvent: (calendarId, snapshot, isBusy) =>
      saveEvent({
        ...createEmptyEvent(calendarId),
        ...convertSnapshotToProperties(snapshot),
        isBusy,
      }),
    editEvent: (id, changes) => {
      const event = events.get(id)
      saveEvent({
        ...event,
        ...convertSnapshotToProperties({ ...convertEventToSnapshot(event), ...changes }),
      })
    },
    addGuest: (id, email) => {
      const event = events.get(id)
      saveEvent({ ...event, guestEmails: [...(event.guestEmails ?? []), email] })
    },
    deleteEvent: removeEvent,
    deleteOccurrence: (id, start) => removeOccurrence(id, getDeviceInstant(start)),
    detachOccurrence: (seriesId, start, snapshot) => {
      const { calendarId } = events.get(seriesId)
      removeOccurrence(seriesId, getDeviceInstant(start))
      return saveEvent({
        ...createEmptyEvent(calendarId),
        ...convertSnapshotToProperties(snapshot),
        seriesId,
      })
    },
  }

  /** Gives every event a new identifier, as a full sync does. Returns the new ids by old id. */
  const changeEventIds = () => {
    const previousEvents = [...events.values()]
    const newIdByOldId = new Map(previousEvents.map(event => [event.id, createIdentifier()]))
    events.clear()
    previousEvents.forEach(event =>
      saveEvent({
        ...event,
        id: newIdByOldId.get(event.id),
        seriesId: newIdByOldId.get(event.seriesId) ?? null,
      }),
    )
    return newIdByOldId
  }

  return { database, events, saveEvent, removeEvent, removeOccurrence, changeEventIds }
}
