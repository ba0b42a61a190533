import { format } from 'date-fns-tz/format'

import { memoizeFunction } from '@/features/collections/memoizeFunction'
import type { TimeZoneRules } from '@/types/event'

import { clampInstant, DAY_MS, MINUTE_MS } from './isoDate'
import { parseUtcOffset } from './utcOffset'

/** Shorter than the time between two transitions of a zone, so an interval has at most one. */
const INTERVAL_MS = 14 * DAY_MS
/** No zone has an earlier transition, and platforms disagree on the calendar of older dates. */
const EARLIEST_INSTANT = Date.UTC(1800, 0, 1)

interface OffsetInterval {
  startOffset: number
  endOffset: number
  /** First instant with `endOffset`. */
  transition: number
}

// `format` is the only date-fns-tz function that returns the offset at an instant: the others
// pass through the device's local time and are wrong near a transition of either zone.
export const queryOffset = (timeZone: string, instant: number): number =>
  parseUtcOffset(format(instant, 'xx', { timeZone })) ?? 0

const findTransition = (timeZone: string, start: number, startOffset: number): number => {
  let low = start
  let high = start + INTERVAL_MS
  while (high - low > MINUTE_MS) {
    const middle = low + Math.floor((high - low) / MINUTE_MS / 2) * MINUTE_MS
    if (queryOffset(timeZone, middle) === startOffset) low = middle
    else high = middle
  }
  return high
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

/** Each Intl call crosses into platform code, so offsets are queried once per interval. */
export const createIanaRules = (timeZone: string): TimeZoneRules => {
  const intervals = new Map<number, OffsetInterval>()

  const loadInterval = (index: number): OffsetInterval => {
    const start = index * INTERVAL_MS
    const startOffset = intervals.get(index - 1)?.endOffset ?? queryOffset(timeZone, start)
    const endOffset =
      intervals.get(index + 1)?.startOffset ?? queryOffset(timeZone, start + INTERVAL_MS)
    const transition =
      startOffset === endOffset ? start : findTransition(timeZone, start, startOffset)
    const interval = { startOffset, endOffset, transition }
    intervals.set(index, interval)
    return interval
  }

  return {
    getOffset: instant => {
      const index = Math.floor(clampInstant(Math.max(instant, EARLIEST_INSTANT)) / INTERVAL_MS)
      const interval = intervals.get(index) ?? loadInterval(index)
      return instant < interval.transition ? interval.startOffset : interval.endOffset
    },
  }
}
