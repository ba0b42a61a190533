import { getOrCreate, groupByKey } from '@/features/collections/maps'
import { DAY_MS } from '@/features/timeZone/isoDate'

import type { RuleParts } from './recurrenceRule'
import { createDayLister, listMidnights, type YearDays } from './ruleDays'
import { getPeriodIndex } from './rulePeriods'
import { resolveSetPositions } from './ruleTimes'

export interface RuleYear extends YearDays {
  /** Present when the times of a day depend on the other days of its period. */
  timesByDayIndex?: Map<number, number[]>
}

/** Returns the times that BYSETPOS keeps on each day. A period is a list of local midnights. */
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
      getOrCreate(timesByDay, day, () => []).push(time)
    }
  }
  return timesByDay
}

/** Converts the local midnights in `timesByDay` to day indexes, without those outside the year. */
const indexDays = (timesByDay: Map<number, number[]>, { start, end }: YearDays) => {
  const timesByDayIndex = new Map<number, number[]>()
  timesByDay.forEach((times, day) => {
    if (day >= start && day < end) timesByDayIndex.set((day - start) / DAY_MS, times)
  })
  return { dayIndexes: [...timesByDayIndex.keys()], timesByDayIndex }
}

/**
 * Returns a function that lists the days of a year on which a rule of weeks, months or years can
 * have instances, after BYSETPOS. `times` are the times of each day before BYSETPOS.
 */
export const createYearLister = (
  parts: RuleParts,
  localStart: number,
  times: number[],
): ((year: number) => RuleYear) => {
  const listDays = createDayLister(parts, localStart)
  if (parts.bySetPos.length === 0) return listDays

  const listPeriods = (year: number) => {
    const days = listMidnights(listDays(year))
    // The first and last week of a year have up to six days in the adjacent year.
    if (parts.frequency === 'WEEKLY') {
      days.unshift(...listMidnights(listDays(year - 1)).slice(-6))
      days.push(...listMidnights(listDays(year + 1)).slice(0, 6))
    }
    return groupByKey(days, day => getPeriodIndex(parts, day)).values()
  }

  const selectionsByKey = new Map<number, ReturnType<typeof indexDays>>()
  return year => {
    const yearDays = listDays(year)
    const selection = getOrCreate(selectionsByKey, yearDays.key, () =>
      indexDays(selectPeriodPositions(parts, listPeriods(year), times), yearDays),
    )
    return { ...yearDays, ...selection }
  }
}
