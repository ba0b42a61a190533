import { expandOccurrences } from '@/features/recurrence/expandOccurrences'
import {
  isStartSynchronized,
  iterateSeriesStarts,
  parseSeries,
} from '@/features/recurrence/seriesStarts'
import { parseIsoDate, SECOND_MS } from '@/features/timeZone/isoDate'
import type { FileSchedule } from '@/types/event'

import { WARNINGS } from '../messages'
import { MAX_EXPANDED_COUNT, sliceSchedule } from '../series/sliceSchedule'
import type { EventContext } from './eventDraft'
import { sortDistinctDates } from './seriesDates'

/** Bounds the expansion of an EXRULE that is far more frequent than its series. */
const MAX_EXCLUDED_INSTANT_COUNT = 10 * MAX_EXPANDED_COUNT

/**
 * Converts EXRULE (RFC 2445 §4.8.5.2), which no device stores, to excluded dates. A series that
 * continues past the dates that were checked ends there, so that no excluded date is written.
 */
export const applyExclusionRules = (
  schedule: FileSchedule,
  exclusionRules: string[],
  context: EventContext,
): FileSchedule => {
  const { occurrences, isTruncated } = expandOccurrences(schedule, { limit: MAX_EXPANDED_COUNT })
  const expandedEnd = parseIsoDate(occurrences.at(-1)?.start ?? schedule.start) + SECOND_MS
  let checkedEnd = expandedEnd

  const excludedInstants = new Set<number>()
  for (const series of exclusionRules.flatMap(rrule => parseSeries({ ...schedule, rrule }) ?? [])) {
    // Unlike an RRULE, an EXRULE covers DTSTART only if it generates it.
    const from = isStartSynchronized(series) ? series.start : series.start + 1
    for (const instant of iterateSeriesStarts(series, { from, to: checkedEnd })) {
      if (excludedInstants.add(instant).size < MAX_EXCLUDED_INSTANT_COUNT) continue
      checkedEnd = instant + SECOND_MS
      break
    }
  }

  const excludedStarts = occurrences
    .map(({ start }) => start)
    .filter(start => excludedInstants.has(parseIsoDate(start)))
  const result = {
    ...schedule,
    exDates: sortDistinctDates([...schedule.exDates, ...excludedStarts]),
  }
  if (!isTruncated && checkedEnd === expandedEnd) return result

  context.addWarning(WARNINGS.shortenedSeries)
  return { ...result, ...sliceSchedule(result, { from: -Infinity, to: checkedEnd }) }
}
