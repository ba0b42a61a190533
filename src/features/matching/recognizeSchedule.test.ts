import { WORK_CALENDAR } from '@test/fakes/calendar/defaultCalendars'
import {
  chooseRows,
  createDriverWithImport,
  createImportDriver,
} from '@test/matching/createImportDriver'
import {
  changeEvent,
  createEvent,
  createGames,
  createSeries,
  getStarts,
  getTime,
  numberUids,
  regenerateUids,
  SERIES_FORMS,
} from '@test/matching/scheduleEvents'

const GAMES = createGames()

const listTitles = async (driver, events, isListed) =>
  (await driver.matchFile(events)).events.filter(isListed).map(row => row.title)

const listMissingTitles = (driver, events) =>
  listTitles(driver, events, row => row.status === 'missing')

const listChangedTitles = (driver, events) =>
  listTitles(driver, events, row => row.status === 'confirmed' && row.dupState === 'changed')

describe('recognising a schedule', () => {
  it('recognises a version with regenerated UIDs', async () => {
    const driver = createImportDriver()
    const { record } = await driver.importFile(GAMES, { calendar: WORK_CALENDAR })

    const { schedule } = await driver.matchFile(regenerateUids(GAMES))

    expect(schedule).toEqual({
      id: record.id,
      calendarId: WORK_CALENDAR.id,
      importedAt: record.createdAt,
    })
  })

  describe('with one event in common with an unrelated file', () => {
    const CONCERTS = ['Choir', 'Band', 'Recital'].map(title => createEvent(title, 10))

    it.each([
      ['fingerprint', regenerateUids(GAMES)[0]],
      ['UID', GAMES[0]],
    ])('does not recognise it by that %s', async (_, sharedEvent) => {
      const driver = await createDriverWithImport(GAMES)

      expect((await driver.matchFile([sharedEvent, ...CONCERTS])).schedule).toBeNull()
    })

    it('does not change that event by default', async () => {
      const driver = await createDriverWithImport(GAMES)

      const row = await driver.matchFirstRow([
        { ...GAMES[0], uid: 'other', location: 'Hall' },
        ...CONCERTS,
      ])

      expect(row).toMatchObject({ dupAction: 'skip', match: { reviewReason: 'otherSchedule' } })
    })
  })

  it("leaves another team's events alone when only counter UIDs and titles agree", async () => {
    const createTrainings = (location, ...days) =>
      numberUids(days.map(day => createEvent('Training', day, { location })))
    const driver = await createDriverWithImport(createTrainings('Pitch', 2, 9, 16))

    const states = await driver.listRowStates(createTrainings('Pool', 4, 11, 18))

    expect(states).toEqual(['new create', 'new create', 'new create'])
  })

  it("leaves last term's events alone when counter UIDs and titles repeat", async () => {
    const driver = await createDriverWithImport(numberUids(GAMES))
    const nextTerm = numberUids(GAMES).map((game, index) => ({ ...game, ...getTime(100 + index) }))

    expect(await driver.listRowStates(nextTerm)).toEqual(GAMES.map(() => 'new create'))
  })
})

describe('events that are no longer in the file', () => {
  it('keeps them by default', async () => {
    const driver = await createDriverWithImport(GAMES)

    const { events } = await driver.matchFile(GAMES.slice(0, 3))

    expect(events[3]).toMatchObject({ title: 'Eastfield', status: 'missing', selected: false })
  })

  it('removes one that the user selects', async () => {
    const driver = await createDriverWithImport(GAMES)

    await driver.importFile(GAMES.slice(0, 3), chooseRows({ 3: { selected: true } }))

    expect(driver.listStarts()).toEqual(getStarts(6, 13, 20))
  })

  it.each([
    ["before the file's first date", GAMES.slice(1)],
    ['for a file with two events of the schedule', GAMES.slice(0, 2)],
    [
      'for a file of cancellations',
      GAMES.slice(0, 3).map(game => ({ ...game, status: 'cancelled' })),
    ],
  ])('lists none %s', async (_, events) => {
    const driver = await createDriverWithImport(GAMES)

    expect(await listMissingTitles(driver, events)).toEqual([])
  })

  it('does not list one that the user has deleted', async () => {
    const driver = await createDriverWithImport(GAMES)
    driver.device.user.deleteEvent(driver.device.listStoredEvents()[3].id)

    expect(await listMissingTitles(driver, GAMES.slice(0, 3))).toEqual([])
  })

  it('reports the edits that a removal would delete', async () => {
    const driver = await createDriverWithImport(GAMES)
    driver.editEvent(3, { notes: 'Bring boots' })

    const { events } = await driver.matchFile(GAMES.slice(0, 3))

    expect(events[3].match.conflictingFields).toEqual(['notes'])
  })

  it.each(SERIES_FORMS)('lists once %s that started before the first date', async (_, form) => {
    const driver = await createDriverWithImport([...GAMES, createSeries(form)])

    expect(await listMissingTitles(driver, GAMES)).toEqual(['Training'])
  })
})

describe('events whose title changed under a new UID', () => {
  const FIXTURES = GAMES.map(game => ({ ...game, uid: '', title: `Rovers v ${game.title}` }))

  it.each([
    [{ title: 'Rovers v Northside (2-1)' }, 'changed update'],
    [{ title: 'Rovers 2-1 Northside' }, 'changed update'],
    [{ title: 'OFF: Rovers v Northside', status: 'cancelled' }, 'cancelled remove'],
    [{ title: 'Rovers v Hillside' }, 'new create'],
  ])('gives the default choice for %j', async (changes, expectedState) => {
    const driver = await createDriverWithImport(FIXTURES)

    const [state] = await driver.listRowStates(changeEvent(FIXTURES, 0, changes))

    expect(state).toBe(expectedState)
  })

  it('does not guess between two longer titles', async () => {
    const [game, ...otherGames] = FIXTURES
    const halves = ['A', 'B'].map(team => ({ ...game, title: `${game.title} ${team}` }))
    const driver = await createDriverWithImport(FIXTURES)

    expect(await listChangedTitles(driver, [...halves, ...otherGames])).toEqual([])
  })
})

describe('events that moved under a new UID', () => {
  const createTimetable = (version, ...times) =>
    regenerateUids(
      [...GAMES, ...times.map((time, index) => createEvent('Maths', index, time))],
      version,
    )

  it.each([
    ['one lecture moves by two days', [getTime(8)], [getTime(10)], 1],
    ['the first lecture moves later', [getTime(4)], [getTime(5)], 1],
    [
      'every lecture moves by an hour',
      [getTime(8), getTime(10)],
      [getTime(8, 10), getTime(10, 10)],
      2,
    ],
    ['the dates are far apart', [getTime(8)], [getTime(40)], 0],
    ['two lectures could have moved', [getTime(8), getTime(10)], [getTime(9)], 0],
    ['one lecture has two possible dates', [getTime(9)], [getTime(8), getTime(10)], 0],
    ['an expired lecture is followed by the next', [getTime(1)], [getTime(8)], 0],
  ])('counts the moves when %s', async (_, oldTimes, newTimes, expectedCount) => {
    const driver = await createDriverWithImport(createTimetable('v1', ...oldTimes))

    const titles = await listChangedTitles(driver, createTimetable('v2', ...newTimes))

    expect(titles).toHaveLength(expectedCount)
  })

  it('follows the first game past the second', async () => {
    const driver = await createDriverWithImport(GAMES)

    const titles = await listChangedTitles(
      driver,
      changeEvent(regenerateUids(GAMES), 0, getTime(17)),
    )

    expect(titles).toEqual(['Northside'])
  })

  it('follows a stable counter UID to a distant date', async () => {
    const driver = await createDriverWithImport(numberUids(GAMES))

    const titles = await listChangedTitles(driver, changeEvent(numberUids(GAMES), 1, getTime(70)))

    expect(titles).toEqual(['Harbour'])
  })
})
