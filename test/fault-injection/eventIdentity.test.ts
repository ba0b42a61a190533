import { createSnapshot } from '@test/factories/events'
import { createDeleteOperation, createUpdateOperation } from '@test/factories/history'
import { NATIVE_PLATFORMS } from '@test/fakes/calendar/createTestDevice'
import { FAMILY_CALENDAR } from '@test/fakes/calendar/defaultCalendars'
import { createRunDriver } from './createRunDriver'

const NEXT_WEEK = { start: '2027-03-13T09:00:00Z', end: '2027-03-13T10:30:00Z' }

const importEvent = async platform => {
  const driver = createRunDriver(platform)
  const { record, links } = await driver.importEvents({})
  return { ...driver, imported: record, link: links[0], eventId: links[0].calendarEventId }
}

describe.each(NATIVE_PLATFORMS)("on %s, the user's own version of a deleted event", platform => {
  const OWN_EVENT = createSnapshot({ notes: 'Bring oranges' })

  const replaceWithOwnEvent = async () => {
    const driver = await importEvent(platform)
    driver.device.user.deleteEvent(driver.eventId)
    driver.device.user.addEvent(FAMILY_CALENDAR.id, OWN_EVENT)
    return driver
  }

  it('is not deleted by an undo that includes edited events', async () => {
    const { device, imported, runUndo } = await replaceWithOwnEvent()

    await runUndo(imported, { includeEdited: true })

    expect(device.getContents()).toMatchObject([OWN_EVENT])
  })

  it('is not updated', async () => {
    const { device, link, runImport } = await replaceWithOwnEvent()

    await runImport([createUpdateOperation(link, NEXT_WEEK)])

    expect(device.getContents()).toMatchObject([OWN_EVENT])
  })
})

describe.each([
  [
    'renamed and moved',
    ({ device, eventId }) => device.user.editEvent(eventId, { title: 'Replay', ...NEXT_WEEK }),
  ],
  [
    'edited and given a new id',
    ({ device, eventId }) => {
      device.user.editEvent(eventId, { notes: 'Bring oranges' })
      device.changeEventIds()
    },
  ],
])('an event that was %s', (_name, changeEvent) => {
  it('is reported as kept by an undo, which finishes', async () => {
    const driver = await importEvent('ios')
    changeEvent(driver)

    const { record, outcomes } = await driver.runUndo(driver.imported, { includeEdited: true })

    expect(outcomes).toMatchObject([{ status: 'kept', error: 'edited' }])
    expect(record).toMatchObject({
      status: 'undone',
      needsAttention: true,
      undoCounts: { kept: 1, missing: 0, removed: 0 },
    })
  })

  it('fails its removal as edited', async () => {
    const driver = await importEvent('ios')
    changeEvent(driver)

    const { outcomes } = await driver.runImport([createDeleteOperation(driver.link)])

    expect(outcomes).toMatchObject([{ status: 'failed', error: 'edited' }])
  })
})

it('finishes an undo after that of a later import, when the id has changed', async () => {
  const { device, imported, link, runImport, runUndo } = await importEvent('ios')
  const update = await runImport([createUpdateOperation(link, NEXT_WEEK)])
  device.changeEventIds()

  const { record } = await runUndo(imported)
  expect(record).toMatchObject({ status: 'complete', undoCounts: { kept: 1 } })
  await runUndo(update.record)
  await runUndo(record)

  expect(device.getContents()).toEqual([])
})

describe('two same-titled events whose row ids a provider reset has exchanged', () => {
  const exchangeRowIds = async () => {
    const driver = createRunDriver('android')
    const { user, reuseRowIds } = driver.device
    const { record, links } = await driver.importEvents({}, NEXT_WEEK)
    links.forEach(link => user.deleteEvent(link.calendarEventId))
    reuseRowIds()
    for (const link of [...links].reverse()) user.addEvent(FAMILY_CALENDAR.id, link.fileSnapshot)
    return { ...driver, imported: record, links }
  }

  it('each get their own update', async () => {
    const { device, links, runImport } = await exchangeRowIds()

    await runImport([
      createUpdateOperation(links[0], { location: 'Pitch 1' }),
      createUpdateOperation(links[1], { location: 'Pitch 2' }),
    ])

    expect(device.getContents()).toMatchObject([{ location: 'Pitch 1' }, { location: 'Pitch 2' }])
  })

  it('are both deleted by an undo', async () => {
    const { device, imported, runUndo } = await exchangeRowIds()

    await runUndo(imported)

    expect(device.getContents()).toEqual([])
  })
})
