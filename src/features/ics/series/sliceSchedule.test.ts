import { createSnapshot } from '@test/factories/events'

import { findRuleEnd } from './sliceSchedule'

const SCHEDULE = createSnapshot({
  start: '2027-03-01T09:00:00Z',
  end: '2027-03-01T10:00:00Z',
  timeZone: 'UTC',
  rrule: 'FREQ=YEARLY;COUNT=3',
})

it('returns the last start of a rule that ends before the bound', () => {
  expect(findRuleEnd(SCHEDULE, Date.UTC(2030, 0))).toBe(Date.UTC(2029, 2, 1, 9))
})

it('returns Infinity for a rule that continues past the bound', () => {
  expect(findRuleEnd(SCHEDULE, Date.UTC(2029, 0))).toBe(Infinity)
})
