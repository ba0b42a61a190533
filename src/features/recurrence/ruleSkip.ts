// RFC 7529 §4.1: SKIP moves a day that its month lacks, after BYMONTHDAY and before BYDAY.

import { DAY_MS } from '@/features/timeZone/isoDate'
import { getLocalMidnight } from '@/features/timeZone/localTime'

import type { RuleParts } from './recurrenceRule'
import {
  ALL_MONTHS,
  buildDayFilter,
  createDayLister,
  getMonthStart,
  getYear,
  listMidnights,
} from './ruleDays'
import { getPeriodIndex, type PeriodLister } from './rulePeriods'
import { computeModulo } from './ruleTimes'
import { sortDistinctNumbers } from './sortedNumbers'

const COMMON_YEAR = 2001

/** Returns the months, from 1 to 12, that BYMONTH allows. */
export const listMonths = ({ byMonth }: Pick<RuleParts, 'byMonth'>): number[] =>
  byMonth.length > 0 ? byMonth : ALL_MONTHS

export const getMonthLength = (year: number, month: number): number =>
  (getMonthStart(year, month) - getMonthStart(year, month - 1)) / DAY_MS

/**
 * Removes a SKIP that can move no day. Otherwise states the day and month that the rule takes from
 * DTSTART, so that it keeps them when the series is continued from a moved day.
 */
export const normalizeSkip = (parts: RuleParts, localStart: number): RuleParts => {
  if (parts.skip === null) return parts

  const { frequency, byYearDay, byWeekNo } = parts
  const { byMonth, byMonthDay } = buildDayFilter(parts, localStart)
  // With a shorter period, BYYEARDAY or BYWEEKNO, BYMONTHDAY only filters days that exist.
  const generatesMonthDays =
    (frequency === 'MONTHLY' || frequency === 'YEARLY') && byYearDay.length + byWeekNo.length === 0
  const hasMissingDay = listMonths({ byMonth }).some(month =>
    byMonthDay.some(day => Math.abs(day) > getMonthLength(COMMON_YEAR, month)),
  )
  if (!generatesMonthDays || !hasMissingDay) return { ...parts, skip: null }
  return { ...parts, byMonthDay, byMonth: frequency === 'YEARLY' ? byMonth : parts.byMonth }
}

/** A missing day is after the end of its month, or before its start when it is negative. */
const listMonthDays = ({ byMonthDay, skip }: RuleParts, year: number, month: number): number[] => {
  const start = getMonthStart(year, month - 1)
  const end = getMonthStart(year, month)
  return byMonthDay.map(monthDay => {
    const day = monthDay > 0 ? start + (monthDay - 1) * DAY_MS : end + monthDay * DAY_MS
    if (day >= start && day < end) return day
    const nextValidDay = day < start ? start : end
    return skip === 'FORWARD' ? nextValidDay : nextValidDay - DAY_MS
  })
}

/** When DTSTART is a moved day, INTERVAL counts from the adjacent month that lacks the day. */
const findFirstMonthIndex = (parts: RuleParts, localStart: number): number => {
  const index = getPeriodIndex(parts, localStart)
  const hasStart = (monthIndex: number) =>
    listMonthDays(parts, 0, monthIndex + 1).includes(getLocalMidnight(localStart))
  return [index, index - 1, index + 1].find(hasStart) ?? index
}

/**
 * Lists only the periods that INTERVAL selects. A moved day belongs to the period that lacks it.
 * `parts` must be a result of `normalizeSkip`.
 */
export const createSkipPeriodLister = (parts: RuleParts, localStart: number): PeriodLister => {
  const { frequency, interval, byDay, byMonth } = parts
  const isMonthly = frequency === 'MONTHLY'
  const months = listMonths(parts)
  const firstPeriodIndex = isMonthly ? findFirstMonthIndex(parts, localStart) : getYear(localStart)
  const countSkippedPeriods = (year: number) =>
    computeModulo(firstPeriodIndex - (isMonthly ? year * 12 : year), interval)
  // A moved day can leave the months of BYMONTH, which still makes ordinals relative to the month.
  const listWeekdays = createDayLister(
    { ...parts, byMonthDay: [], byMonth: byMonth.length > 0 ? ALL_MONTHS : [] },
    localStart,
  )

  const periodMonths = isMonthly ? months.map(month => [month]) : [months]
  const listPeriods = (year: number) => {
    const skippedCount = countSkippedPeriods(year)
    const isSelected = ([month = 1]: number[]) =>
      (isMonthly ? month - 1 : 0) % interval === skippedCount
    const weekdays = byDay.length > 0 ? new Set(listMidnights(listWeekdays(year))) : null
    return periodMonths
      .filter(isSelected)
      .map(period =>
        sortDistinctNumbers(period.flatMap(month => listMonthDays(parts, year, month))).filter(
          day => !weekdays || weekdays.has(day),
        ),
      )
  }

  const getYearKey = (year: number) => `${listWeekdays(year).key}:${countSkippedPeriods(year)}`
  return { listPeriods, getYearKey }
}
