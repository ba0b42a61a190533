import { createParsedEvent } from '@test/factories/events'
import { createPreviewEntries, createSnapshotMatch } from '@test/factories/preview'
import { describeSelection, listSelectAllIds, listSelectedFlaggedIds } from './selection'

const match = createSnapshotMatch()
const warnings = ['The title contains a link.']

describe('listSelectAllIds', () => {
  it.each([
    ['an event that was left out last time', { selected: false, wasDeselected: true }],
    ['a cancelled event that is removed by default', { status: 'cancelled', match }],
  ])('includes %s', (_, fields) => {
    expect(listSelectAllIds(createPreviewEntries({ id: 'a', ...fields }))).toEqual(['a'])
  })

  it.each(['missing', 'cancelled'])('omits a %s event that is kept by default', status => {
    expect(listSelectAllIds(createPreviewEntries({ status, selected: false, match }))).toEqual([])
  })
})

describe('listSelectedFlaggedIds', () => {
  it('lists only events with a warning', () => {
    const events = [createParsedEvent({ id: 'a' }), createParsedEvent({ id: 'b', warnings })]

    expect(listSelectedFlaggedIds(events)).toEqual(['b'])
  })

  it('omits a flagged event that is selected for removal', () => {
    const event = createParsedEvent({ status: 'cancelled', match, warnings })

    expect(listSelectedFlaggedIds([event])).toEqual([])
  })
})

describe('describeSelection', () => {
  it('counts imports and removals separately', () => {
    const events = [
      createParsedEvent(),
      createParsedEvent({ selected: false }),
      createParsedEvent({ dupState: 'changed', dupAction: 'update', match }),
      createParsedEvent({ status: 'cancelled', match }),
    ]

    expect(describeSelection(events)).toBe('2 to import, 1 to remove')
  })

  it('returns null when every row is skipped', () => {
    expect(describeSelection([createParsedEvent({ dupState: 'duplicate', match })])).toBeNull()
  })
})
