import { createHistoryStore } from '@/services/history/storage/createHistoryStore'
import { createDriverWithImport } from '@test/matching/createImportDriver'
import { createEvent, getStart, getStarts, getTime } from '@test/matching/scheduleEvents'

const EXPANDED_SERIES = createEvent('Training', 1, { rDates: [getTime(8), getTime(15)] })

/** Restarts the app after the first deletion of `startRun`, before history records its result. */
const terminateAfterDeletion = async ({ calendar, history }, startRun) => {
  const { deleteEvent } = calendar
  await new Promise(resolve => {
    calendar.deleteEvent = id => new Promise(() => deleteEvent(id).then(resolve))
    startRun()
  })
  calendar.deleteEvent = deleteEvent
  Object.assign(history, createHistoryStore(history.storage))
}

describe('importing an expanded series again', () => {
  it('restores an occurrence that an interrupted undo deleted', async () => {
    const driver = await createDriverWithImport([EXPANDED_SERIES])
    const { records } = await driver.history.listRecords()
    await terminateAfterDeletion(driver, () => driver.undoImport(records[0]))

    await driver.importFile([EXPANDED_SERIES])

    expect(driver.listStarts()).toEqual(getStarts(1, 8, 15))
  })

  it('restores an occurrence that an interrupted update deleted', async () => {
    const driver = await createDriverWithImport([EXPANDED_SERIES])
    const shortenedSeries = { ...EXPANDED_SERIES, exDates: [getStart(8)] }
    await terminateAfterDeletion(driver, () => driver.importFile([shortenedSeries]))

    await driver.importFile([EXPANDED_SERIES])

    expect(driver.listStarts()).toEqual(getStarts(1, 8, 15))
  })
})
