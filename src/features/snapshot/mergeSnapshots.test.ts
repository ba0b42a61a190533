import { createSnapshot } from '@test/factories/events'
import { getStart, getStarts, getTime } from '@test/matching/scheduleEvents'

import { mergeSnapshots } from './mergeSnapshots'

const createWeeklySnapshot = (overrides = {}) =>
  createSnapshot({ ...getTime(1), timeZone: 'UTC', rrule: 'FREQ=WEEKLY', ...overrides })

const mergeSeries = ({ base, current, next }) =>
  mergeSnapshots(
    {
      base: createWeeklySnapshot(base),
      written: createWeeklySnapshot(base),
      current: createWeeklySnapshot(current),
      hasChosenReminder: false,
    },
    createWeeklySnapshot(next),
  )

describe('mergeSnapshots', () => {
  it('merges exclusions as sets, without a conflict', () => {
    const result = mergeSeries({
      base: { exDates: getStarts(8) },
      current: { exDates: getStarts(8, 15) },
      next: { exDates: getStarts(22) },
    })

    expect(result).toMatchObject({
      writtenSnapshot: { exDates: getStarts(15, 22) },
      conflictingFields: [],
    })
  })

  it("moves the user's exclusion to the file's new time of day", () => {
    const result = mergeSeries({ current: { exDates: getStarts(15) }, next: getTime(1, 11) })

    expect(result.writtenSnapshot.exDates).toEqual([getStart(15, 11)])
  })

  it("moves the file's exclusion to the user's time of day", () => {
    const result = mergeSeries({ current: getTime(1, 8), next: { exDates: getStarts(15) } })

    expect(result.writtenSnapshot.exDates).toEqual([getStart(15, 8)])
  })

  it('reports no change for an exclusion that the device already has', () => {
    const exDates = getStarts(15)

    expect(mergeSeries({ current: { exDates }, next: { exDates } }).changedFields).toEqual([])
  })
})
