import { daysInWeek } from 'date-fns/constants'

import { memoizeFunction } from '@/features/collections/memoizeFunction'
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/features/timeZone/isoDate'
import { addLocalDays } from '@/features/timeZone/localTime'
import type { TimeZoneRules } from '@/types/event'

/** RFC 5545 §3.3.6: days follow the wall clock, while hours, minutes and seconds are exact. */
interface Duration {
  dayCount: number
  exactMs: number
}

// Producers also omit or misplace the `T`, and borrow fractions and zero years and months from
// ISO 8601. `P1M` is refused, because it can mean a month or a minute.
const DURATION =
  /^([+-])?P(?:0Y0M)?(?!\d+M)(?=T?\d)T?(?:(\d{1,9})W)?(?:(\d{1,9})D)?T?(?:(\d{1,9}(?:\.\d+)?)H)?(?:(\d{1,9})M)?(?:(\d{1,9})(?:\.\d+)?S)?$/i

export const parseDuration = memoizeFunction((text: string): Duration | null => {
  const match = DURATION.exec(text.trim())
  if (!match) return null
  const { 1: sign, 2: weeks = 0, 3: days = 0, 4: hours = 0, 5: minutes = 0, 6: seconds = 0 } = match
  const direction = sign === '-' ? -1 : 1
  return {
    dayCount: direction * (Number(weeks) * daysInWeek + Number(days)),
    exactMs:
      direction *
      (Math.round(Number(hours) * HOUR_MS) +
        Number(minutes) * MINUTE_MS +
        Number(seconds) * SECOND_MS),
  }
})

export const addDuration = (instant: number, duration: Duration, rules: TimeZoneRules): number =>
  addLocalDays(instant, duration.dayCount, rules) + duration.exactMs
