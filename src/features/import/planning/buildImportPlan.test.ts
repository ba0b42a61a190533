import { FAMILY_CALENDAR, WORK_CALENDAR } from '@test/fakes/calendar/defaultCalendars'
import {
  chooseRows,
  createDriverWithImport,
  createImportDriver,
} from '@test/matching/createImportDriver'
import {
  combineSeries,
  createEvent,
  createGames,
  createOverride,
  createSeries,
  getStart,
  getStarts,
  getTime,
} from '@test/matching/scheduleEvents'

const GAMES = createGames()
const [GAME] = GAMES

describe('buildImportPlan', () => {
  it('has items for the selected rows only', async () => {
    const plan = await createImportDriver().planFile(GAMES, chooseRows({ 1: { selected: false } }))

    expect(plan.items.map(item => item.title)).toEqual(['Northside', 'Valley', 'Eastfield'])
  })

  it('counts the items by what happens to them', async () => {
    const driver = await createDriverWithImport(GAMES)

    const { counts } = await driver.planFile([
      { ...GAMES[0], location: 'Pitch 2' },
      { ...GAMES[1], status: 'cancelled' },
      ...GAMES.slice(2),
      createEvent('Claim your prize', 30),
    ])

    expect(counts).toEqual({ created: 1, updated: 1, removed: 1, skipped: 2, flagged: 1 })
  })

  it.each([
    ['file', [15]],
    ['none', []],
    [0, [0]],
  ])('writes the alarms of the reminder choice %s', async (reminder, expectedAlarms) => {
    const event = { ...GAME, alarms: [{ minutesBefore: 15 }] }

    const driver = await createDriverWithImport([event], { reminder })

    expect(driver.device.getContents()[0].alarms).toEqual(expectedAlarms)
  })

  it('does not apply the reminder choice to an update', async () => {
    const driver = await createDriverWithImport([GAME])

    await driver.importFile([{ ...GAME, location: 'Pitch 2' }], { reminder: 60 })

    expect(driver.device.getContents()).toMatchObject([{ location: 'Pitch 2', alarms: [] }])
  })

  it.each([
    ['FREQ=HOURLY', 1, { omitsEarlierDates: false, omitsLaterDates: true }],
    ['FREQ=HOURLY', 10, { omitsEarlierDates: true, omitsLaterDates: true }],
    ['FREQ=HOURLY;COUNT=1010', 10, { omitsEarlierDates: true, omitsLaterDates: false }],
  ])('says which dates of %s it omits on %i March', async (rrule, day, expectedNotice) => {
    const options = { now: Date.parse(getStart(day)) }

    const { notices } = await createImportDriver().planFile([{ ...GAME, rrule }], options)

    expect(notices).toMatchObject([{ type: 'expanded', eventCount: 1000, ...expectedNotice }])
  })

  it.each([
    [{ type: 'flagged', warnings: ['Unknown zone.'] }, { warnings: ['Unknown zone.'] }],
    [{ type: 'privacyNotKept' }, { isPrivate: true }],
    [{ type: 'noOccurrences' }, { rrule: 'FREQ=DAILY;COUNT=1', exDates: [GAME.start] }],
    [
      {
        type: 'expanded',
        eventCount: 3,
        firstStart: getStart(6),
        lastStart: getStart(6, 11),
        omitsEarlierDates: false,
        omitsLaterDates: false,
      },
      { rrule: 'FREQ=HOURLY;COUNT=3' },
    ],
  ])('gives the notice %j', async (expectedNotice, changes) => {
    const { notices } = await createImportDriver().planFile([{ ...GAME, ...changes }])

    expect(notices).toMatchObject([expectedNotice])
  })

  it('says that an update stays in a calendar other than the target', async () => {
    const driver = await createDriverWithImport([GAME], { calendar: WORK_CALENDAR })

    const { notices } = await driver.planFile([{ ...GAME, location: 'Pitch 2' }])

    expect(notices).toMatchObject([{ type: 'otherCalendar', calendarId: WORK_CALENDAR.id }])
  })
})

describe('duplicates in another calendar', () => {
  const COPY_TO_WORK = { calendar: WORK_CALENDAR, copyDuplicates: true }

  const listStartsPerCalendar = driver => [FAMILY_CALENDAR, WORK_CALENDAR].map(driver.listStarts)

  it('offers to copy them', async () => {
    const driver = await createDriverWithImport(GAMES)

    const plan = await driver.planFile(GAMES, { calendar: WORK_CALENDAR })

    expect(plan).toMatchObject({ copyableDuplicateCount: 4, operations: [] })
  })

  it.each([
    ['the same file', GAME, GAME, [6]],
    ['an update', GAME, { ...GAME, ...getTime(7) }, [7]],
    ['a cancellation', GAME, { ...GAME, status: 'cancelled' }, []],
    ['an override', createSeries(), createOverride(8), [1, 9, 15, 22]],
  ])('keeps both copies equal after %s', async (_, event, laterEvent, expectedDays) => {
    const driver = await createDriverWithImport([event])
    await driver.importFile([event], COPY_TO_WORK)

    await driver.importFile([laterEvent], COPY_TO_WORK)

    expect(listStartsPerCalendar(driver)).toEqual([
      getStarts(...expectedDays),
      getStarts(...expectedDays),
    ])
  })

  it('copies a new override together with its series', async () => {
    const driver = await createDriverWithImport([createSeries()])

    await driver.importFile(combineSeries(createSeries(), createOverride(8)), COPY_TO_WORK)

    expect(listStartsPerCalendar(driver)).toEqual([
      getStarts(1, 9, 15, 22),
      getStarts(1, 9, 15, 22),
    ])
  })

  it('does not take an occurrence that the user moved there for a copy of its series', async () => {
    const series = createSeries({ rrule: null, rDates: [getTime(8)] })
    const driver = await createDriverWithImport([series])
    const [record] = (await driver.history.listRecords()).records
    const { links } = await driver.history.readRecordContent(record.id)
    await driver.history.saveRecord(record, [{ ...links[1], calendarId: WORK_CALENDAR.id }])

    expect(await driver.listRowStates([series])).toEqual(['duplicate skip'])
  })
})
