import { createDeleteOperation, createUpdateOperation } from '@test/factories/history'
import { createRunDriver } from '@test/fault-injection/createRunDriver'

const SECOND_START = '2027-03-13T09:00:00Z'
const THIRD_START = '2027-03-20T09:00:00Z'
const SERIES = { rrule: 'FREQ=WEEKLY;COUNT=3', exDates: [THIRD_START] }

const importEvent = async (snapshotOverrides = {}, platform = 'memory') => {
  const driver = createRunDriver(platform)
  const [link] = (await driver.importEvents(snapshotOverrides)).links
  return { ...driver, link, eventId: link.calendarEventId }
}

describe('an update', () => {
  it('keeps an edit made to another field after the review', async () => {
    const { device, link, eventId, runImport } = await importEvent()
    device.user.editEvent(eventId, { notes: 'Bring oranges' })

    await runImport([createUpdateOperation(link, { location: 'Pitch 2' })])

    expect(device.getContents()).toMatchObject([{ location: 'Pitch 2', notes: 'Bring oranges' }])
  })

  it('fails when the user edited a changed field after the review', async () => {
    const { device, link, eventId, runImport } = await importEvent()
    device.user.editEvent(eventId, { location: 'Car park' })

    const { outcomes } = await runImport([createUpdateOperation(link, { location: 'Pitch 2' })])

    expect(outcomes).toMatchObject([{ status: 'failed', error: 'edited' }])
    expect(device.getContents()).toMatchObject([{ location: 'Car park' }])
  })

  it('succeeds when the user has made the same change', async () => {
    const { device, link, eventId, runImport } = await importEvent()
    device.user.editEvent(eventId, { location: 'Pitch 2' })

    const { outcomes } = await runImport([createUpdateOperation(link, { location: 'Pitch 2' })])

    expect(outcomes).toMatchObject([{ status: 'updated' }])
  })

  it('does not touch an id that belongs to another event', async () => {
    const { device, link, eventId, runImport } = await importEvent()
    device.user.editEvent(eventId, { title: 'Dentist', start: '2027-03-06T08:00:00Z' })

    const { outcomes } = await runImport([createUpdateOperation(link, { location: 'Pitch 2' })])

    expect(outcomes).toMatchObject([{ status: 'failed', error: 'edited' }])
    expect(device.getContents()).toMatchObject([{ title: 'Dentist', location: null }])
  })
})

describe('a delete', () => {
  it('fails when the user edited the event after the review', async () => {
    const { device, link, eventId, runImport } = await importEvent()
    device.user.editEvent(eventId, { notes: 'Bring oranges' })

    const { outcomes } = await runImport([createDeleteOperation(link)])

    expect(outcomes).toMatchObject([{ status: 'failed', error: 'edited' }])
    expect(device.getContents()).toHaveLength(1)
  })

  it('is skipped when the user has deleted the event', async () => {
    const { device, link, eventId, runImport } = await importEvent()
    device.user.deleteEvent(eventId)

    const { outcomes } = await runImport([createDeleteOperation(link)])

    expect(outcomes).toMatchObject([{ status: 'skipped', skipReason: 'superseded' }])
  })
})

describe('the replacement of an iOS series', () => {
  const LONGER_RULE = { rrule: 'FREQ=WEEKLY;COUNT=4' }

  it('leaves one series with the new rule', async () => {
    const { device, link, runImport } = await importEvent(SERIES, 'ios')

    await runImport([createUpdateOperation(link, LONGER_RULE)])

    expect(device.getContents()).toMatchObject([LONGER_RULE])
  })

  it('does not bring back an occurrence that the user deleted', async () => {
    const { device, link, eventId, runImport } = await importEvent(SERIES, 'ios')
    device.user.deleteOccurrence(eventId, SECOND_START)

    await runImport([createUpdateOperation(link, LONGER_RULE)])

    expect(device.getContents()).toMatchObject([
      { ...LONGER_RULE, exDates: [SECOND_START, THIRD_START] },
    ])
  })
})

describe.each([
  ['replacement', link => createUpdateOperation(link, { rrule: 'FREQ=WEEKLY;COUNT=4' })],
  ['delete', createDeleteOperation],
])('the %s of an iOS series with a changed occurrence', (_name, buildOperation) => {
  const runOperation = async overrides => {
    const { device, link, eventId, runImport } = await importEvent(SERIES, 'ios')
    device.user.editOccurrence(eventId, SECOND_START, { location: 'Sports hall' })
    return (await runImport([{ ...buildOperation(link), ...overrides }])).outcomes[0]
  }

  it('fails', async () => {
    expect(await runOperation({})).toMatchObject({ status: 'failed', error: 'edited' })
  })

  it('succeeds when the user accepted the conflict', async () => {
    const { status, action } = await runOperation({ canDiscardOccurrenceEdits: true })

    expect(status).toBe(action)
  })
})
