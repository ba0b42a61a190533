import { createFileEvent } from '@test/factories/events'

import { expandOccurrences } from './expandOccurrences'

const NEW_YORK = 'America/New_York'
const ALL_DAY = { start: '2027-03-06', end: '2027-03-08', allDay: true, timeZone: null }

const expandEvent = (overrides, options = {}) =>
  expandOccurrences(createFileEvent(overrides), { limit: 10, ...options })

const listStarts = (overrides, options = {}) =>
  expandEvent(overrides, options).occurrences.map(({ start }) => start)

describe('expandOccurrences', () => {
  it('gives a single event one occurrence', () => {
    expect(expandEvent({})).toEqual({
      occurrences: [{ start: '2027-03-06T09:00:00Z', end: '2027-03-06T10:30:00Z' }],
      isTruncated: false,
    })
  })

  it('omits a single event that starts at `to`', () => {
    expect(listStarts({}, { to: Date.parse('2027-03-06T09:00:00Z') })).toEqual([])
  })

  it('applies the range to instants, not to local times', () => {
    const [from, to] = ['2027-03-08T09:00:00Z', '2027-03-09T09:00:00Z'].map(Date.parse)

    expect(listStarts({ rrule: 'FREQ=DAILY', timeZone: NEW_YORK }, { from, to })).toEqual([
      '2027-03-08T09:00:00Z',
    ])
  })

  it.each([
    [3, false],
    [2, true],
  ])('with 3 occurrences and limit %i, sets isTruncated to %s', (limit, isTruncated) => {
    const expansion = expandEvent({ rrule: 'FREQ=DAILY;COUNT=3' }, { limit })

    expect([expansion.occurrences.length, expansion.isTruncated]).toEqual([limit, isTruncated])
  })

  it('applies COUNT before exclusions', () => {
    expect(listStarts({ rrule: 'FREQ=DAILY;COUNT=2', exDates: ['2027-03-06T09:00:00Z'] })).toEqual([
      '2027-03-07T09:00:00Z',
    ])
  })

  it('counts a start that the rule does not generate as the first occurrence', () => {
    expect(listStarts({ rrule: 'FREQ=WEEKLY;COUNT=2;BYDAY=MO' })).toEqual([
      '2027-03-06T09:00:00Z',
      '2027-03-08T09:00:00Z',
    ])
  })

  it('keeps only the start when the rule generates nothing', () => {
    expect(listStarts({ rrule: 'FREQ=SECONDLY;BYMONTH=2;BYMONTHDAY=30' })).toEqual([
      '2027-03-06T09:00:00Z',
    ])
  })

  it.each([
    ['UNTIL=20270308T090000Z', 3],
    ['UNTIL=20270308T085959Z', 2],
    ['UNTIL=20270308T040000', 3],
    ['UNTIL=20270308', 3],
    ['UNTIL=20270301T000000Z', 0],
    ['UNTIL=20270308;COUNT=2', 2],
    ['UNTIL=20270308;COUNT=9', 3],
  ])('ends a daily rule with %s after %i occurrences', (end, expectedCount) => {
    expect(listStarts({ rrule: `FREQ=DAILY;${end}`, timeZone: NEW_YORK })).toHaveLength(
      expectedCount,
    )
  })

  it('leaves instances without an end when the event has none', () => {
    expect(expandEvent({ rrule: 'FREQ=DAILY', end: null }).occurrences[1].end).toBeNull()
  })

  it('repeats an all-day event as dates', () => {
    expect(expandEvent({ ...ALL_DAY, rrule: 'FREQ=MONTHLY' }).occurrences[1]).toEqual({
      start: '2027-04-06',
      end: '2027-04-08',
    })
  })

  it.each(['FREQ=DAILY;BYHOUR=9,17', 'FREQ=HOURLY'])(
    'gives an all-day event with %s one occurrence a day',
    rule => {
      expect(listStarts({ ...ALL_DAY, rrule: `${rule};COUNT=2` })).toEqual([
        '2027-03-06',
        '2027-03-07',
      ])
    },
  )
})

describe('expandOccurrences with RDATE', () => {
  const PERIOD = { start: '2027-03-09T15:00:00Z', end: '2027-03-09T20:00:00Z' }

  it('merges a period, with its own end, in start order', () => {
    expect(expandEvent({ rrule: 'FREQ=WEEKLY', rDates: [PERIOD] }).occurrences[1]).toEqual(PERIOD)
  })

  it('lists a date once when the rule also generates it', () => {
    const rDates = [{ start: '2027-03-13T09:00:00Z', end: '2027-03-13T10:30:00Z' }]

    expect(listStarts({ rrule: 'FREQ=WEEKLY;COUNT=2', rDates })).toHaveLength(2)
  })

  it('applies exclusions', () => {
    expect(listStarts({ rDates: [PERIOD], exDates: [PERIOD.start] })).toEqual([
      '2027-03-06T09:00:00Z',
    ])
  })
})

describe('expandOccurrences with COUNT across a DST gap', () => {
  // Berlin skips from 2:00 to 3:00 at 01:00 UTC on 28 March 2027.
  const listTimes = (rule, startTime, options = {}) =>
    listStarts(
      { rrule: `FREQ=${rule}`, timeZone: 'Europe/Berlin', start: `2027-03-${startTime}:00Z` },
      options,
    )
      .map(start => start.slice(8, 16))
      .join(' ')

  it.each([
    ['HOURLY;COUNT=4', '28T00:00', '28T00:00 28T01:00 28T02:00 28T03:00'],
    ['MINUTELY;INTERVAL=30;COUNT=4', '28T00:30', '28T00:30 28T01:00 28T01:30 28T02:00'],
    ['DAILY;BYHOUR=2,3;COUNT=3', '27T02:00', '27T02:00 28T01:00 29T00:00'],
  ])('counts two instances of %s at the same instant once', (rule, startTime, expected) => {
    expect(listTimes(rule, startTime)).toBe(expected)
  })

  it.each([
    ['HOURLY;INTERVAL=2;COUNT=3', '27T23:00', '27T23:00 28T01:00 28T02:00'],
    ['HOURLY;COUNT=2', '28T00:00', '28T00:00 28T01:00'],
    ['HOURLY;COUNT=2', '28T01:00', '28T01:00 28T02:00'],
    ['DAILY;COUNT=3', '27T01:30', '27T01:30 28T01:30 29T00:30'],
  ])('counts every instance of %s from %s, which has no duplicate', (rule, startTime, expected) => {
    expect(listTimes(rule, startTime)).toBe(expected)
  })

  it('ends at the same instance when the range starts after the gap', () => {
    const from = Date.parse('2027-03-31T03:00:00Z')

    expect(listTimes('HOURLY;COUNT=101', '27T00:00', { from })).toBe('31T03:00 31T04:00')
  })

  it('finds a duplicate on the next day when the gap ends at midnight', () => {
    const transition = Date.parse('2027-03-06T23:00:00Z')
    const customTimeZone = { getOffset: instant => (instant < transition ? 0 : 3_600_000) }
    const event = { rrule: 'FREQ=HOURLY;COUNT=3', start: '2027-03-06T22:00:00Z', customTimeZone }

    expect(listStarts(event).at(-1)).toBe('2027-03-07T00:00:00Z')
  })
})

describe('repeated searches of a series with COUNT', () => {
  const listStartsInYear = (rrule, year) =>
    listStarts({ rrule }, { from: Date.UTC(year, 0), to: Date.UTC(year + 1, 0) })

  it('give the same occurrences in any order', () => {
    const years = [2031, 2028, 2029, 2033, 2027, 2031]
    const rule = 'FREQ=YEARLY;INTERVAL=2;COUNT=3'

    expect(years.map(year => listStartsInYear(rule, year).length)).toEqual([1, 0, 1, 0, 1, 1])
  })

  it('find an instance after 100 years without one', () => {
    const years = [2080, 2127, 2227]
    const rule = 'FREQ=YEARLY;INTERVAL=100;COUNT=2'

    expect(years.map(year => listStartsInYear(rule, year).length)).toEqual([0, 1, 0])
  })

  it('find no instance after a longer time without one', () => {
    const years = [2120, 2177, 2327]
    const rule = 'FREQ=YEARLY;INTERVAL=150;COUNT=2'

    expect(years.flatMap(year => listStartsInYear(rule, year))).toEqual([])
  })
})

describe('expandOccurrences in a time zone', () => {
  const getNextOccurrence = overrides =>
    expandEvent({ rrule: 'FREQ=DAILY', timeZone: NEW_YORK, end: null, ...overrides }).occurrences[1]

  it('keeps the local time across a transition', () => {
    expect(getNextOccurrence({ start: '2027-03-13T14:00:00Z' }).start).toBe('2027-03-14T13:00:00Z')
  })

  it('reads a time in a DST gap with the offset before the gap', () => {
    expect(getNextOccurrence({ start: '2027-03-13T07:30:00Z' }).start).toBe('2027-03-14T07:30:00Z')
  })

  it('takes the first of two equal local times', () => {
    expect(getNextOccurrence({ start: '2027-11-06T05:30:00Z' }).start).toBe('2027-11-07T05:30:00Z')
  })

  it('keeps the exact duration of an instance that spans a transition', () => {
    expect(
      getNextOccurrence({ start: '2027-03-13T03:00:00Z', end: '2027-03-13T11:00:00Z' }),
    ).toEqual({
      start: '2027-03-14T03:00:00Z',
      end: '2027-03-14T11:00:00Z',
    })
  })

  it('does not double an hourly instance at a DST gap', () => {
    const event = { rrule: 'FREQ=HOURLY', timeZone: NEW_YORK, start: '2027-03-14T06:00:00Z' }

    expect(listStarts(event, { limit: 3 })).toEqual([
      '2027-03-14T06:00:00Z',
      '2027-03-14T07:00:00Z',
      '2027-03-14T08:00:00Z',
    ])
  })

  it('evaluates BYDAY in the zone of the event', () => {
    const event = {
      rrule: 'FREQ=WEEKLY;BYDAY=TU',
      timeZone: 'Australia/Sydney',
      start: '2027-03-01T20:00:00Z',
    }

    expect(getNextOccurrence(event).start).toBe('2027-03-08T20:00:00Z')
  })

  it('follows custom zone rules', () => {
    const transition = Date.parse('2027-03-07T00:00:00Z')
    const customTimeZone = { getOffset: instant => (instant < transition ? 0 : 20 * 60_000) }

    expect(getNextOccurrence({ timeZone: null, customTimeZone }).start).toBe('2027-03-07T08:40:00Z')
  })
})
