import type { FileGateway, IncomingFile } from '@/services/file/FileGateway'

import { listenToFiles, pickFile } from './fileSources'
import { readIncomingFile } from './readIncomingFile'
import { deleteStaleCopies, deleteSystemCopy } from './temporaryCopies'

export const createNativeFileGateway = (): FileGateway => {
  const listeners = new Set<(file: IncomingFile) => void>()
  // A new Android activity in a running process delivers its file before the app mounts again.
  const pendingFiles: IncomingFile[] = []
  // Picking and reading wait for it, so that it cannot delete the copies that they create.
  let initialization: Promise<void> | undefined

  const flushPendingFiles = () => {
    if (listeners.size === 0) return
    for (const file of pendingFiles.splice(0)) listeners.forEach(listener => listener(file))
  }

  const initializeGateway = async () => {
    const receivedNames = new Set<string>()
    await listenToFiles(file => {
      receivedNames.add(file.name)
      pendingFiles.push(file)
      flushPendingFiles()
    })
    await deleteStaleCopies(receivedNames)
  }

  return {
    pickFile: async () => {
      await initialization
      return pickFile()
    },
    subscribeToFiles: listener => {
      listeners.add(listener)
      flushPendingFiles()
      // Not at creation: Android may have no current activity while the bundle is evaluated.
      initialization ??= initializeGateway()
      return () => {
        listeners.delete(listener)
      }
    },
    readFile: async file => {
      await initialization
      return readIncomingFile(file)
    },
    discardFile: file => deleteSystemCopy(file.uri),
  }
}
