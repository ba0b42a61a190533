import type { Database } from './createDatabase'
import { readLinkIndex } from './linkIndex'
import { EVENT_STATE_PREFIX, getEventStateKey, getRecordPrefix, OWNER_PREFIX } from './storageKeys'

const findUnusedStateKeys = async (content: Database, keys: string[], recordIds: string[]) => {
  const unusedKeys = new Set(keys.filter(key => key.startsWith(EVENT_STATE_PREFIX)))
  for (const recordId of recordIds) {
    const index = await readLinkIndex(content, recordId)
    // A record with an unreadable index may refer to any event.
    if (!index) return []
    for (const eventKey of index.eventKeys) unusedKeys.delete(getEventStateKey(eventKey))
  }
  return [...unusedKeys]
}

/**
 * Removes the values of a record that has no header. The catalog entry goes last, so that an
 * interrupted purge is found and repeated.
 */
export const purgeRecord = async (catalog: Database, content: Database, recordId: string) => {
  const keys = await content.listKeys()
  const prefix = getRecordPrefix(recordId)
  await content.removeKeys(keys.filter(key => key.startsWith(prefix)))

  const otherRecordIds = (await catalog.listKeys()).filter(id => id !== recordId)
  await content.removeKeys(await findUnusedStateKeys(content, keys, otherRecordIds))
  // An owner outlives its record: an older link must not regain an id that was reused.
  if (otherRecordIds.length === 0) {
    await content.removeKeys(keys.filter(key => key.startsWith(OWNER_PREFIX)))
  }
  await catalog.removeKeys([recordId])
}
