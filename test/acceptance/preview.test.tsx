import { screen, waitFor } from '@testing-library/react-native'
import { createCalendarText } from '@test/factories/calendarText'
import { createTitledCalendarText, createTitledEventText } from '@test/factories/sampleCalendars'
import { createFakeFileGateway } from '@test/fakes/file/createFakeFileGateway'
import { renderApp } from '@test/support/renderApp'
import { getRowQueries, listRowTitles } from '@test/support/screenQueries'
import {
  openPreview,
  pressButton,
  pressControl,
  shareFile,
  typeQuery,
} from '@test/support/userActions'

const UNSORTED_TEXT = createCalendarText(
  createTitledEventText('Awards night', { day: '20270320' }),
  createTitledEventText('Training', { day: '20270302' }),
  createTitledEventText('cup round', { day: '20270310' }),
)

it('check 1: a file shared at first launch lists 3 selected events sorted by date', async () => {
  const files = createFakeFileGateway()
  files.shareFile('club.ics', UNSORTED_TEXT)

  await renderApp({ files })

  await screen.findByRole('button', { name: 'Next · 3 to import' })
  expect(listRowTitles({ checked: true })).toEqual(['Training', 'cup round', 'Awards night'])
})

it('check 2: a location word narrows 50 events, and clearing it restores them', async () => {
  const eventTexts = Array.from({ length: 50 }, (_, index) =>
    createTitledEventText(`Match ${index + 10}`, {
      lines: [`LOCATION:${index % 20 === 0 ? 'Riverside Park' : 'Sports hall'}`],
    }),
  )
  await openPreview(await renderApp(), createCalendarText(...eventTexts))
  await pressButton('Select none')

  await typeQuery('riverside')
  await waitFor(() => expect(listRowTitles()).toEqual(['Match 10', 'Match 30', 'Match 50']))

  await pressButton('Clear search')
  // The list is virtualised, so "Select all", which acts on the listed rows, counts them.
  await pressButton('Select all')
  expect(screen.getByRole('button', { name: 'Next · 50 to import' })).toBeOnTheScreen()
})

it('check 3: sorting by name lists the titles alphabetically', async () => {
  await openPreview(await renderApp(), UNSORTED_TEXT)

  await pressControl('radio', 'Name')

  expect(listRowTitles()).toEqual(['Awards night', 'cup round', 'Training'])
})

it('check 4: Event detail shows the weekly rule, both attendees and the alarm', async () => {
  const lines = [
    'RRULE:FREQ=WEEKLY',
    'ATTENDEE;CN=Team coach;PARTSTAT=ACCEPTED:mailto:coach@club.example',
    'ATTENDEE;CN=Referee:mailto:referee@club.example',
    'BEGIN:VALARM',
    'ACTION:DISPLAY',
    'TRIGGER:-PT15M',
    'END:VALARM',
  ]
  const text = createCalendarText(createTitledEventText('Training', { lines }))
  await openPreview(await renderApp(), text)

  await pressButton(/^Training,/)

  expect(screen.getByText(/^Weekly/)).toBeOnTheScreen()
  expect(screen.getByText('Team coach')).toBeOnTheScreen()
  expect(screen.getByText('Referee')).toBeOnTheScreen()
  expect(screen.getByText('15 min before')).toBeOnTheScreen()
})

it('check 9: a title with a link has a Warning badge, and "Deselect flagged" unchecks it', async () => {
  const flaggedTitle = 'Offer at https://offers.example/today'
  await openPreview(await renderApp(), createTitledCalendarText(flaggedTitle, 'Training'))
  expect(getRowQueries(flaggedTitle).getByText('Warning')).toBeOnTheScreen()

  await pressButton('Deselect flagged')

  expect(listRowTitles({ checked: false })).toEqual([flaggedTitle])
})

it('check 12: a text file named .ics shows the parse error and leaves History empty', async () => {
  await shareFile(await renderApp(), 'Buy milk and eggs.', 'notes.ics')
  expect(await screen.findByText('This is not a calendar file')).toBeOnTheScreen()

  await pressButton('Back')
  await pressButton('History')

  expect(screen.getByText('Nothing imported yet.')).toBeOnTheScreen()
})
