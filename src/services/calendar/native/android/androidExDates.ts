import { isSupportedZone } from '@/features/timeZone/ianaRules'
import { formatIsoDay, formatIsoInstant, parseIsoDate } from '@/features/timeZone/isoDate'
import { convertToInstant } from '@/features/timeZone/localTime'
import { getZoneRules } from '@/features/timeZone/zoneRules'
import type { IsoDate } from '@/types/event'

import type { NativeEvent } from '../NativeCalendarModule'
import { formatBasicDate } from '../nativeValues'

const DATE_PATTERN = /^(\d{4})(\d\d)(\d\d)(?:T(\d\d)(\d\d)(\d\d)(Z)?)?$/

/** Returns the EXDATE column: UTC date-times, at midnight for an all-day series. */
export const formatAndroidExDates = (exDates: IsoDate[]): string | null =>
  exDates.map(exDate => formatBasicDate(formatIsoInstant(parseIsoDate(exDate)))).join(',') || null

const parseExDate = (value: string, timeZone: string): number => {
  const [, year, month, day, hour = '00', minute = '00', second = '00', utcMarker] = DATE_PATTERN.exec(value) ?? []
  const time = parseIsoDate(`${year}-${month}-${day}T${hour}:${minute}:${second}Z`)
  if (Number.isNaN(time) || utcMarker) return time
  return convertToInstant(time, getZoneRules(timeZone))
}

// A sync adapter can rewrite the column as several lines of `[zone;]date,date`.
const parseExDateLine = (line: string, allDay: boolean): number[] => {
  const [values = '', zoneName] = line.trim().split(';').reverse()
  const timeZone = zoneName && !allDay && isSupportedZone(zoneName) ? zoneName : 'UTC'
  return values.split(',').map(value => parseExDate(value, timeZone)).filter(Number.isFinite)
}

/** An edited occurrence replaces the series' own, so it counts as excluded. */
export const readAndroidExDates = (event: NativeEvent): IsoDate[] => {
  if (!event.rrule) return []
  const lines = event.exdate?.split('\n') ?? []
  const instants = [...lines.flatMap(line => parseExDateLine(line, event.allDay)), ...(event.editedInstanceTimes ?? [])]
  return [...new Set(instants.map(event.allDay ? formatIsoDay : formatIsoInstant))].sort()
}
