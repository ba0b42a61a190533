import { getFirstWeekday } from './firstWeekday'

it.each([
  ['en-US', 0],
  ['zh-Hant-TW', 0],
  ['en-GB', 1],
  ['de', 1],
  ['de-DE-u-ca-gregory', 1],
])('starts the week of %s on weekday %i', (locale, expectedWeekday) => {
  expect(getFirstWeekday(locale)).toBe(expectedWeekday)
})
