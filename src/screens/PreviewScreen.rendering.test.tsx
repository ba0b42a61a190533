import { screen } from '@testing-library/react-native'
import { createHourEventText } from '@test/factories/preview'
import { mockLocaleAndClock } from '@test/support/mockLocaleAndClock'
import { previewEvents } from '@test/support/previewActions'
import { toggleEvent, typeQuery } from '@test/support/userActions'
import * as describeRowModule from '@/features/preview/describeRow'
import * as previewListModule from '@/features/preview/hooks/usePreviewList'

// Each render of a row calls describeRow once, and each render of the screen calls usePreviewList.
const rowRenderSpy = jest.spyOn(describeRowModule, 'describeRow')
const screenRenderSpy = jest.spyOn(previewListModule, 'usePreviewList')

// With a stopped clock no time slice expires, so indexing ends before renders are counted.
mockLocaleAndClock('en-GB', new Date(2027, 2, 1))

const EVENT_COUNT = 500
const EVENTS = Array.from({ length: EVENT_COUNT }, (_, index) =>
  createHourEventText(`Lecture ${index}`, '20270306T100000'),
)

const listRenderedTitles = () => rowRenderSpy.mock.calls.map(([event]) => event.title)

beforeEach(() => previewEvents(EVENTS))

it('renders only the rows near the viewport', () => {
  expect(new Set(listRenderedTitles()).size).toBeLessThan(EVENT_COUNT / 10)
})

it('renders only the toggled row, once', async () => {
  rowRenderSpy.mockClear()

  await toggleEvent('Lecture 2')

  expect(listRenderedTitles()).toEqual(['Lecture 2'])
})

it('does not render the screen when a row is toggled', async () => {
  screenRenderSpy.mockClear()

  await toggleEvent('Lecture 2')

  expect(screenRenderSpy).not.toHaveBeenCalled()
})

it('updates the counter when a row is toggled', async () => {
  await toggleEvent('Lecture 2')

  expect(screen.getByRole('button', { name: /^Next · 499 / })).toBeOnTheScreen()
})

// Fails without patches/@shopify+flash-list+2.3.3.patch.
it('ignores a late layout event from a row that a search has removed', async () => {
  const { onLayout } = screen.UNSAFE_root.find(
    node => node.props.index === 3 && node.props.onLayout !== undefined,
  ).props
  await typeQuery('Lecture 499')

  expect(() => onLayout({ nativeEvent: { layout: { width: 390, height: 60 } } })).not.toThrow()
})
