import { createSnapshot } from '@test/factories/events'
import { createDeviceWithEvent } from '@test/fakes/calendar/createDeviceWithEvent'

import { ANDROID_MAPPING } from './androidMapping'

const SECOND_START = '2027-03-13T09:00:00Z'

describe('ANDROID_MAPPING', () => {
  it('writes a series with a duration and without an end date', () => {
    const snapshot = createSnapshot({
      rrule: 'FREQ=WEEKLY',
      exDates: [SECOND_START],
      url: 'https://club.example',
      alarms: [15],
    })

    expect(ANDROID_MAPPING.buildDetails(snapshot, () => true)).toStrictEqual({
      startDate: '2027-03-06T09:00:00.000Z',
      duration: 'P5400S',
      allDay: false,
      timeZone: 'Europe/London',
      endTimeZone: 'Europe/London',
      rrule: 'FREQ=WEEKLY',
      exdate: '20270313T090000Z',
      location: '',
      description: 'https://club.example',
      alarms: [{ date: 15 }],
    })
  })

  it('does not write the value that means the default reminder', () => {
    const details = ANDROID_MAPPING.buildDetails(createSnapshot({ alarms: [-1] }), () => true)

    expect(details.alarms).toEqual([{ date: 0 }])
  })

  it.each(['P5400S', 'PT5400S', 'P0DT1H30M0S'])('reads the duration %s', duration => {
    const event = { startDate: '2027-03-06T09:00:00.000Z', endDate: '', allDay: false, duration }

    expect(ANDROID_MAPPING.readTime(event).end).toBe('2027-03-06T10:30:00Z')
  })
})

describe('the gateway on Android', () => {
  it('reports a calendar with sync disabled as not writable', async () => {
    const { gateway, event, setCalendarFlags } = await createDeviceWithEvent('android')
    setCalendarFlags(event.calendarId, { isSynced: false })

    expect((await gateway.listCalendars())[0]).toMatchObject({
      id: event.calendarId,
      isWritable: false,
    })
  })

  it('lists a hidden calendar only when the query names it', async () => {
    const { gateway, event, setCalendarFlags } = await createDeviceWithEvent('android')
    const { start, end } = event.snapshot
    setCalendarFlags(event.calendarId, { isVisible: false })

    expect(await gateway.listOccurrences({ start, end })).toEqual([])
    expect(
      await gateway.listOccurrences({ start, end, calendarIds: [event.calendarId] }),
    ).toHaveLength(1)
  })

  it('reports an edited occurrence as an exclusion', async () => {
    const device = await createDeviceWithEvent('android', { rrule: 'FREQ=WEEKLY' })
    device.user.editOccurrence(device.event.id, SECOND_START, { notes: 'Car share' })

    expect((await device.readSnapshot()).exDates).toEqual([SECOND_START])
  })

  it('restores an excluded occurrence in place', async () => {
    const device = await createDeviceWithEvent('android', {
      rrule: 'FREQ=WEEKLY;COUNT=2',
      exDates: [SECOND_START],
    })

    await device.updateSnapshot({ exDates: [] })

    expect(device.listStarts()).toEqual([device.event.snapshot.start, SECOND_START])
  })

  it.each(['FREQ=WEEKLY;COUNT=1', null])('changes the rule to %s in place', async rrule => {
    const device = await createDeviceWithEvent('android', { rrule: 'FREQ=WEEKLY' })

    await device.updateSnapshot({ rrule })

    expect(device.listStarts()).toEqual([device.event.snapshot.start])
  })

  it('converts a timed series to all-day in place', async () => {
    const device = await createDeviceWithEvent('android', { rrule: 'FREQ=WEEKLY;COUNT=2' })

    await device.updateSnapshot({
      start: '2027-03-06',
      end: '2027-03-07',
      allDay: true,
      timeZone: null,
    })

    expect(device.listStarts()).toEqual(['2027-03-06', '2027-03-13'])
  })

  it('keeps the stored zone of a floating series when an exclusion is added', async () => {
    const device = await createDeviceWithEvent('android', { rrule: 'FREQ=WEEKLY', timeZone: null })
    device.user.editEvent(device.event.id, { timeZone: 'Asia/Tokyo' })

    await device.updateSnapshot({ exDates: [SECOND_START] })

    expect(device.getStoredSnapshot().timeZone).toBe('Asia/Tokyo')
  })

  it('returns the content of the event that has taken over a row id', async () => {
    const device = await createDeviceWithEvent('android')
    const otherSnapshot = createSnapshot({ title: 'Dentist', location: 'High Street' })
    device.reuseRowIds()
    device.user.deleteEvent(device.event.id)
    device.user.addEvent(device.event.calendarId, otherSnapshot)

    expect(await device.readSnapshot()).toEqual(otherSnapshot)
  })
})
