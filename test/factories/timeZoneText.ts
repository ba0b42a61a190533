import { createComponentText } from './calendarText'

/** Returns a VTIMEZONE as Outlook writes it. The default rules are those of New York. */
export const createTimeZoneText = (
  tzid,
  {
    standardOffset = '-0500',
    daylightOffset = '-0400',
    daylightMonth = 3,
    onsetTime = '020000',
  } = {},
) =>
  createComponentText('VTIMEZONE', [
    `TZID:${tzid}`,
    createComponentText('STANDARD', [
      `DTSTART:16010101T${onsetTime}`,
      `TZOFFSETFROM:${daylightOffset}`,
      `TZOFFSETTO:${standardOffset}`,
      'RRULE:FREQ=YEARLY;BYMONTH=11;BYDAY=1SU',
    ]),
    createComponentText('DAYLIGHT', [
      `DTSTART:16010101T${onsetTime}`,
      `TZOFFSETFROM:${standardOffset}`,
      `TZOFFSETTO:${daylightOffset}`,
      `RRULE:FREQ=YEARLY;BYMONTH=${daylightMonth};BYDAY=2SU`,
    ]),
  ])
