import * as runProgressModule from '@/features/import/components/RunProgress'
import * as timeSlicerModule from '@/features/scheduling/timeSlicer'
import * as updateSessionModule from '@/store/updateSession'
import { createTitledEventText } from '@test/factories/sampleCalendars'
import { mockLocaleAndClock } from '@test/support/mockLocaleAndClock'
import { previewEvents } from '@test/support/previewActions'
import { confirmImport, openSummary } from '@test/support/userActions'

// With a stopped clock, every update after the first falls within one throttle interval.
mockLocaleAndClock('en-GB', new Date(2027, 2, 1))

// The parser reports its count when a time slice has expired.
jest
  .spyOn(timeSlicerModule, 'createTimeSlicer')
  .mockReturnValue({ isExpired: () => true, yieldControl: async () => {} })

// The parser reads a block of text at a time, so the titles make the file span several blocks.
const EVENTS = Array.from({ length: 200 }, (_, index) =>
  createTitledEventText(`Lecture ${index} `.repeat(100)),
)

it('stores only the first and the final count while parsing', async () => {
  const updateSpy = jest.spyOn(updateSessionModule, 'updateSession')

  await previewEvents(EVENTS)

  const counts = updateSpy.mock.calls.flatMap(([, , changes]) => changes.progress ?? [])
  expect(counts).toEqual([expect.any(Number), EVENTS.length])
})

it('renders only the first count while writing', async () => {
  const renderSpy = jest.spyOn(runProgressModule, 'RunProgress')
  await previewEvents(EVENTS)
  await openSummary()

  await confirmImport()

  const counts = renderSpy.mock.calls.map(([{ run }]) => run.progress.completedCount)
  expect(new Set(counts)).toEqual(new Set([0]))
})
