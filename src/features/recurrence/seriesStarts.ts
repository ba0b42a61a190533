import { memoizeFunction } from '@/features/collections/memoizeFunction'
import { DAY_MS, isIsoDay, parseIsoDate, SECOND_MS } from '@/features/timeZone/isoDate'
import { convertToInstant, convertToLocalTime } from '@/features/timeZone/localTime'
import { getScheduleRules } from '@/features/timeZone/zoneRules'
import type { EventSchedule, TimeZoneRules } from '@/types/event'

import { compileRule, expandRule, iterateRule, type CompiledRule } from './expandRule'
import { NUMBER_LIST_PARTS, parseRecurrenceRule, WEEKDAYS, type RuleParts } from './recurrenceRule'
import { getWeekdayIndex } from './ruleDays'
import { isSubDaily } from './ruleTimes'

/** A rule with the DTSTART and zone in which it is evaluated. */
export interface Series {
  parts: RuleParts
  zoneRules: TimeZoneRules
  start: number
  localStart: number
  /** The last instant at which an instance may start; `Infinity` without UNTIL. */
  until: number
}

/** Epoch milliseconds in `[from, to)`. Either bound may be infinite. */
export interface InstantRange {
  from: number
  to: number
}

const parseUntilInstant = (until: string, zoneRules: TimeZoneRules): number => {
  const isoDate = until
    .replace(/^(\d{4})(\d\d)(\d\d)/, '$1-$2-$3')
    .replace(/T(\d\d)(\d\d)(\d\d)Z?$/, 'T$1:$2:$3Z')
  const time = parseIsoDate(isoDate)
  if (until.endsWith('Z')) return time
  return convertToInstant(isIsoDay(isoDate) ? time + DAY_MS - SECOND_MS : time, zoneRules)
}

// RFC 5545 §3.3.10: the time parts are ignored when DTSTART is a date.
const restrictToMidnight = memoizeFunction((parts: RuleParts): RuleParts => {
  const values = isSubDaily(parts) ? [0] : []
  return { ...parts, byHour: values, byMinute: values, bySecond: values }
})

/** Returns null when `schedule` has no valid rule. */
export const parseSeries = (schedule: EventSchedule): Series | null => {
  const parts = schedule.rrule === null ? null : parseRecurrenceRule(schedule.rrule)
  if (!parts) return null

  const zoneRules = getScheduleRules(schedule)
  const start = parseIsoDate(schedule.start)
  return {
    parts: schedule.allDay ? restrictToMidnight(parts) : parts,
    zoneRules,
    start,
    localStart: convertToLocalTime(start, zoneRules),
    until: parts.until === null ? Infinity : parseUntilInstant(parts.until, zoneRules),
  }
}

// Decides the common rules without an expansion. False means that one is needed.
const hasOnlyMatchingWeekdays = (parts: RuleParts, localStart: number) => {
  const startWeekday = WEEKDAYS[getWeekdayIndex(new Date(localStart))]
  return (
    NUMBER_LIST_PARTS.every(({ key }) => parts[key].length === 0) &&
    (parts.byDay.length === 0 ||
      parts.byDay.some(({ weekday, ordinal }) => weekday === startWeekday && ordinal === null))
  )
}

/** Whether the rule generates DTSTART, as RFC 5545 §3.8.5.3 recommends. */
export const isStartSynchronized = ({ parts, localStart }: Series): boolean =>
  hasOnlyMatchingWeekdays(parts, localStart) ||
  expandRule(parts, localStart, { to: localStart + 1, limit: 1 }).length > 0

const compileSeries = (series: Series): CompiledRule => {
  const { parts, localStart, zoneRules } = series
  // RFC 5545 §3.3.10: DTSTART always counts as the first occurrence.
  const count = parts.count === null || isStartSynchronized(series) ? parts.count : parts.count - 1
  return compileRule({ ...parts, count }, localStart, zoneRules)
}

let lastCompilation: { series: Series; rule: CompiledRule } | null = null

/** A series is searched once for each of its excluded dates and overrides, so the last is cached. */
const getCompiledRule = (series: Series): CompiledRule => {
  if (
    lastCompilation?.series.parts !== series.parts ||
    lastCompilation.series.localStart !== series.localStart ||
    lastCompilation.series.zoneRules !== series.zoneRules
  ) {
    lastCompilation = { series, rule: compileSeries(series) }
  }
  return lastCompilation.rule
}

/** Returns the offsets on both sides of any transition near `instant`. */
export const listNearbyOffsets = (instant: number, zoneRules: TimeZoneRules): number[] =>
  Number.isFinite(instant)
    ? [zoneRules.getOffset(instant - DAY_MS), zoneRules.getOffset(instant + DAY_MS)]
    : [0]

/**
 * Yields the instants in `range` at which the series starts, before exclusions. Instances in a DST
 * gap move forward (RFC 5545 §3.3.5), so those of a sub-daily rule can repeat or be out of order.
 */
export function* iterateSeriesStarts(series: Series, range: InstantRange): Generator<number> {
  const { zoneRules, start, localStart } = series
  const from = Math.max(range.from, start)
  const to = Math.min(range.to, series.until + 1)
  if (from >= to) return
  if (from === start) yield start

  const localRange = {
    from: Math.max(from + Math.min(...listNearbyOffsets(from, zoneRules)), localStart + 1),
    to: to + Math.max(...listNearbyOffsets(to, zoneRules)),
  }
  for (const localTime of iterateRule(getCompiledRule(series), localRange)) {
    const instant = convertToInstant(localTime, zoneRules)
    if (instant >= from && instant < to) yield instant
  }
}
