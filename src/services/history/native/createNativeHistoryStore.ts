import { createAsyncStorage } from '@react-native-async-storage/async-storage'
import type { HistoryStore } from '../HistoryStore'
import { createHistoryStore } from '../storage/createHistoryStore'

export const createNativeHistoryStore = (): HistoryStore =>
  createHistoryStore({
    catalog: createAsyncStorage('history-catalog'),
    content: createAsyncStorage('history-content'),
  })
