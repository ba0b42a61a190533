import { getOrCreate } from '@/features/collections/maps'
import { MINUTE_MS, parseIsoDate } from '@/features/timeZone/isoDate'
import { convertToLocalTime } from '@/features/timeZone/localTime'
import { getScheduleRules, getZoneRules } from '@/features/timeZone/zoneRules'
import type { EventSchedule, IsoDate } from '@/types/event'

import { getDeviceLocalTime } from './dateFormat'
import { formatLocalSpan } from './localTimeFormat'

const formatsByZone = new Map<string, Intl.DateTimeFormat>()

/** "GMT+5:30" */
const formatOffset = (offset: number) => {
  const totalMinutes = Math.round(Math.abs(offset) / MINUTE_MS)
  if (totalMinutes === 0) return 'UTC'
  const minutes = totalMinutes % 60 === 0 ? '' : `:${String(totalMinutes % 60).padStart(2, '0')}`
  return `GMT${offset < 0 ? '-' : '+'}${Math.floor(totalMinutes / 60)}${minutes}`
}

const findAbbreviation = (timeZone: string, instant: number) => {
  const format = getOrCreate(
    formatsByZone,
    timeZone,
    () => new Intl.DateTimeFormat(undefined, { timeZone, hour: 'numeric', timeZoneName: 'short' }),
  )
  return format.formatToParts(instant).find(part => part.type === 'timeZoneName')?.value ?? ''
}

/** "London (GMT)", for the IANA zone `name` at `value`. A zone without a city gives its offset. */
export const describeTimeZone = (name: string, value: IsoDate): string => {
  const instant = parseIsoDate(value)
  const offset = getZoneRules(name).getOffset(instant)
  if (!name.includes('/') || name.startsWith('Etc/')) return formatOffset(offset)

  const city = name.slice(name.lastIndexOf('/') + 1).replace(/_/g, ' ')
  const abbreviation = findAbbreviation(name, instant)
  // Hermes on iOS can split parts at punctuation, which reduces "GMT+1" to "GMT".
  const isNamed =
    /^[A-Z]{3,5}$/.test(abbreviation) && (offset === 0 || !/GMT|UTC/.test(abbreviation))
  return `${city} (${isNamed ? abbreviation : formatOffset(offset)})`
}

/**
 * "9:00 – 10:30 · London (GMT)": the times in the event's own zone, with the day when that differs
 * from the device's. Null when the device zone shows the same times.
 */
export const describeEventZoneTime = (schedule: EventSchedule): string | null => {
  const { start, timeZone } = schedule
  const end = schedule.end ?? start
  const zoneRules = getScheduleRules(schedule)
  const localStart = convertToLocalTime(parseIsoDate(start), zoneRules)
  const localEnd = convertToLocalTime(parseIsoDate(end), zoneRules)
  if (localStart === getDeviceLocalTime(start) && localEnd === getDeviceLocalTime(end)) return null

  const zoneText =
    timeZone === null
      ? formatOffset(zoneRules.getOffset(parseIsoDate(start)))
      : describeTimeZone(timeZone, start)
  return `${formatLocalSpan(localStart, localEnd, getDeviceLocalTime(start))} · ${zoneText}`
}
