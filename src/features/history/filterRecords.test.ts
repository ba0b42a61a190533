import { createRecord } from '@test/factories/history'
import { filterRecords } from './filterRecords'

const RECORDS = [
  createRecord({ id: 'import' }),
  createRecord({ id: 'update', kind: 'update' }),
  createRecord({ id: 'undone', status: 'undone' }),
  createRecord({ id: 'partial', kind: 'update', status: 'partial', needsAttention: true }),
]

it.each([
  ['all', ['import', 'update', 'undone', 'partial']],
  ['imports', ['import', 'undone']],
  ['updates', ['update', 'partial']],
  ['undone', ['undone']],
  ['needsAttention', ['partial']],
])('the filter %s returns %j', (filter, expectedIds) => {
  expect(filterRecords(RECORDS, filter).map(record => record.id)).toEqual(expectedIds)
})
