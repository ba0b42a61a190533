import { isApplied, isUnresolvedCreate } from '@/features/history/linkState'
import { createTimeSlicer, type TimeSlicer } from '@/features/scheduling/timeSlicer'
import type {
  DeselectedEvent,
  ImportedEventLink,
  ImportRecord,
  WriteAttempt,
} from '@/types/history'
import type { ScheduleQuery, StoredSchedule } from '../HistoryStore'
import type { Database } from './createDatabase'
import { getFingerprintPrefix, readLinkIndex, readLinks } from './linkStorage'
import { deselectedEventSchema } from './schemas'
import { getRecordKey } from './storageKeys'

interface IndexedRecord {
  record: ImportRecord
  eventKeys: string[]
}

/** Reads a link of an older record only when no newer record has written its event. */
const readLatestLinks = async (
  database: Database,
  records: IndexedRecord[],
  slicer: TimeSlicer,
) => {
  const latestLinks = new Map<string, ImportedEventLink>()
  const laterAttempts = new Map<string, WriteAttempt>()
  for (const { record, eventKeys } of records) {
    const indexes: number[] = []
    eventKeys.forEach((eventKey, index) => {
      if (!latestLinks.has(eventKey)) indexes.push(index)
    })
    for (const link of await readLinks(database, record.id, indexes, slicer)) {
      const attempt = link.attempt ?? laterAttempts.get(link.eventKey)
      if (isApplied(link) || isUnresolvedCreate(link)) {
        latestLinks.set(link.eventKey, attempt ? { ...link, attempt } : link)
      } else if (attempt) {
        laterAttempts.set(link.eventKey, attempt)
      }
    }
  }
  return [...latestLinks.values()].filter(
    link =>
      link.action !== 'deleted' && (link.calendarEventId !== null || isUnresolvedCreate(link)),
  )
}

export const readDeselectedEvents = (database: Database, recordId: string) =>
  database.readList(getRecordKey(recordId, 'deselected'), deselectedEventSchema)

/** `activeRecords` are newest first. An unreadable index or link is left out. */
export const readSchedules = async (
  database: Database,
  activeRecords: ImportRecord[],
  query: ScheduleQuery,
): Promise<StoredSchedule[]> => {
  const slicer = createTimeSlicer()
  const prefixes = new Set(Array.from(query.fingerprints, getFingerprintPrefix))
  const indexedRecords: IndexedRecord[] = []
  const scheduleIds = new Set<string>()
  for (const record of activeRecords) {
    const index = await readLinkIndex(database, record.id)
    if (!index) continue
    indexedRecords.push({ record, eventKeys: index.eventKeys })
    const isMatch =
      index.uids.some(uid => query.uids.has(uid)) ||
      index.fingerprintPrefixes.some(prefix => prefixes.has(prefix))
    if (isMatch) scheduleIds.add(record.scheduleId)
    if (slicer.isExpired()) await slicer.yieldControl()
  }

  const schedules: StoredSchedule[] = []
  for (const id of scheduleIds) {
    const scheduleRecords = indexedRecords.filter(({ record }) => record.scheduleId === id)
    const records = scheduleRecords.map(({ record }) => record)
    const links = await readLatestLinks(database, scheduleRecords, slicer)
    const deselectedEvents: DeselectedEvent[][] = []
    for (const record of records) {
      deselectedEvents.push((await readDeselectedEvents(database, record.id)) ?? [])
    }
    schedules.push({ id, records, links, deselectedEvents })
  }
  return schedules
}
