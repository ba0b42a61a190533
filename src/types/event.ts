import type { EventMatch, OverrideContext, SeriesContext } from './match'

/**
 * A timed value is a UTC instant, `YYYY-MM-DDTHH:mm:ssZ`. An all-day value is `YYYY-MM-DD`, and an
 * all-day end is exclusive. Values of one form sort correctly as strings.
 */
export type IsoDate = string

/** UTC offset rules of one zone, from the platform's database or from a VTIMEZONE. */
export interface TimeZoneRules {
  /** Returns local time minus UTC, in milliseconds, at the epoch millisecond `instant`. */
  getOffset: (instant: number) => number
}

export interface Attendee {
  name: string
  email: string
  /** Upper-case PARTSTAT value, such as `ACCEPTED`. */
  status: string
}

export interface Alarm {
  /** Minutes before the start; negative for an alarm after it. */
  minutesBefore: number
}

export interface Occurrence {
  start: IsoDate
  end: IsoDate | null
}

/** The fields that determine when an event occurs. */
export interface EventSchedule {
  start: IsoDate
  /** Null only for a timed event without an end. */
  end: IsoDate | null
  allDay: boolean
  /** IANA name or `UTC`. Null for all-day events, floating times and `customTimeZone`. */
  timeZone: string | null
  /** Rules of a zone that has no IANA equivalent. */
  customTimeZone?: TimeZoneRules | null
  /** Canonical RRULE value. UNTIL is a UTC date-time, or a date for an all-day event. */
  rrule: string | null
  /** Sorted starts of excluded occurrences, in the form of `start`. */
  exDates: IsoDate[]
  /** Sorted RDATE occurrences. */
  rDates?: Occurrence[]
  /** The days in the DURATION of a timed event, whose length varies with DST (RFC 5545 §3.3.6). */
  nominalDayCount?: number
}

/** A schedule as a file states it. */
export interface FileSchedule extends EventSchedule {
  customTimeZone: TimeZoneRules | null
  rDates: Occurrence[]
}

/** One VEVENT as the parser returns it. `exDates` includes the occurrences that have overrides. */
export interface FileEvent extends FileSchedule {
  /** Empty when the VEVENT has no UID. */
  uid: string
  /** Original start of the occurrence that this event overrides. */
  recurrenceId: IsoDate | null
  title: string
  location: string | null
  /** As written, so it can be HTML. In a `ParsedEvent` it is plain text. */
  description: string | null
  url: string | null
  organizer: string | null
  attendees: Attendee[]
  alarms: Alarm[]
  /** `missing` marks an imported event that a newer file of its schedule no longer contains. */
  status: 'confirmed' | 'cancelled' | 'missing'
  sequence: number
  /** CLASS is PRIVATE or CONFIDENTIAL. */
  isPrivate: boolean
  /** Sentences shown to the user. */
  warnings: string[]
}

export type DupState = 'new' | 'duplicate' | 'changed'
export type DupAction = 'skip' | 'update'

/**
 * One Preview row. For a cancelled or missing event, `selected` means "remove it from the
 * calendar"; without a `match` there is nothing to remove and it is never selected.
 */
export interface ParsedEvent extends FileEvent {
  /** Unique within the session, and stable when matching runs again. */
  id: string
  fingerprint: string
  selected: boolean
  dupState: DupState
  dupAction: DupAction
  match: EventMatch | null
  /** The user left this event out of the previous import of its schedule. */
  wasDeselected: boolean
  /** An earlier write to the event is unresolved, so the plan skips the row. */
  isBlocked?: true
  seriesContext?: SeriesContext
  overrideContext?: OverrideContext
}

export interface DroppedEvent {
  title: string
  /** Sentence shown to the user. */
  reason: string
}

export interface ParsedCalendar {
  /** NAME or X-WR-CALNAME. */
  name: string | null
  events: FileEvent[]
  droppedEvents: DroppedEvent[]
  /** The decoded text contains U+FFFD. */
  hasUndecodableText: boolean
}
