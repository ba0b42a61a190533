import type { HistoryStore } from '@/services/history/HistoryStore'
import type { ImportedEventLink, ImportRecord } from '@/types/history'

/**
 * Returns the links of `records` that may have created or changed an event and that recovery has
 * failed to resolve. An unresolved delete is left out: it cannot leave a copy.
 */
export const readUnresolvedLinks = async (
  records: ImportRecord[],
  history: HistoryStore,
): Promise<ImportedEventLink[]> => {
  const contents = await Promise.all(
    records
      .filter(record => record.hasUnresolvedWrite)
      .map(({ id }) => history.readRecordContent(id).catch(() => null)),
  )
  return contents.flatMap(content => content?.links.filter(link => link.attempt?.after) ?? [])
}

/** A series and its overrides share a UID, and versions under regenerated UIDs share a title. */
export const isBlockedByLinks = (
  { uid, title }: { uid: string; title: string },
  unresolvedLinks: ImportedEventLink[],
): boolean => unresolvedLinks.some(link => link.uid === uid || link.fileSnapshot.title === title)
