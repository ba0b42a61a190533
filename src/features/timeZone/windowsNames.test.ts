import { findWindowsZone } from './windowsNames'

it.each([
  ['Mountain Standard Time (Mexico)', 'America/Mazatlan'],
  ['Central Asia Standard Time', 'Asia/Bishkek'],
])('maps %s to %s, which still has its offset', (tzid, expectedName) => {
  expect(findWindowsZone(tzid)).toBe(expectedName)
})
