import type { DeviceEvent, DeviceOccurrence } from './device'
import type { IsoDate, Occurrence } from './event'
import type { ImportedEventLink } from './history'
import type { EventSnapshot, SnapshotField } from './snapshot'

/** The latest written link of a device event, with that event's current content. */
export interface LinkedEvent {
  link: ImportedEventLink
  /** Null when the lookup was not possible: no permission, or it failed. */
  deviceEvent: DeviceEvent | null
}

/**
 * The relation of a Preview row to an earlier import. A new row has one, without `linkedEvents`, only
 * to say why it starts deselected.
 */
export interface EventMatch {
  /** One entry per device event; several for an expanded series. */
  linkedEvents: LinkedEvent[]
  importedAt: string
  /** Old values of the diff: what the earlier file stated. */
  before: EventSnapshot
  /** New values of the diff. */
  after: EventSnapshot
  /** What the device shows now. What was last written when it could not be read. */
  current: EventSnapshot
  changedFields: SnapshotField[]
  /** Fields that the user edited and that applying this row would overwrite or delete. */
  conflictingFields: SnapshotField[]
  /** Applying this row would lose guests that the user added. */
  discardsGuests?: true
  /** The file's SEQUENCE is lower than the imported one. */
  isOlder: boolean
  /**
   * Another reason why the row is not applied by default: the device event's title or start is not
   * what was written, or it has only its title and time in common with an unrelated import.
   */
  reviewReason?: 'renamedOrMoved' | 'otherSchedule'
}

/** The occurrences of a series row that are, or were, separate events. */
export interface SeriesContext {
  /** Occurrences that override rows of the same file decide. */
  overriddenStarts: IsoDate[]
  /** Occurrences that have an imported override which stays, or that the user deleted. */
  detachedStarts: IsoDate[]
  /** Imported overrides that the file has dropped. Adding or updating the series deletes them. */
  revertedOverrides: LinkedEvent[]
}

/** The series of an override row. */
export interface OverrideContext {
  /** Id of the series' row; null when the file does not contain the series. */
  seriesRowId: string | null
  /** The device events of the imported series. */
  seriesEvents: LinkedEvent[]
  /** The occurrence that returns to the series when this `missing` row is removed. */
  restoredOccurrence: Occurrence | null
}

/** The earlier import of which the open file is another version. */
export interface RecognizedSchedule {
  id: string
  calendarId: string
  importedAt: string
}

/** Busy device occurrences that intersect a row, by row id, in start order. */
export type OverlapMap = ReadonlyMap<string, DeviceOccurrence[]>
