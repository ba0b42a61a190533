import { formatCount, formatNumber } from '@/features/formatting/countFormat'
import type { ImportRecord, StopReason } from '@/types/history'

const STOP_MESSAGES: Record<StopReason, string> = {
  interrupted: 'Calsift was closed before it finished.',
  permissionDenied: 'Calendar access was turned off. Allow it in Settings to finish.',
  calendarMissing: 'The calendar is no longer on this phone.',
  storageFailed: 'Calsift could not save its progress. Free up some space on this phone.',
}

export const countWrittenEvents = ({ counts }: ImportRecord) =>
  counts.created + counts.updated + counts.removed

/** Whether "Try again" cannot finish the import, although opening its file again can. */
export const needsFileAgain = (record: ImportRecord) =>
  record.undoCounts === null && record.stopReason === 'calendarMissing'

/** Why the latest run stopped, and what to do. Null when it was not stopped. */
export const describeStop = (record: ImportRecord): string | null => {
  if (!record.stopReason) return null
  const message = STOP_MESSAGES[record.stopReason]
  return needsFileAgain(record) ? `${message} Open the file again to retry.` : message
}

/** "104 of 800 events" */
export const describeWrittenShare = (record: ImportRecord) =>
  `${formatNumber(countWrittenEvents(record))} of ${formatCount(record.plannedCount, 'event')}`

export const describeFailures = ({ counts, kind }: ImportRecord) =>
  `${formatCount(counts.failed, 'event')} could not be ${kind === 'import' ? 'added' : 'saved'}.`

const listNonZeroCounts = (countByLabel: Record<string, number>) =>
  Object.entries(countByLabel)
    .filter(([, count]) => count > 0)
    .map(([label, count]) => `${formatNumber(count)}\u00a0${label}`)

const listSummaryParts = (record: ImportRecord): string[] => {
  const { counts, undoCounts, status } = record

  if (undoCounts) {
    const { removed, restored, kept } = undoCounts
    const prefix = status === 'undone' ? 'Undone' : 'Partly undone'
    return [prefix, ...listNonZeroCounts({ removed, restored, kept })]
  }
  if (status === 'cancelled' || record.stopReason) {
    const share = `${formatNumber(countWrittenEvents(record))} of ${formatNumber(record.plannedCount)}`
    const verb = record.kind === 'import' ? 'added' : 'done'
    return [status === 'cancelled' ? 'Cancelled' : 'Stopped', `${share} ${verb}`]
  }

  const { created: added, updated, removed, failed, skipped } = counts
  const parts = listNonZeroCounts({ added, updated, removed, failed })
  return parts.length > 0 ? parts : ['Nothing added', ...listNonZeroCounts({ skipped })]
}

/** "9 added · 2 updated" */
export const summarizeRecord = (record: ImportRecord) => listSummaryParts(record).join(' · ')
