type Comparator = (left: string, right: string) => number

const mergeStrings = (left: string[], right: string[], compare: Comparator): string[] => {
  const merged: string[] = []
  let rightIndex = 0
  for (const leftValue of left) {
    let rightValue = right[rightIndex]
    while (rightValue !== undefined && compare(leftValue, rightValue) > 0) {
      merged.push(rightValue)
      rightValue = right[++rightIndex]
    }
    merged.push(leftValue)
  }
  return merged.concat(right.slice(rightIndex))
}

/** Needs about one comparison per value of nearly sorted input, unlike Hermes' quicksort. */
export const mergeSort = (values: string[], compare: Comparator): string[] => {
  if (values.length < 2) return values
  const middle = Math.floor(values.length / 2)
  const left = mergeSort(values.slice(0, middle), compare)
  const right = mergeSort(values.slice(middle), compare)
  const isInOrder = compare(left[middle - 1] ?? '', right[0] ?? '') <= 0
  return isInOrder ? left.concat(right) : mergeStrings(left, right, compare)
}
