import fc from 'fast-check'

import { TEST_PLATFORMS } from '@test/fakes/calendar/createTestDevice'
import { createImportDriver } from '@test/matching/createImportDriver'
import {
  combineSeries,
  createOverride,
  createSeries,
  getStart,
  getTime,
  SERIES_FORMS,
} from '@test/matching/scheduleEvents'

const OPTIONS = { seed: 20270301, numRuns: 20 }
const MONDAYS = [1, 8, 15, 22]

const weekArbitrary = fc.constantFrom('regular', 'moved', 'cancelled', 'excluded')
const versionArbitrary = fc.record({
  form: fc.constantFrom(...SERIES_FORMS.map(([, form]) => form)),
  hour: fc.constantFrom(9, 11),
  location: fc.constantFrom('Hall', 'Field'),
  // One regular week keeps the series itself in the calendar.
  weeks: fc.tuple(weekArbitrary, weekArbitrary, fc.constant('regular'), weekArbitrary),
})
const versionsArbitrary = fc.array(versionArbitrary, { minLength: 2, maxLength: 4 })
const choicesArbitrary = fc.infiniteStream(
  fc.record({ selected: fc.boolean(), dupAction: fc.constantFrom('skip', 'update') }),
)

const buildFile = ({ form, hour, location, weeks }) => {
  const listDays = state => MONDAYS.filter((_, index) => weeks[index] === state)
  const buildOverride = (day, status) =>
    createOverride(day, { recurrenceId: getStart(day, hour), location, status })
  const exDates = listDays('excluded').map(day => getStart(day, hour))
  return combineSeries(
    createSeries({ ...form, ...getTime(1, hour), location, exDates }),
    ...listDays('moved').map(day => buildOverride(day, 'confirmed')),
    ...listDays('cancelled').map(day => buildOverride(day, 'cancelled')),
  )
}

const listExpectedStarts = ({ hour, weeks }) =>
  MONDAYS.flatMap(
    (day, index) =>
      ({ regular: getStart(day, hour), moved: getStart(day + 1) })[weeks[index]] ?? [],
  )

const getWeekIndex = start => Math.floor((new Date(start).getUTCDate() - 1) / 7)

describe.each(TEST_PLATFORMS)('versions of a series on %s', platform => {
  const assertAfterEachImport = checkImport =>
    fc.assert(
      fc.asyncProperty(versionsArbitrary, async versions => {
        const driver = createImportDriver(platform)
        for (const version of versions) {
          await driver.importFile(buildFile(version))
          await checkImport(driver, version)
        }
      }),
      OPTIONS,
    )

  it('shows exactly the latest version after default choices', () =>
    assertAfterEachImport((driver, version) => {
      expect(driver.listStarts()).toEqual(listExpectedStarts(version))
    }))

  it('plans no write for the version that was just imported', () =>
    assertAfterEachImport(async (driver, version) => {
      expect((await driver.planFile(buildFile(version))).operations).toEqual([])
    }))

  it('never doubles an occurrence, whatever the user chooses', () =>
    fc.assert(
      fc.asyncProperty(versionsArbitrary, choicesArbitrary, async (versions, choices) => {
        const driver = createImportDriver(platform)
        for (const version of versions) {
          await driver.importFile(buildFile(version), { getRowChoice: () => choices.next().value })

          const weekIndexes = driver.listStarts().map(getWeekIndex)
          expect(weekIndexes).toEqual([...new Set(weekIndexes)])
        }
      }),
      OPTIONS,
    ))

  it('never loses an occurrence that the file still has, whatever the user chooses', () =>
    fc.assert(
      fc.asyncProperty(versionsArbitrary, choicesArbitrary, async ([first, ...later], choices) => {
        const driver = createImportDriver(platform)
        await driver.importFile(buildFile(first))
        for (const version of later) {
          const fileWeeks = listExpectedStarts(version).map(getWeekIndex)
          const shownWeeks = driver.listStarts().map(getWeekIndex)

          await driver.importFile(buildFile(version), { getRowChoice: () => choices.next().value })

          expect(driver.listStarts().map(getWeekIndex)).toEqual(
            expect.arrayContaining(shownWeeks.filter(week => fileWeeks.includes(week))),
          )
        }
      }),
      OPTIONS,
    ))
})
