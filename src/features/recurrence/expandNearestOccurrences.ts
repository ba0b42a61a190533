import { formatIsoInstant, parseIsoDate, SECOND_MS } from '@/features/timeZone/isoDate'
import { getDeviceDay } from '@/features/timeZone/localTime'
import type { EventSchedule } from '@/types/event'

import { expandOccurrences, type Expansion } from './expandOccurrences'

/**
 * Returns all occurrences when there are at most `limit`. Otherwise returns `limit` consecutive
 * ones: those from `now` on, preceded by as many of the latest past ones as fit.
 */
export const expandNearestOccurrences = (
  schedule: EventSchedule,
  { now, limit }: { now: number; limit: number },
): Expansion => {
  const wholeExpansion = expandOccurrences(schedule, { limit })
  const [firstOccurrence] = wholeExpansion.occurrences
  if (!wholeExpansion.isTruncated || !firstOccurrence) return wholeExpansion

  // Binary search for the earliest `from` whose expansion reaches the last occurrence.
  let lowerBound = parseIsoDate(firstOccurrence.start)
  let upperBound = schedule.allDay ? parseIsoDate(getDeviceDay(formatIsoInstant(now))) : now
  let { occurrences } = expandOccurrences(schedule, { from: upperBound, limit })
  while (occurrences.length < limit && upperBound - lowerBound > SECOND_MS) {
    const from = Math.floor((lowerBound + upperBound) / 2)
    const expansion = expandOccurrences(schedule, { from, limit })
    if (expansion.isTruncated) {
      lowerBound = from
    } else {
      upperBound = from
      occurrences = expansion.occurrences
    }
  }
  return { occurrences, isTruncated: true }
}
