import { formatDateTimeValue } from '@/features/ics/values/dateTime'
import { expandRule } from '@/features/recurrence/expandRule'
import {
  formatRecurrenceRule,
  parseRecurrenceRule,
  WEEKDAYS,
  type RuleParts,
  type RuleWeekday,
} from '@/features/recurrence/recurrenceRule'
import { getWeekStartIndex } from '@/features/recurrence/ruleDays'
import { DAY_MS, formatIsoInstant, parseIsoDate } from '@/features/timeZone/isoDate'
import { convertToInstant, convertToLocalTime, getDeviceDay } from '@/features/timeZone/localTime'
import { getScheduleRules, getZoneRules } from '@/features/timeZone/zoneRules'
import type { EventSnapshot } from '@/types/snapshot'

import type { IosRecurrenceRule, NativeDate, NativeEvent } from '../NativeCalendarModule'
import {
  convertToMonthly,
  hasWeekdayOrdinal,
  parseNativeSeries,
  usesOnlyParts,
} from '../nativeSeries'
import { formatNativeDate } from '../nativeValues'

/** In the order of `EKWeekday`, which starts at 1. */
const EVENT_KIT_WEEKDAYS = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA']
const COMPARED_INSTANCE_COUNT = 100

// EventKit ignores the weekdays of a daily rule, which is how some producers write "every weekday".
const convertDailyWeekdays = (parts: RuleParts): RuleParts =>
  parts.frequency === 'DAILY' && parts.interval === 1 && parts.byDay.length > 0
    ? { ...parts, frequency: 'WEEKLY' }
    : parts

// EventKit ignores BYMONTH in a monthly rule, which is how some holiday calendars write yearly ones.
const convertMonthlyMonths = (parts: RuleParts): RuleParts => {
  const { frequency, interval, byMonth, bySetPos } = parts
  const hasSameSets = byMonth.length === 1 || (byMonth.length > 1 && bySetPos.length === 0)
  return frequency === 'MONTHLY' && interval === 1 && hasSameSets
    ? { ...parts, frequency: 'YEARLY' }
    : parts
}

// EventKit ignores BYMONTHDAY in a yearly rule, such as "the Tuesday from 2 to 8 November".
const convertYearlyMonthDays = (parts: RuleParts): RuleParts =>
  parts.byMonthDay.length > 0 ? convertToMonthly(parts) : parts

// EventKit's weeks start on Monday. Another WKST matters only when it falls between the weekdays
// of a rule that skips weeks.
const dependsOnWeekStart = (parts: RuleParts) => {
  const isBeforeWeekStart = (day: RuleWeekday) =>
    WEEKDAYS.indexOf(day.weekday) < getWeekStartIndex(parts)
  return (
    parts.interval > 1 &&
    parts.byDay.some(isBeforeWeekStart) &&
    !parts.byDay.every(isBeforeWeekStart)
  )
}

const canExpressWeekNumbers = (parts: RuleParts) =>
  usesOnlyParts(parts, 'byWeekNo', 'byDay') &&
  parts.byDay.length > 0 &&
  !hasWeekdayOrdinal(parts) &&
  getWeekStartIndex(parts) === 0

/** EventKit ignores the lists that its documentation does not allow for the frequency. */
const canExpressRule = (parts: RuleParts) => {
  switch (parts.frequency) {
    case 'DAILY':
      return usesOnlyParts(parts)
    case 'WEEKLY':
      return usesOnlyParts(parts, 'byDay') && !dependsOnWeekStart(parts)
    case 'MONTHLY':
      return usesOnlyParts(parts, 'byDay', 'byMonthDay', 'bySetPos')
    default:
      return (
        usesOnlyParts(parts, 'byDay', 'byMonth', 'bySetPos') ||
        usesOnlyParts(parts, 'byYearDay') ||
        canExpressWeekNumbers(parts)
      )
  }
}

const convertWeekday = ({ weekday, ordinal }: RuleWeekday) => ({
  dayOfTheWeek: EVENT_KIT_WEEKDAYS.indexOf(weekday) + 1,
  weekNumber: ordinal ?? 0,
})

/** Returns null without a rule that EventKit can express. */
export const buildIosRule = (snapshot: EventSnapshot): IosRecurrenceRule | null => {
  const series = parseNativeSeries(snapshot)
  if (!series) return null
  const parts = convertYearlyMonthDays(convertMonthlyMonths(convertDailyWeekdays(series.parts)))
  if (!canExpressRule(parts)) return null

  // An all-day series is evaluated in UTC here, and in the device zone by EventKit.
  const getUntil = () =>
    snapshot.allDay ? convertToInstant(series.until, getZoneRules(null)) : series.until
  return {
    frequency: parts.frequency.toLowerCase(),
    interval: parts.interval,
    ...(parts.count !== null && { occurrence: parts.count }),
    ...(parts.until !== null && { endDate: formatNativeDate(getUntil()) }),
    ...(parts.byDay.length > 0 && { daysOfWeek: parts.byDay.map(convertWeekday) }),
    ...(parts.byMonthDay.length > 0 && { daysOfTheMonth: parts.byMonthDay }),
    ...(parts.byMonth.length > 0 && { monthsOfTheYear: parts.byMonth }),
    ...(parts.byWeekNo.length > 0 && { weeksOfTheYear: parts.byWeekNo }),
    ...(parts.byYearDay.length > 0 && { daysOfTheYear: parts.byYearDay }),
    ...(parts.bySetPos.length > 0 && { setPositions: parts.bySetPos }),
  }
}

// The end date of an all-day series was calculated in the zone that the device had at that time.
const areEndDatesEqual = (
  left: NativeDate | undefined,
  right: NativeDate | undefined,
  allDay: boolean,
) =>
  allDay && left && right ? Math.abs(Date.parse(left) - Date.parse(right)) < DAY_MS : left === right

const formatUntil = (endDate: NativeDate, allDay: boolean) => {
  const instant = formatIsoInstant(Date.parse(endDate))
  return formatDateTimeValue(allDay ? getDeviceDay(instant) : instant)
}

/** Returns the parts that select dates, without COUNT and UNTIL. */
const readPattern = (rule: IosRecurrenceRule): RuleParts | null => {
  const weekdays = rule.daysOfWeek?.map(
    ({ dayOfTheWeek, weekNumber }) => `${weekNumber}${EVENT_KIT_WEEKDAYS[dayOfTheWeek - 1]}`,
  )
  const valuesByPart = {
    FREQ: rule.frequency,
    INTERVAL: rule.interval,
    BYDAY: weekdays,
    BYMONTHDAY: rule.daysOfTheMonth,
    BYMONTH: rule.monthsOfTheYear,
    BYWEEKNO: rule.weeksOfTheYear,
    BYYEARDAY: rule.daysOfTheYear,
    BYSETPOS: rule.setPositions,
  }
  const segments = Object.entries(valuesByPart).map(([name, value = '']) => `${name}=${value}`)
  return parseRecurrenceRule(segments.join(';'))
}

// A calendar server can restate a rule, such as `BYDAY=-1FR` as `BYDAY=FR;BYSETPOS=-1`.
const arePatternsEquivalent = (left: RuleParts, right: RuleParts, known: EventSnapshot) => {
  if (formatRecurrenceRule(left) === formatRecurrenceRule(right)) return true
  const localStart = convertToLocalTime(parseIsoDate(known.start), getScheduleRules(known))
  const listInstances = (parts: RuleParts) =>
    expandRule(parts, localStart, { to: Infinity, limit: COMPARED_INSTANCE_COUNT })
  return listInstances(left).join() === listInstances(right).join()
}

/** `skippedCount` is the number of instances of `known` that precede the stored start. */
export const readIosRule = (
  event: NativeEvent,
  known: EventSnapshot,
  skippedCount: number,
): string | null => {
  if (!event.recurrence || !event.recurrenceRule) return null
  const pattern = readPattern(event.recurrenceRule)
  if (!pattern) return null
  const { occurrence, endDate } = event.recurrenceRule
  const count = occurrence === undefined ? undefined : occurrence + skippedCount

  const expected = buildIosRule(known)
  const expectedPattern = expected && readPattern(expected)
  const isUnchanged =
    expectedPattern &&
    count === expected.occurrence &&
    areEndDatesEqual(endDate, expected.endDate, event.allDay) &&
    arePatternsEquivalent(pattern, expectedPattern, known)
  if (isUnchanged) return known.rrule

  const until = endDate ? formatUntil(endDate, event.allDay) : null
  return formatRecurrenceRule({ ...pattern, count: count ?? null, until })
}
