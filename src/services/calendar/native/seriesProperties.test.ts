import fc from 'fast-check'

import { expandOccurrences } from '@/features/recurrence/expandOccurrences'
import { splitSchedule } from '@/features/recurrence/splitSchedule'
import { DAY_MS, formatIsoDay, formatIsoInstant, HOUR_MS } from '@/features/timeZone/isoDate'
import { createSnapshot } from '@test/factories/events'
import { createDeviceWithEvent } from '@test/fakes/calendar/createDeviceWithEvent'
import { createTestDevice, NATIVE_PLATFORMS } from '@test/fakes/calendar/createTestDevice'

const createPartArbitrary = (name, values) =>
  fc.option(fc.constantFrom(...values.map(value => `;${name}=${value}`)), { nil: '', freq: 2 })

const RULE_ARBITRARY = fc
  .tuple(
    fc.constantFrom(
      'DAILY',
      'DAILY;BYDAY=MO,SA',
      'WEEKLY',
      'WEEKLY;BYDAY=TU,SU',
      'WEEKLY;BYDAY=MO,WE',
      'MONTHLY',
      'MONTHLY;BYDAY=2TU,-1FR',
      'MONTHLY;BYMONTHDAY=5,-1',
      'MONTHLY;BYDAY=MO,TH;BYSETPOS=-2',
      'YEARLY',
      'YEARLY;BYMONTHDAY=15',
      'YEARLY;BYDAY=-1SU',
      'YEARLY;BYDAY=SA,SU;BYSETPOS=2',
    ),
    createPartArbitrary('INTERVAL', [2]),
    createPartArbitrary('BYMONTH', ['3', '4,10']),
    createPartArbitrary('WKST', ['SU', 'WE']),
    fc.constantFrom(';COUNT=5', ';UNTIL=20280415T000000Z'),
  )
  .map(segments => `FREQ=${segments.join('')}`)

const buildSeries = ({ rrule, hourIndex, allDay, timeZone, excludedIndexes }) => {
  const start = Date.UTC(2027, 0) + hourIndex * HOUR_MS
  const formatDate = allDay ? formatIsoDay : formatIsoInstant
  const fileSnapshot = createSnapshot({
    start: formatDate(start),
    end: formatDate(start + DAY_MS),
    allDay,
    timeZone: allDay ? null : timeZone,
    rrule: allDay ? rrule.replace('T000000Z', '') : rrule,
  })
  const scheduleParts = splitSchedule(fileSnapshot)
  if (!scheduleParts) return null

  const snapshot = { ...fileSnapshot, ...scheduleParts.series }
  const starts = expandOccurrences(snapshot, { limit: 1000 }).occurrences.map(
    occurrence => occurrence.start,
  )
  const exDates = starts.filter((_, index) => excludedIndexes.includes(index))
  return {
    snapshot: { ...snapshot, exDates },
    expectedStarts: starts.filter(value => !exDates.includes(value)),
  }
}

const SERIES_ARBITRARY = fc
  .record({
    rrule: RULE_ARBITRARY,
    hourIndex: fc.nat(365 * 24),
    allDay: fc.boolean(),
    timeZone: fc.constantFrom(null, 'UTC', 'America/New_York', 'Australia/Lord_Howe'),
    excludedIndexes: fc.subarray([0, 1, 2, 4]),
  })
  .map(buildSeries)

describe.each(NATIVE_PLATFORMS)('every series that %s can store', platform => {
  const { canStoreSeries } = createTestDevice(platform).gateway
  const assertProperty = checkSeries =>
    fc.assert(
      fc.asyncProperty(
        SERIES_ARBITRARY.filter(series => series !== null && canStoreSeries(series.snapshot)),
        checkSeries,
      ),
      { seed: 5545, numRuns: 200 },
    )

  it('has the occurrences that the app calculates', () =>
    assertProperty(async ({ snapshot, expectedStarts }) => {
      const device = await createDeviceWithEvent(platform, snapshot)

      expect(device.listStarts()).toEqual(expectedStarts)
    }))

  it('is read back as written', () =>
    assertProperty(async ({ snapshot }) => {
      const device = await createDeviceWithEvent(platform, snapshot)

      expect(await device.readSnapshot()).toEqual(snapshot)
    }))
})
