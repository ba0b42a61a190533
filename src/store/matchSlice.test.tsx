import { act, screen, waitFor } from '@testing-library/react-native'
import { createTitledCalendarText } from '@test/factories/sampleCalendars'
import { renderApp } from '@test/support/renderApp'
import { listStoredTitles } from '@test/support/screenQueries'
import {
  confirmImport,
  importFile,
  openPreview,
  openSummary,
  returnToForeground,
  shareFile,
  toggleEvent,
} from '@test/support/userActions'

const CLUB_TEXT = createTitledCalendarText('Cup round', 'Training')

let services

const deleteAllEvents = ({ calendar }) =>
  calendar.listStoredEvents().forEach(({ id }) => calendar.user.deleteEvent(id))

beforeEach(async () => {
  services = await renderApp()
  await importFile(services, CLUB_TEXT)
})

describe('a preview opened without permission, of events that the user has deleted', () => {
  beforeEach(async () => {
    deleteAllEvents(services)
    services.calendar.setPermission('undetermined')
    await openPreview(services, CLUB_TEXT)
  })

  it('is matched against history alone', () => {
    expect(screen.getAllByText('Duplicate')).toHaveLength(2)
  })

  it('is matched again after the grant', async () => {
    await openSummary()

    expect(screen.getByLabelText('2 New')).toBeOnTheScreen()
  })

  it('keeps a deselection made before the grant', async () => {
    await toggleEvent('Cup round')

    await openSummary()
    await confirmImport()

    expect(listStoredTitles(services)).toEqual(['Training'])
  })
})

it('matches again when the app returns to the foreground', async () => {
  await openPreview(services, CLUB_TEXT)
  deleteAllEvents(services)

  await returnToForeground()

  await waitFor(() => expect(screen.queryAllByText('Duplicate')).toHaveLength(0))
})

describe('a calendar edit while matching is running', () => {
  /** Holds back the next lookup's result. Returns the function that delivers it. */
  const pauseNextLookup = () => {
    const { findEvents } = services.calendar
    let resolvePause
    const pause = new Promise(resolve => (resolvePause = resolve))
    jest.spyOn(services.calendar, 'findEvents').mockImplementationOnce(async knownEvents => {
      const deviceEvents = await findEvents(knownEvents)
      await pause
      return deviceEvents
    })
    return () => act(async () => resolvePause())
  }

  const deleteEventsDuringLookup = async startMatching => {
    const resumeLookup = pauseNextLookup()
    await startMatching()
    await waitFor(() => expect(services.calendar.findEvents).toHaveBeenCalled())
    deleteAllEvents(services)
    await returnToForeground()
    await resumeLookup()
  }

  it('is found after the first matching', async () => {
    await deleteEventsDuringLookup(() => shareFile(services, CLUB_TEXT))

    await openSummary()

    expect(screen.getByLabelText('2 New')).toBeOnTheScreen()
  })

  it('is found after a later matching', async () => {
    await openPreview(services, CLUB_TEXT)
    await deleteEventsDuringLookup(returnToForeground)

    await openSummary()

    expect(screen.getByLabelText('2 New')).toBeOnTheScreen()
  })
})
