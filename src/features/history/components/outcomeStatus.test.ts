import { createOutcome } from '@test/factories/history'
import { groupOutcomes } from './outcomeStatus'

const listTitles = outcomes =>
  groupOutcomes(outcomes).flatMap(({ items }) => items.map(outcome => outcome.title))

const EARLIER = createOutcome({ title: 'Earlier', start: '2027-03-01T09:00:00.000Z' })
const LATER = createOutcome({ title: 'Later', start: '2027-04-01', allDay: true })

it('lists the outcomes of one status in date order', () => {
  expect(listTitles([LATER, EARLIER])).toEqual(['Earlier', 'Later'])
})

it('lists a failure before an earlier success', () => {
  expect(listTitles([EARLIER, { ...LATER, status: 'failed' }])).toEqual(['Later', 'Earlier'])
})
