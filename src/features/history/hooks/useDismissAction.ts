import type { NoticeAction } from '@/components/NoticeBanner'
import { useExclusiveTask } from '@/components/useExclusiveTask'
import { useAppStore, useServices } from '@/store/StoreProvider'
import type { ImportRecord } from '@/types/history'
import { STORAGE_FAILED_DIALOG } from './recordDialogs'

/** Returns the action that clears `needsAttention`, or null when it is not set. */
export const useDismissAction = (record: ImportRecord): NoticeAction | null => {
  const { system } = useServices()
  const dismissAttention = useAppStore(state => state.dismissAttention)
  const { runTask } = useExclusiveTask()

  const handlePress = () =>
    runTask(async () => {
      if (!(await dismissAttention(record))) await system.showDialog(STORAGE_FAILED_DIALOG)
    })

  return record.needsAttention ? { label: 'Dismiss', onPress: handlePress } : null
}
