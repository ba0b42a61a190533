import { createSampleText, formatSampleTime } from './sampleText'

const TERM_DAY_COUNT = 82
const READING_WEEK_DAY = 42

const COURSES = [
  ['Linear algebra', 0, '08:15', '09:45', 'Room 101'],
  ['Academic writing', 0, '13:00', '14:30', 'Library, seminar room'],
  ['Mechanics tutorial', 1, '10:15', '11:45', 'Room 102'],
  ['Chemistry lab', 2, '14:00', '17:00', 'Lab 3'],
  ['Statistics', 3, '09:00', '10:30', 'Lecture hall B'],
  ['Spanish for beginners', 4, '11:00', '12:30', 'Language centre'],
]

const createCourse = ([title, day, start, end, location]) => ({
  uid: `course-${title.toLowerCase().replaceAll(' ', '-')}`,
  title,
  day,
  start,
  end,
  location,
  lines: [
    `RRULE:FREQ=WEEKLY;UNTIL=${formatSampleTime(TERM_DAY_COUNT, '00:00')}`,
    `EXDATE:${formatSampleTime(READING_WEEK_DAY + day, start)}`,
  ],
})

export const createTimetableText = () =>
  createSampleText('Spring timetable', [
    ...COURSES.map(createCourse),
    {
      uid: 'course-statistics',
      title: 'Statistics',
      day: 11,
      start: '14:00',
      end: '15:30',
      location: 'Lecture hall A',
      lines: [`RECURRENCE-ID:${formatSampleTime(10, '09:00')}`],
    },
    { uid: 'term-library-tour', title: 'Library tour', day: 1, start: '15:00', end: '15:45' },
    {
      uid: 'term-reading-week',
      title: 'Reading week',
      day: READING_WEEK_DAY,
      endDay: READING_WEEK_DAY + 4,
    },
    {
      uid: 'term-statistics-exam',
      title: 'Statistics exam',
      day: 87,
      start: '09:00',
      end: '12:00',
      location: 'Sports hall',
      alarms: [60, 1440],
    },
  ])
