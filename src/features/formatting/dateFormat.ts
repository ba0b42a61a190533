// Dates in the device locale and zone. The examples are en-GB. Where an example has no year, the
// year is added outside the current year.

import { DAY_MS, isIsoDay, parseIsoDate } from '@/features/timeZone/isoDate'
import { convertToLocalTime, getLocalMidnight } from '@/features/timeZone/localTime'
import { getZoneRules } from '@/features/timeZone/zoneRules'
import type { EventSchedule, IsoDate } from '@/types/event'

import { formatLocalSpan, LOCAL_FORMATTERS } from './localTimeFormat'

/** An all-day date never shifts. */
export const getDeviceLocalTime = (value: IsoDate): number =>
  isIsoDay(value)
    ? parseIsoDate(value)
    : convertToLocalTime(parseIsoDate(value), getZoneRules(null))

const createDeviceFormatter = (name: keyof typeof LOCAL_FORMATTERS) => (value: IsoDate) =>
  LOCAL_FORMATTERS[name](getDeviceLocalTime(value))

/** "9:00" */
export const formatTime = createDeviceFormatter('time')
/** "Saturday 6 March" */
export const formatLongDay = createDeviceFormatter('longDay')
/** "Sat 6 Mar" */
export const formatShortDay = createDeviceFormatter('shortDay')
/** "6 March" */
export const formatDayAndMonth = createDeviceFormatter('dayAndMonth')
/** "Saturday 6 March 2027" */
export const formatFullDay = createDeviceFormatter('fullDay')
/** "March 2027" */
export const formatMonth = createDeviceFormatter('month')

/** "18 December 2026, 20:04". An all-day date has no time. */
export const formatDateTime = (value: IsoDate): string => {
  const date = LOCAL_FORMATTERS.fullDate(getDeviceLocalTime(value))
  return isIsoDay(value) ? date : `${date}, ${formatTime(value)}`
}

/** "Today, 9:12", "Yesterday" or "4 Jan". */
export const formatRelativeDay = (value: IsoDate): string => {
  const day = getLocalMidnight(getDeviceLocalTime(value))
  const today = getLocalMidnight(convertToLocalTime(Date.now(), getZoneRules(null)))
  if (day === today) return isIsoDay(value) ? 'Today' : `Today, ${formatTime(value)}`
  return day === today - DAY_MS ? 'Yesterday' : LOCAL_FORMATTERS.dayAndShortMonth(day)
}

/** "9:00 – 10:30", "9:00", "6 Mar, 22:00 – 7 Mar, 2:00", "All day" or "All day, 6 Mar – 8 Mar". */
export const formatTimeSpan = (span: Pick<EventSchedule, 'start' | 'end' | 'allDay'>): string => {
  const start = getDeviceLocalTime(span.start)
  const end = getDeviceLocalTime(span.end ?? span.start)
  if (!span.allDay) return formatLocalSpan(start, end)

  const lastDay = end - DAY_MS
  if (lastDay <= start) return 'All day'
  return `All day, ${[start, lastDay].map(LOCAL_FORMATTERS.dayAndShortMonth).join(' – ')}`
}
