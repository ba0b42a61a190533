import { createIanaRules, isSupportedZone } from './ianaRules'
import { HOUR_MS } from './isoDate'

afterEach(() => jest.restoreAllMocks())

it('changes the offset at the exact instant of a transition', () => {
  const { getOffset } = createIanaRules('Europe/London')
  const transition = Date.UTC(2027, 2, 28, 1)

  expect([getOffset(transition - 1), getOffset(transition)]).toEqual([0, HOUR_MS])
})

it('finds a daylight period of three weeks', () => {
  expect(createIanaRules('Africa/Cairo').getOffset(Date.UTC(2010, 8, 20))).toBe(3 * HOUR_MS)
})

it('calls Intl at most 60 times for all the hours of a year', () => {
  const formatToParts = jest.spyOn(Intl.DateTimeFormat.prototype, 'formatToParts')
  const { getOffset } = createIanaRules('America/Chicago')

  for (let hour = 0; hour < 365 * 24; hour++) getOffset(Date.UTC(2027, 0, 1, hour))

  expect(formatToParts).toHaveBeenCalled()
  expect(formatToParts.mock.calls.length).toBeLessThanOrEqual(60)
})

it('reports a zone that the platform does not know', () => {
  expect(isSupportedZone('Europe/Atlantis')).toBe(false)
})

it('finds a transition in a distant year', () => {
  const { getOffset } = createIanaRules('Europe/London')
  const transition = Date.UTC(3000, 2, 30, 1)

  expect([getOffset(transition - 1), getOffset(transition)]).toEqual([0, HOUR_MS])
})
