import type { IsoDate } from '@/types/event'
import type { EventDatabase, StoredEvent } from './EventDatabase'

interface MemoryEvent extends StoredEvent {
  deletedStarts: IsoDate[]
  detachedIdByStart: Map<IsoDate, string>
}

const addExDates = ({ snapshot }: MemoryEvent, starts: IsoDate[]) =>
  starts.length === 0 || snapshot.rrule === null
    ? snapshot
    : { ...snapshot, exDates: [...new Set([...snapshot.exDates, ...starts])].sort() }

const convertToStoredEvent = (event: MemoryEvent): StoredEvent => ({
  id: event.id,
  calendarId: event.calendarId,
  snapshot: addExDates(event, [...event.deletedStarts, ...event.detachedIdByStart.keys()]),
  isBusy: event.isBusy,
  seriesId: event.seriesId,
  guestEmails: event.guestEmails,
})

/** Stores snapshots unchanged. */
export const createMemoryDatabase = () => {
  const events = new Map<string, MemoryEvent>()
  let lastEventNumber = 0

  const insertEvent = (fields: Omit<StoredEvent, 'id'>) => {
    lastEventNumber += 1
    const id = `event-${lastEventNumber}`
    events.set(id, { ...fields, id, deletedStarts: [], detachedIdByStart: new Map() })
    return id
  }

  const database: EventDatabase = {
    listEvents: () => [...events.values()].map(convertToStoredEvent),
    getEvent: id => convertToStoredEvent(events.get(id)),
    addEvent: (calendarId, snapshot, isBusy) =>
      insertEvent({ calendarId, snapshot, isBusy, seriesId: null }),
    editEvent: (id, changes) => {
      const event = events.get(id)
      event.snapshot = { ...event.snapshot, ...changes }
    },
    addGuest: (id, email) => {
      const event = events.get(id)
      event.guestEmails = [...(event.guestEmails ?? []), email]
    },
    deleteEvent: id => {
      events.get(id).detachedIdByStart.forEach(detachedId => events.delete(detachedId))
      events.delete(id)
    },
    deleteOccurrence: (id, start) => {
      events.get(id).deletedStarts.push(start)
    },
    detachOccurrence: (id, start, snapshot) => {
      const { calendarId, isBusy, detachedIdByStart } = events.get(id)
      const detachedId = insertEvent({ calendarId, snapshot, isBusy, seriesId: id })
      detachedIdByStart.set(start, detachedId)
      return detachedId
    },
  }

  /** Returns what a gateway can read of the event: deleted occurrences are not part of it. */
  const readEvent = (id: string) => {
    const event = events.get(id)
    if (!event) return null
    const snapshot = addExDates(event, [...event.detachedIdByStart.keys()])
    return { id, calendarId: event.calendarId, snapshot, hasGuests: event.guestEmails && true }
  }

  return { ...database, readEvent }
}
