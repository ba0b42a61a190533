import { buildUndoPlan } from '@/features/history/buildUndoPlan'
import { describeOutcome } from '@/features/history/components/describeOutcome'
import { NATIVE_PLATFORMS } from '@test/fakes/calendar/createTestDevice'
import { WORK_CALENDAR } from '@test/fakes/calendar/defaultCalendars'
import { createImportDriver } from '@test/matching/createImportDriver'
import {
  combineSeries,
  createEvent,
  createOverride,
  createSeries,
  getStart,
  getStarts,
  getTime,
} from '@test/matching/scheduleEvents'
import { createRunActions } from './createRunDriver'

const SERIES = [createSeries()]
const LONGER_SERIES = [createSeries({ rrule: 'FREQ=WEEKLY;COUNT=5' })]
const EXPANDED_SERIES = [createSeries({ rrule: null, rDates: [getTime(8), getTime(15)] })]
const WITH_EXCLUSION = [createSeries({ exDates: [getStart(8)] })]
const WITH_OVERRIDE = combineSeries(createSeries(), createOverride(8))
const WITH_TWO_OVERRIDES = combineSeries(createSeries(), createOverride(8), createOverride(15))
const CANCELLED_SERIES = [createSeries({ status: 'cancelled' })]
const AFTERNOON_SERIES = [createSeries(getTime(1, 14))]

const setFields = (events, fields) => events.map(event => ({ ...event, ...fields }))

describe.each(NATIVE_PLATFORMS)('on %s', platform => {
  const importVersions = async (...files) => {
    const driver = createImportDriver(platform)
    const actions = createRunActions(driver)
    const records = []
    for (const file of files) records.push((await driver.importFile(file)).record)
    const cancelImport = async (file, cancelAfter) =>
      (await actions.runPlan(await driver.planFile(file), { cancelAfter })).record
    return { ...driver, ...actions, records, cancelImport }
  }

  describe.each([
    {
      change: 'changed its form back',
      files: [WITH_EXCLUSION, EXPANDED_SERIES, [createSeries(getTime(8))]],
      firstDays: [1, 15, 22],
      lastDays: [8, 15, 22, 29],
    },
    {
      change: 'moved a date that was excluded',
      files: [SERIES, WITH_EXCLUSION, WITH_OVERRIDE],
      firstDays: [1, 8, 15, 22],
      lastDays: [1, 9, 15, 22],
    },
    {
      change: 'moved a second date',
      files: [SERIES, WITH_OVERRIDE, WITH_TWO_OVERRIDES],
      firstDays: [1, 8, 15, 22],
      lastDays: [1, 9, 16, 22],
    },
    {
      change: 'expanded it',
      files: [WITH_OVERRIDE, SERIES, EXPANDED_SERIES],
      firstDays: [1, 9, 15, 22],
      lastDays: [1, 8, 15],
    },
    {
      change: 'added it again without its override',
      files: [WITH_OVERRIDE, CANCELLED_SERIES, SERIES],
      firstDays: [1, 9, 15, 22],
      lastDays: [1, 8, 15, 22],
    },
    {
      change: 'removed it',
      files: [SERIES, LONGER_SERIES, CANCELLED_SERIES],
      firstDays: [1, 8, 15, 22],
      lastDays: [],
    },
  ])('the undo of a series update, after a later import $change', ({ files, ...days }) => {
    it.each([false, true])('keeps the series when includeEdited is %s', async includeEdited => {
      const { listStarts, records, runUndo } = await importVersions(...files)

      await runUndo(records[1], { includeEdited })

      expect(listStarts()).toEqual(getStarts(...days.lastDays))
    })

    it('can be finished once the later import is undone', async () => {
      const { listStarts, records, runUndo } = await importVersions(...files)
      const unfinished = await runUndo(records[1], { includeEdited: true })
      await runUndo(records[2])

      const { record } = await runUndo(unfinished.record)

      expect(listStarts()).toEqual(getStarts(...days.firstDays))
      expect(record).toMatchObject({ status: 'undone', needsAttention: false })
    })
  })

  describe('the undo of a series update', () => {
    it('keeps the series for a later import with pending writes', async () => {
      const driver = await importVersions(SERIES, EXPANDED_SERIES)
      const cancelledRecord = await driver.cancelImport(WITH_OVERRIDE, 0)
      await driver.runUndo(driver.records[1], { includeEdited: true })

      await driver.runRetry(cancelledRecord)

      expect(driver.listStarts()).toEqual(getStarts(1, 9, 15, 22))
    })

    it('names the later import as the reason for keeping the series', async () => {
      const { records, runUndo } = await importVersions(SERIES, WITH_EXCLUSION, WITH_OVERRIDE)

      const { outcomes } = await runUndo(records[1])

      expect(outcomes.map(describeOutcome)).toEqual([
        'Another import also changes it. Undo that one first.',
      ])
    })

    it('keeps the series when the later import is unreadable', async () => {
      const { history, listStarts, records, runUndo } = await importVersions(
        SERIES,
        WITH_EXCLUSION,
        WITH_OVERRIDE,
      )
      const { readRecordContent } = history
      history.readRecordContent = id =>
        id === records[2].id ? Promise.reject(new Error('injected failure')) : readRecordContent(id)

      await runUndo(records[1])

      expect(listStarts()).toEqual(getStarts(1, 9, 15, 22))
    })

    it('removes the other events of the import while it keeps the series', async () => {
      const { listStarts, records, runUndo } = await importVersions(
        SERIES,
        [...WITH_EXCLUSION, createEvent('Final', 27)],
        WITH_OVERRIDE,
      )

      const { record } = await runUndo(records[1])

      expect(listStarts()).toEqual(getStarts(1, 9, 15, 22))
      expect(record).toMatchObject({ needsAttention: true, undoCounts: { removed: 1, kept: 1 } })
    })

    it('restores the series when the later import wrote only other events', async () => {
      const { listStarts, records, runUndo } = await importVersions(SERIES, WITH_OVERRIDE, [
        ...WITH_OVERRIDE,
        createEvent('Final', 27),
      ])

      await runUndo(records[1])

      expect(listStarts()).toEqual(getStarts(1, 8, 15, 22, 27))
    })

    it('restores the series when the later import copied it to another calendar', async () => {
      const driver = await importVersions(SERIES, LONGER_SERIES)
      await driver.importFile(LONGER_SERIES, { calendar: WORK_CALENDAR, copyDuplicates: true })

      await driver.runUndo(driver.records[1])

      expect(driver.listStarts()).toEqual(getStarts(1, 8, 15, 22))
    })

    it('restores the series when an unrelated later file reuses its counter UID', async () => {
      const { listStarts, records, runUndo } = await importVersions(
        setFields(SERIES, { uid: '1' }),
        setFields(LONGER_SERIES, { uid: '1' }),
        [createEvent('Choir', 4, { uid: '1', rrule: 'FREQ=WEEKLY;COUNT=2' })],
      )

      await runUndo(records[1])

      expect(listStarts()).toEqual(getStarts(1, 4, 8, 11, 15, 22))
    })

    it('restores a location with includeEdited, since that moves no date', async () => {
      const { device, records, runUndo } = await importVersions(
        SERIES,
        setFields(SERIES, { location: 'Pitch 2' }),
        setFields(WITH_EXCLUSION, { location: 'Pitch 2' }),
      )

      await runUndo(records[1], { includeEdited: true })

      expect(device.getContents()).toMatchObject([{ location: null, exDates: [getStart(8)] }])
    })

    it('does not restore an override before its occurrence is excluded again', async () => {
      const { listStarts, records, runUndo } = await importVersions(WITH_OVERRIDE, SERIES)

      await runUndo(records[1], { cancelAfter: 1 })

      expect(listStarts()).toEqual(getStarts(1, 15, 22))
    })

    it('reads no link of another record when no later one exists', async () => {
      const driver = await importVersions(SERIES, WITH_OVERRIDE)
      const findSchedules = jest.spyOn(driver.history, 'findSchedules')
      const readRecordContent = jest.spyOn(driver.history, 'readRecordContent')

      await buildUndoPlan(driver.records[1], driver)

      expect(findSchedules).not.toHaveBeenCalled()
      expect(readRecordContent.mock.calls).toEqual([[driver.records[1].id]])
    })
  })

  describe('the undo of a time change, before a later change of the location', () => {
    const RELOCATED_SERIES = setFields(AFTERNOON_SERIES, { location: 'Pitch 2' })

    it('restores the time with includeEdited', async () => {
      const driver = await importVersions(SERIES, AFTERNOON_SERIES, RELOCATED_SERIES)

      await driver.runUndo(driver.records[1], { includeEdited: true })

      expect(driver.listStarts()).toEqual(getStarts(1, 8, 15, 22))
    })

    it('restores the time when the later write failed', async () => {
      const driver = await importVersions(SERIES, AFTERNOON_SERIES)
      jest
        .spyOn(driver.calendar, 'updateEvent')
        .mockRejectedValueOnce(new Error('injected failure'))
      const later = await driver.importFile(RELOCATED_SERIES)

      await driver.runUndo(driver.records[1])

      expect(later.record.counts.failed).toBe(1)
      expect(driver.listStarts()).toEqual(getStarts(1, 8, 15, 22))
    })

    it('leaves one series after the later import is retried', async () => {
      const driver = await importVersions(SERIES, AFTERNOON_SERIES)
      const cancelledRecord = await driver.cancelImport(RELOCATED_SERIES, 0)
      await driver.runUndo(driver.records[1])

      await driver.runRetry(cancelledRecord)

      expect(driver.listStarts()).toEqual(getStarts(1, 8, 15, 22))
    })
  })

  describe('a retry after a later import of its series', () => {
    it('adds no override of a date that the later undo restores', async () => {
      const driver = await importVersions()
      const cancelledRecord = await driver.cancelImport(WITH_OVERRIDE, 0)
      await driver.importFile(SERIES)
      const later = await driver.importFile(WITH_EXCLUSION)
      await driver.runRetry(cancelledRecord)

      await driver.runUndo(later.record)

      expect(driver.listStarts()).toEqual(getStarts(1, 8, 15, 22))
    })

    it('adds no second override of a date after the series changed its time', async () => {
      const driver = await importVersions()
      const cancelledRecord = await driver.cancelImport(WITH_OVERRIDE, 0)
      await driver.importFile([
        createOverride(8, { recurrenceId: getStart(8, 14), ...getTime(10) }),
      ])

      await driver.runRetry(cancelledRecord)

      expect(driver.listStarts()).toEqual(getStarts(1, 10, 15, 22))
    })

    it('does not replace a series of which the later undo restores a date', async () => {
      const driver = await importVersions(EXPANDED_SERIES)
      const cancelledRecord = await driver.cancelImport(SERIES, 0)
      const laterRecord = await driver.cancelImport(LONGER_SERIES, 1)
      await driver.runRetry(cancelledRecord)

      await driver.runUndo(laterRecord)

      expect(driver.listStarts()).toEqual(getStarts(1, 8, 15))
    })

    it('adds the dates of an expanded series except one that the later import moved', async () => {
      const driver = await importVersions()
      const cancelledRecord = await driver.cancelImport(EXPANDED_SERIES, 0)
      await driver.importFile([createOverride(8)])

      await driver.runRetry(cancelledRecord)

      expect(driver.listStarts()).toEqual(getStarts(1, 9, 15))
    })
  })
})
