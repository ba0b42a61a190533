import { describeOutcome } from '@/features/history/components/describeOutcome'
import { createImportDriver } from '@test/matching/createImportDriver'
import { createSeries, getStart, getTime } from '@test/matching/scheduleEvents'
import { createRunActions } from './createRunDriver'

const ORIGINAL_INDEX = 0
const REPLACEMENT_INDEX = 1
const GUEST = 'guest@family.example'
const DUPLICATED_MESSAGE =
  'It is in your calendar twice. Delete one copy in your calendar app, then try again.'

const createFileAt = hour => [createSeries(getTime(1, hour))]
const getStartsAt = hour => [1, 8, 15, 22].map(day => getStart(day, hour))

describe.each([
  ['edits', (user, id) => user.editEvent(id, { notes: 'Bring boots' })],
  ['guests', (user, id) => user.addGuest(id, GUEST)],
])('on iOS, when both copies of a failed replacement have %s', (_, changeCopy) => {
  const createEditedCopies = async () => {
    const driver = createImportDriver('ios')
    const { calendar, device } = driver
    const actions = createRunActions(driver)
    await driver.importFile(createFileAt(9))
    const deleteEvent = jest.spyOn(calendar, 'deleteEvent')
    deleteEvent.mockRejectedValue(new Error('injected failure'))
    const { record } = await driver.importFile(createFileAt(11))
    deleteEvent.mockRestore()
    for (const { id } of device.listStoredEvents()) changeCopy(device.user, id)
    await actions.runRecovery()

    const deleteCopy = index => device.user.deleteEvent(device.listStoredEvents()[index].id)
    return { ...driver, ...actions, record, deleteCopy }
  }

  it('a retry asks the user to delete one copy', async () => {
    const { record, runRetry } = await createEditedCopies()

    const { outcomes } = await runRetry(record)

    expect(outcomes.map(describeOutcome)).toEqual([DUPLICATED_MESSAGE])
  })

  it('an undo asks the user to delete one copy', async () => {
    const { record, runUndo } = await createEditedCopies()

    const { outcomes } = await runUndo(record, { includeEdited: true })

    expect(outcomes.map(describeOutcome)).toEqual([DUPLICATED_MESSAGE])
  })

  it('a retry completes once the original is deleted', async () => {
    const driver = await createEditedCopies()
    driver.deleteCopy(ORIGINAL_INDEX)

    const { record } = await driver.runRetry(driver.record)

    expect(record.status).toBe('complete')
    expect(driver.listStarts()).toEqual(getStartsAt(11))
  })

  it('the link no longer reports two copies once the replacement is deleted', async () => {
    const driver = await createEditedCopies()
    driver.deleteCopy(REPLACEMENT_INDEX)

    await driver.runRecovery()

    expect(await driver.readLinks(driver.record)).toMatchObject([{ error: 'edited' }])
  })

  describe.each([
    ['original', ORIGINAL_INDEX],
    ['replacement', REPLACEMENT_INDEX],
  ])('once the %s is deleted', (_copyName, index) => {
    const resolveCopies = async () => {
      const driver = await createEditedCopies()
      driver.deleteCopy(index)
      await driver.runRecovery()
      return driver
    }

    it('an undo leaves one series at the first time', async () => {
      const driver = await resolveCopies()

      const { record } = await driver.runUndo(driver.record, { includeEdited: true })

      expect(record.status).toBe('undone')
      expect(driver.listStarts()).toEqual(getStartsAt(9))
    })

    it('a newer file updates the remaining series', async () => {
      const driver = await resolveCopies()
      const getRowChoice = () => ({ selected: true, dupAction: 'update' })

      await driver.importFile(createFileAt(14), { getRowChoice })

      expect(driver.listStarts()).toEqual(getStartsAt(14))
    })
  })
})
