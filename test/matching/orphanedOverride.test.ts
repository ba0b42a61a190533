import { PERSONAL_CALENDAR } from '@test/fakes/calendar/defaultCalendars'
import { createRunActions } from '@test/fault-injection/createRunDriver'
import { chooseRows, createDriverWithImport } from './createImportDriver'
import {
  combineSeries,
  createOverride,
  createSeries,
  getStarts,
  SERIES_FORMS,
} from './scheduleEvents'

describe.each(SERIES_FORMS)('a file that restores %s without its orphaned override', (_, form) => {
  const SERIES = createSeries(form)

  /** Cancels the import that removes the series before its last write, which removes the override. */
  const orphanOverride = async () => {
    const driver = await createDriverWithImport(combineSeries(SERIES, createOverride(8)))
    const plan = await driver.planFile([{ ...SERIES, status: 'cancelled' }])
    await createRunActions(driver).runPlan(plan, { cancelAfter: plan.operations.length - 1 })
    return driver
  }

  it('returns the occurrence to the series in the first import', async () => {
    const driver = await orphanOverride()

    await driver.importFile([SERIES])

    expect(driver.listStarts()).toEqual(getStarts(1, 8, 15, 22))
  })

  it('plans no write for the second import', async () => {
    const driver = await orphanOverride()
    await driver.importFile([SERIES])

    expect((await driver.planFile([SERIES])).operations).toEqual([])
  })

  it('has a notice for Summary', async () => {
    const driver = await orphanOverride()

    const { notices } = await driver.planFile([SERIES])

    expect(notices.map(notice => notice.type)).toContain('overridesReverted')
  })

  it('keeps the override when the series is deselected', async () => {
    const driver = await orphanOverride()

    await driver.importFile([SERIES], chooseRows([{ selected: false }]))

    expect(driver.listStarts()).toEqual(getStarts(9))
  })

  it('keeps the override when the series is added to another calendar', async () => {
    const driver = await orphanOverride()

    await driver.importFile([SERIES], { calendar: PERSONAL_CALENDAR })

    expect(driver.listStarts()).toEqual(getStarts(9))
    expect(driver.listStarts(PERSONAL_CALENDAR)).toEqual(getStarts(1, 8, 15, 22))
  })

  it('keeps an override that the user edited', async () => {
    const driver = await orphanOverride()
    driver.editEvent(0, { notes: 'Bring boots' })

    await driver.importFile([SERIES])
    await driver.importFile([SERIES])

    expect(driver.listStarts()).toEqual(getStarts(1, 9, 15, 22))
  })

  it('brings the override back on undo', async () => {
    const driver = await orphanOverride()
    const { record } = await driver.importFile([SERIES])

    await driver.undoImport(record)

    expect(driver.listStarts()).toEqual(getStarts(9))
  })
})
