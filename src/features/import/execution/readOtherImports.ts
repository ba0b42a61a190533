import { isAppliedDelete } from '@/features/history/linkState'
import { readRecordLinks } from '@/features/history/readRecordLinks'
import { readUnresolvedLinks } from '@/features/history/unresolvedWrites'
import type { HistoryStore } from '@/services/history/HistoryStore'
import type { ImportedEventLink, ImportRecord } from '@/types/history'

export interface LaterImport {
  record: ImportRecord
  /** In every state. Null when the record's content is unreadable. */
  links: ImportedEventLink[] | null
}

/** What other records have written for the same file events as one record. */
export interface OtherImports {
  /** The device events for which the record itself has no link. */
  linkByEventId: ReadonlyMap<string | null, ImportedEventLink>
  earlierLinks: ImportedEventLink[]
  /** Those that are not undone. */
  laterImports: LaterImport[]
  /** By `eventKey`. */
  laterLinks: ReadonlyMap<string, ImportedEventLink>
  laterDeleteLinks: ImportedEventLink[]
  /** The `earlierLinks` that a retry wrote after the record was planned. */
  retriedLinks: ImportedEventLink[]
  newestRecordId: string
  /** Events that the record or a later one deleted, and whose creation has been undone since. */
  undoneEventKeys: ReadonlySet<string>
  unresolvedLinks: ImportedEventLink[]
}

const readLaterImports = async (records: ImportRecord[], history: HistoryStore) => {
  const laterImports: LaterImport[] = []
  for (const record of records) {
    laterImports.push({ record, links: await readRecordLinks(record, history) })
  }
  return laterImports
}

const readUndoneEventKeys = async (
  earlierRecords: ImportRecord[],
  links: ImportedEventLink[],
  history: HistoryStore,
) => {
  const deleteLinks = links.filter(link => link.action === 'deleted')
  const eventKeys = new Set<string>()
  for (const record of earlierRecords) {
    const { id, undoCounts } = record
    // An `eventKey` starts with the id of the record that created the event.
    if (!undoCounts || !deleteLinks.some(link => link.eventKey.startsWith(id))) continue
    const earlierLinks = await readRecordLinks(record, history)
    for (const { action, state, eventKey } of earlierLinks ?? []) {
      if (action === 'created' && state === 'undone') eventKeys.add(eventKey)
    }
  }
  return eventKeys
}

export const readOtherImports = async (
  record: ImportRecord,
  links: ImportedEventLink[],
  history: HistoryStore,
): Promise<OtherImports> => {
  const schedules = await history.findSchedules({
    uids: new Set(links.map(link => link.uid)),
    fingerprints: new Set(links.map(link => link.fingerprint)),
  })
  const records = await history.listRecordsByCreation()
  const recordIndex = records.findIndex(({ id }) => id === record.id)
  const otherRecords = records.filter(({ id }) => id !== record.id)
  const laterRecordIds = new Set(records.slice(0, recordIndex).map(({ id }) => id))

  const otherLinks = schedules
    .flatMap(schedule => schedule.links)
    .filter(link => link.recordId !== record.id)
  const laterLinks = otherLinks.filter(link => laterRecordIds.has(link.recordId))
  const earlierLinks = otherLinks.filter(link => !laterRecordIds.has(link.recordId))
  const ownEventKeys = new Set(links.map(link => link.eventKey))
  const unrelatedLinks = otherLinks.filter(link => !ownEventKeys.has(link.eventKey))
  const laterImports = await readLaterImports(
    schedules.flatMap(schedule => schedule.records).filter(({ id }) => laterRecordIds.has(id)),
    history,
  )
  const laterDeleteLinks = laterImports.flatMap(later => later.links?.filter(isAppliedDelete) ?? [])
  const earlierRecords = records.slice(recordIndex + 1)
  return {
    linkByEventId: new Map(unrelatedLinks.map(link => [link.calendarEventId, link])),
    earlierLinks,
    retriedLinks: earlierLinks.filter(
      ({ retriedAfterRecordId: id }) =>
        id !== undefined && (id === record.id || laterRecordIds.has(id)),
    ),
    newestRecordId: records[0]?.id ?? record.id,
    laterImports,
    laterLinks: new Map(laterLinks.map(link => [link.eventKey, link])),
    laterDeleteLinks,
    undoneEventKeys: await readUndoneEventKeys(
      earlierRecords,
      links.concat(laterDeleteLinks),
      history,
    ),
    unresolvedLinks: await readUnresolvedLinks(otherRecords, history),
  }
}
