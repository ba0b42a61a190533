import { createSnapshot } from '@test/factories/events'
import {
  createCreateOperation,
  createDeleteOperation,
  createUpdateOperation,
} from '@test/factories/history'
import { FAMILY_CALENDAR } from '@test/fakes/calendar/defaultCalendars'
import { createRunDriver } from './createRunDriver'

describe('the undo of a removal, after the undo of the import that added the event', () => {
  it('does not restore the event', async () => {
    const { importEvents, listTitles, runImport, runUndo } = createRunDriver()
    const { record, links } = await importEvents({})
    const removal = await runImport([createDeleteOperation(links[0])])
    await runUndo(record)

    await runUndo(removal.record)

    expect(listTitles()).toEqual([])
  })

  it('restores an event that held a note of the user', async () => {
    const { device, importEvents, runImport, runUndo } = createRunDriver()
    const { record, links } = await importEvents({})
    const note = { notes: 'Bring oranges' }
    device.user.editEvent(links[0].calendarEventId, note)
    const removal = await runImport([
      { ...createDeleteOperation(links[0]), previousSnapshot: createSnapshot(note) },
    ])
    await runUndo(record)

    await runUndo(removal.record)

    expect(device.getContents()).toMatchObject([note])
  })
})

describe('a retry', () => {
  it('does not roll back a later import when the clock was set back', async () => {
    const { device, services, importEvents, runImport, runRetry } = createRunDriver()
    const [link] = (await importEvents({})).links
    const earlier = await runImport([createUpdateOperation(link, { location: 'Pitch 2' })], {
      cancelAfter: 0,
    })
    const later = await runImport([createUpdateOperation(link, { notes: 'Away kit' })])
    await services.history.saveRecord({ ...later.record, createdAt: '2001-01-01T00:00:00.000Z' })

    await runRetry(earlier.record)

    expect(device.getContents()).toMatchObject([{ location: null }])
  })

  it('does not double an event that the user has typed in without its location', async () => {
    const { device, runImport, runRetry } = createRunDriver()
    const { record } = await runImport([createCreateOperation({ location: 'Pitch 2' })], {
      cancelAfter: 0,
    })
    device.user.addEvent(FAMILY_CALENDAR.id, createSnapshot())

    await runRetry(record)

    expect(device.getContents()).toHaveLength(1)
  })
})

it('reports the events written before an unexpected exception', async () => {
  const { services, runImport } = createRunDriver()
  jest
    .spyOn(services.calendar, 'createEvent')
    .mockResolvedValueOnce('event-1')
    .mockRejectedValueOnce(new RangeError('injected failure'))

  const { record } = await runImport(['A', 'B'].map(title => createCreateOperation({ title })))

  expect(record).toMatchObject({ status: 'partial', counts: { created: 1, failed: 1 } })
})
