import { daysInWeek } from 'date-fns/constants'

import { memoizeFunction } from '@/features/collections/memoizeFunction'
import { clampInstant, DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/features/timeZone/isoDate'
import { convertToInstant, convertToLocalTime } from '@/features/timeZone/localTime'
import type { TimeZoneRules } from '@/types/event'

/** RFC 5545 §3.3.6: days follow the wall clock, while hours, minutes and seconds are exact. */
interface Duration {
  dayCount: number
  exactMs: number
}

const DURATION =
  /^([+-])?P(?=T?\d)(?:(\d{1,9})W)?(?:(\d{1,9})D)?(?:T(?:(\d{1,9})H)?(?:(\d{1,9})M)?(?:(\d{1,9})S)?)?$/i

export const parseDuration = memoizeFunction((text: string): Duration | null => {
  const match = DURATION.exec(text.trim())
  if (!match) return null
  const { 1: sign, 2: weeks = 0, 3: days = 0, 4: hours = 0, 5: minutes = 0, 6: seconds = 0 } = match
  const direction = sign === '-' ? -1 : 1
  return {
    dayCount: direction * (Number(weeks) * daysInWeek + Number(days)),
    exactMs:
      direction *
      (Number(hours) * HOUR_MS + Number(minutes) * MINUTE_MS + Number(seconds) * SECOND_MS),
  }
})

export const addDuration = (instant: number, duration: Duration, rules: TimeZoneRules): number => {
  if (duration.dayCount === 0) return instant + duration.exactMs
  const localTime = clampInstant(convertToLocalTime(instant, rules) + duration.dayCount * DAY_MS)
  return convertToInstant(localTime, rules) + duration.exactMs
}
