import { createSnapshot } from '@test/factories/events'

import { buildIosRule } from './iosRule'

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
    'FREQ=MONTHLY;BYMONTH=3,4',
    'FREQ=YEARLY;BYMONTHDAY=6',
    'FREQ=YEARLY;BYMONTH=3;BYMONTHDAY=6,7',
  ])('refuses %s', rrule => {
    expect(buildIosRule(createSnapshot({ rrule }))).toBeNull()
  })
})
