import { getDeviceTimeZone } from '@/features/timeZone/zoneRules'
import { createFileEvent } from '@test/factories/events'
import { mockLocaleAndClock } from '@test/support/mockLocaleAndClock'

import { describeEventZoneTime, describeTimeZone } from './zoneFormat'

beforeAll(() => mockLocaleAndClock('en-GB', new Date(2027, 0, 10)))

describe('describeTimeZone', () => {
  it.each([
    ['Europe/London', '2027-03-06', 'London (GMT)'],
    ['Europe/London', '2027-07-06', 'London (BST)'],
    ['America/Argentina/Buenos_Aires', '2027-03-06', 'Buenos Aires (GMT-3)'],
    ['Asia/Kolkata', '2027-03-06', 'Kolkata (GMT+5:30)'],
    ['Etc/GMT-10', '2027-03-06', 'GMT+10'],
    ['UTC', '2027-03-06', 'UTC'],
  ])('describes %s on %s', (name, day, expected) => {
    expect(describeTimeZone(name, `${day}T09:00:00Z`)).toBe(expected)
  })
})

describe('describeEventZoneTime', () => {
  const describeEvent = overrides => describeEventZoneTime(createFileEvent(overrides))

  it('shows the span in the zone of the event', () => {
    expect(describeEvent({ timeZone: 'Asia/Tokyo' })).toBe('18:00 – 19:30 · Tokyo (GMT+9)')
  })

  it('names the day when the device shows another one', () => {
    expect(describeEvent({ timeZone: 'Etc/GMT+11' })).toBe('5 Mar, 22:00 – 23:30 · GMT-11')
  })

  it('names a custom zone by its offset', () => {
    const customTimeZone = { getOffset: () => 80 * 60_000 }

    expect(describeEvent({ timeZone: null, customTimeZone })).toBe('10:20 – 11:50 · GMT+1:20')
  })

  it.each([
    ['in the device zone', { timeZone: getDeviceTimeZone() }],
    ['with floating times', { timeZone: null }],
    ['that lasts all day', { start: '2027-03-06', end: '2027-03-07', allDay: true }],
  ])('returns null for an event %s', (_, overrides) => {
    expect(describeEvent(overrides)).toBeNull()
  })
})
