import { formatDateTimeValue } from '@/features/ics/values/dateTime'
import {
  formatRecurrenceRule,
  parseRecurrenceRule,
  WEEKDAYS,
  type RuleParts,
  type RuleWeekday,
} from '@/features/recurrence/recurrenceRule'
import { getWeekStartIndex } from '@/features/recurrence/ruleDays'
import { DAY_MS, formatIsoInstant } from '@/features/timeZone/isoDate'
import { convertToInstant, getDeviceDay } from '@/features/timeZone/localTime'
import { getZoneRules } from '@/features/timeZone/zoneRules'
import type { EventSnapshot } from '@/types/snapshot'

import type { IosRecurrenceRule, NativeDate, NativeEvent } from '../NativeCalendarModule'
import { hasWeekdayOrdinal, parseNativeSeries, usesOnlyParts } from '../nativeSeries'
import { formatNativeDate } from '../nativeValues'

// EventKit ignores the weekdays of a daily rule, which is how some producers write "every weekday".
const convertDailyWeekdays = (parts: RuleParts): RuleParts =>
  parts.frequency === 'DAILY' && parts.interval === 1 && parts.byDay.length > 0
    ? { ...parts, frequency: 'WEEKLY' }
    : parts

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
  dayOfTheWeek: ((WEEKDAYS.indexOf(weekday) + 1) % WEEKDAYS.length) + 1,
  weekNumber: ordinal ?? 0,
})

/** Returns null without a rule that EventKit can express. */
export const buildIosRule = (snapshot: EventSnapshot): IosRecurrenceRule | null => {
  const series = parseNativeSeries(snapshot)
  if (!series) return null
  const parts = convertDailyWeekdays(series.parts)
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

/**
 * The library returns no BY parts, so they come from `known` while the frequency is unchanged.
 * `skippedCount` is the number of instances of `known` that precede the stored start.
 */
export const readIosRule = (
  event: NativeEvent,
  known: EventSnapshot,
  skippedCount: number,
): string | null => {
  if (!event.recurrence || !event.recurrenceRule) return null
  const { frequency, interval, occurrence, endDate } = event.recurrenceRule
  const count = occurrence === undefined ? undefined : occurrence + skippedCount

  const expected = buildIosRule(known)
  const isFrequencyUnchanged = frequency === expected?.frequency
  const isUnchanged =
    isFrequencyUnchanged &&
    interval === expected.interval &&
    count === expected.occurrence &&
    areEndDatesEqual(endDate, expected.endDate, event.allDay)
  if (isUnchanged) return known.rrule

  const parts = parseRecurrenceRule(
    isFrequencyUnchanged && known.rrule ? known.rrule : `FREQ=${frequency}`,
  )
  const until = endDate ? formatUntil(endDate, event.allDay) : null
  return (
    parts &&
    formatRecurrenceRule({ ...convertDailyWeekdays(parts), interval, count: count ?? null, until })
  )
}
