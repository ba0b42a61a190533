import { RRule } from 'rrule'

import { formatIsoInstant } from '@/features/timeZone/isoDate'
import { getDeviceDay } from '@/features/timeZone/localTime'
import type { IosRecurrenceRule } from '@/services/calendar/native/NativeCalendarModule'

import { parseNativeDate, serializeBasicDate, serializeDate } from '../nativeFormats'

/** In the order of rrule's `Frequency`. */
export const FREQUENCY_NAMES = ['yearly', 'monthly', 'weekly', 'daily']
/** In the order of `EKWeekday`, which starts at 1. */
const WEEKDAY_NAMES = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA']

/** EventKit ignores a list with any other frequency. */
const NUMBER_LISTS = [
  { key: 'monthsOfTheYear', part: 'BYMONTH', frequencies: ['yearly'] },
  { key: 'weeksOfTheYear', part: 'BYWEEKNO', frequencies: ['yearly'] },
  { key: 'daysOfTheYear', part: 'BYYEARDAY', frequencies: ['yearly'] },
  { key: 'daysOfTheMonth', part: 'BYMONTHDAY', frequencies: ['monthly'] },
  { key: 'setPositions', part: 'BYSETPOS', frequencies: ['monthly', 'yearly'] },
]

const formatWeekdays = ({ frequency, daysOfWeek }: IosRecurrenceRule) =>
  daysOfWeek?.map(({ dayOfTheWeek, weekNumber }) => {
    const name = WEEKDAY_NAMES[dayOfTheWeek - 1]
    if (!name || (frequency === 'weekly' && weekNumber !== 0)) {
      throw new Error(`dayOfTheWeek ${dayOfTheWeek} with weekNumber ${weekNumber} is invalid`)
    }
    return `${weekNumber || ''}${name}`
  })

const formatEndDate = (endDate: string, allDay: boolean) => {
  const instant = parseNativeDate(endDate)
  return allDay
    ? getDeviceDay(formatIsoInstant(instant)).replace(/-/g, '')
    : serializeBasicDate(instant)
}

/** Returns the RRULE that EventKit evaluates. Throws where its initialiser raises an exception. */
export const formatEventKitRule = (rule: IosRecurrenceRule, allDay: boolean): string => {
  const { frequency, interval, occurrence, endDate } = rule
  const parts = [
    ['FREQ', frequency.toUpperCase()],
    ['INTERVAL', interval > 1 && interval],
    ['COUNT', !endDate && occurrence],
    ['UNTIL', endDate && formatEndDate(endDate, allDay)],
    ['BYDAY', frequency !== 'daily' && formatWeekdays(rule)],
    ...NUMBER_LISTS.map(({ key, part, frequencies }) => [
      part,
      frequencies.includes(frequency) && rule[key],
    ]),
  ]
  return parts
    .filter(([, value]) => value)
    .map(([name, value]) => `${name}=${value}`)
    .join(';')
}

/** Returns the rule that the Calendar app stores for the RRULE `text`. */
export const parseEventKitRule = (text: string, allDay: boolean): IosRecurrenceRule => {
  const options = RRule.parseString(text)
  const { freq, interval = 1, count, until, byweekday } = options
  const getEndInstant = () =>
    allDay ? Date.parse(`${until.toISOString().slice(0, 10)}T23:59:59`) : until.getTime()
  const numberLists = NUMBER_LISTS.filter(({ part }) => part.toLowerCase() in options).map(
    ({ key, part }) => [key, [options[part.toLowerCase()]].flat()],
  )
  return {
    frequency: FREQUENCY_NAMES[freq],
    interval,
    ...(count && { occurrence: count }),
    ...(until && { endDate: serializeDate(getEndInstant()) }),
    ...(byweekday && {
      daysOfWeek: byweekday.map(day => ({
        dayOfTheWeek: day.getJsWeekday() + 1,
        weekNumber: day.n ?? 0,
      })),
    }),
    ...Object.fromEntries(numberLists),
  }
}
