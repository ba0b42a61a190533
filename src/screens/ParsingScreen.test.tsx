import { screen } from '@testing-library/react-native'
import { FileError } from '@/types/FileError'
import { createTitledCalendarText } from '@test/factories/sampleCalendars'
import { renderApp } from '@test/support/renderApp'
import { pressButton, shareFile } from '@test/support/userActions'

it('shows the file name and the count while the file is read', async () => {
  const services = await renderApp()
  jest.spyOn(services.files, 'readFile').mockReturnValue(new Promise(() => {}))

  await shareFile(services, '', 'club.ics')

  expect(screen.getByRole('heading', { name: 'club.ics' })).toBeOnTheScreen()
  expect(screen.getByText('0 events read')).toBeOnTheScreen()
})

it.each([
  ['notCalendar', 'This is not a calendar file'],
  ['unreadable', 'This file could not be read'],
  ['empty', 'This file is empty'],
  ['truncated', 'This file is incomplete'],
  ['tooLarge', 'This file is larger than 10 MB'],
  ['tooManyEvents', 'This file has more than 5,000 events.'],
  ['noEvents', 'This file has no events.'],
])('explains the error code %s', async (errorCode, expectedTitle) => {
  const services = await renderApp()
  jest.spyOn(services.files, 'readFile').mockRejectedValue(new FileError(errorCode, 'injected'))

  await shareFile(services, '')

  expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen()
})

it('returns to Home from an error', async () => {
  await shareFile(await renderApp(), 'Shopping list')

  await pressButton('Back')

  expect(screen.getByRole('button', { name: 'Choose a file' })).toBeOnTheScreen()
})

it('previews another file chosen after an error', async () => {
  const services = await renderApp()
  await shareFile(services, 'Shopping list')
  services.files.setPickerResult('club.ics', createTitledCalendarText('Training'))

  await pressButton('Choose another file')

  expect(await screen.findByText('Training')).toBeOnTheScreen()
})
