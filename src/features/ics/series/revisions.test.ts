import { createCalendarText, createEventText } from '@test/factories/calendarText'
import { parseEvents, parseText } from '@test/support/parseCalendarText'

import { DROP_REASONS, WARNINGS } from '../messages'

const createRevision = (day, ...lines) =>
  createEventText(...lines, 'UID:show', 'SUMMARY:Show', `DTSTART:202703${day}`)

const parseDays = async (...lines) =>
  (await parseEvents(...lines)).map(event => event.start.slice(-2))

describe('a repeated UID', () => {
  it('keeps the highest SEQUENCE', async () => {
    expect(
      await parseDays(createRevision('01', 'SEQUENCE:10'), createRevision('02', 'SEQUENCE:9')),
    ).toEqual(['01'])
  })

  it('keeps the latest DTSTAMP for the same title and start', async () => {
    const events = await parseEvents(
      createRevision('01', 'DTSTAMP:20270102T000000Z', 'LOCATION:Hall B'),
      createRevision('01', 'DTSTAMP:20270101T000000Z', 'LOCATION:Hall A'),
    )

    expect(events).toMatchObject([{ location: 'Hall B' }])
  })

  it('collapses identical repeats', async () => {
    expect(await parseDays(createRevision('01'), createRevision('01'))).toEqual(['01'])
  })

  it('keeps events on different dates', async () => {
    expect(await parseDays(createRevision('01'), createRevision('02'))).toEqual(['01', '02'])
  })

  it('keeps simultaneous events in different rooms', async () => {
    expect(
      await parseDays(createRevision('01', 'LOCATION:A'), createRevision('01', 'LOCATION:B')),
    ).toHaveLength(2)
  })

  it('keeps unrelated events when one of them has a higher SEQUENCE', async () => {
    const days = await parseDays(
      createRevision('01'),
      createRevision('02'),
      createRevision('03', 'SEQUENCE:1'),
    )

    expect(days).toEqual(['01', '02', '03'])
  })

  it('lists a superseded revision that has another title and date', async () => {
    const text = createCalendarText(
      createRevision('01', 'SUMMARY:Rehearsal'),
      createRevision('02', 'SEQUENCE:1'),
    )

    expect((await parseText(text)).droppedEvents).toEqual([
      { title: 'Rehearsal', reason: DROP_REASONS.superseded },
    ])
  })
})

it('collapses only the identical events without a UID', async () => {
  const eventTexts = ['A', 'B', 'A'].map(room =>
    createEventText('DTSTART:20270301', `LOCATION:${room}`),
  )

  expect(await parseEvents(...eventTexts)).toMatchObject([{ location: 'A' }, { location: 'B' }])
})

describe('cancellation', () => {
  const UNDATED_EVENT = createEventText('UID:show', 'SEQUENCE:1', 'DTSTAMP:20270105T080000Z')

  it.each([
    ['STATUS:CANCELLED', [createRevision('01', 'STATUS:cancelled')]],
    ['METHOD:CANCEL', ['METHOD:CANCEL', createRevision('01')]],
    ['METHOD:CANCEL after the event', [createRevision('01'), 'METHOD:CANCEL']],
    ['a cancelled copy', [createRevision('01'), createRevision('01', 'STATUS:CANCELLED')]],
  ])('is read from %s', async (_, lines) => {
    expect(await parseEvents(...lines)).toMatchObject([{ status: 'cancelled' }])
  })

  it('is kept without DTSTART, so that its UID can be matched', async () => {
    expect(await parseEvents('METHOD:CANCEL', UNDATED_EVENT)).toMatchObject([
      { uid: 'show', status: 'cancelled', warnings: [WARNINGS.undatedCancellation] },
    ])
  })

  it.each([
    [1, 'cancelled'],
    [2, 'confirmed'],
  ])(
    'with SEQUENCE:1 leaves an event of the same file with SEQUENCE:%i %s',
    async (sequence, status) => {
      const invitation = createCalendarText(createRevision('01', `SEQUENCE:${sequence}`))

      const { events } = await parseText(
        invitation + createCalendarText('METHOD:CANCEL', UNDATED_EVENT),
      )

      expect(events).toMatchObject([{ title: 'Show', start: '2027-03-01', status }])
    },
  )
})
