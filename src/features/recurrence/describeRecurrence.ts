import { formatCount, formatList } from '@/features/formatting/countFormat'
import { LOCAL_FORMATTERS } from '@/features/formatting/localTimeFormat'
import { DAY_MS } from '@/features/timeZone/isoDate'
import { convertToLocalTime, getLocalMidnight } from '@/features/timeZone/localTime'
import type { EventSchedule } from '@/types/event'

import { describePositions, describeRuleDays, selectsWeekdayPositions } from './describeRuleDays'
import { parseRecurrenceRule, type Frequency, type RuleParts, type Skip } from './recurrenceRule'
import { createTimeLister, hasTimeParts, isSubDaily } from './ruleTimes'
import { parseSeries, type Series } from './seriesStarts'

const FREQUENCY_NAMES: Record<Frequency, { adverb: string; unit: string }> = {
  SECONDLY: { adverb: 'Every second', unit: 'second' },
  MINUTELY: { adverb: 'Every minute', unit: 'minute' },
  HOURLY: { adverb: 'Hourly', unit: 'hour' },
  DAILY: { adverb: 'Daily', unit: 'day' },
  WEEKLY: { adverb: 'Weekly', unit: 'week' },
  MONTHLY: { adverb: 'Monthly', unit: 'month' },
  YEARLY: { adverb: 'Yearly', unit: 'year' },
}
const SKIP_PHRASES: Record<Skip, string> = {
  BACKWARD: 'or the nearest earlier day when a month is too short',
  FORWARD: 'or the nearest later day when a month is too short',
}
const MAX_LISTED_TIME_COUNT = 4

const describeInterval = ({ frequency, interval }: RuleParts) => {
  const { adverb, unit } = FREQUENCY_NAMES[frequency]
  return interval === 1 ? adverb : `Every ${formatCount(interval, unit)}`
}

const describeTimeValues = (values: number[], preposition: string, unit: string) =>
  values.length === 0
    ? []
    : [`${preposition} ${unit}${values.length > 1 ? 's' : ''} ${formatList(values.map(String))}`]

const describeTimes = ({ parts, localStart }: Series): string[] => {
  const { byHour, byMinute, bySecond } = parts
  if (!hasTimeParts(parts)) return []
  if (isSubDaily(parts)) {
    return [
      ...describeTimeValues(bySecond, 'at', 'second'),
      ...describeTimeValues(byMinute, 'at', 'minute'),
      ...describeTimeValues(byHour, 'during', 'hour'),
    ]
  }

  const times = createTimeLister(parts, localStart)(localStart)
  if (times.length <= MAX_LISTED_TIME_COUNT) {
    return [`at ${formatList(times.map(LOCAL_FORMATTERS.time))}`]
  }
  const limits = [...times.slice(0, 1), ...times.slice(-1)].map(LOCAL_FORMATTERS.time)
  return [`at ${formatCount(times.length, 'time')} from ${limits.join(' to ')}`]
}

const describeSetPositions = (parts: RuleParts): string[] => {
  if (parts.bySetPos.length === 0 || selectsWeekdayPositions(parts)) return []
  const { unit } = FREQUENCY_NAMES[parts.frequency]
  return [`only the ${describePositions(parts.bySetPos)} of these each ${unit}`]
}

// An UNTIL earlier in its day than the event's time excludes that day.
const getLastAllowedDay = ({ parts, localStart, until, zoneRules }: Series) => {
  const localUntil = convertToLocalTime(until, zoneRules)
  const day = getLocalMidnight(localUntil)
  const [firstTime = 0] = createTimeLister(parts, localStart)(day)
  return day + firstTime <= localUntil ? day : day - DAY_MS
}

const describeEnd = (series: Series): string[] => {
  const { count, until } = series.parts
  const limits: string[] = []
  if (count !== null) limits.push(count === 1 ? 'once' : formatCount(count, 'time'))
  if (until !== null) {
    limits.push(`until ${LOCAL_FORMATTERS.dayAndMonth(getLastAllowedDay(series))}`)
  }
  return limits.length > 0 ? [limits.join(' or ')] : []
}

/** "Weekly" or "Every 2 weeks". */
export const describeFrequency = (rrule: string): string => {
  const parts = parseRecurrenceRule(rrule)
  return parts ? describeInterval(parts) : 'Repeats'
}

/**
 * "Weekly on Monday and Wednesday, until 30 June", with days and times in the event's own zone.
 * Null when `schedule` does not repeat.
 */
export const describeRecurrence = (schedule: EventSchedule): string | null => {
  const series = parseSeries(schedule)
  const omittedStarts = new Set([schedule.start, ...schedule.exDates])
  const extraCount = schedule.rDates?.filter(({ start }) => !omittedStarts.has(start)).length ?? 0
  if (!series) return extraCount > 0 ? `Repeats on ${formatCount(extraCount, 'more date')}` : null

  const { parts } = series
  const times = schedule.allDay ? [] : describeTimes(series)
  return [
    [describeInterval(parts), ...describeRuleDays(parts), ...times].join(' '),
    ...(parts.skip === null ? [] : [SKIP_PHRASES[parts.skip]]),
    ...describeSetPositions(parts),
    ...describeEnd(series),
    ...(extraCount > 0 ? [`plus ${formatCount(extraCount, 'extra date')}`] : []),
  ].join(', ')
}
