import { TEST_PLATFORMS } from '@test/fakes/calendar/createTestDevice'
import {
  chooseRows,
  createDriverWithImport,
  createImportDriver,
} from '@test/matching/createImportDriver'
import { createEvent, createSeries, getStart, getTime } from '@test/matching/scheduleEvents'

const GAME = createEvent('Northside', 6, { location: 'Pitch 1' })
const CHOOSE_UPDATE = chooseRows({ 0: { dupAction: 'update' } })

const createDriverWithEdit = async changes => {
  const driver = await createDriverWithImport([GAME])
  driver.editEvent(0, changes)
  return driver
}

describe("the user's edits", () => {
  it('leaves an edited event a duplicate of its unchanged file', async () => {
    const driver = await createDriverWithEdit({ notes: 'Bring boots' })

    expect(await driver.listRowStates([GAME])).toEqual(['duplicate skip'])
  })

  it('keeps a note through two later versions', async () => {
    const driver = await createDriverWithEdit({ notes: 'Bring boots' })

    await driver.importFile([{ ...GAME, location: 'Pitch 2' }])
    await driver.importFile([{ ...GAME, location: 'Pitch 3' }])

    expect(driver.device.getContents()).toMatchObject([
      { location: 'Pitch 3', notes: 'Bring boots' },
    ])
  })

  it('skips a field that both sides changed', async () => {
    const driver = await createDriverWithEdit({ location: 'Car park' })

    const row = await driver.matchFirstRow([{ ...GAME, location: 'Pitch 2' }])

    expect(row).toMatchObject({
      dupAction: 'skip',
      match: { conflictingFields: ['location'], current: { location: 'Car park' } },
    })
  })

  it('sees a conflict with an edit that an earlier update kept', async () => {
    const driver = await createDriverWithEdit({ notes: 'Bring boots' })
    await driver.importFile([{ ...GAME, location: 'Pitch 2' }])

    const { match } = await driver.matchFirstRow([{ ...GAME, description: 'Kick-off at nine' }])

    expect(match.conflictingFields).toEqual(['notes'])
  })

  it('sees no conflict when both sides made the same change', async () => {
    const driver = await createDriverWithEdit({ location: 'Pitch 2' })

    expect(await driver.listRowStates([{ ...GAME, location: 'Pitch 2' }])).toEqual([
      'changed update',
    ])
  })

  it('overwrites only the conflicting field when the user chooses Update', async () => {
    const driver = await createDriverWithEdit({ location: 'Car park', notes: 'Bring boots' })

    await driver.importFile([{ ...GAME, location: 'Pitch 2' }], CHOOSE_UPDATE)

    expect(driver.device.getContents()).toMatchObject([
      { location: 'Pitch 2', notes: 'Bring boots' },
    ])
  })

  it.each([{ title: 'Big game' }, getTime(6, 8)])(
    'needs agreement after the edit %j',
    async edit => {
      const driver = await createDriverWithEdit(edit)

      const row = await driver.matchFirstRow([{ ...GAME, location: 'Pitch 2' }])

      expect(row).toMatchObject({ dupAction: 'skip', match: { reviewReason: 'renamedOrMoved' } })
    },
  )

  it('deselects the cancellation of an edited event', async () => {
    const driver = await createDriverWithEdit({ notes: 'Bring boots' })

    const row = await driver.matchFirstRow([{ ...GAME, status: 'cancelled' }])

    expect(row).toMatchObject({ selected: false, match: { conflictingFields: ['notes'] } })
  })

  it('reports what Update on a duplicate would overwrite', async () => {
    const driver = await createDriverWithEdit({ location: 'Car park' })

    expect((await driver.matchFirstRow([GAME])).match.conflictingFields).toEqual(['location'])
  })

  it("rewrites the file's values for Update on a duplicate", async () => {
    const driver = await createDriverWithEdit({ location: 'Car park' })

    await driver.importFile([GAME], CHOOSE_UPDATE)

    expect(driver.device.getContents()).toMatchObject([{ location: 'Pitch 1' }])
  })
})

describe.each(TEST_PLATFORMS)('a cancelled series with an edited occurrence on %s', platform => {
  const CANCELLATION = [createSeries({ status: 'cancelled' })]
  let driver

  beforeEach(async () => {
    driver = createImportDriver(platform)
    await driver.importFile([createSeries()])
    const [{ id }] = driver.device.listStoredEvents()
    driver.device.user.editOccurrence(id, getStart(8), { title: 'Trial day' })
  })

  it('is kept by default', async () => {
    expect(await driver.listRowStates(CANCELLATION)).toEqual(['cancelled none'])
  })

  it('is removed when the user selects it', async () => {
    await driver.importFile(CANCELLATION, chooseRows({ 0: { selected: true } }))

    expect(driver.listStarts()).toEqual([])
  })
})

describe('a reminder chosen on Summary', () => {
  const ALARMS = [{ minutesBefore: 5 }]

  it('does not make the event differ from a file with other alarms', async () => {
    const driver = await createDriverWithImport([GAME], { reminder: 'none' })

    expect(await driver.listRowStates([{ ...GAME, alarms: ALARMS }])).toEqual(['duplicate skip'])
  })

  it('survives an update', async () => {
    const driver = await createDriverWithImport([GAME], { reminder: 60 })

    await driver.importFile([{ ...GAME, location: 'Pitch 2', alarms: ALARMS }])

    expect(driver.device.getContents()).toMatchObject([{ location: 'Pitch 2', alarms: [60] }])
  })

  it('is not an edit that holds back a cancellation', async () => {
    const driver = await createDriverWithImport([GAME], { reminder: 60 })

    expect(await driver.listRowStates([{ ...GAME, status: 'cancelled' }])).toEqual([
      'cancelled remove',
    ])
  })
})
