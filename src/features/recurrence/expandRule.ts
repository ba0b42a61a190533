/*
 * rrule selects the days of each year (ruleDays.ts). INTERVAL, times of day and BYSETPOS are
 * applied here, because its iterator cannot be stopped between two results, never returns when
 * INTERVAL misses BYHOUR, and gives wrong dates for a BYSETPOS outside the set.
 */
import { getOrCreate, groupByKey } from '@/features/collections/maps'
import { DAY_MS } from '@/features/timeZone/isoDate'

import type { RuleParts } from './recurrenceRule'
import { createDayLister, getWeekStartIndex } from './ruleDays'
import { createTimeLister, isSubDaily, resolveSetPositions } from './ruleTimes'

/** Local times in `[from, to)`. `to` may be `Infinity`. */
interface LocalRange {
  from?: number
  to: number
}

/** The instances `day + time`, for each of the sorted `times`. */
interface DayInstances {
  day: number
  times: number[]
}

const MAX_YEAR = 9999
/** A rule is treated as finished after this many consecutive years without an instance. */
const MAX_EMPTY_YEAR_COUNT = 100
/** Index in `WEEKDAYS` of 1 January 1970, a Thursday. */
const EPOCH_WEEKDAY_INDEX = 3

const getYear = (localTime: number) => new Date(localTime).getUTCFullYear()

const getPeriodIndex = (parts: RuleParts, localTime: number): number => {
  const epochDay = Math.floor(localTime / DAY_MS)
  switch (parts.frequency) {
    case 'YEARLY':
      return getYear(localTime)
    case 'MONTHLY':
      return getYear(localTime) * 12 + new Date(localTime).getUTCMonth()
    case 'WEEKLY':
      return Math.floor((epochDay + EPOCH_WEEKDAY_INDEX - getWeekStartIndex(parts)) / 7)
    default:
      return epochDay
  }
}

/** Returns the times that BYSETPOS keeps on each day. `days` must cover whole periods. */
const selectSetPositions = (parts: RuleParts, days: number[], times: number[]) => {
  const daysByPeriod = groupByKey(days, day => getPeriodIndex(parts, day))
  const timesByDay = new Map<number, number[]>()
  const indexesBySetSize = new Map<number, number[]>()
  for (const periodDays of daysByPeriod.values()) {
    const indexes = getOrCreate(indexesBySetSize, periodDays.length * times.length, setSize =>
      resolveSetPositions(parts.bySetPos, setSize),
    )
    for (const index of indexes) {
      const day = periodDays[Math.floor(index / times.length)]
      const time = times[index % times.length]
      if (day === undefined || time === undefined) continue
      getOrCreate(timesByDay, day, () => []).push(time)
    }
  }
  return timesByDay
}

/** Yields the days that have instances and intersect `[from, to)`, ignoring DTSTART and COUNT. */
function* iterateDays(
  parts: RuleParts,
  localStart: number,
  { from, to }: Required<LocalRange>,
): Generator<DayInstances> {
  const listDays = createDayLister(parts, localStart)
  const listTimes = createTimeLister(parts, localStart)
  const firstPeriodIndex = getPeriodIndex(parts, localStart)
  const interval = isSubDaily(parts) ? 1 : parts.interval
  const hasSetPositions = !isSubDaily(parts) && parts.bySetPos.length > 0
  const lastYear = getYear(Math.min(to, Date.UTC(MAX_YEAR, 0, 1)))

  // The first and last week of a year have up to six days in the adjacent year.
  const listPeriodDays = (year: number) =>
    parts.frequency === 'WEEKLY'
      ? [...listDays(year - 1).slice(-6), ...listDays(year), ...listDays(year + 1).slice(0, 6)]
      : listDays(year)

  let emptyYearCount = 0
  for (let year = getYear(from); year <= lastYear; year++) {
    if (emptyYearCount++ >= MAX_EMPTY_YEAR_COUNT) return
    const timesByDay = hasSetPositions
      ? selectSetPositions(parts, listPeriodDays(year), listTimes(localStart))
      : null

    for (const day of listDays(year)) {
      if (day >= to) return
      if (day + DAY_MS <= from) continue
      if ((getPeriodIndex(parts, day) - firstPeriodIndex) % interval !== 0) continue
      const times = timesByDay ? timesByDay.get(day) : listTimes(day)
      if (!times || times.length === 0) continue
      emptyYearCount = 0
      yield { day, times }
    }
  }
}

/** The lazy form of `expandRule`. */
export function* iterateRule(
  parts: RuleParts,
  localStart: number,
  range: LocalRange,
): Generator<number> {
  const from = Math.max(range.from ?? localStart, localStart)
  const { to } = range
  let remainingCount = parts.count ?? Infinity
  // Instances before `from` are visited only to be counted.
  const searchRange = { from: parts.count === null ? from : localStart, to }

  for (const { day, times } of iterateDays(parts, localStart, searchRange)) {
    if (day >= localStart && day + DAY_MS <= from) {
      remainingCount -= times.length
      if (remainingCount <= 0) return
      continue
    }
    for (const time of times) {
      const instance = day + time
      if (instance < localStart) continue
      if (instance >= to || remainingCount <= 0) return
      remainingCount--
      if (instance >= from) yield instance
    }
  }
}

/**
 * Returns the first `limit` local times in `[from, to)` that the rule generates. `localStart` is
 * among them only if it satisfies the rule. COUNT is applied. UNTIL is not, since it depends on the
 * zone: it is inclusive, so the caller passes a `to` just after it.
 */
export const expandRule = (
  parts: RuleParts,
  localStart: number,
  range: LocalRange & { limit: number },
): number[] => {
  const instances: number[] = []
  for (const instance of iterateRule(parts, localStart, range)) {
    if (instances.length >= range.limit) break
    instances.push(instance)
  }
  return instances
}
