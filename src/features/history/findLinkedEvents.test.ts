import { createSnapshot } from '@test/factories/events'
import { createLink } from '@test/factories/history'
import { createFakeCalendarGateway } from '@test/fakes/calendar/createFakeCalendarGateway'
import { FAMILY_CALENDAR, WORK_CALENDAR } from '@test/fakes/calendar/defaultCalendars'
import { findLinkedEvents } from './findLinkedEvents'

const OTHER_START = '2027-03-06T08:00:00Z'

const createCalendarWithEvent = (snapshotOverrides = {}, calendarId = FAMILY_CALENDAR.id) => {
  const calendar = createFakeCalendarGateway()
  const id = calendar.user.addEvent(calendarId, createSnapshot(snapshotOverrides))
  return { calendar, id, link: createLink({ calendarEventId: id }) }
}

const STALE_LINK = createLink({ index: 1, calendarEventId: 'id-before-sync' })

it.each([
  ['renamed', { title: 'Cup final' }],
  ['moved', { start: OTHER_START }],
])('returns the current content of a %s event', async (_name, changes) => {
  const { calendar, link } = createCalendarWithEvent(changes)

  expect(await findLinkedEvents([link], calendar)).toMatchObject([{ snapshot: changes }])
})

it('returns an event that the user moved to another calendar', async () => {
  const { calendar, link } = createCalendarWithEvent({}, WORK_CALENDAR.id)

  expect(await findLinkedEvents([link], calendar)).toMatchObject([{ calendarId: WORK_CALENDAR.id }])
})

it('returns null when the id belongs to an event with another title and start', async () => {
  const { calendar, link } = createCalendarWithEvent({ title: 'Dentist', start: OTHER_START })

  expect(await findLinkedEvents([link], calendar)).toEqual([null])
})

it('returns null for a link without an id, in its position', async () => {
  const { calendar, id, link } = createCalendarWithEvent()

  const events = await findLinkedEvents([createLink({ calendarEventId: null }), link], calendar)

  expect(events).toMatchObject([null, { id }])
})

it('finds an event whose id has changed', async () => {
  const { calendar, id } = createCalendarWithEvent()

  expect(await findLinkedEvents([STALE_LINK], calendar)).toMatchObject([{ id }])
})

it('returns its own event to each of two links whose ids were exchanged', async () => {
  const { calendar, id } = createCalendarWithEvent()
  const fileSnapshot = createSnapshot({ start: OTHER_START })
  const otherId = calendar.user.addEvent(FAMILY_CALENDAR.id, fileSnapshot)
  const links = [
    createLink({ calendarEventId: otherId }),
    createLink({ index: 1, fileSnapshot, calendarEventId: id }),
  ]

  expect(await findLinkedEvents(links, calendar)).toMatchObject([{ id }, { id: otherId }])
})

it.each([{ location: 'Pitch 2' }, { notes: 'Bring oranges' }, { alarms: [15] }, { end: null }])(
  'does not take an event with %j for a missing one',
  async difference => {
    const { calendar } = createCalendarWithEvent(difference)

    expect(await findLinkedEvents([STALE_LINK], calendar)).toEqual([null])
  },
)

it('does not take the event of another link for a missing one', async () => {
  const { calendar, id, link } = createCalendarWithEvent()

  expect(await findLinkedEvents([STALE_LINK, link], calendar)).toMatchObject([null, { id }])
})

describe('an interrupted create', () => {
  const createInterruptedLink = existingEventIds =>
    createLink({
      state: 'writing',
      calendarEventId: null,
      attempt: { before: null, after: createSnapshot(), existingEventIds },
    })

  it('finds its event', async () => {
    const { calendar, id } = createCalendarWithEvent()

    expect(await findLinkedEvents([createInterruptedLink([])], calendar)).toMatchObject([{ id }])
  })

  it('does not find an event that existed before', async () => {
    const { calendar, id } = createCalendarWithEvent()

    expect(await findLinkedEvents([createInterruptedLink([id])], calendar)).toEqual([null])
  })
})

it('rejects when the lookup fails', async () => {
  const calendar = createFakeCalendarGateway({ permission: 'denied' })

  await expect(findLinkedEvents([createLink()], calendar)).rejects.toMatchObject({
    code: 'permissionDenied',
  })
})
