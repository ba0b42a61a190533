import type { SnapshotVersions } from '@/features/snapshot/mergeSnapshots'
import type { ParsedEvent } from '@/types/event'
import type { ImportedEventLink } from '@/types/history'
import type { LinkedEvent } from '@/types/match'

const COPY_SEPARATOR = '+'

/** Identifies one copy of a file event. The calendar cannot, since the user can move events. */
export const getCopyKey = (link: ImportedEventLink): string =>
  link.groupKey ?? `${link.recordId}/${link.itemIndex}`

/** Identifies a file event with all of its copies. */
export const getGroupKey = (link: ImportedEventLink): string => {
  const copyKey = getCopyKey(link)
  const separatorIndex = copyKey.indexOf(COPY_SEPARATOR)
  return separatorIndex < 0 ? copyKey : copyKey.slice(0, separatorIndex)
}

export const createCopyKey = (link: ImportedEventLink, calendarId: string, now: number): string =>
  [getGroupKey(link), calendarId, now].join(COPY_SEPARATOR)

/** A SEQUENCE counts the revisions of one UID. */
export const isOlderThanLink = (row: ParsedEvent, link: ImportedEventLink): boolean =>
  link.uid === row.uid && row.sequence < link.sequence

export const getCalendarId = ({ link, deviceEvent }: LinkedEvent): string =>
  deviceEvent?.calendarId ?? link.calendarId

/** iOS can change the id of an event after it was written. */
export const getDeviceEventId = ({ link, deviceEvent }: LinkedEvent): string | null =>
  deviceEvent?.id ?? link.calendarEventId

/** An event that could not be read is taken to be as it was written. */
export const getVersions = ({ link, deviceEvent }: LinkedEvent): SnapshotVersions => {
  const written = link.writtenSnapshot ?? link.fileSnapshot
  return {
    base: link.fileSnapshot,
    written,
    current: deviceEvent?.snapshot ?? written,
    hasChosenReminder: link.hasChosenReminder,
  }
}

/** Returns the ids of the device events that earlier imports wrote for a row or for its series. */
export const listOwnEventIds = (event: ParsedEvent): (string | null)[] =>
  [
    ...(event.match?.linkedEvents ?? []),
    ...(event.seriesContext?.revertedOverrides ?? []),
    ...(event.overrideContext?.seriesEvents ?? []),
  ].map(getDeviceEventId)

/** Whether `linked` belongs to the series of which the row `event` overrides an occurrence. */
export const isOverriddenSeries = (event: ParsedEvent, linked: LinkedEvent): boolean =>
  event.overrideContext?.seriesEvents.includes(linked) ?? false
