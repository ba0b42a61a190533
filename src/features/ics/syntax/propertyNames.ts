/** The properties that Calsift reads. The values of all others are never stored. */
const PROPERTY_NAMES = [
  'BEGIN',
  'END',
  'METHOD',
  'NAME',
  'X-WR-CALNAME',
  'UID',
  'SEQUENCE',
  'DTSTAMP',
  'RECURRENCE-ID',
  'STATUS',
  'CLASS',
  'SUMMARY',
  'LOCATION',
  'DESCRIPTION',
  'X-ALT-DESC',
  'URL',
  'ORGANIZER',
  'ATTENDEE',
  'DTSTART',
  'DTEND',
  'DURATION',
  'RRULE',
  'RDATE',
  'EXRULE',
  'EXDATE',
  'ACTION',
  'TRIGGER',
  'TZID',
  'TZOFFSETFROM',
  'TZOFFSETTO',
] as const

export type PropertyName = (typeof PROPERTY_NAMES)[number]

const NAMES_BY_TEXT = new Map<string, PropertyName>(PROPERTY_NAMES.map(name => [name, name]))

export const findPropertyName = (upperCaseName: string): PropertyName | null =>
  NAMES_BY_TEXT.get(upperCaseName) ?? null
