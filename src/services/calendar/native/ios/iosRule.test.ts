import { createSnapshot } from '@test/factories/events'

import { buildIosRule, readIosRule } from './iosRule'

describe('buildIosRule', () => {
  it.each([
    [
      'FREQ=MONTHLY;BYDAY=1SA,-1SU',
      {
        daysOfWeek: [
          { dayOfTheWeek: 7, weekNumber: 1 },
          { dayOfTheWeek: 1, weekNumber: -1 },
        ],
      },
    ],
    ['FREQ=YEARLY;BYDAY=SA;BYWEEKNO=9', { weeksOfTheYear: [9] }],
    ['FREQ=YEARLY;BYYEARDAY=65', { daysOfTheYear: [65] }],
    [
      'FREQ=YEARLY;BYMONTH=3;BYMONTHDAY=6,7',
      { frequency: 'monthly', interval: 12, daysOfTheMonth: [6, 7] },
    ],
    ['FREQ=MONTHLY;BYDAY=1SA;BYMONTH=3', { frequency: 'yearly', monthsOfTheYear: [3] }],
  ])('passes the lists of %s', (rrule, expectedLists) => {
    expect(buildIosRule(createSnapshot({ rrule }))).toMatchObject(expectedLists)
  })

  it.each([
    'FREQ=WEEKLY;BYDAY=SA,SU;WKST=SU',
    'FREQ=WEEKLY;INTERVAL=2;WKST=SU',
    'FREQ=WEEKLY;INTERVAL=2;BYDAY=MO,SA;WKST=SU',
    'FREQ=WEEKLY;INTERVAL=2;BYDAY=SA,SU;WKST=FR',
  ])('accepts %s, where WKST has no effect', rrule => {
    expect(buildIosRule(createSnapshot({ rrule }))).toMatchObject({ frequency: 'weekly' })
  })

  it.each([
    'FREQ=WEEKLY;INTERVAL=2;BYDAY=SA,SU;WKST=SU',
    'FREQ=YEARLY;BYDAY=SA;BYWEEKNO=9;WKST=SU',
    'FREQ=DAILY;INTERVAL=2;BYDAY=SA',
    'FREQ=WEEKLY;BYMONTH=3',
    'FREQ=MONTHLY;INTERVAL=2;BYMONTH=3,4',
    'FREQ=YEARLY;BYMONTHDAY=6',
    'FREQ=YEARLY;BYMONTH=3,4;BYMONTHDAY=6,7',
  ])('refuses %s', rrule => {
    expect(buildIosRule(createSnapshot({ rrule }))).toBeNull()
  })
})

describe('readIosRule', () => {
  const readStoredRule = (knownRule, storedRule) => {
    const recurrenceRule = buildIosRule(createSnapshot({ rrule: storedRule }))
    const event = { recurrence: recurrenceRule.frequency, recurrenceRule }
    return readIosRule(event, createSnapshot({ rrule: knownRule }), 0)
  }

  it.each([
    ['FREQ=WEEKLY;BYDAY=SA', 'FREQ=WEEKLY;BYDAY=SA,SU'],
    ['FREQ=MONTHLY;BYDAY=1SA', 'FREQ=MONTHLY;BYMONTHDAY=6'],
  ])('reports an edit from %s to %s', (knownRule, storedRule) => {
    expect(readStoredRule(knownRule, storedRule)).toBe(storedRule)
  })

  it.each([
    ['FREQ=WEEKLY', 'FREQ=WEEKLY;BYDAY=SA'],
    ['FREQ=MONTHLY;BYDAY=1SA', 'FREQ=MONTHLY;BYDAY=SA;BYSETPOS=1'],
  ])('keeps %s when a server restates it as %s', (knownRule, storedRule) => {
    expect(readStoredRule(knownRule, storedRule)).toBe(knownRule)
  })
})
