import { createCreateOperation } from '@test/factories/history'
import { createRunDriver } from '@test/fault-injection/createRunDriver'
import { terminateAfterCall } from '@test/fault-injection/terminateAfterCall'

const OPERATIONS = ['A', 'B'].map(title => createCreateOperation({ title }))

/** The import is terminated after it has created its first event. */
const createInterruptedImport = async () => {
  const driver = createRunDriver()
  const termination = terminateAfterCall(driver.services.calendar, 'createEvent')
  driver.runImport(OPERATIONS)
  await termination
  return driver
}

it('counts the write in flight and leaves the record interrupted', async () => {
  const { readRecords, runRecovery } = await createInterruptedImport()

  await runRecovery()

  expect(await readRecords()).toMatchObject([
    { counts: { created: 1 }, stopReason: 'interrupted', hasUnresolvedWrite: false },
  ])
})

it('starts no pending write', async () => {
  const { listTitles, runRecovery } = await createInterruptedImport()

  await runRecovery()

  expect(listTitles()).toEqual(['A'])
})

it('changes no record without permission', async () => {
  const { device, readRecords, runRecovery } = await createInterruptedImport()
  const records = await readRecords()
  device.setPermission('denied')

  await runRecovery()

  expect(await readRecords()).toEqual(records)
})

it('keeps needsAttention dismissed', async () => {
  const { services, readRecords, runRecovery } = await createInterruptedImport()
  const [record] = await readRecords()
  await services.history.saveRecord({ ...record, needsAttention: false })

  await runRecovery()

  expect(await readRecords()).toMatchObject([{ needsAttention: false }])
})

it('keeps a failed write without an effect failed', async () => {
  const { services, readRecords, runImport, runRecovery } = createRunDriver()
  jest.spyOn(services.calendar, 'createEvent').mockImplementationOnce(async () => {
    jest.spyOn(services.calendar, 'listOccurrences').mockRejectedValueOnce(new Error('injected'))
    throw new Error('injected')
  })
  await runImport(OPERATIONS)

  expect(await runRecovery()).toBe(true)

  expect(await readRecords()).toMatchObject([{ status: 'partial', counts: { failed: 1 } }])
})

it('reads no link of a record without a write in flight', async () => {
  const { services, runImport, runRecovery } = createRunDriver()
  await runImport(OPERATIONS, { cancelAfter: 1 })
  jest.spyOn(services.history, 'readRecordContent')

  await runRecovery()

  expect(services.history.readRecordContent).not.toHaveBeenCalled()
})
