import { MOVE_DISTANCE_MS } from '@/features/matching/pairMovedEvents'
import { hasOccurrence } from '@/features/snapshot/findOccurrence'
import { parseIsoDate } from '@/features/timeZone/isoDate'
import type { HistoryStore } from '@/services/history/HistoryStore'
import type { EventSchedule } from '@/types/event'
import type { ImportedEventLink, ImportRecord } from '@/types/history'
import { readRecordLinks } from './readRecordLinks'

/**
 * Returns the links of `records` that may have created or changed an event and that recovery has
 * failed to resolve. An unresolved delete is left out: it cannot leave a copy.
 */
export const readUnresolvedLinks = async (
  records: ImportRecord[],
  history: HistoryStore,
): Promise<ImportedEventLink[]> => {
  const linkLists = await Promise.all(
    records
      .filter(record => record.hasUnresolvedWrite)
      .map(record => readRecordLinks(record, history)),
  )
  return linkLists.flatMap(links => links?.filter(link => link.attempt?.after) ?? [])
}

interface BlockableEvent {
  uid: string
  title: string
  /** The device events that a write would change. */
  eventKeys: string[]
  schedules: EventSchedule[]
}

/** Returns the dates of the link's event in the file, and before and after its write. */
export const listLinkSchedules = (link: ImportedEventLink): EventSchedule[] => {
  const { fileSnapshot, parentSeries, previousSnapshot, writtenSnapshot } = link
  const parentSchedule = parentSeries && { ...fileSnapshot, ...parentSeries }
  return [fileSnapshot, parentSchedule, previousSnapshot, writtenSnapshot].filter(
    schedule => schedule !== null,
  )
}

/** An excluded occurrence counts, since an override may hold it. */
const reachesStart = (schedule: EventSchedule, { start }: EventSchedule) =>
  hasOccurrence({ ...schedule, exDates: [] }, parseIsoDate(start) - MOVE_DISTANCE_MS)

/** Whether the date ranges overlap, or are at most `MOVE_DISTANCE_MS` apart. */
const areSchedulesNearby = (left: EventSchedule, right: EventSchedule) =>
  reachesStart(left, right) && reachesStart(right, left)

const hasNearbyDates = ({ schedules }: BlockableEvent, link: ImportedEventLink) =>
  listLinkSchedules(link).some(linkSchedule =>
    schedules.some(schedule => areSchedulesNearby(schedule, linkSchedule)),
  )

/**
 * A series and its overrides share a UID. Versions under regenerated UIDs share a device event, or
 * a title and nearby dates.
 */
export const isBlockedByLinks = (
  event: BlockableEvent,
  unresolvedLinks: ImportedEventLink[],
): boolean =>
  unresolvedLinks.some(
    link =>
      link.uid === event.uid ||
      event.eventKeys.includes(link.eventKey) ||
      (link.fileSnapshot.title === event.title && hasNearbyDates(event, link)),
  )
