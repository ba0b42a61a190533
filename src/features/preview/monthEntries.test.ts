import { createParsedEvent } from '@test/factories/events'
import { convertDeviceTime, createPreviewEntries } from '@test/factories/preview'
import { createTimeSlicer } from '@/features/scheduling/timeSlicer'
import { buildMonthEntries, findInitialMonth, getMonthStart } from './monthEntries'

const createTimedFields = (start, end, fields = {}) => ({
  start: convertDeviceTime(start),
  end: convertDeviceTime(end),
  timeZone: null,
  ...fields,
})

const buildMarchEntries = fields =>
  buildMonthEntries([createParsedEvent(fields)], '2027-03-01', createTimeSlicer())

describe('buildMonthEntries', () => {
  it.each([
    [
      'each occurrence of a series, without its exceptions',
      createTimedFields('2027-02-23T17:30', '2027-02-23T18:30', {
        rrule: 'FREQ=WEEKLY',
        exDates: [convertDeviceTime('2027-03-16T17:30')],
      }),
      ['2027-03-02', '2027-03-09', '2027-03-23', '2027-03-30'],
    ],
    [
      'an all-day event from the previous month, without its exclusive end',
      { start: '2027-02-20', end: '2027-03-03', allDay: true },
      ['2027-03-01', '2027-03-02'],
    ],
    [
      'both days of an overnight event',
      createTimedFields('2027-03-06T22:00', '2027-03-07T02:00'),
      ['2027-03-06', '2027-03-07'],
    ],
    [
      'one day for an event that ends at midnight',
      createTimedFields('2027-03-31T22:00', '2027-04-01T00:00'),
      ['2027-03-31'],
    ],
    ['no day for a missing event', { status: 'missing' }, []],
  ])('lists %s', async (_, fields, expectedDays) => {
    expect([...(await buildMarchEntries(fields)).keys()]).toEqual(expectedDays)
  })

  it('lists a nightly series once a day, with the occurrence that starts on that day', async () => {
    const fields = createTimedFields('2027-03-01T22:00', '2027-03-02T06:00', {
      rrule: 'FREQ=DAILY',
    })

    expect((await buildMarchEntries(fields)).get('2027-03-05')).toMatchObject([
      { occurrence: { start: convertDeviceTime('2027-03-05T22:00') } },
    ])
  })
})

describe('getMonthStart', () => {
  it.each([
    ['2027-01-31', 1, '2027-02-01'],
    ['2027-01-31', -1, '2026-12-01'],
  ])('moves %s by %i months to %s', (day, monthOffset, expectedDay) => {
    expect(getMonthStart(day, monthOffset)).toBe(expectedDay)
  })
})

describe('findInitialMonth', () => {
  const entries = createPreviewEntries(
    { id: 'march', start: '2027-03-10T12:00:00Z' },
    { id: 'june', start: '2027-06-10T12:00:00Z' },
  )

  it.each([
    ['the month of the next event', ['march'], '2027-04-15', '2027-06-01'],
    ['the current month while an earlier series continues', [], '2027-04-15', '2027-04-01'],
    [
      'the month of the last event when all are past',
      ['march', 'june'],
      '2028-01-01',
      '2027-06-01',
    ],
  ])('returns %s', (_, pastIds, today, expectedMonth) => {
    expect(findInitialMonth(entries, new Set(pastIds), today)).toBe(expectedMonth)
  })
})
