import fc from 'fast-check'

import { convertToPlainRule } from './convertToPlainRule'
import { expandRule } from './expandRule'
import { formatRecurrenceRule, parseRecurrenceRule } from './recurrenceRule'
import { normalizeSkip } from './ruleSkip'

describe('convertToPlainRule', () => {
  it.each([
    ['MONTHLY;BYMONTHDAY=15,31;SKIP=BACKWARD', 'MONTHLY;BYMONTHDAY=-1,15'],
    ['MONTHLY;BYMONTHDAY=30;SKIP=BACKWARD', 'MONTHLY;BYMONTHDAY=28,29,30;BYSETPOS=-1'],
    ['YEARLY;BYMONTH=2;BYMONTHDAY=29;SKIP=BACKWARD', 'MONTHLY;INTERVAL=12;BYMONTHDAY=-1'],
    ['YEARLY;BYMONTH=2;BYMONTHDAY=29;SKIP=FORWARD', 'YEARLY;BYYEARDAY=60'],
  ])('converts FREQ=%s', (rule, expected) => {
    const parts = convertToPlainRule(parseRecurrenceRule(`FREQ=${rule}`))

    expect(formatRecurrenceRule(parts)).toBe(`FREQ=${expected}`)
  })

  it.each([
    'MONTHLY;INTERVAL=2;BYMONTHDAY=31;SKIP=FORWARD',
    'MONTHLY;BYMONTHDAY=15,30;SKIP=BACKWARD',
    'MONTHLY;BYMONTHDAY=31;BYDAY=FR;SKIP=BACKWARD',
  ])('returns null for FREQ=%s', rule => {
    expect(convertToPlainRule(parseRecurrenceRule(`FREQ=${rule}`))).toBeNull()
  })

  it('keeps the instances of generated rules', () => {
    const ruleArbitrary = fc
      .tuple(
        fc.constantFrom('FREQ=MONTHLY', 'FREQ=YEARLY'),
        fc.constantFrom('INTERVAL=1', 'INTERVAL=5'),
        fc.constantFrom('SKIP=BACKWARD', 'SKIP=FORWARD'),
        fc.constantFrom('', 'BYHOUR=9,17'),
        fc.subarray([1, 2, 4, 12], { maxLength: 2 }).map(months => `BYMONTH=${months}`),
        fc
          .subarray([1, 28, 29, 30, 31], { minLength: 1, maxLength: 2 })
          .map(days => `BYMONTHDAY=${days}`),
      )
      .map(segments => segments.join(';'))
    const listInstances = (parts, start) => expandRule(parts, start, { to: Infinity, limit: 40 })

    const property = fc.property(ruleArbitrary, rule => {
      const parts = normalizeSkip(parseRecurrenceRule(rule), 0)
      const expected = listInstances(parts, 0)
      const plainParts = convertToPlainRule(parts)
      fc.pre(plainParts !== null)

      expect(listInstances(plainParts, expected[0])).toEqual(expected)
    })
    fc.assert(property, { seed: 7529, numRuns: 300 })
  })
})
