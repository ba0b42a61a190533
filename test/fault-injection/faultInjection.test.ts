import { NATIVE_PLATFORMS } from '@test/fakes/calendar/createTestDevice'
import { FAULT_MODES } from './createFaultInjector'
import { createMixedImport } from './createMixedImport'

const CASES = NATIVE_PLATFORMS.flatMap(platform => FAULT_MODES.map(mode => [platform, mode]))

const prepareImport = scenario => actions => actions.runImport(scenario.operations)

const prepareUndo = async scenario => {
  const { record } = await scenario.restartApp().runImport(scenario.operations)
  return actions => actions.runUndo(record)
}

const getSortKey = ({ title, location }) => `${title}/${location}`
const sortEvents = events =>
  [...events].sort((left, right) => getSortKey(left).localeCompare(getSortKey(right)))

const expectCompleteUndo = async app => {
  const { device, record, firstRecord, runUndo } = app

  if (record) {
    expect((await runUndo(record)).record).toMatchObject({
      status: 'undone',
      needsAttention: false,
    })
  }
  expect(device.getContents()).toEqual(app.originalContents)

  // The first import's links must have followed every change of id.
  await runUndo(firstRecord)
  expect(device.getContents()).toMatchObject([app.userEvent])
}

describe.each(CASES)('on %s, with a %s at each native call in turn', (platform, mode) => {
  const checkEveryCall = async (prepareRun, checkRecovery) => {
    for (let callIndex = 0; ; callIndex += 1) {
      const scenario = await createMixedImport(platform)
      const startRun = await prepareRun(scenario)
      if (!(await scenario.runWithFault({ mode, callIndex }, startRun))) {
        expect(callIndex).toBeGreaterThan(3 * scenario.operations.length)
        return
      }
      const actions = scenario.restartApp()
      const [firstRecord, record] = (await actions.readRecords()).reverse()
      await checkRecovery({ ...scenario, ...actions, firstRecord, record }).catch(error => {
        throw new Error(`callIndex ${callIndex}: ${error.message}`)
      })
    }
  }

  it('a retry of the import yields each event exactly once', async () => {
    await checkEveryCall(prepareImport, async app => {
      const { device, operations, record, userEvent } = app

      const result = await (record ? app.runRetry(record) : app.runImport(operations))

      const expectedEvents = [
        userEvent,
        ...operations.flatMap(({ writtenSnapshot }) => writtenSnapshot ?? []),
      ]
      expect(sortEvents(device.getContents())).toMatchObject(sortEvents(expectedEvents))
      expect(result.record).toMatchObject({
        status: 'complete',
        counts: { created: 4, updated: 4, removed: 2 },
      })
    })
  })

  it('an undo of the import yields the original calendar', async () => {
    await checkEveryCall(prepareImport, expectCompleteUndo)
  })

  it.each([
    ['import', prepareImport],
    ['undo', prepareUndo],
  ])('recovery resolves the write in flight of the %s', async (_name, prepareRun) => {
    await checkEveryCall(prepareRun, async app => {
      await app.runRecovery()

      expect((await app.readRecords()).filter(record => record.hasUnresolvedWrite)).toEqual([])
      await expectCompleteUndo(app)
    })
  })

  it('a second undo finishes the first', async () => {
    await checkEveryCall(prepareUndo, expectCompleteUndo)
  })
})
