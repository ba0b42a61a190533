import { listOccurrenceStarts, parseEvent } from '@test/support/parseCalendarText'

import { WARNINGS } from '../messages'

const START = 'DTSTART;TZID=America/New_York:20270301T200000'
const ALL_DAY_START = 'DTSTART;VALUE=DATE:20270301'

it.each(['byday=WE,MO;interval=1;freq=weekly;', 'FREQ=WEEKLY\\;BYDAY=MO\\,WE'])(
  'makes the rule %s canonical',
  async rule => {
    expect((await parseEvent(START, `RRULE:${rule}`)).rrule).toBe('FREQ=WEEKLY;BYDAY=MO,WE')
  },
)

it.each([
  [START, '20270320T120000Z', '20270320T120000Z'],
  [START, '20270320T200000', '20270321T000000Z'],
  [START, '20270320', '20270321T035959Z'],
  [START, '99991231', '99991231T235959Z'],
  [ALL_DAY_START, '20270320', '20270320'],
  [ALL_DAY_START, '20270320T225959Z', '20270320'],
  [ALL_DAY_START, '20270320T230000Z', '20270321'],
])('normalises UNTIL for %s from %s to %s', async (startLine, until, expected) => {
  const event = await parseEvent(startLine, `RRULE:FREQ=DAILY;UNTIL=${until}`)

  expect(event.rrule).toBe(`FREQ=DAILY;UNTIL=${expected}`)
})

it.each([
  [START, ':20270303T010000Z', ['2027-03-03T01:00:00Z']],
  [START, ':20270302T200000', ['2027-03-03T01:00:00Z']],
  [START, ';TZID=Asia/Tokyo:20270303T100000', ['2027-03-03T01:00:00Z']],
  [
    START,
    ';VALUE=DATE:20270315,20270302,20270302,',
    ['2027-03-03T01:00:00Z', '2027-03-16T00:00:00Z'],
  ],
  [ALL_DAY_START, ';TZID=Pacific/Auckland:20270302T000000', ['2027-03-02']],
  [ALL_DAY_START, ':20270302T050000Z', ['2027-03-02']],
  [ALL_DAY_START, ':20270301T230000Z', ['2027-03-02']],
])('normalises for %s EXDATE%s', async (startLine, exDate, expected) => {
  expect((await parseEvent(startLine, 'RRULE:FREQ=DAILY', `EXDATE${exDate}`)).exDates).toEqual(
    expected,
  )
})

it('excludes every occurrence on the day of a DATE-valued EXDATE', async () => {
  const event = await parseEvent(
    START,
    'RRULE:FREQ=DAILY;BYHOUR=8,20',
    'RDATE:20270302T120000',
    'EXDATE:20270302',
  )

  expect(event.exDates).toEqual([
    '2027-03-02T13:00:00Z',
    '2027-03-02T17:00:00Z',
    '2027-03-03T01:00:00Z',
  ])
})

it.each([
  [':20270310T120000Z', '2027-03-10T12:00:00Z', '2027-03-10T13:00:00Z'],
  [';VALUE=DATE:20270320', '2027-03-21T00:00:00Z', '2027-03-21T01:00:00Z'],
  [';VALUE=PERIOD:20270310T120000Z/PT3H', '2027-03-10T12:00:00Z', '2027-03-10T15:00:00Z'],
  [
    ';TZID=Asia/Tokyo:20270310T120000/20270310T123000',
    '2027-03-10T03:00:00Z',
    '2027-03-10T03:30:00Z',
  ],
])('reads RDATE%s', async (rDate, start, end) => {
  expect((await parseEvent(START, 'DURATION:PT1H', `RDATE${rDate}`)).rDates).toEqual([
    { start, end },
  ])
})

it.each([
  [['RRULE:FREQ=FORTNIGHTLY'], WARNINGS.invalidRule],
  [['RRULE:RSCALE=CHINESE;FREQ=YEARLY'], WARNINGS.invalidRule],
  [['RRULE:FREQ=DAILY;UNTIL=June'], WARNINGS.invalidRule],
  [['RRULE:FREQ=DAILY', 'EXDATE:Easter'], WARNINGS.invalidExclusion],
  [['RDATE:Easter'], WARNINGS.invalidExtraDate],
])('warns about %j', async (lines, warning) => {
  expect((await parseEvent(START, ...lines)).warnings).toEqual([warning])
})

it('keeps the written time of day after a first occurrence in a DST gap', async () => {
  const event = await parseEvent(
    'DTSTART;TZID=America/New_York:20270314T023000',
    'RRULE:FREQ=DAILY;COUNT=2',
  )

  expect(listOccurrenceStarts(event)).toEqual(['2027-03-14T07:30:00Z', '2027-03-15T06:30:00Z'])
})

it('reads a series with a very old start', async () => {
  const event = await parseEvent('DTSTART:16040229', 'RRULE:FREQ=YEARLY;COUNT=2')

  expect(listOccurrenceStarts(event)).toEqual(['1604-02-29', '1608-02-29'])
})

describe('SKIP', () => {
  const readRule = async (day, rule) =>
    (await parseEvent(`DTSTART:${day}`, `RRULE:RSCALE=GREGORIAN;SKIP=FORWARD;${rule}`)).rrule

  it.each([
    ['20270128', 'FREQ=MONTHLY'],
    ['20270131', 'FREQ=YEARLY'],
    ['20270131', 'FREQ=DAILY;BYMONTHDAY=31'],
    ['20281231', 'FREQ=YEARLY;BYYEARDAY=366'],
  ])('is removed when it moves no day: from %s, %s', async (day, rule) => {
    expect(await readRule(day, rule)).toBe(rule)
  })

  it('states the day and month of DTSTART', async () => {
    expect(await readRule('20280229', 'FREQ=YEARLY')).toBe(
      'FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=29;RSCALE=GREGORIAN;SKIP=FORWARD',
    )
  })
})

describe('several RRULEs', () => {
  it('unites their dates', async () => {
    const event = await parseEvent(
      ALL_DAY_START,
      'RRULE:FREQ=WEEKLY;COUNT=2',
      'RRULE:FREQ=DAILY;COUNT=2',
    )

    expect(listOccurrenceStarts(event)).toEqual(['2027-03-01', '2027-03-02', '2027-03-08'])
  })

  it('collapses equivalent ones', async () => {
    const event = await parseEvent(START, 'RRULE:FREQ=DAILY', 'RRULE:FREQ=DAILY;INTERVAL=1')

    expect(event).toMatchObject({ rrule: 'FREQ=DAILY', rDates: [] })
  })

  it('keeps the endless one as the rule', async () => {
    const event = await parseEvent(START, 'RRULE:FREQ=DAILY;COUNT=2', 'RRULE:FREQ=YEARLY')

    expect(event).toMatchObject({ rrule: 'FREQ=YEARLY', warnings: [] })
  })

  it('leaves out those that follow 1,000 characters of rules', async () => {
    const yearDays = Array.from({ length: 300 }, (_, index) => index + 1)
    const event = await parseEvent(
      ALL_DAY_START,
      `RRULE:FREQ=YEARLY;BYYEARDAY=${yearDays}`,
      'RRULE:FREQ=DAILY;COUNT=2',
    )

    expect(event).toMatchObject({ rDates: [], warnings: [WARNINGS.invalidRule] })
  })

  it('warns when a second endless one is cut off', async () => {
    const event = await parseEvent(ALL_DAY_START, 'RRULE:FREQ=MONTHLY', 'RRULE:FREQ=WEEKLY')

    expect(event.warnings).toEqual([WARNINGS.shortenedSeries])
  })
})

describe('EXRULE', () => {
  it.each([
    ['TU,WE', ['2027-03-01', '2027-03-04']],
    ['MO,TH', ['2027-03-02', '2027-03-03']],
  ])('excludes the dates of BYDAY=%s', async (weekdays, expected) => {
    const event = await parseEvent(
      ALL_DAY_START,
      'RRULE:FREQ=DAILY;COUNT=4',
      `EXRULE:FREQ=WEEKLY;BYDAY=${weekdays}`,
    )

    expect(listOccurrenceStarts(event)).toEqual(expected)
  })

  it('ends an endless series at the last date that was checked', async () => {
    const event = await parseEvent(ALL_DAY_START, 'RRULE:FREQ=DAILY', 'EXRULE:FREQ=WEEKLY;BYDAY=SU')

    expect(event).toMatchObject({
      rrule: 'FREQ=DAILY;UNTIL=20291124',
      warnings: [WARNINGS.shortenedSeries],
    })
  })
})
