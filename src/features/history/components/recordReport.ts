import type { IconName } from '@/components/Icon'
import { formatCount } from '@/features/formatting/countFormat'
import type { Tone } from '@/theme/colors'
import type { ImportRecord, UndoCounts } from '@/types/history'
import { describeFailures, describeStop, describeWrittenShare } from './recordText'

interface RecordReport {
  icon: IconName
  tone: Tone
  title: string
  message: string
}

const createWarning = (title: string, message: string): RecordReport => ({
  icon: 'alert',
  tone: 'warning',
  title,
  message,
})

const describeCount = (count: number, predicate: string) =>
  count > 0 ? `${formatCount(count, 'event was', 'events were')} ${predicate}.` : null

const getUndoReport = (record: ImportRecord, counts: UndoCounts): RecordReport => {
  const sentences = [
    describeStop(record),
    describeCount(counts.removed, 'removed'),
    describeCount(counts.restored, 'restored'),
    describeCount(counts.missing, 'no longer in the calendar'),
    describeCount(counts.kept, 'kept'),
  ].filter(sentence => sentence !== null)
  const message = sentences.join('\n') || 'Your calendar did not need to change.'

  if (record.status !== 'undone') return createWarning('Undo not finished', message)
  if (counts.missing > 0) return createWarning('This import was undone', message)
  return { icon: 'undo', tone: 'accent', title: 'This import was undone', message }
}

/** Describes how the record's latest run ended. Null for a complete import. */
export const getRecordReport = (record: ImportRecord): RecordReport | null => {
  if (record.undoCounts) return getUndoReport(record, record.undoCounts)

  const share = describeWrittenShare(record)
  const stopMessage = describeStop(record)
  if (stopMessage) return createWarning(`Stopped after ${share}`, stopMessage)
  if (record.status === 'cancelled') {
    return {
      icon: 'stop-circle-outline',
      tone: 'accent',
      title: 'Import cancelled',
      message: `${share} imported.`,
    }
  }
  if (record.counts.failed > 0) {
    return createWarning('Import not finished', describeFailures(record))
  }
  return null
}
