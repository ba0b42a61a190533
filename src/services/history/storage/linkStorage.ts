import type { ImportedEventLink } from '@/types/history'
import type { Database, Entry } from './createDatabase'
import { eventIdSchema, type LinkIndex, linkIndexSchema, linkSchema } from './schemas'
import { getEventIdKey, getRecordKey } from './storageKeys'

// A prefix collision only loads one schedule too many: matching compares whole fingerprints.
export const getFingerprintPrefix = (fingerprint: string) => fingerprint.slice(0, 12)

export const buildLinkIndex = (links: ImportedEventLink[]): LinkIndex => ({
  eventKeys: links.map(link => link.eventKey),
  uids: [...new Set(links.map(link => link.uid))],
  fingerprintPrefixes: [...new Set(links.map(link => getFingerprintPrefix(link.fingerprint)))],
})

export const readLinkIndex = (database: Database, recordId: string) =>
  database.readValue(getRecordKey(recordId, 'index'), linkIndexSchema)

/** Whether the executor has just read or written the event under `calendarEventId`. */
const hasVerifiedEventId = ({ state, error }: ImportedEventLink) =>
  error === null && state !== 'pending' && state !== 'superseded'

export const buildLinkEntries = (link: ImportedEventLink): Entry[] => {
  const storedLink =
    link.writtenSnapshot === link.fileSnapshot ? { ...link, writtenSnapshot: undefined } : link
  const entries: Entry[] = [[getRecordKey(link.recordId, `link/${link.index}`), storedLink]]
  if (hasVerifiedEventId(link)) entries.push([getEventIdKey(link.eventKey), link.calendarEventId])
  return entries
}

/** Returns the readable links among `indexes`, each with the current id of its device event. */
export const readLinks = async (
  database: Database,
  recordId: string,
  indexes: number[],
): Promise<ImportedEventLink[]> => {
  const linkKeys = indexes.map(index => getRecordKey(recordId, `link/${index}`))
  const links = (await database.readValues(linkKeys, linkSchema)).flatMap(({ data }) => data ?? [])
  const eventIdKeys = links.map(link => getEventIdKey(link.eventKey))
  const eventIds = await database.readValues(eventIdKeys, eventIdSchema)

  return links.map((link, index) => {
    const { writtenSnapshot = link.fileSnapshot } = link
    const eventId = eventIds[index]
    const calendarEventId = eventId?.status === 'valid' ? eventId.data : link.calendarEventId
    return { ...link, writtenSnapshot, calendarEventId }
  })
}
