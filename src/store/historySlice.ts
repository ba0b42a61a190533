import type { ImportRecord } from '@/types/history'
import type { HistorySlice, SliceCreator } from './StoreState'

/** Replaces the record that has the same id, or adds `record` as the newest. */
export const replaceRecord = (records: ImportRecord[], record: ImportRecord) =>
  records.some(({ id }) => id === record.id)
    ? records.map(existing => (existing.id === record.id ? record : existing))
    : [record, ...records]

export const createHistorySlice: SliceCreator<HistorySlice> = (store, { history }) => ({
  historyStatus: 'loading',
  records: [],
  unreadableRecordCount: 0,

  loadHistory: async () => {
    try {
      const { records, unreadableCount } = await history.listRecords()
      store.setState({ historyStatus: 'ready', records, unreadableRecordCount: unreadableCount })
    } catch {
      store.setState({ historyStatus: 'failed' })
    }
  },

  dismissAttention: async record => {
    const dismissedRecord = { ...record, needsAttention: false }
    try {
      await history.saveRecord(dismissedRecord)
      store.setState(({ records }) => ({ records: replaceRecord(records, dismissedRecord) }))
      return true
    } catch {
      return false
    }
  },

  deleteRecord: async recordId => {
    try {
      await store.getState().recoverWrites()
      await history.deleteRecord(recordId)
      store.setState(({ records }) => ({ records: records.filter(({ id }) => id !== recordId) }))
      return true
    } catch {
      return false
    }
  },
})
