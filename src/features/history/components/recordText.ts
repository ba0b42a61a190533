import { formatCount, formatNumber } from '@/features/formatting/countFormat'
import type { ImportRecord, StopReason } from '@/types/history'

export const STOP_MESSAGES: Record<StopReason, string> = {
  interrupted: 'Calsift was closed before it finished.',
  permissionDenied: 'Calendar access was turned off. Allow it in Settings to finish.',
  calendarMissing:
    'The calendar is no longer on this phone. Open the file again to choose another.',
  storageFailed: 'Calsift could not save its progress. Free up some space on this phone to finish.',
}

export const countWrittenEvents = ({ counts }: ImportRecord) =>
  counts.created + counts.updated + counts.removed

/** "104 of 800 events" */
export const describeWrittenShare = (record: ImportRecord) =>
  `${formatNumber(countWrittenEvents(record))} of ${formatCount(record.plannedCount, 'event')}`

export const describeFailures = ({ counts, kind }: ImportRecord) =>
  `${formatCount(counts.failed, 'event')} could not be ${kind === 'import' ? 'added' : 'saved'}.`

const listNonZeroCounts = (countByLabel: Record<string, number>) =>
  Object.entries(countByLabel)
    .filter(([, count]) => count > 0)
    .map(([label, count]) => `${formatNumber(count)} ${label}`)

const listSummaryParts = (record: ImportRecord): string[] => {
  const { counts, undoCounts, status } = record

  if (undoCounts) {
    const { removed, restored, kept, missing } = undoCounts
    const prefix = status === 'undone' ? 'Undone' : 'Partly undone'
    return [prefix, ...listNonZeroCounts({ removed, restored, kept, missing })]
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
