import { createSampleText } from './sampleText'

const PEOPLE_LINES = [
  'ORGANIZER;CN=Club office:mailto:office@rovers.example',
  'ATTENDEE;CN=Team coach;PARTSTAT=ACCEPTED:mailto:coach@rovers.example',
  'ATTENDEE;CN=Referee;PARTSTAT=NEEDS-ACTION:mailto:referee@league.example',
]

const createMatch = (title, day, location) => ({
  uid: `u12-${title.toLowerCase().replaceAll(' ', '-')}`,
  title,
  day,
  start: '09:00',
  end: '10:30',
  location,
  notes: 'Arrive 30 minutes early. Directions: https://rovers.example/grounds',
  lines: PEOPLE_LINES,
  alarms: [15],
})

const ORIGINAL_EVENTS = [
  createMatch('Rovers v Northside', 5, 'Northside Ground'),
  { uid: 'u12-club-open-day', title: 'Club open day', day: 5, location: 'Clubhouse' },
  {
    uid: 'u12-weekly-training',
    title: 'Training',
    day: 8,
    start: '17:30',
    end: '18:45',
    location: 'Sports hall',
    lines: ['RRULE:FREQ=WEEKLY;COUNT=10', ...PEOPLE_LINES],
    alarms: [15],
  },
  createMatch('Eastfield v Rovers', 12, 'Eastfield School'),
  { uid: 'u12-parents-meeting', title: 'Parents’ meeting', day: 12, start: '12:00', end: '13:00' },
  createMatch('Rovers v Lakeside', 19, 'Riverside Park, pitch 1'),
  createMatch('Rovers v Hillcrest', 26, 'Riverside Park, pitch 1'),
  createMatch('Westgate v Rovers', 33, 'Westgate Fields'),
  createMatch('Rovers v Old Mill', 40, 'Riverside Park, pitch 1'),
]

const CHANGES_BY_TITLE = {
  'Rovers v Northside': {
    sequence: 1,
    start: '10:30',
    end: '12:00',
    location: 'Riverside Park, pitch 2',
  },
  'Rovers v Hillcrest': { sequence: 1, start: '11:00', end: '12:30' },
  'Rovers v Lakeside': { sequence: 1, lines: ['STATUS:CANCELLED'] },
}

const REVISED_EVENTS = [
  ...ORIGINAL_EVENTS.filter(event => event.title !== 'Westgate v Rovers').map(event => ({
    ...event,
    ...CHANGES_BY_TITLE[event.title],
  })),
  createMatch('Cup round', 20, 'County Ground'),
  createMatch('Harbour v Rovers', 47, 'Harbour Road'),
  { uid: 'u12-team-photo', title: 'Team photo', day: 47, start: '11:00', end: '11:30' },
]

export const createFixturesText = () => createSampleText('U12 spring fixtures', ORIGINAL_EVENTS)

/** Two matches moved, one cancelled, one dropped and three new events. */
export const createRevisedFixturesText = () =>
  createSampleText('U12 spring fixtures', REVISED_EVENTS)
