import fc from 'fast-check'
import { RRule } from 'rrule'

import { expandRule } from './expandRule'
import { parseRecurrenceRule, WEEKDAYS } from './recurrenceRule'

const parseLocalTime = text => Date.parse(`${text}Z`)

const expandText = (rule, localStart, range = {}) =>
  expandRule(parseRecurrenceRule(rule), localStart, { to: Infinity, limit: 3, ...range })

const listTimes = (rule, start, range = {}) =>
  expandText(rule, parseLocalTime(start), range).map(time => new Date(time).toISOString())

const listDays = (rule, startDay, range = {}) =>
  listTimes(rule, `${startDay}T09:00`, range)
    .map(time => time.slice(0, 10))
    .join(' ')

describe('expandRule', () => {
  it.each([
    ['DAILY;INTERVAL=10', '2027-12-15', '2027-12-15 2027-12-25 2028-01-04'],
    ['WEEKLY;BYDAY=MO,WE', '2027-03-03', '2027-03-03 2027-03-08 2027-03-10'],
    ['WEEKLY;INTERVAL=2;BYDAY=TU,SU', '2027-03-02', '2027-03-02 2027-03-07 2027-03-16'],
    ['WEEKLY;INTERVAL=2;BYDAY=TU,SU;WKST=SU', '2027-03-02', '2027-03-02 2027-03-14 2027-03-16'],
    ['MONTHLY', '2027-01-31', '2027-01-31 2027-03-31 2027-05-31'],
    ['MONTHLY;BYMONTHDAY=-1', '2027-01-31', '2027-01-31 2027-02-28 2027-03-31'],
    ['MONTHLY;BYDAY=-1FR', '2027-01-29', '2027-01-29 2027-02-26 2027-03-26'],
    ['MONTHLY;BYDAY=MO,1FR', '2027-03-01', '2027-03-01 2027-03-05 2027-03-08'],
    ['MONTHLY;BYDAY=FR;BYMONTHDAY=13', '2026-03-13', '2026-03-13 2026-11-13 2027-08-13'],
    ['YEARLY', '2096-02-29', '2096-02-29 2104-02-29 2108-02-29'],
    ['YEARLY;BYMONTH=3,9', '2027-03-06', '2027-03-06 2027-09-06 2028-03-06'],
    ['YEARLY;BYDAY=-1SU;BYMONTH=3', '2027-03-28', '2027-03-28 2028-03-26 2029-03-25'],
    ['YEARLY;BYDAY=10MO', '2027-03-08', '2027-03-08 2028-03-06 2029-03-05'],
    ['YEARLY;BYYEARDAY=60', '2027-03-01', '2027-03-01 2028-02-29 2029-03-01'],
    ['YEARLY;BYWEEKNO=2', '2027-01-13', '2027-01-13 2028-01-12 2029-01-10'],
  ])('selects the days of FREQ=%s from %s', (rule, startDay, expected) => {
    expect(listDays(`FREQ=${rule}`, startDay)).toBe(expected)
  })

  it.each([
    ['DAILY;BYHOUR=8,17;BYMINUTE=0,30', '06T17:00:00 06T17:30:00 07T08:00:00'],
    ['HOURLY;INTERVAL=10', '06T09:00:00 06T19:00:00 07T05:00:00'],
    ['HOURLY;BYMINUTE=0,20,40;BYSETPOS=-1', '06T09:40:00 06T10:40:00 06T11:40:00'],
    ['MINUTELY;INTERVAL=50;BYHOUR=9', '06T09:00:00 06T09:50:00 07T09:10:00'],
    ['SECONDLY;INTERVAL=20;BYSECOND=0,40', '06T09:00:00 06T09:00:40 06T09:01:00'],
  ])('selects the times of FREQ=%s', (rule, expected) => {
    const times = listTimes(`FREQ=${rule}`, '2027-03-06T09:00')

    expect(times.map(time => time.slice(8, 19)).join(' ')).toBe(expected)
  })

  it('omits a start that does not satisfy the rule', () => {
    expect(listDays('FREQ=WEEKLY;BYDAY=MO;COUNT=1', '2027-03-06')).toBe('2027-03-08')
  })

  it('includes `from` and excludes `to`', () => {
    const [from, to] = ['2027-03-08T09:00', '2027-03-10T09:00'].map(parseLocalTime)

    expect(listDays('FREQ=DAILY', '2027-03-06', { from, to })).toBe('2027-03-08 2027-03-09')
  })

  it('counts the instances before `from`', () => {
    const from = parseLocalTime('2027-03-09T12:00')

    expect(listDays('FREQ=DAILY;COUNT=5', '2027-03-06', { from })).toBe('2027-03-10')
  })

  it.each([
    ['YEARLY;INTERVAL=2', '0001-03-06', '2027-03-06'],
    ['WEEKLY', '1601-01-01', '2027-01-04'],
    ['SECONDLY', '1601-01-01', '2027-01-01'],
  ])('skips ahead in FREQ=%s from %s', (rule, startDay, expected) => {
    const from = parseLocalTime('2027-01-01T00:00')

    expect(listDays(`FREQ=${rule}`, startDay, { from, limit: 1 })).toBe(expected)
  })

  it.each([
    ['DAILY;INTERVAL=30000', '2027-03-06 2109-04-25 2191-06-14'],
    ['WEEKLY;INTERVAL=2000;BYDAY=MO,SA;BYSETPOS=-1', '2027-03-06 2065-07-04 2103-11-03'],
    ['MONTHLY;INTERVAL=500', '2027-03-06 2068-11-06 2110-07-06'],
    ['MINUTELY;INTERVAL=1441;BYHOUR=9;BYMINUTE=0', '2027-03-06 2031-02-14 2035-01-25'],
    ['YEARLY;INTERVAL=9999999999', '2027-03-06'],
  ])('finds the rare instances of FREQ=%s', (rule, expected) => {
    expect(listDays(`FREQ=${rule}`, '2027-03-06')).toBe(expected)
  })

  it.each([
    [39_000, ''],
    [41_000, '2200-01-01'],
  ])('treats a daily COUNT of over 40,000 as endless: %i', (count, expected) => {
    const range = { from: parseLocalTime('2200-01-01T00:00'), limit: 1 }

    expect(listDays(`FREQ=DAILY;COUNT=${count}`, '2027-03-06', range)).toBe(expected)
  })

  it.each([
    'FREQ=SECONDLY;BYMONTH=2;BYMONTHDAY=30',
    'FREQ=SECONDLY;INTERVAL=2;BYSECOND=1',
    'FREQ=SECONDLY;BYSETPOS=2',
    'FREQ=HOURLY;INTERVAL=2;BYHOUR=10',
    'FREQ=DAILY;INTERVAL=7;BYDAY=MO',
    'FREQ=DAILY;BYSETPOS=2',
    'FREQ=MONTHLY;BYDAY=MO;BYSETPOS=6,-6',
    'FREQ=MONTHLY;BYDAY=53MO',
  ])('terminates without instances for %s', rule => {
    expect(listTimes(rule, '2027-03-06T09:00')).toEqual([])
  })
})

describe('expandRule with BYSETPOS', () => {
  it('selects the last weekday of each month', () => {
    expect(listDays('FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-1', '2027-01-29')).toBe(
      '2027-01-29 2027-02-26 2027-03-31',
    )
  })

  it('counts from the beginning of the first period, not from the start', () => {
    expect(listDays('FREQ=WEEKLY;BYDAY=MO,WE,FR;BYSETPOS=2', '2027-03-03')).toBe(
      '2027-03-03 2027-03-10 2027-03-17',
    )
  })

  it('treats a week that spans two years as one period', () => {
    expect(listDays('FREQ=WEEKLY;BYDAY=MO,FR;BYSETPOS=1', '2026-12-21')).toBe(
      '2026-12-21 2026-12-28 2027-01-04',
    )
  })

  it('lists an instance once when two positions select it', () => {
    expect(listDays('FREQ=MONTHLY;BYMONTHDAY=6;BYSETPOS=1,-1', '2027-03-06')).toBe(
      '2027-03-06 2027-04-06 2027-05-06',
    )
  })
})

describe('expandRule on generated rules', () => {
  const PARAMETERS = { seed: 5545, numRuns: 150 }
  const createPartArbitrary = (name, values) =>
    fc.oneof(
      fc.constant(''),
      fc.subarray(values, { minLength: 1 }).map(subset => `;${name}=${subset}`),
    )
  const ruleArbitrary = fc
    .tuple(
      fc.constantFrom('FREQ=DAILY', 'FREQ=WEEKLY', 'FREQ=MONTHLY', 'FREQ=YEARLY'),
      fc.constantFrom('', ';INTERVAL=5', ';INTERVAL=5;WKST=SU'),
      fc.constantFrom('', ';COUNT=15'),
      createPartArbitrary('BYDAY', [...WEEKDAYS]),
      createPartArbitrary('BYMONTH', [1, 7, 12]),
      createPartArbitrary('BYHOUR', [0, 12, 23]),
    )
    .map(segments => segments.join(''))
  const startArbitrary = fc.nat({ max: 2e9 }).map(seconds => seconds * 1000)

  it("agrees with rrule's own iterator", () => {
    const property = fc.property(ruleArbitrary, startArbitrary, (rule, start) => {
      const reference = new RRule({ ...RRule.parseString(rule), dtstart: new Date(start) })
      const expected = reference.all((_, index) => index < 20).map(Number)

      expect(expandText(rule, start, { limit: 20 })).toEqual(expected)
    })
    fc.assert(property, PARAMETERS)
  })

  it('gives the same instances after skipping ahead', () => {
    const property = fc.property(ruleArbitrary, startArbitrary, (rule, start) => {
      const expected = expandText(rule, start, { limit: 20 }).slice(10)

      expect(expandText(rule, start, { from: expected[0], limit: 10 })).toEqual(expected)
    })
    fc.assert(property, PARAMETERS)
  })
})

it('gives a week that spans two years the same days in one search as in a search of its year', () => {
  const rule = 'FREQ=WEEKLY;BYYEARDAY=364,2;BYSETPOS=1,4'
  const listYears = (firstYear, yearCount) =>
    listTimes(rule, '2020-01-02T09:00', {
      from: Date.UTC(firstYear, 0),
      to: Date.UTC(firstYear + yearCount, 0),
      limit: 100,
    })

  const expectedTimes = Array.from({ length: 30 }, (_, index) => listYears(2020 + index, 1)).flat()

  expect(listYears(2020, 30)).toEqual(expectedTimes)
})
