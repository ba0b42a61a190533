import {
  chooseRows,
  createDriverWithImport,
  createImportDriver,
} from '@test/matching/createImportDriver'
import {
  combineSeries,
  createCancellation,
  createEvent,
  createOverride,
  createSeries,
  getStarts,
  getTime,
  SERIES_FORMS,
} from '@test/matching/scheduleEvents'
import { createSnapshot } from '@test/factories/events'
import { FAMILY_CALENDAR } from '@test/fakes/calendar/defaultCalendars'

const GAME = createEvent('Northside', 6, { location: 'Pitch 1' })
const CANCELLED = { status: 'cancelled', sequence: 1 }
const CHOOSE_FIRST_ROW = chooseRows({ 0: { selected: true } })

describe('after an applied cancellation', () => {
  let driver

  beforeEach(async () => {
    driver = await createDriverWithImport([GAME])
    await driver.importFile([{ ...GAME, ...CANCELLED }])
  })

  it('deselects the event in an older file', async () => {
    const row = await driver.matchFirstRow([GAME])

    expect(row).toMatchObject({ dupState: 'new', selected: false, match: { isOlder: true } })
  })

  it('adds the older event when the user selects it', async () => {
    await driver.importFile([GAME], CHOOSE_FIRST_ROW)

    expect(driver.listStarts()).toEqual(getStarts(6))
  })

  it('adds a reinstated event, although an older file came in between', async () => {
    await driver.importFile([GAME, createEvent('Party', 7)])

    expect(await driver.listRowStates([{ ...GAME, sequence: 2 }])).toEqual(['new create'])
  })
})

describe.each(SERIES_FORMS)('an older file of %s', (_, form) => {
  const SERIES = createSeries(form)
  const FILE_WITH_MOVE = combineSeries(SERIES, createOverride(8))
  const CANCELLATION = { ...createCancellation(8), ...CANCELLED }

  it.each([
    ['series or its override', FILE_WITH_MOVE, { ...SERIES, ...CANCELLED }, []],
    ['occurrence', [SERIES], CANCELLATION, [1, 15, 22]],
    ['override', FILE_WITH_MOVE, CANCELLATION, [1, 15, 22]],
  ])('does not bring back a cancelled %s', async (__, events, cancellation, expectedDays) => {
    const driver = await createDriverWithImport(events)
    await driver.importFile([cancellation])

    await driver.importFile(events)

    expect(driver.listStarts()).toEqual(getStarts(...expectedDays))
  })
})

describe('an event that the user renamed and moved', () => {
  const EDIT = { title: 'Big game', ...getTime(7) }

  it('is not added again by default', async () => {
    const driver = await createDriverWithImport([GAME])
    driver.editEvent(0, EDIT)

    const row = await driver.matchFirstRow([GAME])

    expect(row).toMatchObject({ selected: false, match: { reviewReason: 'renamedOrMoved' } })
  })

  it('stays as it is when the user adds the row', async () => {
    const driver = await createDriverWithImport([GAME])
    driver.editEvent(0, EDIT)

    await driver.importFile([GAME], CHOOSE_FIRST_ROW)

    expect(driver.listStarts()).toEqual(getStarts(6, 7))
  })

  it('is not confused with an unrelated event that has taken its id', async () => {
    const driver = createImportDriver('android')
    const { user, reuseRowIds, listStoredEvents } = driver.device
    await driver.importFile([GAME])
    reuseRowIds()
    user.deleteEvent(listStoredEvents()[0].id)
    user.addEvent(FAMILY_CALENDAR.id, createSnapshot({ title: 'Dentist', ...getTime(9) }))

    expect(await driver.listRowStates([GAME])).toEqual(['new create'])
  })
})
