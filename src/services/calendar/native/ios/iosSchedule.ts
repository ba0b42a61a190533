import { createOccurrenceBuilder, expandOccurrences } from '@/features/recurrence/expandOccurrences'
import {
  DAY_MS,
  formatIsoDay,
  formatIsoInstant,
  parseIsoDate,
  SECOND_MS,
} from '@/features/timeZone/isoDate'
import { convertToLocalTime, getDeviceDay, getDeviceInstant } from '@/features/timeZone/localTime'
import { getScheduleRules } from '@/features/timeZone/zoneRules'
import type { IsoDate, Occurrence } from '@/types/event'
import type { EventSnapshot } from '@/types/snapshot'

import type { NativeEvent, NativeEventDetails } from '../NativeCalendarModule'
import { formatNativeDate, getZoneToWrite } from '../nativeValues'
import type { EventTime, FieldPredicate } from '../PlatformMapping'
import { buildIosRule, readIosRule } from './iosRule'

/** Returns the instances from the start through the first that is not excluded, if there is one. */
const listLeadingInstances = (snapshot: EventSnapshot): Occurrence[] => {
  if (!snapshot.exDates.includes(snapshot.start)) return [snapshot]

  const excludedStarts = new Set(snapshot.exDates)
  const { occurrences } = expandOccurrences(
    { ...snapshot, exDates: [] },
    { limit: excludedStarts.size + 1 },
  )
  return occurrences.slice(0, occurrences.findIndex(({ start }) => !excludedStarts.has(start)) + 1)
}

// An instance in a DST gap has a later local time, which a series starting there would repeat.
const hasSeriesTimeOfDay = (snapshot: EventSnapshot, start: IsoDate) => {
  const getLocalTime = (value: IsoDate) =>
    convertToLocalTime(parseIsoDate(value), getScheduleRules(snapshot))
  return (getLocalTime(start) - getLocalTime(snapshot.start)) % DAY_MS === 0
}

/**
 * Returns the series as EventKit stores it: from the first occurrence that is not excluded, with
 * COUNT reduced to match. Null when EventKit cannot express it.
 */
export const buildIosSeries = (snapshot: EventSnapshot) => {
  const rule = buildIosRule(snapshot)
  if (!rule) return null
  const leadingInstances = listLeadingInstances(snapshot)
  const skippedCount = leadingInstances.length - 1
  const firstOccurrence = leadingInstances[skippedCount]
  if (!firstOccurrence || !hasSeriesTimeOfDay(snapshot, firstOccurrence.start)) return null

  return {
    firstOccurrence,
    rule: rule.occurrence ? { ...rule, occurrence: rule.occurrence - skippedCount } : rule,
  }
}

// An all-day event lasts from local midnight through 23:59:59 on its last day.
const buildDates = ({ start, end }: Occurrence, allDay: boolean): NativeEventDetails => ({
  startDate: formatNativeDate(getDeviceInstant(start)),
  endDate: formatNativeDate(getDeviceInstant(end ?? start) - (allDay ? SECOND_MS : 0)),
  allDay,
})

export const buildIosSchedule = (
  snapshot: EventSnapshot,
  shouldWrite: FieldPredicate,
): NativeEventDetails => {
  const timeZone = snapshot.allDay ? null : getZoneToWrite(snapshot, shouldWrite)
  const zoneDetails = timeZone === null ? {} : { timeZone }
  if (snapshot.rrule === null) {
    return { ...buildDates(snapshot, snapshot.allDay), ...zoneDetails, recurrenceRule: {} }
  }

  const series = buildIosSeries(snapshot)
  if (!series) throw new Error(`EventKit cannot store rrule ${snapshot.rrule} with its exDates`)
  return {
    ...buildDates(series.firstOccurrence, snapshot.allDay),
    ...zoneDetails,
    recurrenceRule: series.rule,
  }
}

export const readIosTime = ({ startDate, endDate, allDay }: NativeEvent): EventTime => {
  const start = Date.parse(startDate)
  const end = Date.parse(endDate)
  if (!allDay) return { start: formatIsoInstant(start), end: formatIsoInstant(end), allDay }

  // The end is 23:59:59 on the last day or, for some accounts, the midnight after it.
  const lastDay = getDeviceDay(formatIsoInstant(Math.max(start, end - SECOND_MS)))
  return {
    start: getDeviceDay(formatIsoInstant(start)),
    end: formatIsoDay(parseIsoDate(lastDay) + DAY_MS),
    allDay,
  }
}

/** Reverses the advance of `buildIosSeries`. EventKit does not return exclusions. */
export const readIosSchedule = (event: NativeEvent, known: EventSnapshot) => {
  const time = readIosTime(event)
  if (!event.recurrence) return { ...time, rrule: null, exDates: [] }

  const startIndex = listLeadingInstances(known).findIndex(({ start }) => start === time.start)
  const seriesStart = startIndex === -1 ? time.start : known.start
  return {
    ...time,
    ...createOccurrenceBuilder({ ...known, ...time })(parseIsoDate(seriesStart)),
    rrule: readIosRule(event, known, Math.max(startIndex, 0)),
    exDates: known.exDates,
  }
}
