import { convertDeviceTime, createSnapshotMatch } from '@test/factories/preview'
import { mockLocaleAndClock } from '@test/support/mockLocaleAndClock'
import { listFieldDiffs } from './fieldDiffs'

mockLocaleAndClock('en-GB', new Date(2027, 0, 10))

const createStart = localTime => ({ start: convertDeviceTime(localTime), end: null })
const getFirstChange = (before, after) =>
  listFieldDiffs(createSnapshotMatch({ before, after }))[0].change

it('shows only the times of a move within a day', () => {
  expect(getFirstChange(createStart('2027-03-06T10:00'), createStart('2027-03-06T11:30'))).toEqual({
    before: '10:00',
    after: '11:30',
  })
})

it('shows the days of a move to another day', () => {
  expect(getFirstChange(createStart('2027-03-06T10:00'), createStart('2027-03-07T10:00'))).toEqual({
    before: expect.stringContaining('6 Mar · 10:00'),
    after: expect.stringContaining('7 Mar · 10:00'),
  })
})

it('shows the zones when only the zone of a series changed', () => {
  const rrule = 'FREQ=WEEKLY'

  expect(getFirstChange({ rrule }, { rrule, timeZone: 'Asia/Tokyo' })).toEqual({
    before: expect.stringContaining('London'),
    after: expect.stringContaining('Tokyo'),
  })
})

it('names an absent value', () => {
  expect(getFirstChange({}, { alarms: [15] })).toEqual({ before: 'None', after: '15 min before' })
})

it('shortens long notes to the part that differs', () => {
  const prefix = 'Unchanged text. '.repeat(100)
  const change = getFirstChange({ notes: `${prefix}Red kit` }, { notes: `${prefix}Blue kit` })

  expect(change.after).toMatch(/^….{40}Blue kit$/)
})

it('adds the edited value to a field that both sides changed', () => {
  const match = createSnapshotMatch({
    before: { location: 'Pitch 1' },
    after: { location: 'Pitch 2' },
    current: { location: 'Car park' },
    conflictingFields: ['location'],
  })

  expect(listFieldDiffs(match)).toEqual([
    { field: 'location', change: { before: 'Pitch 1', after: 'Pitch 2' }, editedValue: 'Car park' },
  ])
})

it('lists an edit that a removal would delete', () => {
  const match = createSnapshotMatch({ current: { notes: 'Lift' }, conflictingFields: ['notes'] })

  expect(listFieldDiffs(match)).toEqual([{ field: 'notes', change: null, editedValue: 'Lift' }])
})
