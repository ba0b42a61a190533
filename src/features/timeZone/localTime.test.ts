import { formatIsoInstant } from './isoDate'
import { convertToInstant, convertToLocalTime, getDeviceDay, getDeviceInstant } from './localTime'
import { getZoneRules } from './zoneRules'

it.each([
  ['a skipped time', 'America/New_York', '2027-03-14T02:30', '2027-03-14T07:30:00Z'],
  ['the end of a gap', 'America/New_York', '2027-03-14T03:00', '2027-03-14T07:00:00Z'],
  ['a repeated time', 'America/New_York', '2027-11-07T01:30', '2027-11-07T05:30:00Z'],
  ['a skipped time', 'Europe/Berlin', '2027-03-28T02:30', '2027-03-28T01:30:00Z'],
  ['a repeated time', 'Europe/Berlin', '2027-10-31T02:30', '2027-10-31T00:30:00Z'],
  ['the end of an overlap', 'Europe/Berlin', '2027-10-31T03:00', '2027-10-31T02:00:00Z'],
  ['a half-hour gap', 'Australia/Lord_Howe', '2027-10-03T02:15', '2027-10-02T15:45:00Z'],
  ['a skipped day', 'Pacific/Apia', '2011-12-30T12:00', '2011-12-30T22:00:00Z'],
])('converts %s in %s to an instant', (_, timeZone, localTime, expected) => {
  const instant = convertToInstant(Date.parse(`${localTime}Z`), getZoneRules(timeZone))

  expect(formatIsoInstant(instant)).toBe(expected)
})

it('converts an instant to the local time of a zone', () => {
  const localTime = convertToLocalTime(Date.UTC(2027, 0, 1), getZoneRules('Asia/Kathmandu'))

  expect(localTime).toBe(Date.UTC(2027, 0, 1, 5, 45))
})

it.each([0, 23])('returns the device day of an instant at hour %i', hour => {
  expect(getDeviceDay(formatIsoInstant(new Date(2027, 2, 6, hour).getTime()))).toBe('2027-03-06')
})

it('never shifts an all-day date', () => {
  expect(getDeviceDay('2027-03-06')).toBe('2027-03-06')
})

it('starts an all-day date at midnight in the device zone', () => {
  expect(getDeviceInstant('2027-07-06')).toBe(new Date(2027, 6, 6).getTime())
})
