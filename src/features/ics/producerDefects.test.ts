import { createCalendarText, createEventText } from '@test/factories/calendarText'
import { createTimeZoneText } from '@test/factories/timeZoneText'
import {
  listOccurrenceStarts,
  parseEvent,
  parseEvents,
  parseText,
} from '@test/support/parseCalendarText'

const START = 'DTSTART:20270301T090000Z'
const TWO_WEEKS = 'RRULE:FREQ=WEEKLY;COUNT=2'
const SECOND_WEEK_ID = 'RECURRENCE-ID:20270308T090000Z'

const parseSeries = (...events) =>
  parseEvents(...events.map(lines => createEventText('UID:class', ...lines)))

it.each(['Begin: 19:00', 'End: 22:00', 'Doors: from six'])(
  'keeps the unescaped line "%s" in its description',
  async line => {
    const event = await parseEvent('DESCRIPTION:Concert', line, START)

    expect(event.description).toBe(`Concert\n${line}`)
  },
)

it.each([
  'DTSTART;TZID=GMT+05:30;VALUE=DATE-TIME:20270301T143000',
  'DTSTART;TZID=GMT+05:30:2027-03-01T14:30:00',
  'DTSTART:TZID=Asia/Kolkata:20270301T143000',
  'DTSTART;TZID="India Standard Time:20270301T143000"',
])('reads %s', async line => {
  expect((await parseEvent(line)).start).toBe('2027-03-01T09:00:00Z')
})

it.each([
  ['PT1W', '2027-03-08T09:00:00Z'],
  ['P1H', '2027-03-01T10:00:00Z'],
  ['PT1.5H', '2027-03-01T10:30:00Z'],
  ['P0Y0M0DT1H30M0.000S', '2027-03-01T10:30:00Z'],
  ['P1M', null],
])('reads DURATION:%s as the end %s', async (duration, expectedEnd) => {
  expect((await parseEvent(START, `DURATION:${duration}`)).end).toBe(expectedEnd)
})

it('takes the month of a yearly BYMONTHDAY from DTSTART', async () => {
  const event = await parseEvent('DTSTART:20271002', 'RRULE:FREQ=YEARLY;BYMONTHDAY=2;COUNT=2')

  expect(listOccurrenceStarts(event)).toEqual(['2027-10-02', '2028-10-02'])
})

it.each([
  ['midnight in Auckland', '20270307T110000Z'],
  ['an afternoon', '20270308T150000Z'],
])('excludes an all-day occurrence by the UTC time of %s', async (_, exDate) => {
  const event = await parseEvent('DTSTART:20270301', TWO_WEEKS, `EXDATE:${exDate}`)

  expect(listOccurrenceStarts(event)).toEqual(['2027-03-01'])
})

it('excludes a timed occurrence by its local midnight', async () => {
  const event = await parseEvent(
    'DTSTART;TZID=Asia/Tokyo:20270301T180000',
    TWO_WEEKS,
    'EXDATE;TZID=Asia/Tokyo:20270308T000000',
  )

  expect(listOccurrenceStarts(event)).toEqual(['2027-03-01T09:00:00Z'])
})

it('keeps the original time for an override without DTSTART', async () => {
  const [, override] = await parseSeries(
    [START, 'DURATION:PT1H', TWO_WEEKS],
    [SECOND_WEEK_ID, 'LOCATION:Hall'],
  )

  expect(override).toMatchObject({ start: '2027-03-08T09:00:00Z', end: '2027-03-08T10:00:00Z' })
})

it('uses the last of two equal revisions of an override', async () => {
  const events = await parseSeries(
    [START, TWO_WEEKS],
    [SECOND_WEEK_ID, 'DTSTART:20270309T090000Z'],
    [SECOND_WEEK_ID, 'DTSTART:20270310T090000Z'],
  )

  expect(listOccurrenceStarts(...events)).toEqual(['2027-03-01T09:00:00Z', '2027-03-10T09:00:00Z'])
})

it('cancels an override that a later revision of its master excludes', async () => {
  const events = await parseSeries(
    [START, TWO_WEEKS],
    [SECOND_WEEK_ID, 'DTSTART:20270309T090000Z'],
    [START, TWO_WEEKS, 'SEQUENCE:1', 'EXDATE:20270308T090000Z'],
  )

  expect(listOccurrenceStarts(...events)).toEqual(['2027-03-01T09:00:00Z'])
})

it('reports undecodable octets in a quoted-printable value', async () => {
  const event = createEventText(START, 'SUMMARY;ENCODING=QUOTED-PRINTABLE:M=FCll')

  expect((await parseText(createCalendarText(event))).hasUndecodableText).toBe(true)
})

it('warns of a VTIMEZONE whose offset changes every second', async () => {
  const [event] = await parseEvents(
    createTimeZoneText('Office').replace('YEARLY', 'SECONDLY'),
    createEventText('DTSTART;TZID=Office:20270301T090000'),
  )

  expect(event.warnings).toEqual([expect.stringContaining('“Office” is unknown')])
})
