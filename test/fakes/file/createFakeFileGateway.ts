import { FileError, MAX_FILE_BYTES } from '@/types/FileError'

/** In-memory FileGateway. `content` is text or bytes; null makes the file unreadable. */
export const createFakeFileGateway = () => {
  const bytesByUri = new Map()
  const undeliveredFiles = []
  let fileListener = null
  let pickerResult = null
  let fileCount = 0

  const addFile = (name, content) => {
    fileCount += 1
    const uri = `memory://${fileCount}`
    const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content
    bytesByUri.set(uri, bytes)
    return { name, uri, byteCount: bytes?.length ?? null }
  }

  return {
    pickFile: async () => {
      const file = pickerResult
      pickerResult = null
      return file
    },
    subscribeToFiles: listener => {
      fileListener = listener
      undeliveredFiles.splice(0).forEach(file => listener(file))
      return () => {
        fileListener = null
      }
    },
    readFile: async ({ uri }) => {
      const bytes = bytesByUri.get(uri)
      bytesByUri.delete(uri)
      if (!bytes) throw new FileError('unreadable', `uri ${uri} has no content`)
      if (bytes.length > MAX_FILE_BYTES) {
        throw new FileError('tooLarge', `byteCount ${bytes.length} exceeds MAX_FILE_BYTES`)
      }
      return bytes
    },
    discardFile: async ({ uri }) => {
      bytesByUri.delete(uri)
    },

    addFile,
    /** Delivers a file as another app would. Before the app subscribes, this is a cold start. */
    shareFile: (name, content) => {
      const file = addFile(name, content)
      if (fileListener) fileListener(file)
      else undeliveredFiles.push(file)
    },
    setPickerResult: (name, content) => {
      pickerResult = addFile(name, content)
    },
    countTemporaryFiles: () => bytesByUri.size,
  }
}
