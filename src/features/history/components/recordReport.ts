import type { IconName } from '@/components/Icon'
import { formatCount } from '@/features/formatting/countFormat'
import type { Tone } from '@/theme/colors'
import type { ImportRecord, UndoCounts } from '@/types/history'
import { describeFailures, describeWrittenShare, STOP_MESSAGES } from './recordText'

interface RecordReport {
  icon: IconName
  tone: Tone
  message: string
}

const createWarning = (message: string): RecordReport => ({
  icon: 'alert',
  tone: 'warning',
  message,
})

const describeCount = (count: number, predicate: string) =>
  count > 0 && `${formatCount(count, 'event was', 'events were')} ${predicate}.`

const getUndoReport = ({ status, stopReason }: ImportRecord, counts: UndoCounts): RecordReport => {
  const message = [
    status === 'undone' ? 'This import was undone.' : 'The undo is not finished.',
    describeCount(counts.removed, 'removed'),
    describeCount(counts.restored, 'restored'),
    describeCount(counts.missing, 'no longer in the calendar'),
    describeCount(counts.kept, 'kept'),
    stopReason && STOP_MESSAGES[stopReason],
  ]
    .filter(Boolean)
    .join(' ')

  const hasProblems = status !== 'undone' || stopReason !== null || counts.missing > 0
  return hasProblems ? createWarning(message) : { icon: 'undo', tone: 'accent', message }
}

/** Describes how the record's latest run ended. Null for a complete import. */
export const getRecordReport = (record: ImportRecord): RecordReport | null => {
  if (record.undoCounts) return getUndoReport(record, record.undoCounts)

  const share = describeWrittenShare(record)
  if (record.stopReason) {
    return createWarning(`Stopped after ${share}. ${STOP_MESSAGES[record.stopReason]}`)
  }
  if (record.status === 'cancelled') {
    return { icon: 'stop-circle-outline', tone: 'accent', message: `Cancelled after ${share}.` }
  }
  return record.counts.failed > 0 ? createWarning(describeFailures(record)) : null
}
