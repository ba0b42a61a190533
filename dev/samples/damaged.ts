import { createCalendarText, createEventText } from '@test/factories/calendarText'
import { createSampleEvent } from './sampleText'

/** A file with text that was not saved as UTF-8, and two events without a usable start. */
export const createDamagedText = () =>
  createCalendarText(
    createSampleEvent({
      uid: 'school-coffee-morning',
      title: 'Parents’ caf\uFFFD',
      day: 2,
      start: '09:00',
      end: '10:00',
      location: 'Main hall',
    }),
    createSampleEvent({ uid: 'school-sports-day', title: 'Sports day', day: 4 }),
    createEventText('UID:school-raffle@samples.example', 'SUMMARY:Summer raffle'),
    createEventText('UID:school-concert@samples.example', 'SUMMARY:Spring concert', 'DTSTART:TBC'),
  )
