import type { IsoDate } from './event'
import type { EventSnapshot, SnapshotField } from './snapshot'

export type WriteAction = 'created' | 'updated' | 'deleted'

/**
 * Why one write, or its undo, did not happen. `blocked`: another import must be finished or undone
 * first. `duplicated`: a replacement and its original both exist, and both have edits.
 */
export type WriteError = 'rejected' | 'missing' | 'readOnly' | 'edited' | 'blocked' | 'duplicated'

/** Why a run ended before its last operation, other than by Cancel. */
export type StopReason = 'interrupted' | 'permissionDenied' | 'calendarMissing' | 'storageFailed'

/**
 * `superseded`: a later import or the user added, changed or removed the event before the write.
 * `blocked`: an earlier write to the event is unresolved.
 */
export type SkipReason =
  'duplicate' | 'changeSkipped' | 'alreadyInCalendar' | 'noOccurrences' | 'superseded' | 'blocked'

/** Counts of file events. A series written as several device events counts once. */
export interface ImportCounts {
  created: number
  updated: number
  removed: number
  skipped: number
  failed: number
}

/** State of a record's undo, in file events. */
export interface UndoCounts {
  removed: number
  restored: number
  missing: number
  /** Edited, read-only or rejected: still in the calendar. */
  kept: number
}

export interface ImportRecord {
  id: string
  /** Shared by all imports of one schedule: the id of its first record. */
  scheduleId: string
  fileName: string
  createdAt: string
  calendarId: string
  calendarTitle: string
  calendarColor: string
  kind: 'import' | 'update'
  status: 'complete' | 'partial' | 'cancelled' | 'undone'
  needsAttention: boolean
  counts: ImportCounts
  /** Number of file events that the plan creates, updates or removes. */
  plannedCount: number
  /** Applies to the latest run: the undo when `undoCounts` is set, otherwise the import. */
  stopReason: StopReason | null
  /** Null until an undo starts. */
  undoCounts: UndoCounts | null
  /** A link has an `attempt`. */
  hasUnresolvedWrite?: boolean
}

export interface EventIdentity {
  uid: string
  recurrenceId: IsoDate | null
  fingerprint: string
}

export interface DeselectedEvent extends EventIdentity {
  title: string
  start: IsoDate
}

/** One planned write to one device event. */
export interface PlanOperation extends EventIdentity {
  action: WriteAction
  /** Index into the plan's `items`. The operations of an expanded series share it. */
  itemIndex: number
  /** Further items that this write serves: overrides of the series that it changes. */
  sharedItemIndexes?: number[]
  /** Identity of the device event across updates and id changes. Null for a create. */
  eventKey: string | null
  /**
   * Identity of the file event across versions, shared by its occurrences. A copy in another
   * calendar appends a suffix. Null in the first import, where the record and `itemIndex` identify it.
   */
  groupKey: string | null
  /** The recurring file event of which this single device event is one occurrence. */
  parentSeries: Pick<EventSnapshot, 'start' | 'end' | 'rrule'> | null
  /** The alarms were chosen on Summary, so a newer file does not change them. */
  hasChosenReminder: boolean
  /** The user chose this write although it conflicts with their edits of single occurrences. */
  canDiscardOccurrenceEdits?: boolean
  /** The user chose this write although it loses guests that they added. */
  canDiscardGuests?: boolean
  sequence: number
  calendarId: string
  /** Null for a create that has not succeeded. */
  calendarEventId: string | null
  /** The event as the file states it: the base for the next comparison with a newer file. */
  fileSnapshot: EventSnapshot
  /** Device content before the write. Null for a create. */
  previousSnapshot: EventSnapshot | null
  /** Device content after the write, with kept user edits and the reminder choice. Null for a delete. */
  writtenSnapshot: EventSnapshot | null
}

/** Content of one device event before and after a write. Null means that it does not exist. */
export interface EventChange {
  before: EventSnapshot | null
  after: EventSnapshot | null
}

/** A write that has started and whose effect is not known yet. */
export interface WriteAttempt extends EventChange {
  /** Events that already had the title and start of `after`. The write did not create them. */
  existingEventIds: string[]
}

/** A stored operation and its outcome. `writing` and `undoing` mark a write in flight. */
export interface ImportedEventLink extends PlanOperation {
  recordId: string
  /** Index into the record's links. */
  index: number
  eventKey: string
  state: 'pending' | 'writing' | 'written' | 'failed' | 'undoing' | 'undone' | 'superseded'
  /** The failure of the write (state `failed`) or of its undo (any later state). */
  error: WriteError | null
  attempt?: WriteAttempt
  /** The newest record when a retry wrote the link. Its plan predates the write. */
  retriedAfterRecordId?: string
  /** The last start that a write by any record gave or found. Unset while a create is in flight. */
  latestStart?: IsoDate
}

/** What a list row shows of one file event. */
export interface EventSummary {
  title: string
  start: IsoDate
  allDay: boolean
  rrule: string | null
}

export type OutcomeStatus = WriteAction | 'skipped' | 'failed' | 'pending' | 'undone' | 'kept'

/** One row of Result or History detail. */
export interface EventOutcome extends EventSummary {
  status: OutcomeStatus
  /** The planned action. Null for a skipped event. */
  action: WriteAction | null
  changedFields: SnapshotField[]
  skipReason: SkipReason | null
  error: WriteError | null
}

export type HistoryFilter = 'all' | 'imports' | 'updates' | 'undone' | 'needsAttention'
