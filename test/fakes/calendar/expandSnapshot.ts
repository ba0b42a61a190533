import { RRule } from 'rrule'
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

// The fakes use rrule directly, so that they do not share the app's expansion defects.
const listSeriesStarts = (snapshot: EventSnapshot, from: number, to: number): number[] => {
  const rules = getZoneRules(snapshot.allDay ? 'UTC' : snapshot.timeZone)
  const { until, ...options } = RRule.parseString(snapshot.rrule)
  const lastStart = Math.min(to, until?.getTime() ?? Infinity)
  if (lastStart < from) return []

  const dtstart = new Date(convertToLocalTime(parseIsoDate(snapshot.start), rules))
  return new RRule({ ...options, dtstart }, true)
    .between(new Date(from - DAY_MS), new Date(lastStart + DAY_MS), true)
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
