import { chooseRows, createDriverWithImport } from '@test/matching/createImportDriver'
import {
  changeEvent,
  createEvent,
  createGames,
  getTime,
  numberUids,
  regenerateUids,
} from '@test/matching/scheduleEvents'

const GAMES = createGames()
const DESELECT_HARBOUR = chooseRows({ 1: { selected: false } })

const listDeselectedTitles = async (driver, events) =>
  (await driver.matchFile(events)).events
    .filter(row => row.wasDeselected && !row.selected)
    .map(row => row.title)

describe('remembered deselections', () => {
  it.each([
    ['in the same file', GAMES],
    ['at a distant date', changeEvent(GAMES, 1, getTime(70))],
    ['under a new UID', regenerateUids(GAMES)],
    ['moved under a new UID', changeEvent(regenerateUids(GAMES), 1, getTime(14))],
  ])('deselects the event %s', async (_, events) => {
    const driver = await createDriverWithImport(GAMES, DESELECT_HARBOUR)

    expect(await listDeselectedTitles(driver, events)).toEqual(['Harbour'])
  })

  it('remembers across a version that lacks the event', async () => {
    const driver = await createDriverWithImport(GAMES, DESELECT_HARBOUR)
    await driver.importFile([{ ...GAMES[0], location: 'Pitch 2' }])

    expect(await listDeselectedTitles(driver, regenerateUids(GAMES))).toEqual(['Harbour'])
  })

  it('remembers when only one event of the schedule was imported', async () => {
    const getRowChoice = (_, index) => ({ selected: index === 0 })
    const driver = await createDriverWithImport(GAMES, { getRowChoice })

    expect(await listDeselectedTitles(driver, regenerateUids(GAMES))).toHaveLength(3)
  })

  it('forgets once the user imports the event', async () => {
    const driver = await createDriverWithImport(GAMES, DESELECT_HARBOUR)
    await driver.importFile(GAMES, chooseRows({ 1: { selected: true } }))

    expect(await listDeselectedTitles(driver, changeEvent(GAMES, 1, getTime(14)))).toEqual([])
  })

  it('deselects a change that the user left out last time', async () => {
    const driver = await createDriverWithImport(GAMES)
    const changedGames = changeEvent(GAMES, 1, getTime(14))
    await driver.importFile(changedGames, DESELECT_HARBOUR)

    expect(await listDeselectedTitles(driver, changedGames)).toEqual(['Harbour'])
  })

  it('still updates an event that was deselected as a duplicate', async () => {
    const driver = await createDriverWithImport(GAMES)
    await driver.importFile(GAMES, DESELECT_HARBOUR)

    expect(await listDeselectedTitles(driver, changeEvent(GAMES, 1, getTime(14)))).toEqual([])
  })

  it('does not pass to another event that takes over a counter UID', async () => {
    const driver = await createDriverWithImport(numberUids(GAMES), DESELECT_HARBOUR)
    const events = numberUids([GAMES[0], createEvent('Cup tie', 10), ...GAMES.slice(1)])

    expect(await listDeselectedTitles(driver, events)).toEqual(['Harbour'])
  })
})
