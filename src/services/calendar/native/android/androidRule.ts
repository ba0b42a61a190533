import {
  formatRecurrenceRule,
  parseRecurrenceRule,
  type RuleParts,
} from '@/features/recurrence/recurrenceRule'
import type { EventSnapshot } from '@/types/snapshot'

import type { NativeEvent } from '../NativeCalendarModule'
import {
  convertToMonthly,
  hasWeekdayOrdinal,
  parseNativeSeries,
  usesOnlyParts,
} from '../nativeSeries'

const SHORTEST_MONTH_DAY_COUNT = 28
const FEBRUARY_INDEX = 1

// The provider ignores BYSETPOS in a yearly rule, which is how Outlook writes "last Sunday of March".
const convertYearlySetPosition = (parts: RuleParts): RuleParts =>
  parts.bySetPos.length > 0 ? convertToMonthly(parts) : parts

const hasNegativeMonthDay = (parts: RuleParts) => parts.byMonthDay.some(day => day < 0)

// The provider intersects BYDAY only with positive BYMONTHDAY values.
const canSelectDaysInMonth = (parts: RuleParts) =>
  usesOnlyParts(parts, 'byDay', 'byMonthDay', 'byMonth') &&
  (parts.byDay.length === 0 || !hasNegativeMonthDay(parts))

const canSelectSetPositions = (parts: RuleParts) =>
  usesOnlyParts(parts, 'byDay', 'byMonth', 'bySetPos') &&
  parts.byDay.length > 0 &&
  !hasWeekdayOrdinal(parts)

// The provider moves the start date through the years and BYMONTH values, and selects days only
// within the month that it reaches. That date must therefore exist in each of them.
const canExpandYearlyRule = (parts: RuleParts, localStart: Date) => {
  const isAfterShortestMonth = localStart.getUTCDate() > SHORTEST_MONTH_DAY_COUNT
  if (isAfterShortestMonth && parts.byMonth.length > 1) return false
  if (usesOnlyParts(parts, 'byMonth')) return true

  const isLeapDay = isAfterShortestMonth && localStart.getUTCMonth() === FEBRUARY_INDEX
  return parts.byMonth.length > 0 && !isLeapDay && canSelectDaysInMonth(parts)
}

/** The provider stores any valid rule, but ignores the parts that it does not implement. */
const canExpandRule = (parts: RuleParts, localStart: Date) => {
  switch (parts.frequency) {
    case 'DAILY':
      return canSelectDaysInMonth(parts) && !hasNegativeMonthDay(parts)
    case 'WEEKLY':
      return usesOnlyParts(parts, 'byDay', 'byMonth')
    case 'MONTHLY':
      return canSelectDaysInMonth(parts) || canSelectSetPositions(parts)
    default:
      return canExpandYearlyRule(parts, localStart)
  }
}

/** Returns the RRULE column; null without a rule that the calendar provider expands correctly. */
export const buildAndroidRule = (snapshot: EventSnapshot): string | null => {
  const series = parseNativeSeries(snapshot)
  if (!series) return null
  const parts = convertYearlySetPosition(series.parts)
  return canExpandRule(parts, new Date(series.localStart)) ? formatRecurrenceRule(parts) : null
}

export const readAndroidRule = (event: NativeEvent, known: EventSnapshot): string | null => {
  if (!event.rrule) return null
  const parts = parseRecurrenceRule(event.rrule)
  if (!parts) return event.rrule

  // Calendar apps and sync adapters also write UNTIL as a date-time for an all-day series.
  const until = event.allDay ? (parts.until?.split('T')[0] ?? null) : parts.until
  const rule = formatRecurrenceRule({ ...parts, until })
  return rule === buildAndroidRule(known) ? known.rrule : rule
}
