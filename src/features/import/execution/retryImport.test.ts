import {
  createCreateOperation,
  createDeleteOperation,
  createPlan,
  createUpdateOperation,
} from '@test/factories/history'
import { createRunDriver } from '@test/fault-injection/createRunDriver'

const CREATE_A = createCreateOperation({ title: 'A' })
const CREATE_B = createCreateOperation({ title: 'B' })
const CREATE_MOVED_A = createCreateOperation({ title: 'A', start: '2027-03-06T08:00:00Z' })

const createPendingRecord = async (driver, operations) =>
  (await driver.runImport(operations, { cancelAfter: 0 })).record

it('finishes a cancelled import', async () => {
  const driver = createRunDriver()
  const cancelled = await driver.runImport([CREATE_A, CREATE_B], { cancelAfter: 1 })

  const { record } = await driver.runRetry(cancelled.record)

  expect(driver.listTitles()).toEqual(['A', 'B'])
  expect(record).toMatchObject({ status: 'complete', counts: { created: 2 } })
})

it('writes a failed event and clears needsAttention', async () => {
  const driver = createRunDriver()
  driver.device.failWrites(['A'])
  const partial = await driver.runImport([CREATE_A, CREATE_B])
  driver.device.failWrites([])

  const { record } = await driver.runRetry(partial.record)

  expect(driver.listTitles()).toEqual(['A', 'B'])
  expect(record).toMatchObject({ needsAttention: false, counts: { created: 2, failed: 0 } })
})

it('skips an event that a later import has created', async () => {
  const driver = createRunDriver()
  const record = await createPendingRecord(driver, [CREATE_A, CREATE_B])
  await driver.runImport([CREATE_A])

  const { outcomes } = await driver.runRetry(record)

  expect(driver.listTitles()).toEqual(['A', 'B'])
  expect(outcomes).toMatchObject([{ skipReason: 'superseded' }, { status: 'created' }])
})

it('skips an event of a later import whose history entry was deleted', async () => {
  const driver = createRunDriver()
  const record = await createPendingRecord(driver, [CREATE_A])
  await driver.services.history.deleteRecord((await driver.runImport([CREATE_A])).record.id)

  await driver.runRetry(record)

  expect(driver.listTitles()).toEqual(['A'])
})

it('skips an event that a later import has created at another time', async () => {
  const driver = createRunDriver()
  const record = await createPendingRecord(driver, [CREATE_A])
  await driver.runImport([CREATE_MOVED_A])

  await driver.runRetry(record)

  expect(driver.device.getContents()).toMatchObject([CREATE_MOVED_A.fileSnapshot])
})

it('does not double an event when two unfinished versions are retried in order', async () => {
  const driver = createRunDriver()
  const firstRecord = await createPendingRecord(driver, [CREATE_A])
  const secondRecord = await createPendingRecord(driver, [CREATE_MOVED_A])

  await driver.runRetry(firstRecord)
  await driver.runRetry(secondRecord)

  expect(driver.listTitles()).toEqual(['A'])
})

it('creates an event whose counter UID a later, unrelated schedule also uses', async () => {
  const driver = createRunDriver()
  const record = await createPendingRecord(driver, [{ ...CREATE_A, uid: '1' }])
  await driver.runPlan(createPlan([{ ...CREATE_B, uid: '1' }], { scheduleId: null }))

  await driver.runRetry(record)

  expect(driver.listTitles()).toEqual(['A', 'B'])
})

it('creates the other event of a shared UID that a later import left out', async () => {
  const driver = createRunDriver()
  const record = await createPendingRecord(driver, [CREATE_A, { ...CREATE_B, uid: CREATE_A.uid }])
  await driver.runImport([CREATE_A])

  await driver.runRetry(record)

  expect(driver.listTitles()).toEqual(['A', 'B'])
})

it('skips the delete of a file event whose create a later import has superseded', async () => {
  const driver = createRunDriver()
  const [link] = (await driver.importEvents({ title: 'B' })).links
  const plan = createPlan([CREATE_A], { operations: [CREATE_A, createDeleteOperation(link)] })
  const { record } = await driver.runPlan(plan, { cancelAfter: 0 })
  await driver.runImport([CREATE_MOVED_A])

  await driver.runRetry(record)

  expect(driver.listTitles()).toEqual(['A', 'B'])
})

it('creates the second of two equal events', async () => {
  const driver = createRunDriver()
  const { record } = await driver.runImport([CREATE_A, CREATE_A], { cancelAfter: 1 })

  await driver.runRetry(record)

  expect(driver.listTitles()).toEqual(['A', 'A'])
})

it.each([
  ['update', link => createUpdateOperation(link, { location: 'Pitch 2' })],
  ['delete', createDeleteOperation],
])('skips the %s of an event that a later import has updated', async (_name, buildOperation) => {
  const driver = createRunDriver()
  const [link] = (await driver.importEvents({})).links
  const record = await createPendingRecord(driver, [buildOperation(link)])
  await driver.runImport([createUpdateOperation(link, { notes: 'Away kit' })])

  const { outcomes } = await driver.runRetry(record)

  expect(outcomes).toMatchObject([{ status: 'skipped' }])
  expect(driver.device.getContents()).toMatchObject([{ location: null, notes: 'Away kit' }])
})

it('rejects a record whose undo has started', async () => {
  const driver = createRunDriver()
  const { record } = await driver.runUndo(await createPendingRecord(driver, [CREATE_A]))

  await expect(driver.runRetry(record)).rejects.toThrow('undo')
})
