import { fireEvent, screen } from '@testing-library/react-native'
import { createCalendarText } from '@test/factories/calendarText'
import { createTitledEventText } from '@test/factories/sampleCalendars'
import { doublePressButton } from '@test/support/doublePressButton'
import { renderApp } from '@test/support/renderApp'
import { answerDialog, openPreview, pressButton, pressControl } from '@test/support/userActions'

const openNewCalendar = async (...calendarLines) => {
  const services = await renderApp()
  const calendarText = createCalendarText(...calendarLines, createTitledEventText('Training'))
  await openPreview(services, calendarText, 'fixtures.ics')
  await pressButton(/^Next/)
  await pressButton('New calendar')
  jest.spyOn(services.calendar, 'createCalendar')
  return services
}

const enterName = name => fireEvent.changeText(screen.getByLabelText('Name'), name)

it('prefills the name that the file gives its calendar', async () => {
  await openNewCalendar('X-WR-CALNAME:Rovers U12')

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Rovers U12')
})

it('prefills the file name when the calendar has no name', async () => {
  await openNewCalendar()

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('fixtures')
})

it('creates a calendar with the trimmed name and the chosen colour', async () => {
  const { calendar } = await openNewCalendar()
  enterName('  Football ')
  await pressControl('radio', 'Red')

  await pressButton('Create')

  expect(calendar.createCalendar).toHaveBeenCalledWith({ title: 'Football', color: '#E53935' })
})

it('continues to Summary with the new calendar as the target', async () => {
  await openNewCalendar()
  enterName('Football')

  await pressButton('Create')

  expect(await screen.findByRole('button', { name: 'Calendar, Football' })).toBeOnTheScreen()
})

// The native stack presents a screen as a modal when a modal is below it.
it('leaves no modal below Summary', async () => {
  await openNewCalendar()
  await pressButton('Create')

  await pressButton('Calendar, fixtures')

  expect(screen.getByRole('button', { name: 'New calendar' })).toBeOnTheScreen()
})

it('creates one calendar on a double tap', async () => {
  const { calendar } = await openNewCalendar()

  await doublePressButton('Create')

  expect(calendar.createCalendar).toHaveBeenCalledTimes(1)
})

it('rejects a blank name', async () => {
  const { calendar } = await openNewCalendar()
  enterName('  ')

  await pressButton('Create')

  expect(screen.getByText('Enter a name for the calendar.')).toBeOnTheScreen()
  expect(calendar.createCalendar).not.toHaveBeenCalled()
})

it('reports a failure and keeps the name', async () => {
  const { calendar } = await openNewCalendar()
  calendar.createCalendar.mockRejectedValue(new Error('injected'))
  enterName('Football')

  await pressButton('Create')

  expect(screen.getByText(/The calendar could not be created/)).toBeOnTheScreen()
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Football')
})

it('keeps a typed name when the user declines to discard it', async () => {
  const services = await openNewCalendar()
  enterName('Football')

  await pressButton('Cancel')
  await answerDialog(services, 'Keep editing')

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Football')
})

it('closes when the user discards a typed name', async () => {
  const services = await openNewCalendar()
  enterName('Football')

  await pressButton('Cancel')
  await answerDialog(services, 'Discard')

  expect(screen.queryByLabelText('Name')).toBeNull()
})
