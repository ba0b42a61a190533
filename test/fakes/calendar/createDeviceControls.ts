import { parseIsoDate } from '@/features/timeZone/isoDate'
import type { OccurrenceQuery } from '@/services/calendar/CalendarGateway'
import type { PermissionStatus } from '@/types/device'
import type { IsoDate } from '@/types/event'
import type { EventSnapshot } from '@/types/snapshot'
import type { DeviceState, WritePredicate } from './createDeviceState'
import type { EventDatabase } from './EventDatabase'
import { expandSnapshot, getOccurrenceSpan } from './expandSnapshot'

const sortByKey = <Item>(items: Item[], getKey: (item: Item) => string): Item[] =>
  items
    .map(item => ({ item, key: getKey(item) }))
    .sort((left, right) => Number(left.key > right.key) - Number(left.key < right.key))
    .map(({ item }) => item)

/** Actions of the user in their calendar app. They need no permission and never fail or wait. */
const createUserControls = (state: DeviceState, database: EventDatabase) => {
  const applyChange = <Result>(mutateState: () => Result): Result => {
    const result = mutateState()
    state.notifyListeners()
    return result
  }

  return {
    /** Returns the id of the new event. */
    addEvent: (calendarId: string, snapshot: EventSnapshot, { isBusy = true } = {}) =>
      applyChange(() => database.addEvent(calendarId, snapshot, isBusy)),

    editEvent: (id: string, changes: Partial<EventSnapshot>) =>
      applyChange(() => database.editEvent(id, changes)),

    addGuest: (id: string, email: string) => applyChange(() => database.addGuest(id, email)),

    deleteEvent: (id: string) => applyChange(() => database.deleteEvent(id)),

    /** `findEvent` does not report this change. */
    deleteOccurrence: (id: string, start: IsoDate) =>
      applyChange(() => database.deleteOccurrence(id, start)),

    /** Returns the occurrence's own id. Except on iOS, `findEvent` lists `start` in `exDates`. */
    editOccurrence: (id: string, start: IsoDate, changes: Partial<EventSnapshot>) => {
      const { snapshot } = database.getEvent(id)
      const span = getOccurrenceSpan(snapshot, parseIsoDate(start))
      const occurrence = { ...snapshot, ...span, rrule: null, exDates: [], ...changes }
      return applyChange(() => database.detachOccurrence(id, start, occurrence))
    },

    deleteCalendar: (calendarId: string) =>
      applyChange(() => {
        database
          .listEvents()
          .filter(event => event.calendarId === calendarId && event.seriesId === null)
          .forEach(event => database.deleteEvent(event.id))
        state.calendars.delete(calendarId)
      }),

    setCalendarWritable: (calendarId: string, isWritable: boolean) =>
      applyChange(() => {
        state.calendars.set(calendarId, { ...state.calendars.get(calendarId), isWritable })
      }),
  }
}

/** The controls that every fake device offers to tests and to the browser preview. */
export const createDeviceControls = (state: DeviceState, database: EventDatabase) => ({
  user: createUserControls(state, database),

  getPermission: () => state.permission,

  setPermission: (permission: PermissionStatus) => {
    state.permission = permission
    state.notifyListeners()
  },

  /** Sets the answer to the prompt, which appears only while the status is `undetermined`. */
  setPromptAnswer: (answer: DeviceState['promptAnswer']) => {
    state.promptAnswer = answer
  },

  /** Fails each create, update and delete of the matching events. `[]` ends the failures. */
  failWrites: (titlesOrPredicate: string[] | WritePredicate) => {
    state.shouldFailWrite = Array.isArray(titlesOrPredicate)
      ? snapshot => titlesOrPredicate.includes(snapshot.title)
      : titlesOrPredicate
  },

  setWriteDelay: (delayMs: number) => {
    state.writeDelayMs = delayMs
  },

  /** Calls `listener` when events, calendars or the permission change. Returns the unsubscriber. */
  subscribe: (listener: () => void) => {
    state.listeners.add(listener)
    return () => {
      state.listeners.delete(listener)
    }
  },

  listStoredCalendars: () => [...state.calendars.values()],

  /** Returns the events with their ids, in creation order. */
  listStoredEvents: database.listEvents,

  /** Returns the events without ids, ordered by start and title, to compare two device states. */
  getContents: () =>
    sortByKey(
      database.listEvents().map(({ calendarId, snapshot }) => ({ calendarId, ...snapshot })),
      event =>
        [
          event.start,
          event.title,
          event.calendarId,
          event.end,
          event.location,
          event.rrule,
          event.notes,
        ].join('\n'),
    ),

  /** Returns what the calendar app shows in the range, ordered by start and title. */
  listStoredOccurrences: ({ start, end, calendarIds }: OccurrenceQuery) => {
    const [from, to] = [Date.parse(start), Date.parse(end)]
    const occurrences = database
      .listEvents()
      .filter(event => calendarIds?.includes(event.calendarId) ?? true)
      .flatMap(({ id, calendarId, snapshot, isBusy, seriesId }) =>
        expandSnapshot(snapshot, from, to).map(span => ({
          eventId: seriesId ?? id,
          calendarId,
          calendarColor: state.calendars.get(calendarId).color,
          title: snapshot.title,
          ...span,
          allDay: snapshot.allDay,
          location: snapshot.location,
          isRecurring: snapshot.rrule !== null || seriesId !== null,
          isDetached: seriesId !== null,
          isBusy,
        })),
      )
    return sortByKey(occurrences, occurrence => `${occurrence.start}\n${occurrence.title}`)
  },
})
