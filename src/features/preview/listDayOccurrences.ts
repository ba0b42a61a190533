import { DAY_MS, formatIsoInstant, parseIsoDate } from '@/features/timeZone/isoDate'
import { getDeviceInstant } from '@/features/timeZone/localTime'
import type { CalendarGateway } from '@/services/calendar/CalendarGateway'
import type { DeviceOccurrence } from '@/types/device'
import { getCoveredDayRange } from './eventTiming'

/** Returns what the device calendars hold on `day`, in start order. Never requests permission. */
export const listDayOccurrences = async (
  day: string,
  calendar: CalendarGateway,
): Promise<DeviceOccurrence[]> => {
  if ((await calendar.getPermissionStatus()) !== 'granted') return []

  // The margin of one day covers every difference between local time and UTC.
  const midnight = parseIsoDate(day)
  const occurrences = await calendar.listOccurrences({
    start: formatIsoInstant(midnight - DAY_MS),
    end: formatIsoInstant(midnight + 2 * DAY_MS),
  })
  return occurrences
    .filter(occurrence => {
      const { from, to } = getCoveredDayRange(occurrence)
      return from <= midnight && midnight < to
    })
    .sort((left, right) => getDeviceInstant(left.start) - getDeviceInstant(right.start))
}
