import type { DeviceEvent, DeviceOccurrence } from './device'
import type { ImportedEventLink } from './history'
import type { EventSnapshot, SnapshotField } from './snapshot'

/** The latest written link of a device event, with that event's current content. */
export interface LinkedEvent {
  link: ImportedEventLink
  /** Null when the lookup was not possible: no permission, or it failed. */
  deviceEvent: DeviceEvent | null
}

/** The relation of a Preview row to an earlier import. */
export interface EventMatch {
  /** One entry per device event; several for an expanded series. */
  linkedEvents: LinkedEvent[]
  importedAt: string
  /** Old values of the diff: what the earlier file stated. */
  before: EventSnapshot
  /** New values of the diff. */
  after: EventSnapshot
  /** What the device shows now. Equals `before` when it could not be read. */
  current: EventSnapshot
  changedFields: SnapshotField[]
  /** Fields that the user edited and that applying this row would overwrite or delete. */
  conflictingFields: SnapshotField[]
  /** The file's SEQUENCE is lower than the imported one. */
  isOlder: boolean
}

/** The earlier import of which the open file is another version. */
export interface RecognizedSchedule {
  id: string
  calendarId: string
  importedAt: string
}

/** Busy device occurrences that intersect a row, by row id, in start order. */
export type OverlapMap = ReadonlyMap<string, DeviceOccurrence[]>
