import fc from 'fast-check'

import { expandOccurrences } from '@/features/recurrence/expandOccurrences'
import { createFileEvent, createSnapshot } from '@test/factories/events'

import { buildEventSnapshots, buildSnapshot } from './buildEventSnapshots'

const NOW = Date.parse('2027-01-10T12:00:00Z')

const buildResult = (overrides, { canStoreSeries = true } = {}) =>
  buildEventSnapshots(createFileEvent(overrides), () => canStoreSeries, NOW)

const formatMarchStart = day => `2027-03-${String(day).padStart(2, '0')}T09:00:00Z`

describe('buildSnapshot', () => {
  it('trims text and replaces empty text with null', () => {
    const event = createFileEvent({
      title: ' Final ',
      description: 'Kit\n',
      location: ' ',
      url: '',
    })

    expect(buildSnapshot(event)).toEqual(createSnapshot({ title: 'Final', notes: 'Kit' }))
  })

  it('lists distinct alarms in ascending order', () => {
    const alarms = [120, 15, 120].map(minutesBefore => ({ minutesBefore }))

    expect(buildSnapshot(createFileEvent({ alarms })).alarms).toEqual([15, 120])
  })
})

describe('buildEventSnapshots', () => {
  it.each([null, 'FREQ=WEEKLY;BYDAY=SA'])('gives one snapshot for rrule %s', rrule => {
    expect(buildResult({ rrule })).toEqual({
      snapshots: [createSnapshot({ rrule })],
      isExpanded: false,
      isTruncated: false,
    })
  })

  it('keeps only the exclusions that are instances of the rule', () => {
    const exDates = [1, 6, 14, 20, 27].map(formatMarchStart)

    expect(buildResult({ rrule: 'FREQ=WEEKLY;COUNT=3', exDates }).snapshots).toMatchObject([
      { start: formatMarchStart(6), exDates: [6, 20].map(formatMarchStart) },
    ])
  })

  it('keeps the exclusion of an instance in a DST gap', () => {
    const exDates = ['2027-03-28T01:30:00Z']
    const event = { start: '2027-03-06T01:30:00Z', rrule: 'FREQ=DAILY', exDates }

    expect(buildResult(event).snapshots).toMatchObject([{ exDates }])
  })

  it('writes a start that the rule does not generate beside the series', () => {
    expect(buildResult({ rrule: 'FREQ=WEEKLY;COUNT=3;BYDAY=MO' }).snapshots).toEqual([
      createSnapshot({
        start: '2027-03-08T09:00:00Z',
        end: '2027-03-08T10:30:00Z',
        rrule: 'FREQ=WEEKLY;COUNT=2;BYDAY=MO',
      }),
      createSnapshot(),
    ])
  })

  it('writes an extra date beside the series', () => {
    const period = { start: '2027-03-09T15:00:00Z', end: '2027-03-09T20:00:00Z' }

    expect(buildResult({ rrule: 'FREQ=WEEKLY', rDates: [period] })).toMatchObject({
      snapshots: [{ rrule: 'FREQ=WEEKLY' }, createSnapshot(period)],
      isExpanded: false,
    })
  })

  it.each([
    ['COUNT=2;UNTIL=20270310T090000Z', 'COUNT=2'],
    ['COUNT=9;UNTIL=20270310T090000Z', 'UNTIL=20270310T090000Z'],
  ])('reduces %s to %s', (ends, expected) => {
    expect(buildResult({ rrule: `FREQ=DAILY;${ends}` }).snapshots).toMatchObject([
      { rrule: `FREQ=DAILY;${expected}` },
    ])
  })

  it.each([
    ['ends before its start', { rrule: 'FREQ=DAILY;UNTIL=20270301T090000Z' }],
    [
      'excludes every instance',
      { rrule: 'FREQ=DAILY;COUNT=2', exDates: [6, 7].map(formatMarchStart) },
    ],
  ])('gives no snapshot for a series that %s', (_, event) => {
    expect(buildResult(event)).toEqual({ snapshots: [], isExpanded: false, isTruncated: false })
  })

  it('expands a series that the platform cannot store', () => {
    const event = { rrule: 'FREQ=DAILY;COUNT=3', exDates: [formatMarchStart(7)] }

    expect(buildResult(event, { canStoreSeries: false })).toEqual({
      snapshots: [
        createSnapshot(),
        createSnapshot({ start: '2027-03-08T09:00:00Z', end: '2027-03-08T10:30:00Z' }),
      ],
      isExpanded: true,
      isTruncated: false,
    })
  })

  it('expands a series in a custom zone', () => {
    const customTimeZone = { getOffset: () => 20 * 60_000 }
    const event = { rrule: 'FREQ=DAILY;COUNT=2', timeZone: null, customTimeZone }

    expect(buildResult(event).isExpanded).toBe(true)
  })

  it('expands a series whose first instance is in a DST gap', () => {
    const event = {
      start: '2027-03-27T01:30:00Z',
      end: null,
      rrule: 'FREQ=WEEKLY;COUNT=3;BYDAY=SU',
    }

    expect(buildResult(event).snapshots.map(({ start }) => start)).toEqual([
      '2027-03-27T01:30:00Z',
      '2027-03-28T01:30:00Z',
      '2027-04-04T00:30:00Z',
    ])
  })

  it('truncates an endless expansion to the next 1,000 occurrences', () => {
    const event = { start: '1990-01-01T09:00:00Z', end: null, rrule: 'FREQ=DAILY' }

    const { snapshots, isTruncated } = buildResult(event, { canStoreSeries: false })

    expect(isTruncated).toBe(true)
    expect(snapshots).toHaveLength(1000)
    expect(snapshots[0].start).toBe('2027-01-11T09:00:00Z')
  })

  it('gives snapshots that together have exactly the occurrences of the event', () => {
    const listStarts = schedule =>
      expandOccurrences(schedule, { limit: 100 }).occurrences.map(({ start }) => start)
    const starts = Array.from({ length: 20 }, (_, index) => formatMarchStart(index + 1))
    const eventArbitrary = fc.record({
      start: fc.constantFrom(...starts),
      rrule: fc
        .tuple(
          fc.constantFrom('DAILY', 'WEEKLY;INTERVAL=2;BYDAY=MO,TH', 'MONTHLY;BYMONTHDAY=3,12'),
          fc.constantFrom('COUNT=1', 'COUNT=3', 'UNTIL=20270315', 'COUNT=4;UNTIL=20270312'),
        )
        .map(([pattern, end]) => `FREQ=${pattern};${end}`),
      exDates: fc.subarray(starts),
      rDates: fc.subarray(
        starts.map(start => ({ start, end: null })),
        { maxLength: 3 },
      ),
    })

    const property = fc.property(eventArbitrary, event => {
      const actualStarts = buildResult(event).snapshots.flatMap(listStarts).sort()

      expect(actualStarts).toEqual(listStarts(createFileEvent(event)))
    })
    fc.assert(property, { seed: 5545, numRuns: 500 })
  })
})
