import { mockLocaleAndClock } from '@test/support/mockLocaleAndClock'

import { LOCAL_FORMATTERS } from './localTimeFormat'

beforeAll(() => mockLocaleAndClock('en-US-u-ca-persian', new Date(2027, 0, 10)))

describe('LOCAL_FORMATTERS', () => {
  it('uses the 12-hour clock of the locale', () => {
    expect(LOCAL_FORMATTERS.time(Date.UTC(2027, 2, 6, 17, 5))).toMatch(/^5:05\sPM$/)
  })

  it('names the Gregorian month when the locale uses another calendar', () => {
    expect(LOCAL_FORMATTERS.month(Date.UTC(2027, 2, 1))).toBe('March 2027')
  })
})
