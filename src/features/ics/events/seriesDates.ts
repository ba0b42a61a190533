// Converts EXDATE, RDATE, UNTIL and RECURRENCE-ID values to the type and zone of DTSTART.

import { groupByKey } from '@/features/collections/maps'
import { expandOccurrences } from '@/features/recurrence/expandOccurrences'
import {
  DAY_MS,
  formatIsoDay,
  formatIsoInstant,
  HOUR_MS,
  MINUTE_MS,
  parseIsoDate,
  SECOND_MS,
} from '@/features/timeZone/isoDate'
import {
  convertToInstant,
  convertToLocalTime,
  getLocalMidnight,
} from '@/features/timeZone/localTime'
import { getScheduleRules } from '@/features/timeZone/zoneRules'
import type { EventSchedule, FileSchedule, IsoDate } from '@/types/event'

import { formatDateTimeValue, type DateTime } from '../values/dateTime'
import { getInstant, type DateValue } from '../values/dateValue'
import { UTC_ZONE } from '../zones/zone'
import { formatInStartForm, type StartForm } from './eventTimes'

/** Every UTC offset in use is a multiple of this. */
const OFFSET_STEP_MS = 15 * MINUTE_MS
const MAX_OFFSET_MS = 14 * HOUR_MS
const MAX_DAILY_OCCURRENCE_COUNT = 24 * 60

/** Whether the rule can generate other times of day than that of DTSTART. */
export const hasTimeParts = ({ rrule }: EventSchedule): boolean =>
  rrule !== null && /HOUR|MINUTE|SECOND/.test(rrule)

/** Exchange writes a date as its local midnight in UTC, which east of Greenwich is a day early. */
const canBeEasternMidnight = (utcTime: number): boolean =>
  getLocalMidnight(utcTime + MAX_OFFSET_MS) > utcTime && utcTime % OFFSET_STEP_MS === 0

const getDay = (localTime: number, isUtc: boolean): number => {
  const day = getLocalMidnight(localTime)
  const isNextDay = isUtc && localTime - day > 12 * HOUR_MS && canBeEasternMidnight(localTime)
  return isNextDay ? day + DAY_MS : day
}

/** Returns the last instant at which the series may start. A date includes its whole day. */
export const alignUntil = (until: DateTime, { allDay, rules }: StartForm): number => {
  if (allDay) return getDay(until.localTime, until.isUtc)
  if (until.isUtc) return until.localTime
  return convertToInstant(until.localTime + (until.isDate ? DAY_MS - SECOND_MS : 0), rules)
}

export const formatUntil = (instant: number, form: { allDay: boolean }): string =>
  formatDateTimeValue(formatInStartForm(instant, form))

/** Returns the start that `value` denotes. In a timed series a date takes the time of DTSTART. */
export const alignStart = (value: DateValue, form: StartForm & { localStart: number }): number => {
  if (form.allDay) return getDay(value.localTime, value.zone === UTC_ZONE)
  if (!value.isDate) return getInstant(value, form.rules)
  const timeOfDay = form.localStart - getLocalMidnight(form.localStart)
  return convertToInstant(value.localTime + timeOfDay, form.rules)
}

/**
 * Returns a function that lists the occurrence starts of `schedule` that an EXDATE or a
 * RECURRENCE-ID refers to. A date refers to every occurrence on that local day.
 */
export const createStartFinder = (schedule: FileSchedule): ((value: DateValue) => IsoDate[]) => {
  const rules = getScheduleRules(schedule)
  const getLocalTime = (value: IsoDate) => convertToLocalTime(parseIsoDate(value), rules)
  const form = { allDay: schedule.allDay, rules, localStart: getLocalTime(schedule.start) }
  const rDatesByDay = groupByKey(schedule.rDates, ({ start }) =>
    getLocalMidnight(getLocalTime(start)),
  )

  const listRuleOccurrences = (day: number) =>
    expandOccurrences(
      { ...schedule, exDates: [], rDates: [] },
      {
        from: convertToInstant(day, rules),
        to: convertToInstant(day + DAY_MS, rules),
        limit: MAX_DAILY_OCCURRENCE_COUNT,
      },
    ).occurrences

  const hasOccurrenceOn = (day: number) =>
    rDatesByDay.has(day) || listRuleOccurrences(day).length > 0

  // A UTC time is either a time on its own day, or the next day's midnight in an eastern zone.
  const findDayOfUtcTime = (utcTime: number) => {
    const likelyDay = getDay(utcTime, true)
    if (!canBeEasternMidnight(utcTime) || hasOccurrenceOn(likelyDay)) return likelyDay
    const utcDay = getLocalMidnight(utcTime)
    return [utcDay, utcDay + DAY_MS].find(hasOccurrenceOn) ?? likelyDay
  }

  const findStartsOnDay = (day: number) => {
    const rDates = rDatesByDay.get(day) ?? []
    return rDates.length === 0 && !hasTimeParts(schedule)
      ? [formatInStartForm(alignStart({ localTime: day, isDate: true, zone: null }, form), form)]
      : [...listRuleOccurrences(day), ...rDates].map(({ start }) => start)
  }

  return value => {
    const { localTime, isDate, zone } = value
    if (form.allDay) {
      return [formatIsoDay(zone === UTC_ZONE ? findDayOfUtcTime(localTime) : localTime)]
    }
    if (isDate) return findStartsOnDay(localTime)

    const start = formatIsoInstant(getInstant(value, rules))
    // Some producers write a date as its local midnight, although no occurrence starts then.
    const isLocalMidnight =
      localTime % DAY_MS === 0 && zone !== UTC_ZONE && (zone?.rules ?? rules) === rules
    if (!isLocalMidnight || hasTimeParts(schedule)) return [start]
    const dayStarts = findStartsOnDay(localTime)
    return dayStarts.length === 1 ? dayStarts : [start]
  }
}

export const sortDistinctDates = (dates: IsoDate[]): IsoDate[] => [...new Set(dates)].sort()
