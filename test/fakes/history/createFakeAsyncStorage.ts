/** The AsyncStorage methods that the history store uses, on the map `values`. */
export const createFakeAsyncStorage = (failures = { reads: false, writes: false }) => {
  const values = new Map<string, string>()

  const checkAccess = (access: 'reads' | 'writes') => {
    if (failures[access]) throw new Error(`Storage ${access} are set to fail`)
  }

  return {
    values,
    getAllKeys: async () => {
      checkAccess('reads')
      return [...values.keys()]
    },
    getMany: async (keys: string[]) => {
      checkAccess('reads')
      return Object.fromEntries(keys.map(key => [key, values.get(key) ?? null]))
    },
    setMany: async (entries: Record<string, string>) => {
      checkAccess('writes')
      for (const [key, value] of Object.entries(entries)) values.set(key, value)
    },
    removeMany: async (keys: string[]) => {
      checkAccess('writes')
      for (const key of keys) values.delete(key)
    },
  }
}
