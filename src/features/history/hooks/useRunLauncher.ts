import { useNavigation, type NavigationProp } from '@react-navigation/native'
import { useExclusiveTask } from '@/components/useExclusiveTask'
import type { RouteParams } from '@/navigation/routes'
import { useServices } from '@/store/StoreProvider'
import { PERMISSION_DIALOG, PREPARATION_FAILED_DIALOG } from './recordDialogs'

/** Returns whether a run was started. It must start none once `isFocused` returns false. */
type StartRun = (isFocused: () => boolean) => boolean | Promise<boolean>

/** The steps that retry and undo share: obtain permission, start the run, show Progress. */
export const useRunLauncher = () => {
  const navigation = useNavigation<NavigationProp<RouteParams>>()
  const { calendar, system } = useServices()
  const { isPending, runTask } = useExclusiveTask()

  const ensurePermission = async () => {
    if ((await calendar.requestPermission()) === 'granted') return true
    if (await system.showDialog(PERMISSION_DIALOG)) await system.openSettings()
    return false
  }

  const launchRun = (startRun: StartRun) =>
    runTask(async () => {
      try {
        if (!(await ensurePermission()) || !navigation.isFocused()) return
        if (await startRun(navigation.isFocused)) navigation.navigate('Progress')
      } catch {
        await system.showDialog(PREPARATION_FAILED_DIALOG)
      }
    })

  return { isPending, launchRun }
}
