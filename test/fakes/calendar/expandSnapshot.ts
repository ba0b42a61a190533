import { RRule, type Options, type Weekday } from 'rrule'
import { groupByKey } from '@/features/collections/maps'
import { DAY_MS, formatIsoDay, formatIsoInstant, parseIsoDate } from '@/features/timeZone/isoDate'
import {
  convertToInstant,
  convertToLocalTime,
  getDeviceInstant,
} from '@/features/timeZone/localTime'
import { getZoneRules } from '@/features/timeZone/zoneRules'
import type { IsoDate } from '@/types/event'
import type { EventSnapshot } from '@/types/snapshot'

interface TimeSpan {
  start: IsoDate
  end: IsoDate
}

/** 53 weeks. */
const MAX_PERIOD_MS = 371 * DAY_MS

const getPeriodKey = (date: Date, { freq, wkst }: Partial<Options>) => {
  if (freq === RRule.YEARLY) return date.getUTCFullYear()
  if (freq === RRule.MONTHLY) return date.getUTCFullYear() * 12 + date.getUTCMonth()
  const weekStart = ((wkst ?? RRule.MO) as Weekday).getJsWeekday()
  const dayIndex = freq === RRule.WEEKLY ? (date.getUTCDay() - weekStart + 7) % 7 : 0
  return Math.floor(date.getTime() / DAY_MS) - dayIndex
}

/** rrule repeats a date that two positions select, and clamps a position outside the set. */
const expandSetPositions = (options: Partial<Options>, end: Date): Date[] => {
  const { bysetpos, count, ...setOptions } = options
  const { dtstart } = options
  const positions = [bysetpos].flat()
  const firstPeriodKey = getPeriodKey(dtstart, options)
  const listDates = (changes: Partial<Options>) =>
    new RRule({ ...setOptions, ...changes }, true).all()

  // Positions count from the bounds of a period, which can lie outside the series.
  const leadingDates = listDates({
    dtstart: new Date(dtstart.getTime() - MAX_PERIOD_MS),
    until: new Date(dtstart.getTime() - 1),
    interval: 1,
  }).filter(date => getPeriodKey(date, options) === firstPeriodKey)
  const dates = [...leadingDates, ...listDates({ until: new Date(end.getTime() + MAX_PERIOD_MS) })]

  return [...groupByKey(dates, date => getPeriodKey(date, options)).values()]
    .flatMap(set =>
      set.filter(
        (_, index) => positions.includes(index + 1) || positions.includes(index - set.length),
      ),
    )
    .filter(date => date >= dtstart)
    .slice(0, count)
}

// The fakes use rrule directly, so that they do not share the app's expansion defects.
const listSeriesStarts = (snapshot: EventSnapshot, from: number, to: number): number[] => {
  const rules = getZoneRules(snapshot.allDay ? 'UTC' : snapshot.timeZone)
  const { until, ...options } = RRule.parseString(snapshot.rrule)
  const lastStart = Math.min(to, until?.getTime() ?? Infinity)
  if (lastStart < from) return []

  const dtstart = new Date(convertToLocalTime(parseIsoDate(snapshot.start), rules))
  const localEnd = new Date(lastStart + DAY_MS)
  const localTimes = options.bysetpos
    ? expandSetPositions({ ...options, dtstart }, localEnd)
    : new RRule({ ...options, dtstart }, true).between(new Date(from - DAY_MS), localEnd, true)
  return localTimes
    .map(localTime => convertToInstant(localTime.getTime(), rules))
    .filter(start => start <= lastStart)
}

const getDuration = ({ start, end }: EventSnapshot) =>
  parseIsoDate(end ?? start) - parseIsoDate(start)

/** Returns the span of the occurrence that starts at the epoch millisecond `start`. */
export const getOccurrenceSpan = (snapshot: EventSnapshot, start: number): TimeSpan => {
  const formatDate = snapshot.allDay ? formatIsoDay : formatIsoInstant
  return { start: formatDate(start), end: formatDate(start + getDuration(snapshot)) }
}

const listSeriesSpans = (snapshot: EventSnapshot, from: number, to: number): TimeSpan[] => {
  const excludedStarts = new Set(snapshot.exDates)
  return listSeriesStarts(snapshot, from - getDuration(snapshot) - DAY_MS, to + DAY_MS)
    .map(start => getOccurrenceSpan(snapshot, start))
    .filter(span => !excludedStarts.has(span.start))
}

/** Returns the occurrences that intersect or touch the epoch millisecond range. */
export const expandSnapshot = (snapshot: EventSnapshot, from: number, to: number): TimeSpan[] => {
  const spans = snapshot.rrule
    ? listSeriesSpans(snapshot, from, to)
    : [{ start: snapshot.start, end: snapshot.end ?? snapshot.start }]
  return spans.filter(
    span => getDeviceInstant(span.start) <= to && getDeviceInstant(span.end) >= from,
  )
}
