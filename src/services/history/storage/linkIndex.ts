import { mapInSlices, type TimeSlicer } from '@/features/scheduling/timeSlicer'
import type { ImportedEventLink } from '@/types/history'
import type { ScheduleQuery } from '../HistoryStore'
import type { Database } from './createDatabase'
import { hashListSchema, type LinkIndex, linkIndexSchema } from './schemas'
import { getRecordKey } from './storageKeys'

/** Part of the storage format. */
const HASH_MULTIPLIER = 16_777_619

// A prefix collision only loads one schedule too many: matching compares whole fingerprints.
const getFingerprintPrefix = (fingerprint: string) => fingerprint.slice(0, 12)

const hashText = (text: string) => {
  let hash = 0
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash + text.charCodeAt(index), HASH_MULTIPLIER)
  }
  return hash
}

export const buildLinkIndex = (links: ImportedEventLink[]): LinkIndex => ({
  eventKeys: links.map(link => link.eventKey),
  uids: [...new Set(links.map(link => link.uid))],
  fingerprintPrefixes: [...new Set(links.map(link => getFingerprintPrefix(link.fingerprint)))],
})

export const buildHashList = (
  { uids, fingerprintPrefixes }: Record<'uids' | 'fingerprintPrefixes', Iterable<string>>,
  slicer: TimeSlicer,
) => mapInSlices([...uids, ...fingerprintPrefixes], hashText, slicer)

export const readLinkIndex = (database: Database, recordId: string) =>
  database.readValue(getRecordKey(recordId, 'index'), linkIndexSchema)

/** What the steps of one query share. */
export interface ReadContext {
  /** Reads the index of a record at most once. */
  readIndex: (recordId: string) => Promise<LinkIndex | undefined>
  slicer: TimeSlicer
}

/**
 * Returns a predicate: the record may have a link that matches `query`. Integers parse several
 * times faster than strings, so a record's index is read only after one of its hashes has matched.
 * An unreadable value excludes nothing.
 */
export const createRecordMatcher = async (
  database: Database,
  { uids, fingerprints }: ScheduleQuery,
  { readIndex, slicer }: ReadContext,
) => {
  const fingerprintPrefixes = new Set(Array.from(fingerprints, getFingerprintPrefix))
  const queryHashes = new Set(await buildHashList({ uids, fingerprintPrefixes }, slicer))

  return async (recordId: string) => {
    const hashes = await database.readValue(getRecordKey(recordId, 'hashes'), hashListSchema)
    if (hashes && !hashes.some(hash => queryHashes.has(hash))) return false
    const index = await readIndex(recordId)
    return (
      !index ||
      index.uids.some(uid => uids.has(uid)) ||
      index.fingerprintPrefixes.some(prefix => fingerprintPrefixes.has(prefix))
    )
  }
}
