import { CalendarError } from '@/services/calendar/CalendarError'
import { createSnapshot } from '@test/factories/events'
import {
  createCreateOperation,
  createDeleteOperation,
  createUpdateOperation,
} from '@test/factories/history'
import { FAMILY_CALENDAR } from '@test/fakes/calendar/defaultCalendars'
import { createRunDriver } from '@test/fault-injection/createRunDriver'

const REJECTION = new CalendarError('rejected', 'injected failure')

it('adopts the event of a create that took effect and rejected', async () => {
  const { device, services, runImport } = createRunDriver()
  jest.spyOn(services.calendar, 'createEvent').mockImplementation(async (calendarId, snapshot) => {
    device.user.addEvent(calendarId, snapshot)
    throw REJECTION
  })

  const { outcomes } = await runImport([createCreateOperation()])

  expect(outcomes).toMatchObject([{ status: 'created' }])
})

it('does not adopt an equal event that existed before', async () => {
  const { device, runImport } = createRunDriver()
  device.user.addEvent(FAMILY_CALENDAR.id, createSnapshot())
  device.failWrites(() => true)

  const { outcomes } = await runImport([createCreateOperation()])

  expect(outcomes).toMatchObject([{ status: 'failed', error: 'rejected' }])
})

it('does not adopt an equal event of another link', async () => {
  const { device, runImport } = createRunDriver()
  device.failWrites(() => device.getContents().length > 0)

  const { outcomes } = await runImport([createCreateOperation(), createCreateOperation()])

  expect(outcomes).toMatchObject([{ status: 'created' }, { status: 'failed' }])
})

describe('an unresolved write on which a later import has built', () => {
  /** Storage fails as soon as the write has taken effect. */
  const runUnresolvedWrite = async ({ device, services, runImport }, operation) => {
    const unsubscribe = device.subscribe(() => services.history.setWriteFailure(true))
    const { record } = await runImport([operation])
    unsubscribe()
    services.history.setWriteFailure(false)
    return record
  }

  it.each([
    ['created', async () => createCreateOperation()],
    [
      'updated',
      async ({ importEvents }) =>
        createUpdateOperation((await importEvents({})).links[0], { location: 'Pitch 2' }),
    ],
  ])('is %s after a retry', async (status, buildOperation) => {
    const driver = createRunDriver()
    const record = await runUnresolvedWrite(driver, await buildOperation(driver))
    const [link] = await driver.readLinks(record)
    const [{ id }] = driver.device.listStoredEvents()
    await driver.runImport([
      createUpdateOperation({ ...link, calendarEventId: id }, { title: 'Replay' }),
    ])

    const { outcomes } = await driver.runRetry(record)

    expect(outcomes).toMatchObject([{ status }])
    expect(driver.listTitles()).toEqual(['Replay'])
  })

  it('is not repeated by a retry when the later import has deleted the event', async () => {
    const driver = createRunDriver()
    const record = await runUnresolvedWrite(driver, createCreateOperation())
    const [link] = await driver.readLinks(record)
    const [{ id }] = driver.device.listStoredEvents()
    await driver.runImport([createDeleteOperation({ ...link, calendarEventId: id })])

    await driver.runRetry(record)

    expect(driver.listTitles()).toEqual([])
  })
})

describe('a replacement whose original could not be deleted', () => {
  // iOS replaces a series with exclusions when its rule changes.
  const SERIES = { rrule: 'FREQ=WEEKLY;COUNT=3', exDates: ['2027-03-13T09:00:00Z'] }
  const NEW_RULE = { rrule: 'FREQ=WEEKLY;COUNT=4' }

  const interruptReplacement = async () => {
    const driver = createRunDriver('ios')
    const [link] = (await driver.importEvents(SERIES)).links
    driver.device.failWrites((_snapshot, kind) => kind === 'delete')
    const { record } = await driver.runImport([createUpdateOperation(link, NEW_RULE)])
    driver.device.failWrites([])
    return { ...driver, link, record }
  }

  it('is finished by a retry', async () => {
    const { device, record, runRetry } = await interruptReplacement()

    await runRetry(record)

    expect(device.getContents()).toMatchObject([NEW_RULE])
  })

  it('keeps a note added to the original before the retry', async () => {
    const { device, link, record, runRetry } = await interruptReplacement()
    device.user.editEvent(link.calendarEventId, { notes: 'Bring oranges' })

    await runRetry(record)

    expect(device.getContents()).toMatchObject([{ ...NEW_RULE, notes: 'Bring oranges' }])
  })

  it('is discarded when a later import has replaced the original', async () => {
    const { device, link, record, runImport, runRetry } = await interruptReplacement()
    await runImport([createUpdateOperation(link, { rrule: 'FREQ=WEEKLY;COUNT=5' })])

    await runRetry(record)

    expect(device.getContents()).toMatchObject([{ rrule: 'FREQ=WEEKLY;COUNT=5' }])
  })
})
