import { createOccurrenceBuilder, expandOccurrences } from '@/features/recurrence/expandOccurrences'
import type { RuleParts } from '@/features/recurrence/recurrenceRule'
import { isSubDaily } from '@/features/recurrence/ruleTimes'
import {
  iterateSeriesStarts,
  parseSeries,
  type InstantRange,
  type Series,
} from '@/features/recurrence/seriesStarts'
import { parseIsoDate } from '@/features/timeZone/isoDate'
import {
  convertToInstant,
  convertToLocalTime,
  getLocalMidnight,
} from '@/features/timeZone/localTime'
import { getScheduleRules } from '@/features/timeZone/zoneRules'
import type { EventSchedule, FileSchedule, IsoDate } from '@/types/event'

import { MAX_EXPANDED_COUNT, sliceSchedule, replaceRuleEnd, type Recurrence } from './sliceSchedule'

const hasInstanceAt = (series: Series, instant: number): boolean =>
  !iterateSeriesStarts(series, { from: instant, to: instant + 1 }).next().done

/** Returns the rule whose instances all move with DTSTART, or null when there is none. */
const moveRule = (parts: RuleParts, isDayChanged: boolean): RuleParts | null => {
  const { byHour, byMinute, bySecond, byDay, byMonthDay, byMonth, byYearDay, byWeekNo } = parts
  if (isSubDaily(parts) || [byHour, byMinute, bySecond].flat().length > 0) return null
  if (!isDayChanged) return parts
  const hasFixedPeriod = parts.frequency === 'DAILY' || parts.frequency === 'WEEKLY'
  const impliedWeekdayCount = parts.frequency === 'WEEKLY' ? 1 : 0
  const hasDayFilter =
    byDay.length > impliedWeekdayCount ||
    [byMonthDay, byMonth, byYearDay, byWeekNo].flat().length > 0
  return hasFixedPeriod && !hasDayFilter ? { ...parts, byDay: [] } : null
}

/**
 * RFC 5545 §3.8.4.4: returns the recurrence that `override` takes over from `master`. Every
 * occurrence in `range` moves by the same wall-clock difference as the one at `range.from`.
 */
export const moveRecurrence = (
  master: FileSchedule,
  override: EventSchedule,
  range: InstantRange,
): { recurrence: Recurrence; isTruncated: boolean } => {
  const oldRules = getScheduleRules(master)
  const newRules = getScheduleRules(override)
  const oldLocalStart = convertToLocalTime(range.from, oldRules)
  const newLocalStart = convertToLocalTime(parseIsoDate(override.start), newRules)
  const moveInstant = (instant: number) =>
    convertToInstant(
      convertToLocalTime(instant, oldRules) + newLocalStart - oldLocalStart,
      newRules,
    )
  const buildOccurrence = createOccurrenceBuilder(override)
  const moveStart = (start: IsoDate) => buildOccurrence(moveInstant(parseIsoDate(start)))

  const laterRange = { from: range.from + 1, to: range.to }
  const { rrule, exDates, rDates } = sliceSchedule(master, laterRange)
  const series = parseSeries({ ...master, rrule })
  const isDayChanged = getLocalMidnight(oldLocalStart) !== getLocalMidnight(newLocalStart)
  const parts = series && hasInstanceAt(series, range.from) && moveRule(series.parts, isDayChanged)

  if (!parts) {
    const { occurrences, isTruncated } = expandOccurrences(master, {
      ...laterRange,
      limit: MAX_EXPANDED_COUNT,
    })
    const movedDates = occurrences.map(({ start }) => moveStart(start))
    return { recurrence: { rrule: null, exDates: [], rDates: movedDates }, isTruncated }
  }
  const until = series.until === Infinity ? Infinity : moveInstant(series.until)
  return {
    recurrence: {
      rrule: replaceRuleEnd(parts, until, override),
      exDates: exDates.map(start => moveStart(start).start),
      rDates: rDates.map(({ start }) => moveStart(start)),
    },
    isTruncated: false,
  }
}
