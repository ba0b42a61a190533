import { screen } from '@testing-library/react-native'
import { createCalendarText, createEventText } from '@test/factories/calendarText'
import { createHourEventText } from '@test/factories/preview'
import { mockLocaleAndClock } from '@test/support/mockLocaleAndClock'
import { previewEvents } from '@test/support/previewActions'
import { getEventRow, listRowTitles } from '@test/support/screenQueries'
import { renderApp } from '@test/support/renderApp'
import {
  pressButton,
  pressControl,
  shareFile,
  toggleEvent,
  typeQuery,
} from '@test/support/userActions'

mockLocaleAndClock('en-GB', new Date(2027, 2, 1))

const EVENTS = [
  createHourEventText('Match', '20270306T100000', 'LOCATION:Riverside Park'),
  createHourEventText('Training', '20270309T173000', 'LOCATION:Sports hall'),
  createHourEventText('Awards', '20270313T190000', 'LOCATION:Sports hall'),
]
const PAST_EVENT = createHourEventText('Trial', '20270206T100000')
const UNDATED_EVENT = createEventText('UID:undated@club.example', 'SUMMARY:Undated')

describe('a three-event file', () => {
  it('has no filter chips', async () => {
    await previewEvents(EVENTS)

    expect(screen.queryByRole('radio', { name: /^All/ })).toBeNull()
  })

  it('has no month view', async () => {
    await previewEvents(EVENTS)

    expect(screen.queryByRole('button', { name: 'Month view' })).toBeNull()
  })
})

it('has the Past chip when every event is past', async () => {
  await previewEvents([PAST_EVENT])

  expect(await screen.findByRole('radio', { name: 'Past 1' })).toBeOnTheScreen()
})

describe('rows', () => {
  it('shows the time and location', async () => {
    await previewEvents(EVENTS)

    expect(getEventRow('Match')).toHaveTextContent(/10:00 – 11:00.*Riverside Park/)
  })

  it('shows the date when sorted by name', async () => {
    await previewEvents(EVENTS)

    await pressControl('radio', 'Name')

    expect(getEventRow('Match')).toHaveTextContent(/6 Mar · 10:00 – 11:00/)
  })

  it('disables the checkbox of a cancelled event that is not in the calendar', async () => {
    await previewEvents([createHourEventText('Match', '20270306T100000', 'STATUS:CANCELLED')])

    expect(screen.getByRole('checkbox', { name: 'Match' })).toBeDisabled()
  })
})

describe('selection', () => {
  it('counts the selected rows on Next', async () => {
    await previewEvents(EVENTS)

    await toggleEvent('Match')

    expect(screen.getByRole('button', { name: 'Next · 2 to import' })).toBeEnabled()
  })

  it('disables Next while no row is selected', async () => {
    await previewEvents(EVENTS)

    await pressButton('Select none')

    expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled()
  })

  it('selects only the rows that the search shows', async () => {
    await previewEvents(EVENTS)
    await pressButton('Select none')
    await typeQuery('riverside')

    await pressButton('Select all')

    await pressButton('Clear search')
    expect(listRowTitles({ checked: true })).toEqual(['Match'])
  })

  it('deselects only the rows that the filter shows', async () => {
    await previewEvents([PAST_EVENT, ...EVENTS])
    await pressControl('radio', 'Past 1')

    await pressButton('Select none')

    await pressControl('radio', 'All 4')
    expect(listRowTitles({ checked: false })).toEqual(['Trial'])
  })
})

describe('search', () => {
  it('counts the matches on the filter chips', async () => {
    await previewEvents([PAST_EVENT, ...EVENTS])

    await typeQuery('hall')

    expect(screen.getByRole('radio', { name: 'All 2' })).toBeOnTheScreen()
  })

  it('says so when nothing matches', async () => {
    await previewEvents(EVENTS)

    await typeQuery('opera')

    expect(screen.getByText('No matching events')).toBeOnTheScreen()
  })

  it('resets the query and the filter from the no-results state', async () => {
    await previewEvents([PAST_EVENT, ...EVENTS])
    await pressControl('radio', 'Past 1')
    await typeQuery('hall')

    await pressButton('Show all events')

    expect(listRowTitles()).toHaveLength(4)
  })
})

describe('file problems', () => {
  it.each([
    ['beside readable events', [EVENTS[0], UNDATED_EVENT]],
    ['when no event is left', [UNDATED_EVENT]],
  ])('lists a dropped event with its reason %s', async (_, eventTexts) => {
    await shareFile(await renderApp(), createCalendarText(...eventTexts))

    expect(await screen.findByText('Undated')).toBeOnTheScreen()
    expect(screen.getByText(/start/)).toBeOnTheScreen()
  })

  it('says that a file with undecodable text is not UTF-8', async () => {
    await previewEvents([createHourEventText('Caf\ufffd', '20270306T100000')])

    expect(screen.getByText(/not UTF-8/)).toBeOnTheScreen()
  })
})

it('omits "Deselect flagged" when no event is flagged', async () => {
  await previewEvents([createHourEventText('Training', '20270306T100000')])

  expect(screen.queryByRole('button', { name: 'Deselect flagged' })).toBeNull()
})
