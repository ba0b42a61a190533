/*
 * rrule selects the days of each year (ruleDays.ts). INTERVAL, times of day and BYSETPOS are
 * applied here, because its iterator cannot be stopped between two results, never returns when
 * INTERVAL misses BYHOUR, and gives wrong dates for a BYSETPOS outside the set.
 */
import { DAY_MS } from '@/features/timeZone/isoDate'
import { getLocalMidnight } from '@/features/timeZone/localTime'

import type { RuleParts } from './recurrenceRule'
import { createDayLister, getYear } from './ruleDays'
import { createSelectedDayFinder } from './rulePeriods'
import { normalizeSkip } from './ruleSkip'
import { createTimeLister, isSubDaily, selectSetPositions } from './ruleTimes'
import { createYearLister, type RuleYear } from './ruleYears'
import { findLowerBound } from './sortedNumbers'

/** The instances `day + time`, for each of the sorted `times`. */
export interface DayInstances {
  day: number
  times: number[]
}

/** Yields the days that have instances and intersect `[from, to)`, ignoring DTSTART and COUNT. */
export type DayIterator = (from: number, to: number) => Generator<DayInstances>

interface RulePattern {
  listDays: (year: number) => RuleYear
  listTimes: (day: number) => number[]
  findSelectedDay: (day: number) => number
}

const MAX_LOCAL_TIME = Date.UTC(10_000, 0) - 1
/** A rule is treated as finished after this time without an instance, just over 100 years. */
export const MAX_EMPTY_MS = 101 * 365 * DAY_MS

const createPattern = (parts: RuleParts, localStart: number): RulePattern => {
  const listTimes = createTimeLister(parts, localStart)
  // With SKIP, the days of a year already have INTERVAL applied.
  const findSelectedDay =
    parts.skip === null ? createSelectedDayFinder(parts, localStart) : (day: number) => day
  if (isSubDaily(parts)) {
    return { listDays: createDayLister(parts, localStart), listTimes, findSelectedDay }
  }
  if (parts.frequency === 'DAILY') {
    const times = selectSetPositions(parts, listTimes(localStart))
    return { listDays: createDayLister(parts, localStart), listTimes: () => times, findSelectedDay }
  }
  const listDays = createYearLister(parts, localStart, listTimes(localStart))
  return { listDays, listTimes, findSelectedDay }
}

function* iterateDays(pattern: RulePattern, from: number, to: number): Generator<DayInstances> {
  const { listDays, listTimes, findSelectedDay } = pattern
  let nextDay = getLocalMidnight(from)
  let searchEnd = Math.min(to, nextDay + MAX_EMPTY_MS)

  while (nextDay < Math.min(searchEnd, MAX_LOCAL_TIME)) {
    const { start, end, dayIndexes, timesByDayIndex } = listDays(getYear(nextDay))
    const firstIndex = findLowerBound(dayIndexes, (nextDay - start) / DAY_MS)

    for (let index = firstIndex; index < dayIndexes.length && nextDay < end; index++) {
      const dayIndex = dayIndexes[index] ?? 0
      const day = start + dayIndex * DAY_MS
      if (day >= searchEnd) return
      if (day >= nextDay) nextDay = findSelectedDay(day)
      if (day < nextDay) continue

      const times = timesByDayIndex?.get(dayIndex) ?? listTimes(day)
      // Every selected period has the same number of times, so no later day has any.
      if (times.length === 0) return
      searchEnd = Math.min(to, day + MAX_EMPTY_MS)
      yield { day, times }
    }
    nextDay = Math.max(nextDay, end)
  }
}

export const createDayIterator = (parts: RuleParts, localStart: number): DayIterator => {
  const pattern = createPattern(normalizeSkip(parts, localStart), localStart)
  return (from, to) => iterateDays(pattern, from, to)
}
