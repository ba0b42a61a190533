import { createFileEvent } from '@test/factories/events'
import { mockLocaleAndClock } from '@test/support/mockLocaleAndClock'

import { describeFrequency, describeRecurrence } from './describeRecurrence'

const EXTRA_DATE = { start: '2027-03-09T09:00:00Z', end: null }

const describeEvent = overrides => describeRecurrence(createFileEvent(overrides))

beforeAll(() => mockLocaleAndClock('en-GB', new Date(2027, 0, 10)))

describe('describeRecurrence', () => {
  it.each([
    ['WEEKLY', 'Weekly'],
    ['DAILY;INTERVAL=3', 'Every 3 days'],
    ['DAILY;COUNT=1', 'Daily, once'],
    ['WEEKLY;BYDAY=MO,TU,WE,TH,FR', 'Weekly on weekdays'],
    ['WEEKLY;BYDAY=1MO', 'Weekly on Monday'],
    ['WEEKLY;UNTIL=20270630T080000Z;BYDAY=MO,WE', 'Weekly on Monday and Wednesday, until 30 June'],
    ['WEEKLY;COUNT=4;UNTIL=20280630T080000Z', 'Weekly, 4 times or until 30 June 2028'],
    ['MONTHLY;BYDAY=-1FR', 'Monthly on the last Friday'],
    ['MONTHLY;BYDAY=1TU,3TU', 'Monthly on the first and third Tuesday'],
    ['MONTHLY;BYDAY=-2MO', 'Monthly on the second to last Monday'],
    ['MONTHLY;BYMONTHDAY=1,12,22,23', 'Monthly on the 1st, 12th, 22nd and 23rd'],
    ['MONTHLY;BYMONTHDAY=15,-1', 'Monthly on the 15th and last day'],
    ['MONTHLY;BYDAY=FR;BYMONTHDAY=13', 'Monthly on the 13th if it is Friday'],
    ['MONTHLY;COUNT=12;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-1', 'Monthly on the last weekday, 12 times'],
    ['MONTHLY;BYDAY=SA,SU;BYSETPOS=1', 'Monthly on the first weekend day'],
    ['MONTHLY;BYDAY=TU,TH;BYSETPOS=2', 'Monthly on the second Tuesday or Thursday'],
    [
      'MONTHLY;BYMONTHDAY=28,30;BYSETPOS=-1',
      'Monthly on the 28th and 30th, only the last of these each month',
    ],
    [
      'MONTHLY;COUNT=6;BYMONTHDAY=31;RSCALE=GREGORIAN;SKIP=BACKWARD',
      'Monthly on the 31st, or the nearest earlier day when a month is too short, 6 times',
    ],
    ['YEARLY;BYDAY=4TH;BYMONTH=11', 'Yearly on the fourth Thursday of November'],
    ['YEARLY;BYMONTH=3;BYMONTHDAY=6', 'Yearly on the 6th of March'],
    ['YEARLY;BYMONTHDAY=6', 'Yearly on the 6th of every month'],
    ['YEARLY;BYMONTH=3,9', 'Yearly in March and September'],
    ['YEARLY;BYYEARDAY=101', 'Yearly on the 101st day of the year'],
    ['YEARLY;BYDAY=MO;BYWEEKNO=20', 'Yearly on Monday in the 20th week of the year'],
    ['DAILY;BYHOUR=10,17', 'Daily at 10:00 and 17:00'],
    ['DAILY;BYHOUR=10,11;BYMINUTE=0,20,40', 'Daily at 6 times from 10:00 to 11:40'],
    ['HOURLY;BYMINUTE=15', 'Hourly at minute 15'],
    ['MINUTELY;INTERVAL=20;BYHOUR=11,12', 'Every 20 minutes during hours 11 and 12'],
  ])('describes FREQ=%s', (rule, expected) => {
    expect(describeEvent({ rrule: `FREQ=${rule}` })).toBe(expected)
  })

  it('names the day of UNTIL in the zone of the event', () => {
    const event = { rrule: 'FREQ=DAILY;UNTIL=20270701T035959Z', timeZone: 'America/New_York' }

    expect(describeEvent(event)).toBe('Daily, until 30 June')
  })

  it('names the previous day when UNTIL is before the time of the event', () => {
    expect(describeEvent({ rrule: 'FREQ=DAILY;UNTIL=20270630T235959Z' })).toBe(
      'Daily, until 30 June',
    )
  })

  it('counts extra dates beside a rule', () => {
    expect(describeEvent({ rrule: 'FREQ=WEEKLY', rDates: [EXTRA_DATE] })).toBe(
      'Weekly, plus 1 extra date',
    )
  })

  it('counts the dates of a series without a rule, apart from its start', () => {
    const rDates = [{ start: '2027-03-06T09:00:00Z', end: null }, EXTRA_DATE]

    expect(describeEvent({ rDates })).toBe('Repeats on 1 more date')
  })

  it('returns null for a single event', () => {
    expect(describeEvent({})).toBeNull()
  })
})

describe('describeFrequency', () => {
  it('names only the frequency and interval', () => {
    expect(describeFrequency('FREQ=WEEKLY;INTERVAL=2;COUNT=4;BYDAY=MO')).toBe('Every 2 weeks')
  })
})
