import { parseDateTime } from './dateTime'

it.each(['20280229', '2028-02-29', '20280229Z', ' 20280229T '])('parses the date %j', text => {
  expect(parseDateTime(text)).toEqual({
    localTime: Date.UTC(2028, 1, 29),
    isDate: true,
    isUtc: false,
  })
})

it.each([
  '20270306T093000',
  '20270306T0930',
  '202703 06T093000',
  '2027-03-06T093000',
  '2027-03-06 09:30:00',
])('parses the local time %j', text => {
  expect(parseDateTime(text)).toEqual({
    localTime: Date.UTC(2027, 2, 6, 9, 30),
    isDate: false,
    isUtc: false,
  })
})

it.each([
  ['20270306T093000Z', '2027-03-06T09:30:00Z'],
  ['2027-03-06T09:30:00.000Z', '2027-03-06T09:30:00Z'],
  ['20270306T093000+0530', '2027-03-06T04:00:00Z'],
  ['20270306T240000Z', '2027-03-07T00:00:00Z'],
  ['20161231T235960Z', '2016-12-31T23:59:59Z'],
  ['00010101T000000Z', '0001-01-01T00:00:00Z'],
])('parses the instant %j', (text, expected) => {
  expect(parseDateTime(text)).toMatchObject({ localTime: Date.parse(expected), isUtc: true })
})

it.each([
  '',
  '20270229',
  '20271301',
  '00000000',
  '20270306T250000',
  '20270306T096000',
  '06/03/2027',
])('rejects %j', text => {
  expect(parseDateTime(text)).toBeNull()
})
