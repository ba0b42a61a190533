import { createDriverWithImport, createImportDriver } from '@test/matching/createImportDriver'
import {
  createEvent,
  createGames,
  createSeries,
  getStarts,
  getTime,
  regenerateUids,
} from '@test/matching/scheduleEvents'

const GAME = createEvent('Northside', 6, { location: 'Pitch 1' })

describe('matching one event', () => {
  it.each([
    ['nothing differs', {}, 'duplicate skip'],
    ['the time differs', getTime(6, 14), 'changed update'],
    ['title and date differ', { title: 'Cup tie', ...getTime(60) }, 'changed update'],
    ['only the UID differs', { uid: 'other' }, 'duplicate skip'],
    ['UID and location differ', { uid: 'other', location: 'Pitch 2' }, 'changed update'],
    ['UID and time differ', { uid: 'other', ...getTime(6, 14) }, 'new create'],
    ['it is cancelled', { status: 'cancelled' }, 'cancelled remove'],
    ['it overrides its own start', { recurrenceId: GAME.start, ...getTime(9) }, 'changed update'],
  ])('gives the default choice when %s', async (_, changes, expectedState) => {
    const driver = await createDriverWithImport([GAME])

    expect(await driver.listRowStates([{ ...GAME, ...changes }])).toEqual([expectedState])
  })

  it('reports the old and new values of the changed fields', async () => {
    const driver = await createDriverWithImport([GAME])

    const { match } = await driver.matchFirstRow([{ ...GAME, location: 'Pitch 2' }])

    expect(match).toMatchObject({
      changedFields: ['location'],
      before: { location: 'Pitch 1' },
      after: { location: 'Pitch 2' },
    })
  })

  it('skips a change with a lower SEQUENCE', async () => {
    const driver = await createDriverWithImport([{ ...GAME, sequence: 2 }])

    const row = await driver.matchFirstRow([{ ...GAME, sequence: 1, ...getTime(7) }])

    expect(row).toMatchObject({ dupState: 'changed', dupAction: 'skip', match: { isOlder: true } })
  })

  it('deselects a cancellation with a lower SEQUENCE', async () => {
    const driver = await createDriverWithImport([{ ...GAME, sequence: 2 }])

    expect(await driver.listRowStates([{ ...GAME, status: 'cancelled' }])).toEqual([
      'cancelled none',
    ])
  })

  it('names a cancellation that states only its UID', async () => {
    const driver = await createDriverWithImport([GAME])

    const row = await driver.matchFirstRow([
      { ...GAME, status: 'cancelled', title: '', ...getTime(1) },
    ])

    expect(row).toMatchObject({ title: GAME.title, start: GAME.start })
  })

  it('does not by default replace a series with an event like its first occurrence', async () => {
    const driver = await createDriverWithImport([createSeries()])

    const states = await driver.listRowStates([createSeries({ uid: 'other', rrule: null })])

    expect(states).toEqual(['changed skip'])
  })
})

describe('matching events that resemble each other', () => {
  const createLab = (uid, location) => createEvent('Lab', 1, { uid, location })

  it('matches a link with only the event in its room', async () => {
    const driver = await createDriverWithImport([createLab('a', 'Room 1')])

    const states = await driver.listRowStates([createLab('b', 'Room 2'), createLab('c', 'Room 1')])

    expect(states).toEqual(['new create', 'duplicate skip'])
  })

  it('prefers the room to a renumbered counter UID', async () => {
    const driver = await createDriverWithImport([
      createLab('1', 'Room 1'),
      createLab('2', 'Room 2'),
    ])

    const states = await driver.listRowStates([createLab('2', 'Room 1'), createLab('3', 'Room 2')])

    expect(states).toEqual(['duplicate skip', 'duplicate skip'])
  })

  it('tells apart two series with one first occurrence by their rules', async () => {
    const monthly = createSeries({ uid: 'monthly', rrule: 'FREQ=MONTHLY' })
    const driver = await createDriverWithImport([createSeries()])

    const states = await driver.listRowStates(regenerateUids([monthly, createSeries()]))

    expect(states).toEqual(['new create', 'duplicate skip'])
  })

  it('tells apart distinct events that share a UID', async () => {
    const [flight, hotel] = ['Flight', 'Hotel'].map(title =>
      createEvent(title, 6, { uid: GAME.uid }),
    )
    const driver = await createDriverWithImport([flight, hotel])

    const states = await driver.listRowStates([hotel, { ...flight, ...getTime(6, 15) }])

    expect(states).toEqual(['duplicate skip', 'changed update'])
  })
})

describe('matching against the device', () => {
  const createDriverWithDeletedGame = async () => {
    const driver = await createDriverWithImport([GAME])
    driver.device.user.deleteEvent(driver.device.listStoredEvents()[0].id)
    return driver
  }

  it('treats an event that is gone as new', async () => {
    const driver = await createDriverWithDeletedGame()

    expect(await driver.listRowStates([GAME])).toEqual(['new create'])
  })

  it('matches the second import of an event that was gone', async () => {
    const driver = await createDriverWithDeletedGame()
    await driver.importFile([GAME])

    expect(await driver.listRowStates([{ ...GAME, ...getTime(60) }])).toEqual(['changed update'])
  })

  it('uses history alone without permission', async () => {
    const driver = await createDriverWithDeletedGame()
    driver.device.setPermission('denied')

    expect(await driver.listRowStates([GAME])).toEqual(['duplicate skip'])
  })

  it('does not prompt for permission', async () => {
    const driver = await createDriverWithImport([GAME])
    driver.device.setPermission('undetermined')

    await driver.matchFile([GAME])

    expect(driver.device.getPermission()).toBe('undetermined')
  })

  it('does not take a failed lookup for a missing event', async () => {
    const driver = await createDriverWithImport([GAME])
    jest.spyOn(driver.calendar, 'findEvents').mockRejectedValue(new Error('injected failure'))

    expect(await driver.listRowStates([GAME])).toEqual(['duplicate skip'])
  })

  it('reads an unchanged schedule with one lookup', async () => {
    const driver = await createDriverWithImport(createGames())
    const findEvents = jest.spyOn(driver.calendar, 'findEvents')

    await driver.matchFile(createGames())

    expect(findEvents).toHaveBeenCalledTimes(1)
  })

  it('updates an event whose id iOS has changed', async () => {
    const driver = createImportDriver('ios')
    await driver.importFile([GAME])
    driver.device.changeEventIds()

    await driver.importFile([{ ...GAME, ...getTime(7) }])

    expect(driver.listStarts()).toEqual(getStarts(7))
  })

  it.each(['header', 'index', 'link/0'])('reports a corrupt %s of a record', async name => {
    const driver = createImportDriver()
    const { record } = await driver.importFile([GAME])
    driver.history.storage.content.values.set(`record/${record.id}/${name}`, '{')

    expect((await driver.matchFile([{ ...GAME, ...getTime(7) }])).isHistoryUnreadable).toBe(true)
  })

  it('reports unreadable history', async () => {
    const driver = createImportDriver()
    driver.history.setReadFailure(true)

    expect((await driver.matchFile([GAME])).isHistoryUnreadable).toBe(true)
  })
})
