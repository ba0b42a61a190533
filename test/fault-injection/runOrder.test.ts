import { createSnapshot } from '@test/factories/events'
import {
  createCreateOperation,
  createDeleteOperation,
  createPlan,
  createPlanItem,
  createUpdateOperation,
} from '@test/factories/history'
import { FAMILY_CALENDAR } from '@test/fakes/calendar/defaultCalendars'
import { createRunDriver } from './createRunDriver'

const SERIES = { title: 'Training', rrule: 'FREQ=WEEKLY;COUNT=4' }
const SECOND_START = '2027-03-13T09:00:00Z'

const setUniqueUid = operation => ({ ...operation, uid: '9f3c7a1be04d5c21@club.example' })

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

  it.each([
    ['skips', 'shows', [], ['Training']],
    ['adds', 'excludes', [SECOND_START], ['Moved', 'Training']],
  ])(
    '%s a moved occurrence that a later version of its series %s',
    async (_action, _state, exDates, expectedTitles) => {
      const { listTitles, runImport, runRetry } = createRunDriver()
      const series = createCreateOperation({ ...SERIES, exDates: [SECOND_START] })
      const override = { ...createCreateOperation({ title: 'Moved' }), recurrenceId: SECOND_START }
      const { record } = await runImport([series, override].map(setUniqueUid), { cancelAfter: 0 })
      await runImport([setUniqueUid(createCreateOperation({ ...SERIES, exDates }))])

      await runRetry(record)

      expect(listTitles()).toEqual(expectedTitles)
    },
  )

  it('does not restore an occurrence that a later import has moved', async () => {
    const { device, readLinks, runImport, runRetry } = createRunDriver()
    const series = createCreateOperation({ ...SERIES, exDates: [SECOND_START] })
    const override = { ...createCreateOperation({ title: 'Moved' }), recurrenceId: SECOND_START }
    const [link] = await readLinks((await runImport([setUniqueUid(series)])).record)
    const { record } = await runImport([createUpdateOperation(link, { exDates: [] })], {
      cancelAfter: 0,
    })
    await runImport([setUniqueUid(override)])

    await runRetry(record)

    expect(device.getContents()).toMatchObject([{ title: 'Moved' }, { exDates: [SECOND_START] }])
  })

  it('does not add an event that later imports have added and removed', async () => {
    const { importEvents, listTitles, runImport, runRetry } = createRunDriver()
    const { record } = await runImport([createCreateOperation()], { cancelAfter: 0 })
    await runImport((await importEvents({})).links.map(createDeleteOperation))

    await runRetry(record)

    expect(listTitles()).toEqual([])
  })

  it('does not add a series that later imports have added as single events and removed', async () => {
    const { listTitles, readLinks, runImport, runRetry } = createRunDriver()
    const { record } = await runImport([createCreateOperation(SERIES)], { cancelAfter: 0 })
    const { start, end, rrule } = createSnapshot(SERIES)
    const occurrence = {
      ...createCreateOperation({ title: 'Training' }),
      parentSeries: { start, end, rrule },
    }
    const links = await readLinks((await runImport([occurrence])).record)
    await runImport(links.map(createDeleteOperation))

    await runRetry(record)

    expect(listTitles()).toEqual([])
  })

  it('does not add a second replacement after the retry of an earlier version', async () => {
    const { importEvents, listTitles, runPlan, runRetry } = createRunDriver()
    const [link] = (await importEvents({ title: 'Training' })).links
    const planReplacement = start =>
      createPlan([], {
        items: [createPlanItem({ action: 'updated' })],
        operations: [createDeleteOperation(link), createCreateOperation({ ...SERIES, start })],
      })
    const earlier = await runPlan(planReplacement('2027-03-06T07:00:00Z'), { cancelAfter: 0 })
    const later = await runPlan(planReplacement('2027-03-06T08:00:00Z'), { cancelAfter: 0 })
    await runRetry(earlier.record)

    await runRetry(later.record)

    expect(listTitles()).toEqual(['Training'])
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
