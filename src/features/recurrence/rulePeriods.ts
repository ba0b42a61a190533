// A period is one unit of FREQ. INTERVAL selects every nth period, from the one that has DTSTART.

import { DAY_MS } from '@/features/timeZone/isoDate'
import { getLocalMidnight } from '@/features/timeZone/localTime'

import type { RuleParts } from './recurrenceRule'
import { getMonthStart, getWeekStartIndex, getYear } from './ruleDays'
import { computeModulo, getSubDailyPeriods, type SubDailyPeriods } from './ruleTimes'
import { findLowerBound } from './sortedNumbers'

export interface PeriodLister {
  /** Returns the sorted local midnights that the rule selects in each period of `year`. */
  listPeriods: (year: number) => Iterable<number[]>
  /** Years with equal keys have their periods on the same days of the year. */
  getYearKey: (year: number) => number | string
}

/** Index in `WEEKDAYS` of 1 January 1970, a Thursday. */
const EPOCH_WEEKDAY_INDEX = 3

export const getPeriodIndex = (parts: RuleParts, localTime: number): number => {
  const epochDay = Math.floor(localTime / DAY_MS)
  switch (parts.frequency) {
    case 'YEARLY':
      return getYear(localTime)
    case 'MONTHLY':
      return getYear(localTime) * 12 + new Date(localTime).getUTCMonth()
    case 'WEEKLY':
      return Math.floor((epochDay + EPOCH_WEEKDAY_INDEX - getWeekStartIndex(parts)) / 7)
    default:
      return epochDay
  }
}

const getPeriodStart = (parts: RuleParts, periodIndex: number): number => {
  switch (parts.frequency) {
    case 'YEARLY':
      return getMonthStart(periodIndex, 0)
    case 'MONTHLY':
      return getMonthStart(0, periodIndex)
    case 'WEEKLY':
      return (periodIndex * 7 - EPOCH_WEEKDAY_INDEX + getWeekStartIndex(parts)) * DAY_MS
    default:
      return periodIndex * DAY_MS
  }
}

/** Returns the allowed steps of one cycle, after which the periods start at the same times again. */
const computeStepCycle = ({ firstStart, stepMs, isAllowed }: SubDailyPeriods) => {
  if (!isAllowed) return { allowedSteps: [0], stepCount: 1 }

  const firstTime = computeModulo(firstStart, DAY_MS)
  const allowedSteps: number[] = []
  let stepCount = 0
  let time = firstTime
  do {
    if (isAllowed(time)) allowedSteps.push(stepCount)
    stepCount++
    time = (time + (stepMs % DAY_MS)) % DAY_MS
  } while (time !== firstTime)
  return { allowedSteps, stepCount }
}

const createSubDailyDayFinder = (periods: SubDailyPeriods) => {
  const { firstStart, stepMs } = periods
  const { allowedSteps, stepCount } = computeStepCycle(periods)
  const firstStepOfNextCycle = stepCount + (allowedSteps[0] ?? Infinity)

  return (day: number) => {
    const step = Math.ceil((day - firstStart) / stepMs)
    const cycleStep = computeModulo(step, stepCount)
    const nextStep = allowedSteps[findLowerBound(allowedSteps, cycleStep)] ?? firstStepOfNextCycle
    return getLocalMidnight(firstStart + (step - cycleStep + nextStep) * stepMs)
  }
}

/**
 * Returns a function that gives the first local midnight from `day` on that has a selected period,
 * or `Infinity`. A sub-daily period must also satisfy BYHOUR, BYMINUTE and BYSECOND.
 */
export const createSelectedDayFinder = (
  parts: RuleParts,
  localStart: number,
): ((day: number) => number) => {
  const subDailyPeriods = getSubDailyPeriods(parts, localStart)
  if (subDailyPeriods) return createSubDailyDayFinder(subDailyPeriods)
  if (parts.interval === 1) return day => day

  const firstPeriodIndex = getPeriodIndex(parts, localStart)
  return day => {
    const periodIndex = getPeriodIndex(parts, day)
    const skippedCount = computeModulo(firstPeriodIndex - periodIndex, parts.interval)
    return skippedCount === 0 ? day : getPeriodStart(parts, periodIndex + skippedCount)
  }
}
