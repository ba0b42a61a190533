import { createTimeSlicer } from '@/features/scheduling/timeSlicer'
import { createSnapshot } from '@test/factories/events'
import { WORK_CALENDAR } from '@test/fakes/calendar/defaultCalendars'
import { createDriverWithImport, createImportDriver } from '@test/matching/createImportDriver'
import {
  createEvent,
  createSeries,
  getStart,
  getStarts,
  getTime,
} from '@test/matching/scheduleEvents'

import { findOverlaps } from './findOverlaps'

const GAME = createEvent('Northside', 6)

const addDentist = (driver, overrides, options) =>
  driver.device.user.addEvent(
    WORK_CALENDAR.id,
    createSnapshot({ title: 'Dentist', ...getTime(6), ...overrides }),
    options,
  )

const listOverlapStarts = async (driver, event) => {
  const row = await driver.matchFirstRow([event])
  const options = { now: Date.parse(getStart(2)), slicer: createTimeSlicer() }
  const overlaps = await findOverlaps([row], driver.calendar, options)
  return overlaps.get(row.id)?.map(({ start }) => start) ?? []
}

describe('findOverlaps', () => {
  const ALL_DAY = { start: '2027-03-06', end: '2027-03-07', allDay: true, timeZone: null }

  it.each([
    ['at the same time', getTime(6)],
    ['that lasts several days', { start: getStart(3), end: getStart(9) }],
  ])('finds a busy event %s', async (_, time) => {
    const driver = createImportDriver()
    addDentist(driver, time)

    expect(await listOverlapStarts(driver, GAME)).toEqual([time.start])
  })

  it.each([
    ['an event that ends at the start', getTime(6, 8), {}],
    ['an all-day device event', ALL_DAY, {}],
    ['an all-day row', {}, ALL_DAY],
    ['a cancelled row', {}, { status: 'cancelled' }],
    ['a copy with the same title and time', { title: GAME.title }, {}],
    ['the past', getTime(1), getTime(1)],
    ['dates more than 12 months away', getTime(400), getTime(400)],
  ])('ignores %s', async (_, deviceChanges, rowChanges) => {
    const driver = createImportDriver()
    addDentist(driver, deviceChanges)

    expect(await listOverlapStarts(driver, { ...GAME, ...rowChanges })).toEqual([])
  })

  it('ignores an event marked as free', async () => {
    const driver = createImportDriver()
    addDentist(driver, {}, { isBusy: false })

    expect(await listOverlapStarts(driver, GAME)).toEqual([])
  })

  it("ignores the row's earlier import", async () => {
    const driver = await createDriverWithImport([GAME])

    expect(await listOverlapStarts(driver, { ...GAME, end: getStart(6, 12) })).toEqual([])
  })

  it('lists the overlaps of later occurrences in start order', async () => {
    const driver = createImportDriver()
    addDentist(driver, getTime(22))
    addDentist(driver, getTime(8))

    expect(await listOverlapStarts(driver, createSeries())).toEqual(getStarts(8, 22))
  })

  it('finds nothing without permission', async () => {
    const driver = createImportDriver()
    addDentist(driver)
    driver.device.setPermission('undetermined')

    expect(await listOverlapStarts(driver, GAME)).toEqual([])
  })
})
