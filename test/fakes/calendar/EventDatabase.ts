import type { DeviceEvent } from '@/types/device'
import type { IsoDate } from '@/types/event'
import type { EventSnapshot } from '@/types/snapshot'

/** A stored event. Its `exDates` include the occurrences that the user deleted or edited. */
export interface StoredEvent extends DeviceEvent {
  isBusy: boolean
  /** For an occurrence that the user edited, the id of its series. */
  seriesId: string | null
  guestEmails?: string[]
}

/** One platform's event storage as its calendar app sees it, without a permission check. */
export interface EventDatabase {
  listEvents: () => StoredEvent[]
  getEvent: (id: string) => StoredEvent
  addEvent: (calendarId: string, snapshot: EventSnapshot, isBusy: boolean) => string
  editEvent: (id: string, changes: Partial<EventSnapshot>) => void
  addGuest: (id: string, email: string) => void
  /** Also deletes the edited occurrences of a series. */
  deleteEvent: (id: string) => void
  deleteOccurrence: (id: string, start: IsoDate) => void
  /** Replaces one occurrence with a single event, and returns the id of that event. */
  detachOccurrence: (id: string, start: IsoDate, snapshot: EventSnapshot) => string
}
