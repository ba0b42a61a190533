import { createSnapshot } from '@test/factories/events'
import { createDeviceWithEvent } from '@test/fakes/calendar/createDeviceWithEvent'
import { createTestDevice, TEST_PLATFORMS } from '@test/fakes/calendar/createTestDevice'

const WEEKLY = { rrule: 'FREQ=WEEKLY;COUNT=5' }
// London's summer time begins before the fifth.
const [FIRST, SECOND, THIRD, FOURTH, FIFTH] = [
  '2027-03-06T09:00:00Z',
  '2027-03-13T09:00:00Z',
  '2027-03-20T09:00:00Z',
  '2027-03-27T09:00:00Z',
  '2027-04-03T08:00:00Z',
]
const ALL_DAY_SERIES = {
  start: '2027-03-27',
  end: '2027-03-28',
  allDay: true,
  timeZone: null,
  rrule: 'FREQ=DAILY;UNTIL=20270330',
  exDates: ['2027-03-27', '2027-03-29'],
}

const createRuleCase = (rrule, days) => {
  const starts = days.map(day => `${day}T09:00:00Z`)
  return [rrule, { rrule, start: starts[0], end: null, timeZone: 'UTC' }, starts]
}

const SERIES_CASES = [
  createRuleCase('FREQ=MONTHLY;COUNT=2;BYDAY=FR;BYSETPOS=-1,5', ['2027-01-29', '2027-02-26']),
  createRuleCase('FREQ=MONTHLY;COUNT=2;BYDAY=FR;BYSETPOS=-5', ['2027-04-02', '2027-07-02']),
  createRuleCase('FREQ=YEARLY;COUNT=2;BYDAY=TU;BYMONTH=11;BYMONTHDAY=2,3,4,5,6,7,8', [
    '2027-11-02',
    '2028-11-07',
  ]),
  ['a DST change', WEEKLY, [FIRST, SECOND, THIRD, FOURTH, FIFTH]],
  ['an inclusive UNTIL', { rrule: 'FREQ=WEEKLY;UNTIL=20270313T090000Z' }, [FIRST, SECOND]],
  ['exclusions', { ...WEEKLY, exDates: [SECOND, FIFTH] }, [FIRST, THIRD, FOURTH]],
  ['leading exclusions', { ...WEEKLY, exDates: [FIRST, SECOND, FOURTH] }, [THIRD, FIFTH]],
  ['all-day exclusions', ALL_DAY_SERIES, ['2027-03-28', '2027-03-30']],
  createRuleCase('FREQ=DAILY;COUNT=2;BYDAY=MO,FR', ['2027-03-05', '2027-03-08']),
  createRuleCase('FREQ=WEEKLY;INTERVAL=2;COUNT=2;BYDAY=TU,SU', ['2027-03-07', '2027-03-16']),
  createRuleCase('FREQ=MONTHLY;COUNT=2;BYDAY=-1FR', ['2027-03-26', '2027-04-30']),
  createRuleCase('FREQ=MONTHLY;COUNT=2;BYMONTHDAY=-1', ['2027-01-31', '2027-02-28']),
  createRuleCase('FREQ=MONTHLY;COUNT=2;BYDAY=MO,TU;BYSETPOS=1', ['2027-05-03', '2027-06-01']),
  createRuleCase('FREQ=YEARLY;COUNT=2;BYMONTH=3;BYMONTHDAY=6', ['2027-03-06', '2028-03-06']),
  createRuleCase('FREQ=YEARLY;COUNT=2;BYDAY=4TH;BYMONTH=11', ['2027-11-25', '2028-11-23']),
  createRuleCase('FREQ=YEARLY;COUNT=2;BYDAY=SU;BYMONTH=3;BYSETPOS=-1', [
    '2027-03-28',
    '2028-03-26',
  ]),
]

describe.each(TEST_PLATFORMS)('a series on %s', platform => {
  describe.each(SERIES_CASES)('with %s', (_name, fields, expectedStarts) => {
    it('can be stored', () => {
      expect(createTestDevice(platform).gateway.canStoreSeries(createSnapshot(fields))).toBe(true)
    })

    it('has exactly its occurrences', async () => {
      const device = await createDeviceWithEvent(platform, fields)

      expect(device.listStarts()).toEqual(expectedStarts)
    })

    it('is read back as written', async () => {
      const device = await createDeviceWithEvent(platform, fields)

      expect(await device.readSnapshot()).toEqual(device.event.snapshot)
    })
  })

  it.each(['FREQ=HOURLY', 'FREQ=DAILY;BYHOUR=9,17'])('cannot be stored with %s', rrule => {
    expect(createTestDevice(platform).gateway.canStoreSeries(createSnapshot({ rrule }))).toBe(false)
  })

  it('stays floating when it is read back', async () => {
    const device = await createDeviceWithEvent(platform, { ...WEEKLY, timeZone: null })

    expect((await device.readSnapshot()).timeZone).toBeNull()
  })

  it.each([
    { rrule: 'FREQ=WEEKLY;UNTIL=20270320T090000Z;BYDAY=SA' },
    { rrule: 'FREQ=MONTHLY' },
    { rrule: null },
    { timeZone: 'Asia/Tokyo' },
  ])('is read back with the edit %j', async changes => {
    const device = await createDeviceWithEvent(platform, { rrule: 'FREQ=WEEKLY;BYDAY=SA' })
    device.user.editEvent(device.event.id, changes)

    expect(await device.readSnapshot()).toEqual({ ...device.event.snapshot, ...changes })
  })

  it.each([
    [
      'adds an exclusion',
      { ...WEEKLY, exDates: [FIRST] },
      { exDates: [FIRST, THIRD] },
      [SECOND, FOURTH, FIFTH],
    ],
    ['excludes the first occurrence', WEEKLY, { exDates: [FIRST] }, [SECOND, THIRD, FOURTH, FIFTH]],
    ['adds a rule', {}, WEEKLY, [FIRST, SECOND, THIRD, FOURTH, FIFTH]],
  ])('%s in place', async (_name, fields, changes, expectedStarts) => {
    const device = await createDeviceWithEvent(platform, fields)
    const { snapshot } = device.event
    expect(device.gateway.canUpdateInPlace(snapshot, { ...snapshot, ...changes })).toBe(true)

    await device.updateSnapshot(changes)

    expect(device.listStarts()).toEqual(expectedStarts)
  })

  it('excludes an occurrence that the user has already deleted', async () => {
    const device = await createDeviceWithEvent(platform, WEEKLY)
    device.user.deleteOccurrence(device.event.id, SECOND)

    await device.updateSnapshot({ exDates: [SECOND, THIRD] })

    expect(device.listStarts()).toEqual([FIRST, FOURTH, FIFTH])
  })

  it('keeps its zone and all exceptions when the location changes', async () => {
    const device = await createDeviceWithEvent(platform, { ...WEEKLY, exDates: [FIRST] })
    const movedStart = '2027-03-21T12:00:00Z'
    device.user.editOccurrence(device.event.id, THIRD, { start: movedStart, end: null })
    device.user.deleteOccurrence(device.event.id, FOURTH)

    await device.updateSnapshot({ location: 'Pitch 2' })

    expect(device.listStarts()).toEqual([SECOND, movedStart, FIFTH])
  })
})
