import { createHistoryStore } from '@/services/history/storage/createHistoryStore'
import { createFakeAsyncStorage } from './createFakeAsyncStorage'

/** The real store on in-memory storage. `createHistoryStore(fake.storage)` simulates a restart. */
export const createFakeHistoryStore = () => {
  const failures = { reads: false, writes: false }
  const storage = {
    catalog: createFakeAsyncStorage(failures),
    content: createFakeAsyncStorage(failures),
  }

  return {
    ...createHistoryStore(storage),
    storage,
    setReadFailure: (shouldFail: boolean) => {
      failures.reads = shouldFail
    },
    setWriteFailure: (shouldFail: boolean) => {
      failures.writes = shouldFail
    },
  }
}
