import { createCalendarText, createEventText } from './calendarText'

/** Returns a one-hour VEVENT whose UID follows from `title`. `lines` are further content lines. */
export const createTitledEventText = (title, { day = '20270306', lines = [] } = {}) =>
  createEventText(
    `UID:${encodeURIComponent(title)}@club.example`,
    `SUMMARY:${title}`,
    `DTSTART:${day}T090000Z`,
    `DTEND:${day}T100000Z`,
    ...lines,
  )

export const createTitledCalendarText = (...titles) =>
  createCalendarText(...titles.map(title => createTitledEventText(title)))
