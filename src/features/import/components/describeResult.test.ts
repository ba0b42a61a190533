import { createRecord } from '@test/factories/history'
import { describeResult } from './describeResult'

it.each([
  ['11 events imported', { counts: { created: 9, updated: 2 } }],
  ['2 events removed', { kind: 'update', counts: { created: 0, removed: 2 } }],
  ['Nothing added', { counts: { created: 0, skipped: 3 } }],
  ['Import failed', { status: 'partial', counts: { created: 0, failed: 3 } }],
  ['Import stopped', { status: 'partial', stopReason: 'interrupted' }],
])('gives a record the title "%s"', (expectedTitle, overrides) => {
  expect(describeResult(createRecord(overrides)).title).toBe(expectedTitle)
})

it('uses the singular for one event', () => {
  expect(describeResult(createRecord({ calendarTitle: 'Personal' }))).toMatchObject({
    title: '1 event imported',
    message: 'It is now in Personal.',
  })
})
