import { createParsedEvent } from '@test/factories/events'
import { convertDeviceTime } from '@test/factories/preview'
import { createTimeSlicer } from '@/features/scheduling/timeSlicer'
import { findPastEventIds } from './eventTiming'

const ALL_DAY_FIELDS = { start: '2027-03-06', end: '2027-03-07', allDay: true, timeZone: null }
const SERIES_FIELDS = { rrule: 'FREQ=WEEKLY;COUNT=3' }

const isPastAt = async (fields, now) => {
  const events = [createParsedEvent(fields)]
  return (await findPastEventIds(events, Date.parse(now), createTimeSlicer())).size === 1
}

it.each([
  ['an event that has just ended', {}, '2027-03-06T10:30:00Z'],
  ['an all-day event after local midnight', ALL_DAY_FIELDS, convertDeviceTime('2027-03-07T00:01')],
  ['a series after its last occurrence', SERIES_FIELDS, '2027-03-21T00:00:00Z'],
  [
    'a series whose remaining occurrence is excluded',
    { ...SERIES_FIELDS, exDates: ['2027-03-20T09:00:00Z'] },
    '2027-03-14T00:00:00Z',
  ],
])('counts %s as past', async (_, fields, now) => {
  expect(await isPastAt(fields, now)).toBe(true)
})

it.each([
  ['an event in progress', {}, '2027-03-06T10:00:00Z'],
  ['an all-day event late on its day', ALL_DAY_FIELDS, convertDeviceTime('2027-03-06T23:59')],
  ['a series with one occurrence left', SERIES_FIELDS, '2027-03-14T00:00:00Z'],
  ['a series without an end', { rrule: 'FREQ=YEARLY' }, '2090-01-01T00:00:00Z'],
  [
    'an event with a later extra date',
    { rDates: [{ start: '2027-06-01T09:00:00Z', end: null }] },
    '2027-04-01T00:00:00Z',
  ],
])('does not count %s as past', async (_, fields, now) => {
  expect(await isPastAt(fields, now)).toBe(false)
})
