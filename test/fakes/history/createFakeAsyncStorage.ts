/** SQLite's limit on the variables of one statement, before version 3.32. */
const MAX_KEY_COUNT = 999

/** The AsyncStorage methods that the history store uses, on the map `values`. */
export const createFakeAsyncStorage = (failures = { reads: false, writes: false }) => {
  const values = new Map<string, string>()

  const checkAccess = (access: 'reads' | 'writes', keyCount = 0) => {
    if (keyCount > MAX_KEY_COUNT) throw new Error(`keyCount ${keyCount} exceeds ${MAX_KEY_COUNT}`)
    if (failures[access]) throw new Error(`Storage ${access} are set to fail`)
  }

  return {
    values,
    getAllKeys: async () => {
      checkAccess('reads')
      return [...values.keys()]
    },
    getMany: async (keys: string[]) => {
      checkAccess('reads', keys.length)
      // As the library builds its result.
      const entries = {}
      for (const key of keys) entries[key] = values.get(key) ?? null
      return entries
    },
    setMany: async (entries: Record<string, string>) => {
      const keys = Object.keys(entries)
      checkAccess('writes', keys.length)
      for (const key of keys) values.set(key, entries[key])
    },
    removeMany: async (keys: string[]) => {
      checkAccess('writes', keys.length)
      for (const key of keys) values.delete(key)
    },
  }
}
