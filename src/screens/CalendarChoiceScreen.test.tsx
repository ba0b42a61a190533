import { screen } from '@testing-library/react-native'
import { createTitledCalendarText } from '@test/factories/sampleCalendars'
import { createFakeCalendarGateway } from '@test/fakes/calendar/createFakeCalendarGateway'
import { HOLIDAYS_CALENDAR } from '@test/fakes/calendar/defaultCalendars'
import { renderApp } from '@test/support/renderApp'
import { importFile, openPreview, pressButton, returnToForeground } from '@test/support/userActions'

const CALENDAR_TEXT = createTitledCalendarText('Training', 'Cup round', 'Open day')

const openCalendarChoice = async (calendar = createFakeCalendarGateway()) => {
  const services = await renderApp({ calendar })
  await openPreview(services, CALENDAR_TEXT)
  await pressButton(/^Next/)
  return services
}

it('groups the writable calendars by account', async () => {
  await openCalendarChoice()

  const texts = await screen.findAllByText(/^(iCloud|work@.*|Family|Personal|Work|Holidays)$/)
  expect(texts.map(text => text.props.children)).toEqual([
    'iCloud',
    'Family',
    'Personal',
    'work@example.com',
    'Work',
  ])
})

it('marks the calendar that the schedule was last imported into', async () => {
  const services = await renderApp()
  await importFile(services, CALENDAR_TEXT, { calendarTitle: 'Work' })
  await openPreview(services, CALENDAR_TEXT)

  await pressButton(/^Next/)

  expect(await screen.findByRole('button', { name: /^Work/ })).toHaveTextContent(
    /Last used for this schedule/,
  )
})

it('shows a loading state while the permission prompt is open', async () => {
  const calendar = createFakeCalendarGateway({ permission: 'undetermined' })
  jest.spyOn(calendar, 'requestPermission').mockReturnValue(new Promise(() => {}))

  await openCalendarChoice(calendar)

  expect(screen.getByText('Finding your calendars')).toBeOnTheScreen()
})

it('opens Settings when permission is denied', async () => {
  const { system } = await openCalendarChoice(createFakeCalendarGateway({ permission: 'denied' }))

  await pressButton('Open Settings')

  expect(system.getState().settingsOpenCount).toBe(1)
})

it('lists the calendars on return from Settings with permission', async () => {
  const { calendar } = await openCalendarChoice(createFakeCalendarGateway({ permission: 'denied' }))
  calendar.setPermission('granted')

  await returnToForeground()

  expect(await screen.findByRole('button', { name: 'Family' })).toBeOnTheScreen()
})

it('lists the calendars when a failed read is retried', async () => {
  const calendar = createFakeCalendarGateway()
  const listSpy = jest.spyOn(calendar, 'listCalendars').mockRejectedValue(new Error('injected'))
  await openCalendarChoice(calendar)
  listSpy.mockRestore()

  await pressButton('Try again')

  expect(await screen.findByRole('button', { name: 'Family' })).toBeOnTheScreen()
})

it('offers a new calendar when none is writable', async () => {
  await openCalendarChoice(createFakeCalendarGateway({ calendars: [HOLIDAYS_CALENDAR] }))

  expect(await screen.findByText('No calendar to add to')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'New calendar' })).toBeEnabled()
})
