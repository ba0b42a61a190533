import { screen } from '@testing-library/react-native'
import { createRecord } from '@test/factories/history'
import { createTitledCalendarText } from '@test/factories/sampleCalendars'
import { createFakeHistoryStore } from '@test/fakes/history/createFakeHistoryStore'
import { renderApp } from '@test/support/renderApp'
import { renderWithHistory } from '@test/support/renderWithHistory'
import { pressButton } from '@test/support/userActions'

const renderWithUnreadableHistory = () => {
  const history = createFakeHistoryStore()
  history.setReadFailure(true)
  return renderApp({ history })
}

it('says how to start when the history is empty', async () => {
  await renderApp()

  expect(
    await screen.findByText('No imports yet. Open an .ics file from any app or choose one here.'),
  ).toBeOnTheScreen()
})

it('lists the three newest records', async () => {
  const records = [1, 2, 3, 4].map(day =>
    createRecord({
      id: `record-${day}`,
      fileName: `day-${day}.ics`,
      createdAt: `2027-01-0${day}T09:00:00.000Z`,
    }),
  )

  await renderWithHistory(records)

  const fileNames = (await screen.findAllByText(/^day-/)).map(text => text.props.children)
  expect(fileNames).toEqual(['day-4.ics', 'day-3.ics', 'day-2.ics'])
})

it('previews the file chosen in the picker', async () => {
  const { files } = await renderApp()
  files.setPickerResult('club.ics', createTitledCalendarText('Training'))

  await pressButton('Choose a file')

  expect(await screen.findByText('Training')).toBeOnTheScreen()
})

it('shows a notice when the history cannot be read', async () => {
  await renderWithUnreadableHistory()

  expect(await screen.findByText('Your history could not be read.')).toBeOnTheScreen()
})

it('removes the notice when a second read succeeds', async () => {
  const { history } = await renderWithUnreadableHistory()
  history.setReadFailure(false)

  await pressButton('Try again')

  expect(screen.queryByText('Your history could not be read.')).toBeNull()
})

it('does not describe an unreadable history as empty', async () => {
  await renderWithUnreadableHistory()

  expect(screen.queryByText(/^No imports yet/)).toBeNull()
})
