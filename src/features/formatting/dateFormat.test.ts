import { mockLocaleAndClock } from '@test/support/mockLocaleAndClock'

import {
  formatDateTime,
  formatDayAndMonth,
  formatFullDay,
  formatLongDay,
  formatMonth,
  formatRelativeDay,
  formatShortDay,
  formatTime,
  formatTimeSpan,
} from './dateFormat'

/** Returns the instant at which the device's clock shows `localTime`. */
const createInstant = localTime => new Date(localTime).toISOString()

// ICU versions differ in whether a comma follows the weekday.
const removeCommas = text => text.replace(/,/g, '')

beforeAll(() => mockLocaleAndClock('en-GB', new Date('2027-01-10T12:00')))

describe('day formats', () => {
  it.each([
    ['Saturday 6 March', formatLongDay],
    ['Sat 6 Mar', formatShortDay],
    ['6 March', formatDayAndMonth],
    ['Saturday 6 March 2027', formatFullDay],
    ['March 2027', formatMonth],
    ['6 March 2027', formatDateTime],
  ])('formats an all-day date as "%s"', (expected, formatDay) => {
    expect(removeCommas(formatDay('2027-03-06'))).toBe(expected)
  })

  it.each(['00:30', '23:30'])('uses the day of the device zone at %s', time => {
    expect(formatDayAndMonth(createInstant(`2027-03-06T${time}`))).toBe('6 March')
  })

  it('adds the year outside the current year', () => {
    expect(formatDayAndMonth('2028-01-01')).toBe('1 January 2028')
  })
})

describe('formatTime', () => {
  it('uses the device zone', () => {
    expect(formatTime(createInstant('2027-07-06T17:05:59'))).toBe('17:05')
  })
})

describe('formatDateTime', () => {
  it('joins the date and the time', () => {
    expect(formatDateTime(createInstant('2026-12-18T20:04'))).toBe('18 December 2026, 20:04')
  })
})

describe('formatRelativeDay', () => {
  it.each([
    ['2027-01-10T10:12', 'Today, 10:12'],
    ['2027-01-09T23:59', 'Yesterday'],
    ['2027-01-04T10:12', '4 Jan'],
    ['2026-12-18T10:12', '18 Dec 2026'],
  ])('formats %s as "%s"', (localTime, expected) => {
    expect(formatRelativeDay(createInstant(localTime))).toBe(expected)
  })
})

describe('formatTimeSpan', () => {
  const formatTimedSpan = (start, end) =>
    formatTimeSpan({ start: createInstant(start), end: end && createInstant(end), allDay: false })

  it.each([
    ['an end on the same day', '2027-03-06T23:30', '22:00 – 23:30'],
    ['no end', null, '22:00'],
    ['an end equal to the start', '2027-03-06T22:00', '22:00'],
    ['an end on a later day', '2027-03-08T11:00', '6 Mar, 22:00 – 8 Mar, 11:00'],
  ])('formats a span with %s', (_, end, expected) => {
    expect(formatTimedSpan('2027-03-06T22:00', end)).toBe(expected)
  })

  it('names no day for an end at midnight', () => {
    expect(formatTimedSpan('2027-03-06T22:00', '2027-03-07T00:00')).toMatch(/^22:00 – 0?0:00$/)
  })

  it('names both days for a span from midnight to midnight', () => {
    expect(formatTimedSpan('2027-03-06T00:00', '2027-03-07T00:00')).toMatch(/^6 Mar, .* – 7 Mar, /)
  })

  it.each([
    ['2027-03-07', 'All day'],
    ['2027-03-09', 'All day, 6 Mar – 8 Mar'],
  ])('treats the all-day end %s as exclusive', (end, expected) => {
    expect(formatTimeSpan({ start: '2027-03-06', end, allDay: true })).toBe(expected)
  })
})
