import { createEventText } from '@test/factories/calendarText'
import { listOccurrenceStarts, parseEvents } from '@test/support/parseCalendarText'

import { WARNINGS } from '../messages'

// A time is `MMDDTHH` in 2027. Inputs are in London, whose summer time starts on 28 March, and
// results are in UTC.
const formatValue = time => `;TZID=Europe/London:2027${time}0000`
const listTimes = (...events) =>
  listOccurrenceStarts(...events).map(start => start.slice(5, 13).replace('-', ''))

/** Starts on Monday 1 March at 9:00. */
const createMaster = (rule, ...lines) =>
  createEventText(
    ...lines,
    'UID:class',
    'SUMMARY:Class',
    `DTSTART${formatValue('0301T09')}`,
    `RRULE:${rule}`,
  )

const createOverride = (originalTime, time, ...lines) =>
  createEventText(
    ...lines,
    'UID:class',
    `RECURRENCE-ID${formatValue(originalTime)}`,
    `DTSTART${formatValue(time)}`,
  )

const createRangeOverride = (...parameters) =>
  createOverride(...parameters).replace('RECURRENCE-ID', 'RECURRENCE-ID;RANGE=THISANDFUTURE')

const MASTER = createMaster('FREQ=WEEKLY;BYDAY=MO;COUNT=4')

describe('an override', () => {
  it('replaces its occurrence, also when it precedes the master', async () => {
    const events = await parseEvents(createOverride('0308T09', '0309T11'), MASTER)

    expect(listTimes(...events)).toEqual(['0301T09', '0309T11', '0315T09', '0322T09'])
  })

  it.each([
    ':20270308T090000Z',
    ':20270308T090000',
    ';VALUE=DATE:20270308',
    ';TZID=Asia/Tokyo:20270308T180000',
  ])('has RECURRENCE-ID%s normalised to the start of its master', async value => {
    const events = await parseEvents(
      MASTER,
      createEventText('UID:class', `RECURRENCE-ID${value}`, 'DTSTART:20270309'),
    )

    expect(events).toMatchObject([
      { exDates: ['2027-03-08T09:00:00Z'] },
      { recurrenceId: '2027-03-08T09:00:00Z' },
    ])
  })

  it('is a single event without a master, even with a copied rule', async () => {
    const events = await parseEvents(createOverride('0308T09', '0309T11', 'RRULE:FREQ=WEEKLY'))

    expect(events).toMatchObject([{ recurrenceId: '2027-03-08T09:00:00Z', rrule: null }])
  })

  it('is superseded by one with a higher SEQUENCE', async () => {
    const events = await parseEvents(
      createOverride('0308T09', '0310T11', 'SEQUENCE:2'),
      createOverride('0308T09', '0309T11'),
    )

    expect(listTimes(...events)).toEqual(['0310T11'])
  })

  it('replaces a master that does not repeat', async () => {
    const events = await parseEvents(createMaster(''), createOverride('0301T09', '0302T09'))

    expect(listTimes(...events)).toEqual(['0302T09'])
  })

  it('applies to the series that has its occurrence when two share the UID', async () => {
    const tuesdayMaster = createMaster('FREQ=WEEKLY', `DTSTART${formatValue('0302T09')}`)

    const events = await parseEvents(MASTER, tuesdayMaster, createOverride('0309T09', '0310T09'))

    expect(events.map(event => event.exDates)).toEqual([[], ['2027-03-09T09:00:00Z'], []])
  })

  it('is cancelled with its master', async () => {
    const events = await parseEvents(
      createMaster('FREQ=WEEKLY', 'STATUS:CANCELLED'),
      createOverride('0308T09', '0309T11'),
    )

    expect(events.map(event => event.status)).toEqual(['cancelled', 'cancelled'])
  })

  it('takes its title and time from the master when it only cancels a date', async () => {
    const cancellation = createEventText('UID:class', 'RECURRENCE-ID:20270308', 'STATUS:CANCELLED')

    const [, override] = await parseEvents(MASTER, cancellation)

    expect(override).toMatchObject({ title: 'Class', start: '2027-03-08T09:00:00Z', allDay: false })
  })
})

describe('RANGE=THISANDFUTURE', () => {
  it('splits the series into two rules', async () => {
    expect(await parseEvents(MASTER, createRangeOverride('0315T09', '0316T11'))).toMatchObject([
      { recurrenceId: null, rrule: 'FREQ=WEEKLY;UNTIL=20270308T090000Z;BYDAY=MO' },
      { recurrenceId: '2027-03-15T09:00:00Z', rrule: 'FREQ=WEEKLY;UNTIL=20270323T110000Z' },
    ])
  })

  it('moves later exclusions with the series', async () => {
    const events = await parseEvents(
      MASTER,
      createRangeOverride('0308T09', '0308T11'),
      createOverride('0315T09', '0317T15'),
    )

    expect(listTimes(...events)).toEqual(['0301T09', '0308T11', '0317T15', '0322T11'])
  })

  it('ends each range at the next', async () => {
    const events = await parseEvents(
      MASTER,
      createRangeOverride('0315T09', '0315T14'),
      createRangeOverride('0308T09', '0308T11'),
    )

    expect(listTimes(...events)).toEqual(['0301T09', '0308T11', '0315T14', '0322T14'])
  })

  it('lists the dates when no rule expresses the moved series', async () => {
    const events = await parseEvents(
      createMaster('FREQ=MONTHLY;BYDAY=1MO;COUNT=4'),
      createRangeOverride('0405T09', '0406T09'),
    )

    expect(listTimes(...events)).toEqual(['0301T09', '0406T08', '0504T08', '0608T08'])
  })

  it('follows the zone of the master when its start is in UTC', async () => {
    const override = createRangeOverride('0322T09', '0322T11', 'DTSTART:20270322T110000Z')

    const [, continuation] = await parseEvents(createMaster('FREQ=WEEKLY;COUNT=5'), override)

    expect(listTimes(continuation)).toEqual(['0322T11', '0329T10'])
  })

  it('uses its own rule when it has one', async () => {
    const events = await parseEvents(
      MASTER,
      createRangeOverride('0308T09', '0308T11', 'RRULE:FREQ=DAILY;COUNT=2'),
    )

    expect(listTimes(...events)).toEqual(['0301T09', '0308T11', '0309T11'])
  })

  it('cancels the rest of the series', async () => {
    const events = await parseEvents(
      MASTER,
      createRangeOverride('0315T09', '0315T09', 'STATUS:CANCELLED'),
    )

    expect(listTimes(...events)).toEqual(['0301T09', '0308T09'])
  })

  it('replaces the master when it starts at the first occurrence', async () => {
    const events = await parseEvents(MASTER, createRangeOverride('0301T09', '0301T11'))

    expect(events).toMatchObject([{ recurrenceId: null, start: '2027-03-01T11:00:00Z' }])
  })

  it('has a warning when the file lacks the series', async () => {
    const [event] = await parseEvents(createRangeOverride('0308T09', '0308T11'))

    expect(event.warnings).toEqual([WARNINGS.rangeWithoutSeries])
  })
})
