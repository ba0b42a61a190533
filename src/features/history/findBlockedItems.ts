import { groupByKey } from '@/features/collections/maps'
import { isObsoleteRestore } from '@/features/import/execution/isObsoleteRestore'
import { type OtherImports, readOtherImports } from '@/features/import/execution/readOtherImports'
import { createTimeSlicer } from '@/features/scheduling/timeSlicer'
import type { HistoryStore } from '@/services/history/HistoryStore'
import type { DeviceEvent } from '@/types/device'
import type { ImportedEventLink, ImportRecord } from '@/types/history'
import { createSeriesMatcher } from './createSeriesMatcher'
import { replacesDates } from './dateChanges'
import { listItemIndexes } from './linkState'

const hasLaterRecord = async (record: ImportRecord, history: HistoryStore) => {
  const records = await history.listRecordsByCreation()
  return records.find(({ status }) => status !== 'undone')?.id !== record.id
}

/** Returns the keys of the events that an undo of their delete would create again. */
const listRestorableKeys = (appliedLinks: ImportedEventLink[], others: OtherImports) =>
  appliedLinks
    .concat(others.laterDeleteLinks)
    .filter(link => link.action === 'deleted' && !isObsoleteRestore(link, others))
    .map(link => link.eventKey)

/**
 * Returns the `itemIndex` of every part of each series that must not be undone before a later
 * import is: the restored dates could double those of the later version. `events` holds the device
 * event of each of `appliedLinks`.
 */
export const findBlockedItems = async (
  record: ImportRecord,
  appliedLinks: ImportedEventLink[],
  events: (DeviceEvent | null)[],
  history: HistoryStore,
): Promise<ReadonlySet<number>> => {
  const blockedIndexes = new Set<number>()
  // The undo of a record of kind `import` only deletes.
  if (record.kind === 'import' || !appliedLinks.some(replacesDates)) return blockedIndexes
  if (!(await hasLaterRecord(record, history))) return blockedIndexes

  const others = await readOtherImports(record, appliedLinks, history)
  const restorableKeys = new Set(listRestorableKeys(appliedLinks, others))
  const restoringLinks = appliedLinks.filter(
    (link, index) => replacesDates(link) && (events[index] || restorableKeys.has(link.eventKey)),
  )
  const uids = new Set(restoringLinks.map(link => link.uid))
  const linkGroups = groupByKey(
    appliedLinks.filter(link => uids.has(link.uid)),
    link => link.uid,
  )
  const slicer = createTimeSlicer()
  for (const laterImport of others.laterImports) {
    const hasLaterVersion = await createSeriesMatcher(record, laterImport, slicer)
    for (const links of linkGroups.values()) {
      if (slicer.isExpired()) await slicer.yieldControl()
      if (!hasLaterVersion(links)) continue
      for (const itemIndex of links.flatMap(listItemIndexes)) blockedIndexes.add(itemIndex)
    }
  }
  return blockedIndexes
}
