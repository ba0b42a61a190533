import { createDamagedText } from './damaged'
import { createFixturesText, createRevisedFixturesText } from './fixtures'
import { createLayoutExtremesText } from './layoutExtremes'
import { createSpamText } from './spam'
import { createTimetableText } from './timetable'
import { createTripText } from './trip'
import { createWorkCalendarText } from './workCalendar'

export const SAMPLE_FILES = [
  { label: 'Trip', fileName: 'lisbon-trip.ics', createText: createTripText },
  { label: 'Timetable', fileName: 'spring-timetable.ics', createText: createTimetableText },
  { label: 'Fixtures', fileName: 'u12-spring-fixtures.ics', createText: createFixturesText },
  {
    label: 'Fixtures, revised',
    fileName: 'u12-spring-fixtures.ics',
    createText: createRevisedFixturesText,
  },
  { label: 'Spam', fileName: 'webinar-series.ics', createText: createSpamText },
  {
    label: '800 events',
    fileName: 'old-work-calendar.ics',
    createText: () => createWorkCalendarText(800),
  },
  {
    label: '5,000 events',
    fileName: 'full-export.ics',
    createText: () => createWorkCalendarText(5000),
  },
  { label: 'Damaged', fileName: 'school-dates.ics', createText: createDamagedText },
  {
    label: 'Long text',
    fileName: 'international-conference-programme-final-version-with-all-workshops (2).ics',
    createText: createLayoutExtremesText,
  },
]
