import { describeOutcome } from '@/features/history/components/describeOutcome'
import { NATIVE_PLATFORMS } from '@test/fakes/calendar/createTestDevice'
import { createImportDriver } from '@test/matching/createImportDriver'
import {
  combineSeries,
  createEvent,
  createOverride,
  createSeries,
  getStart,
  getStarts,
  getTime,
  regenerateUids,
} from '@test/matching/scheduleEvents'
import { createRunActions } from './createRunDriver'
import { terminateAfterCall } from './terminateAfterCall'

const SERIES = createSeries()
const SINGLE_EVENT = createSeries({ rrule: null })
const EXPANDED_SERIES = { ...SINGLE_EVENT, rDates: [getTime(8), getTime(15)] }

const createSeriesAt = hour => createSeries(getTime(1, hour))
const getStartsAt = hour => [1, 8, 15, 22].map(day => getStart(day, hour))

const createDriver = platform => {
  const driver = createImportDriver(platform)
  const { calendar, history } = driver
  const actions = createRunActions({ calendar, history })

  return {
    ...driver,
    ...actions,

    /** Terminates `startRun` after a call of `methodName`, and fails the recovery that follows. */
    leaveUnresolvedWrite: async (methodName, startRun) => {
      const termination = terminateAfterCall(calendar, methodName)
      startRun()
      await termination
      history.setWriteFailure(true)
      await actions.runRecovery()
      history.setWriteFailure(false)
    },

    /** Recovers, and then retries each unfinished import, newest first. */
    finishRecords: async () => {
      await actions.runRecovery()
      for (const record of await history.listRecordsByCreation()) {
        if (record.status !== 'complete' && !record.undoCounts) await actions.runRetry(record)
      }
    },
  }
}

describe('after an unresolved replacement on iOS', () => {
  const interruptReplacement = async () => {
    const driver = createDriver('ios')
    const { record } = await driver.importFile([SERIES])
    await driver.leaveUnresolvedWrite('deleteEvent', () => driver.importFile([createSeriesAt(11)]))
    return { ...driver, firstRecord: record }
  }

  it('a newer file adds no second series', async () => {
    const driver = await interruptReplacement()

    await driver.importFile([createSeriesAt(14)])
    await driver.finishRecords()

    expect(driver.listStarts()).toEqual(getStartsAt(11))
  })

  it('a newer file is applied once recovery has succeeded', async () => {
    const driver = await interruptReplacement()
    await driver.importFile([createSeriesAt(14)])
    await driver.runRecovery()

    await driver.importFile([createSeriesAt(14)])

    expect(driver.listStarts()).toEqual(getStartsAt(14))
  })

  it('the plan skips only that event, with a notice', async () => {
    const driver = await interruptReplacement()

    const plan = await driver.planFile([createSeriesAt(14), createEvent('Northside', 6)])

    expect(plan.items).toMatchObject([{ action: null }, { action: 'created' }])
    expect(plan.notices).toMatchObject([{ type: 'blocked', title: 'Training' }])
  })

  it('the result names the unfinished change as the reason for the skip', async () => {
    const driver = await interruptReplacement()

    const { record, outcomes } = await driver.importFile([createSeriesAt(14)])

    const { items } = await driver.history.readRecordContent(record.id)
    expect(items).toMatchObject([{ skipReason: 'blocked' }])
    expect(outcomes.map(describeOutcome)).toEqual([
      expect.stringContaining('earlier change not finished'),
    ])
  })

  it('the plan skips that event under a regenerated UID', async () => {
    const driver = await interruptReplacement()

    const plan = await driver.planFile(regenerateUids([SERIES]))

    expect(plan.operations).toEqual([])
  })

  it.each([
    ['an earlier event', createEvent('Training', -40)],
    ['a later event', createEvent('Training', 90)],
    ['a later series', createEvent('Training', 90, { rrule: 'FREQ=WEEKLY' })],
  ])('the plan adds %s with that title and another UID', async (_, event) => {
    const driver = await interruptReplacement()

    const plan = await driver.planFile([createSeriesAt(14), event])

    expect(plan.items).toMatchObject([{ action: null }, { action: 'created' }])
  })

  it.each([
    ['an event on a nearby day', createEvent('Training', 24)],
    ['an overlapping series', createEvent('Training', -40, { rrule: 'FREQ=WEEKLY' })],
  ])('the plan skips %s with that title and another UID', async (_, event) => {
    const driver = await interruptReplacement()

    const plan = await driver.planFile([createSeriesAt(14), event])

    expect(plan.notices).toMatchObject([{ type: 'blocked' }, { type: 'blocked' }])
  })

  it('the undo of the first import can be finished later', async () => {
    const driver = await interruptReplacement()
    const { record } = await driver.runUndo(driver.firstRecord)
    await driver.runRecovery()

    await driver.runUndo(record, { includeEdited: true })

    expect(record).toMatchObject({ undoCounts: { kept: 1, missing: 0 } })
    expect(driver.listStarts()).toEqual([])
  })
})

describe.each(NATIVE_PLATFORMS)('on %s, while a write is unresolved', platform => {
  it('the retry of an earlier import does not add the dates of an updated series', async () => {
    const driver = createDriver(platform)
    const plan = await driver.planFile([EXPANDED_SERIES])
    const { record } = await driver.runPlan(plan, { cancelAfter: 1 })
    await driver.leaveUnresolvedWrite('updateEvent', () => driver.importFile([SERIES]))

    await driver.runRetry(record)
    await driver.finishRecords()

    expect(driver.listStarts()).toEqual(getStarts(1, 8, 15, 22))
  })

  it('a deferred retry names the other import as the reason', async () => {
    const driver = createDriver(platform)
    const { record } = await driver.runPlan(await driver.planFile([SERIES]), { cancelAfter: 0 })
    await driver.leaveUnresolvedWrite('createEvent', () => driver.importFile([SERIES]))

    const { outcomes } = await driver.runRetry(record)

    expect(outcomes.map(describeOutcome)).toEqual([
      'Another import of it was interrupted. Finish that one first.',
    ])
    expect(await driver.readLinks(record)).toMatchObject([{ error: 'blocked' }])
  })

  it('a retry adds an event with that title on an unrelated date', async () => {
    const driver = createDriver(platform)
    const plan = await driver.planFile([createEvent('Training', 90)])
    const { record } = await driver.runPlan(plan, { cancelAfter: 0 })
    await driver.leaveUnresolvedWrite('createEvent', () => driver.importFile([SERIES]))

    await driver.runRetry(record)

    expect(driver.listStarts()).toEqual(getStarts(1, 8, 15, 22, 90))
  })

  it('a newer file adds no override beside an updated series', async () => {
    const driver = createDriver(platform)
    await driver.importFile([SINGLE_EVENT])
    await driver.leaveUnresolvedWrite('updateEvent', () => driver.importFile([SERIES]))

    await driver.importFile(combineSeries(SERIES, createOverride(8)))
    await driver.finishRecords()

    expect(driver.listStarts()).toEqual(getStarts(1, 8, 15, 22))
  })

  it('a newer file adds no copy of an event that an undo has restored', async () => {
    const driver = createDriver(platform)
    await driver.importFile([SERIES])
    const { record } = await driver.importFile([{ ...SERIES, status: 'cancelled' }])
    await driver.leaveUnresolvedWrite('createEvent', () => driver.runUndo(record))

    await driver.importFile([createSeriesAt(14)])
    await driver.finishRecords()

    expect(driver.listStarts()).toEqual(getStarts(1, 8, 15, 22))
  })
})
