import { formatIsoInstant } from '@/features/timeZone/isoDate'
import {
  createCalendarText,
  createComponentText,
  createEventText,
} from '@test/factories/calendarText'
import { createTimeZoneText } from '@test/factories/timeZoneText'
import { listOccurrenceStarts, parseEvents, parseText } from '@test/support/parseCalendarText'

import { describeApproximateZone, describeUnknownZone } from '../messages'

/** Returns a VEVENT at noon on 1 July 2027. */
const createNoonEvent = (tzid, ...lines) =>
  createEventText(`DTSTART;TZID=${tzid}:20270701T120000`, ...lines)

describe('without a VTIMEZONE', () => {
  it.each([
    ['Asia/Kolkata', 'Asia/Kolkata', '06:30'],
    ['Europe/Kyiv', 'Europe/Kyiv', '09:00'],
    ['"europe/paris"', 'Europe/Paris', '10:00'],
    ['US/Eastern', 'America/New_York', '16:00'],
    ['US-Pacific', 'America/Los_Angeles', '19:00'],
    ['Etc/UTC', 'UTC', '12:00'],
    ['Etc/GMT-2', 'Etc/GMT-2', '10:00'],
    ['/vendor.example/2007_1/America/Argentina/Salta', 'America/Argentina/Salta', '15:00'],
    ['tzone://Microsoft/Utc', 'UTC', '12:00'],
    ['GMT Standard Time', 'Europe/London', '11:00'],
    ['Eastern Daylight Time', 'America/New_York', '16:00'],
    ['Central Standard Time (Mexico)', 'America/Mexico_City', '18:00'],
    ['"(UTC-08:00) Pacific Time (US & Canada)"', 'America/Los_Angeles', '19:00'],
    ['(GMT+01:00) Amsterdam\\, Berlin\\, Bern\\, Rom', 'Europe/Berlin', '10:00'],
    ['"(UTC-03:00) Brasília"', 'America/Sao_Paulo', '15:00'],
    ['"Osaka, Sapporo, Tokyo"', 'Asia/Tokyo', '03:00'],
    ['"GMT-03:00"', 'Etc/GMT+3', '15:00'],
    ['UTC+2', 'Etc/GMT-2', '10:00'],
    ['GMT+09:30', 'Australia/Darwin', '02:30'],
  ])('resolves %s to %s', async (tzid, timeZone, utcTime) => {
    expect(await parseEvents(createNoonEvent(tzid))).toMatchObject([
      { timeZone, start: `2027-07-01T${utcTime}:00Z`, customTimeZone: null, warnings: [] },
    ])
  })

  it.each(['Head office', 'Europe/Atlantis', 'BST', 'constructor', '東京'])(
    'uses the device zone with a warning for %s',
    async tzid => {
      const start = formatIsoInstant(new Date(2027, 6, 1, 12).getTime())

      expect(await parseEvents(createNoonEvent(tzid))).toMatchObject([
        { start, timeZone: null, warnings: [describeUnknownZone(tzid)] },
      ])
    },
  )

  it('uses the stated offset with a warning when the place contradicts it', async () => {
    const tzid = '(UTC+10:00) Eastern Time'

    expect(await parseEvents(createNoonEvent(`"${tzid}"`))).toMatchObject([
      { start: '2027-07-01T02:00:00Z', warnings: [describeApproximateZone(tzid)] },
    ])
  })
})

describe('with a VTIMEZONE', () => {
  it('finds a definition after the event', async () => {
    const events = await parseEvents(createNoonEvent('Office'), createTimeZoneText('Office'))

    expect(events).toMatchObject([{ start: '2027-07-01T16:00:00Z', warnings: [] }])
  })

  it('prefers the definition in the calendar of the event', async () => {
    const createText = options =>
      createCalendarText(createNoonEvent('Office'), createTimeZoneText('Office', options))

    const { events } = await parseText(
      createText() + createText({ standardOffset: '-0800', daylightOffset: '-0700' }),
    )

    expect(listOccurrenceStarts(...events)).toEqual([
      '2027-07-01T16:00:00Z',
      '2027-07-01T19:00:00Z',
    ])
  })

  it('prefers the zone database to the definition of an IANA name', async () => {
    const [event] = await parseEvents(
      createTimeZoneText('Asia/Tokyo'),
      createNoonEvent('Asia/Tokyo'),
    )

    expect(event.start).toBe('2027-07-01T03:00:00Z')
  })

  it.each(['EST', 'Tokyo Standard Time'])('prefers the definition to the name %s', async tzid => {
    const [event] = await parseEvents(createTimeZoneText(tzid), createNoonEvent(tzid))

    expect(event.start).toBe('2027-07-01T16:00:00Z')
  })

  it('uses the name when the definition is empty', async () => {
    const definition = createComponentText('VTIMEZONE', ['TZID:Tokyo Standard Time'])

    expect(await parseEvents(definition, createNoonEvent('Tokyo Standard Time'))).toMatchObject([
      { timeZone: 'Asia/Tokyo' },
    ])
  })

  it('stops an observance at its UNTIL', async () => {
    const definition = createTimeZoneText('Office').replace('2SU', '2SU;UNTIL=20100314T070000Z')

    expect(await parseEvents(definition, createNoonEvent('Office'))).toMatchObject([
      { start: '2027-07-01T17:00:00Z' },
    ])
  })

  it('reads the onsets in RDATE', async () => {
    const definition = createTimeZoneText('Office').replace(/RRULE.*2SU/, 'RDATE:20270601T020000')

    expect(await parseEvents(definition, createNoonEvent('Office'))).toMatchObject([
      { start: '2027-07-01T16:00:00Z' },
    ])
  })
})

describe('the IANA equivalent of a custom zone', () => {
  const MAY_ZONE = createTimeZoneText('Office', { daylightMonth: 5 })
  const LATE_ONSET_ZONE = createTimeZoneText('Office', { onsetTime: '030000' })

  it('has the same transitions', async () => {
    const [event] = await parseEvents(
      createTimeZoneText('Office'),
      createNoonEvent('Office', 'RRULE:FREQ=WEEKLY'),
    )

    expect(event).toMatchObject({ timeZone: 'America/New_York', customTimeZone: null })
  })

  it('is a fixed offset for a series between two transitions', async () => {
    const [event] = await parseEvents(
      MAY_ZONE,
      createNoonEvent('Office', 'RRULE:FREQ=WEEKLY;COUNT=4'),
    )

    expect(event.timeZone).toBe('Etc/GMT+4')
  })

  it('is replaced by the rules of the file when none exists', async () => {
    const [event] = await parseEvents(
      MAY_ZONE,
      createNoonEvent('Office', 'RRULE:FREQ=MONTHLY;INTERVAL=9;COUNT=2'),
    )

    expect(event.timeZone).toBeNull()
    expect(listOccurrenceStarts(event)).toEqual(['2027-07-01T16:00:00Z', '2028-04-01T17:00:00Z'])
  })

  it.each([
    ['DAILY', 'America/New_York'],
    ['HOURLY', null],
  ])('with transitions an hour later is, for FREQ=%s, %s', async (frequency, expected) => {
    const [event] = await parseEvents(
      LATE_ONSET_ZONE,
      createNoonEvent('Office', `RRULE:FREQ=${frequency}`),
    )

    expect(event.timeZone).toBe(expected)
  })
})
