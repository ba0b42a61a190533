import { createFileEvent } from '@test/factories/events'

import { expandOccurrences } from './expandOccurrences'

const listStarts = (rule, overrides) =>
  expandOccurrences(createFileEvent({ rrule: `RSCALE=GREGORIAN;FREQ=${rule}`, ...overrides }), {
    limit: 4,
  }).occurrences.map(({ start }) => start)

const listDays = (rule, start) => listStarts(rule, { start, end: null, allDay: true }).join(' ')

describe('a rule with SKIP', () => {
  it.each([
    ['OMIT', '2028-02-29 2032-02-29 2036-02-29 2040-02-29'],
    ['BACKWARD', '2028-02-29 2029-02-28 2030-02-28 2031-02-28'],
    ['FORWARD', '2028-02-29 2029-03-01 2030-03-01 2031-03-01'],
  ])('repeats a leap day with %s', (skip, expected) => {
    expect(listDays(`YEARLY;SKIP=${skip}`, '2028-02-29')).toBe(expected)
  })

  it.each([
    ['OMIT', '2027-01-31 2027-03-31 2027-05-31 2027-07-31'],
    ['BACKWARD', '2027-01-31 2027-02-28 2027-03-31 2027-04-30'],
    ['FORWARD', '2027-01-31 2027-03-01 2027-03-31 2027-05-01'],
  ])('repeats the 31st with %s', (skip, expected) => {
    expect(listDays(`MONTHLY;SKIP=${skip}`, '2027-01-31')).toBe(expected)
  })

  it.each([
    ['BACKWARD', '2027-01-01 2027-01-31 2027-03-01 2027-03-31'],
    ['FORWARD', '2027-01-01 2027-02-01 2027-03-01 2027-04-01'],
  ])('moves a day before the start of its month with %s', (skip, expected) => {
    expect(listDays(`MONTHLY;BYMONTHDAY=-31;SKIP=${skip}`, '2027-01-01')).toBe(expected)
  })

  it('applies INTERVAL to the month that lacks the day', () => {
    expect(listDays('MONTHLY;INTERVAL=3;SKIP=FORWARD', '2027-01-31')).toBe(
      '2027-01-31 2027-05-01 2027-07-31 2027-10-31',
    )
  })

  it('keeps the months of INTERVAL when the series starts on a moved day', () => {
    expect(listDays('MONTHLY;INTERVAL=3;BYMONTHDAY=31;SKIP=FORWARD', '2027-05-01')).toBe(
      '2027-05-01 2027-07-31 2027-10-31 2028-01-31',
    )
  })

  it('counts a day once when another day moves onto it', () => {
    expect(listDays('MONTHLY;BYMONTHDAY=1,30;COUNT=3;SKIP=FORWARD', '2027-02-01')).toBe(
      '2027-02-01 2027-03-01 2027-03-30',
    )
  })

  it('applies BYDAY to the moved day', () => {
    expect(listDays('YEARLY;BYMONTH=2;BYMONTHDAY=29;BYDAY=MO;SKIP=FORWARD', '2027-03-01')).toBe(
      '2027-03-01 2038-03-01 2044-02-29 2049-03-01',
    )
  })

  it('applies BYSETPOS to the month that lacks the day', () => {
    expect(listDays('MONTHLY;BYMONTHDAY=15,31;BYSETPOS=2;SKIP=FORWARD', '2027-01-31')).toBe(
      '2027-01-31 2027-03-01 2027-03-31 2027-05-01',
    )
  })

  it('keeps the local time on a moved day', () => {
    const event = { start: '2027-01-31T08:00:00Z', end: null, timeZone: 'Europe/Berlin' }

    expect(listStarts('MONTHLY;SKIP=BACKWARD', event).at(-1)).toBe('2027-04-30T07:00:00Z')
  })
})
