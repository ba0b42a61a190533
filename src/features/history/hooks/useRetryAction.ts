import type { NoticeAction } from '@/components/NoticeBanner'
import { useAppStore } from '@/store/StoreProvider'
import type { ImportRecord } from '@/types/history'
import { needsFileAgain } from '../components/recordText'
import { useRunLauncher } from './useRunLauncher'

/** Returns the action that writes the record's failed and pending events, or null if it has none. */
export const useRetryAction = (record: ImportRecord): NoticeAction | null => {
  const startRetry = useAppStore(state => state.startRetry)
  const { launchRun } = useRunLauncher()

  if (record.status === 'complete' || record.undoCounts || needsFileAgain(record)) return null
  return {
    label: record.status === 'cancelled' ? 'Resume' : 'Try again',
    onPress: () => launchRun(() => startRetry(record)),
  }
}
