import { memoizeFunction } from '@/features/collections/memoizeFunction'
import { expandOccurrences } from '@/features/recurrence/expandOccurrences'
import {
  formatRecurrenceRule,
  parseRecurrenceRule,
  type RuleParts,
} from '@/features/recurrence/recurrenceRule'
import { normalizeSkip } from '@/features/recurrence/ruleSkip'
import { isSubDaily } from '@/features/recurrence/ruleTimes'
import { convertToLocalTime } from '@/features/timeZone/localTime'
import type { FileSchedule, Occurrence } from '@/types/event'

import { WARNINGS } from '../messages'
import { MAX_EXPANDED_COUNT } from '../series/sliceSchedule'
import { getProperties, type Component } from '../syntax/component'
import { copyTrimmedText } from '../syntax/copyTrimmedText'
import { parseDateTime } from '../values/dateTime'
import { unescapeText } from '../values/text'
import type { Zone } from '../zones/zone'
import { readExcludedDates, readExtraDates } from './dateLists'
import type { EventContext } from './eventDraft'
import { formatInStartForm, type EventTimes } from './eventTimes'
import { applyExclusionRules } from './exclusionRules'
import { alignUntil, formatUntil } from './seriesDates'

/** Each rule after the first is expanded while parsing, so their number and size are bounded. */
const MAX_RULE_COUNT = 10
const MAX_TOTAL_RULE_LENGTH = 1000
const UNTIL_PART = /UNTIL=([^;]+)/i

/** A DTSTART in a DST gap moves forward, but the later occurrences keep the time as written. */
const keepSkippedStartTime = (parts: RuleParts, times: EventTimes): RuleParts => {
  if (convertToLocalTime(times.start, times.rules) === times.localStart) return parts
  if (isSubDaily(parts) || parts.byHour.length + parts.byMinute.length > 0) return parts
  const localStart = new Date(times.localStart)
  return { ...parts, byHour: [localStart.getUTCHours()], byMinute: [localStart.getUTCMinutes()] }
}

/** RFC 5545 §3.3.10: `FREQ=YEARLY;BYMONTHDAY=2` takes its month from DTSTART, as a birthday does. */
const addImpliedMonth = (parts: RuleParts, times: EventTimes): RuleParts => {
  if (parts.frequency !== 'YEARLY' || parts.byMonthDay.length !== 1) return parts
  const { byMonth, byDay, byYearDay, byWeekNo, bySetPos } = parts
  const hasOtherParts = [byMonth, byDay, byYearDay, byWeekNo, bySetPos].flat().length > 0
  const localStart = new Date(times.localStart)
  if (hasOtherParts || parts.byMonthDay[0] !== localStart.getUTCDate()) return parts
  return { ...parts, byMonth: [localStart.getUTCMonth() + 1] }
}

// Apart from UNTIL, the series of a file have few distinct rules.
const parseRuleWithoutUntil = memoizeFunction(parseRecurrenceRule)

const normalizeRule = (value: string, times: EventTimes): string | null => {
  // Some producers escape the separators of a rule as if it were text.
  const text = unescapeText(value)
  const untilText = UNTIL_PART.exec(text)?.[1]
  const fileParts = parseRuleWithoutUntil(copyTrimmedText(text.replace(UNTIL_PART, '')))
  if (!fileParts) return null
  const dateParts = normalizeSkip(addImpliedMonth(fileParts, times), times.localStart)
  const parts = keepSkippedStartTime(dateParts, times)
  if (untilText === undefined) return formatRecurrenceRule(parts)

  const until = parseDateTime(untilText)
  return (
    until && formatRecurrenceRule({ ...parts, until: formatUntil(alignUntil(until, times), times) })
  )
}

const canAddRule = (rules: string[]) =>
  rules.length < MAX_RULE_COUNT && rules.join('').length < MAX_TOTAL_RULE_LENGTH

/** Returns the distinct canonical rules of RRULE or EXRULE, those without an end first. */
const readRules = (
  component: Component,
  name: 'RRULE' | 'EXRULE',
  times: EventTimes,
  context: EventContext,
): string[] => {
  const rules: string[] = []
  for (const line of getProperties(component, name)) {
    const rule = canAddRule(rules) ? normalizeRule(line.value, times) : null
    if (!rule) {
      context.addWarning(name === 'RRULE' ? WARNINGS.invalidRule : WARNINGS.invalidExclusion)
    } else if (!rules.includes(rule)) rules.push(rule)
  }
  if (rules.length < 2) return rules
  const hasEnd = (rule: string) => /COUNT=|UNTIL=/.test(rule)
  return [...rules.filter(rule => !hasEnd(rule)).sort(), ...rules.filter(hasEnd).sort()]
}

const sortDistinctOccurrences = (occurrences: Occurrence[]): Occurrence[] =>
  [...new Map(occurrences.map(occurrence => [occurrence.start, occurrence])).values()].sort(
    (left, right) => (left.start < right.start ? -1 : 1),
  )

export const createSingleSchedule = (times: EventTimes, zone: Zone | null): FileSchedule => ({
  start: formatInStartForm(times.start, times),
  end: times.end === null ? null : formatInStartForm(times.end, times),
  allDay: times.allDay,
  timeZone: zone?.ianaName ?? null,
  customTimeZone: zone?.equivalents ? zone.rules : null,
  rrule: null,
  exDates: [],
  rDates: [],
  nominalDayCount: times.nominalDayCount,
})

/** Reads the recurrence set (RFC 5545 §3.8.5) as one rule with extra and excluded dates. */
export const readSchedule = (
  component: Component,
  times: EventTimes,
  zone: Zone | null,
  context: EventContext,
): FileSchedule => {
  const schedule = createSingleSchedule(times, zone)
  if (!component.properties.has('RRULE') && !component.properties.has('RDATE')) return schedule

  const rules = readRules(component, 'RRULE', times, context)
  schedule.rrule = rules.shift() ?? null

  // RFC 2445 §4.8.5.4 allowed several RRULEs, whose dates are united. A device stores only one.
  const rDates = readExtraDates(component, times, context)
  for (const rrule of rules) {
    const expansion = expandOccurrences({ ...schedule, rrule }, { limit: MAX_EXPANDED_COUNT })
    if (expansion.isTruncated) context.addWarning(WARNINGS.shortenedSeries)
    rDates.push(...expansion.occurrences.slice(1))
  }
  if (rDates.length > 0) schedule.rDates = sortDistinctOccurrences(rDates)
  else if (schedule.rrule === null) return schedule

  schedule.exDates = readExcludedDates(component, schedule, context)
  const exclusionRules = readRules(component, 'EXRULE', times, context)
  return exclusionRules.length > 0
    ? applyExclusionRules(schedule, exclusionRules, context)
    : schedule
}
