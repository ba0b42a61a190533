import { DAY_MS } from '@/features/timeZone/isoDate'

import type { RuleParts } from './recurrenceRule'
import { getMonthLength, listMonths } from './ruleSkip'
import { repeatsWithinDay } from './ruleTimes'
import { sortDistinctNumbers } from './sortedNumbers'

const LEAP_YEAR = 2000
const LEAP_YEAR_DAY_COUNT = 366
const LEAP_DAY_NUMBER = 60
const POSSIBLE_LAST_DAYS = [28, 29, 30, 31]

const convertBackwardSkip = (parts: RuleParts): RuleParts | null => {
  const { frequency, interval, byMonth, byMonthDay } = parts
  const maxLength = Math.max(...listMonths(parts).map(month => getMonthLength(LEAP_YEAR, month)))
  const monthDays = sortDistinctNumbers(byMonthDay.map(day => (day >= maxLength ? -1 : day)))

  if (monthDays.includes(-1)) {
    const lastDayRule = { ...parts, byMonthDay: monthDays }
    // Android cannot repeat a yearly rule from 29 February, but both platforms store this form.
    return frequency === 'YEARLY' && byMonth.length === 1
      ? { ...lastDayRule, frequency: 'MONTHLY', interval: interval * 12, byMonth: [] }
      : lastDayRule
  }
  if (frequency !== 'MONTHLY' || monthDays.length > 1 || repeatsWithinDay(parts)) return null
  const candidateDays = POSSIBLE_LAST_DAYS.filter(day => day <= Math.max(...monthDays))
  return { ...parts, byMonthDay: candidateDays, bySetPos: [-1] }
}

/** Day 60 is 29 February or 1 March. A later date has a fixed distance from the end of its year. */
const getForwardYearDay = (month: number, monthDay: number): number => {
  const date = Math.min(Date.UTC(LEAP_YEAR, month - 1, monthDay), Date.UTC(LEAP_YEAR, month, 1))
  const yearDay = (date - Date.UTC(LEAP_YEAR, 0, 1)) / DAY_MS + 1
  return yearDay <= LEAP_DAY_NUMBER ? yearDay : yearDay - LEAP_YEAR_DAY_COUNT - 1
}

const convertForwardSkip = (parts: RuleParts): RuleParts | null => {
  if (parts.frequency === 'MONTHLY' && parts.interval > 1) return null
  const byYearDay = sortDistinctNumbers(
    listMonths(parts).flatMap(month => parts.byMonthDay.map(day => getForwardYearDay(month, day))),
  )
  return { ...parts, frequency: 'YEARLY', byMonth: [], byMonthDay: [], byYearDay }
}

/**
 * Returns a rule without SKIP (RFC 7529) that has the same instances, or null when none is known.
 * `parts` must have passed `normalizeSkip`, and DTSTART must be one of its instances.
 */
export const convertToPlainRule = (parts: RuleParts): RuleParts | null => {
  const { skip, byMonthDay, byDay, bySetPos } = parts
  if (skip === null) return parts
  if (byDay.length + bySetPos.length > 0 || byMonthDay.some(day => day < 0)) return null

  const plainParts = { ...parts, skip: null }
  return skip === 'BACKWARD' ? convertBackwardSkip(plainParts) : convertForwardSkip(plainParts)
}
