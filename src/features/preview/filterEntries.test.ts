import { createPreviewEntries, listEntryIds } from '@test/factories/preview'
import { countEntriesByFilter, filterEntries, listUsefulFilters } from './filterEntries'

const ENTRIES = createPreviewEntries(
  { id: 'new' },
  { id: 'flagged', warnings: ['The title contains a link.'] },
  { id: 'changed', dupState: 'changed' },
  { id: 'duplicate', dupState: 'duplicate' },
  { id: 'cancelled', status: 'cancelled' },
  { id: 'missing', status: 'missing', dupState: 'changed' },
)
const PAST_IDS = new Set(['duplicate'])

describe.each([
  ['all', listEntryIds(ENTRIES)],
  ['new', ['new', 'flagged']],
  ['changed', ['changed']],
  ['duplicate', ['duplicate']],
  ['warning', ['flagged']],
  ['cancelled', ['cancelled']],
  ['past', ['duplicate']],
])('filter %s', (filter, expectedIds) => {
  it('shows its rows', () => {
    expect(listEntryIds(filterEntries(ENTRIES, filter, PAST_IDS))).toEqual(expectedIds)
  })

  it('counts its rows', () => {
    expect(countEntriesByFilter(ENTRIES, PAST_IDS)[filter]).toBe(expectedIds.length)
  })
})

it('omits the filters that show no row or every row', () => {
  const counts = countEntriesByFilter(ENTRIES.slice(0, 2), PAST_IDS)

  expect(listUsefulFilters(counts)).toEqual(['all', 'warning'])
})
