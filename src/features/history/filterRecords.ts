import type { HistoryFilter, ImportRecord } from '@/types/history'

const PREDICATES: Record<HistoryFilter, (record: ImportRecord) => boolean> = {
  all: () => true,
  imports: record => record.kind === 'import',
  updates: record => record.kind === 'update',
  undone: record => record.status === 'undone',
  needsAttention: record => record.needsAttention,
}

export const filterRecords = (
  records: readonly ImportRecord[],
  filter: HistoryFilter,
): ImportRecord[] => records.filter(PREDICATES[filter])
