import { TEST_PLATFORMS } from '@test/fakes/calendar/createTestDevice'

import { createImportDriver } from './createImportDriver'
import {
  combineSeries,
  createOverride,
  createSeries,
  getStarts,
  SERIES_FORMS,
} from './scheduleEvents'

const MOVE = createOverride(8)
const FAILING_WRITES = [
  ['exclusion', snapshot => snapshot.start !== MOVE.start],
  ['single event', snapshot => snapshot.start === MOVE.start],
]

describe.each(TEST_PLATFORMS)('an override on %s', platform => {
  describe.each(SERIES_FORMS)('of %s', (_, form) => {
    const SERIES = createSeries(form)

    describe.each(FAILING_WRITES)('whose %s was not written', (__, shouldFail) => {
      let driver, record

      beforeEach(async () => {
        driver = createImportDriver(platform)
        await driver.importFile([SERIES])
        driver.device.failWrites(shouldFail)
        ;({ record } = await driver.importFile([MOVE]))
        driver.device.failWrites([])
      })

      it('is reported as failed', () => {
        expect(record).toMatchObject({ status: 'partial', counts: { failed: 1 } })
      })

      it('is repaired by Try again', async () => {
        await driver.retryImport(record)

        expect(driver.listStarts()).toEqual(getStarts(1, 9, 15, 22))
      })

      it.each([
        ['alone', [MOVE]],
        ['with its series', combineSeries(SERIES, MOVE)],
      ])('is repaired by importing it again %s', async (___, events) => {
        await driver.importFile(events)

        expect(driver.listStarts()).toEqual(getStarts(1, 9, 15, 22))
      })

      it('is not doubled by Try again after a second import', async () => {
        await driver.importFile([MOVE])

        await driver.retryImport(record)

        expect(driver.listStarts()).toEqual(getStarts(1, 9, 15, 22))
      })

      it('is undone', async () => {
        await driver.undoImport(record)

        expect(driver.listStarts()).toEqual(getStarts(1, 8, 15, 22))
      })
    })
  })
})
