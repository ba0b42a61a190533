import type { StoreApi } from 'zustand'
import type { IncomingFile } from '@/services/file/FileGateway'
import type { Services } from '@/services/Services'
import type { DeviceCalendar } from '@/types/device'
import type { DupAction } from '@/types/event'
import type { EventOutcome, ImportRecord } from '@/types/history'
import type { OverlapMap } from '@/types/match'
import type { ImportOptions, ImportPlan, UndoPlan, WriteProgress } from '@/types/plan'
import type { ImportSession } from '@/types/session'

export type LoadStatus = 'loading' | 'ready' | 'failed'

export interface SessionSlice {
  session: ImportSession | null
  /** Opens the picker, then the chosen file. The navigator shows Parsing for each new session. */
  chooseFile: () => Promise<void>
  /** Opens a file from another app: after the current write, and after asking if another is open. */
  receiveFile: (file: IncomingFile) => Promise<void>
  /** Stops parsing and releases the events, unless another session has replaced `sessionId`. */
  closeSession: (sessionId: string) => void
}

export interface MatchSlice {
  overlaps: OverlapMap
  /** Refreshes the matches and the plan, because the device calendar may have changed. */
  invalidateMatches: () => Promise<void>
  /** With permission, matches a stale session again and keeps the user's choices. */
  refreshMatches: () => Promise<void>
  refreshOverlaps: () => Promise<void>
}

export interface SelectionSlice {
  /** Ignores rows that cannot be selected. */
  setSelected: (eventIds: readonly string[], selected: boolean) => void
  setDupAction: (eventId: string, dupAction: DupAction) => void
}

export interface CalendarSlice {
  calendarStatus: LoadStatus | 'denied'
  /** All device calendars, including read-only ones. */
  calendars: DeviceCalendar[]
  /** With `shouldPrompt`, requests permission if it is not granted. */
  loadCalendars: (options: { shouldPrompt: boolean }) => Promise<void>
  /** Creates a calendar and makes it the target. Resolves to false when that fails. */
  createCalendar: (calendar: Pick<DeviceCalendar, 'title' | 'color'>) => Promise<boolean>
  setTargetCalendar: (calendarId: string) => void
}

export interface PlanSlice {
  importOptions: ImportOptions
  planStatus: LoadStatus
  /** The previous plan stays while `planStatus` is `loading`, but cannot be started. */
  plan: ImportPlan | null
  setImportOptions: (options: Partial<ImportOptions>) => void
  /** Builds the plan from the session's current choices, target and `importOptions`. */
  refreshPlan: () => Promise<void>
}

/** The current or latest import, retry or undo. */
export interface WriteRun {
  kind: 'import' | 'retry' | 'undo'
  calendarTitle: string
  startedAt: number
  /** Updated at most ten times a second. */
  progress: WriteProgress
  /** `failed`: the run could not start, and nothing was written. */
  status: 'running' | 'cancelling' | 'finished' | 'failed'
  /** Set when `status` is `finished`. */
  result: { record: ImportRecord; outcomes: EventOutcome[] } | null
}

/** Each `start` action sets `run` at once, or returns false when another run is active. */
export interface RunSlice {
  run: WriteRun | null
  startImport: () => boolean
  startRetry: (record: ImportRecord) => boolean
  startUndo: (plan: UndoPlan, options: { includeEdited: boolean }) => boolean
  cancelRun: () => void
  /** Resolves the writes that earlier runs left in flight. Does nothing during a run. */
  recoverWrites: () => Promise<void>
}

export interface HistorySlice {
  historyStatus: LoadStatus
  /** Newest first. */
  records: ImportRecord[]
  unreadableRecordCount: number
  loadHistory: () => Promise<void>
  /** Resolves to false when storage fails. */
  dismissAttention: (record: ImportRecord) => Promise<boolean>
  /** Resolves to false when storage fails. */
  deleteRecord: (recordId: string) => Promise<boolean>
}

export type StoreState = SessionSlice &
  MatchSlice &
  SelectionSlice &
  CalendarSlice &
  PlanSlice &
  RunSlice &
  HistorySlice

export type SliceCreator<Slice> = (store: StoreApi<StoreState>, services: Services) => Slice
