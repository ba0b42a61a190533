import { monthsInYear } from 'date-fns/constants'

import type { RuleParts } from '@/features/recurrence/recurrenceRule'
import { repeatsWithinDay } from '@/features/recurrence/ruleTimes'
import { parseSeries, type Series } from '@/features/recurrence/seriesStarts'
import type { EventSnapshot } from '@/types/snapshot'

const MAX_INT32 = 2 ** 31 - 1

const DATE_PARTS = ['byDay', 'byMonthDay', 'byMonth', 'byYearDay', 'byWeekNo', 'bySetPos'] as const

export const usesOnlyParts = (parts: RuleParts, ...allowedParts: (typeof DATE_PARTS)[number][]) =>
  DATE_PARTS.every(part => parts[part].length === 0 || allowedParts.includes(part))

export const hasWeekdayOrdinal = (parts: RuleParts) => parts.byDay.some(day => day.ordinal !== null)

/** Restates a yearly rule within one month as a monthly rule. Returns any other rule unchanged. */
export const convertToMonthly = (parts: RuleParts): RuleParts =>
  parts.frequency === 'YEARLY' && parts.byMonth.length === 1
    ? { ...parts, frequency: 'MONTHLY', interval: parts.interval * monthsInYear, byMonth: [] }
    : parts

const isSupportedByAnyPlatform = (parts: RuleParts) =>
  !repeatsWithinDay(parts) &&
  (parts.count === null || parts.until === null) &&
  Math.max(parts.interval * monthsInYear, parts.count ?? 0) <= MAX_INT32 &&
  (!hasWeekdayOrdinal(parts) || parts.frequency === 'MONTHLY' || parts.frequency === 'YEARLY')

// The start is an instance of the rule, so a part with one value only repeats what it states.
const removeImpliedParts = (parts: RuleParts): RuleParts => {
  const isMonthDayImplied =
    parts.frequency === 'YEARLY' &&
    parts.byMonth.length > 0 &&
    usesOnlyParts(parts, 'byMonth', 'byMonthDay') &&
    parts.byMonthDay.length === 1 &&
    parts.byMonthDay.every(day => day > 0)
  const byMonthDay = isMonthDayImplied ? [] : parts.byMonthDay
  return { ...parts, byMonthDay, byHour: [], byMinute: [], bySecond: [] }
}

/** Returns the series in its simplest form; null without a rule that a platform could store. */
export const parseNativeSeries = (snapshot: EventSnapshot): Series | null => {
  const series = parseSeries(snapshot)
  if (!series || !isSupportedByAnyPlatform(series.parts)) return null
  return { ...series, parts: removeImpliedParts(series.parts) }
}
