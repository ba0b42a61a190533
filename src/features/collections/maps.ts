/** Returns the value of `key`, after storing the result of `createValue` if there is none. */
export const getOrCreate = <Key, Value>(
  map: Map<Key, Value>,
  key: Key,
  createValue: (key: Key) => Value,
): Value => {
  let value = map.get(key)
  if (value === undefined) {
    value = createValue(key)
    map.set(key, value)
  }
  return value
}

export const addToGroup = <Key, Item>(groups: Map<Key, Item[]>, key: Key, item: Item): void => {
  const group = groups.get(key)
  if (group) group.push(item)
  else groups.set(key, [item])
}

/** `Map.groupBy`, which Hermes lacks. */
export const groupByKey = <Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> => {
  const groups = new Map<Key, Item[]>()
  for (const item of items) addToGroup(groups, getKey(item), item)
  return groups
}
