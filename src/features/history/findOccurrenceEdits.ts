import { expandOccurrences } from '@/features/recurrence/expandOccurrences'
import { formatIsoDay } from '@/features/timeZone/isoDate'
import type { DeviceEvent } from '@/types/device'
import type { IsoDate } from '@/types/event'
import type { OccurrenceIndex } from './occurrenceIndex'

// A native series repeats at most daily.
const MAX_OCCURRENCES_PER_YEAR = 367

interface OccurrenceEdits {
  /** The user moved an occurrence or changed its title or location. */
  hasChangedOccurrence: boolean
  deletedStarts: IsoDate[]
}

/** A series can be endless, so only its first years and those around today are compared. */
const listComparedYears = (start: IsoDate) => {
  const firstYear = new Date(start).getUTCFullYear()
  const currentYear = new Date().getUTCFullYear()
  const years = [firstYear, firstYear + 1, currentYear - 1, currentYear, currentYear + 1]
  return new Set(years.filter(year => year >= firstYear))
}

/** Finds edits of single occurrences, which are not part of the series' own snapshot. */
export const findOccurrenceEdits = async (
  event: DeviceEvent,
  occurrences: OccurrenceIndex,
): Promise<OccurrenceEdits> => {
  const { snapshot } = event
  const edits: OccurrenceEdits = { hasChangedOccurrence: false, deletedStarts: [] }
  if (snapshot.rrule === null) return edits

  for (const year of listComparedYears(snapshot.start)) {
    const range = { from: Date.UTC(year, 0), to: Date.UTC(year + 1, 0) }
    const listedOccurrences = await occurrences.findByEvent(event, formatIsoDay(range.from))
    // Android lists nothing for a hidden calendar, so an empty year proves no deletion.
    if (listedOccurrences.length === 0) continue

    const expansion = expandOccurrences(snapshot, { ...range, limit: MAX_OCCURRENCES_PER_YEAR })
    const endByStart = new Map(expansion.occurrences.map(({ start, end }) => [start, end ?? start]))
    for (const { start, end, title, location } of listedOccurrences) {
      edits.hasChangedOccurrence ||=
        endByStart.get(start) !== end || title !== snapshot.title || location !== snapshot.location
      endByStart.delete(start)
    }
    edits.deletedStarts.push(...endByStart.keys())
  }
  return edits
}
