import { createOutcome } from '@test/factories/history'
import { describeOutcome } from './describeOutcome'

it.each([
  [
    'an all-day series',
    { start: '2027-03-06', allDay: true, rrule: 'FREQ=WEEKLY' },
    / · All day · Weekly$/,
  ],
  [
    'an update',
    { action: 'updated', changedFields: ['time', 'location'] },
    / · time and location$/,
  ],
  ['a skipped duplicate', { action: null, skipReason: 'duplicate' }, / · already imported$/],
  ['an event in a read-only calendar', { error: 'readOnly' }, /^Its calendar is read-only\.$/],
])('describes %s', (_description, overrides, expectedText) => {
  expect(describeOutcome(createOutcome(overrides))).toMatch(expectedText)
})
