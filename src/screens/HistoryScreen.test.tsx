import { screen } from '@testing-library/react-native'
import { createRecord } from '@test/factories/history'
import { createFakeHistoryStore } from '@test/fakes/history/createFakeHistoryStore'
import { renderApp } from '@test/support/renderApp'
import { renderWithHistory } from '@test/support/renderWithHistory'
import { pressButton, pressControl } from '@test/support/userActions'

const RECORDS = [
  createRecord({ id: 'trip', fileName: 'trip.ics', createdAt: '2026-12-15T12:00:00.000Z' }),
  createRecord({
    id: 'club',
    fileName: 'club.ics',
    createdAt: '2027-01-15T12:00:00.000Z',
    kind: 'update',
  }),
]

const openHistory = async records => {
  await renderWithHistory(records)
  await pressButton('History')
}

const listTexts = pattern => screen.getAllByText(pattern).map(text => text.props.children)

it('groups the records by month, newest first', async () => {
  await openHistory(RECORDS)

  expect(listTexts(/^\w+( \d{4}|\.ics)$/)).toEqual([
    'January 2027',
    'club.ics',
    'December 2026',
    'trip.ics',
  ])
})

it('lists only the records that match the filter', async () => {
  await openHistory(RECORDS)

  await pressControl('radio', 'Updates')

  expect(listTexts(/\.ics$/)).toEqual(['club.ics'])
})

it.each([
  ['All', 'Nothing imported yet.'],
  ['Imports', 'No imports'],
  ['Updates', 'No updates'],
  ['Undone', 'Nothing undone'],
  ['Needs attention', 'Nothing needs attention'],
])('has an empty state for the filter %s', async (filterLabel, expectedTitle) => {
  await openHistory([])

  await pressControl('radio', filterLabel)

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen()
})

it('resets an empty filter on "Show all"', async () => {
  await openHistory(RECORDS)
  await pressControl('radio', 'Undone')

  await pressButton('Show all')

  expect(screen.getByRole('radio', { name: 'All' })).toBeChecked()
})

it('reports an unreadable record beside the readable ones', async () => {
  const history = createFakeHistoryStore()
  jest.spyOn(history, 'listRecords').mockResolvedValue({ records: RECORDS, unreadableCount: 1 })
  await renderApp({ history })

  await pressButton('History')

  expect(screen.getByText(/^1 history entry could not be read/)).toBeOnTheScreen()
  expect(listTexts(/\.ics$/)).toHaveLength(2)
})

it('does not describe an unreadable history as empty', async () => {
  const history = createFakeHistoryStore()
  history.setReadFailure(true)
  await renderApp({ history })

  await pressButton('History')

  expect(screen.getByRole('heading', { name: 'Your history could not be read' })).toBeOnTheScreen()
  expect(screen.queryByText('Nothing imported yet.')).toBeNull()
})
