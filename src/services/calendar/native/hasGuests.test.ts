import { hasGuests } from './hasGuests'

const CALENDAR = { source: 'Owner@family.example' }
const GUEST = { email: 'guest@family.example', relationship: '1' }
const OWNERS = [
  ['the organizer on Android', { email: 'club@group.example', relationship: '2' }],
  ["the calendar's account on Android", { email: 'owner@family.example', relationship: '1' }],
  ['the owner on iOS', { email: '', isOwner: true }],
]

it.each(OWNERS)('does not count %s', (_, owner) => {
  expect(hasGuests({ calendar: CALENDAR, attendees: [owner] })).toBe(false)
})

it.each(OWNERS)('counts a guest beside %s', (_, owner) => {
  expect(hasGuests({ calendar: CALENDAR, attendees: [owner, GUEST] })).toBe(true)
})

it('counts a guest without an address in a calendar without an account name', () => {
  const attendees = [{ email: '', isOwner: false }]

  expect(hasGuests({ calendar: { source: '' }, attendees })).toBe(true)
})
