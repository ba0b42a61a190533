import {
  createCalendarText,
  createComponentText,
  createEventText,
} from '@test/factories/calendarText'
import { parseEvent, parseEvents, parseText } from '@test/support/parseCalendarText'

const START = 'DTSTART:20270306T090000Z'
const EVENT = createEventText(START, 'SUMMARY:final')
const TEXT = createCalendarText(EVENT)

it.each([
  ['lower-case text', TEXT.toLowerCase()],
  ['a byte order mark', `\uFEFF${TEXT}`],
  ['trailing spaces', TEXT.replaceAll('\r\n', ' \r\n')],
  ['indentation from a template', TEXT.replaceAll('\r\n', '\r\n    ')],
  ['text around the calendar', `Notice: undefined index\n${TEXT}<!-- cached -->`],
  ['a misspelled END line', TEXT.replace('END:VCALENDAR', 'END:VCALENDER')],
  ['a repeated END line', TEXT.replace('END:VEVENT', 'END:VEVENT\r\nEND:VEVENT')],
  ['no END:VEVENT', TEXT.replace('END:VEVENT', '')],
  ['no VCALENDAR', EVENT],
  ['malformed lines', TEXT.replace(START, `X-MAP;TITLE="Gate 2\nNorth\n:\n;\n${START}`)],
  ['a blank line before a fold', TEXT.replace('final', 'fi\r\n\r\n nal')],
])('reads a file with %s', async (_, text) => {
  expect((await parseText(text)).events).toMatchObject([
    { title: 'final', start: '2027-03-06T09:00:00Z' },
  ])
})

it.each(['\r\n', '', '\r\n\uFEFF'])('reads calendars that are joined by %j', async separator => {
  const { events } = await parseText(TEXT.trim() + separator + TEXT.replace('final', 'replay'))

  expect(events.map(event => event.title)).toEqual(['final', 'replay'])
})

it('ends an event without END at the next BEGIN:VEVENT', async () => {
  const events = await parseEvents('BEGIN:VEVENT', START, 'SUMMARY:heat', EVENT)

  expect(events.map(event => event.title)).toEqual(['heat', 'final'])
})

it.each(['VALARM', 'VLOCATION', 'X-TICKET'])(
  'keeps the properties of %s out of its event',
  async name => {
    const nested = createComponentText(name, ['UID:inner', 'DESCRIPTION:Inner', 'DURATION:PT5M'])

    expect(await parseEvent(nested, START)).toMatchObject({ uid: '', description: null, end: null })
  },
)

it.each([
  ['delimiters', 'ALTREP="cid:a;b:c"'],
  ['a final equals sign', 'ALTREP="data:,YQ=="'],
])('finds the value after a quoted parameter with %s', async (_, parameter) => {
  expect((await parseEvent(START, `SUMMARY;${parameter}:"Cats": act 1`)).title).toBe(
    '"Cats": act 1',
  )
})

it('unfolds a value that is longer than a chunk', async () => {
  const event = await parseEvent(START, `DESCRIPTION:${'0123456789\r\n '.repeat(10_000)}`)

  expect(event.description).toBe('0123456789'.repeat(10_000))
})

it('keeps the unescaped line breaks of a description', async () => {
  const event = await parseEvent(
    'DESCRIPTION:Tickets',
    'at the gate or',
    'https://example.com',
    START,
  )

  expect(event.description).toBe('Tickets\nat the gate or\nhttps://example.com')
})
