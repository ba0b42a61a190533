import { createSnapshot } from '@test/factories/events'
import { FAMILY_CALENDAR, WORK_CALENDAR } from '@test/fakes/calendar/defaultCalendars'
import { createDriverWithImport, createImportDriver } from '@test/matching/createImportDriver'
import { createEvent, createGames, createSeries, getTime } from '@test/matching/scheduleEvents'

const GAME = createEvent('Northside', 6)
const GAME_COPY = { title: 'NORTHSIDE', ...getTime(6) }

const createDriverWithEvents = (snapshots, { id } = FAMILY_CALENDAR) => {
  const driver = createImportDriver()
  for (const snapshot of snapshots) {
    driver.device.user.addEvent(id, createSnapshot({ timeZone: 'UTC', ...snapshot }))
  }
  return driver
}

const listItemStates = async (driver, events) =>
  (await driver.planFile(events)).items.map(item => item.action ?? item.skipReason)

describe('events that the target calendar already has', () => {
  it('skips an event with the same title and time', async () => {
    const driver = createDriverWithEvents([GAME_COPY])

    expect(await driver.planFile([GAME])).toMatchObject({
      operations: [],
      notices: [{ type: 'alreadyInCalendar', title: 'Northside' }],
    })
  })

  it('skips an all-day event on the same date', async () => {
    const time = { start: '2027-03-06', end: '2027-03-07', allDay: true, timeZone: null }
    const driver = createDriverWithEvents([{ ...GAME_COPY, ...time }])

    expect(await listItemStates(driver, [{ ...GAME, ...time }])).toEqual(['alreadyInCalendar'])
  })

  it('ignores other calendars', async () => {
    const driver = createDriverWithEvents([GAME_COPY], WORK_CALENDAR)

    expect(await listItemStates(driver, [GAME])).toEqual(['created'])
  })

  it('lets a device event account for only the row at its location', async () => {
    const driver = createDriverWithEvents([{ ...GAME_COPY, location: 'Pitch 2' }])
    const events = ['Pitch 1', 'Pitch 2'].map(location => ({ ...GAME, location }))

    expect(await listItemStates(driver, events)).toEqual(['created', 'alreadyInCalendar'])
  })

  it('does not count an event that a link accounts for', async () => {
    const driver = await createDriverWithImport([GAME])
    const events = [GAME, { ...GAME, uid: 'other', location: 'Pitch 2' }]

    expect(await listItemStates(driver, events)).toEqual(['duplicate', 'created'])
  })

  it.each([
    ['the same series', [{ rrule: 'FREQ=WEEKLY;COUNT=4' }], 'alreadyInCalendar'],
    ['each occurrence', [1, 8, 15, 22].map(day => getTime(day)), 'alreadyInCalendar'],
    ['the first occurrence', [{}], 'created'],
    ['a series with another rule', [{ rrule: 'FREQ=MONTHLY' }], 'created'],
  ])('decides on a series when the calendar has %s', async (_, overrides, expectedState) => {
    const driver = createDriverWithEvents(
      overrides.map(override => ({ title: 'Training', ...getTime(1), ...override })),
    )

    expect(await listItemStates(driver, [createSeries()])).toEqual([expectedState])
  })

  it('queries a schedule with one call', async () => {
    const driver = createImportDriver()
    const listOccurrences = jest.spyOn(driver.calendar, 'listOccurrences')

    await driver.planFile(createGames())

    expect(listOccurrences).toHaveBeenCalledTimes(1)
  })

  it('rejects when the query fails', async () => {
    const driver = createImportDriver()
    driver.device.setPermission('denied')

    await expect(driver.planFile([GAME])).rejects.toMatchObject({ code: 'permissionDenied' })
  })
})
