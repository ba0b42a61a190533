import { formatRecurrenceRule, type RuleParts } from '@/features/recurrence/recurrenceRule'
import {
  iterateSeriesStarts,
  parseSeries,
  type InstantRange,
  type Series,
} from '@/features/recurrence/seriesStarts'
import { parseIsoDate, SECOND_MS } from '@/features/timeZone/isoDate'
import type { EventSchedule, FileSchedule, IsoDate } from '@/types/event'

import { formatUntil } from '../events/seriesDates'

export type Recurrence = Pick<FileSchedule, 'rrule' | 'exDates' | 'rDates'>

/** The most dates into which the parser expands a recurrence that one rule cannot express. */
export const MAX_EXPANDED_COUNT = 1000
/** A larger COUNT stands for "no end". */
const MAX_COUNTED_INSTANCES = 10_000

const findLastStart = (series: Series, to: number): number => {
  if ((series.parts.count ?? Infinity) > MAX_COUNTED_INSTANCES) {
    return Math.min(series.until, to - SECOND_MS)
  }
  return [...iterateSeriesStarts(series, { from: -Infinity, to })].pop() ?? -Infinity
}

/** Returns an instant after which the rule has no instance; `Infinity` if it has one from `to` on. */
export const findRuleEnd = (schedule: EventSchedule, to: number): number => {
  const series = parseSeries(schedule)
  if (!series) return -Infinity
  const isEnded = iterateSeriesStarts(series, { from: to, to: Infinity }).next().done
  return isEnded ? findLastStart(series, to) : Infinity
}

/** Formats `parts` to end at the instant `until` instead of its COUNT or UNTIL. */
export const replaceRuleEnd = (
  parts: RuleParts,
  until: number,
  form: { allDay: boolean },
): string =>
  formatRecurrenceRule({
    ...parts,
    count: null,
    until: until === Infinity ? null : formatUntil(until, form),
  })

/** Returns the recurrence of the occurrences in `range`, for a DTSTART that is the first of them. */
export const sliceSchedule = (schedule: FileSchedule, { from, to }: InstantRange): Recurrence => {
  const isInRange = (start: IsoDate) => parseIsoDate(start) >= from && parseIsoDate(start) < to
  const series = parseSeries(schedule)
  const until = series ? findLastStart(series, to) : -Infinity
  return {
    rrule: series && until > from ? replaceRuleEnd(series.parts, until, schedule) : null,
    exDates: schedule.exDates.filter(isInRange),
    rDates: schedule.rDates.filter(({ start }) => isInRange(start)),
  }
}
