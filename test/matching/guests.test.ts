import { buildUndoPlan } from '@/features/history/buildUndoPlan'
import { NATIVE_PLATFORMS } from '@test/fakes/calendar/createTestDevice'
import { createRunActions } from '@test/fault-injection/createRunDriver'
import { chooseRows, createImportDriver } from './createImportDriver'
import {
  combineSeries,
  createCancellation,
  createEvent,
  createOverride,
  createSeries,
  getStart,
  getStarts,
  getTime,
  SERIES_FORMS,
} from './scheduleEvents'

const GUEST = 'guest@family.example'
const GAME = createEvent('Northside', 6)
const CANCELLED_GAME = { ...GAME, status: 'cancelled' }
const SERIES = createSeries()
const LATER_SERIES = createSeries(getTime(1, 11))
const FILE_WITH_MOVE = combineSeries(SERIES, createOverride(8))
const SELECT = { selected: true }
const UPDATE = { dupAction: 'update' }

const importFiles = async (platform, ...files) => {
  const driver = createImportDriver(platform)
  const { device, calendar, history } = driver
  let record
  for (const file of files) record = (await driver.importFile(file)).record
  return {
    ...driver,
    ...createRunActions({ calendar, history }),
    record,
    /** Invites a guest to the event at `index` in creation order. */
    addGuest: (index = 0) => device.user.addGuest(device.listStoredEvents()[index].id, GUEST),
    listGuests: () => device.listStoredEvents().flatMap(event => event.guestEmails ?? []),
  }
}

describe.each(NATIVE_PLATFORMS)('an event with a guest on %s', platform => {
  const importWithGuest = async (file, index = 0) => {
    const driver = await importFiles(platform, file)
    driver.addGuest(index)
    return driver
  }

  it('is still a duplicate', async () => {
    const driver = await importWithGuest([GAME])

    expect(await driver.listRowStates([GAME])).toEqual(['duplicate skip'])
  })

  it('is updated in place by default', async () => {
    const driver = await importWithGuest([GAME])

    await driver.importFile([{ ...GAME, ...getTime(7) }])

    expect(driver.device.listStoredEvents()).toMatchObject([
      { snapshot: getTime(7), guestEmails: [GUEST] },
    ])
  })

  it('is not removed by default when the file cancels it', async () => {
    const driver = await importWithGuest([GAME])

    expect(await driver.matchFirstRow([CANCELLED_GAME])).toMatchObject({
      selected: false,
      match: { discardsGuests: true },
    })
  })

  it('is removed when the user selects its cancellation', async () => {
    const driver = await importWithGuest([GAME])

    await driver.importFile([CANCELLED_GAME], chooseRows([SELECT]))

    expect(driver.listStarts()).toEqual([])
  })

  it('is removed when the import that selected its cancellation is resumed', async () => {
    const driver = await importWithGuest([GAME])
    const plan = await driver.planFile([CANCELLED_GAME], chooseRows([SELECT]))
    const { record } = await driver.runPlan(plan, { cancelAfter: 0 })

    await driver.runRetry(record)

    expect(driver.listStarts()).toEqual([])
  })

  it('is not removed when the guest was added after the review', async () => {
    const driver = await importFiles(platform, [GAME])
    const plan = await driver.planFile([CANCELLED_GAME])
    driver.addGuest()

    const { outcomes } = await driver.runPlan(plan)

    expect(outcomes).toMatchObject([{ status: 'failed', error: 'edited' }])
    expect(driver.listGuests()).toEqual([GUEST])
  })

  it('is named as edited by the undo that would delete it', async () => {
    const driver = await importWithGuest([GAME])

    const { editedEvents } = await buildUndoPlan(driver.record, driver)

    expect(editedEvents).toMatchObject([{ title: 'Northside' }])
  })

  it.each([
    ['kept by default', false, [GUEST]],
    ['deleted when the user agrees', true, []],
  ])('is, on undo, %s', async (_, includeEdited, expectedGuests) => {
    const driver = await importWithGuest([GAME])

    await driver.runUndo(driver.record, { includeEdited })

    expect(driver.listGuests()).toEqual(expectedGuests)
  })

  it('gets its previous time back from the undo of an update in place', async () => {
    const driver = await importFiles(platform, [GAME], [{ ...GAME, ...getTime(7) }])
    driver.addGuest()

    await driver.runUndo(driver.record)

    expect(driver.device.listStoredEvents()).toMatchObject([
      { snapshot: getTime(6), guestEmails: [GUEST] },
    ])
  })

  it('stays when it is an override that the file drops', async () => {
    const driver = await importWithGuest(FILE_WITH_MOVE, 1)

    await driver.importFile([SERIES])

    expect(driver.listStarts()).toEqual(getStarts(1, 9, 15, 22))
    expect(driver.listGuests()).toEqual([GUEST])
  })

  it('loses a cancelled occurrence by default when it is a native series', async () => {
    const driver = await importWithGuest([SERIES])

    await driver.importFile([createCancellation(8)])

    expect(driver.listStarts()).toEqual(getStarts(1, 15, 22))
    expect(driver.listGuests()).toEqual([GUEST])
  })

  describe.each(SERIES_FORMS)('that is the first of %s', (_, form) => {
    it.each([
      ['stays by default', {}, 1],
      ['moves when the user chooses Update', UPDATE, 2],
    ])('and is overridden %s', async (__, choice, expectedDay) => {
      const driver = await importWithGuest([createSeries(form)])

      await driver.importFile([createOverride(1)], chooseRows([choice]))

      expect(driver.listStarts()).toEqual(getStarts(expectedDay, 8, 15, 22))
    })
  })

  describe('that is an occurrence of an expanded series', () => {
    const EXPANDED_SERIES = createSeries({ rrule: null, rDates: [getTime(8), getTime(15)] })

    it.each([
      ['excludes it', { ...EXPANDED_SERIES, exDates: [getStart(8)] }, 'changed skip'],
      ['cancels it', createCancellation(8), 'cancelled none'],
      ['excludes another', { ...EXPANDED_SERIES, exDates: [getStart(15)] }, 'changed update'],
      ['cancels another', createCancellation(15), 'cancelled remove'],
    ])('stays when the file %s', async (_, event, expectedState) => {
      const driver = await importWithGuest([EXPANDED_SERIES], 1)

      expect(await driver.listRowStates([event])).toEqual([expectedState])
    })
  })
})

describe('a series with a guest', () => {
  it.each([
    ['android', 'changed update'],
    ['ios', 'changed skip'],
  ])('that gets a new time on %s is %s', async (platform, expectedState) => {
    const driver = await importFiles(platform, [SERIES])
    driver.addGuest()

    expect(await driver.listRowStates([LATER_SERIES])).toEqual([expectedState])
  })

  it('is replaced on iOS when the user chooses Update', async () => {
    const driver = await importFiles('ios', [SERIES])
    driver.addGuest()

    await driver.importFile([LATER_SERIES], chooseRows([UPDATE]))

    expect(driver.device.getContents()).toMatchObject([getTime(1, 11)])
  })

  it('is not replaced on iOS by a default undo', async () => {
    const driver = await importFiles('ios', [SERIES], [LATER_SERIES])
    driver.addGuest()

    const { outcomes } = await driver.runUndo(driver.record)

    expect(outcomes).toMatchObject([{ status: 'kept', error: 'edited' }])
    expect(driver.listGuests()).toEqual([GUEST])
  })

  it('is replaced on iOS when the user returns an edited override to it', async () => {
    const driver = await importFiles('ios', FILE_WITH_MOVE)
    driver.addGuest()
    driver.editEvent(1, { notes: 'Bring boots' })

    await driver.importFile([{ ...SERIES, location: 'Hall' }], chooseRows([{}, SELECT]))

    expect(driver.listStarts()).toEqual(getStarts(1, 8, 15, 22))
  })

  it.each([
    ['original', 0, [LATER_SERIES]],
    ['replacement', 1, [createSeries({ location: 'Hall' })]],
  ])('is kept when it is the %s of an interrupted replacement', async (_, index, laterFile) => {
    const driver = await importFiles('ios', [SERIES])
    driver.device.failWrites((_snapshot, kind) => kind === 'delete')
    const { record } = await driver.importFile([LATER_SERIES])
    driver.device.failWrites([])
    driver.addGuest(index)
    await driver.importFile(laterFile)

    await driver.runRetry(record)

    expect(driver.listGuests()).toEqual([GUEST])
  })
})
