import { expandOccurrences } from '@/features/recurrence/expandOccurrences'
import { DAY_MS, formatIsoDay, parseIsoDate } from '@/features/timeZone/isoDate'
import type { DeviceEvent, DeviceOccurrence } from '@/types/device'
import type { IsoDate } from '@/types/event'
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
    const range = { from: Date.UTC(year, 0), to: Date.UTC(year + 1, 0) }
    const groups = await occurrences.groupByEvent(event.calendarId, formatIsoDay(range.from))
    const expansion = expandOccurrences(snapshot, { ...range, limit: MAX_OCCURRENCES_PER_YEAR })
    const endByStart = new Map(expansion.occurrences.map(({ start, end }) => [start, end ?? start]))
    for (const { start, end, title, location, isDetached } of groups.get(event.id) ?? []) {
      edits.hasChangedOccurrence ||=
        isDetached ||
        endByStart.get(start) !== end ||
        !isSameText(title, snapshot.title) ||
        !isSameText(location, snapshot.location)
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
