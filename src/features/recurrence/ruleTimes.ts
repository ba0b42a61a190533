import { getOrCreate } from '@/features/collections/maps'
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/features/timeZone/isoDate'

import type { Frequency, RuleParts } from './recurrenceRule'
import { sortDistinctNumbers } from './sortedNumbers'

const TIME_FIELDS = [
  { key: 'byHour', unitMs: HOUR_MS, valueCount: 24 },
  { key: 'byMinute', unitMs: MINUTE_MS, valueCount: 60 },
  { key: 'bySecond', unitMs: SECOND_MS, valueCount: 60 },
] as const

type TimeField = (typeof TIME_FIELDS)[number]

/** The hours, minutes or seconds that INTERVAL selects, which start at `firstStart + n * stepMs`. */
export interface SubDailyPeriods {
  periodMs: number
  firstStart: number
  stepMs: number
  /** Whether the period at a time of day satisfies the time parts. Null when every period does. */
  isAllowed: ((time: number) => boolean) | null
}

const SUB_DAILY_PERIOD_MS: Partial<Record<Frequency, number>> = {
  HOURLY: HOUR_MS,
  MINUTELY: MINUTE_MS,
  SECONDLY: SECOND_MS,
}

export const isSubDaily = (parts: RuleParts) => parts.frequency in SUB_DAILY_PERIOD_MS

export const hasTimeParts = ({ byHour, byMinute, bySecond }: RuleParts) =>
  byHour.length + byMinute.length + bySecond.length > 0

export const repeatsWithinDay = (parts: RuleParts) =>
  isSubDaily(parts) ||
  [parts.byHour, parts.byMinute, parts.bySecond].some(values => values.length > 1)

export const computeModulo = (value: number, divisor: number) =>
  ((value % divisor) + divisor) % divisor

const getFieldValue = (time: number, { unitMs, valueCount }: TimeField) =>
  computeModulo(Math.floor(time / unitMs), valueCount)

/** Converts BYSETPOS values to distinct sorted indexes into a set of `setSize` instances. */
export const resolveSetPositions = (positions: number[], setSize: number): number[] => {
  const indexes = positions.map(position => (position > 0 ? position - 1 : setSize + position))
  return sortDistinctNumbers(indexes.filter(index => index >= 0 && index < setSize))
}

/** Returns the elements of the sorted `values` of one period that BYSETPOS keeps. */
export const selectSetPositions = ({ bySetPos }: RuleParts, values: number[]): number[] =>
  bySetPos.length === 0
    ? values
    : resolveSetPositions(bySetPos, values.length).flatMap(index => values[index] ?? [])

// RFC 5545 §3.3.10: a part with a unit shorter than the period expands that period.
const listPeriodOffsets = (parts: RuleParts, localStart: number, periodMs: number) => {
  let offsets = [0]
  for (const field of TIME_FIELDS) {
    if (field.unitMs >= periodMs) continue
    // BYSECOND=60 is a leap second, which epoch time does not have.
    const values =
      parts[field.key].length > 0
        ? parts[field.key].filter(value => value < field.valueCount)
        : [getFieldValue(localStart, field)]
    const expandedOffsets: number[] = []
    for (const offset of offsets) {
      for (const value of values) expandedOffsets.push(offset + value * field.unitMs)
    }
    offsets = expandedOffsets
  }
  return offsets
}

// RFC 5545 §3.3.10: a part with a unit of at least the period limits the periods.
const createPeriodFilter = (parts: RuleParts, periodMs: number): SubDailyPeriods['isAllowed'] => {
  const [hours, minutes, seconds] = TIME_FIELDS.map(({ key, unitMs }) =>
    unitMs >= periodMs && parts[key].length > 0 ? new Set(parts[key]) : null,
  )
  if (!hours && !minutes && !seconds) return null
  return time =>
    (!seconds || seconds.has((time % MINUTE_MS) / SECOND_MS)) &&
    (!minutes || minutes.has(Math.floor((time % HOUR_MS) / MINUTE_MS))) &&
    (!hours || hours.has(Math.floor(time / HOUR_MS)))
}

/** Returns null when the rule is not sub-daily. */
export const getSubDailyPeriods = (
  parts: RuleParts,
  localStart: number,
): SubDailyPeriods | null => {
  const periodMs = SUB_DAILY_PERIOD_MS[parts.frequency]
  if (!periodMs) return null
  return {
    periodMs,
    firstStart: localStart - computeModulo(localStart, periodMs),
    stepMs: periodMs * parts.interval,
    isAllowed: createPeriodFilter(parts, periodMs),
  }
}

const createSubDailyTimeLister = (
  parts: RuleParts,
  localStart: number,
  { periodMs, firstStart, stepMs, isAllowed }: SubDailyPeriods,
) => {
  const offsets = selectSetPositions(parts, listPeriodOffsets(parts, localStart, periodMs))

  const computeTimes = (phase: number) => {
    const times: number[] = []
    for (let time = phase; time < DAY_MS; time += stepMs) {
      if (isAllowed && !isAllowed(time)) continue
      for (const offset of offsets) times.push(time + offset)
    }
    return times
  }

  // The phase is the time from midnight to the next period. With this cache, each time of day is
  // tested at most once, however many days are listed.
  const timesByPhase = new Map<number, number[]>()
  return (day: number) =>
    getOrCreate(timesByPhase, computeModulo(firstStart - day, stepMs), computeTimes)
}

/**
 * Returns a function that lists the sorted instance times of a day, in milliseconds after its local
 * midnight `day`. For a sub-daily rule, it also applies INTERVAL and BYSETPOS.
 */
export const createTimeLister = (
  parts: RuleParts,
  localStart: number,
): ((day: number) => number[]) => {
  const periods = getSubDailyPeriods(parts, localStart)
  if (periods) return createSubDailyTimeLister(parts, localStart, periods)

  const times = hasTimeParts(parts)
    ? listPeriodOffsets(parts, localStart, DAY_MS)
    : [computeModulo(localStart, DAY_MS)]
  return () => times
}
