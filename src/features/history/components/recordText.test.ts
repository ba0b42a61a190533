import { createRecord } from '@test/factories/history'
import { summarizeRecord } from './recordText'

const UNDO_COUNTS = { removed: 12, restored: 0, missing: 0, kept: 0 }

it.each([
  ['9 added · 2 updated', { counts: { created: 9, updated: 2 } }],
  ['1,200 added · 2 failed', { status: 'partial', counts: { created: 1200, failed: 2 } }],
  ['Nothing added · 3 skipped', { counts: { created: 0, skipped: 3 } }],
  ['Cancelled · 1 of 800 added', { status: 'cancelled', plannedCount: 800 }],
  ['Stopped · 1 of 5 added', { status: 'partial', stopReason: 'interrupted', plannedCount: 5 }],
  ['Undone · 12 removed', { status: 'undone', undoCounts: UNDO_COUNTS }],
  ['Partly undone · 12 removed · 1 kept', { undoCounts: { ...UNDO_COUNTS, kept: 1 } }],
])('summarizes a record as "%s"', (expectedSummary, overrides) => {
  expect(summarizeRecord(createRecord(overrides)).replace(/\s/g, ' ')).toBe(expectedSummary)
})

it('keeps a count on the same line as its label', () => {
  expect(summarizeRecord(createRecord({ counts: { created: 9 } }))).toBe('9\u00a0added')
})
