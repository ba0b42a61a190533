import { formatIsoDay, formatIsoInstant, parseIsoDate } from '@/features/timeZone/isoDate'
import { addLocalDays } from '@/features/timeZone/localTime'
import { getScheduleRules } from '@/features/timeZone/zoneRules'
import type { EventSchedule, IsoDate, Occurrence } from '@/types/event'

import { iterateSeriesStarts, parseSeries } from './seriesStarts'

interface ExpansionOptions {
  /** Epoch milliseconds. An occurrence is listed when its start is in `[from, to)`. */
  from?: number
  to?: number
  limit: number
}

export interface Expansion {
  /** In start order. */
  occurrences: Occurrence[]
  /** The range has more than `limit` occurrences. */
  isTruncated: boolean
}

/** Bounds a search through the instances of a series: over 50 years of a daily rule. */
export const MAX_SEARCHED_INSTANCE_COUNT = 20_000

/** RFC 5545 §3.8.5.3: every instance has the same nominal days, then the same exact duration. */
export const createOccurrenceBuilder = (schedule: EventSchedule) => {
  const { start, end, allDay, nominalDayCount = 0 } = schedule
  const formatValue = allDay ? formatIsoDay : formatIsoInstant
  const rules = getScheduleRules(schedule)
  const addNominalDays = (instant: number) => addLocalDays(instant, nominalDayCount, rules)
  const exactMs = end === null ? null : parseIsoDate(end) - addNominalDays(parseIsoDate(start))
  return (instant: number): Occurrence => ({
    start: formatValue(instant),
    end: exactMs === null ? null : formatValue(addNominalDays(instant) + exactMs),
  })
}

/**
 * Returns the first `limit` occurrences of DTSTART, RRULE and RDATE, without those in EXDATE. An
 * all-day date is compared with the range as UTC midnight.
 */
export const expandOccurrences = (
  schedule: EventSchedule,
  { from = -Infinity, to = Infinity, limit }: ExpansionOptions,
): Expansion => {
  const occurrences: Occurrence[] = []
  const omittedStarts = new Set<IsoDate>(schedule.exDates)
  const addOccurrence = (occurrence: Occurrence) => {
    if (!omittedStarts.has(occurrence.start)) occurrences.push(occurrence)
    omittedStarts.add(occurrence.start)
  }
  const addOccurrenceIfInRange = ({ start, end }: Occurrence) => {
    const instant = parseIsoDate(start)
    if (instant >= from && instant < to) addOccurrence({ start, end })
  }

  const series = parseSeries(schedule)
  if (series) {
    const buildOccurrence = createOccurrenceBuilder(schedule)
    for (const instant of iterateSeriesStarts(series, { from, to })) {
      addOccurrence(buildOccurrence(instant))
      if (occurrences.length > limit) break
    }
  } else {
    addOccurrenceIfInRange(schedule)
  }
  schedule.rDates?.forEach(addOccurrenceIfInRange)

  occurrences.sort((left, right) => (left.start < right.start ? -1 : 1))
  return { occurrences: occurrences.slice(0, limit), isTruncated: occurrences.length > limit }
}
