import {
  createCreateOperation,
  createDeleteOperation,
  createUpdateOperation,
} from '@test/factories/history'
import { FAMILY_CALENDAR } from '@test/fakes/calendar/defaultCalendars'
import { createRunDriver, createRunOptions } from '@test/fault-injection/createRunDriver'
import { buildUndoPlan } from './buildUndoPlan'
import { undoImport } from './undoImport'

const NOTE = { notes: 'Bring oranges' }

const importTwoEvents = async (platform = 'memory') => {
  const driver = createRunDriver(platform)
  const { record, links } = await driver.importEvents({ title: 'A' }, { title: 'B' })
  return { ...driver, imported: record, links, firstId: links[0].calendarEventId }
}

it('deletes the created events', async () => {
  const { imported, listTitles, runUndo } = await importTwoEvents()

  const { record } = await runUndo(imported)

  expect(listTitles()).toEqual([])
  expect(record).toMatchObject({
    status: 'undone',
    needsAttention: false,
    undoCounts: { removed: 2 },
  })
})

it('restores updated and deleted events', async () => {
  const { device, links, runImport, runUndo } = await importTwoEvents()
  const expectedContents = device.getContents()
  const update = await runImport([
    createUpdateOperation(links[0], { title: 'C', start: '2027-03-06T08:00:00Z' }),
    createDeleteOperation(links[1]),
  ])

  const { record } = await runUndo(update.record)

  expect(device.getContents()).toEqual(expectedContents)
  expect(record.undoCounts).toEqual({ removed: 0, restored: 2, missing: 0, kept: 0 })
})

it('deletes an event that the undo of a later import restored under a new id', async () => {
  const { imported, links, listTitles, runImport, runUndo } = await importTwoEvents()
  await runUndo((await runImport([createDeleteOperation(links[0])])).record)

  await runUndo(imported)

  expect(listTitles()).toEqual([])
})

it('follows an id that a sync has changed', async () => {
  const { device, imported, listTitles, runUndo } = await importTwoEvents('ios')
  device.changeEventIds()

  await runUndo(imported)

  expect(listTitles()).toEqual([])
})

it('does not take the equal event of another import for a missing one', async () => {
  const { device, imported, firstId, importEvents, listTitles, runUndo } = await importTwoEvents()
  device.user.deleteEvent(firstId)
  await importEvents({ title: 'A' })

  await runUndo(imported)

  expect(listTitles()).toEqual(['A'])
})

it('does not restore an event that a later import has added again', async () => {
  const { links, listTitles, runImport, runUndo } = await importTwoEvents()
  const removal = await runImport([createDeleteOperation(links[0])])
  await runImport([createCreateOperation({ title: 'A', start: '2027-03-06T08:00:00Z' })])

  await runUndo(removal.record)

  expect(listTitles()).toEqual(['A', 'B'])
})

describe('edited events', () => {
  it('are kept, and the record needs attention', async () => {
    const { device, imported, firstId, listTitles, runUndo } = await importTwoEvents()
    device.user.editEvent(firstId, NOTE)

    const { record } = await runUndo(imported)

    expect(listTitles()).toEqual(['A'])
    expect(record).toMatchObject({
      status: 'complete',
      needsAttention: true,
      undoCounts: { kept: 1 },
    })
  })

  it('are deleted by a second undo with includeEdited', async () => {
    const { device, imported, firstId, listTitles, runUndo } = await importTwoEvents()
    device.user.editEvent(firstId, NOTE)
    const unfinished = await runUndo(imported)

    const { record } = await runUndo(unfinished.record, { includeEdited: true })

    expect(listTitles()).toEqual([])
    expect(record).toMatchObject({ status: 'undone', needsAttention: false })
  })

  it('are kept despite includeEdited when the plan did not name them', async () => {
    const { device, services, imported, firstId, listTitles } = await importTwoEvents()
    const plan = await buildUndoPlan(imported, services)
    device.user.editEvent(firstId, NOTE)

    await undoImport(plan, services, { ...createRunOptions(), includeEdited: true })

    expect(listTitles()).toEqual(['A'])
  })

  it('get back only the fields that the update changed', async () => {
    const { device, links, firstId, runImport, runUndo } = await importTwoEvents()
    const update = await runImport([createUpdateOperation(links[0], { location: 'Pitch 2' })])
    device.user.editEvent(firstId, NOTE)

    await runUndo(update.record, { includeEdited: true })

    expect(device.getContents()[0]).toMatchObject({ location: null, ...NOTE })
  })
})

it('reports a missing event and ends as undone', async () => {
  const { device, imported, firstId, runUndo } = await importTwoEvents()
  device.user.deleteEvent(firstId)

  const { record } = await runUndo(imported)

  expect(record).toMatchObject({
    status: 'undone',
    needsAttention: true,
    undoCounts: { missing: 1 },
  })
})

it.each(['android', 'ios'])(
  'reports the events of a deleted %s calendar as missing',
  async platform => {
    const { device, links, runImport, runUndo } = await importTwoEvents(platform)
    const update = await runImport([
      createUpdateOperation(links[0], NOTE),
      createDeleteOperation(links[1]),
    ])
    device.user.deleteCalendar(FAMILY_CALENDAR.id)

    const { record } = await runUndo(update.record)

    expect(record).toMatchObject({ status: 'undone', undoCounts: { missing: 2 } })
  },
)

it('does not delete an id that belongs to another event', async () => {
  const { device, imported, firstId, listTitles, runUndo } = await importTwoEvents()
  device.user.editEvent(firstId, { title: 'Dentist', start: '2027-03-06T08:00:00Z' })

  await runUndo(imported, { includeEdited: true })

  expect(listTitles()).toEqual(['Dentist'])
})

it('does not delete a same-titled event of another import that reuses the id', async () => {
  const { device, services, imported, links, importEvents, listTitles, runUndo } =
    await importTwoEvents('android')
  links.forEach(link => device.user.deleteEvent(link.calendarEventId))
  device.reuseRowIds()
  const later = await importEvents({ title: 'A', start: '2027-03-06T08:00:00Z' })
  await services.history.deleteRecord(later.record.id)

  await runUndo(imported, { includeEdited: true })

  expect(later.links[0].calendarEventId).toBe(links[0].calendarEventId)
  expect(listTitles()).toEqual(['A'])
})

it('reports the events of a read-only calendar as kept', async () => {
  const { device, imported, runUndo } = await importTwoEvents()
  device.user.setCalendarWritable(FAMILY_CALENDAR.id, false)

  const { outcomes } = await runUndo(imported)

  expect(outcomes).toMatchObject(Array(2).fill({ status: 'kept', error: 'readOnly' }))
})

it('undoes the last write first and counts the rest as kept when it is cancelled', async () => {
  const { imported, listTitles, runUndo } = await importTwoEvents()

  const { record } = await runUndo(imported, { cancelAfter: 1 })

  expect(listTitles()).toEqual(['A'])
  expect(record).toMatchObject({ needsAttention: true, undoCounts: { removed: 1, kept: 1 } })
})
