import { describeAlarm } from './alarmFormat'

describe('describeAlarm', () => {
  it.each([
    [0, 'At start time'],
    [15, '15 min before'],
    [90, '1 hour 30 min before'],
    [2880, '2 days before'],
    [10_080, '1 week before'],
    [-540, '9 hours after the start'],
  ])('describes minutesBefore %i as "%s"', (minutesBefore, expected) => {
    expect(describeAlarm(minutesBefore)).toBe(expected)
  })
})
