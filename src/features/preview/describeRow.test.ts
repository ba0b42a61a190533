import { createParsedEvent } from '@test/factories/events'
import { createSnapshotMatch } from '@test/factories/preview'
import { describeRow } from './describeRow'

const match = createSnapshotMatch()

const describeEvent = fields => {
  const event = createParsedEvent(fields)
  return describeRow(event, event, false)
}

it.each([
  ['a new event', {}, null],
  ['a skipped duplicate', { dupState: 'duplicate', match }, 'Will skip'],
  ['an updated duplicate', { dupState: 'duplicate', dupAction: 'update', match }, 'Will update'],
  ['a selected cancelled event', { status: 'cancelled', match }, 'Will remove'],
  ['a deselected missing event', { status: 'missing', selected: false, match }, 'Will keep'],
  ['a cancelled event without a match', { status: 'cancelled', selected: false }, 'Will not add'],
])('states the outcome of %s', (_, fields, expectedOutcome) => {
  expect(describeEvent(fields).outcome).toBe(expectedOutcome)
})

it.each([
  ['You left this out last time', { selected: false, wasDeselected: true }],
  [
    'Older than the version you imported',
    { dupState: 'changed', match: { ...match, isOlder: true } },
  ],
  [
    'You edited this in your calendar',
    { dupState: 'changed', match: { ...match, conflictingFields: ['notes'] } },
  ],
  [
    'Renamed or moved in your calendar',
    { dupState: 'changed', match: { ...match, reviewReason: 'renamedOrMoved' } },
  ],
  [
    'Matches an event from another import',
    { dupState: 'changed', match: { ...match, reviewReason: 'otherSchedule' } },
  ],
  ['A newer file removed this event', { selected: false, match: { ...match, isOlder: true } }],
  [
    'An edited copy may be in your calendar',
    { selected: false, match: { ...match, reviewReason: 'renamedOrMoved' } },
  ],
])('gives the reason %j', (expectedReason, fields) => {
  expect(describeEvent(fields).reason).toBe(expectedReason)
})

it('puts an address of several lines on one line', () => {
  expect(describeEvent({ location: 'Town hall\n1 High Street' }).location).toBe(
    'Town hall, 1 High Street',
  )
})
