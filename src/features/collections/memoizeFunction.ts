import { getOrCreate } from './maps'

const MAX_CACHE_SIZE = 5000

/** Caches the results of a pure function. The cache is emptied when it is full. */
export const memoizeFunction = <Key, Value>(
  computeValue: (key: Key) => Value,
): ((key: Key) => Value) => {
  const cache = new Map<Key, Value>()
  return key => {
    const cachedValue = cache.get(key)
    if (cachedValue !== undefined) return cachedValue
    if (cache.size >= MAX_CACHE_SIZE) cache.clear()
    return getOrCreate(cache, key, computeValue)
  }
}
