import { createUpdateOperation } from '@test/factories/history'
import { createRunDriver } from '@test/fault-injection/createRunDriver'
import { buildUndoPlan } from './buildUndoPlan'

const SERIES = { title: 'Training', rrule: 'FREQ=WEEKLY;COUNT=8' }
const SECOND_START = '2027-03-13T09:00:00Z'

describe.each(['memory', 'android', 'ios'])('on %s', platform => {
  const importEvent = async snapshotOverrides => {
    const driver = createRunDriver(platform)
    const { record, links } = await driver.importEvents(snapshotOverrides)
    const listEditedTitles = async () =>
      (await buildUndoPlan(record, driver.services)).editedEvents.map(event => event.title)
    return { ...driver, link: links[0], listEditedTitles }
  }

  it.each([
    ['a series with an exclusion', { ...SERIES, exDates: [SECOND_START], location: 'Pitch 2' }],
    ['a series without an end', { ...SERIES, end: null }],
    ['an untitled series', { ...SERIES, title: '' }],
    [
      'an all-day series',
      { ...SERIES, start: '2026-12-25', end: '2026-12-27', allDay: true, timeZone: null },
    ],
  ])('does not name %s that is unchanged', async (_name, snapshotOverrides) => {
    const { listEditedTitles } = await importEvent(snapshotOverrides)

    expect(await listEditedTitles()).toEqual([])
  })

  it('names an event that the user edited', async () => {
    const { device, link, listEditedTitles } = await importEvent({ title: 'Final' })
    device.user.editEvent(link.calendarEventId, { notes: 'Bring oranges' })

    expect(await listEditedTitles()).toEqual(['Final'])
  })

  it('names an event that a later import updated', async () => {
    const { link, listEditedTitles, runImport } = await importEvent({ title: 'Final' })
    await runImport([createUpdateOperation(link, { location: 'Pitch 2' })])

    expect(await listEditedTitles()).toEqual(['Final'])
  })

  it('names an event that a later import renamed and moved', async () => {
    const { link, listEditedTitles, runImport } = await importEvent({ title: 'Final' })
    await runImport([
      createUpdateOperation(link, { title: 'Replay', start: '2027-03-06T08:00:00Z' }),
    ])

    expect(await listEditedTitles()).toEqual(['Final'])
  })

  it.each([
    ['moved', { start: '2027-03-13T08:00:00Z' }],
    ['renamed', { title: 'Indoor training' }],
  ])('names a series with an occurrence that the user %s', async (_name, changes) => {
    const { device, link, listEditedTitles } = await importEvent(SERIES)
    device.user.editOccurrence(link.calendarEventId, SECOND_START, changes)

    expect(await listEditedTitles()).toEqual(['Training'])
  })
})
