import { memoizeFunction } from '@/features/collections/memoizeFunction'

import { sortDistinctNumbers } from './sortedNumbers'

const FREQUENCIES = [
  'SECONDLY',
  'MINUTELY',
  'HOURLY',
  'DAILY',
  'WEEKLY',
  'MONTHLY',
  'YEARLY',
] as const
export const WEEKDAYS = ['MO', 'TU', 'WE', 'TH', 'FR', 'SA', 'SU'] as const

export type Skip = 'BACKWARD' | 'FORWARD'
export type Frequency = (typeof FREQUENCIES)[number]
export type Weekday = (typeof WEEKDAYS)[number]

export interface RuleWeekday {
  weekday: Weekday
  /** Position within the month or year, negative from its end. Null selects every such weekday. */
  ordinal: number | null
}

/** A RECUR value (RFC 5545 §3.3.10). Lists are distinct and sorted; an absent part is empty. */
export interface RuleParts {
  frequency: Frequency
  interval: number
  /** When `until` is also set, the rule ends at the earlier of the two. */
  count: number | null
  /** `YYYYMMDD` or `YYYYMMDDTHHmmss`, the latter with an optional `Z`. */
  until: string | null
  byDay: RuleWeekday[]
  byMonthDay: number[]
  byMonth: number[]
  byYearDay: number[]
  byWeekNo: number[]
  bySetPos: number[]
  byHour: number[]
  byMinute: number[]
  bySecond: number[]
  weekStart: Weekday | null
  /** Where a day that its month lacks moves to (RFC 7529). Null omits that day. */
  skip: Skip | null
}

export const NUMBER_LIST_PARTS = [
  { name: 'BYMONTH', key: 'byMonth', min: 1, max: 12 },
  { name: 'BYWEEKNO', key: 'byWeekNo', min: -53, max: 53 },
  { name: 'BYYEARDAY', key: 'byYearDay', min: -366, max: 366 },
  { name: 'BYMONTHDAY', key: 'byMonthDay', min: -31, max: 31 },
  { name: 'BYHOUR', key: 'byHour', min: 0, max: 23 },
  { name: 'BYMINUTE', key: 'byMinute', min: 0, max: 59 },
  { name: 'BYSECOND', key: 'bySecond', min: 0, max: 60 },
  { name: 'BYSETPOS', key: 'bySetPos', min: -366, max: 366 },
] as const

const INTEGER_PATTERN = /^[+-]?\d{1,10}$/
const WEEKDAY_PATTERN = /^([+-]?\d{1,2})?([A-Z]{2})$/
const UNTIL_PATTERN =
  /^\d{4}(0[1-9]|1[0-2])(0[1-9]|[12]\d|3[01])(T(([01]\d|2[0-3])[0-5]\d[0-5]\d|240000)Z?)?$/
const MAX_WEEKDAY_ORDINAL = 53

const splitList = (value: string) => value.split(',').filter(item => item !== '')

const findWeekday = (value: string | undefined) => WEEKDAYS.find(weekday => weekday === value)

const parseNumberList = (name: string, value: string): Partial<RuleParts> | null => {
  const part = NUMBER_LIST_PARTS.find(candidate => candidate.name === name)
  const items = splitList(value)
  if (!part || !items.every(item => INTEGER_PATTERN.test(item))) return null

  const { key, min, max } = part
  const numbers = sortDistinctNumbers(items.map(Number))
  const isInRange = (number: number) =>
    number >= min && number <= max && (number !== 0 || min === 0)
  return numbers.every(isInRange) ? { [key]: numbers } : null
}

const formatWeekday = ({ weekday, ordinal }: RuleWeekday) => `${ordinal ?? ''}${weekday}`

const compareWeekdays = (left: RuleWeekday, right: RuleWeekday) =>
  WEEKDAYS.indexOf(left.weekday) - WEEKDAYS.indexOf(right.weekday) ||
  (left.ordinal ?? 0) - (right.ordinal ?? 0)

const parseWeekdayList = (value: string): Partial<RuleParts> | null => {
  const weekdays = new Map<string, RuleWeekday>()
  for (const item of splitList(value)) {
    const match = WEEKDAY_PATTERN.exec(item)
    const weekday = findWeekday(match?.[2])
    const ordinal = Number(match?.[1] ?? 0)
    if (!weekday || Math.abs(ordinal) > MAX_WEEKDAY_ORDINAL) return null
    const ruleWeekday = { weekday, ordinal: ordinal === 0 ? null : ordinal }
    weekdays.set(formatWeekday(ruleWeekday), ruleWeekday)
  }
  return { byDay: [...weekdays.values()].sort(compareWeekdays) }
}

const parseUntil = (value: string): Partial<RuleParts> | null => {
  // Producers also write ISO 8601 separators, fractional seconds and a `Z` after a date.
  const until = value.replace(/[-:]|\.\d+/g, '').replace(/^(\d{8})Z$/, '$1')
  return UNTIL_PATTERN.test(until) ? { until } : null
}

const parsePart = (name: string, value: string): Partial<RuleParts> | null => {
  switch (name) {
    case 'FREQ': {
      const frequency = FREQUENCIES.find(candidate => candidate === value)
      return frequency ? { frequency } : null
    }
    // Producers write 0 or -1 for an INTERVAL or COUNT that is not set.
    case 'INTERVAL':
      return INTEGER_PATTERN.test(value) ? { interval: Math.max(Number(value), 1) } : null
    case 'COUNT':
      if (!INTEGER_PATTERN.test(value)) return null
      return { count: Number(value) > 0 ? Number(value) : null }
    case 'UNTIL':
      return parseUntil(value)
    case 'BYDAY':
      return parseWeekdayList(value)
    case 'WKST':
      return { weekStart: findWeekday(value) ?? null }
    // RFC 7529: no other calendar system is supported.
    case 'RSCALE':
      return value === 'GREGORIAN' ? {} : null
    case 'SKIP':
      if (value === 'OMIT') return { skip: null }
      return value === 'BACKWARD' || value === 'FORWARD' ? { skip: value } : null
    default:
      return parseNumberList(name, value)
  }
}

/**
 * Ignores letter case, whitespace, parts without a value and `X-` parts. Returns null when FREQ is
 * missing or another part is invalid or unknown, since ignoring that part would change the dates.
 * Calls with equal `text` share one result.
 */
export const parseRecurrenceRule = memoizeFunction((text: string): Readonly<RuleParts> | null => {
  const normalizedText = text
    .toUpperCase()
    .replace(/\s+/g, '')
    .replace(/^RRULE:/, '')
  const parts: Partial<RuleParts> = {}
  for (const segment of normalizedText.split(';')) {
    const [name, value] = segment.split('=')
    if (!name || !value || name.startsWith('X-')) continue
    const part = parsePart(name, value)
    if (!part) return null
    Object.assign(parts, part)
  }
  if (!parts.frequency) return null
  // RFC 5545 §3.3.10: a weekday ordinal has a meaning only within a month or year.
  if (parts.byDay && parts.frequency !== 'MONTHLY' && parts.frequency !== 'YEARLY') {
    const weekdays = new Set(parts.byDay.map(({ weekday }) => weekday))
    parts.byDay = [...weekdays].map(weekday => ({ weekday, ordinal: null }))
  }

  return {
    frequency: parts.frequency,
    interval: 1,
    count: null,
    until: null,
    byDay: [],
    byMonthDay: [],
    byMonth: [],
    byYearDay: [],
    byWeekNo: [],
    bySetPos: [],
    byHour: [],
    byMinute: [],
    bySecond: [],
    weekStart: null,
    skip: null,
    ...parts,
  }
})

const isWeekStartSignificant = (parts: RuleParts) =>
  parts.byWeekNo.length > 0 ||
  (parts.frequency === 'WEEKLY' &&
    parts.byDay.length > 0 &&
    (parts.interval > 1 || parts.bySetPos.length > 0))

/** Returns the canonical text: a fixed order of parts, without those that have no effect. */
export const formatRecurrenceRule = (parts: RuleParts): string => {
  const segments = [`FREQ=${parts.frequency}`]
  if (parts.interval > 1) segments.push(`INTERVAL=${parts.interval}`)
  if (parts.count !== null) segments.push(`COUNT=${parts.count}`)
  if (parts.until !== null) segments.push(`UNTIL=${parts.until}`)
  if (parts.byDay.length > 0) segments.push(`BYDAY=${parts.byDay.map(formatWeekday).join(',')}`)
  for (const { name, key } of NUMBER_LIST_PARTS) {
    if (parts[key].length > 0) segments.push(`${name}=${parts[key].join(',')}`)
  }
  if ((parts.weekStart ?? 'MO') !== 'MO' && isWeekStartSignificant(parts)) {
    segments.push(`WKST=${parts.weekStart}`)
  }
  if (parts.skip !== null) segments.push('RSCALE=GREGORIAN', `SKIP=${parts.skip}`)
  return segments.join(';')
}
