import { DAY_MS, formatIsoDay, formatIsoInstant, SECOND_MS } from '@/features/timeZone/isoDate'
import { getDeviceTimeZone } from '@/features/timeZone/zoneRules'
import type { EventSnapshot } from '@/types/snapshot'

import { serializeBasicDate } from '../nativeFormats'

/** A row of `CalendarContract.Events`, with its reminders and attendees. */
export interface EventRow {
  id: string
  calendarId: string
  title: string | null
  description: string | null
  eventLocation: string | null
  dtstart: number
  dtend: number | null
  duration: string | null
  allDay: boolean
  eventTimezone: string
  eventEndTimezone: string | null
  rrule: string | null
  exdate: string | null
  isBusy: boolean
  isCanceled: boolean
  originalId: string | null
  originalInstanceTime: number | null
  reminderMinutes: number[]
  guestEmails?: string[]
}

export const DEFAULT_COLUMNS = {
  title: null,
  description: null,
  eventLocation: null,
  dtend: null,
  duration: null,
  allDay: false,
  eventEndTimezone: null,
  rrule: null,
  exdate: null,
  isBusy: true,
  isCanceled: false,
  originalId: null,
  originalInstanceTime: null,
  reminderMinutes: [],
}

const getEnd = ({ dtstart, dtend, duration, allDay }: EventRow): number => {
  if (dtend !== null) return dtend
  const match = (allDay ? /^P(\d+)D$/ : /^PT?(\d+)S$/).exec(duration)
  if (!match) throw new Error(`DURATION ${duration} is invalid when ALL_DAY is ${allDay}`)
  return dtstart + Number(match[1]) * (allDay ? DAY_MS : SECOND_MS)
}

const listExcludedInstants = ({ exdate }: EventRow): number[] =>
  (exdate?.split(',') ?? []).map(value =>
    Date.parse(value.replace(/^(\d{4})(\d\d)(\d\dT\d\d)(\d\d)(\d\dZ)$/, '$1-$2-$3:$4:$5')),
  )

/** Throws for a row that the provider refuses, or that it would display on the wrong dates. */
export const validateRow = (row: EventRow) => {
  if (row.dtstart === undefined) throw new Error('DTSTART cannot be empty')
  if ((row.dtend === null) === (row.duration === null)) {
    throw new Error('An event requires exactly one of DTEND and DURATION')
  }
  if ((row.rrule === null) !== (row.duration === null)) {
    throw new Error('RRULE and DURATION must be set together')
  }
  if (getEnd(row) < row.dtstart) throw new Error('DTEND precedes DTSTART')

  const instants = [row.dtstart, getEnd(row), ...listExcludedInstants(row)]
  if (instants.some(Number.isNaN)) throw new Error(`EXDATE ${row.exdate} is invalid`)
  if (
    row.allDay &&
    (row.eventTimezone !== 'UTC' || instants.some(instant => instant % DAY_MS !== 0))
  ) {
    throw new Error('An all-day event requires UTC midnights and EVENT_TIMEZONE UTC')
  }
}

/** Returns the rule that the provider evaluates: it ignores the parts that it does not implement. */
const getEffectiveRule = ({ rrule, dtstart }: EventRow): string => {
  const supportsSetPosition = /FREQ=MONTHLY/.test(rrule) && /BYDAY=[A-Z,]+(;|$)/.test(rrule)
  const ignoredParts = supportsSetPosition
    ? /;BY(WEEKNO|YEARDAY)=[^;]*/g
    : /;BY(WEEKNO|YEARDAY|SETPOS)=[^;]*/g
  const rule = rrule.replace(ignoredParts, '')
  const staysInStartMonth = /FREQ=YEARLY.*BY(MONTH)?DAY=/.test(rule) && !rule.includes('BYMONTH=')
  return staysInStartMonth ? `${rule};BYMONTH=${new Date(dtstart).getUTCMonth() + 1}` : rule
}

/** Returns what the calendar app shows. A URL is part of the notes. */
export const convertRowToSnapshot = (row: EventRow, exceptionRows: EventRow[]): EventSnapshot => {
  const formatDate = row.allDay ? formatIsoDay : formatIsoInstant
  const excludedInstants = [
    ...listExcludedInstants(row),
    ...exceptionRows.map(exception => exception.originalInstanceTime),
  ]
  const end = getEnd(row)
  return {
    title: row.title ?? '',
    start: formatDate(row.dtstart),
    end: end === row.dtstart ? null : formatDate(end),
    allDay: row.allDay,
    timeZone: row.allDay ? null : row.eventTimezone,
    location: row.eventLocation || null,
    notes: row.description || null,
    url: null,
    rrule: row.rrule && getEffectiveRule(row),
    exDates: row.rrule ? [...new Set(excludedInstants.map(formatDate))].sort() : [],
    alarms: [...row.reminderMinutes].sort((left, right) => left - right),
  }
}

/** Returns the columns that a calendar app writes for `snapshot`. */
export const convertSnapshotToColumns = (snapshot: EventSnapshot): Partial<EventRow> => {
  const { allDay, rrule } = snapshot
  const dtstart = Date.parse(snapshot.start)
  const dtend = Date.parse(snapshot.end ?? snapshot.start)
  const duration = allDay
    ? `P${(dtend - dtstart) / DAY_MS}D`
    : `PT${(dtend - dtstart) / SECOND_MS}S`
  return {
    title: snapshot.title,
    description: [snapshot.notes, snapshot.url].filter(Boolean).join('\n\n') || null,
    eventLocation: snapshot.location,
    dtstart,
    dtend: rrule ? null : dtend,
    duration: rrule ? duration : null,
    allDay,
    eventTimezone: allDay ? 'UTC' : (snapshot.timeZone ?? getDeviceTimeZone()),
    rrule,
    exdate:
      snapshot.exDates.map(exDate => serializeBasicDate(Date.parse(exDate))).join(',') || null,
    reminderMinutes: snapshot.alarms,
  }
}
