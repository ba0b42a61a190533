import { createTimeSlicer, mapInSlices } from '@/features/scheduling/timeSlicer'
import type { ImportedEventLink } from '@/types/history'
import type { EventSnapshot } from '@/types/snapshot'
import type { Database, Entry } from './createDatabase'
import {
  eventStateSchema,
  type LinkIndex,
  linkIndexSchema,
  linkSchema,
  ownerSchema,
  type StoredLink,
} from './schemas'
import { getEventStateKey, getOwnerKey, getRecordKey } from './storageKeys'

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

const compactLink = (link: ImportedEventLink) => {
  const { fileSnapshot, attempt } = link
  const omitFileSnapshot = (snapshot: EventSnapshot | null) =>
    snapshot === fileSnapshot ? undefined : snapshot
  return {
    ...link,
    writtenSnapshot: omitFileSnapshot(link.writtenSnapshot),
    attempt: attempt && {
      ...attempt,
      before: omitFileSnapshot(attempt.before),
      after: omitFileSnapshot(attempt.after),
    },
    latestStart: undefined,
  }
}

const restoreAttempt = ({ attempt, fileSnapshot }: StoredLink) =>
  attempt && { before: fileSnapshot, after: fileSnapshot, ...attempt }

export const buildLinkEntries = (link: ImportedEventLink): Entry[] => {
  const { eventKey, calendarEventId, latestStart } = link
  const entries: Entry[] = [[getRecordKey(link.recordId, `link/${link.index}`), compactLink(link)]]
  if (hasVerifiedEventId(link)) {
    entries.push([getEventStateKey(eventKey), { calendarEventId, latestStart }])
    if (calendarEventId !== null) entries.push([getOwnerKey(calendarEventId), eventKey])
  }
  return entries
}

/**
 * Returns the readable links among `indexes`, each with the current id of its device event. The id
 * is null when the platform has since given it to another imported event.
 */
export const readLinks = async (
  database: Database,
  recordId: string,
  indexes: number[],
): Promise<ImportedEventLink[]> => {
  const linkKeys = indexes.map(index => getRecordKey(recordId, `link/${index}`))
  const links = (await database.readValues(linkKeys, linkSchema)).flatMap(({ data }) => data ?? [])
  const stateKeys = links.map(link => getEventStateKey(link.eventKey))
  const states = await database.readValues(stateKeys, eventStateSchema)
  const eventIds = links.map((link, index) => (states[index]?.data ?? link).calendarEventId)
  const ownerKeys = eventIds.map(eventId => getOwnerKey(eventId ?? ''))
  const owners = await database.readValues(ownerKeys, ownerSchema)

  return mapInSlices(
    links,
    (link, index) => {
      const { eventKey, writtenSnapshot = link.fileSnapshot } = link
      const isOwner = (owners[index]?.data ?? eventKey) === eventKey
      const calendarEventId = isOwner ? (eventIds[index] ?? null) : null
      const latestStart = states[index]?.data?.latestStart
      return {
        ...link,
        writtenSnapshot,
        attempt: restoreAttempt(link),
        calendarEventId,
        latestStart,
      }
    },
    createTimeSlicer(),
  )
}
