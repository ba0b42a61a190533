import type { ImportRecord, StopReason } from '@/types/history'
import type { RunCounts } from './createCounter'

/** A retry is an `import`. */
export type RunDirection = 'import' | 'undo'

type RecordBuilder = (
  record: ImportRecord,
  counts: RunCounts,
  stopReason: StopReason | null,
) => ImportRecord

const buildImportRecord: RecordBuilder = (record, runCounts, stopReason) => {
  const { counts, plannedCount, pendingCount, hasUnresolvedWrite } = runCounts
  const needsAttention = stopReason !== null || counts.failed > 0
  // Without a stopReason, only Cancel leaves events pending.
  const isCancelled = stopReason === null && pendingCount > 0
  const finishedStatus = needsAttention ? 'partial' : 'complete'
  const status = isCancelled ? 'cancelled' : finishedStatus
  return { ...record, status, needsAttention, counts, plannedCount, stopReason, hasUnresolvedWrite }
}

const buildUndoRecord: RecordBuilder = (record, runCounts, stopReason) => {
  const { counts, plannedCount, undoCounts, undoableCount, hasUnresolvedWrite } = runCounts
  const isUndone = stopReason === null && undoableCount === 0
  const status = isUndone ? 'undone' : record.status
  const needsAttention = !isUndone || undoCounts.missing > 0 || undoCounts.kept > 0
  return {
    ...record,
    status,
    needsAttention,
    counts,
    plannedCount,
    stopReason,
    undoCounts,
    hasUnresolvedWrite,
  }
}

/** Each builder returns the record of a run that ends with the given counts and `stopReason`. */
export const RECORD_BUILDERS: Record<RunDirection, RecordBuilder> = {
  import: buildImportRecord,
  undo: buildUndoRecord,
}
