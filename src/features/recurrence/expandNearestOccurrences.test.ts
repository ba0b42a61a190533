import { getDeviceInstant } from '@/features/timeZone/localTime'
import { createFileEvent } from '@test/factories/events'

import { expandNearestOccurrences } from './expandNearestOccurrences'

const EVENING = getDeviceInstant('2027-03-06') + 23 * 3_600_000

const expandDailyEvent = rrule => {
  const event = createFileEvent({ start: '1990-01-01', end: '1990-01-02', allDay: true, rrule })
  const { occurrences, isTruncated } = expandNearestOccurrences(event, { now: EVENING, limit: 3 })
  return { days: occurrences.map(({ start }) => start), isTruncated }
}

describe('expandNearestOccurrences', () => {
  it('keeps past occurrences when all fit', () => {
    expect(expandDailyEvent('FREQ=DAILY;COUNT=3')).toEqual({
      days: ['1990-01-01', '1990-01-02', '1990-01-03'],
      isTruncated: false,
    })
  })

  it("starts an endless series at today's occurrence", () => {
    expect(expandDailyEvent('FREQ=DAILY')).toEqual({
      days: ['2027-03-06', '2027-03-07', '2027-03-08'],
      isTruncated: true,
    })
  })

  it('fills the limit with the latest past occurrences', () => {
    expect(expandDailyEvent('FREQ=DAILY;UNTIL=20270307').days).toEqual([
      '2027-03-05',
      '2027-03-06',
      '2027-03-07',
    ])
  })

  it('ends an endless yearly series after 100 years', () => {
    const event = createFileEvent({ rrule: 'FREQ=YEARLY' })

    const { occurrences } = expandNearestOccurrences(event, { now: EVENING, limit: 1000 })

    expect(occurrences).toHaveLength(100)
  })

  it('keeps the last occurrences of a series that has ended', () => {
    expect(expandDailyEvent('FREQ=DAILY;UNTIL=20001231').days).toEqual([
      '2000-12-29',
      '2000-12-30',
      '2000-12-31',
    ])
  })
})
