import { formatIsoInstant, HOUR_MS } from '@/features/timeZone/isoDate'
import { createSnapshot } from '@test/factories/events'
import { createDeviceWithEvent } from '@test/fakes/calendar/createDeviceWithEvent'
import { createTestDevice, NATIVE_PLATFORMS } from '@test/fakes/calendar/createTestDevice'
import { FAMILY_CALENDAR } from '@test/fakes/calendar/defaultCalendars'

const createHourlyEvents = (gateway, eventCount) =>
  Promise.all(
    Array.from({ length: eventCount }, async (_, index) => {
      const start = formatIsoInstant(Date.UTC(2027, 2) + index * HOUR_MS)
      const snapshot = createSnapshot({
        start,
        end: null,
        url: 'https://club.example',
        alarms: [15],
      })
      const calendarId = FAMILY_CALENDAR.id
      return { id: await gateway.createEvent(calendarId, snapshot), calendarId, snapshot }
    }),
  )

describe.each(NATIVE_PLATFORMS)('findEvents on %s', platform => {
  it('reads the single events of one calendar and year in one native call', async () => {
    const { gateway, nativeModule } = createTestDevice(platform)
    const events = await createHourlyEvents(gateway, 500)
    jest.spyOn(nativeModule, 'fetchAllEvents')
    jest.spyOn(nativeModule, 'findEventById')

    expect(await gateway.findEvents(events)).toEqual(events)
    expect(nativeModule.fetchAllEvents).toHaveBeenCalledTimes(1)
    expect(nativeModule.findEventById).not.toHaveBeenCalled()
  })

  it.each([{ start: '2030-01-01T09:00:00Z' }, { rrule: 'FREQ=DAILY' }, { alarms: [5] }])(
    'reports the edit %j of one event among many',
    async changes => {
      const { gateway, user } = createTestDevice(platform)
      const events = await createHourlyEvents(gateway, 50)
      user.editEvent(events[7].id, changes)

      const foundEvents = await gateway.findEvents(events)

      expect(foundEvents[7].snapshot).toMatchObject({ start: events[7].snapshot.start, ...changes })
    },
  )
})

describe.each(NATIVE_PLATFORMS)('changes by a calendar server on %s', platform => {
  it.each([
    ['converted line endings', { notes: 'Line 1\r\nLine 2\r\n' }],
    ['an equivalent zone', { timeZone: 'Europe/Lisbon' }],
    ['a zone name that is not IANA', { timeZone: 'GMT Standard Time' }],
  ])('does not report %s as an edit', async (_name, changes) => {
    const device = await createDeviceWithEvent(platform, {
      rrule: 'FREQ=WEEKLY',
      notes: 'Line 1\nLine 2',
    })
    device.user.editEvent(device.event.id, changes)

    expect(await device.readSnapshot()).toEqual(device.event.snapshot)
  })
})

describe.each(NATIVE_PLATFORMS)('native failures on %s', platform => {
  it('treats an interrupted prompt as denied', async () => {
    const { gateway, nativeModule } = createTestDevice(platform, { permission: 'undetermined' })
    jest
      .spyOn(nativeModule, 'requestPermissions')
      .mockRejectedValue(new Error('Request was cancelled'))

    expect(await gateway.requestPermission()).toBe('denied')
  })

  it('does not report a failed lookup as a missing event', async () => {
    const { gateway, nativeModule, event } = await createDeviceWithEvent(platform)
    jest.spyOn(nativeModule, 'findEventById').mockRejectedValue(new Error('database is locked'))

    await expect(gateway.findEvent(event)).rejects.toMatchObject({ code: 'rejected' })
  })

  it('keeps the original message when the cause cannot be determined', async () => {
    const { gateway, nativeModule } = createTestDevice(platform)
    jest.spyOn(nativeModule, 'saveEvent').mockRejectedValue(new Error('disk is full'))
    jest.spyOn(nativeModule, 'findCalendars').mockRejectedValue(new Error('database is locked'))

    await expect(gateway.createEvent(FAMILY_CALENDAR.id, createSnapshot())).rejects.toMatchObject({
      code: 'rejected',
      message: 'disk is full',
    })
  })
})

it.each(NATIVE_PLATFORMS)('deletes an event without a lookup on %s', async platform => {
  const { gateway, nativeModule, event } = await createDeviceWithEvent(platform)
  jest.spyOn(nativeModule, 'findEventById')

  await gateway.deleteEvent(event)

  expect(nativeModule.findEventById).not.toHaveBeenCalled()
})
