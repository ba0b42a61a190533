import { chooseRows, createDriverWithImport } from '@test/matching/createImportDriver'
import {
  changeEvent,
  createEvent,
  createGames,
  createOverride,
  createSeries,
  getStarts,
  getTime,
  numberUids,
} from '@test/matching/scheduleEvents'

const CHANGED = 'changed update'
const DUPLICATE = 'duplicate skip'
const NEW = 'new create'

const listStatesAfter = async (importedEvents, events) =>
  (await createDriverWithImport(importedEvents)).listRowStates(events)

describe.each([
  'match-7@club.example',
  'booking-48213@hotel.example',
  'evt-001@example.com',
  'event1@test',
  'fixture@club.example',
])('a one-event file with the UID %s', uid => {
  const GAME = createEvent('Rovers v Northside', 6, { uid })

  it.each([
    ['a postponement by five weeks', getTime(41, 14), CHANGED],
    ['another title', { title: 'Cup semi-final' }, CHANGED],
    ['a longer title at a later date', { title: `${GAME.title} (new)`, ...getTime(20) }, CHANGED],
    ['a bare cancellation', { status: 'cancelled', title: '', ...getTime(1) }, 'cancelled remove'],
    ['an unrelated event', { title: 'Piano', ...getTime(8) }, NEW],
  ])('gives the default choice for %s', async (_, changes, expectedState) => {
    expect(await listStatesAfter([GAME], [{ ...GAME, ...changes }])).toEqual([expectedState])
  })

  it('updates the event when the next file adds another', async () => {
    const events = [{ ...GAME, location: 'Pitch 2' }, createEvent('Party', 7)]

    expect(await listStatesAfter([GAME], events)).toEqual([CHANGED, NEW])
  })

  it('applies an override with a title of its own', async () => {
    const override = createOverride(8, { uid, title: 'Friendly' })

    expect(await listStatesAfter([createSeries({ uid })], [override])).toEqual([CHANGED])
  })
})

it('matches a named UID with another title and day when its SEQUENCE is higher', async () => {
  const meeting = createEvent('Standup', 1, { uid: 'team-meeting@office.example' })
  const revision = { ...meeting, title: 'Planning', sequence: 1, ...getTime(3) }

  expect(await listStatesAfter([meeting], [revision])).toEqual([CHANGED])
})

describe('a one-event file with a short UID', () => {
  const ART = createEvent('Art', 1, { uid: '1' })

  it.each([
    ['the same title at a nearby time', getTime(2), CHANGED],
    ['the same title a week later', getTime(8), NEW],
    ['a higher SEQUENCE weeks later', { sequence: 1, ...getTime(30) }, CHANGED],
    ['a longer title', { title: 'Art (bring an apron)' }, CHANGED],
    ['a title that only has its letters', { title: 'Party' }, NEW],
    ['a bare cancellation', { status: 'cancelled', title: '', ...getTime(2) }, 'cancelled none'],
  ])('gives the default choice for %s', async (_, changes, expectedState) => {
    expect(await listStatesAfter([ART], [{ ...ART, ...changes }])).toEqual([expectedState])
  })
})

describe.each(['', 'event-'])('schedules with the UIDs %s0, 1, 2', prefix => {
  const createFile = (...entries) =>
    numberUids(
      entries.map(([title, day, overrides]) => createEvent(title, day, overrides)),
      prefix,
    )
  const createWeek = day => createFile(['Maths', day], ['English', day + 1], ['Art', day + 4])
  const createTrainings = (location, ...days) =>
    createFile(...days.map(day => ['Training', day, { location }]))
  const GAMES = numberUids(createGames(), prefix)

  it.each([
    ['next week', createWeek(1), createWeek(8)],
    ['last week', createWeek(8), createWeek(1)],
    ['next week with an earlier lesson', createWeek(1), changeEvent(createWeek(8), 2, getTime(10))],
    ['next term', createWeek(1), createWeek(100)],
    ['the next shifts', createTrainings(null, 1, 2, 3), createTrainings(null, 5, 6, 7)],
    ['another team', createTrainings('Pitch', 2, 9), createTrainings('Pool', 4, 11)],
    ['other titles in the same slots', createWeek(1), createFile(['Judo', 1], ['Choir', 2])],
    ['one equal title', createWeek(1), createFile(['Maths', 2], ['Gala', 3], ['Camp', 4])],
    [
      "next term's series",
      numberUids([createSeries()], prefix),
      numberUids([createSeries(getTime(50))], prefix),
    ],
    [
      "next term's series when this term's has no end",
      numberUids([createSeries({ rrule: 'FREQ=WEEKLY' })], prefix),
      numberUids([createSeries({ rrule: 'FREQ=WEEKLY', ...getTime(51) })], prefix),
    ],
  ])('changes nothing for %s', async (_, importedEvents, events) => {
    expect(await listStatesAfter(importedEvents, events)).toEqual(events.map(() => NEW))
  })

  it('matches only the one shared event of an unrelated file', async () => {
    const importedFile = createFile(
      ['Sports day', 5],
      ['Zoo', 9],
      ['Open evening', 16],
      ['Play', 23],
    )
    const otherFile = createFile(
      ['Sports day', 5],
      ['Museum', 9],
      ['Open evening', 18],
      ['Exam', 24],
    )

    expect(await listStatesAfter(importedFile, otherFile)).toEqual([DUPLICATE, NEW, NEW, NEW])
  })

  it('keeps the past event of a rolling feed that renumbers the rest', async () => {
    const states = await listStatesAfter(
      createTrainings(null, 1, 2, 3),
      createTrainings(null, 2, 3, 4),
    )

    expect(states).toEqual([DUPLICATE, DUPLICATE, NEW])
  })

  it("keeps last week's lesson when it was the only one selected", async () => {
    const choices = chooseRows({ 1: { selected: false }, 2: { selected: false } })
    const driver = await createDriverWithImport(createWeek(1), choices)

    expect(await driver.listRowStates(createWeek(8))).toEqual([NEW, NEW, NEW])
  })

  it('revises the right one of two imported weeks', async () => {
    const driver = await createDriverWithImport(createWeek(1))
    await driver.importFile(createWeek(8))

    await driver.importFile(changeEvent(createWeek(8), 2, getTime(10)))

    expect(driver.listStarts()).toEqual(getStarts(1, 2, 5, 8, 9, 10))
  })

  it('keeps a dropped game whose number has passed to a new event', async () => {
    const states = await listStatesAfter(
      GAMES,
      changeEvent(GAMES, 3, { title: 'Party', ...getTime(50) }),
    )

    expect(states.slice(3)).toEqual([NEW, 'missing none'])
  })

  it('follows the first game to a date after the last', async () => {
    const states = await listStatesAfter(GAMES, changeEvent(GAMES, 0, getTime(70)))

    expect(states).toEqual([CHANGED, DUPLICATE, DUPLICATE, DUPLICATE])
  })

  it.each([
    ['gains a result', game => ({ title: `${game.title} (2-1)` })],
    ['is played a week later', (_, index) => getTime(13 + 7 * index)],
  ])('updates a season in which every game %s', async (_, getChanges) => {
    const events = GAMES.map((game, index) => ({ ...game, ...getChanges(game, index) }))

    expect(await listStatesAfter(GAMES, events)).toEqual(GAMES.map(() => CHANGED))
  })

  it('keeps a deselected game deselected after a long postponement', async () => {
    const driver = await createDriverWithImport(GAMES, chooseRows({ 0: { selected: false } }))

    const row = await driver.matchFirstRow(changeEvent(GAMES, 0, getTime(70)))

    expect(row).toMatchObject({ selected: false, wasDeselected: true })
  })
})
