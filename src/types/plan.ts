import type { DeviceCalendar } from './device'
import type { IsoDate } from './event'
import type {
  DeselectedEvent,
  EventSummary,
  ImportedEventLink,
  ImportRecord,
  PlanOperation,
  SkipReason,
  WriteAction,
} from './history'
import type { SnapshotField } from './snapshot'

/** Alarms of the events being added: the file's, none, or one this many minutes before. */
export type ReminderChoice = 'file' | 'none' | number

export interface ImportOptions {
  reminder: ReminderChoice
  /** Also add to the target the duplicates that exist only in other calendars. */
  copyDuplicates: boolean
}

/** One selected row and what the plan does with it: exactly one of `action` and `skipReason`. */
export interface PlanItem extends EventSummary {
  action: WriteAction | null
  skipReason: SkipReason | null
  changedFields: SnapshotField[]
}

/** Something that Summary tells the user about the row `eventId`. */
export type PlanNotice = { eventId: string; title: string } & (
  | { type: 'flagged'; warnings: string[] }
  | {
      type: 'expanded'
      eventCount: number
      firstStart: IsoDate
      lastStart: IsoDate
      omitsEarlierDates: boolean
      omitsLaterDates: boolean
    }
  | { type: 'noOccurrences' }
  | { type: 'blocked' }
  | { type: 'overridesReverted' }
  | { type: 'privacyNotKept' }
  | { type: 'alreadyInCalendar' }
  | { type: 'otherCalendar'; calendarId: string }
  | { type: 'removal'; reason: 'cancelled' | 'missing' }
)

export interface ImportPlan {
  fileName: string
  calendar: DeviceCalendar
  /** Null for a file that starts a new schedule. */
  scheduleId: string | null
  items: PlanItem[]
  operations: PlanOperation[]
  deselectedEvents: DeselectedEvent[]
  notices: PlanNotice[]
  /** Counts of `items`; `flagged` counts the written items that have warnings. */
  counts: { created: number; updated: number; removed: number; skipped: number; flagged: number }
  /** Selected duplicates that `copyDuplicates` adds, or would add, to the target. */
  copyableDuplicateCount: number
}

/** Valid until the next run. */
export interface UndoPlan {
  record: ImportRecord
  items: PlanItem[]
  /** All links of the record. */
  links: ImportedEventLink[]
  /** File events changed since the import, by the user or by a later import. */
  editedEvents: EventSummary[]
  /** The `itemIndex` of each element of `editedEvents`. */
  editedItemIndexes: number[]
  /** Series and overrides that are kept until a later import is undone. None is in `editedEvents`. */
  blockedEvents: EventSummary[]
  /** The `itemIndex` of each element of `blockedEvents`. */
  blockedItemIndexes: number[]
}

/** Progress of an import, retry or undo, in device events. */
export interface WriteProgress {
  completedCount: number
  totalCount: number
  currentTitle: string
}
