import { formatIsoInstant } from '@/features/timeZone/isoDate'
import { createComponentText } from '@test/factories/calendarText'
import { createFileEvent } from '@test/factories/events'
import { parseEvent } from '@test/support/parseCalendarText'

import { WARNINGS } from '../messages'

const START = 'DTSTART;TZID=Europe/London:20270327T090000'
const ALL_DAY_START = 'DTSTART;VALUE=DATE:20270327'

const createAlarmText = (...lines) => createComponentText('VALARM', lines)

it('reads the descriptive properties', async () => {
  const event = await parseEvent(
    'UID:match-7@club.example',
    'SUMMARY: Rovers v Northside ',
    'DTSTART;TZID=Europe/London:20270306T090000',
    'DTEND;TZID=Europe/London:20270306T103000',
    'LOCATION:Pitch 2\\, Riverside',
    'DESCRIPTION:Bring boots',
    'URL:https://club.example/7',
    'SEQUENCE:3',
    'CLASS:CONFIDENTIAL',
  )

  expect(event).toEqual(
    createFileEvent({
      location: 'Pitch 2, Riverside',
      description: 'Bring boots',
      url: 'https://club.example/7',
      sequence: 3,
      isPrivate: true,
    }),
  )
})

it('uses X-ALT-DESC when there is no description', async () => {
  expect((await parseEvent(START, 'X-ALT-DESC;FMTTYPE=text/html:<p>Gate 4</p>')).description).toBe(
    '<p>Gate 4</p>',
  )
})

it('reads a floating time in the device zone', async () => {
  const start = formatIsoInstant(new Date(2027, 6, 6, 9).getTime())

  expect(await parseEvent('DTSTART:20270706T090000')).toMatchObject({ start, timeZone: null })
})

it.each([
  ALL_DAY_START,
  'DTSTART:20270327',
  'DTSTART;TZID=Asia/Tokyo:20270327',
  `${ALL_DAY_START}T000000Z`,
])('reads %s as an all-day start', async line => {
  expect(await parseEvent(line)).toMatchObject({
    start: '2027-03-27',
    allDay: true,
    timeZone: null,
  })
})

describe('end', () => {
  it.each([
    [START, '', null],
    [START, 'DTEND:', null],
    [START, 'DTEND;TZID=America/New_York:20270327T080000', '2027-03-27T12:00:00Z'],
    [START, 'DTEND:20270328T090000', '2027-03-28T08:00:00Z'],
    [START, 'DURATION:P1D', '2027-03-28T08:00:00Z'],
    [START, 'DURATION:PT24H', '2027-03-28T09:00:00Z'],
    [ALL_DAY_START, '', '2027-03-28'],
    [ALL_DAY_START, 'DTEND:20270327', '2027-03-28'],
    [ALL_DAY_START, 'DTEND:20270330', '2027-03-30'],
    [ALL_DAY_START, 'DTEND:20270328T235959', '2027-03-29'],
    [ALL_DAY_START, 'DURATION:P1W', '2027-04-03'],
  ])('of %s with %j is %s', async (startLine, endLine, end) => {
    expect(await parseEvent(startLine, endLine)).toMatchObject({ end, warnings: [] })
  })

  it.each([
    [START, 'DTEND:20270327T080000Z', null, WARNINGS.endBeforeStart],
    [START, 'DURATION:-PT1H', null, WARNINGS.endBeforeStart],
    [ALL_DAY_START, 'DTEND:20270301', '2027-03-28', WARNINGS.endBeforeStart],
    [START, 'DTEND:noon', null, WARNINGS.invalidEnd],
    [START, 'DURATION:P1M', null, WARNINGS.invalidEnd],
  ])('of %s with %j is ignored with a warning', async (startLine, endLine, end, warning) => {
    expect(await parseEvent(startLine, endLine)).toMatchObject({ end, warnings: [warning] })
  })
})

describe('alarms', () => {
  it.each([
    ['TRIGGER:-PT15M', 15],
    ['TRIGGER:-P1DT2H', 1560],
    ['TRIGGER:-PT0S', 0],
    ['TRIGGER:PT5M', -5],
    ['TRIGGER;RELATED=END:-PT10M', -50],
    ['TRIGGER;VALUE=DATE-TIME:20270327T070000Z', 120],
  ])('reads %s as %i minutes before the start', async (trigger, minutesBefore) => {
    const event = await parseEvent(START, 'DURATION:PT1H', createAlarmText(trigger))

    expect(event.alarms).toEqual([{ minutesBefore }])
  })

  it('measures an absolute trigger of an all-day event from midnight on the device', async () => {
    const trigger = `TRIGGER:${new Date(2027, 2, 26, 18).toISOString()}`

    expect((await parseEvent(ALL_DAY_START, createAlarmText(trigger))).alarms).toEqual([
      { minutesBefore: 360 },
    ])
  })

  it('collapses alarms at the same time', async () => {
    const event = await parseEvent(
      START,
      createAlarmText('TRIGGER:-PT1H'),
      createAlarmText('TRIGGER:-PT60M'),
    )

    expect(event.alarms).toEqual([{ minutesBefore: 60 }])
  })

  it('ignores an alarm with ACTION:NONE', async () => {
    const event = await parseEvent(
      START,
      createAlarmText('ACTION:NONE', 'TRIGGER:19760401T005545Z'),
    )

    expect(event.alarms).toEqual([])
  })
})

describe('participants', () => {
  it.each([
    [
      ';CN="Coach, U12";partstat=accepted:MAILTO:coach@example.com',
      'Coach, U12',
      'coach@example.com',
      'ACCEPTED',
    ],
    [':mailto:coach@example.com', '', 'coach@example.com', 'NEEDS-ACTION'],
    [
      ";CN=The ^'Gaffer^';EMAIL=coach@example.com:urn:uuid:7",
      'The "Gaffer"',
      'coach@example.com',
      'NEEDS-ACTION',
    ],
  ])('reads ATTENDEE%s', async (line, name, email, status) => {
    expect((await parseEvent(START, `ATTENDEE${line}`)).attendees).toEqual([
      { name, email, status },
    ])
  })

  it.each([
    [';CN=Club office:mailto:office@example.com', 'Club office (office@example.com)'],
    [':mailto:office@example.com', 'office@example.com'],
    [';CN=Club office:invalid:nomail', 'Club office'],
  ])('reads ORGANIZER%s', async (line, expected) => {
    expect((await parseEvent(START, `ORGANIZER${line}`)).organizer).toBe(expected)
  })
})
