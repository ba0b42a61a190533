// A local time is a wall-clock reading, stored as the epoch milliseconds of that reading in UTC.

import type { IsoDate, TimeZoneRules } from '@/types/event'

import { clampInstant, DAY_MS, formatIsoDay, isIsoDay, parseIsoDate } from './isoDate'
import { getZoneRules } from './zoneRules'

/**
 * RFC 5545 §3.3.5: a local time that occurs twice means its first occurrence, and one that is
 * skipped takes the offset before the gap.
 */
export const convertToInstant = (localTime: number, rules: TimeZoneRules): number => {
  const offsetBefore = rules.getOffset(localTime - DAY_MS)
  const offsetAfter = rules.getOffset(localTime - offsetBefore)
  if (offsetAfter === offsetBefore) return localTime - offsetBefore
  const isInGap = rules.getOffset(localTime - offsetAfter) !== offsetAfter
  return localTime - (isInGap ? offsetBefore : offsetAfter)
}

export const convertToLocalTime = (instant: number, rules: TimeZoneRules): number =>
  instant + rules.getOffset(instant)

/** Returns the instant with the wall-clock time of `instant`, `dayCount` days later. */
export const addLocalDays = (instant: number, dayCount: number, rules: TimeZoneRules): number =>
  dayCount === 0
    ? instant
    : convertToInstant(clampInstant(convertToLocalTime(instant, rules) + dayCount * DAY_MS), rules)

/** Returns the midnight that starts the day of `localTime`. */
export const getLocalMidnight = (localTime: number): number =>
  Math.floor(localTime / DAY_MS) * DAY_MS

/** Returns the `YYYY-MM-DD` day of `value` in the device zone. An all-day date never shifts. */
export const getDeviceDay = (value: IsoDate): string =>
  isIsoDay(value)
    ? value
    : formatIsoDay(convertToLocalTime(parseIsoDate(value), getZoneRules(null)))

/** Returns epoch milliseconds. An all-day date is midnight in the device zone. */
export const getDeviceInstant = (value: IsoDate): number =>
  isIsoDay(value) ? convertToInstant(parseIsoDate(value), getZoneRules(null)) : parseIsoDate(value)
