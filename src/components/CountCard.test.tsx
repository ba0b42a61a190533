import { render, screen } from '@testing-library/react-native'
import { Dimensions } from 'react-native'
import { CountCard, type CountItem } from './CountCard'

const ITEMS: CountItem[] = [
  { label: 'Added', count: 3, tone: 'success' },
  { label: 'Updated', count: 2, tone: 'changed' },
  { label: 'Removed', count: 1, tone: 'error' },
  { label: 'Skipped', count: 5, tone: 'neutral' },
  { label: 'Failed', count: 0, tone: 'error' },
]

const renderAtWidth = width => {
  Dimensions.set({ window: { width, height: 800, scale: 2, fontScale: 1 } })
  render(<CountCard items={ITEMS} />)
}

it('shows a zero count that fits on the row', () => {
  renderAtWidth(390)

  expect(screen.getByLabelText('0 Failed')).toBeOnTheScreen()
})

it('omits a zero count that would cause a second row', () => {
  renderAtWidth(320)

  expect(screen.queryByLabelText('0 Failed')).toBeNull()
})
