import fc from 'fast-check'

import { createTimeSlicer } from '@/features/scheduling/timeSlicer'
import { FileError } from '@/types/FileError'
import {
  createCalendarText,
  createComponentText,
  createEventText,
} from '@test/factories/calendarText'
import { createTimeZoneText } from '@test/factories/timeZoneText'
import { listOccurrenceStarts, parseText } from '@test/support/parseCalendarText'

import { decodeCalendarFile } from './decodeCalendarFile'

const EVENT_PROPERTIES = [
  [
    'UID:choir',
    'SUMMARY;LANGUAGE=de:Chorprobe für 合唱 🎵',
    'DTSTART;TZID="Office: East":20270302T180000',
    'DURATION:PT90M',
    'RRULE:FREQ=WEEKLY;BYDAY=TU;COUNT=12',
    'EXDATE;VALUE=DATE:20270309,20270316',
    'RDATE;VALUE=PERIOD:20270320T150000Z/PT3H',
    'DESCRIPTION:<b>Bring</b> scores\\, water\\nand a pencil \\\\n',
    'ATTENDEE;CN="Tenor; first":mailto:tenor@example.com',
    createComponentText('VALARM', ['TRIGGER:-PT15M']),
    createComponentText('VALARM', ['TRIGGER;RELATED=END:-P1D']),
  ],
  ['UID:choir', 'RECURRENCE-ID:20270323T220000Z', 'DTSTART;TZID=Asia/Tokyo:20270325T090000'],
  ['UID:choir', 'RECURRENCE-ID;RANGE=THISANDFUTURE:20270406T220000Z', 'DTSTART:20270407T230000Z'],
  ['UID:trip', 'SEQUENCE:2', 'DTSTART;VALUE=DATE:20270501', 'RRULE:FREQ=YEARLY;UNTIL=20300501'],
]

const createText = eventProperties =>
  createCalendarText(
    ...eventProperties.map(properties => createEventText(...properties)),
    createTimeZoneText('Office: East'),
  )

const TEXT = createText(EVENT_PROPERTIES)
const LINES = TEXT.split('\r\n')
const ISO_DATE = /^\d{4}-\d\d-\d\d(T\d\d:\d\d:\d\dZ)?$/

const foldLine = (line, width, fold) =>
  Buffer.from(line)
    .toString('latin1')
    .replace(new RegExp(`[^]{${width}}(?=[^])`, 'g'), `$&${fold}`)

const expectSameResult = async (arbitrary, createVariant) => {
  const expected = await parseText(TEXT)
  expect(expected.events).toHaveLength(EVENT_PROPERTIES.length)
  await fc.assert(
    fc.asyncProperty(arbitrary, async value => {
      expect(await parseText(await createVariant(value))).toEqual(expected)
    }),
    { seed: 5545, numRuns: 50 },
  )
}

it('gives the same result after folding at any byte width', async () => {
  const folding = fc.tuple(
    fc.integer({ min: 1, max: 75 }),
    fc.constantFrom('\r\n ', '\r\n\t', '\n '),
  )

  await expectSameResult(folding, ([width, fold]) => {
    const bytes = Buffer.from(LINES.map(line => foldLine(line, width, fold)).join('\r\n'), 'latin1')
    return decodeCalendarFile(new Uint8Array(bytes), createTimeSlicer())
  })
})

it('gives the same result for any mix of line endings and blank lines', async () => {
  const lineEndings = fc.array(fc.constantFrom('\r\n', '\n', '\r', '\r\r\n', '\n\n'), {
    minLength: 1,
  })

  await expectSameResult(lineEndings, endings =>
    LINES.map((line, index) => line + endings[index % endings.length]).join(''),
  )
})

it('gives the same result for any order of properties', async () => {
  const permutations = EVENT_PROPERTIES.map(properties =>
    fc.shuffledSubarray(properties, { minLength: properties.length }),
  )

  await expectSameResult(fc.tuple(...permutations), createText)
})

it('rejects every prefix that ends before the last line', async () => {
  const lengths = fc.integer({ min: 'BEGIN:VCALENDAR'.length, max: TEXT.indexOf('END:VCALENDAR') })

  await fc.assert(
    fc.asyncProperty(lengths, async length => {
      await expect(parseText(TEXT.slice(0, length))).rejects.toMatchObject({ code: 'truncated' })
    }),
    { seed: 5545 },
  )
})

it('gives well-formed events or a FileError for mutated input', async () => {
  const mutation = fc.record({
    index: fc.noBias(fc.nat(TEXT.length)),
    deletedLength: fc.constantFrom(0, 1, 1, 2, 30),
    insertion: fc.oneof(
      fc.constantFrom(...'0189:;=",/\\-\n\0', '999999999', '__proto__'),
      fc.constantFrom(...LINES.map(line => `\n${line}\n`)),
    ),
  })
  const applyMutation = (text, { index, deletedLength, insertion }) =>
    text.slice(0, index) + insertion + text.slice(index + deletedLength)
  const ignoreFileError = error => {
    if (error instanceof FileError) return { events: [] }
    throw error
  }

  await fc.assert(
    fc.asyncProperty(fc.array(mutation, { minLength: 1 }), async mutations => {
      const { events } = await parseText(mutations.reduce(applyMutation, TEXT)).catch(
        ignoreFileError,
      )

      expect(listOccurrenceStarts(...events).filter(start => !ISO_DATE.test(start))).toEqual([])
      expect(events.filter(({ start, end }) => end !== null && end < start)).toEqual([])
    }),
    { seed: 5545, numRuns: 400 },
  )
})
