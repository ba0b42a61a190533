import type { IsoDate } from './event'

/** Platform-independent content of one device event. Absent text is null, never empty. */
export interface EventSnapshot {
  title: string
  start: IsoDate
  end: IsoDate | null
  allDay: boolean
  /** IANA name or `UTC`. Null means the device zone, or no zone for an all-day event. */
  timeZone: string | null
  location: string | null
  notes: string | null
  url: string | null
  /** When present, `start` is the rule's first instance; it may be listed in `exDates`. */
  rrule: string | null
  exDates: IsoDate[]
  /** Distinct minutes before the start, ascending. */
  alarms: number[]
}

/** A group of snapshot properties that is compared and written as a unit. */
export type SnapshotField =
  'title' | 'time' | 'location' | 'notes' | 'url' | 'rrule' | 'exDates' | 'alarms'
