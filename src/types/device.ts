import type { IsoDate } from './event'
import type { EventSnapshot } from './snapshot'

export type PermissionStatus = 'granted' | 'denied' | 'undetermined'

export interface DeviceCalendar {
  id: string
  title: string
  /** `#RRGGBB`. */
  color: string
  /** Account name. */
  source: string
  isWritable: boolean
}

export interface DeviceEvent {
  id: string
  calendarId: string
  snapshot: EventSnapshot
  /** Set by a lookup when the event's calendar does not allow modifications. */
  isReadOnly?: true
  /** Set by a lookup when the event has an attendee other than its owner. Calsift writes none. */
  hasGuests?: true
}

/** One visible instance of a device event. All instances of a series share `eventId`. */
export interface DeviceOccurrence {
  eventId: string
  calendarId: string
  calendarColor: string
  title: string
  start: IsoDate
  end: IsoDate
  allDay: boolean
  location: string | null
  isRecurring: boolean
  /** The user edited this occurrence separately from its series. */
  isDetached: boolean
  isBusy: boolean
}
