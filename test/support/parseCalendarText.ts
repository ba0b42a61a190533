import { parseCalendar } from '@/features/ics/parseCalendar'
import { expandOccurrences } from '@/features/recurrence/expandOccurrences'
import { createTimeSlicer } from '@/features/scheduling/timeSlicer'
import { createCalendarText, createEventText } from '@test/factories/calendarText'

export const parseText = text => parseCalendar(text, { slicer: createTimeSlicer() })

/** Parses a VCALENDAR with the given content lines and components, and returns its events. */
export const parseEvents = async (...lines) =>
  (await parseText(createCalendarText(...lines))).events

/** Parses one VEVENT with the given content lines. */
export const parseEvent = async (...lines) => (await parseEvents(createEventText(...lines)))[0]

/** Returns the sorted starts of the first 20 occurrences of each event that is not cancelled. */
export const listOccurrenceStarts = (...events) =>
  events
    .filter(event => event.status !== 'cancelled')
    .flatMap(event => expandOccurrences(event, { limit: 20 }).occurrences)
    .map(occurrence => occurrence.start)
    .sort()
