import { screen, waitFor } from '@testing-library/react-native'
import * as searchModule from '@/features/preview/searchEvents'
import { createTitledEventText } from '@test/factories/sampleCalendars'
import { previewEvents } from '@test/support/previewActions'
import { listRowTitles } from '@test/support/screenQueries'
import { typeQuery } from '@test/support/userActions'

const { buildSearchIndex } = searchModule
const buildSpy = jest.spyOn(searchModule, 'buildSearchIndex')
let resumeIndexing

beforeEach(async () => {
  const pause = new Promise(resolve => (resumeIndexing = resolve))
  buildSpy.mockImplementation(async (events, slicer) => {
    await pause
    return buildSearchIndex(events, slicer)
  })
  await previewEvents([createTitledEventText('Algebra'), createTitledEventText('Swimming')])
})

it('shows the typed text before the index is built', async () => {
  await typeQuery('swim')

  expect(screen.getByRole('searchbox')).toHaveDisplayValue('swim')
})

it('applies an earlier query once the index is built', async () => {
  await typeQuery('swim')

  resumeIndexing()

  await waitFor(() => expect(listRowTitles()).toEqual(['Swimming']))
})

it('does not restart indexing when the query changes', async () => {
  buildSpy.mockClear()

  await typeQuery('swim')

  expect(buildSpy).not.toHaveBeenCalled()
})
