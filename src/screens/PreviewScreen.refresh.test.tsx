import { screen } from '@testing-library/react-native'
import { createCalendarText } from '@test/factories/calendarText'
import { createHourEventText } from '@test/factories/preview'
import { mockLocaleAndClock } from '@test/support/mockLocaleAndClock'
import { previewNewVersion } from '@test/support/previewActions'
import { getEventRow, listRowTitles } from '@test/support/screenQueries'
import { renderApp } from '@test/support/renderApp'
import {
  confirmImport,
  openPreview,
  openSummary,
  pressButton,
  toggleEvent,
} from '@test/support/userActions'

mockLocaleAndClock('en-GB', new Date(2027, 2, 1))

const UNCHANGED_EVENTS = [
  createHourEventText('Warm-up', '20270306T100000'),
  createHourEventText('Heats', '20270306T110000'),
  createHourEventText('Lunch', '20270306T120000'),
]
const FIRST_VERSION = [
  ...UNCHANGED_EVENTS,
  createHourEventText('Final', '20270306T140000'),
  createHourEventText('Awards', '20270306T180000'),
]
const REVISED_VERSION = [
  ...UNCHANGED_EVENTS,
  createHourEventText('Final', '20270306T153000'),
  createHourEventText('Awards', '20270306T180000', 'STATUS:CANCELLED'),
  createHourEventText('Photos', '20270306T170000'),
]

describe('a revised schedule', () => {
  beforeEach(() => previewNewVersion({ before: FIRST_VERSION, after: REVISED_VERSION }))

  it('opens with a summary of the differences', () => {
    expect(screen.getByText('1 changed, 1 cancelled, 1 new')).toBeOnTheScreen()
  })

  it('shows the old and new time of a moved event', () => {
    expect(getEventRow('Final')).toHaveTextContent(/14:00 – 15:00.*15:30 – 16:30.*Changed/)
  })

  it('says that a duplicate will be skipped', () => {
    expect(getEventRow('Heats')).toHaveTextContent(/Duplicate.*Will skip/)
  })

  it('says that a cancelled event will be removed', () => {
    expect(getEventRow('Awards')).toHaveTextContent(/Cancelled.*Will remove/)
  })
})

describe('events that are no longer in the file', () => {
  beforeEach(() => previewNewVersion({ before: FIRST_VERSION, after: UNCHANGED_EVENTS }))

  it('keeps them by default', () => {
    expect(getEventRow('Final')).toHaveTextContent(/Will keep/)
  })

  it('does not select them with Select all', async () => {
    await pressButton('Select all')

    expect(listRowTitles({ checked: false })).toEqual(['Final', 'Awards'])
  })

  it('removes one with its checkbox', async () => {
    await toggleEvent('Final')

    expect(screen.getByRole('button', { name: 'Next · 1 to remove' })).toBeOnTheScreen()
  })

  it('removes all of them with Remove all', async () => {
    await pressButton('Remove all')

    expect(screen.getByRole('button', { name: 'Next · 2 to remove' })).toBeOnTheScreen()
  })

  it('reverses Remove all with Keep all', async () => {
    await pressButton('Remove all')

    await pressButton('Keep all')

    expect(listRowTitles({ checked: false })).toEqual(['Final', 'Awards'])
  })
})

it('says that nothing is new in an unchanged file', async () => {
  await previewNewVersion({ before: FIRST_VERSION, after: FIRST_VERSION })

  expect(screen.getByText(/^Nothing new since your import on \d/)).toBeOnTheScreen()
})

it('says why a row that was deselected last time starts deselected', async () => {
  const services = await renderApp()
  await openPreview(services, createCalendarText(...FIRST_VERSION))
  await toggleEvent('Lunch')
  await openSummary()
  await confirmImport()

  await openPreview(services, createCalendarText(...FIRST_VERSION))

  expect(getEventRow('Lunch')).toHaveTextContent(/You left this out last time/)
})
