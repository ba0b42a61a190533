import { DAY_MS, formatIsoDay, formatIsoInstant } from '@/features/timeZone/isoDate'
import { getZoneRules } from '@/features/timeZone/zoneRules'
import type { IsoDate, TimeZoneRules } from '@/types/event'

import { WARNINGS } from '../messages'
import { getProperty, type Component } from '../syntax/component'
import { getInstant, readDateValue, type DateValue } from '../values/dateValue'
import { addDuration, parseDuration } from '../values/duration'
import { UTC_ZONE } from '../zones/zone'
import type { EventContext } from './eventDraft'

/** How the starts of a series are expressed; its other dates are converted to this form. */
export interface StartForm {
  allDay: boolean
  /** UTC for an all-day event. */
  rules: TimeZoneRules
}

/** Epoch milliseconds. An all-day date is UTC midnight. */
export interface EventTimes extends StartForm {
  start: number
  end: number | null
  /** DTSTART as written, which can be a time that a DST gap skips. */
  localStart: number
  nominalDayCount: number | undefined
}

export const formatInStartForm = (instant: number, { allDay }: { allDay: boolean }): IsoDate =>
  allDay ? formatIsoDay(instant) : formatIsoInstant(instant)

/** RFC 5545 §3.6.1: DTEND is exclusive, and an all-day event lasts at least one day. */
export const getAllDayEnd = (start: number, end: number | null): number =>
  Math.max(Math.ceil((end ?? start) / DAY_MS) * DAY_MS, start + DAY_MS)

const readStatedEnd = (
  component: Component,
  { start, allDay, rules }: EventTimes,
  context: EventContext,
): { instant: number; dayCount?: number } | null => {
  const endLine = getProperty(component, 'DTEND')
  const endValue = readDateValue(endLine, context.resolveZone)
  if (endValue) return { instant: allDay ? endValue.localTime : getInstant(endValue, rules) }

  const durationLine = getProperty(component, 'DURATION')
  const duration = durationLine && parseDuration(durationLine.value)
  if (duration) return { instant: addDuration(start, duration, rules), dayCount: duration.dayCount }

  if (endLine || durationLine) context.addWarning(WARNINGS.invalidEnd)
  return null
}

export const readEventTimes = (
  component: Component,
  startValue: DateValue,
  context: EventContext,
): EventTimes => {
  const allDay = startValue.isDate
  const rules = allDay ? UTC_ZONE.rules : (startValue.zone?.rules ?? getZoneRules(null))
  const start = getInstant(startValue, rules)
  const times: EventTimes = {
    allDay,
    rules,
    start,
    end: null,
    localStart: startValue.localTime,
    nominalDayCount: undefined,
  }

  const statedEnd = readStatedEnd(component, times, context)
  if (statedEnd && statedEnd.instant < start) {
    context.addWarning(WARNINGS.endBeforeStart)
  } else if (statedEnd) {
    times.end = statedEnd.instant
    if (!allDay && statedEnd.dayCount) times.nominalDayCount = statedEnd.dayCount
  }
  if (allDay) times.end = getAllDayEnd(start, times.end)
  return times
}
