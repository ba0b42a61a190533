import { formatTitle } from './eventFormat'

describe('formatTitle', () => {
  it.each([
    ['Training', 'Training'],
    ['', 'No title'],
    [' ', 'No title'],
  ])('formats "%s" as "%s"', (title, expected) => {
    expect(formatTitle(title)).toBe(expected)
  })
})
