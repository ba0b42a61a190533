import { DAY_MS, formatIsoInstant, parseIsoDate } from '@/features/timeZone/isoDate'
import { addLocalDays } from '@/features/timeZone/localTime'
import { getScheduleRules } from '@/features/timeZone/zoneRules'
import type { EventSchedule, IsoDate } from '@/types/event'

import { expandOccurrences, MAX_SEARCHED_INSTANCE_COUNT } from './expandOccurrences'
import type { ScheduleParts } from './splitSchedule'

/** Zone databases list transitions up to 2037. */
const SEARCH_END = Date.UTC(2038, 0)

/**
 * A native series has one exact duration, but a nominal day that contains a DST transition does not
 * last 24 hours. Moves each such occurrence of `schedule` from the series to the extra occurrences.
 */
export const separateIrregularOccurrences = (
  schedule: EventSchedule,
  { series, extraOccurrences }: ScheduleParts,
): ScheduleParts => {
  const { nominalDayCount } = schedule
  if (!nominalDayCount || series.end === null) return { series, extraOccurrences }

  const nominalEnd = addLocalDays(
    parseIsoDate(series.start),
    nominalDayCount,
    getScheduleRules(schedule),
  )
  const regularMs = nominalDayCount * DAY_MS + parseIsoDate(series.end) - nominalEnd
  const getRegularEnd = (start: IsoDate) => formatIsoInstant(parseIsoDate(start) + regularMs)

  const irregularOccurrences = expandOccurrences(
    { ...schedule, ...series, rDates: [] },
    { to: SEARCH_END, limit: MAX_SEARCHED_INSTANCE_COUNT },
  ).occurrences.filter(({ start, end }) => end !== getRegularEnd(start))
  return {
    series: {
      ...series,
      end: getRegularEnd(series.start),
      exDates: [...series.exDates, ...irregularOccurrences.map(({ start }) => start)].sort(),
    },
    extraOccurrences: [...extraOccurrences, ...irregularOccurrences],
  }
}
