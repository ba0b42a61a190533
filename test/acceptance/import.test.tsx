import { screen, waitFor } from '@testing-library/react-native'
import { createCalendarText, createEventText } from '@test/factories/calendarText'
import { createTitledCalendarText } from '@test/factories/sampleCalendars'
import { pauseCreateEvent } from '@test/support/pauseCreateEvent'
import { renderApp, restartApp } from '@test/support/renderApp'
import { getRowQueries, listStoredTitles } from '@test/support/screenQueries'
import {
  answerDialog,
  confirmImport,
  importFile,
  openPreview,
  openSummary,
  pressButton,
  pressControl,
  toggleEvent,
} from '@test/support/userActions'

const CLUB_TEXT = createTitledCalendarText('Awards night', 'Cup round', 'Training')

const createMatchText = (startTime, endTime) =>
  createCalendarText(
    createEventText(
      'UID:1',
      'SUMMARY:Cup round',
      `DTSTART:20270306T${startTime}00`,
      `DTEND:20270306T${endTime}00`,
    ),
  )

let services

beforeEach(async () => {
  services = await renderApp()
})

it('check 5: denied calendar access shows the explanation and writes nothing', async () => {
  services.calendar.setPermission('undetermined')
  services.calendar.setPromptAnswer('denied')
  await openPreview(services, CLUB_TEXT)

  await pressButton(/^Next/)

  expect(await screen.findByText('Allow calendar access')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen()
  expect(listStoredTitles(services)).toEqual([])
})

it('check 6: 2 of 5 selected events reach the calendar and the Result screen', async () => {
  const titles = ['Awards night', 'Cup round', 'Open day', 'Team photo', 'Training']
  await openPreview(services, createTitledCalendarText(...titles))
  await pressButton('Select none')
  await toggleEvent('Cup round')
  await toggleEvent('Team photo')

  await openSummary()
  await confirmImport()

  expect(listStoredTitles(services)).toEqual(['Cup round', 'Team photo'])
  expect(titles.filter(title => screen.queryByText(title))).toEqual(['Cup round', 'Team photo'])
})

it('check 7: the same file again shows only duplicates and creates 0 events', async () => {
  await importFile(services, CLUB_TEXT)
  const storedEvents = services.calendar.listStoredEvents()

  await openPreview(services, CLUB_TEXT)
  expect(screen.getAllByText('Duplicate')).toHaveLength(3)
  expect(screen.getAllByText('Will skip')).toHaveLength(3)

  await openSummary()
  await confirmImport()
  expect(screen.getByLabelText('0 Added')).toBeOnTheScreen()
  expect(services.calendar.listStoredEvents()).toEqual(storedEvents)
})

it('check 8: the same UID with a new time shows the diff and moves the event', async () => {
  await importFile(services, createMatchText('0900', '1000'))

  await openPreview(services, createMatchText('1030', '1130'))
  expect(getRowQueries('Cup round').getByText('Changed')).toBeOnTheScreen()
  await pressButton(/^Cup round,/)
  expect(screen.getByText(/9:00.*10:00/)).toHaveStyle({ textDecorationLine: 'line-through' })
  expect(screen.getAllByText(/10:30.*11:30/)).not.toHaveLength(0)
  await pressButton('Done')

  await openSummary()
  await confirmImport()
  const starts = services.calendar.getContents().map(event => new Date(event.start))
  expect(starts).toEqual([new Date('2027-03-06T10:30:00')])
})

it('check 10: Cancel stops an import of 800 events, and the record has its counts', async () => {
  const titles = Array.from({ length: 800 }, (_, index) => `Lecture number ${1001 + index}`)
  const resumeCreateEvent = pauseCreateEvent(services.calendar, titles[99])
  await openPreview(services, createTitledCalendarText(...titles))
  await openSummary()
  await pressButton(/^Confirm/)
  await waitFor(() => expect(services.calendar.createEvent).toHaveBeenCalledTimes(100))

  await pressButton('Cancel')
  await resumeCreateEvent()

  await pressButton('Done')
  expect(listStoredTitles(services)).toHaveLength(100)
  expect(screen.getByText('Cancelled · 100 of 800 added')).toBeOnTheScreen()
})

it('check 11: Undo removes the events and lists the record under Undone', async () => {
  await importFile(services, CLUB_TEXT, { fileName: 'club.ics' })
  await pressButton('History')
  await pressButton('club.ics')

  await pressButton('Undo import')
  await answerDialog(services, 'Undo')
  await screen.findByText(/^This import was undone/)

  expect(listStoredTitles(services)).toEqual([])
  await restartApp(services)
  await pressButton('History')
  await pressControl('radio', 'Undone')
  expect(screen.getByText('club.ics')).toBeOnTheScreen()
})
