import { formatIsoInstant } from '@/features/timeZone/isoDate'
import { createSnapshot } from '@test/factories/events'
import { createDeviceWithEvent } from '@test/fakes/calendar/createDeviceWithEvent'
import { createTestDevice, TEST_PLATFORMS } from '@test/fakes/calendar/createTestDevice'
import { FAMILY_CALENDAR, WORK_CALENDAR } from '@test/fakes/calendar/defaultCalendars'

const DECADE = { start: '2027-01-01T00:00:00Z', end: '2037-01-01T00:00:00Z' }

describe.each(TEST_PLATFORMS)('listOccurrences on %s', platform => {
  it("describes an event of the user's", async () => {
    const { gateway, user } = createTestDevice(platform)
    const snapshot = createSnapshot({ title: 'Review', location: 'Room 4' })
    const eventId = user.addEvent(WORK_CALENDAR.id, snapshot, { isBusy: false })

    expect(await gateway.listOccurrences(DECADE)).toEqual([
      {
        eventId,
        calendarId: WORK_CALENDAR.id,
        calendarColor: WORK_CALENDAR.color,
        title: 'Review',
        start: snapshot.start,
        end: snapshot.end,
        allDay: false,
        location: 'Room 4',
        isRecurring: false,
        isDetached: false,
        isBusy: false,
      },
    ])
  })

  it.each([
    ['08:59:59', 0],
    ['09:00:00', 1],
    ['10:30:00', 1],
    ['10:30:01', 0],
  ])('at %s finds %i of an event from 09:00 to 10:30', async (time, expectedCount) => {
    const { gateway } = await createDeviceWithEvent(platform)
    const instant = `2027-03-06T${time}Z`

    expect(await gateway.listOccurrences({ start: instant, end: instant })).toHaveLength(
      expectedCount,
    )
  })

  it.each([
    ['2027-03-05T23:30', 0],
    ['2027-03-06T00:30', 1],
    ['2027-03-06T23:30', 1],
    ['2027-03-07T00:30', 0],
  ])('at device time %s finds %i of an all-day event on 6 March', async (time, expectedCount) => {
    const { gateway } = await createDeviceWithEvent(platform, {
      start: '2027-03-06',
      end: '2027-03-07',
      allDay: true,
      timeZone: null,
    })
    const instant = formatIsoInstant(Date.parse(time))

    expect(await gateway.listOccurrences({ start: instant, end: instant })).toHaveLength(
      expectedCount,
    )
  })

  it('lists each occurrence once in a range of more than four years', async () => {
    const { gateway } = await createDeviceWithEvent(platform, {
      end: '2027-03-13T09:00:00Z',
      rrule: 'FREQ=WEEKLY;COUNT=500',
    })

    expect(await gateway.listOccurrences(DECADE)).toHaveLength(500)
  })

  it.each([
    [[FAMILY_CALENDAR.id, WORK_CALENDAR.id], 1],
    [[WORK_CALENDAR.id], 0],
    [['99'], 0],
    [[], 0],
  ])('with calendarIds %j finds %i of an event in Family', async (calendarIds, expectedCount) => {
    const { gateway } = await createDeviceWithEvent(platform)

    expect(await gateway.listOccurrences({ ...DECADE, calendarIds })).toHaveLength(expectedCount)
  })

  it('lists an edited occurrence under the id of its series', async () => {
    const { gateway, user, event } = await createDeviceWithEvent(platform, {
      rrule: 'FREQ=WEEKLY;COUNT=2',
    })
    user.editOccurrence(event.id, '2027-03-13T09:00:00Z', { title: 'Final' })

    expect(await gateway.listOccurrences(DECADE)).toMatchObject([
      { eventId: event.id, isRecurring: true, isDetached: false, title: event.snapshot.title },
      { eventId: event.id, isRecurring: true, isDetached: true, title: 'Final' },
    ])
  })
})
