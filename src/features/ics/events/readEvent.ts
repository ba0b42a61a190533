import { formatIsoDay, formatIsoInstant } from '@/features/timeZone/isoDate'
import { getZoneRules } from '@/features/timeZone/zoneRules'
import type { DroppedEvent, IsoDate } from '@/types/event'

import { DROP_REASONS, WARNINGS } from '../messages'
import { getKeyword, getProperty, type Component } from '../syntax/component'
import { copyTrimmedText } from '../syntax/copyTrimmedText'
import { getRange } from '../syntax/parameters'
import { getInstant, readDateValue, type DateValue } from '../values/dateValue'
import { readText } from '../values/text'
import type { ZoneResolver } from '../zones/zone'
import { readAlarms } from './alarms'
import type { EventContext, EventDraft } from './eventDraft'
import { readEventTimes, type EventTimes } from './eventTimes'
import type { ParticipantReader } from './participants'
import { createSingleSchedule, readSchedule } from './readSchedule'

/** What a VEVENT takes from its VCALENDAR. */
interface CalendarContext {
  resolveZone: ZoneResolver
  participants: ParticipantReader
  /** METHOD is CANCEL (RFC 5546 §3.2.5). */
  isCancellation: boolean
}

const CANCELLED_STATUSES = ['CANCELLED', 'CANCELED']
const PRIVATE_CLASSES = ['PRIVATE', 'CONFIDENTIAL']
/** Each date of an event can name another unknown zone. */
const MAX_WARNING_COUNT = 10

const createEventContext = (calendar: CalendarContext, warnings: string[]): EventContext => {
  const addWarning = (warning: string) => {
    if (warnings.length < MAX_WARNING_COUNT && !warnings.includes(warning)) warnings.push(warning)
  }
  const resolveZone: ZoneResolver = tzid => {
    const zone = calendar.resolveZone(tzid)
    if (zone.warning) addWarning(zone.warning)
    return zone
  }
  return { addWarning, resolveZone }
}

const readSequence = (component: Component): number => {
  const sequence = Number(getProperty(component, 'SEQUENCE')?.value)
  return Number.isSafeInteger(sequence) && sequence > 0 ? sequence : 0
}

const formatRecurrenceId = (value: DateValue, times: EventTimes): IsoDate =>
  value.isDate
    ? formatIsoDay(value.localTime)
    : formatIsoInstant(getInstant(value, times.allDay ? getZoneRules(null) : times.rules))

/** Reads one VEVENT (RFC 5545 §3.6.1). An event without a usable start is dropped. */
export const readEvent = (
  component: Component,
  calendar: CalendarContext,
): EventDraft | DroppedEvent => {
  const warnings: string[] = []
  const context = createEventContext(calendar, warnings)
  const uid = readText(component, 'UID') ?? ''
  const title = readText(component, 'SUMMARY') ?? ''
  const isCancelled =
    calendar.isCancellation || CANCELLED_STATUSES.includes(getKeyword(component, 'STATUS'))

  const recurrenceIdLine = getProperty(component, 'RECURRENCE-ID')
  const recurrenceId = readDateValue(recurrenceIdLine, context.resolveZone)
  // Without its RECURRENCE-ID, an override would replace or cancel the whole series.
  if (recurrenceIdLine && !recurrenceId) return { title, reason: DROP_REASONS.invalidRecurrenceId }
  const isThisAndFuture =
    recurrenceIdLine !== undefined && getRange(recurrenceIdLine) === 'THISANDFUTURE'

  // RFC 5546 §3.2.5: a cancellation identifies its event by UID, and may omit DTSTART.
  // An override without DTSTART leaves its occurrence at the original time.
  const startLine = getProperty(component, 'DTSTART')
  const timestampLine = getProperty(component, 'DTSTAMP')
  const isUndated = !startLine && (isCancelled || recurrenceId !== null) && uid !== ''
  const start = isUndated
    ? (recurrenceId ?? readDateValue(timestampLine, context.resolveZone))
    : readDateValue(startLine, context.resolveZone)
  if (!start) {
    return { title, reason: startLine ? DROP_REASONS.invalidStart : DROP_REASONS.missingStart }
  }
  if (isUndated && !recurrenceId) context.addWarning(WARNINGS.undatedCancellation)

  const times = readEventTimes(component, start, context)
  // iCloud and others copy the rule of a series into the overrides of its single occurrences.
  const schedule =
    recurrenceId && !isThisAndFuture
      ? createSingleSchedule(times, start.zone)
      : readSchedule(component, times, start.zone, context)

  return {
    event: {
      uid,
      recurrenceId: recurrenceId && formatRecurrenceId(recurrenceId, times),
      title,
      start: schedule.start,
      end: schedule.end,
      allDay: schedule.allDay,
      timeZone: schedule.timeZone,
      customTimeZone: schedule.customTimeZone,
      rrule: schedule.rrule,
      exDates: schedule.exDates,
      rDates: schedule.rDates,
      nominalDayCount: schedule.nominalDayCount,
      location: readText(component, 'LOCATION'),
      description: readText(component, 'DESCRIPTION') ?? readText(component, 'X-ALT-DESC'),
      url: readText(component, 'URL'),
      organizer: calendar.participants.readOrganizer(component),
      attendees: calendar.participants.readAttendees(component),
      alarms: readAlarms(component, times, calendar.resolveZone),
      status: isCancelled ? 'cancelled' : 'confirmed',
      sequence: readSequence(component),
      isPrivate: PRIVATE_CLASSES.includes(getKeyword(component, 'CLASS')),
      warnings,
    },
    zone: start.zone,
    recurrenceId,
    isThisAndFuture,
    isUndated,
    timestamp: copyTrimmedText(timestampLine?.value ?? ''),
  }
}
