import { DAY_MS } from '@/features/timeZone/isoDate'
import { getLocalMidnight } from '@/features/timeZone/localTime'
import type { TimeZoneRules } from '@/types/event'

import { createDayIterator, type DayInstances, type DayIterator } from './dayInstances'
import { removeGapDuplicates } from './gapDuplicates'
import {
  countDayInstances,
  countEmptyDays,
  createInstanceCounter,
  type InstanceCounter,
} from './instanceCounter'
import type { RuleParts } from './recurrenceRule'
import { repeatsWithinDay } from './ruleTimes'
import { findLowerBound } from './sortedNumbers'

/** Local times in `[from, to)`. `to` may be `Infinity`. */
interface LocalRange {
  from?: number
  to: number
}

/** A rule with the state that its searches share. */
export interface CompiledRule {
  localStart: number
  iterateDays: DayIterator
  counter: InstanceCounter
  /** The zone whose DST gaps affect COUNT, if any. */
  gapZoneRules: TimeZoneRules | null
}

/** A larger COUNT is a placeholder for "no end", not worth a search of the zone's DST gaps. */
const MAX_GAP_CHECKED_COUNT = 1_000_000

const needsGapCheck = (parts: RuleParts) =>
  parts.count !== null && parts.count <= MAX_GAP_CHECKED_COUNT && repeatsWithinDay(parts)

/** With `zoneRules`, two instances that denote the same instant count once towards COUNT. */
export const compileRule = (
  parts: RuleParts,
  localStart: number,
  zoneRules?: TimeZoneRules,
): CompiledRule => ({
  localStart,
  iterateDays: createDayIterator(parts, localStart),
  counter: createInstanceCounter(parts.count, localStart),
  gapZoneRules: zoneRules && needsGapCheck(parts) ? zoneRules : null,
})

const listCountedTimes = (rule: CompiledRule, dayInstances: DayInstances): number[] => {
  if (!rule.gapZoneRules) return dayInstances.times
  return removeGapDuplicates(dayInstances, rule.gapZoneRules, (from, to) => {
    const endlessRule = { ...rule, counter: createInstanceCounter(null, rule.localStart) }
    return [...iterateRule(endlessRule, { from, to })]
  })
}

/** The lazy form of `expandRule`. */
export function* iterateRule(rule: CompiledRule, range: LocalRange): Generator<number> {
  const { localStart, iterateDays, counter } = rule
  const from = Math.max(range.from ?? localStart, localStart)
  const { to } = range
  if (from > counter.lastInstance) return

  // Days before `from` are visited only to be counted.
  for (const dayInstances of iterateDays(Math.min(from, counter.countedUntil), to)) {
    const { day, times } = dayInstances
    if (day + DAY_MS > counter.countedUntil) {
      countDayInstances(counter, day, listCountedTimes(rule, dayInstances))
    }
    if (day + DAY_MS <= from) {
      if (counter.countedUntil === Infinity) return yield* iterateRule(rule, range)
      continue
    }
    for (let index = findLowerBound(times, from - day); index < times.length; index++) {
      const instance = day + (times[index] ?? 0)
      if (instance >= to || instance > counter.lastInstance) return
      yield instance
    }
  }
  countEmptyDays(counter, getLocalMidnight(to))
}

/**
 * Returns the first `limit` local times in `[from, to)` that the rule generates. `localStart` is
 * among them only if it satisfies the rule. COUNT is applied. UNTIL is not, since it depends on the
 * zone: it is inclusive, so the caller passes a `to` just after it.
 */
export const expandRule = (
  parts: RuleParts,
  localStart: number,
  options: LocalRange & { limit: number; zoneRules?: TimeZoneRules },
): number[] => {
  const instances: number[] = []
  for (const instance of iterateRule(compileRule(parts, localStart, options.zoneRules), options)) {
    if (instances.length >= options.limit) break
    instances.push(instance)
  }
  return instances
}
