import { useAppStore, useServices } from '@/store/StoreProvider'
import type { ImportRecord } from '@/types/history'
import { buildUndoPlan } from '../buildUndoPlan'
import { createUndoDialog, INCLUDE_EDITED_ACTION_ID } from './recordDialogs'
import { useRunLauncher } from './useRunLauncher'

export const useUndoAction = (record: ImportRecord) => {
  const services = useServices()
  const startUndo = useAppStore(state => state.startUndo)
  const recoverWrites = useAppStore(state => state.recoverWrites)
  const { isPending, launchRun } = useRunLauncher()

  const requestUndo = () =>
    launchRun(async isFocused => {
      await recoverWrites()
      const plan = await buildUndoPlan(record, services)
      if (!isFocused()) return false

      const actionId = await services.system.showDialog(createUndoDialog(plan))
      // A file from another app can replace the stack while the dialog is open.
      if (actionId === null || !isFocused()) return false
      return startUndo(plan, { includeEdited: actionId === INCLUDE_EDITED_ACTION_ID })
    })

  return { isPending, requestUndo }
}
