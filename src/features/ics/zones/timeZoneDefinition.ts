import { getOrCreate } from '@/features/collections/maps'
import { expandRule } from '@/features/recurrence/expandRule'
import { parseRecurrenceRule, type RuleParts } from '@/features/recurrence/recurrenceRule'
import { repeatsWithinDay } from '@/features/recurrence/ruleTimes'
import { getYearIndex, YEAR_MS, type CustomZoneRules } from '@/features/timeZone/equivalentZone'
import { clampInstant } from '@/features/timeZone/isoDate'
import { parseUtcOffset } from '@/features/timeZone/utcOffset'

import { getKeyword, getProperties, type Component } from '../syntax/component'
import { parseDateTime } from '../values/dateTime'

/** A STANDARD or DAYLIGHT component. Its onsets are local times in `offsetFrom`. */
interface Observance {
  offsetFrom: number
  offsetTo: number
  start: number
  rDates: number[]
  rule: RuleParts | null
  ruleEnd: number
}

interface Transition {
  instant: number
  offset: number
}

interface YearOffsets {
  startOffset: number
  transitions: Transition[]
}

/** The longest history in the zone database has under 400 transitions. */
const MAX_ONSET_COUNT = 1000
const MAX_RULE_COUNT = 100
/** An observance with a larger COUNT is treated as endless. */
const MAX_COUNTED_ONSET_COUNT = 500
const NEARBY_YEAR_COUNT = 3
const MAX_NEARBY_ONSET_COUNT = 4 * NEARBY_YEAR_COUNT
/** The DTSTART that Outlook writes for an observance that has always applied. */
const DEFAULT_START = Date.UTC(1601, 0, 1)

const findRuleEnd = (rule: RuleParts, start: number, offsetFrom: number): number => {
  if (rule.count !== null && rule.count <= MAX_COUNTED_ONSET_COUNT) {
    return expandRule(rule, start, { to: Infinity, limit: rule.count }).pop() ?? start
  }
  // UNTIL should be in UTC, but some producers write the local onset with a `Z`.
  const until = parseDateTime(rule.until ?? '')
  return until ? until.localTime + Math.max(offsetFrom, 0) : Infinity
}

const readRule = (component: Component) => parseRecurrenceRule(getKeyword(component, 'RRULE'))

const readObservance = (component: Component): Observance | null => {
  const offsetTo = parseUtcOffset(getKeyword(component, 'TZOFFSETTO'))
  if (offsetTo === null) return null
  const offsetFrom = parseUtcOffset(getKeyword(component, 'TZOFFSETFROM')) ?? offsetTo
  const start = parseDateTime(getKeyword(component, 'DTSTART'))?.localTime ?? DEFAULT_START
  const rule = readRule(component)
  return {
    offsetFrom,
    offsetTo,
    start,
    rDates: getProperties(component, 'RDATE')
      .flatMap(line => line.value.split(','))
      .flatMap(text => parseDateTime(text)?.localTime ?? []),
    rule: rule && { ...rule, count: null },
    ruleEnd: rule ? findRuleEnd(rule, start, offsetFrom) : start,
  }
}

/** Returns at least the transitions in the year at `yearStart`, and the last one before it. */
const listNearbyTransitions = (observance: Observance, yearStart: number): Transition[] => {
  const { offsetFrom, offsetTo, start, rDates, rule, ruleEnd } = observance
  const to = Math.min(yearStart + YEAR_MS + offsetFrom, ruleEnd + 1)
  const range = { from: to - NEARBY_YEAR_COUNT * YEAR_MS, to, limit: MAX_NEARBY_ONSET_COUNT }
  const ruleOnsets = rule && start < to ? expandRule(rule, start, range) : []
  return [start, ...rDates, ...ruleOnsets].map(onset => ({
    instant: onset - offsetFrom,
    offset: offsetTo,
  }))
}

const computeYearOffsets = (observances: Observance[], yearIndex: number): YearOffsets => {
  const yearStart = yearIndex * YEAR_MS
  const candidates = observances
    .flatMap(observance => listNearbyTransitions(observance, yearStart))
    .filter(({ instant }) => instant < yearStart + YEAR_MS)
    .sort((left, right) => left.instant - right.instant)

  const firstObservance = observances.reduce((left, right) =>
    right.start < left.start ? right : left,
  )
  let startOffset = firstObservance.offsetFrom
  const transitions: Transition[] = []
  for (const candidate of candidates) {
    const currentOffset = transitions.at(-1)?.offset ?? startOffset
    if (candidate.instant < yearStart) startOffset = candidate.offset
    else if (candidate.offset !== currentOffset) transitions.push(candidate)
  }
  return { startOffset, transitions }
}

/** Reads a VTIMEZONE (RFC 5545 §3.6.5). Returns null when it is empty, malformed or oversized. */
export const readTimeZoneDefinition = (definition: Component): CustomZoneRules | null => {
  if (definition.children.length > MAX_ONSET_COUNT) return null
  const rules = definition.children.flatMap(child => readRule(child) ?? [])
  if (rules.length > MAX_RULE_COUNT || rules.some(repeatsWithinDay)) return null
  const observances = definition.children.flatMap(child => readObservance(child) ?? [])
  const rDateCount = observances.flatMap(({ rDates }) => rDates).length
  if (observances.length === 0 || rDateCount > MAX_ONSET_COUNT) return null

  const offsetsByYear = new Map<number, YearOffsets>()
  const computeOffsets = (yearIndex: number) => computeYearOffsets(observances, yearIndex)
  const getYearOffsets = (yearIndex: number) =>
    getOrCreate(offsetsByYear, yearIndex, computeOffsets)

  return {
    getOffset: instant => {
      const { startOffset, transitions } = getYearOffsets(getYearIndex(clampInstant(instant)))
      let offset = startOffset
      for (const transition of transitions) {
        if (transition.instant <= instant) offset = transition.offset
      }
      return offset
    },
    listTransitions: yearIndex =>
      getYearOffsets(yearIndex).transitions.map(({ instant }) => instant),
  }
}
