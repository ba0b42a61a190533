import { createParsedEvent } from '@test/factories/events'
import { createSnapshotMatch } from '@test/factories/preview'
import { describeDifferences } from './describeDifferences'

const match = createSnapshotMatch()
const createEvents = (count, fields) => Array(count).fill(createParsedEvent(fields))

it('counts each kind of difference', () => {
  const events = [
    ...createEvents(3, {}),
    ...createEvents(2, { dupState: 'changed', match }),
    ...createEvents(1, { status: 'cancelled', match }),
    ...createEvents(4, { status: 'missing', match }),
  ]

  expect(describeDifferences(events)).toMatch(
    /^2\schanged, 1\scancelled, 3\snew, 4\sno longer in the file$/,
  )
})

it.each([
  ['a duplicate', { dupState: 'duplicate', match }],
  ['an event that was left out last time', { wasDeselected: true }],
  ['a cancelled event that is not in the calendar', { status: 'cancelled' }],
])('does not count %s', (_, fields) => {
  expect(describeDifferences([createParsedEvent(fields)])).toBeNull()
})
