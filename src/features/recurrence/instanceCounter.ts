import { DAY_MS } from '@/features/timeZone/isoDate'
import { getLocalMidnight } from '@/features/timeZone/localTime'

import { MAX_EMPTY_MS } from './dayInstances'
import { findLowerBound } from './sortedNumbers'

/** The progress of COUNT. The searches of a series share it, so that each day is counted once. */
export interface InstanceCounter {
  /** The instances before this local time are counted. `Infinity` when counting has finished. */
  countedUntil: number
  remainingCount: number
  countedDayCount: number
  lastCountedDay: number
  /** No instance is later than this local time. `Infinity` while the end is unknown. */
  lastInstance: number
}

/** A COUNT that outlasts this many days with instances, over 100 years, stands for "no end". */
const MAX_COUNTED_DAY_COUNT = 40_000

export const createInstanceCounter = (
  count: number | null,
  localStart: number,
): InstanceCounter => ({
  countedUntil: count ? localStart : Infinity,
  remainingCount: count ?? Infinity,
  countedDayCount: 0,
  lastCountedDay: getLocalMidnight(localStart),
  lastInstance: count === 0 ? -Infinity : Infinity,
})

/** Records that the rule has no further instance before the local midnight `day`. */
export const countEmptyDays = (counter: InstanceCounter, day: number): void => {
  if (day <= counter.countedUntil) return
  const isFinished = day - counter.lastCountedDay >= MAX_EMPTY_MS
  if (isFinished) counter.lastInstance = counter.countedUntil - 1
  counter.countedUntil = isFinished ? Infinity : day
}

/** Counts the instances `day + time`. `day` must be the first uncounted day that has instances. */
export const countDayInstances = (counter: InstanceCounter, day: number, times: number[]): void => {
  countEmptyDays(counter, day)
  if (counter.countedUntil === Infinity) return

  const firstIndex = findLowerBound(times, counter.countedUntil - day)
  const lastTime = times[firstIndex + counter.remainingCount - 1]
  if (lastTime !== undefined) counter.lastInstance = day + lastTime

  counter.remainingCount -= times.length - firstIndex
  counter.countedDayCount++
  counter.lastCountedDay = day
  const isFinished = lastTime !== undefined || counter.countedDayCount >= MAX_COUNTED_DAY_COUNT
  counter.countedUntil = isFinished ? Infinity : day + DAY_MS
}
