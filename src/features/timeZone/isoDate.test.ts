import fc from 'fast-check'

import { formatIsoDay, formatIsoInstant, parseIsoDate } from './isoDate'

it('parses an all-day date as UTC midnight', () => {
  expect(parseIsoDate('2027-03-06')).toBe(Date.UTC(2027, 2, 6))
})

it('formats the UTC day of an instant before 1970', () => {
  expect(formatIsoDay(Date.UTC(1604, 1, 29, 23))).toBe('1604-02-29')
})

it('limits an instant to a four-digit year', () => {
  expect(formatIsoInstant(Infinity)).toBe('9999-12-31T23:59:59Z')
})

it('formats any instant as toISOString does, without milliseconds', () => {
  const dates = fc.date({
    min: new Date('0001-01-01'),
    max: new Date('9999-12-31'),
    noInvalidDate: true,
  })

  fc.assert(
    fc.property(dates, date => {
      expect(formatIsoInstant(date.getTime())).toBe(date.toISOString().replace(/\.\d+/, ''))
    }),
    { seed: 1 },
  )
})
