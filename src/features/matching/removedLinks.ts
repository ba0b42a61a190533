import { groupByKey } from '@/features/collections/maps'
import { isAppliedDelete } from '@/features/history/linkState'
import { readRecordLinks } from '@/features/history/readRecordLinks'
import type { HistoryStore, StoredSchedule } from '@/services/history/HistoryStore'
import type { ImportedEventLink } from '@/types/history'

import type { ImportedEvent } from './importedEvents'
import { getGroupKey, isOlderThanLink } from './linkedEvent'
import type { Pairing } from './pairing'

/** Keeps the cost of matching independent of the length of the history. */
const MAX_RECORD_COUNT = 10

/** Returns the links of the events that recent imports of `schedules` have removed. */
export const readRemovedLinks = async (
  schedules: StoredSchedule[],
  history: HistoryStore,
): Promise<ImportedEventLink[]> => {
  const records = schedules
    .flatMap(schedule => schedule.records.filter(record => record.counts.removed > 0))
    .slice(0, MAX_RECORD_COUNT)
  const linkLists = await Promise.all(records.map(record => readRecordLinks(record, history)))
  return linkLists.flatMap(links => links?.filter(isAppliedDelete) ?? [])
}

/** Adds to `goneLinks` the occurrences of each paired series that a newer file has cancelled. */
export const markCancelledOccurrences = (
  { pairs }: Pairing<ImportedEvent>,
  removedLinks: ImportedEventLink[],
): void => {
  const linksByGroupKey = groupByKey(removedLinks, getGroupKey)
  for (const [row, event] of pairs) {
    const [linked] = event.linkedEvents
    if (event.kind !== 'series' || !linked) continue
    const links = linksByGroupKey.get(getGroupKey(linked.link)) ?? []
    event.goneLinks = links.filter(link => isOlderThanLink(row, link)).concat(event.goneLinks ?? [])
  }
}
