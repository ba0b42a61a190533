export const createFileEvent = (overrides = {}) => ({
  uid: 'match-7@club.example',
  recurrenceId: null,
  title: 'Rovers v Northside',
  start: '2027-03-06T09:00:00Z',
  end: '2027-03-06T10:30:00Z',
  allDay: false,
  timeZone: 'Europe/London',
  customTimeZone: null,
  rrule: null,
  exDates: [],
  rDates: [],
  location: null,
  description: null,
  url: null,
  organizer: null,
  attendees: [],
  alarms: [],
  status: 'confirmed',
  sequence: 0,
  isPrivate: false,
  warnings: [],
  ...overrides,
})

export const createParsedEvent = (overrides = {}) => {
  const event = createFileEvent(overrides)
  return {
    id: event.uid,
    fingerprint: `${event.title}|${event.start}|${event.end}`,
    selected: true,
    dupState: 'new',
    dupAction: 'skip',
    match: null,
    wasDeselected: false,
    ...event,
  }
}

export const createSnapshot = (overrides = {}) => ({
  title: 'Rovers v Northside',
  start: '2027-03-06T09:00:00Z',
  end: '2027-03-06T10:30:00Z',
  allDay: false,
  timeZone: 'Europe/London',
  location: null,
  notes: null,
  url: null,
  rrule: null,
  exDates: [],
  alarms: [],
  ...overrides,
})
