import {
  createCreateOperation,
  createDeleteOperation,
  createPlan,
  createPlanItem,
  createUpdateOperation,
} from '@test/factories/history'
import { createRunDriver } from './createRunDriver'

const SERIES = { title: 'Training', rrule: 'FREQ=WEEKLY;COUNT=4' }
const EX_DATES = ['2027-03-13T09:00:00Z', '2027-03-20T09:00:00Z']

const importSeries = async () => {
  const driver = createRunDriver()
  const [link] = (await driver.importEvents(SERIES)).links
  return { ...driver, link }
}

/** Two overrides, which share the write that excludes their occurrences from the series. */
const createOverridePlan = (link, action, ownOperations = []) => {
  const exclusion = createUpdateOperation(link, { exDates: EX_DATES })
  return createPlan([], {
    items: EX_DATES.map(start => createPlanItem({ action, start })),
    operations: [{ ...exclusion, sharedItemIndexes: [1] }, ...ownOperations],
  })
}

const createMovePlan = link =>
  createOverridePlan(
    link,
    'updated',
    EX_DATES.map((recurrenceId, itemIndex) => ({
      ...createCreateOperation({ title: `Moved ${itemIndex}` }),
      recurrenceId,
      itemIndex,
    })),
  )

describe('two cancelled occurrences that share one write', () => {
  it('both fail with it', async () => {
    const { device, link, runPlan } = await importSeries()
    device.failWrites(['Training'])

    const { record, outcomes } = await runPlan(createOverridePlan(link, 'deleted'))

    expect(record.counts).toMatchObject({ removed: 0, failed: 2 })
    expect(outcomes).toMatchObject(Array(2).fill({ status: 'failed', error: 'rejected' }))
  })

  it('are not counted after a cancel before the write', async () => {
    const { link, runPlan } = await importSeries()

    const { record } = await runPlan(createOverridePlan(link, 'deleted'), { cancelAfter: 0 })

    expect(record.counts.removed).toBe(0)
  })

  it('are both counted as restored by the undo', async () => {
    const { link, runPlan, runUndo } = await importSeries()

    const { record } = await runUndo((await runPlan(createOverridePlan(link, 'deleted'))).record)

    expect(record.undoCounts.restored).toBe(2)
  })
})

describe('moved occurrences', () => {
  it('are not added while their series still shows them', async () => {
    const { device, link, listTitles, runPlan } = await importSeries()
    device.failWrites(['Training'])

    await runPlan(createMovePlan(link))

    expect(listTitles()).toEqual(['Training'])
  })

  it('are added by the retry of a failed exclusion', async () => {
    const { device, link, listTitles, runPlan, runRetry } = await importSeries()
    device.failWrites(['Training'])
    const { record } = await runPlan(createMovePlan(link))
    device.failWrites([])

    await runRetry(record)

    expect(listTitles()).toEqual(['Moved 0', 'Moved 1', 'Training'])
  })

  it('are not added by a retry that skips the exclusion as outdated', async () => {
    const { link, listTitles, runImport, runPlan, runRetry } = await importSeries()
    const { record } = await runPlan(createMovePlan(link), { cancelAfter: 0 })
    await runImport([createUpdateOperation(link, { location: 'Pitch 2' })])

    await runRetry(record)

    expect(listTitles()).toEqual(['Training'])
  })

  it('are not restored in their series by an undo that cannot delete them', async () => {
    const { device, link, runPlan, runUndo } = await importSeries()
    const { record } = await runPlan(createMovePlan(link))
    const expectedContents = device.getContents()
    device.failWrites(['Moved 0', 'Moved 1'])

    await runUndo(record)

    expect(device.getContents()).toEqual(expectedContents)
  })

  it.each([
    ['the series', 0],
    ['the first of them', 1],
    ['the second of them', 2],
  ])('are kept with their exclusions by an undo when %s was edited', async (_name, eventIndex) => {
    const { device, link, runPlan, runUndo } = await importSeries()
    const { record } = await runPlan(createMovePlan(link))
    device.user.editEvent(device.listStoredEvents()[eventIndex].id, { notes: 'Bring oranges' })
    const expectedContents = device.getContents()

    await runUndo(record)

    expect(device.getContents()).toEqual(expectedContents)
  })
})

it('does not add a single event in place of a series that could not be deleted', async () => {
  const { device, link, listTitles, runPlan } = await importSeries()
  device.failWrites(['Training'])
  const operations = [
    createDeleteOperation(link),
    createCreateOperation({ title: 'Last training' }),
  ]

  await runPlan(createPlan([], { items: [createPlanItem({ action: 'updated' })], operations }))

  expect(listTitles()).toEqual(['Training'])
})
