import { createSnapshot } from '@test/factories/events'
import { createDeviceWithEvent } from '@test/fakes/calendar/createDeviceWithEvent'
import { createTestDevice } from '@test/fakes/calendar/createTestDevice'
import { FAMILY_CALENDAR } from '@test/fakes/calendar/defaultCalendars'

import { IOS_MAPPING } from './iosMapping'

const FIRST_START = '2027-03-06T09:00:00Z'
const SECOND_START = '2027-03-13T09:00:00Z'
const SERIES = createSnapshot({ rrule: 'FREQ=WEEKLY;COUNT=4', exDates: [SECOND_START] })
const ALL_DAY_EVENT = createSnapshot({
  start: '2027-03-06',
  end: '2027-03-08',
  allDay: true,
  timeZone: null,
})

const formatDeviceTime = localTime => new Date(localTime).toISOString()

describe('IOS_MAPPING', () => {
  it('writes an all-day event through the last second of its last day, without a zone', () => {
    expect(IOS_MAPPING.buildDetails(ALL_DAY_EVENT, field => field === 'time')).toStrictEqual({
      startDate: formatDeviceTime('2027-03-06T00:00:00'),
      endDate: formatDeviceTime('2027-03-07T23:59:59'),
      allDay: true,
      recurrenceRule: {},
    })
  })

  it.each(['2027-03-07T23:59:59', '2027-03-08T00:00:00'])('reads the all-day end %s', end => {
    const event = {
      startDate: formatDeviceTime('2027-03-06T00:00:00'),
      endDate: formatDeviceTime(end),
      allDay: true,
    }

    expect(IOS_MAPPING.readTime(event).end).toBe('2027-03-08')
  })

  it('cannot store a series whose occurrences are all excluded', () => {
    const snapshot = createSnapshot({
      rrule: 'FREQ=WEEKLY;COUNT=2',
      exDates: [FIRST_START, SECOND_START],
    })

    expect(IOS_MAPPING.canStoreSeries(snapshot)).toBe(false)
  })

  it('cannot store a series whose first remaining occurrence is in a DST gap', () => {
    const start = '2027-03-27T01:30:00Z'

    expect(
      IOS_MAPPING.canStoreSeries(
        createSnapshot({ start, end: null, rrule: 'FREQ=DAILY', exDates: [start] }),
      ),
    ).toBe(false)
  })

  it.each([
    ['restore an occurrence', SERIES, { ...SERIES, exDates: [] }],
    ['change the time of a series', SERIES, { ...SERIES, end: null }],
    ['change the rule of a series', SERIES, { ...SERIES, rrule: 'FREQ=WEEKLY' }],
    ['make an all-day event timed', ALL_DAY_EVENT, createSnapshot()],
  ])('requires a replacement to %s', (_name, current, next) => {
    expect(IOS_MAPPING.canUpdateInPlace(current, next)).toBe(false)
  })
})

describe('the gateway on iOS', () => {
  it('starts a series after its leading exclusions', async () => {
    const device = await createDeviceWithEvent('ios', { ...SERIES, exDates: [FIRST_START] })

    expect(device.getStoredSnapshot()).toMatchObject({
      start: SECOND_START,
      rrule: 'FREQ=WEEKLY;COUNT=3',
      exDates: [],
    })
  })

  it('reports a new duration of such a series relative to the written start', async () => {
    const device = await createDeviceWithEvent('ios', { ...SERIES, exDates: [FIRST_START] })
    device.user.editEvent(device.event.id, { end: '2027-03-13T12:00:00Z' })

    expect(await device.readSnapshot()).toEqual({
      ...device.event.snapshot,
      end: '2027-03-06T12:00:00Z',
    })
  })

  it('stores a URL that NSURL would refuse unencoded', async () => {
    const device = await createDeviceWithEvent('ios', { url: 'https://club.example/match 7' })

    expect(device.getStoredSnapshot().url).toBe('https://club.example/match%207')
  })

  it('writes nothing for a rule that EventKit cannot express', async () => {
    const device = createTestDevice('ios')
    const snapshot = createSnapshot({ rrule: 'FREQ=WEEKLY;BYMONTH=3' })

    await expect(device.gateway.createEvent(FAMILY_CALENDAR.id, snapshot)).rejects.toThrow(
      'cannot store',
    )
    expect(device.getContents()).toEqual([])
  })

  it('rolls a create back when an exclusion fails', async () => {
    const device = createTestDevice('ios')
    jest.spyOn(device.nativeModule, 'removeEvent').mockRejectedValueOnce(new Error('disk is full'))

    await expect(device.gateway.createEvent(FAMILY_CALENDAR.id, SERIES)).rejects.toThrow(
      'disk is full',
    )
    expect(device.getContents()).toEqual([])
  })

  it('restores the other fields when an exclusion of an update fails', async () => {
    const device = await createDeviceWithEvent('ios', { rrule: 'FREQ=WEEKLY' })
    const contents = device.getContents()
    jest.spyOn(device.nativeModule, 'removeEvent').mockRejectedValueOnce(new Error('disk is full'))

    await expect(
      device.updateSnapshot({ title: 'Final', exDates: [SECOND_START] }),
    ).rejects.toThrow('disk is full')
    expect(device.getContents()).toEqual(contents)
  })

  it('does not find an event by its id from before a full sync', async () => {
    const { gateway, event, changeEventIds } = await createDeviceWithEvent('ios')
    const syncedEvent = { ...event, id: changeEventIds().get(event.id) }

    expect(await gateway.findEvents([event, syncedEvent])).toEqual([null, syncedEvent])
  })
})
