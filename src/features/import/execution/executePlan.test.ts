import { createSnapshot } from '@test/factories/events'
import {
  createCreateOperation,
  createDeleteOperation,
  createPlan,
  createPlanItem,
  createUpdateOperation,
} from '@test/factories/history'
import { FAMILY_CALENDAR } from '@test/fakes/calendar/defaultCalendars'
import { createRunDriver } from '@test/fault-injection/createRunDriver'

const THREE_CREATES = ['A', 'B', 'C'].map(title => createCreateOperation({ title }))

const runAfterFirstWrite = action => ({
  onProgress: ({ completedCount }) => completedCount === 1 && action(),
})

describe('a finished import', () => {
  const runMixedImport = async () => {
    const driver = createRunDriver()
    const { links } = await driver.importEvents({ title: 'A' }, { title: 'B' })
    const result = await driver.runImport([
      createUpdateOperation(links[0], { location: 'Pitch 2' }),
      createDeleteOperation(links[1]),
      createCreateOperation({ title: 'C' }),
    ])
    return { driver, ...result }
  }

  it('applies every operation', async () => {
    const { driver } = await runMixedImport()

    expect(driver.device.getContents()).toMatchObject([
      createSnapshot({ title: 'A', location: 'Pitch 2' }),
      createSnapshot({ title: 'C' }),
    ])
  })

  it('returns a complete record with its counts', async () => {
    const { record } = await runMixedImport()

    expect(record).toMatchObject({
      kind: 'update',
      status: 'complete',
      needsAttention: false,
      stopReason: null,
      plannedCount: 3,
      counts: { created: 1, updated: 1, removed: 1, skipped: 0, failed: 0 },
    })
  })

  it('stores the returned record', async () => {
    const { driver, record } = await runMixedImport()

    expect((await driver.readRecords())[0]).toEqual(record)
  })
})

it('starts a new schedule when the plan has none', async () => {
  const { record } = await createRunDriver().runPlan(
    createPlan(THREE_CREATES, { scheduleId: null }),
  )

  expect(record).toMatchObject({ kind: 'import', scheduleId: record.id })
})

it('stores a complete record when there is nothing to write', async () => {
  const driver = createRunDriver()
  const items = [createPlanItem({ action: null, skipReason: 'duplicate' })]

  await driver.runPlan(createPlan([], { items }))

  expect(await driver.readRecords()).toMatchObject([{ status: 'complete', counts: { skipped: 1 } }])
})

it('counts the operations of one item as one event', async () => {
  const plan = createPlan([], { items: [createPlanItem()], operations: THREE_CREATES })

  const { record } = await createRunDriver().runPlan(plan)

  expect(record.counts.created).toBe(1)
})

it('does not double an occurrence of an expanded series that is in the calendar', async () => {
  const driver = createRunDriver()
  const { start, end } = createSnapshot()
  driver.device.user.addEvent(FAMILY_CALENDAR.id, createSnapshot())

  await driver.runImport([
    { ...createCreateOperation(), parentSeries: { start, end, rrule: null } },
  ])

  expect(driver.device.getContents()).toHaveLength(1)
})

it('stores an interrupted record before the first write', async () => {
  const driver = createRunDriver()
  let storedRecords
  jest.spyOn(driver.services.calendar, 'createEvent').mockImplementation(async () => {
    storedRecords = await driver.readRecords()
    return 'event-1'
  })

  await driver.runImport([createCreateOperation()])

  expect(storedRecords).toMatchObject([
    { status: 'partial', stopReason: 'interrupted', needsAttention: true },
  ])
})

it('reports progress before the first write and after each', async () => {
  const onProgress = jest.fn()

  await createRunDriver().runImport(THREE_CREATES, { onProgress })

  expect(onProgress.mock.calls.map(([progress]) => progress.completedCount)).toEqual([0, 1, 2, 3])
})

it('stops between writes when it is cancelled', async () => {
  const driver = createRunDriver()

  const { record } = await driver.runImport(THREE_CREATES, { cancelAfter: 2 })

  expect(driver.listTitles()).toEqual(['A', 'B'])
  expect(record).toMatchObject({
    status: 'cancelled',
    needsAttention: false,
    counts: { created: 2 },
  })
})

it('is complete when Cancel comes after the last write', async () => {
  const { record } = await createRunDriver().runImport(THREE_CREATES, { cancelAfter: 3 })

  expect(record.status).toBe('complete')
})

it('continues after a rejected write and ends as partial', async () => {
  const driver = createRunDriver()
  driver.device.failWrites(['B'])

  const { record, outcomes } = await driver.runImport(THREE_CREATES)

  expect(outcomes.map(({ status }) => status)).toEqual(['created', 'failed', 'created'])
  expect(record).toMatchObject({ status: 'partial', needsAttention: true, counts: { failed: 1 } })
})

it.each(
  [
    ['permissionDenied', ({ device }) => device.setPermission('denied')],
    ['calendarMissing', ({ device }) => device.user.deleteCalendar(FAMILY_CALENDAR.id)],
    ['storageFailed', ({ services }) => services.history.setWriteFailure(true)],
  ].flatMap(row => ['android', 'ios'].map(platform => [platform, ...row])),
)(
  'ends on %s with the stopReason %s and no failed event',
  async (platform, stopReason, injectFault) => {
    const driver = createRunDriver(platform)

    const { record, outcomes } = await driver.runImport(
      THREE_CREATES,
      runAfterFirstWrite(() => injectFault(driver)),
    )

    expect(record).toMatchObject({ status: 'partial', needsAttention: true, stopReason })
    expect(outcomes.map(({ status }) => status)).toEqual(['created', 'pending', 'pending'])
  },
)

it('writes no event when the record cannot be stored', async () => {
  const driver = createRunDriver()
  driver.services.history.setWriteFailure(true)

  await expect(driver.runImport(THREE_CREATES)).rejects.toThrow('Storage writes')

  expect(driver.listTitles()).toEqual([])
})

describe('cost', () => {
  const createOperations = eventCount =>
    Array.from({ length: eventCount }, (_, index) =>
      createCreateOperation({ title: `Game ${index}` }),
    )

  const measureBytesPerEvent = async eventCount => {
    const driver = createRunDriver()
    const setMany = jest.spyOn(driver.services.history.storage.content, 'setMany')
    await driver.runImport(createOperations(eventCount))
    return Buffer.byteLength(JSON.stringify(setMany.mock.calls)) / eventCount
  }

  it('writes as many bytes per event for 1,000 events as for 10', async () => {
    const ratio = (await measureBytesPerEvent(1000)) / (await measureBytesPerEvent(10))

    expect(ratio).toBeLessThan(1.05)
  })

  it('lists the calendar once for the creates of one year', async () => {
    const driver = createRunDriver()
    const listOccurrences = jest.spyOn(driver.services.calendar, 'listOccurrences')

    await driver.runImport(createOperations(50))

    expect(listOccurrences).toHaveBeenCalledTimes(1)
  })
})
