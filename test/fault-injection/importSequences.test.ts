import fc from 'fast-check'
import { buildImportPlan } from '@/features/import/planning/buildImportPlan'
import { matchEvents } from '@/features/matching/matchEvents'
import { prepareEvents } from '@/features/matching/prepareEvents'
import { expandOccurrences } from '@/features/recurrence/expandOccurrences'
import { createTimeSlicer } from '@/features/scheduling/timeSlicer'
import { createSnapshot } from '@test/factories/events'
import { NATIVE_PLATFORMS } from '@test/fakes/calendar/createTestDevice'
import { FAMILY_CALENDAR } from '@test/fakes/calendar/defaultCalendars'
import { createRunDriver } from './createRunDriver'
import { fileArbitrary } from './fileArbitrary'

const PARAMETERS = { seed: 20270306, numRuns: 40 }

const stepsArbitrary = fc.array(
  fc.record({
    file: fileArbitrary,
    cancelAfter: fc.oneof(fc.constant(Infinity), fc.nat(5)),
    nextAction: fc.constantFrom('none', 'none', 'undo', 'retry'),
  }),
  { maxLength: 5 },
)

const importFile = async ({ services, runPlan }, file, runOptions = {}) => {
  const slicer = createTimeSlicer()
  const { events, schedule } = await matchEvents(
    await prepareEvents(file, slicer),
    services,
    slicer,
  )
  const request = {
    fileName: 'fixtures.ics',
    events,
    scheduleId: schedule?.id ?? null,
    calendar: FAMILY_CALENDAR,
    options: { reminder: 'file', copyDuplicates: false },
  }
  const plan = await buildImportPlan(request, services.calendar, slicer)
  return (await runPlan(plan, runOptions)).record
}

const runSteps = async (driver, steps) => {
  for (const { file, cancelAfter, nextAction } of steps) {
    const record = await importFile(driver, file, { cancelAfter })
    if (nextAction === 'undo') await driver.runUndo(record)
    if (nextAction === 'retry') await driver.runRetry(record)
  }
}

/** iOS can store the same occurrences either with a leading exclusion or with a later start. */
const listOccurrences = device =>
  device
    .getContents()
    .flatMap(event =>
      expandOccurrences(event, { limit: 10 }).occurrences.map(span =>
        JSON.stringify({ ...event, ...span, rrule: event.rrule !== null, exDates: undefined }),
      ),
    )
    .sort()

beforeAll(() => {
  // Expansion of a series depends on the current date.
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-02-01T00:00:00Z'))
})

describe.each(NATIVE_PLATFORMS)(
  'on %s, after any imports, cancels, retries and undos',
  platform => {
    it('importing a file twice changes nothing the second time', async () => {
      const property = fc.asyncProperty(stepsArbitrary, fileArbitrary, async (steps, file) => {
        const driver = createRunDriver(platform)
        await runSteps(driver, steps)
        await importFile(driver, file)
        const expectedEvents = driver.device.listStoredEvents()

        await importFile(driver, file)

        expect(driver.device.listStoredEvents()).toEqual(expectedEvents)
      })
      await fc.assert(property, PARAMETERS)
    })

    it('a retry changes nothing once the same file has been imported in full', async () => {
      const property = fc.asyncProperty(
        stepsArbitrary,
        fileArbitrary,
        fc.nat(5),
        async (steps, file, cancelAfter) => {
          const driver = createRunDriver(platform)
          await runSteps(driver, steps)
          const cancelledRecord = await importFile(driver, file, { cancelAfter })
          await importFile(driver, file)
          const expectedContents = driver.device.getContents()

          await driver.runRetry(cancelledRecord)

          expect(driver.device.getContents()).toEqual(expectedContents)
        },
      )
      await fc.assert(property, PARAMETERS)
    })

    it('undoing every record, oldest first, leaves no imported event', async () => {
      const property = fc.asyncProperty(stepsArbitrary, async steps => {
        const driver = createRunDriver(platform)
        await runSteps(driver, steps)

        for (const record of (await driver.readRecords()).reverse()) {
          if (record.status !== 'undone') await driver.runUndo(record, { includeEdited: true })
        }

        expect(driver.device.getContents()).toEqual([])
      })
      await fc.assert(property, PARAMETERS)
    })

    it('undoing every record, newest first, restores the starting calendar', async () => {
      const property = fc.asyncProperty(stepsArbitrary, async steps => {
        const driver = createRunDriver(platform)
        driver.device.user.addEvent(FAMILY_CALENDAR.id, createSnapshot({ title: 'Dentist' }))
        const earlierOccurrences = []
        for (const step of steps) {
          earlierOccurrences.push(listOccurrences(driver.device))
          await runSteps(driver, [step])
        }

        for (const record of await driver.readRecords()) {
          if (record.status !== 'undone') await driver.runUndo(record)
          expect(listOccurrences(driver.device)).toEqual(earlierOccurrences.pop())
        }
      })
      await fc.assert(property, PARAMETERS)
    })
  },
)
