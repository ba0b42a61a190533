import { IconButton } from '@/components/IconButton'
import { useAppStore, useServices } from '@/store/StoreProvider'
import type { ImportRecord } from '@/types/history'
import { createDeleteDialog, STORAGE_FAILED_DIALOG } from '../hooks/recordDialogs'
import { useExclusiveTask } from '@/components/useExclusiveTask'

interface DeleteRecordButtonProps {
  record: ImportRecord
}

export const DeleteRecordButton = ({ record }: DeleteRecordButtonProps) => {
  const { system } = useServices()
  const deleteRecord = useAppStore(state => state.deleteRecord)
  const { runTask } = useExclusiveTask()

  const handlePress = () =>
    runTask(async () => {
      if ((await system.showDialog(createDeleteDialog(record))) === null) return
      if (!(await deleteRecord(record.id))) await system.showDialog(STORAGE_FAILED_DIALOG)
    })

  return (
    <IconButton icon="trash-can-outline" label="Delete entry" size={24} onPress={handlePress} />
  )
}
