import { createParsedEvent } from '@test/factories/events'

import { canSelectEvent, getRowAction } from './rowAction'

describe('getRowAction', () => {
  it.each([
    [{}, 'create'],
    [{ selected: false }, 'none'],
    [{ dupState: 'duplicate', dupAction: 'skip' }, 'skip'],
    [{ dupState: 'changed', dupAction: 'update' }, 'update'],
    [{ status: 'cancelled', match: {} }, 'remove'],
    [{ status: 'missing', match: {} }, 'remove'],
    [{ status: 'cancelled' }, 'none'],
  ])('maps %j to %s', (overrides, expectedAction) => {
    expect(getRowAction(createParsedEvent(overrides))).toBe(expectedAction)
  })
})

describe('canSelectEvent', () => {
  it('refuses a cancelled event that was never imported', () => {
    expect(canSelectEvent(createParsedEvent({ status: 'cancelled' }))).toBe(false)
  })
})
