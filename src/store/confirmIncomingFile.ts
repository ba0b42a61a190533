import type { StoreApi } from 'zustand'
import type { IncomingFile } from '@/services/file/FileGateway'
import type { SystemGateway } from '@/services/system/SystemGateway'
import { selectIsWriting } from './selectors'
import type { StoreState } from './StoreState'

const waitUntilWriteEnds = (store: StoreApi<StoreState>) =>
  new Promise<void>(resolve => {
    if (!selectIsWriting(store.getState())) return resolve()
    const removeListener = store.subscribe(state => {
      if (selectIsWriting(state)) return
      removeListener()
      resolve()
    })
  })

/** Resolves to whether `file` may replace what is on screen, once no write is running. */
export const confirmIncomingFile = async (
  file: IncomingFile,
  store: StoreApi<StoreState>,
  system: SystemGateway,
): Promise<boolean> => {
  const confirmOpenFile = async (message: string) => {
    const actionId = await system.showDialog({
      title: `Open ${file.name}?`,
      message,
      cancelLabel: 'Not now',
      actions: [{ id: 'open', label: 'Open' }],
    })
    // A tap on Confirm can arrive between the request for the dialog and its appearance.
    await waitUntilWriteEnds(store)
    return actionId !== null
  }

  const state = store.getState()
  if (selectIsWriting(state)) {
    await waitUntilWriteEnds(store)
    return confirmOpenFile(
      'It arrived while your calendar was being changed. The result is in History.',
    )
  }
  const { session } = state
  if (session?.state === 'preview' || (session?.state === 'parsing' && !session.errorCode)) {
    return confirmOpenFile(`${session.fileName} has not been imported yet and will be closed.`)
  }
  return true
}
