import { formatCount, formatList } from './countFormat'

describe('formatCount', () => {
  it.each([
    [0, '0 events'],
    [1, '1 event'],
    [5000, '5,000 events'],
  ])('formats %i as "%s"', (count, expected) => {
    expect(formatCount(count, 'event')).toBe(expected)
  })

  it('uses an irregular plural', () => {
    expect(formatCount(2, 'entry', 'entries')).toBe('2 entries')
  })
})

describe('formatList', () => {
  it.each([
    [[], ''],
    [['title'], 'title'],
    [['title', 'time'], 'title and time'],
    [['title', 'time', 'notes'], 'title, time and notes'],
  ])('formats %j as "%s"', (items, expected) => {
    expect(formatList(items)).toBe(expected)
  })
})
