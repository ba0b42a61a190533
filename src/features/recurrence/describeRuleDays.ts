import { formatList } from '@/features/formatting/countFormat'

import { WEEKDAYS, type RuleParts, type RuleWeekday, type Weekday } from './recurrenceRule'

const WEEKDAY_NAMES: Record<Weekday, string> = {
  MO: 'Monday',
  TU: 'Tuesday',
  WE: 'Wednesday',
  TH: 'Thursday',
  FR: 'Friday',
  SA: 'Saturday',
  SU: 'Sunday',
}
const WEEKDAY_GROUP_NAMES = new Map([
  ['MO,TU,WE,TH,FR', 'weekday'],
  ['SA,SU', 'weekend day'],
  ['MO,TU,WE,TH,FR,SA,SU', 'day'],
])
const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
]
const ORDINAL_WORDS = ['first', 'second', 'third', 'fourth', 'fifth']
const ORDINAL_SUFFIXES = ['th', 'st', 'nd', 'rd']

const formatOrdinalNumber = (number: number) => {
  const isTensDigitOne = Math.floor(number / 10) % 10 === 1
  return `${number}${isTensDigitOne ? 'th' : (ORDINAL_SUFFIXES[number % 10] ?? 'th')}`
}

const formatOrdinalWord = (number: number) =>
  ORDINAL_WORDS[number - 1] ?? formatOrdinalNumber(number)

/** "first, second to last and last", for sorted `positions` that are negative from the end. */
export const describePositions = (positions: number[], formatOrdinal = formatOrdinalWord): string =>
  formatList([
    ...positions.filter(position => position > 0).map(formatOrdinal),
    ...positions
      .filter(position => position < 0)
      .map(position => (position === -1 ? 'last' : `${formatOrdinal(-position)} to last`)),
  ])

const findGroupName = (byDay: RuleWeekday[]) =>
  WEEKDAY_GROUP_NAMES.get(byDay.map(({ weekday }) => weekday).join(','))

const listWeekdayNames = (byDay: RuleWeekday[]) =>
  byDay.map(({ weekday }) => WEEKDAY_NAMES[weekday])

const describeWeekdays = (byDay: RuleWeekday[], conjunction: 'and' | 'or') => {
  const plainDays = byDay.filter(({ ordinal }) => ordinal === null)
  const plainNames =
    findGroupName(plainDays) === 'weekday'
      ? [conjunction === 'and' ? 'weekdays' : 'a weekday']
      : listWeekdayNames(plainDays)
  const ordinalNames = WEEKDAYS.flatMap(weekday => {
    const ordinals = byDay.flatMap(day => (day.weekday === weekday ? (day.ordinal ?? []) : []))
    return ordinals.length > 0 ? `the ${describePositions(ordinals)} ${WEEKDAY_NAMES[weekday]}` : []
  })
  return formatList([...plainNames, ...ordinalNames], conjunction)
}

const describeDates = ({ byMonthDay, byYearDay, byDay }: RuleParts) => {
  const conditions: string[] = []
  if (byMonthDay.length > 0) {
    const noun = byMonthDay.some(day => day < 0) ? ' day' : ''
    conditions.push(`the ${describePositions(byMonthDay, formatOrdinalNumber)}${noun}`)
  }
  if (byYearDay.length > 0) {
    conditions.push(`the ${describePositions(byYearDay, formatOrdinalNumber)} day of the year`)
  }
  if (byDay.length > 0) {
    conditions.push(describeWeekdays(byDay, conditions.length > 0 ? 'or' : 'and'))
  }
  return conditions.join(' if it is ')
}

/** Whether BYSETPOS counts among plain weekdays, so that it reads as "the last weekday". */
export const selectsWeekdayPositions = (parts: RuleParts): boolean =>
  parts.bySetPos.length > 0 &&
  (parts.frequency === 'MONTHLY' || (parts.frequency === 'YEARLY' && parts.byMonth.length < 2)) &&
  parts.byDay.length > 0 &&
  parts.byDay.every(({ ordinal }) => ordinal === null) &&
  parts.byMonthDay.length + parts.byYearDay.length + parts.byWeekNo.length === 0 &&
  [parts.byHour, parts.byMinute, parts.bySecond].every(values => values.length < 2)

const describeWeekdayPositions = ({ bySetPos, byDay }: RuleParts) => {
  const noun = findGroupName(byDay) ?? formatList(listWeekdayNames(byDay), 'or')
  return `the ${describePositions(bySetPos)} ${noun}`
}

const describeMonths = (parts: RuleParts): string[] => {
  const { frequency, byDay, byMonth, byMonthDay } = parts
  const followsPosition =
    selectsWeekdayPositions(parts) ||
    (byDay.length + byMonthDay.length > 0 && byDay.every(({ ordinal }) => ordinal !== null))
  const preposition = followsPosition ? 'of' : 'in'
  if (byMonth.length > 0) {
    return [`${preposition} ${formatList(byMonth.flatMap(month => MONTH_NAMES[month - 1] ?? []))}`]
  }
  return frequency === 'YEARLY' && byMonthDay.length > 0 ? [`${preposition} every month`] : []
}

/** Returns phrases such as "on the last Sunday" and "of March". */
export const describeRuleDays = (parts: RuleParts): string[] => {
  const { byWeekNo } = parts
  const dates = selectsWeekdayPositions(parts)
    ? describeWeekdayPositions(parts)
    : describeDates(parts)

  const phrases = dates === '' ? [] : [`on ${dates}`]
  if (byWeekNo.length > 0) {
    phrases.push(`in the ${describePositions(byWeekNo, formatOrdinalNumber)} week of the year`)
  }
  return [...phrases, ...describeMonths(parts)]
}
