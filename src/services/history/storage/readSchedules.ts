import { memoizeFunction } from '@/features/collections/memoizeFunction'
import { isApplied, isUnresolvedCreate } from '@/features/history/linkState'
import { createTimeSlicer } from '@/features/scheduling/timeSlicer'
import type {
  DeselectedEvent,
  ImportedEventLink,
  ImportRecord,
  WriteAttempt,
} from '@/types/history'
import type { ScheduleQuery, StoredSchedule } from '../HistoryStore'
import type { Database } from './createDatabase'
import { createRecordMatcher, readLinkIndex, type ReadContext } from './linkIndex'
import { readLinks } from './linkStorage'
import { deselectedEventSchema } from './schemas'
import { getRecordKey } from './storageKeys'

/** Reads a link of an older record only when no newer record has written its event. */
const readLatestLinks = async (
  database: Database,
  records: ImportRecord[],
  { readIndex, slicer }: ReadContext,
) => {
  const latestLinks = new Map<string, ImportedEventLink>()
  const laterAttempts = new Map<string, WriteAttempt>()
  let isIncomplete = false
  for (const record of records) {
    const linkIndex = await readIndex(record.id)
    const indexes: number[] = []
    linkIndex?.eventKeys.forEach((eventKey, index) => {
      if (!latestLinks.has(eventKey)) indexes.push(index)
    })
    const recordLinks = await readLinks(database, record.id, indexes, slicer)
    isIncomplete ||= !linkIndex || recordLinks.length < indexes.length
    for (const link of recordLinks) {
      const attempt = link.attempt ?? laterAttempts.get(link.eventKey)
      if (isApplied(link) || isUnresolvedCreate(link)) {
        latestLinks.set(link.eventKey, attempt ? { ...link, attempt } : link)
      } else if (attempt) {
        laterAttempts.set(link.eventKey, attempt)
      }
    }
  }
  const links = [...latestLinks.values()].filter(
    link =>
      link.action !== 'deleted' && (link.calendarEventId !== null || isUnresolvedCreate(link)),
  )
  return { links, isIncomplete }
}

export const readDeselectedEvents = (database: Database, recordId: string) =>
  database.readList(getRecordKey(recordId, 'deselected'), deselectedEventSchema)

/** `activeRecords` are newest first. */
export const readSchedules = async (
  database: Database,
  activeRecords: ImportRecord[],
  query: ScheduleQuery,
): Promise<StoredSchedule[]> => {
  if (activeRecords.length === 0) return []
  const slicer = createTimeSlicer()
  const readIndex = memoizeFunction((recordId: string) => readLinkIndex(database, recordId))
  const mayMatchRecord = await createRecordMatcher(database, query, { readIndex, slicer })
  const scheduleIds = new Set<string>()
  for (const { id, scheduleId } of activeRecords) {
    if (!scheduleIds.has(scheduleId) && (await mayMatchRecord(id))) scheduleIds.add(scheduleId)
    if (slicer.isExpired()) await slicer.yieldControl()
  }

  const schedules: StoredSchedule[] = []
  for (const id of scheduleIds) {
    const records = activeRecords.filter(record => record.scheduleId === id)
    const { links, isIncomplete } = await readLatestLinks(database, records, { readIndex, slicer })
    const deselectedEvents: DeselectedEvent[][] = []
    for (const record of records) {
      deselectedEvents.push((await readDeselectedEvents(database, record.id)) ?? [])
    }
    schedules.push({ id, records, links, deselectedEvents, isIncomplete })
  }
  return schedules
}
