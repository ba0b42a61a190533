import { screen } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'
import { createTitledCalendarText } from '@test/factories/sampleCalendars'
import { FAMILY_CALENDAR } from '@test/fakes/calendar/defaultCalendars'
import { pauseCreateEvent } from '@test/support/pauseCreateEvent'
import { renderApp } from '@test/support/renderApp'
import { confirmImport, openPreview, openSummary, pressButton } from '@test/support/userActions'

let services

/** Confirms the import and calls `interruptImport` during its first write. */
const confirmAndInterrupt = async interruptImport => {
  const resumeImport = pauseCreateEvent(services.calendar, 'Cup round')
  await pressButton('Confirm import')
  await screen.findByText('Cup round')
  await interruptImport()
  await resumeImport()
  await screen.findByRole('button', { name: 'Done' })
}

beforeEach(async () => {
  services = await renderApp()
  await openPreview(
    services,
    createTitledCalendarText('Cup round', 'Open day', 'Training'),
    'club.ics',
  )
  await openSummary()
})

it('announces the result to screen readers', async () => {
  await confirmImport()

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    '3 events imported\nThey are now in Family.',
  )
})

it('opens the record from "View in history"', async () => {
  await confirmImport()

  await pressButton('View in history')

  expect(await screen.findByRole('heading', { name: 'club.ics' })).toBeOnTheScreen()
})

it('lists a failed event with its error', async () => {
  services.calendar.failWrites(['Open day'])

  await confirmImport()

  expect(screen.getByRole('heading', { name: '2 of 3 events imported' })).toBeOnTheScreen()
  expect(screen.getByText('The calendar refused this event.')).toBeOnTheScreen()
})

it('shows the new result after "Try again"', async () => {
  services.calendar.failWrites(['Open day'])
  await confirmImport()
  services.calendar.failWrites([])

  await pressButton('Try again')

  expect(await screen.findByRole('heading', { name: '3 events imported' })).toBeOnTheScreen()
})

it('says how many events a cancelled import wrote', async () => {
  await confirmAndInterrupt(() => pressButton('Cancel'))

  expect(screen.getByRole('heading', { name: 'Import cancelled' })).toBeOnTheScreen()
  expect(screen.getByText(/^1 of 3 events imported/)).toBeOnTheScreen()
})

it('writes the rest of a cancelled import on "Resume"', async () => {
  await confirmAndInterrupt(() => pressButton('Cancel'))

  await pressButton('Resume')
  await screen.findByRole('heading', { name: '3 events imported' })

  expect(services.calendar.getContents()).toHaveLength(3)
})

it.each([
  [
    'permission is revoked',
    () => services.calendar.setPermission('denied'),
    /access was turned off/,
  ],
  [
    'the calendar is deleted',
    () => services.calendar.user.deleteCalendar(FAMILY_CALENDAR.id),
    /no longer on this phone/,
  ],
  ['storage fails', () => services.history.setWriteFailure(true), /could not save its progress/],
])('explains the stop when %s', async (_description, injectFault, expectedMessage) => {
  await confirmAndInterrupt(injectFault)

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen()
})

it('returns to the earlier result when a retry cannot start', async () => {
  services.calendar.failWrites(['Open day'])
  await confirmImport()
  jest.spyOn(services.history, 'readRecordContent').mockRejectedValue(new Error('injected'))

  await pressButton('Try again')
  await pressButton('Back')

  expect(screen.getByRole('heading', { name: '2 of 3 events imported' })).toBeOnTheScreen()
})
