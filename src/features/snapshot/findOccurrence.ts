import { expandOccurrences } from '@/features/recurrence/expandOccurrences'
import { DAY_MS, formatIsoDay, isIsoDay, parseIsoDate } from '@/features/timeZone/isoDate'
import { convertToLocalTime, getDeviceDay } from '@/features/timeZone/localTime'
import { getScheduleRules } from '@/features/timeZone/zoneRules'
import type { EventSchedule, IsoDate, Occurrence } from '@/types/event'

const SEARCH_RADIUS_MS = 2 * DAY_MS
const SEARCH_LIMIT = 24

/** Returns the `YYYY-MM-DD` day of `value` in the zone of `schedule`. */
export const getScheduleDay = (value: IsoDate, schedule: EventSchedule): string =>
  isIsoDay(value) || schedule.allDay
    ? getDeviceDay(value)
    : formatIsoDay(convertToLocalTime(parseIsoDate(value), getScheduleRules(schedule)))

/**
 * Returns the occurrence of `schedule`, excluded or not, that `start` refers to: the one that starts
 * then, or else the only one on that day. The second case follows a series to a new time of day.
 */
export const findOccurrence = (schedule: EventSchedule, start: IsoDate): Occurrence | null => {
  const instant = parseIsoDate(start)
  const listOccurrences = (from: number, to: number) =>
    expandOccurrences({ ...schedule, exDates: [] }, { from, to, limit: SEARCH_LIMIT }).occurrences

  const [exactOccurrence] = listOccurrences(instant, instant + 1)
  if (exactOccurrence?.start === start) return exactOccurrence

  const day = getScheduleDay(start, schedule)
  const [occurrence, secondOccurrence] = listOccurrences(
    instant - SEARCH_RADIUS_MS,
    instant + SEARCH_RADIUS_MS,
  ).filter(candidate => getScheduleDay(candidate.start, schedule) === day)
  return occurrence && !secondOccurrence ? occurrence : null
}

/** Whether `schedule` has an occurrence that is not excluded, at or after the instant `from`. */
export const hasOccurrence = (schedule: EventSchedule, from?: number): boolean =>
  expandOccurrences(schedule, { from, limit: 1 }).occurrences.length > 0
