import { RRule, type Options } from 'rrule'

import { getOrCreate } from '@/features/collections/maps'
import { DAY_MS } from '@/features/timeZone/isoDate'

import { WEEKDAYS, type RuleParts } from './recurrenceRule'
import { sortDistinctNumbers } from './sortedNumbers'

/** The rule parts that select days, in the form of a YEARLY rule. */
interface DayFilter extends Pick<RuleParts, 'byMonth' | 'byWeekNo' | 'byYearDay' | 'byMonthDay'> {
  /** Indexes into `WEEKDAYS`. */
  weekdays: number[]
  ordinalWeekdays: RuleParts['byDay']
  weekStart: number
}

/** The days of one year that a rule selects. */
export interface YearDays {
  /** The local times `[start, end)` of the year. */
  start: number
  end: number
  /** Years with equal keys have equal `dayIndexes`. */
  key: number
  /** Sorted and zero-based. */
  dayIndexes: number[]
}

export const ALL_MONTHS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]
const ALL_WEEKDAYS = [0, 1, 2, 3, 4, 5, 6]
// rrule checks UNTIL only on the dates that it produces, and otherwise iterates to the year 9999.
// With this interval, in years or months, its second period is past that year.
const SINGLE_PERIOD_INTERVAL = 100_000
const MAX_ORDINAL_IN_MONTH = 5
const MAX_CACHED_FILTER_COUNT = 1000

const dayIndexCache = new Map<string, Map<number, number[]>>()

export const getYear = (localTime: number) => new Date(localTime).getUTCFullYear()

/** `monthIndex` is zero-based and may exceed 11. Returns `Infinity` past the range of `Date`. */
export const getMonthStart = (year: number, monthIndex: number): number => {
  // `Date.UTC` reads the years 0 to 99 as 1900 to 1999.
  const start = new Date(0).setUTCFullYear(year, monthIndex)
  return Number.isNaN(start) ? Infinity : start
}

/** Returns the index in `WEEKDAYS` of the local date `date`. */
export const getWeekdayIndex = (date: Date) => (date.getUTCDay() + 6) % 7

export const getWeekStartIndex = (parts: RuleParts) => WEEKDAYS.indexOf(parts.weekStart ?? 'MO')

// RFC 5545 §3.3.10: what the rule does not state is taken from DTSTART.
const getImpliedFilter = (parts: RuleParts, start: Date): Partial<DayFilter> => {
  const { frequency, byDay, byMonthDay, byYearDay, byWeekNo, byMonth } = parts
  if (byDay.length + byMonthDay.length + byYearDay.length > 0) return {}
  if (frequency === 'WEEKLY' || byWeekNo.length > 0) {
    return { weekdays: [getWeekdayIndex(start)] }
  }
  if (frequency === 'YEARLY' && byMonth.length === 0) {
    return { byMonth: [start.getUTCMonth() + 1], byMonthDay: [start.getUTCDate()] }
  }
  if (frequency === 'YEARLY' || frequency === 'MONTHLY') return { byMonthDay: [start.getUTCDate()] }
  return { weekdays: ALL_WEEKDAYS }
}

export const buildDayFilter = (parts: RuleParts, localStart: number): DayFilter => {
  const { frequency, byDay, byMonth } = parts
  return {
    // In a YEARLY rule, BYMONTH makes weekday ordinals relative to the month.
    byMonth: frequency === 'MONTHLY' && byMonth.length === 0 ? ALL_MONTHS : byMonth,
    byWeekNo: parts.byWeekNo,
    byYearDay: parts.byYearDay,
    byMonthDay: parts.byMonthDay,
    weekdays: byDay
      .filter(({ ordinal }) => ordinal === null)
      .map(({ weekday }) => WEEKDAYS.indexOf(weekday)),
    ordinalWeekdays: byDay.filter(({ ordinal }) => ordinal !== null),
    weekStart: getWeekStartIndex(parts),
    ...getImpliedFilter(parts, new Date(localStart)),
  }
}

const omitIfEmpty = <Value>(values: Value[]) => (values.length > 0 ? values : null)

/** Returns the sorted zero-based indexes of the days of `year` that pass `filter`. */
const computeDayIndexes = (filter: DayFilter, year: number): number[] => {
  // The calendar repeats every 400 years, and rrule reads the years 0 to 99 as 1900 to 1999.
  const equivalentYear = 2000 + (year % 400)
  const yearStart = Date.UTC(equivalentYear, 0)
  // rrule tests every day of the period, and the rules of time zones and birthdays name one month.
  const [firstMonth = 1] = filter.byMonth
  const isSingleMonth = filter.byMonth.length === 1 && filter.byWeekNo.length === 0
  const listDates = (byweekday: Options['byweekday']) =>
    new RRule(
      {
        freq: isSingleMonth ? RRule.MONTHLY : RRule.YEARLY,
        interval: SINGLE_PERIOD_INTERVAL,
        dtstart: new Date(Date.UTC(equivalentYear, firstMonth - 1)),
        wkst: filter.weekStart,
        bymonth: omitIfEmpty(filter.byMonth),
        byweekno: omitIfEmpty(filter.byWeekNo),
        byyearday: omitIfEmpty(filter.byYearDay),
        bymonthday: omitIfEmpty(filter.byMonthDay),
        byweekday,
      },
      true,
    ).all()

  // rrule searches every month for every ordinal, also for those that no month has.
  const possibleWeekdays = filter.ordinalWeekdays.filter(
    ({ ordinal }) =>
      filter.byMonth.length === 0 || Math.abs(Number(ordinal)) <= MAX_ORDINAL_IN_MONTH,
  )
  // rrule intersects plain and ordinal weekdays (`MO,1FR`), where RFC 5545 takes their union.
  const weekdayGroups = [
    filter.weekdays,
    possibleWeekdays.map(({ weekday, ordinal }) => RRule[weekday].nth(Number(ordinal))),
  ].filter(group => group.length > 0)
  const hasWeekdays = filter.weekdays.length + filter.ordinalWeekdays.length > 0
  const dates = hasWeekdays ? weekdayGroups.flatMap(listDates) : listDates(null)
  return sortDistinctNumbers(dates.map(date => (date.getTime() - yearStart) / DAY_MS))
}

const isLeapYear = (year: number) => year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0)

// Years with equal keys have the same days. Only week numbers depend on the previous year.
const getYearKey = (filter: DayFilter, year: number, firstWeekday: number) =>
  firstWeekday +
  (isLeapYear(year) ? 7 : 0) +
  (filter.byWeekNo.length > 0 && isLeapYear(year - 1) ? 14 : 0)

const getFilterCache = (filter: DayFilter) => {
  if (dayIndexCache.size >= MAX_CACHED_FILTER_COUNT) dayIndexCache.clear()
  return getOrCreate(dayIndexCache, JSON.stringify(filter), () => new Map<number, number[]>())
}

/**
 * Returns a function that lists the days of a year that satisfy BYMONTH, BYWEEKNO,
 * BYYEARDAY, BYMONTHDAY and BYDAY. Series with equal values of these parts share cached results.
 */
export const createDayLister = (parts: RuleParts, localStart: number) => {
  const filter = buildDayFilter(parts, localStart)
  const filterCache = getFilterCache(filter)

  return (year: number): YearDays => {
    const firstDate = new Date(0)
    const start = firstDate.setUTCFullYear(year)
    const end = start + (isLeapYear(year) ? 366 : 365) * DAY_MS
    const key = getYearKey(filter, year, firstDate.getUTCDay())
    const dayIndexes = getOrCreate(filterCache, key, () => computeDayIndexes(filter, year))
    return { start, end, key, dayIndexes }
  }
}

export const listMidnights = ({ start, dayIndexes }: YearDays): number[] =>
  dayIndexes.map(dayIndex => start + dayIndex * DAY_MS)
