import { parseIsoDate } from '@/features/timeZone/isoDate'
import { convertToInstant, convertToLocalTime } from '@/features/timeZone/localTime'
import type { EventSchedule, IsoDate, Occurrence } from '@/types/event'

import { convertToPlainRule } from './convertToPlainRule'
import { createOccurrenceBuilder, MAX_SEARCHED_INSTANCE_COUNT } from './expandOccurrences'
import { expandRule } from './expandRule'
import { formatRecurrenceRule, type RuleParts } from './recurrenceRule'
import { normalizeSkip } from './ruleSkip'
import {
  isStartSynchronized,
  iterateSeriesStarts,
  listNearbyOffsets,
  parseSeries,
  type Series,
} from './seriesStarts'

export interface ScheduleParts {
  /**
   * `start` is an instance of `rrule`, which has at most one of COUNT and UNTIL. Every element of
   * `exDates` is an instance, and at least one instance is not excluded.
   */
  series: Pick<EventSchedule, 'start' | 'end' | 'rrule' | 'exDates'>
  /** DTSTART and the RDATEs that the rule does not generate. */
  extraOccurrences: Occurrence[]
}

/** Moves DTSTART to the rule's first instance. Null when there is none, or it is in a DST gap. */
const synchronizeStart = (series: Series): Series | null => {
  if (isStartSynchronized(series)) return series

  const { count } = series.parts
  const parts = { ...series.parts, count: count === null ? null : count - 1 }
  const [localStart] = expandRule(parts, series.localStart, { to: Infinity, limit: 1 })
  if (localStart === undefined) return null
  const start = convertToInstant(localStart, series.zoneRules)
  const isInGap = convertToLocalTime(start, series.zoneRules) !== localStart
  return isInGap ? null : { ...series, parts, start, localStart }
}

/** Like `synchronizeStart`, and also null when only SKIP expresses the rule: no calendar stores it. */
const convertToPlainSeries = (series: Series): Series | null => {
  if (series.parts.skip === null) return synchronizeStart(series)

  const skipSeries = synchronizeStart({
    ...series,
    parts: normalizeSkip(series.parts, series.localStart),
  })
  const parts = skipSeries && convertToPlainRule(skipSeries.parts)
  return parts && { ...skipSeries, parts }
}

/** Returns the elements of `values` at which the series starts; null when the search is too long. */
const findInstances = (series: Series, values: IsoDate[]): Set<IsoDate> | null => {
  const { parts, zoneRules, localStart } = series
  // Comparing local times needs zone offsets only near `values`, not at every instance.
  const valueByLocalTime = new Map<number, IsoDate>()
  for (const value of values) {
    const instant = parseIsoDate(value)
    if (instant < series.start || instant > series.until) continue
    for (const offset of listNearbyOffsets(instant, zoneRules)) {
      const localTime = instant + offset
      const start = localTime === localStart ? series.start : convertToInstant(localTime, zoneRules)
      if (start === instant) valueByLocalTime.set(localTime, value)
    }
  }
  if (valueByLocalTime.size === 0) return new Set()

  const candidates = [...valueByLocalTime.keys()]
  const localTimes = expandRule(parts, localStart, {
    from: candidates.reduce((left, right) => Math.min(left, right)),
    to: candidates.reduce((left, right) => Math.max(left, right)) + 1,
    limit: MAX_SEARCHED_INSTANCE_COUNT,
    zoneRules,
  })
  if (localTimes.length === MAX_SEARCHED_INSTANCE_COUNT) return null
  return new Set(localTimes.flatMap(localTime => valueByLocalTime.get(localTime) ?? []))
}

const hasMoreInstancesThan = (series: Series, instanceCount: number) => {
  const starts = new Set<number>()
  for (const start of iterateSeriesStarts(series, { from: -Infinity, to: Infinity })) {
    if (starts.add(start).size > instanceCount) return true
  }
  return false
}

// RFC 5545 §3.3.10 forbids COUNT together with UNTIL, so only the one that ends the rule is kept.
const removeRedundantEnd = (series: Series): RuleParts => {
  const { parts, until } = series
  if (parts.count === null || parts.until === null) return parts

  const laterRange = { from: until + 1, to: Infinity }
  const laterStart = iterateSeriesStarts({ ...series, until: Infinity }, laterRange).next()
  return laterStart.done ? { ...parts, until: null } : { ...parts, count: null }
}

/**
 * Splits a schedule into a series that every calendar evaluates in the same way, and the occurrences
 * outside it. Returns null when the schedule contains no such series.
 */
export const splitSchedule = (schedule: EventSchedule): ScheduleParts | null => {
  const fileSeries = parseSeries(schedule)
  const series = fileSeries && convertToPlainSeries(fileSeries)
  if (!series) return null

  const { start, end, exDates: fileExDates, rDates = [] } = schedule
  const excludedInstances = findInstances(series, fileExDates)
  const repeatedInstances = findInstances(
    series,
    rDates.map(rDate => rDate.start),
  )
  if (!excludedInstances || !repeatedInstances) return null
  if (!hasMoreInstancesThan(series, excludedInstances.size)) return null

  const isStartMoved = series.localStart !== fileSeries.localStart
  const omittedStarts = new Set([...fileExDates, ...repeatedInstances])
  return {
    series: {
      ...(isStartMoved ? createOccurrenceBuilder(schedule)(series.start) : { start, end }),
      rrule: formatRecurrenceRule(removeRedundantEnd(series)),
      exDates: [...excludedInstances],
    },
    extraOccurrences: [
      ...(isStartMoved ? [{ start, end }] : []),
      ...rDates.filter(rDate => rDate.start !== start),
    ].filter(occurrence => !omittedStarts.has(occurrence.start)),
  }
}
