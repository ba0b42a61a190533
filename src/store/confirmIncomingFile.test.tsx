import { fireEvent, screen } from '@testing-library/react-native'
import { createTitledCalendarText } from '@test/factories/sampleCalendars'
import { pauseCreateEvent } from '@test/support/pauseCreateEvent'
import { renderApp } from '@test/support/renderApp'
import { listRowTitles, listStoredTitles } from '@test/support/screenQueries'
import {
  answerDialog,
  openPreview,
  openSummary,
  pressButton,
  shareFile,
} from '@test/support/userActions'

let services

const shareSecondFile = () => shareFile(services, createTitledCalendarText('Flight'), 'trip.ics')

beforeEach(async () => {
  services = await renderApp()
  await openPreview(services, createTitledCalendarText('Training'), 'club.ics')
})

describe('a second file during Preview', () => {
  beforeEach(shareSecondFile)

  it('replaces the session after confirmation', async () => {
    await answerDialog(services, 'Open')

    await screen.findByText('Flight')
    expect(listRowTitles()).toEqual(['Flight'])
  })

  it('leaves the session open when declined', async () => {
    await answerDialog(services, 'Not now')

    expect(listRowTitles()).toEqual(['Training'])
  })

  it('is deleted when declined', async () => {
    await answerDialog(services, 'Not now')

    expect(services.files.countTemporaryFiles()).toBe(0)
  })
})

it('finishes a write that starts before the dialog of a second file appears', async () => {
  const resumeCreateEvent = pauseCreateEvent(services.calendar, 'Training')
  await openSummary()
  await shareSecondFile()
  await pressButton(/^Confirm/)

  await answerDialog(services, 'Open')
  await resumeCreateEvent()

  expect(await screen.findByRole('checkbox', { name: 'Flight' })).toBeOnTheScreen()
  expect(listStoredTitles(services)).toEqual(['Training'])
})

it('previews a second file after a form that stayed open is submitted', async () => {
  await pressButton(/^Next/)
  await pressButton(/^New calendar/)
  fireEvent.changeText(screen.getByDisplayValue('club'), 'Football')
  await shareSecondFile()
  await answerDialog(services, 'Open')
  await answerDialog(services, 'Keep editing')

  await pressButton('Create')

  expect(await screen.findByRole('checkbox', { name: 'Flight' })).toBeOnTheScreen()
})

describe('a second file during a write', () => {
  let resumeCreateEvent

  beforeEach(async () => {
    resumeCreateEvent = pauseCreateEvent(services.calendar, 'Training')
    await openSummary()
    await pressButton(/^Confirm/)
    await shareSecondFile()
  })

  it('does not interrupt Progress', () => {
    expect(services.system.getState().dialog).toBeNull()
    expect(screen.getByRole('button', { name: 'Cancel' })).toBeOnTheScreen()
  })

  it('opens after the write has ended', async () => {
    await resumeCreateEvent()
    await answerDialog(services, 'Open')

    expect(await screen.findByText('Flight')).toBeOnTheScreen()
    expect(listStoredTitles(services)).toEqual(['Training'])
  })
})
