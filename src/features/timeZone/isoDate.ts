import { memoizeFunction } from '@/features/collections/memoizeFunction'
import type { IsoDate } from '@/types/event'

export const SECOND_MS = 1000
export const MINUTE_MS = 60 * SECOND_MS
export const HOUR_MS = 60 * MINUTE_MS
export const DAY_MS = 24 * HOUR_MS

const ISO_DAY_LENGTH = 'YYYY-MM-DD'.length
const ISO_SECONDS_LENGTH = 'YYYY-MM-DDTHH:mm:ss'.length
const MIN_INSTANT = Date.parse('0000-01-01T00:00:00Z')
const MAX_INSTANT = Date.parse('9999-12-31T23:59:59Z')

/** Limits `instant` to the four-digit years of RFC 5545 §3.3.4. */
export const clampInstant = (instant: number): number =>
  Math.min(Math.max(instant, MIN_INSTANT), MAX_INSTANT)

export const isIsoDay = (value: IsoDate): boolean => value.length === ISO_DAY_LENGTH

/** Returns epoch milliseconds. An all-day date is UTC midnight. */
export const parseIsoDate = (value: IsoDate): number => Date.parse(value)

// `toISOString` is slow, and the dates of a calendar share few days and times of day.
const formatEpochDay = memoizeFunction((epochDay: number) =>
  new Date(epochDay * DAY_MS).toISOString().slice(0, ISO_DAY_LENGTH),
)
const formatSecondOfDay = memoizeFunction(
  (second: number) =>
    `${new Date(second * SECOND_MS).toISOString().slice(ISO_DAY_LENGTH, ISO_SECONDS_LENGTH)}Z`,
)

export const formatIsoDay = (instant: number): IsoDate =>
  formatEpochDay(Math.floor(clampInstant(instant) / DAY_MS))

export const formatIsoInstant = (instant: number): IsoDate => {
  const clampedInstant = clampInstant(instant)
  const epochDay = Math.floor(clampedInstant / DAY_MS)
  const second = Math.floor((clampedInstant - epochDay * DAY_MS) / SECOND_MS)
  return formatEpochDay(epochDay) + formatSecondOfDay(second)
}
