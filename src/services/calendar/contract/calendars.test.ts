import { createSnapshot } from '@test/factories/events'
import { createDeviceWithEvent } from '@test/fakes/calendar/createDeviceWithEvent'
import { createTestDevice, TEST_PLATFORMS } from '@test/fakes/calendar/createTestDevice'
import { DEFAULT_CALENDARS } from '@test/fakes/calendar/defaultCalendars'

const MARCH = { start: '2027-03-01T00:00:00Z', end: '2027-04-01T00:00:00Z' }
const NEW_CALENDAR = { title: 'Fixtures', color: '#112233' }

const WRITES = {
  createEvent: ({ gateway, event }) => gateway.createEvent(event.calendarId, event.snapshot),
  updateEvent: ({ updateSnapshot }) => updateSnapshot({ location: 'Pitch 2' }),
  deleteEvent: async ({ gateway, event }) => gateway.deleteEvent(await gateway.findEvent(event)),
}
const OPERATIONS = {
  ...WRITES,
  deleteEvent: ({ gateway, event }) => gateway.deleteEvent(event),
  listCalendars: ({ gateway }) => gateway.listCalendars(),
  createCalendar: ({ gateway }) => gateway.createCalendar(NEW_CALENDAR),
  listOccurrences: ({ gateway }) => gateway.listOccurrences(MARCH),
  findEvent: ({ gateway, event }) => gateway.findEvent(event),
  findEvents: ({ gateway, event }) => gateway.findEvents([event]),
}

const expectErrorCode = (promise, code) =>
  expect(promise).rejects.toMatchObject({ name: 'CalendarError', code })

describe.each(TEST_PLATFORMS)('permission on %s', platform => {
  it.each(['granted', 'denied', 'undetermined'])('reports the status %s', async permission => {
    expect(await createTestDevice(platform, { permission }).gateway.getPermissionStatus()).toBe(
      permission,
    )
  })

  it.each(['granted', 'denied'])('returns and keeps the answer %s', async answer => {
    const device = createTestDevice(platform, { permission: 'undetermined' })
    device.setPromptAnswer(answer)

    expect(await device.gateway.requestPermission()).toBe(answer)
    expect(await device.gateway.getPermissionStatus()).toBe(answer)
  })

  it.each(Object.keys(OPERATIONS))('rejects %s once it is revoked', async name => {
    const device = await createDeviceWithEvent(platform)
    device.setPermission('denied')

    await expectErrorCode(OPERATIONS[name](device), 'permissionDenied')
  })
})

describe.each(TEST_PLATFORMS)('calendars on %s', platform => {
  it('lists writable and read-only calendars', async () => {
    expect(await createTestDevice(platform).gateway.listCalendars()).toEqual(DEFAULT_CALENDARS)
  })

  it('creates a writable calendar on a device without one', async () => {
    const { gateway } = createTestDevice(platform, { calendars: [] })

    const calendar = await gateway.createCalendar(NEW_CALENDAR)

    expect(calendar).toMatchObject({ ...NEW_CALENDAR, isWritable: true })
    expect(await gateway.listCalendars()).toEqual([calendar])
  })

  it('writes to no other calendar when calendarId is unknown', async () => {
    const device = createTestDevice(platform)

    await expectErrorCode(device.gateway.createEvent('99', createSnapshot()), 'calendarMissing')
    expect(device.getContents()).toEqual([])
  })

  it('rejects an update in a deleted calendar', async () => {
    const device = await createDeviceWithEvent(platform)
    device.user.deleteCalendar(device.event.calendarId)

    await expectErrorCode(WRITES.updateEvent(device), 'calendarMissing')
  })
})

describe.each(TEST_PLATFORMS)('failed writes on %s', platform => {
  it.each(Object.keys(WRITES))('rejects %s in a read-only calendar', async name => {
    const device = await createDeviceWithEvent(platform)
    const contents = device.getContents()
    device.user.setCalendarWritable(device.event.calendarId, false)

    await expectErrorCode(WRITES[name](device), 'readOnly')
    expect(device.getContents()).toEqual(contents)
  })

  it.each(Object.keys(WRITES))('rejects %s when the platform refuses it', async name => {
    const device = await createDeviceWithEvent(platform)
    const contents = device.getContents()
    device.failWrites([device.event.snapshot.title])

    await expectErrorCode(WRITES[name](device), 'rejected')
    expect(device.getContents()).toEqual(contents)
  })

  it('rejects an update of a deleted event', async () => {
    const device = await createDeviceWithEvent(platform)
    device.user.deleteEvent(device.event.id)

    await expectErrorCode(WRITES.updateEvent(device), 'rejected')
  })
})
