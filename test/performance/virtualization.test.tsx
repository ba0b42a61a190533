import { screen } from '@testing-library/react-native'
import { createEventText } from '@test/factories/calendarText'
import { createTitledEventText } from '@test/factories/sampleCalendars'
import { previewEvents } from '@test/support/previewActions'
import { confirmImport, openSummary, pressButton } from '@test/support/userActions'

const TITLES = Array.from({ length: 300 }, (_, index) => `Lecture ${index}`)
const MAX_RENDERED_ROW_COUNT = 30

const countRenderedRows = async () => (await screen.findAllByText(/^Lecture \d+$/)).length

const importLectures = async () => {
  await previewEvents(TITLES.map(title => createTitledEventText(title)))
  await openSummary()
  await confirmImport()
}

it('renders only the warnings near the viewport on Summary', async () => {
  const undatedEvents = TITLES.map(title => createEventText(`SUMMARY:${title}`))
  await previewEvents([createTitledEventText('Exam'), ...undatedEvents])

  await openSummary()

  expect(await countRenderedRows()).toBeLessThan(MAX_RENDERED_ROW_COUNT)
})

it('renders only the rows near the viewport on Result', async () => {
  await importLectures()

  expect(await countRenderedRows()).toBeLessThan(MAX_RENDERED_ROW_COUNT)
})

it('renders only the rows near the viewport on History detail', async () => {
  await importLectures()

  await pressButton('View in history')

  expect(await countRenderedRows()).toBeLessThan(MAX_RENDERED_ROW_COUNT)
})
