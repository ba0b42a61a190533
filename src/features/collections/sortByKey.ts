import { groupByKey } from './maps'

/** A stable sort. A typed array sorts the keys natively, without a call for each comparison. */
export const sortByKey = <Item>(items: readonly Item[], getKey: (item: Item) => number): Item[] => {
  const itemsByKey = groupByKey(items, getKey)
  const sortedKeys = Array.from(Float64Array.from(itemsByKey.keys()).sort())
  return sortedKeys.flatMap(key => itemsByKey.get(key) ?? [])
}
