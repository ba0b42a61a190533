import { findOccurrence, hasOccurrence } from '@/features/snapshot/findOccurrence'
import { DAY_MS, isIsoDay, parseIsoDate } from '@/features/timeZone/isoDate'
import type { EventSchedule, IsoDate, Occurrence } from '@/types/event'
import type { LinkedEvent } from '@/types/match'
import type { EventSnapshot } from '@/types/snapshot'

import { getVersions } from './linkedEvent'

/** One device event of a series: the native series, or one occurrence of an expanded series. */
interface SeriesPart {
  fileSnapshot: EventSnapshot
  writtenSnapshot: EventSnapshot | null
}

/** Names one occurrence of a series. */
interface OccurrenceReference {
  start: IsoDate
  /** The series as the open file states it, if it does. Its time can differ from the imported one. */
  series: EventSchedule | undefined
}

/** Returns the occurrence of `fileSnapshot`, excluded or not, that the reference names. */
export const findReferencedOccurrence = (
  fileSnapshot: EventSnapshot,
  { start, series }: OccurrenceReference,
): Occurrence | null => {
  const occurrence = fileSnapshot.rrule ? findOccurrence(fileSnapshot, start) : fileSnapshot
  if (!occurrence || occurrence.start === start) return occurrence
  // Without its series, the parser cannot correct a RECURRENCE-ID of the wrong value type.
  if (!series && isIsoDay(start) !== fileSnapshot.allDay) return findOccurrence(fileSnapshot, start)
  if (!series || Math.abs(parseIsoDate(occurrence.start) - parseIsoDate(start)) > 2 * DAY_MS) {
    return null
  }
  return findOccurrence(series, occurrence.start)?.start === start ? occurrence : null
}

const findVisibleOccurrence = (
  { fileSnapshot, writtenSnapshot }: SeriesPart,
  reference: OccurrenceReference,
): Occurrence | null => {
  if (!writtenSnapshot || writtenSnapshot.exDates.includes(reference.start)) return null
  const fileOccurrence = findReferencedOccurrence(fileSnapshot, reference)
  if (!fileOccurrence) return null
  if (fileSnapshot.rrule === null) return writtenSnapshot

  // The user may have moved the series to another time of day.
  const occurrence = findOccurrence(writtenSnapshot, fileOccurrence.start)
  return occurrence && !writtenSnapshot.exDates.includes(occurrence.start) ? occurrence : null
}

/** Whether the device event shows the referenced occurrence now. */
export const showsOccurrence = (linked: LinkedEvent, reference: OccurrenceReference): boolean => {
  const { base, current } = getVersions(linked)
  return findVisibleOccurrence({ fileSnapshot: base, writtenSnapshot: current }, reference) !== null
}

/** Returns the occurrence of `snapshot` on the day of `start` as a single event. */
export const extractOccurrence = (snapshot: EventSnapshot, start: IsoDate): EventSnapshot =>
  snapshot.rrule === null
    ? snapshot
    : { ...snapshot, ...findOccurrence(snapshot, start), rrule: null, exDates: [] }

const setExclusion = (snapshot: EventSnapshot, start: IsoDate, isExcluded: boolean) => {
  const exDate = snapshot.rrule ? findOccurrence(snapshot, start)?.start : undefined
  if (exDate === undefined || snapshot.exDates.includes(exDate) === isExcluded) return snapshot
  const exDates = isExcluded
    ? [...snapshot.exDates, exDate].sort()
    : snapshot.exDates.filter(value => value !== exDate)
  return { ...snapshot, exDates }
}

/**
 * Returns `part` without the referenced occurrence, or `part` itself when it does not show it.
 * `writtenSnapshot` becomes null when no occurrence remains.
 */
export const excludeOccurrence = <Part extends SeriesPart>(
  part: Part,
  reference: OccurrenceReference,
): Part => {
  if (!part.writtenSnapshot || !findVisibleOccurrence(part, reference)) return part
  if (part.writtenSnapshot.rrule === null) return { ...part, writtenSnapshot: null }

  const { start, series } = reference
  const snapshot = setExclusion(part.writtenSnapshot, start, true)
  if (!hasOccurrence(snapshot)) return { ...part, writtenSnapshot: null }
  // Only an exclusion that the series' own file states can be withdrawn by a later version of it.
  const fileSnapshot = series?.exDates.includes(start)
    ? setExclusion(part.fileSnapshot, start, true)
    : part.fileSnapshot
  return { ...part, fileSnapshot, writtenSnapshot: snapshot }
}

/** Returns `part` without its exclusion on the day of `start`, or `part` itself when it has none. */
export const restoreOccurrence = <Part extends SeriesPart>(part: Part, start: IsoDate): Part => {
  const writtenSnapshot = part.writtenSnapshot && setExclusion(part.writtenSnapshot, start, false)
  return writtenSnapshot === part.writtenSnapshot
    ? part
    : { ...part, fileSnapshot: setExclusion(part.fileSnapshot, start, false), writtenSnapshot }
}
