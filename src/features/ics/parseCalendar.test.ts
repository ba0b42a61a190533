import { AbortError, createTimeSlicer } from '@/features/scheduling/timeSlicer'
import { MAX_EVENT_COUNT } from '@/types/FileError'
import {
  createCalendarText,
  createComponentText,
  createEventText,
} from '@test/factories/calendarText'
import { parseText } from '@test/support/parseCalendarText'

import { DROP_REASONS } from './messages'
import { parseCalendar } from './parseCalendar'

const START = 'DTSTART:20270306T090000Z'

const createFileText = (eventCount, ...lines) =>
  createCalendarText(
    ...Array.from({ length: eventCount }, (_, index) =>
      createEventText(`UID:${index}`, START, ...lines),
    ),
  )

it.each([
  ['empty', 'no text', ''],
  ['empty', 'only whitespace', ' \r\n'],
  ['notCalendar', 'prose', 'Shopping list: milk'],
  ['notCalendar', 'a web page', '<!doctype html>\n<p>Please sign in</p>'],
  ['notCalendar', 'a contact card', createComponentText('VCARD', ['FN:Team coach'])],
  ['noEvents', 'an empty calendar', createCalendarText()],
  ['noEvents', 'only a task', createCalendarText(createComponentText('VTODO', [START]))],
  ['truncated', 'a cut before the first event', 'BEGIN:VCALENDAR\r\nVERS'],
  ['truncated', 'a cut inside an event', createFileText(2).slice(0, -35)],
  ['truncated', 'a cut between events', createFileText(2).replace('END:VCALENDAR', '')],
  ['tooManyEvents', 'one event too many', createFileText(MAX_EVENT_COUNT + 1)],
  [
    'tooManyDates',
    'too many dates in one event',
    createFileText(1, `RDATE:${'20270306,'.repeat(5001)}`),
  ],
  [
    'tooManyDates',
    'too many expanded dates',
    createFileText(251, 'RRULE:FREQ=DAILY', 'RRULE:FREQ=HOURLY'),
  ],
])('rejects with %s for %s', async (code, _, text) => {
  await expect(parseText(text)).rejects.toMatchObject({ name: 'FileError', code })
})

it('accepts MAX_EVENT_COUNT events', async () => {
  expect((await parseText(createFileText(MAX_EVENT_COUNT))).events).toHaveLength(MAX_EVENT_COUNT)
})

it.each([
  ['no DTSTART', [], DROP_REASONS.missingStart],
  ['a malformed DTSTART', ['DTSTART:tomorrow'], DROP_REASONS.invalidStart],
  ['a malformed RECURRENCE-ID', [START, 'RECURRENCE-ID:7'], DROP_REASONS.invalidRecurrenceId],
])('resolves with the reason when the only event has %s', async (_, lines, reason) => {
  const calendar = await parseText(createCalendarText(createEventText('SUMMARY:Final', ...lines)))

  expect(calendar).toMatchObject({ events: [], droppedEvents: [{ title: 'Final', reason }] })
})

it('keeps the other events when one is dropped', async () => {
  const calendar = await parseText(createCalendarText(createEventText(), createEventText(START)))

  expect(calendar.events).toHaveLength(1)
})

it.each(['NAME', 'X-WR-CALNAME'])('reads the calendar name from %s', async name => {
  const calendar = await parseText(
    createCalendarText(`${name}:Fixtures\\, U12`, createEventText(START)),
  )

  expect(calendar.name).toBe('Fixtures, U12')
})

it.each([
  ['Caf\uFFFD', true],
  ['Café', false],
])('sets hasUndecodableText for %s to %s', async (title, expected) => {
  expect((await parseText(createFileText(1, `SUMMARY:${title}`))).hasUndecodableText).toBe(expected)
})

it('reports a growing event count between time slices', async () => {
  const eventCounts = []
  const slicer = { isExpired: () => true, yieldControl: async () => {} }

  await parseCalendar(createFileText(2000), {
    slicer,
    onProgress: count => eventCounts.push(count),
  })

  expect(eventCounts[0]).toBeLessThan(2000)
  expect(eventCounts.at(-1)).toBe(2000)
})

it('stops at the next time slice after an abort', async () => {
  const controller = new AbortController()
  const slicer = { ...createTimeSlicer(controller.signal), isExpired: () => true }

  const result = parseCalendar(createFileText(3), { slicer, onProgress: () => controller.abort() })

  await expect(result).rejects.toBeInstanceOf(AbortError)
})
