import type {
  DeviceCalendar,
  DeviceEvent,
  DeviceOccurrence,
  PermissionStatus,
} from '@/types/device'
import type { IsoDate } from '@/types/event'
import type { EventSnapshot } from '@/types/snapshot'

export interface OccurrenceQuery {
  /** UTC instants. An occurrence is listed when it intersects or touches the range. */
  start: IsoDate
  end: IsoDate
  /** All calendars when omitted. */
  calendarIds?: string[]
}

/** The device calendar. Every rejection is a `CalendarError`. */
export interface CalendarGateway {
  getPermissionStatus: () => Promise<PermissionStatus>
  requestPermission: () => Promise<PermissionStatus>
  listCalendars: () => Promise<DeviceCalendar[]>
  createCalendar: (calendar: Pick<DeviceCalendar, 'title' | 'color'>) => Promise<DeviceCalendar>
  listOccurrences: (query: OccurrenceQuery) => Promise<DeviceOccurrence[]>

  /**
   * Reads the event `known.id`; null when it does not exist. A property that the platform cannot
   * read back, or that it stores exactly as writing `known.snapshot` would, is returned with the
   * value from `known.snapshot`. An unedited event therefore equals the snapshot that was written.
   */
  findEvent: (known: DeviceEvent) => Promise<DeviceEvent | null>
  /** `findEvent` for each element, in order, with as few native calls as possible. */
  findEvents: (known: DeviceEvent[]) => Promise<(DeviceEvent | null)[]>

  /** Returns the id of the new event. */
  createEvent: (calendarId: string, snapshot: EventSnapshot) => Promise<string>
  /**
   * Writes the fields in which `snapshot` differs from `current.snapshot`. The caller has just read
   * `current` and checked `canUpdateInPlace`. Excluding an absent occurrence succeeds.
   */
  updateEvent: (current: DeviceEvent, snapshot: EventSnapshot) => Promise<void>
  /**
   * Deletes the event, or the whole series. The caller has just read `current`. Succeeds when it no
   * longer exists.
   */
  deleteEvent: (current: DeviceEvent) => Promise<void>

  /** Whether one native recurring event can express the snapshot's rule, zone and exclusions. */
  canStoreSeries: (snapshot: EventSnapshot) => boolean
  /** False when the change requires creating a replacement and deleting the original. */
  canUpdateInPlace: (current: EventSnapshot, next: EventSnapshot) => boolean
}
