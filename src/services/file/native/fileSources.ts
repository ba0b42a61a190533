import { errorCodes, isErrorWithCode, pick, types } from '@react-native-documents/picker'
import { Linking, Platform } from 'react-native'
import ReceiveSharingIntent from 'react-native-receive-sharing-intent'

import type { IncomingFile } from '@/services/file/FileGateway'

import { getFileName, getFilePath, isFileUri } from './fileUri'

type FileListener = (file: IncomingFile) => void

/** One entry from the patched react-native-receive-sharing-intent. */
interface IntentContent {
  /** Null when a SEND intent carries text instead of a file. */
  contentUri: string | null
  fileName?: string | null
  fileSize?: number
}

const DEFAULT_FILE_NAME = 'Calendar file'

/** Without a `contentUri` the file is unreadable, which the user is then told. */
const convertIntentContent = ({ contentUri, fileName, fileSize }: IntentContent): IncomingFile => ({
  name: fileName || DEFAULT_FILE_NAME,
  uri: contentUri ?? '',
  byteCount: fileSize ?? null,
})

const listenToIntents = (listener: FileListener) =>
  ReceiveSharingIntent.getReceivedFiles(
    (contents: IntentContent[]) => {
      for (const content of contents) listener(convertIntentContent(content))
    },
    () => listener(convertIntentContent({ contentUri: null })),
  )

const listenToFileUrls = async (listener: FileListener) => {
  const handleUrl = (uri: string | null) => {
    if (uri && isFileUri(uri)) {
      listener({ name: getFileName(getFilePath(uri)), uri, byteCount: null })
    }
  }
  Linking.addEventListener('url', ({ url }) => handleUrl(url))
  handleUrl(await Linking.getInitialURL())
}

/**
 * Reports files from other apps. Call it once per process: the Android listener cannot be removed,
 * and iOS returns its launch URL on every request. On iOS it resolves after reporting that URL.
 */
export const listenToFiles = async (listener: FileListener): Promise<void> =>
  Platform.OS === 'ios' ? listenToFileUrls(listener) : listenToIntents(listener)

export const pickFile = async (): Promise<IncomingFile | null> => {
  try {
    // Downloads often give an .ics file a generic type. On iOS, import mode returns a copy.
    const [{ name, uri, size }] = await pick({ mode: 'import', type: types.allFiles })
    return { name: name || DEFAULT_FILE_NAME, uri, byteCount: size }
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null
    throw error
  }
}
