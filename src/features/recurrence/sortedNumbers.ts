/** Returns the first index below `length` that passes `isReached`, which all later ones must pass. */
export const findFirstIndex = (length: number, isReached: (index: number) => boolean): number => {
  let low = 0
  let high = length
  while (low < high) {
    const middle = Math.floor((low + high) / 2)
    if (isReached(middle)) high = middle
    else low = middle + 1
  }
  return low
}

/** Returns the number of elements of `sortedValues` that are less than `value`. */
export const findLowerBound = (sortedValues: number[], value: number): number =>
  value <= (sortedValues[0] ?? Infinity)
    ? 0
    : findFirstIndex(sortedValues.length, index => (sortedValues[index] ?? Infinity) >= value)

export const sortDistinctNumbers = (numbers: number[]): number[] =>
  [...new Set(numbers)].sort((left, right) => left - right)
