import { addDays } from 'date-fns/addDays'
import { lightFormat } from 'date-fns/lightFormat'
import { nextMonday } from 'date-fns/nextMonday'
import { createCalendarText, createEventText } from '@test/factories/calendarText'

/** Samples count days from next Monday, so that their events are always upcoming. */
export const getSampleDate = dayIndex => addDays(nextMonday(new Date()), dayIndex)

const formatSampleDay = dayIndex => lightFormat(getSampleDate(dayIndex), 'yyyyMMdd')

export const formatSampleTime = (dayIndex, time) =>
  `${formatSampleDay(dayIndex)}T${time.replace(':', '')}00`

const escapeText = text => text.replace(/[\\;,]/g, '\\$&').replace(/\n/g, '\\n')

const createTimeLines = ({ day, endDay = day, start, end, zone, endZone = zone }) => {
  if (!start) {
    return [
      `DTSTART;VALUE=DATE:${formatSampleDay(day)}`,
      `DTEND;VALUE=DATE:${formatSampleDay(endDay + 1)}`,
    ]
  }
  return [
    `DTSTART${zone ? `;TZID=${zone}` : ''}:${formatSampleTime(day, start)}`,
    `DTEND${endZone ? `;TZID=${endZone}` : ''}:${formatSampleTime(endDay, end)}`,
  ]
}

const createAlarmLines = minutesBefore => [
  'BEGIN:VALARM',
  'ACTION:DISPLAY',
  `TRIGGER:-PT${minutesBefore}M`,
  'END:VALARM',
]

export const createSampleEvent = event =>
  createEventText(
    `UID:${event.uid}@samples.example`,
    `SEQUENCE:${event.sequence ?? 0}`,
    `SUMMARY:${escapeText(event.title)}`,
    ...createTimeLines(event),
    ...(event.location ? [`LOCATION:${escapeText(event.location)}`] : []),
    ...(event.notes ? [`DESCRIPTION:${escapeText(event.notes)}`] : []),
    ...(event.lines ?? []),
    ...(event.alarms ?? []).flatMap(createAlarmLines),
  )

/** An event without `start` is all-day, and one without `zone` has floating times. */
export const createSampleText = (calendarName, events) =>
  createCalendarText(`X-WR-CALNAME:${calendarName}`, ...events.map(createSampleEvent))
