import { createFileEvent } from '@test/factories/events'
import { convertDeviceTime } from '@test/factories/preview'
import { mockLocaleAndClock } from '@test/support/mockLocaleAndClock'
import { describeExceptions, describeNextDates, describeTimes } from './describeSchedule'

mockLocaleAndClock('en-GB', new Date(2027, 0, 10))

it('names no zone for an all-day event', () => {
  const event = createFileEvent({ start: '2027-03-06', end: '2027-03-07', allDay: true })

  expect(describeTimes(event)).toEqual(['All day'])
})

it('adds times to next dates that share a day', () => {
  const start = convertDeviceTime('2027-03-06T10:00')
  const event = createFileEvent({ start, end: null, rrule: 'FREQ=HOURLY' })

  expect(describeNextDates(event, Date.now())).toMatch(/10:00.*11:00.*12:00$/)
})

it('says that a finished series has no dates left', () => {
  const event = createFileEvent({ rrule: 'FREQ=DAILY;COUNT=2' })

  expect(describeNextDates(event, Date.UTC(2028, 0, 1))).toBe('No dates left')
})

it('counts the exceptions after the first 20', () => {
  const exDates = Array.from({ length: 22 }, (_, index) => `2027-03-${index + 10}`)

  expect(describeExceptions(createFileEvent({ exDates }))).toMatch(/29\sMar and 2 more$/)
})
