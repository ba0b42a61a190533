import { screen } from '@testing-library/react-native'
import { renderApp } from '@test/support/renderApp'
import { pressButton } from '@test/support/userActions'

jest.mock('@/screens/HistoryScreen', () => ({
  HistoryScreen: () => {
    throw new Error('injected render failure')
  },
}))

beforeEach(async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {})
  await renderApp()
  await pressButton('History')
})

it('shows the recovery screen after a render error', () => {
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen()
})

it('returns to Home on "Start again"', async () => {
  await pressButton('Start again')

  expect(screen.getByRole('button', { name: 'Choose a file' })).toBeOnTheScreen()
})
