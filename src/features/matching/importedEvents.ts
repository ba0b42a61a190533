import { groupByKey } from '@/features/collections/maps'
import { mapInSlices, type TimeSlicer } from '@/features/scheduling/timeSlicer'
import { hasOccurrence } from '@/features/snapshot/findOccurrence'
import { getDeviceInstant } from '@/features/timeZone/localTime'
import type { StoredSchedule } from '@/services/history/HistoryStore'
import type { IsoDate } from '@/types/event'
import type { EventIdentity, ImportedEventLink, ImportRecord } from '@/types/history'
import type { LinkedEvent } from '@/types/match'

import { getLinkKind, type EventKind } from './eventKind'
import { getGroupKey } from './linkedEvent'

/** One event of an earlier file, described by its newest link. */
export interface ImportedEvent extends EventIdentity {
  kind: EventKind
  title: string
  start: IsoDate
  location: string | null
  rrule: string | null
  sequence: number
  scheduleId: string
  importedAt: string
  /** Its occurrences and copies on the device, newest link first. */
  linkedEvents: LinkedEvent[]
  /** Links of the device events that no longer exist. Null before the lookup. */
  goneLinks: ImportedEventLink[] | null
}

const createImportedEvent = (link: ImportedEventLink, record: ImportRecord): ImportedEvent => {
  const kind = getLinkKind(link)
  const { title, start, location, rrule } = link.fileSnapshot
  const series = kind === 'series' ? link.parentSeries : null
  return {
    uid: link.uid,
    recurrenceId: link.recurrenceId,
    fingerprint: link.fingerprint,
    kind,
    title,
    start: series?.start ?? start,
    location,
    rrule: series?.rrule ?? rrule,
    sequence: link.sequence,
    scheduleId: record.scheduleId,
    importedAt: record.createdAt,
    linkedEvents: [{ link, deviceEvent: null }],
    goneLinks: null,
  }
}

const appendLink = (event: ImportedEvent, link: ImportedEventLink) => {
  // An expanded RANGE=THISANDFUTURE override differs from a plain one by having several starts.
  const isSameImport = link.recordId === event.linkedEvents[0]?.link.recordId
  if (isSameImport && link.fileSnapshot.start !== event.start) event.kind = 'series'
  event.linkedEvents.push({ link, deviceEvent: null })
}

/** Groups the links of `schedules` by the file event from which they were written. */
export const listImportedEvents = async (
  schedules: StoredSchedule[],
  slicer: TimeSlicer,
): Promise<ImportedEvent[]> => {
  const links = schedules.flatMap(schedule => schedule.links)
  const linksByRecordId = groupByKey(links, link => link.recordId)
  const records = schedules
    .flatMap(schedule => schedule.records)
    .sort((left, right) => Date.parse(right.createdAt) - Date.parse(left.createdAt))

  const eventsByGroupKey = new Map<string, ImportedEvent>()
  const seenEventKeys = new Set<string>()
  const addLink = (link: ImportedEventLink, record: ImportRecord) => {
    // A device event that a file of another schedule has updated has a link in both schedules.
    if (seenEventKeys.has(link.eventKey)) return
    seenEventKeys.add(link.eventKey)

    const groupKey = getGroupKey(link)
    const importedEvent = eventsByGroupKey.get(groupKey)
    if (importedEvent) appendLink(importedEvent, link)
    else eventsByGroupKey.set(groupKey, createImportedEvent(link, record))
  }
  for (const record of records) {
    await mapInSlices(linksByRecordId.get(record.id) ?? [], link => addLink(link, record), slicer)
  }
  return [...eventsByGroupKey.values()]
}

export const isOnDevice = (event: ImportedEvent): boolean => event.linkedEvents.length > 0

/** Whether the earlier file gave `event` an occurrence at or after `instant`. */
export const hasOccurrenceFrom = (event: ImportedEvent, instant: number): boolean =>
  event.linkedEvents.some(({ link: { fileSnapshot } }) =>
    fileSnapshot.rrule === null
      ? getDeviceInstant(fileSnapshot.start) >= instant
      : hasOccurrence(fileSnapshot, instant),
  )
