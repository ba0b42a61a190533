import { FAMILY_CALENDAR, WORK_CALENDAR } from '@test/fakes/calendar/defaultCalendars'
import {
  chooseRows,
  createDriverWithImport,
  createImportDriver,
} from '@test/matching/createImportDriver'
import {
  changeEvent,
  combineSeries,
  createCancellation,
  createOverride,
  createSeries,
  getStart,
  getStarts,
  getTime,
  numberUids,
  regenerateUids,
  SERIES_FORMS,
} from '@test/matching/scheduleEvents'

const SKIP = { dupAction: 'skip' }
const DESELECT = { selected: false }

describe.each(SERIES_FORMS)('overrides of %s', (_, form) => {
  const SERIES = createSeries(form)
  const MOVE = createOverride(8)
  const FILE_WITH_MOVE = combineSeries(SERIES, MOVE)

  it.each([
    ['a move alone', [[SERIES], [MOVE]], [1, 9, 15, 22]],
    ['a cancellation alone', [[SERIES], [createCancellation(8)]], [1, 15, 22]],
    ['several overrides alone', [[SERIES], [MOVE, createCancellation(15)]], [1, 9, 22]],
    ['a move alone, twice', [[SERIES], [MOVE], [MOVE]], [1, 9, 15, 22]],
    ['a move alone, then the original', [[SERIES], [MOVE], [SERIES]], [1, 9, 15, 22]],
    ['a move alone, then with its series', [[SERIES], [MOVE], FILE_WITH_MOVE], [1, 9, 15, 22]],
    [
      'a move that names only the date',
      [[SERIES], [{ ...MOVE, recurrenceId: '2027-03-08' }]],
      [1, 9, 15, 22],
    ],
    ['a move before its series', [[MOVE], [SERIES], [SERIES]], [1, 9, 15, 22]],
    ['a move, then its cancellation', [FILE_WITH_MOVE, [createCancellation(8)]], [1, 15, 22]],
    ['a dropped move', [FILE_WITH_MOVE, [SERIES]], [1, 8, 15, 22]],
    ['a move replaced by an exclusion', [FILE_WITH_MOVE, FILE_WITH_MOVE.slice(0, 1)], [1, 15, 22]],
    ['a move, then a cancelled series', [FILE_WITH_MOVE, [{ ...SERIES, status: 'cancelled' }]], []],
    ['cancellations of every occurrence', [[SERIES], [1, 8, 15, 22].map(createCancellation)], []],
    [
      'a new room on the first date',
      [[SERIES], [createOverride(1, { ...getTime(1), location: 'Hall' })]],
      [1, 8, 15, 22],
    ],
    [
      'a move alone under a counter UID',
      [numberUids([SERIES]), numberUids([MOVE])],
      [1, 9, 15, 22],
    ],
    [
      'a move added and dropped under regenerated UIDs',
      [[SERIES], regenerateUids(FILE_WITH_MOVE, 'v2'), regenerateUids([SERIES], 'v3')],
      [1, 8, 15, 22],
    ],
  ])('shows each occurrence once after %s', async (__, files, expectedDays) => {
    const driver = createImportDriver()

    for (const file of files) await driver.importFile(file)

    expect(driver.listStarts()).toEqual(getStarts(...expectedDays))
  })

  it('shows an added override as the only change', async () => {
    const driver = await createDriverWithImport([SERIES])

    expect(await driver.listRowStates(FILE_WITH_MOVE)).toEqual(['duplicate skip', 'changed update'])
  })

  it('compares an override with the occurrence that it replaces', async () => {
    const driver = await createDriverWithImport([SERIES])

    const { match } = await driver.matchFirstRow([MOVE])

    expect(match).toMatchObject({ changedFields: ['time'], before: getTime(8), after: getTime(9) })
  })

  it.each([
    [{}, {}, 9],
    [SKIP, {}, 9],
    [DESELECT, {}, 9],
    [{}, SKIP, 8],
    [{}, DESELECT, 8],
  ])(
    'lets the override decide with series %j and override %j',
    async (seriesChoice, overrideChoice, expectedDay) => {
      const driver = await createDriverWithImport([SERIES])
      const file = changeEvent(FILE_WITH_MOVE, 0, { location: 'Hall' })

      await driver.importFile(file, chooseRows([seriesChoice, overrideChoice]))

      expect(driver.listStarts()).toEqual(getStarts(1, expectedDay, 15, 22))
    },
  )

  it('writes each device event once for several rows', async () => {
    const driver = await createDriverWithImport([SERIES])
    const file = combineSeries({ ...SERIES, location: 'Hall' }, MOVE, createCancellation(15))

    const { operations } = await driver.planFile(file)

    expect(operations.flatMap(operation => operation.calendarEventId ?? [])).toEqual(
      driver.device.listStoredEvents().map(event => event.id),
    )
  })

  it('puts a moved occurrence in the calendar of its series', async () => {
    const driver = await createDriverWithImport([SERIES])

    await driver.importFile([MOVE], { calendar: WORK_CALENDAR })

    expect(driver.listStarts(FAMILY_CALENDAR)).toEqual(getStarts(1, 9, 15, 22))
  })

  it("carries the user's note to a moved occurrence", async () => {
    const driver = await createDriverWithImport([SERIES])
    driver.editEvent(0, { notes: 'Bring boots' })

    await driver.importFile([createOverride(1)])

    expect(driver.device.getContents()).toContainEqual(
      expect.objectContaining({ start: getStart(2), notes: 'Bring boots' }),
    )
  })

  it.each([
    ['stays by default', {}, 9],
    ['returns to the series when removed', { selected: true }, 8],
  ])('has a dropped override that the user edited and that %s', async (__, choice, expectedDay) => {
    const driver = await createDriverWithImport([...FILE_WITH_MOVE].reverse())
    driver.editEvent(0, { notes: 'Bring boots' })

    await driver.importFile([SERIES], chooseRows({ 1: choice }))

    expect(driver.listStarts()).toEqual(getStarts(1, expectedDay, 15, 22))
  })

  it('counts an occurrence that returns to a new series as part of it', async () => {
    const driver = await createDriverWithImport(FILE_WITH_MOVE, chooseRows([DESELECT]))
    await driver.importFile([SERIES], { getRowChoice: () => ({ selected: true }) })

    expect(await driver.listRowStates([SERIES])).toEqual(['duplicate skip'])
  })

  describe('with RANGE=THISANDFUTURE', () => {
    const rrule = 'FREQ=WEEKLY;COUNT=2'
    const SPLIT_FILE = [{ ...SERIES, rrule }, createOverride(15, { ...form, rrule })]

    it.each([
      ['updated', {}, [1, 8, 16, 23]],
      ['skipped', SKIP, [1, 8, 15, 22]],
    ])('has no doubles when the first part is %s', async (__, choice, expectedDays) => {
      const driver = await createDriverWithImport([SERIES])

      await driver.importFile(SPLIT_FILE, chooseRows([choice]))

      expect(driver.listStarts()).toEqual(getStarts(...expectedDays))
    })

    it('rejoins the series when a newer file drops the split', async () => {
      const driver = await createDriverWithImport(SPLIT_FILE)

      await driver.importFile([SERIES])

      expect(driver.listStarts()).toEqual(getStarts(1, 8, 15, 22))
    })
  })
})
