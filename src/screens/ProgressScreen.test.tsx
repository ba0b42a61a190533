import { act, screen } from '@testing-library/react-native'
import { BackHandler } from 'react-native'
import { createTitledCalendarText } from '@test/factories/sampleCalendars'
import { pauseCreateEvent } from '@test/support/pauseCreateEvent'
import { renderApp } from '@test/support/renderApp'
import {
  confirmImport,
  openPreview,
  openSummary,
  pressButton,
  toggleEvent,
} from '@test/support/userActions'

const backListenerSpy = jest.spyOn(BackHandler, 'addEventListener')

const pressHardwareBack = () => act(async () => backListenerSpy.mock.lastCall[1]())

/** Starts an import of three events that waits at its first write. */
const startPausedImport = async () => {
  const services = await renderApp()
  const resumeImport = pauseCreateEvent(services.calendar, 'Cup round')
  await openPreview(services, createTitledCalendarText('Cup round', 'Open day', 'Training'))
  await openSummary()
  await pressButton('Confirm import')
  await screen.findByText('Cup round')
  return resumeImport
}

it('shows the number of written events and the total', async () => {
  await startPausedImport()

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ text: '0 of 3' })
})

it('ignores the hardware back button', async () => {
  await startPausedImport()

  await pressHardwareBack()

  expect(screen.getByRole('progressbar')).toBeOnTheScreen()
})

it('acknowledges Cancel while the current write is pending', async () => {
  await startPausedImport()

  await pressButton('Cancel')

  expect(screen.getByRole('button', { name: 'Cancelling…' })).toBeDisabled()
})

it('leaves only Home below Result', async () => {
  const resumeImport = await startPausedImport()
  await resumeImport()
  await screen.findByText('3 events imported')

  await pressHardwareBack()

  expect(screen.getByRole('button', { name: 'Choose a file' })).toBeOnTheScreen()
})

describe('when the record cannot be stored', () => {
  let services

  beforeEach(async () => {
    services = await renderApp()
    await openPreview(services, createTitledCalendarText('Open day', 'Training'), 'club.ics')
    await toggleEvent('Open day')
    await openSummary()
    services.history.setWriteFailure(true)
    await pressButton('Confirm import')
    await screen.findByText('The import could not start')
    services.history.setWriteFailure(false)
  })

  it('names the cause', () => {
    expect(screen.getByText(/could not save it to History/)).toBeOnTheScreen()
  })

  it('returns to Summary with the same selection', async () => {
    await pressButton('Back')
    await confirmImport()

    expect(services.calendar.getContents()).toMatchObject([{ title: 'Training' }])
  })

  it('lists no record for the failed start', async () => {
    await pressButton('Back')
    await confirmImport()
    await pressButton('Done')

    expect(screen.getAllByText('club.ics')).toHaveLength(1)
  })
})
