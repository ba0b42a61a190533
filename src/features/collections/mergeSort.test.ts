import fc from 'fast-check'

import { mergeSort } from './mergeSort'

const compareLengths = (left, right) => left.length - right.length

it('equals the built-in stable sort', () => {
  fc.assert(
    fc.property(fc.array(fc.string(), { maxLength: 50 }), values => {
      expect(mergeSort(values, compareLengths)).toEqual([...values].sort(compareLengths))
    }),
    { seed: 6 },
  )
})

it('compares each pair of neighbours once when the values are sorted', () => {
  const values = Array.from({ length: 100 }, (_, length) => 'a'.repeat(length))
  const compare = jest.fn(compareLengths)

  mergeSort(values, compare)

  expect(compare).toHaveBeenCalledTimes(99)
})
