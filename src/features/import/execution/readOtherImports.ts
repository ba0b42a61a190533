import type { HistoryStore } from '@/services/history/HistoryStore'
import type { ImportedEventLink, ImportRecord } from '@/types/history'

/** What other records have written for the same file events as one record. */
export interface OtherImports {
  /** Ids of the device events for which the record itself has no link. */
  eventIds: ReadonlySet<string | null>
  earlierLinks: ImportedEventLink[]
  /** By `eventKey`. */
  laterLinks: ReadonlyMap<string, ImportedEventLink>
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
  const recordIds = (await history.listRecords()).records.map(({ id }) => id)
  const laterRecordIds = new Set(recordIds.slice(0, recordIds.indexOf(record.id)))

  const otherLinks = schedules
    .flatMap(schedule => schedule.links)
    .filter(link => link.recordId !== record.id)
  const laterLinks = otherLinks.filter(link => laterRecordIds.has(link.recordId))
  const ownEventKeys = new Set(links.map(link => link.eventKey))
  const unrelatedLinks = otherLinks.filter(link => !ownEventKeys.has(link.eventKey))
  return {
    eventIds: new Set(unrelatedLinks.map(link => link.calendarEventId)),
    earlierLinks: otherLinks.filter(link => !laterRecordIds.has(link.recordId)),
    laterLinks: new Map(laterLinks.map(link => [link.eventKey, link])),
  }
}
