import { DAY_MS, formatIsoInstant, parseIsoDate } from '@/features/timeZone/isoDate'
import { getDeviceDay } from '@/features/timeZone/localTime'
import type { EventSchedule } from '@/types/event'

import { expandOccurrences, MAX_SEARCHED_INSTANCE_COUNT, type Expansion } from './expandOccurrences'

/** Without it, an endless yearly rule would fill the calendar for a thousand years. */
const MAX_LOOKAHEAD_MS = 100 * 365 * DAY_MS

/**
 * Returns all occurrences when there are at most `limit`. Otherwise returns up to `limit`
 * consecutive ones: those from `now` on, preceded by as many of the latest past ones as fit.
 */
export const expandNearestOccurrences = (
  schedule: EventSchedule,
  { now, limit }: { now: number; limit: number },
): Expansion => {
  const whole = expandOccurrences(schedule, { limit })
  if (!whole.isTruncated) return whole

  const present = schedule.allDay ? parseIsoDate(getDeviceDay(formatIsoInstant(now))) : now
  const to = Math.max(present, parseIsoDate(schedule.start)) + MAX_LOOKAHEAD_MS
  const upcoming = expandOccurrences(schedule, { from: present, to, limit }).occurrences
  if (upcoming.length === limit) return { occurrences: upcoming, isTruncated: true }

  const past = expandOccurrences(schedule, { to: present, limit: MAX_SEARCHED_INSTANCE_COUNT })
  const hasGap = past.isTruncated && upcoming.length > 0
  const occurrences = hasGap ? upcoming : [...past.occurrences, ...upcoming].slice(-limit)
  return { occurrences, isTruncated: true }
}
