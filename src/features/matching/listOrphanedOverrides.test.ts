import { chooseRows, createDriverWithImport } from '@test/matching/createImportDriver'
import {
  combineSeries,
  createOverride,
  createSeries,
  getStarts,
  SERIES_FORMS,
} from '@test/matching/scheduleEvents'

const SINGLE_EVENT = createSeries({ rrule: null })
const CANCELLATION = { ...SINGLE_EVENT, status: 'cancelled' }

describe.each(SERIES_FORMS)('an imported override of %s', (_, form) => {
  const createFile = (fields = {}) =>
    combineSeries(createSeries({ ...form, ...fields }), createOverride(8, fields))

  it('is removed by a cancellation without a rule', async () => {
    const driver = await createDriverWithImport(createFile())

    await driver.importFile([CANCELLATION])

    expect(driver.listStarts()).toEqual([])
  })

  it('is removed by the cancellation of a series that is not in the calendar', async () => {
    const driver = await createDriverWithImport(createFile(), chooseRows([{ selected: false }]))

    await driver.importFile([CANCELLATION])

    expect(driver.listStarts()).toEqual([])
  })

  it('stays when the cancellation has a lower sequence', async () => {
    const driver = await createDriverWithImport(createFile({ sequence: 2 }))

    await driver.importFile([{ ...CANCELLATION, sequence: 1 }])

    expect(driver.listStarts()).toEqual(getStarts(1, 9, 15, 22))
  })

  it('stays when an unrelated cancellation reuses its counter UID', async () => {
    const driver = await createDriverWithImport(createFile({ uid: '1' }))

    await driver.importFile([{ ...CANCELLATION, uid: '1', title: 'Dentist' }])

    expect(driver.listStarts()).toEqual(getStarts(1, 9, 15, 22))
  })

  it('is listed as missing when a single event replaces the series', async () => {
    const driver = await createDriverWithImport(createFile())

    expect(await driver.listRowStates([SINGLE_EVENT])).toEqual(['changed update', 'missing none'])
  })
})
