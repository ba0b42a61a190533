import { fromBase64 } from '@exodus/bytes/base64.js'
import { readFile, stat } from 'react-native-fs'

import type { IncomingFile } from '@/services/file/FileGateway'
import { FileError, MAX_FILE_BYTES } from '@/types/FileError'

import { deleteSystemCopy, readLocalCopy } from './temporaryCopies'

const assertSizeLimit = (byteCount: number) => {
  if (byteCount <= MAX_FILE_BYTES) return
  throw new FileError('tooLarge', `byteCount ${byteCount} exceeds MAX_FILE_BYTES ${MAX_FILE_BYTES}`)
}

const readBytes = async (path: string) => {
  assertSizeLimit((await stat(path)).size)
  // The 'utf8' mode of react-native-fs takes seconds on a large file and throws on invalid bytes.
  return fromBase64(await readFile(path, 'base64'))
}

export const readIncomingFile = async (file: IncomingFile): Promise<Uint8Array> => {
  try {
    // The stated size avoids copying a large file. It can be wrong, so `readBytes` checks again.
    if (file.byteCount !== null) assertSizeLimit(file.byteCount)
    return await readLocalCopy(file.uri, readBytes)
  } catch (error) {
    if (error instanceof FileError) throw error
    throw new FileError('unreadable', `Reading file.uri failed: ${String(error)}`)
  } finally {
    await deleteSystemCopy(file.uri)
  }
}
