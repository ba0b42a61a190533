import type { HistoryStore } from '@/services/history/HistoryStore'
import type { ImportedEventLink, ImportRecord } from '@/types/history'

/** Resolves to null for an unreadable record, which must not prevent the use of the others. */
export const readRecordLinks = (
  record: ImportRecord,
  history: HistoryStore,
): Promise<ImportedEventLink[] | null> =>
  history.readRecordContent(record.id).then(
    content => content.links,
    () => null,
  )
