import { formatCount } from './countFormat'

const HOUR_MINUTES = 60
const DAY_MINUTES = 24 * HOUR_MINUTES
const WEEK_MINUTES = 7 * DAY_MINUTES

const describeDuration = (totalMinutes: number) => {
  if (totalMinutes % WEEK_MINUTES === 0) return formatCount(totalMinutes / WEEK_MINUTES, 'week')

  const days = Math.floor(totalMinutes / DAY_MINUTES)
  const hours = Math.floor((totalMinutes % DAY_MINUTES) / HOUR_MINUTES)
  const minutes = totalMinutes % HOUR_MINUTES
  const parts: string[] = []
  if (days > 0) parts.push(formatCount(days, 'day'))
  if (hours > 0) parts.push(formatCount(hours, 'hour'))
  if (minutes > 0) parts.push(formatCount(minutes, 'min', 'min'))
  return parts.join(' ')
}

/** "15 min before", "1 day before", "At start time", "9 hours after the start". */
export const describeAlarm = (minutesBefore: number): string => {
  if (minutesBefore === 0) return 'At start time'
  const duration = describeDuration(Math.abs(minutesBefore))
  return minutesBefore > 0 ? `${duration} before` : `${duration} after the start`
}
