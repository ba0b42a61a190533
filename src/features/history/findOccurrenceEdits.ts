import { getOrCreate } from '@/features/collections/maps'
import { expandOccurrences } from '@/features/recurrence/expandOccurrences'
import { DAY_MS, formatIsoDay, parseIsoDate } from '@/features/timeZone/isoDate'
import type { DeviceEvent, DeviceOccurrence } from '@/types/device'
import type { IsoDate, Occurrence } from '@/types/event'
import type { EventSnapshot } from '@/types/snapshot'
import { isSameText } from './eventIdentity'
import type { OccurrenceIndex } from './occurrenceIndex'

// A native series repeats at most daily.
const MAX_OCCURRENCES_PER_YEAR = 367
const MAX_MOVE_MS = 7 * DAY_MS

interface OccurrenceEdits {
  /** The user changed any field of an occurrence. */
  hasChangedOccurrence: boolean
  /** Occurrences that the calendar no longer shows at their own start. */
  absentStarts: IsoDate[]
}

/** A series can be endless, so only its first years and those around today are compared. */
const listComparedYears = (start: IsoDate) => {
  const firstYear = new Date(start).getUTCFullYear()
  const currentYear = new Date().getUTCFullYear()
  const years = [firstYear, firstYear + 1, currentYear - 1, currentYear, currentYear + 1]
  return new Set(years.filter(year => year >= firstYear))
}

/** An undo compares each series twice: for its plan, and again before the write. */
const expansionCache = new WeakMap<EventSnapshot, Map<number, Occurrence[]>>()

const expandYear = (snapshot: EventSnapshot, year: number) => {
  const occurrencesByYear = expansionCache.get(snapshot) ?? new Map<number, Occurrence[]>()
  expansionCache.set(snapshot, occurrencesByYear)
  return getOrCreate(occurrencesByYear, year, () => {
    const range = { from: Date.UTC(year, 0), to: Date.UTC(year + 1, 0) }
    return expandOccurrences(snapshot, { ...range, limit: MAX_OCCURRENCES_PER_YEAR }).occurrences
  })
}

const hasSeriesContent = (
  { isDetached, title, location }: DeviceOccurrence,
  series: EventSnapshot,
) => !isDetached && isSameText(title, series.title) && isSameText(location, series.location)

const haveEqualTimes = (actual: DeviceOccurrence[], expected: Occurrence[]) =>
  actual.length === expected.length &&
  expected.every(
    ({ start, end }, index) =>
      actual[index]?.start === start && actual[index].end === (end ?? start),
  )

/** iOS relates a detached occurrence to its series only when an unedited one is listed with it. */
const mayBeDetachedFromSeries = (
  occurrence: DeviceOccurrence,
  title: string,
  absentStarts: IsoDate[],
) => {
  if (!occurrence.isDetached) return false
  const instant = parseIsoDate(occurrence.start)
  return (
    isSameText(occurrence.title, title) ||
    absentStarts.some(start => Math.abs(parseIsoDate(start) - instant) <= MAX_MOVE_MS)
  )
}

/** Finds edits of single occurrences, which are not part of the series' own snapshot. */
export const findOccurrenceEdits = async (
  event: DeviceEvent,
  occurrences: OccurrenceIndex,
): Promise<OccurrenceEdits> => {
  const { snapshot } = event
  const edits: OccurrenceEdits = { hasChangedOccurrence: false, absentStarts: [] }
  if (snapshot.rrule === null) return edits

  for (const year of listComparedYears(snapshot.start)) {
    const groups = await occurrences.groupByEvent(event.calendarId, formatIsoDay(Date.UTC(year, 0)))
    const actual = groups.get(event.id) ?? []
    const expected = expandYear(snapshot, year)
    edits.hasChangedOccurrence ||= !actual.every(occurrence =>
      hasSeriesContent(occurrence, snapshot),
    )
    if (haveEqualTimes(actual, expected)) continue

    const endByStart = new Map(expected.map(({ start, end }) => [start, end ?? start]))
    for (const { start, end } of actual) {
      edits.hasChangedOccurrence ||= endByStart.get(start) !== end
      endByStart.delete(start)
    }
    if (endByStart.size === 0) continue

    const absentStarts = [...endByStart.keys()]
    edits.absentStarts.push(...absentStarts)
    edits.hasChangedOccurrence ||= [...groups.values()].some(group =>
      group.every(occurrence => mayBeDetachedFromSeries(occurrence, snapshot.title, absentStarts)),
    )
  }
  return edits
}
