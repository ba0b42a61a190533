import { TEST_PLATFORMS } from '@test/fakes/calendar/createTestDevice'
import { createImportDriver } from '@test/matching/createImportDriver'
import { parseEvent } from '@test/support/parseCalendarText'

const RANGE = { start: '2027-01-01T00:00:00Z', end: '2033-01-01T00:00:00Z' }

describe.each(TEST_PLATFORMS)('a recurrence on %s', platform => {
  const importEvent = async (...lines) => {
    const events = [await parseEvent('UID:rent@example.com', 'SUMMARY:Rent', ...lines)]
    const driver = createImportDriver(platform)
    await driver.importFile(events)
    const starts = driver.device.listStoredOccurrences(RANGE).map(({ start }) => start)
    return { ...driver, events, starts }
  }

  const importSkipRule = (day, rule, ...lines) =>
    importEvent(`DTSTART;VALUE=DATE:${day}`, `RRULE:RSCALE=GREGORIAN;FREQ=${rule}`, ...lines)

  describe.each([
    ['20280229', 'YEARLY;SKIP=BACKWARD', '2028-02-29 2029-02-28 2030-02-28 2031-02-28 2032-02-29'],
    ['20280229', 'YEARLY;SKIP=FORWARD', '2028-02-29 2029-03-01 2030-03-01 2031-03-01 2032-02-29'],
    ['20270131', 'MONTHLY;COUNT=3;SKIP=BACKWARD', '2027-01-31 2027-02-28 2027-03-31'],
    ['20270130', 'MONTHLY;COUNT=3;SKIP=BACKWARD', '2027-01-30 2027-02-28 2027-03-30'],
    ['20270131', 'MONTHLY;COUNT=3;SKIP=FORWARD', '2027-01-31 2027-03-01 2027-03-31'],
    ['20270131', 'MONTHLY;INTERVAL=3;COUNT=3;SKIP=FORWARD', '2027-01-31 2027-05-01 2027-07-31'],
    ['20270210', 'MONTHLY;BYMONTHDAY=31;COUNT=3;SKIP=BACKWARD', '2027-02-10 2027-02-28 2027-03-31'],
  ])('from %s with FREQ=%s', (day, rule, expected) => {
    it('shows the moved dates', async () => {
      const { starts } = await importSkipRule(day, rule)

      expect(starts.join(' ')).toBe(expected)
    })

    it('matches its own import', async () => {
      const { listRowStates, events } = await importSkipRule(day, rule)

      expect(await listRowStates(events)).toEqual(['duplicate skip'])
    })
  })

  it('stores a leap day with SKIP=BACKWARD as one series', async () => {
    const { device } = await importSkipRule('20280229', 'YEARLY;SKIP=BACKWARD')

    expect(device.listStoredEvents()).toHaveLength(1)
  })

  it('excludes a moved date', async () => {
    const rule = 'MONTHLY;COUNT=3;SKIP=BACKWARD'
    const { starts } = await importSkipRule('20270131', rule, 'EXDATE;VALUE=DATE:20270228')

    expect(starts).toEqual(['2027-01-31', '2027-03-31'])
  })

  it('shows COUNT occurrences of an hourly rule across a DST gap', async () => {
    const { starts } = await importEvent(
      'DTSTART;TZID=Europe/Berlin:20270328T010000',
      'RRULE:FREQ=HOURLY;COUNT=3',
    )

    expect(starts).toEqual(['2027-03-28T00:00:00Z', '2027-03-28T01:00:00Z', '2027-03-28T02:00:00Z'])
  })
})
