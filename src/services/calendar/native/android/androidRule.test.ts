import { createSnapshot } from '@test/factories/events'

import { buildAndroidRule, readAndroidRule } from './androidRule'

describe('buildAndroidRule', () => {
  it.each([
    'FREQ=DAILY;BYMONTH=3',
    'FREQ=WEEKLY;INTERVAL=2;BYDAY=SA,SU;WKST=SU',
    'FREQ=MONTHLY;BYDAY=SA;BYMONTHDAY=6',
  ])('passes %s through', rrule => {
    expect(buildAndroidRule(createSnapshot({ rrule }))).toBe(rrule)
  })

  it('removes time parts that repeat the start', () => {
    expect(buildAndroidRule(createSnapshot({ rrule: 'FREQ=DAILY;BYHOUR=9;BYMINUTE=0' }))).toBe(
      'FREQ=DAILY',
    )
  })

  it.each([
    'FREQ=YEARLY;BYDAY=SA;BYWEEKNO=9',
    'FREQ=YEARLY;BYYEARDAY=65',
    'FREQ=YEARLY;BYDAY=10SA',
    'FREQ=YEARLY;BYMONTHDAY=6',
    'FREQ=YEARLY;BYDAY=SA;BYMONTH=3,4;BYSETPOS=1',
    'FREQ=WEEKLY;BYDAY=FR,SA;BYSETPOS=2',
    'FREQ=MONTHLY;BYMONTHDAY=6,7;BYSETPOS=1',
    'FREQ=MONTHLY;BYDAY=SA;BYMONTHDAY=-26',
    'FREQ=DAILY;COUNT=9999999999',
  ])('refuses %s', rrule => {
    expect(buildAndroidRule(createSnapshot({ rrule }))).toBeNull()
  })

  it('refuses a yearly start day that one of its months lacks', () => {
    const snapshot = createSnapshot({
      start: '2027-03-31T09:00:00Z',
      rrule: 'FREQ=YEARLY;BYMONTH=3,4',
    })

    expect(buildAndroidRule(snapshot)).toBeNull()
  })
})

describe('readAndroidRule', () => {
  it("accepts a sync adapter's spelling of the written rule", () => {
    const known = createSnapshot({ rrule: 'FREQ=WEEKLY;COUNT=5;BYDAY=SA' })
    const event = { rrule: 'FREQ=WEEKLY;WKST=SU;BYDAY=SA;INTERVAL=1;COUNT=5', allDay: false }

    expect(readAndroidRule(event, known)).toBe(known.rrule)
  })
})
