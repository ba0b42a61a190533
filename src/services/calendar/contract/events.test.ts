import { createSnapshot } from '@test/factories/events'
import { createDeviceWithEvent } from '@test/fakes/calendar/createDeviceWithEvent'
import { TEST_PLATFORMS } from '@test/fakes/calendar/createTestDevice'

const DETAILS = {
  location: 'Pitch 1',
  notes: 'Bring boots',
  url: 'https://club.example/match%207#teams',
  alarms: [15, 1440],
}
const ALL_DAY = { start: '2027-03-27', end: '2027-03-29', allDay: true, timeZone: null }
const LATER_TIME = { start: '2027-03-07T14:00:00Z', end: '2027-03-07T15:00:00Z' }

describe.each(TEST_PLATFORMS)('createEvent on %s', platform => {
  it.each([
    ['a time with its zone', { ...LATER_TIME, timeZone: 'Asia/Tokyo' }],
    ['a time without an end', { end: null }],
    ['all-day dates', ALL_DAY],
    ['text', { title: '決勝', location: 'Pitch 1', notes: 'Line 1\nLine 2' }],
    ['alarms before, at and after the start', { alarms: [-540, 0, 15] }],
  ])('stores %s', async (_name, fields) => {
    const device = await createDeviceWithEvent(platform, fields)

    expect(device.getStoredSnapshot()).toMatchObject(fields)
  })
})

describe.each(TEST_PLATFORMS)('findEvent on %s', platform => {
  it('reports a guest that the user added', async () => {
    const { gateway, event, user } = await createDeviceWithEvent(platform, {})

    user.addGuest(event.id, 'guest@family.example')

    expect(await gateway.findEvent(event)).toEqual({ ...event, hasGuests: true })
  })

  it.each([
    ['every detail', DETAILS],
    ['no title and no end', { title: '', end: null }],
    ['all-day dates', ALL_DAY],
    ['a floating time', { timeZone: null }],
    ['only a URL', { url: 'https://club.example/spielplan für März' }],
    ['a URL that ends the notes', { notes: `See\n\n${DETAILS.url}`, url: DETAILS.url }],
    ['alarms around the start', { alarms: [-1, 0, 1] }],
  ])('returns the written snapshot with %s', async (_name, fields) => {
    const { gateway, event } = await createDeviceWithEvent(platform, fields)

    expect(await gateway.findEvent(event)).toEqual(event)
  })

  it.each([
    { title: 'Final' },
    LATER_TIME,
    ALL_DAY,
    { location: null },
    { notes: 'Car share' },
    { alarms: [30] },
  ])('reports the edit %j and nothing else', async changes => {
    const device = await createDeviceWithEvent(platform, { ...DETAILS, url: null })
    device.user.editEvent(device.event.id, changes)

    expect(await device.readSnapshot()).toEqual({ ...device.event.snapshot, ...changes })
  })

  it('returns null for a deleted event, at its index', async () => {
    const { gateway, user, event } = await createDeviceWithEvent(platform)
    const snapshot = createSnapshot({ title: 'Final' })
    const otherEvent = {
      ...event,
      id: await gateway.createEvent(event.calendarId, snapshot),
      snapshot,
    }
    user.deleteEvent(event.id)

    expect(await gateway.findEvents([event, otherEvent])).toEqual([null, otherEvent])
  })
})

describe.each(TEST_PLATFORMS)('updateEvent on %s', platform => {
  it.each([
    { title: 'Final' },
    LATER_TIME,
    { location: 'Pitch 2', notes: 'Bring water', alarms: [5] },
    { url: 'https://club.example/final' },
    { title: '', location: null, notes: null, url: null, alarms: [] },
  ])('stores %j as a create would', async changes => {
    const device = await createDeviceWithEvent(platform, DETAILS)
    const expectedDevice = await createDeviceWithEvent(platform, { ...DETAILS, ...changes })

    await device.updateSnapshot(changes)

    expect(device.getContents()).toEqual(expectedDevice.getContents())
  })

  it('does not write unchanged fields', async () => {
    const device = await createDeviceWithEvent(platform, DETAILS)
    const edits = { ...LATER_TIME, timeZone: 'Asia/Tokyo', notes: 'Car share', alarms: [30] }
    device.user.editEvent(device.event.id, edits)

    await device.updateSnapshot({ location: 'Pitch 2' })

    expect(device.getStoredSnapshot()).toMatchObject({ ...edits, location: 'Pitch 2' })
  })

  it('keeps the stored title when the title is unchanged', async () => {
    const device = await createDeviceWithEvent(platform)
    device.user.editEvent(device.event.id, { title: 'Final' })

    await device.updateSnapshot({ location: 'Pitch 2' })

    expect(device.getStoredSnapshot().title).toBe('Final')
  })
})

describe.each(TEST_PLATFORMS)('deleteEvent on %s', platform => {
  it.each([null, 'FREQ=WEEKLY'])('deletes an event with rrule %s', async rrule => {
    const device = await createDeviceWithEvent(platform, { rrule })

    await device.gateway.deleteEvent(device.event)

    expect(device.getContents()).toEqual([])
  })

  it('succeeds when the event no longer exists', async () => {
    const { gateway, user, event } = await createDeviceWithEvent(platform)
    user.deleteEvent(event.id)

    await expect(gateway.deleteEvent(event)).resolves.toBeUndefined()
  })
})
