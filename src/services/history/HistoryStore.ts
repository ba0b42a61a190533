import type { DeselectedEvent, ImportedEventLink, ImportRecord } from '@/types/history'
import type { PlanItem } from '@/types/plan'

export interface RecordListing {
  /** Newest first. */
  records: ImportRecord[]
  unreadableCount: number
}

/** What a run works on. */
export interface RunContent {
  items: PlanItem[]
  links: ImportedEventLink[]
}

export interface RecordContent extends RunContent {
  deselectedEvents: DeselectedEvent[]
}

export interface ScheduleQuery {
  uids: ReadonlySet<string>
  fingerprints: ReadonlySet<string>
}

/** What the imports of one schedule have left in the calendar. */
export interface StoredSchedule {
  id: string
  /** Records that are not undone, newest first. */
  records: ImportRecord[]
  /**
   * For each device event that was not deleted: its latest written link, with its current id. An
   * interrupted create is included without an id, since its event may exist. A link has an `attempt`
   * when any write to its event was interrupted: that write, not the user, may have deleted it.
   */
  links: ImportedEventLink[]
  /** The deselections of each element of `records`, in the same order. */
  deselectedEvents: DeselectedEvent[][]
  /** A header, index or link is unreadable, so `links` may lack imported events. */
  isIncomplete: boolean
}

/** Durable import history. Each method rejects when storage fails. */
export interface HistoryStore {
  /** Reads no links. */
  listRecords: () => Promise<RecordListing>
  /** Returns the readable records, last created first, whatever the device clock showed. */
  listRecordsByCreation: () => Promise<ImportRecord[]>
  readRecordContent: (recordId: string) => Promise<RecordContent>
  /**
   * Returns the schedules that have, or may have, a link with one of the given uids or
   * fingerprints. A record with an unreadable header is an incomplete schedule without records.
   */
  findSchedules: (query: ScheduleQuery) => Promise<StoredSchedule[]>

  createRecord: (record: ImportRecord, content: RecordContent) => Promise<void>
  /** Stores the record and the state of the changed links in one transaction. */
  saveRecord: (record: ImportRecord, changedLinks?: ImportedEventLink[]) => Promise<void>
  deleteRecord: (recordId: string) => Promise<void>
}
