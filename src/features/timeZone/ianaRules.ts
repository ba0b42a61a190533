import { format } from 'date-fns-tz/format'

import { memoizeFunction } from '@/features/collections/memoizeFunction'
import type { TimeZoneRules } from '@/types/event'

import { clampInstant, DAY_MS, MINUTE_MS } from './isoDate'
import { parseUtcOffset } from './utcOffset'

/** Shorter than the time between two transitions of a zone, so an interval has at most one. */
const INTERVAL_MS = 14 * DAY_MS
/** No zone has an earlier transition, and platforms disagree on the calendar of older dates. */
const EARLIEST_INSTANT = Date.UTC(1800, 0, 1)

/** From here on, every zone repeats one yearly rule. The last listed transitions are in 2087. */
const FIRST_REGULAR_YEAR = 2101
const FIRST_REGULAR_INSTANT = Date.UTC(FIRST_REGULAR_YEAR, 0, 1)

interface OffsetInterval {
  startOffset: number
  endOffset: number
  /** The latest minute that is known to have `startOffset`. */
  low: number
  /** The earliest minute that is known to have `endOffset`. */
  high: number
}

// `format` is the only date-fns-tz function that returns the offset at an instant: the others
// pass through the device's local time and are wrong near a transition of either zone.
export const queryOffset = (timeZone: string, instant: number): number =>
  parseUtcOffset(format(instant, 'xx', { timeZone })) ?? 0

/** Bisects the transition of `interval` only until `instant` is known to be on one side of it. */
const findOffset = (timeZone: string, interval: OffsetInterval, instant: number): number => {
  while (instant >= interval.low + MINUTE_MS && instant < interval.high) {
    const { low, high } = interval
    const middle = low + Math.floor((high - low) / MINUTE_MS / 2) * MINUTE_MS
    if (queryOffset(timeZone, middle) === interval.startOffset) interval.low = middle
    else interval.high = middle
  }
  return instant < interval.high ? interval.startOffset : interval.endOffset
}

/** Returns whether the platform's zone database knows `timeZone`. */
export const isSupportedZone = memoizeFunction((timeZone: string): boolean => {
  try {
    queryOffset(timeZone, DAY_MS)
    return true
  } catch {
    return false
  }
})

/** The weekdays of 1 January and 1 March determine the weekday of every date in `year`. */
const getLayoutKey = memoizeFunction((year: number) =>
  [0, 2].map(monthIndex => new Date(Date.UTC(year, monthIndex)).getUTCDay()).join(),
)

/** Returns the time since the first regular year that has the same weekdays and leap day. */
const getYearShift = memoizeFunction((year: number): number => {
  const layoutKey = getLayoutKey(year)
  let equivalentYear = FIRST_REGULAR_YEAR
  while (equivalentYear < year && getLayoutKey(equivalentYear) !== layoutKey) equivalentYear++
  return Date.UTC(year, 0) - Date.UTC(equivalentYear, 0)
})

/** Returns an instant with the same offset in every zone, from a bounded range of years. */
const reduceInstant = (instant: number): number => {
  if (instant < FIRST_REGULAR_INSTANT) return Math.max(instant, EARLIEST_INSTANT)
  const clampedInstant = clampInstant(instant)
  return clampedInstant - getYearShift(new Date(clampedInstant).getUTCFullYear())
}

/** Each Intl call crosses into platform code, so offsets are queried once per interval. */
export const createIanaRules = (timeZone: string): TimeZoneRules => {
  const intervals = new Map<number, OffsetInterval>()

  const loadInterval = (index: number): OffsetInterval => {
    const start = index * INTERVAL_MS
    const startOffset = intervals.get(index - 1)?.endOffset ?? queryOffset(timeZone, start)
    const endOffset =
      intervals.get(index + 1)?.startOffset ?? queryOffset(timeZone, start + INTERVAL_MS)
    const interval = { startOffset, endOffset, low: start, high: start + INTERVAL_MS }
    intervals.set(index, interval)
    return interval
  }

  return {
    getOffset: instant => {
      const reducedInstant = reduceInstant(instant)
      const index = Math.floor(reducedInstant / INTERVAL_MS)
      const interval = intervals.get(index) ?? loadInterval(index)
      return interval.startOffset === interval.endOffset
        ? interval.startOffset
        : findOffset(timeZone, interval, reducedInstant)
    },
  }
}
