import type { DroppedEvent, ParsedEvent } from './event'
import type { FileErrorCode } from './FileError'
import type { RecognizedSchedule } from './match'

/** One open file and the user's choices. Held in memory only. */
export interface ImportSession {
  id: string
  fileName: string
  state: 'parsing' | 'preview' | 'importing' | 'cancelled' | 'done'
  /** Number of events read so far. */
  progress: number
  /** Why parsing failed; `state` then stays `parsing`. */
  errorCode: FileErrorCode | null
  /** Rows with the user's choices. A choice replaces only the row that it changes. */
  events: ParsedEvent[]
  /** The same rows with default choices. Its identity changes only when matching runs again. */
  defaultEvents: ParsedEvent[]
  /** The file's rows before matching. */
  unmatchedEvents: ParsedEvent[]
  eventIndexById: ReadonlyMap<string, number>
  calendarName: string | null
  droppedEvents: DroppedEvent[]
  hasUndecodableText: boolean
  schedule: RecognizedSchedule | null
  targetCalendarId: string | null
  /** Matching ran without calendar permission, or the app has been in the background since. */
  isMatchStale: boolean
  /** Matching could not read the history, so earlier imports were not recognised. */
  isHistoryUnreadable: boolean
  /** Aborted when the session is closed or replaced. */
  abortController: AbortController
}
