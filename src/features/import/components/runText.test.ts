import { describeRemainingTime } from './runText'

const createProgress = completedCount => ({ completedCount, totalCount: 800, currentTitle: '' })

it('rounds an estimate up to five seconds', () => {
  expect(describeRemainingTime(createProgress(400), 7000)).toBe('about 10 seconds left')
})

it('gives a long estimate in minutes', () => {
  expect(describeRemainingTime(createProgress(100), 10_000)).toBe('about 1 minute left')
})

it('gives no estimate in the first two seconds', () => {
  expect(describeRemainingTime(createProgress(100), 1999)).toBeNull()
})

it('gives no estimate from the first few writes', () => {
  expect(describeRemainingTime(createProgress(2), 5000)).toBeNull()
})
