import { addToGroup, getOrCreate, groupByKey } from '@/features/collections/maps'
import { DAY_MS } from '@/features/timeZone/isoDate'

import type { RuleParts } from './recurrenceRule'
import { createDayLister, getMonthStart, listMidnights, type YearDays } from './ruleDays'
import { getPeriodIndex, type PeriodLister } from './rulePeriods'
import { createSkipPeriodLister } from './ruleSkip'
import { resolveSetPositions } from './ruleTimes'
import { sortDistinctNumbers } from './sortedNumbers'

export interface RuleYear extends Omit<YearDays, 'key'> {
  /** Present when the times of a day depend on the other days of its period. */
  timesByDayIndex?: Map<number, number[]>
}

/** Returns the times that BYSETPOS keeps on each day. */
const selectPeriodPositions = (parts: RuleParts, periods: Iterable<number[]>, times: number[]) => {
  const timesByDay = new Map<number, number[]>()
  const indexesBySetSize = new Map<number, number[]>()
  for (const periodDays of periods) {
    const indexes = getOrCreate(indexesBySetSize, periodDays.length * times.length, setSize =>
      resolveSetPositions(parts.bySetPos, setSize),
    )
    for (const index of indexes) {
      const day = periodDays[Math.floor(index / times.length)]
      const time = times[index % times.length]
      if (day === undefined || time === undefined) continue
      addToGroup(timesByDay, day, time)
    }
  }
  return timesByDay
}

const createPeriodLister = (parts: RuleParts, localStart: number): PeriodLister => {
  const listDays = createDayLister(parts, localStart)
  const listPeriods = (year: number) => {
    const days = listMidnights(listDays(year))
    // The first and last week of a year have up to six days in the adjacent year.
    if (parts.frequency === 'WEEKLY') {
      days.unshift(...listMidnights(listDays(year - 1)).slice(-6))
      days.push(...listMidnights(listDays(year + 1)).slice(0, 6))
    }
    return groupByKey(days, day => getPeriodIndex(parts, day)).values()
  }
  const getYearKey = (year: number) =>
    parts.frequency === 'WEEKLY'
      ? [year - 1, year, year + 1].map(nearYear => listDays(nearYear).key).join()
      : listDays(year).key
  return { listPeriods, getYearKey }
}

const selectDayTimes = (parts: RuleParts, periods: Iterable<number[]>, times: number[]) => {
  if (parts.bySetPos.length === 0) return new Map([...periods].flat().map(day => [day, times]))

  const timesByDay = selectPeriodPositions(parts, periods, times)
  // SKIP can move a day into the adjacent period, and then both periods select times on it.
  if (parts.skip !== null) {
    timesByDay.forEach((dayTimes, day) => timesByDay.set(day, sortDistinctNumbers(dayTimes)))
  }
  return timesByDay
}

/** Converts the local midnights in `timesByDay` to day indexes, without those outside the year. */
const indexDays = (timesByDay: Map<number, number[]>, start: number, end: number) => {
  const timesByDayIndex = new Map<number, number[]>()
  timesByDay.forEach((times, day) => {
    if (day >= start && day < end) timesByDayIndex.set((day - start) / DAY_MS, times)
  })
  return { dayIndexes: sortDistinctNumbers([...timesByDayIndex.keys()]), timesByDayIndex }
}

/**
 * Returns a function that lists the days of a year for a rule of weeks, months or years, after SKIP
 * and BYSETPOS. `times` are the times of each day before BYSETPOS.
 */
export const createYearLister = (
  parts: RuleParts,
  localStart: number,
  times: number[],
): ((year: number) => RuleYear) => {
  if (parts.skip === null && parts.bySetPos.length === 0) return createDayLister(parts, localStart)

  const { listPeriods, getYearKey } =
    parts.skip === null
      ? createPeriodLister(parts, localStart)
      : createSkipPeriodLister(parts, localStart)
  const selectionsByKey = new Map<number | string, ReturnType<typeof indexDays>>()

  return year => {
    const start = getMonthStart(year, 0)
    const end = getMonthStart(year + 1, 0)
    const selection = getOrCreate(selectionsByKey, getYearKey(year), () =>
      indexDays(selectDayTimes(parts, listPeriods(year), times), start, end),
    )
    return { start, end, ...selection }
  }
}
