import { createOccurrenceIndex, type OccurrenceIndex } from '@/features/history/occurrenceIndex'
import { createTimeSlicer, type TimeSlicer } from '@/features/scheduling/timeSlicer'
import type { CalendarGateway } from '@/services/calendar/CalendarGateway'
import type { RunContent } from '@/services/history/HistoryStore'
import type { DataServices } from '@/services/Services'
import type { ImportRecord } from '@/types/history'
import type { WriteProgress } from '@/types/plan'
import { createJournal, type Journal } from './createJournal'
import { type OtherImports, readOtherImports } from './readOtherImports'
import type { RunDirection } from './recordBuilders'
import { throwStorageError } from './runErrors'

export interface RunOptions {
  /** Cancels the run before its next write. */
  signal: AbortSignal
  onProgress: (progress: WriteProgress) => void
}

interface RunRequest {
  direction: RunDirection
  /** `record` and `content` are the state before the run. */
  record: ImportRecord
  content: RunContent
  services: DataServices
  options: RunOptions
}

/** What the steps of one import, retry or undo share. */
export interface Run extends Omit<RunRequest, 'services'> {
  calendar: CalendarGateway
  journal: Journal
  occurrences: OccurrenceIndex
  slicer: TimeSlicer
  /** Reads storage on the first call only. */
  loadOtherImports: () => Promise<OtherImports>
}

export const createRun = ({ services, ...request }: RunRequest): Run => {
  const { calendar, history } = services
  const { record, content } = request
  let otherImports: Promise<OtherImports> | undefined

  return {
    ...request,
    calendar,
    slicer: createTimeSlicer(),
    journal: createJournal(request, history),
    occurrences: createOccurrenceIndex(calendar),
    loadOtherImports: () => {
      otherImports ??= readOtherImports(record, content.links, history).catch(throwStorageError)
      return otherImports
    },
  }
}
