import { DAY_MS, SECOND_MS } from '@/features/timeZone/isoDate'
import type { TimeZoneRules } from '@/types/event'

import type { DayInstances } from './dayInstances'
import { findFirstIndex, findLowerBound } from './sortedNumbers'

/** Returns the local times `[from, to)` that a transition near the local midnight `day` skips. */
const findNearbyGap = (day: number, zoneRules: TimeZoneRules) => {
  const searchStart = day - DAY_MS
  const searchMs = 3 * DAY_MS
  const offsetBefore = zoneRules.getOffset(searchStart)
  const offsetAfter = zoneRules.getOffset(searchStart + searchMs)
  if (offsetAfter <= offsetBefore) return null

  const secondCount = findFirstIndex(
    searchMs / SECOND_MS,
    index => zoneRules.getOffset(searchStart + index * SECOND_MS) !== offsetBefore,
  )
  const transition = searchStart + secondCount * SECOND_MS
  return { from: transition + offsetBefore, to: transition + offsetAfter }
}

/**
 * An instance in a DST gap moves forward (RFC 5545 §3.3.10 with erratum 4271), possibly onto a later
 * one, which is then a duplicate (§3.8.5.3). Returns `times` without such duplicates.
 * `listInstances` gives the local times in `[from, to)` that the rule generates.
 */
export const removeGapDuplicates = (
  { day, times }: DayInstances,
  zoneRules: TimeZoneRules,
  listInstances: (from: number, to: number) => number[],
): number[] => {
  const gap = findNearbyGap(day, zoneRules)
  if (!gap) return times

  const gapMs = gap.to - gap.from
  const fromIndex = findLowerBound(times, gap.to - day)
  const toIndex = findLowerBound(times, gap.to + gapMs - day)
  if (fromIndex === toIndex) return times

  const gapInstances = new Set(listInstances(gap.from, gap.to))
  const distinctTimes = times
    .slice(fromIndex, toIndex)
    .filter(time => !gapInstances.has(day + time - gapMs))
  return times.slice(0, fromIndex).concat(distinctTimes, times.slice(toIndex))
}
