import { getOrCreate } from '@/features/collections/maps'
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/features/timeZone/isoDate'

import type { Frequency, RuleParts } from './recurrenceRule'

const TIME_FIELDS = [
  { key: 'byHour', unitMs: HOUR_MS, valueCount: 24 },
  { key: 'byMinute', unitMs: MINUTE_MS, valueCount: 60 },
  { key: 'bySecond', unitMs: SECOND_MS, valueCount: 60 },
] as const

type TimeField = (typeof TIME_FIELDS)[number]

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

const computeModulo = (value: number, divisor: number) => ((value % divisor) + divisor) % divisor

const getFieldValue = (time: number, { unitMs, valueCount }: TimeField) =>
  computeModulo(Math.floor(time / unitMs), valueCount)

/** Converts BYSETPOS values to distinct sorted indexes into a set of `setSize` instances. */
export const resolveSetPositions = (positions: number[], setSize: number): number[] => {
  const indexes = positions.map(position => (position > 0 ? position - 1 : setSize + position))
  return [...new Set(indexes)]
    .filter(index => index >= 0 && index < setSize)
    .sort((left, right) => left - right)
}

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
    offsets = offsets.flatMap(offset => values.map(value => offset + value * field.unitMs))
  }
  return offsets
}

const createSubDailyTimeLister = (parts: RuleParts, localStart: number, periodMs: number) => {
  const stepMs = periodMs * parts.interval
  const firstPeriodStart = localStart - computeModulo(localStart, periodMs)
  const limitingFields = TIME_FIELDS.filter(
    field => field.unitMs >= periodMs && parts[field.key].length > 0,
  )
  const allOffsets = listPeriodOffsets(parts, localStart, periodMs)
  const setIndexes = new Set(resolveSetPositions(parts.bySetPos, allOffsets.length))
  const offsets = allOffsets.filter(
    (_, index) => parts.bySetPos.length === 0 || setIndexes.has(index),
  )

  const computeTimes = (phase: number) => {
    const times: number[] = []
    for (let time = phase; time < DAY_MS; time += stepMs) {
      if (limitingFields.every(field => parts[field.key].includes(getFieldValue(time, field)))) {
        for (const offset of offsets) times.push(time + offset)
      }
    }
    return times
  }

  // The phase is the time from midnight to the next period. With this cache, each time of day is
  // tested at most once, however many days are listed.
  const timesByPhase = new Map<number, number[]>()
  return (day: number) =>
    getOrCreate(timesByPhase, computeModulo(firstPeriodStart - day, stepMs), computeTimes)
}

/**
 * Returns a function that lists the sorted instance times of a day, in milliseconds after its local
 * midnight `day`. For a sub-daily rule, it also applies INTERVAL and BYSETPOS.
 */
export const createTimeLister = (
  parts: RuleParts,
  localStart: number,
): ((day: number) => number[]) => {
  const periodMs = SUB_DAILY_PERIOD_MS[parts.frequency]
  if (periodMs) return createSubDailyTimeLister(parts, localStart, periodMs)

  const times = hasTimeParts(parts)
    ? listPeriodOffsets(parts, localStart, DAY_MS)
    : [computeModulo(localStart, DAY_MS)]
  return () => times
}
