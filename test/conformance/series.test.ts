import { TEST_PLATFORMS } from '@test/fakes/calendar/createTestDevice'
import { createImportDriver } from '@test/matching/createImportDriver'
import { parseEvent } from '@test/support/parseCalendarText'

const YEAR = { start: '2027-01-01T00:00:00Z', end: '2028-01-01T00:00:00Z' }

describe.each(TEST_PLATFORMS)('a series on %s', platform => {
  /** Starts at 9:00 in London on `day` (`MMDD`). Summer time starts on 28 March. */
  const importSeries = async (day, ...lines) => {
    const start = `DTSTART;TZID=Europe/London:2027${day}T090000`
    const events = [await parseEvent('UID:on-call@example.com', 'SUMMARY:On call', start, ...lines)]
    const driver = createImportDriver(platform)
    return { ...driver, ...(await driver.importFile(events)), events }
  }

  it.each([
    ['0320', ['2027-03-21T09:00:00Z', '2027-03-28T08:00:00Z']],
    ['0327', ['2027-03-28T08:00:00Z', '2027-04-04T08:00:00Z']],
  ])('from %s with DURATION:P1D always ends at 9:00', async (day, expectedEnds) => {
    const { device } = await importSeries(day, 'DURATION:P1D', 'RRULE:FREQ=WEEKLY;COUNT=2')

    expect(device.listStoredOccurrences(YEAR).map(({ end }) => end)).toEqual(expectedEnds)
  })

  it.each(['0320', '0327'])('from %s with DURATION:P1D matches its own import', async day => {
    const { listRowStates, events } = await importSeries(day, 'DURATION:P1D', 'RRULE:FREQ=WEEKLY')

    expect(await listRowStates(events)).toEqual(['duplicate skip'])
  })

  it.each([
    ['WEEKLY', '2027-03-13T09:00:00Z', { notes: 'Swapped' }],
    ['WEEKLY', '2027-03-13T09:00:00Z', { alarms: [30] }],
    ['YEARLY', '2028-03-06T09:00:00Z', { notes: 'Swapped' }],
  ])(
    'that is %s survives undo after its occurrence at %s gets %j',
    async (frequency, start, changes) => {
      const { device, record, undoImport } = await importSeries(
        '0306',
        `RRULE:FREQ=${frequency};COUNT=3`,
      )
      device.user.editOccurrence(device.listStoredEvents()[0].id, start, changes)
      const editedContents = device.getContents()

      await undoImport(record)

      expect(device.getContents()).toEqual(editedContents)
    },
  )
})
