import { createDriverWithImport } from '@test/matching/createImportDriver'
import {
  createSeries,
  getStart,
  getStarts,
  getTime,
  SERIES_FORMS,
} from '@test/matching/scheduleEvents'

const [[, NATIVE_FORM], [, EXPANDED_FORM]] = SERIES_FORMS

describe.each(SERIES_FORMS)('a new version of %s', (_, form) => {
  const SERIES = createSeries(form)

  it.each([
    ['a longer rule', { rrule: 'FREQ=WEEKLY;COUNT=5' }, [1, 8, 15, 22, 29]],
    ['a shorter rule', { rrule: 'FREQ=WEEKLY;COUNT=2' }, [1, 8]],
    ['an exclusion', { exDates: getStarts(8) }, [1, 15, 22]],
    ['an extra date', { rDates: [getTime(10)] }, [1, 8, 10, 15, 22]],
    ['another weekday', getTime(2), [2, 9, 16, 23]],
    ['no rule', { rrule: null }, [1]],
    ['a cancellation', { status: 'cancelled' }, []],
  ])('writes the dates of %s', async (__, changes, expectedDays) => {
    const driver = await createDriverWithImport([SERIES])

    await driver.importFile([{ ...SERIES, ...changes }])

    expect(driver.listStarts()).toEqual(getStarts(...expectedDays))
  })

  it.each([
    ['rrule', { rrule: 'FREQ=WEEKLY;COUNT=5' }],
    ['exDates', { exDates: getStarts(8) }],
    ['time', getTime(1, 11)],
  ])('reports a change of %s alone', async (field, changes) => {
    const driver = await createDriverWithImport([SERIES])

    const { match } = await driver.matchFirstRow([{ ...SERIES, ...changes }])

    expect(match.changedFields).toEqual([field])
  })

  it('keeps a note when the time of day changes', async () => {
    const driver = await createDriverWithImport([SERIES])
    driver.editEvent(0, { notes: 'Bring boots' })

    await driver.importFile([{ ...SERIES, ...getTime(1, 11) }])

    expect(driver.device.getContents()[0]).toMatchObject({
      start: getStart(1, 11),
      notes: 'Bring boots',
    })
  })
})

describe('an expanded series', () => {
  const SERIES = createSeries(EXPANDED_FORM)

  it('writes only the occurrences that differ', async () => {
    const driver = await createDriverWithImport([SERIES])

    const { operations } = await driver.planFile([{ ...SERIES, ...getTime(8) }])

    expect(operations.map(({ action, fileSnapshot }) => [action, fileSnapshot.start])).toEqual([
      ['deleted', getStart(1)],
      ['created', getStart(29)],
    ])
  })

  it('does not bring back an occurrence that the user deleted', async () => {
    const driver = await createDriverWithImport([SERIES])
    driver.device.user.deleteEvent(driver.device.listStoredEvents()[1].id)

    await driver.importFile([{ ...SERIES, location: 'Hall' }])

    expect(driver.listStarts()).toEqual(getStarts(1, 15, 22))
  })

  it('skips by default a version that drops an edited occurrence', async () => {
    const driver = await createDriverWithImport([SERIES])
    driver.editEvent(1, { notes: 'Bring boots' })

    expect(await driver.listRowStates([{ ...SERIES, exDates: getStarts(8) }])).toEqual([
      'changed skip',
    ])
  })

  it('gives added occurrences the chosen reminder', async () => {
    const driver = await createDriverWithImport([SERIES], { reminder: 60 })

    await driver.importFile([{ ...SERIES, rrule: 'FREQ=WEEKLY;COUNT=5' }])

    expect(driver.device.getContents()[4].alarms).toEqual([60])
  })

  it.each([
    ['from', NATIVE_FORM, EXPANDED_FORM],
    ['to', EXPANDED_FORM, NATIVE_FORM],
  ])('changes %s a native series without doubles', async (_, oldForm, newForm) => {
    const driver = await createDriverWithImport([createSeries(oldForm)])

    await driver.importFile([createSeries({ ...newForm, rrule: 'FREQ=WEEKLY;COUNT=3' })])

    expect(driver.listStarts()).toEqual(getStarts(1, 8, 15))
  })
})

describe('a truncated expansion a month after its import', () => {
  const ENDLESS_SERIES = createSeries({ ...EXPANDED_FORM, rrule: 'FREQ=DAILY' })
  const now = Date.parse(getStart(31, 0))
  let driver

  beforeAll(async () => {
    driver = await createDriverWithImport([ENDLESS_SERIES])
    jest.spyOn(Date, 'now').mockReturnValue(now)
  })

  afterAll(() => jest.restoreAllMocks())

  it('is still a duplicate', async () => {
    expect(await driver.listRowStates([ENDLESS_SERIES])).toEqual(['duplicate skip'])
  })

  it('updates every written occurrence, including the past ones', async () => {
    const { operations } = await driver.planFile([{ ...ENDLESS_SERIES, location: 'Hall' }], { now })

    expect(operations.filter(({ action }) => action === 'updated')).toHaveLength(1000)
  })
})

describe('a truncated expansion of which most dates have passed', () => {
  const ENDLESS_SERIES = createSeries({ ...EXPANDED_FORM, rrule: 'FREQ=DAILY' })
  const now = Date.parse(getStart(601, 0))
  let driver

  beforeAll(async () => {
    driver = await createDriverWithImport([ENDLESS_SERIES])
    jest.spyOn(Date, 'now').mockReturnValue(now)
  })

  afterAll(() => jest.restoreAllMocks())

  it('is offered as a longer rule', async () => {
    expect(await driver.matchFirstRow([ENDLESS_SERIES])).toMatchObject({
      dupAction: 'update',
      match: { changedFields: ['rrule'], before: { rrule: 'FREQ=DAILY;UNTIL=20291124T090000Z' } },
    })
  })

  it('only adds the dates after the last written one', async () => {
    const { operations } = await driver.planFile([ENDLESS_SERIES], { now })

    expect(operations.map(({ action, fileSnapshot }) => [action, fileSnapshot.start])).toEqual(
      Array.from({ length: 600 }, (_, index) => ['created', getStart(1001 + index)]),
    )
  })
})
