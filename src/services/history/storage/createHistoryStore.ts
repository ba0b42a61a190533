import { createTimeSlicer } from '@/features/scheduling/timeSlicer'
import type { ImportRecord } from '@/types/history'
import type { HistoryStore, RecordContent, StoredSchedule } from '../HistoryStore'
import { createDatabase, type KeyValueStorage } from './createDatabase'
import { buildHashList, buildLinkIndex, readLinkIndex } from './linkIndex'
import { buildStateEntries, createLinks, readLinks } from './linkStorage'
import { purgeRecord } from './purgeRecord'
import { readDeselectedEvents, readSchedules } from './readSchedules'
import { itemSchema, ordinalSchema, recordSchema } from './schemas'
import { getRecordKey } from './storageKeys'

interface HistoryStorage {
  /** One key per record, so that listing records never lists link keys. */
  catalog: KeyValueStorage
  content: KeyValueStorage
}

const buildUnreadableSchedule = (recordId: string): StoredSchedule => ({
  id: recordId,
  records: [],
  links: [],
  deselectedEvents: [],
  isIncomplete: true,
})

/**
 * A record exists while its header does: a create writes the header last and a delete removes it
 * first. A catalog entry without a header therefore marks values that are left to purge.
 */
export const createHistoryStore = (storage: HistoryStorage): HistoryStore => {
  const catalog = createDatabase(storage.catalog)
  const content = createDatabase(storage.content)
  /** Records that this process is creating, has created or has verified to be readable. */
  const writableIds = new Set<string>()

  /** `records` are in reverse order of creation. */
  const readHeaders = async () => {
    const ids = await catalog.listKeys()
    const ordinals = await catalog.readValues(ids, ordinalSchema)
    const headerKeys = ids.map(id => getRecordKey(id, 'header'))
    const headers = await content.readValues(headerKeys, recordSchema)

    const entries: { ordinal: number; record: ImportRecord }[] = []
    const headerlessIds: string[] = []
    const unreadableIds: string[] = []
    ids.forEach((id, index) => {
      const ordinal = ordinals[index]?.data
      const header = headers[index]
      if (ordinal === undefined || header?.status === 'unreadable') unreadableIds.push(id)
      else if (header?.status === 'valid') entries.push({ ordinal, record: header.data })
      else headerlessIds.push(id)
    })
    entries.sort((left, right) => right.ordinal - left.ordinal)
    return { records: entries.map(entry => entry.record), headerlessIds, unreadableIds }
  }

  const readNextOrdinal = async () => {
    const ordinals = await catalog.readValues(await catalog.listKeys(), ordinalSchema)
    return ordinals.reduce((maximum, { data = 0 }) => Math.max(maximum, data), 0) + 1
  }

  const writeRecord = async (record: ImportRecord, recordContent: RecordContent) => {
    const { items, links, deselectedEvents } = recordContent
    await catalog.writeValues([[record.id, await readNextOrdinal()]])
    await createLinks(content, record.id, links)
    const index = buildLinkIndex(links)
    const hashes = await buildHashList(index, createTimeSlicer())
    await content.writeValues([
      [getRecordKey(record.id, 'items'), items],
      [getRecordKey(record.id, 'deselected'), deselectedEvents],
      [getRecordKey(record.id, 'index'), index],
      [getRecordKey(record.id, 'hashes'), hashes],
      [getRecordKey(record.id, 'header'), record],
    ])
  }

  const verifyRecord = async (recordId: string) => {
    const header = await content.readValue(getRecordKey(recordId, 'header'), recordSchema)
    if (!header) throw new Error(`The header of recordId ${recordId} is absent or unreadable`)
    writableIds.add(recordId)
  }

  // The record no longer exists, so a failure is not reported. The next listing repeats the purge.
  const tryPurgeRecord = (recordId: string) =>
    purgeRecord(catalog, content, recordId).catch(() => {})

  const deleteRecord = async (recordId: string) => {
    writableIds.delete(recordId)
    await content.removeKeys([getRecordKey(recordId, 'header')])
    await tryPurgeRecord(recordId)
  }

  return {
    listRecords: async () => {
      const { records, headerlessIds, unreadableIds } = await readHeaders()
      for (const id of headerlessIds) {
        if (!writableIds.has(id)) await tryPurgeRecord(id)
      }
      records.sort((left, right) => Date.parse(right.createdAt) - Date.parse(left.createdAt))
      return { records, unreadableCount: unreadableIds.length }
    },

    listRecordsByCreation: async () => (await readHeaders()).records,

    readRecordContent: async recordId => {
      const index = await readLinkIndex(content, recordId)
      const linkIndexes = [...(index?.eventKeys.keys() ?? [])]
      const links = await readLinks(content, recordId, linkIndexes, createTimeSlicer())
      const items = await content.readList(getRecordKey(recordId, 'items'), itemSchema)
      const deselectedEvents = await readDeselectedEvents(content, recordId)
      if (!items || !deselectedEvents || links.length !== index?.eventKeys.length) {
        throw new Error(`A value of recordId ${recordId} is absent or unreadable`)
      }
      return { items, links, deselectedEvents }
    },

    findSchedules: async query => {
      const { records, unreadableIds } = await readHeaders()
      const activeRecords = records.filter(record => record.status !== 'undone')
      const schedules = await readSchedules(content, activeRecords, query)
      return [...schedules, ...unreadableIds.map(buildUnreadableSchedule)]
    },

    createRecord: async (record, recordContent) => {
      writableIds.add(record.id)
      try {
        await writeRecord(record, recordContent)
      } catch (error) {
        // A storage call can take effect and still reject.
        await deleteRecord(record.id).catch(() => {})
        throw error
      }
    },

    saveRecord: async (record, changedLinks = []) => {
      if (!writableIds.has(record.id)) await verifyRecord(record.id)
      await content.writeValues([
        [getRecordKey(record.id, 'header'), record],
        ...buildStateEntries(changedLinks),
      ])
    },

    deleteRecord,
  }
}
