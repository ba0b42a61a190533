import { screen } from '@testing-library/react-native'
import { createSnapshot } from '@test/factories/events'
import { convertDeviceTime, createHourEventText } from '@test/factories/preview'
import { createFakeCalendarGateway } from '@test/fakes/calendar/createFakeCalendarGateway'
import { FAMILY_CALENDAR } from '@test/fakes/calendar/defaultCalendars'
import { mockLocaleAndClock } from '@test/support/mockLocaleAndClock'
import { previewEvents } from '@test/support/previewActions'
import { getEventRow, listRowTitles } from '@test/support/screenQueries'
import { pressButton } from '@test/support/userActions'

mockLocaleAndClock('en-GB', new Date(2027, 0, 10))

const EVENTS = [
  createHourEventText('Training', '20270309T173000', 'RRULE:FREQ=WEEKLY;COUNT=5'),
  createHourEventText('Photos', '20270316T160000'),
]
const DENTIST_SNAPSHOT = createSnapshot({
  title: 'Dentist',
  start: convertDeviceTime('2027-03-23T18:00'),
  end: convertDeviceTime('2027-03-23T18:30'),
})

beforeEach(async () => {
  const calendar = createFakeCalendarGateway({ permission: 'granted' })
  calendar.user.addEvent(FAMILY_CALENDAR.id, DENTIST_SNAPSHOT)
  await previewEvents(EVENTS, { calendar })
  await screen.findByText('Overlap')
  await pressButton('Month view')
})

it('opens on the day of the first event', () => {
  expect(screen.getByRole('button', { name: /\b9 March, 1 event$/ })).toBeSelected()
})

it('lists the events of the chosen day, with recurrences', async () => {
  await pressButton(/16 March, 2 events$/)

  expect(listRowTitles().sort()).toEqual(['Photos', 'Training'])
})

it('says so when the file has nothing on the chosen day', async () => {
  await pressButton(/17 March, no events$/)

  expect(screen.getByText('Nothing in this file on this day')).toBeOnTheScreen()
})

it('lists what the device calendars hold on the chosen day', async () => {
  await pressButton(/23 March/)

  expect(await screen.findByText('Dentist')).toBeOnTheScreen()
})

it('marks the occurrence of a series that overlaps', async () => {
  await pressButton(/23 March/)

  expect(getEventRow('Training')).toHaveTextContent(/Overlap/)
})

it('does not mark the other occurrences of that series', () => {
  expect(getEventRow('Training')).not.toHaveTextContent(/Overlap/)
})

it('selects the first day with an event in the following month', async () => {
  await pressButton('Following month')

  expect(screen.getByRole('button', { name: /\b6 April, 1 event$/ })).toBeSelected()
})

it('returns to the list', async () => {
  await pressButton('List view')

  expect(screen.getByRole('searchbox')).toBeOnTheScreen()
})
