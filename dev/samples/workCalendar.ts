import { createSampleText } from './sampleText'

const FIRST_DAY = -60
const TOPICS = [
  'Planning',
  'Design review',
  'Customer call',
  'Interview',
  'Budget check',
  'Workshop',
  'Release review',
]
const ROOMS = ['Room 101', 'Room 102', 'Café', 'Online', 'Board room']
const TIME_SLOTS = [
  ['09:00', '09:45'],
  ['11:00', '12:00'],
  ['13:30', '14:00'],
  ['15:00', '16:30'],
]

const createMeeting = index => {
  const [start, end] = TIME_SLOTS[index % TIME_SLOTS.length]
  return {
    uid: `work-calendar-export-meeting-${index}`,
    title: `${TOPICS[index % TOPICS.length]} ${Math.floor(index / TOPICS.length) + 1}`,
    day: FIRST_DAY + Math.floor(index / TIME_SLOTS.length),
    start,
    end,
    location: ROOMS[index % ROOMS.length],
  }
}

export const createWorkCalendarText = eventCount =>
  createSampleText(
    'Old work calendar',
    Array.from({ length: eventCount }, (_, index) => createMeeting(index)),
  )
