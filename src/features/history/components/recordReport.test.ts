import { createRecord } from '@test/factories/history'
import { getRecordReport } from './recordReport'

it('has no report for a complete import', () => {
  expect(getRecordReport(createRecord())).toBeNull()
})

it('says how far an interrupted import got', () => {
  const record = createRecord({ status: 'partial', stopReason: 'interrupted', plannedCount: 5 })

  expect(getRecordReport(record)).toMatchObject({
    title: 'Stopped after 1 of 5 events',
    message: 'Calsift was closed before it finished.',
  })
})

it('attributes the stop reason to the undo once an undo has started', () => {
  const undoCounts = { removed: 2, restored: 0, missing: 0, kept: 1 }

  expect(getRecordReport(createRecord({ stopReason: 'interrupted', undoCounts }))).toMatchObject({
    title: 'Undo not finished',
    message: 'Calsift was closed before it finished.\n2 events were removed.\n1 event was kept.',
  })
})
