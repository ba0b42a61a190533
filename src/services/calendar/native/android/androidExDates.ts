import { formatDateTimeValue, parseDateTime } from '@/features/ics/values/dateTime'
import { isSupportedZone } from '@/features/timeZone/ianaRules'
import { formatIsoDay, formatIsoInstant, parseIsoDate } from '@/features/timeZone/isoDate'
import { convertToInstant } from '@/features/timeZone/localTime'
import { getZoneRules } from '@/features/timeZone/zoneRules'
import type { IsoDate } from '@/types/event'

import type { NativeEvent } from '../NativeCalendarModule'

/** Returns the EXDATE column: UTC date-times, at midnight for an all-day series. */
export const formatAndroidExDates = (exDates: IsoDate[]): string | null =>
  exDates.map(exDate => formatDateTimeValue(formatIsoInstant(parseIsoDate(exDate)))).join(',') ||
  null

// A sync adapter can rewrite the column as several lines of `[zone;]date,date`.
const parseExDateLine = (line: string, allDay: boolean): number[] => {
  const [values = '', zoneName] = line.trim().split(';').reverse()
  const timeZone = zoneName && !allDay && isSupportedZone(zoneName) ? zoneName : 'UTC'
  return values
    .split(',')
    .flatMap(value => parseDateTime(value) ?? [])
    .map(({ localTime, isUtc }) =>
      isUtc ? localTime : convertToInstant(localTime, getZoneRules(timeZone)),
    )
}

/** An edited occurrence replaces the series' own, so it counts as excluded. */
export const readAndroidExDates = (event: NativeEvent): IsoDate[] => {
  if (!event.rrule) return []
  const lines = event.exdate?.split('\n') ?? []
  const instants = [
    ...lines.flatMap(line => parseExDateLine(line, event.allDay)),
    ...(event.editedInstanceTimes ?? []),
  ]
  return [...new Set(instants.map(event.allDay ? formatIsoDay : formatIsoInstant))].sort()
}
