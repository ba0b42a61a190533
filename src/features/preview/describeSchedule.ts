import { formatNumber } from '@/features/formatting/countFormat'
import { formatShortDay, formatTime, formatTimeSpan } from '@/features/formatting/dateFormat'
import { describeEventZoneTime, describeTimeZone } from '@/features/formatting/zoneFormat'
import { getDeviceDay } from '@/features/timeZone/localTime'
import { getDeviceTimeZone } from '@/features/timeZone/zoneRules'
import type { FileEvent, IsoDate } from '@/types/event'
import { listUpcomingOccurrences } from './eventTiming'

const NEXT_DATE_COUNT = 3
const MAX_LISTED_EXCEPTION_COUNT = 20

const preventLineBreaks = (text: string) => text.replace(/ /g, '\u00a0')

/** Lists days, with their times when a day would otherwise repeat. */
const formatStarts = (starts: IsoDate[]) => {
  const areDaysDistinct = new Set(starts.map(getDeviceDay)).size === starts.length
  const formatDayAndTime = (start: IsoDate) => `${formatShortDay(start)}, ${formatTime(start)}`
  const labels = starts.map(areDaysDistinct ? formatShortDay : formatDayAndTime)
  return labels.map(preventLineBreaks).join('\u00a0· ')
}

/** Returns the span in the device zone and, when that differs, in the event's own zone. */
export const describeTimes = (event: FileEvent): string[] => {
  if (event.allDay) return [formatTimeSpan(event)]
  const deviceZone = describeTimeZone(getDeviceTimeZone(), event.start)
  const deviceTime = `${formatTimeSpan(event)} · ${deviceZone}`
  const eventZoneTime = describeEventZoneTime(event)
  return eventZoneTime === null ? [deviceTime] : [deviceTime, eventZoneTime]
}

export const describeNextDates = (event: FileEvent, now: number): string => {
  const starts = listUpcomingOccurrences(event, now, NEXT_DATE_COUNT).map(({ start }) => start)
  return starts.length > 0 ? `Next: ${formatStarts(starts)}` : 'No dates left'
}

export const describeExceptions = ({ exDates }: FileEvent): string | null => {
  if (exDates.length === 0) return null
  const listedDates = formatStarts(exDates.slice(0, MAX_LISTED_EXCEPTION_COUNT))
  const otherCount = exDates.length - MAX_LISTED_EXCEPTION_COUNT
  return `Except: ${listedDates}${otherCount > 0 ? ` and ${formatNumber(otherCount)} more` : ''}`
}
