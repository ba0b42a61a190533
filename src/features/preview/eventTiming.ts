import { getDeviceLocalTime } from '@/features/formatting/dateFormat'
import { expandOccurrences } from '@/features/recurrence/expandOccurrences'
import type { TimeSlicer } from '@/features/scheduling/timeSlicer'
import { DAY_MS, parseIsoDate } from '@/features/timeZone/isoDate'
import { convertToLocalTime, getLocalMidnight } from '@/features/timeZone/localTime'
import { getZoneRules } from '@/features/timeZone/zoneRules'
import type { FileEvent, Occurrence, ParsedEvent } from '@/types/event'

export const getDuration = ({ start, end }: Occurrence): number =>
  parseIsoDate(end ?? start) - parseIsoDate(start)

/** Returns the device-zone midnights `[from, to)` around the days that `occurrence` covers. */
export const getCoveredDayRange = ({ start, end }: Occurrence) => {
  const localStart = getDeviceLocalTime(start)
  // RFC 5545 §3.6.1: the end is exclusive, so an end at midnight does not cover the next day.
  const lastLocalTime = Math.max(localStart, getDeviceLocalTime(end ?? start) - 1)
  return { from: getLocalMidnight(localStart), to: getLocalMidnight(lastLocalTime) + DAY_MS }
}

/** Returns the first `limit` occurrences that have not ended at the instant `now`. */
export const listUpcomingOccurrences = (
  event: FileEvent,
  now: number,
  limit: number,
): Occurrence[] => {
  // expandOccurrences reads an all-day date as UTC midnight, which is a local time.
  const currentTime = event.allDay ? convertToLocalTime(now, getZoneRules(null)) : now
  return expandOccurrences(event, { from: currentTime - getDuration(event) + 1, limit }).occurrences
}

/** Returns the ids of the events whose last occurrence has ended at the instant `now`. */
export const findPastEventIds = async (
  events: readonly ParsedEvent[],
  now: number,
  slicer: TimeSlicer,
): Promise<ReadonlySet<string>> => {
  const pastIds = new Set<string>()
  for (const event of events) {
    if (listUpcomingOccurrences(event, now, 1).length === 0) pastIds.add(event.id)
    if (slicer.isExpired()) await slicer.yieldControl()
  }
  return pastIds
}
