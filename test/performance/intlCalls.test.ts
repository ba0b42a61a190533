import { DAY_MS, formatIsoInstant, MINUTE_MS } from '@/features/timeZone/isoDate'
import { createCalendarText, createEventText } from '@test/factories/calendarText'
import { countIntlCalls } from '../../benchmarks/countIntlCalls'

const DAY_COUNT = 300
const FIRST_START = Date.UTC(2027, 1, 1, 9)

const createMeetingText = index => {
  const localStart =
    FIRST_START + (index % DAY_COUNT) * DAY_MS + Math.floor(index / DAY_COUNT) * MINUTE_MS
  return createEventText(
    `UID:meeting-${index}@office.example`,
    `SUMMARY:Meeting ${index}`,
    `DTSTART;TZID=America/Chicago:${formatIsoInstant(localStart).replace(/[-:]|\.000|Z/g, '')}`,
    'DURATION:PT1H',
  )
}

const countImportIntlCalls = eventCount => {
  // New module instances have empty formatter and offset caches.
  jest.resetModules()
  const { importFile } = require('@test/conformance/importFile')
  const { createFakeCalendarGateway } = require('@test/fakes/calendar/createFakeCalendarGateway')
  const eventTexts = Array.from({ length: eventCount }, (_, index) => createMeetingText(index))
  const bytes = new TextEncoder().encode(createCalendarText(...eventTexts))

  return countIntlCalls(() => importFile(bytes, createFakeCalendarGateway(), Date.now()))
}

it('makes no more Intl calls for five times as many events on the same days', async () => {
  const expectedCount = await countImportIntlCalls(DAY_COUNT)

  expect(expectedCount).toBeGreaterThan(0)
  expect(await countImportIntlCalls(5 * DAY_COUNT)).toBe(expectedCount)
})
