import { Platform } from 'react-native'
import {
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  mkdir,
  readDir,
  TemporaryDirectoryPath,
  unlink,
} from 'react-native-fs'

import { getFileName, getFilePath } from './fileUri'

/** Android: the copies that `readLocalCopy` makes. */
const CACHE_DIRECTORY = `${CachesDirectoryPath}/incoming`
/** iOS: the system's copies of files from other apps. */
const INBOX_DIRECTORY = `${DocumentDirectoryPath}/Inbox`
/** iOS: the system copies a picked file to `tmp/<bundle id>-Inbox`. */
const PICKER_DIRECTORY_SUFFIX = '-Inbox'

let copyCount = 0

/** On iOS /var is a link to /private/var, and system APIs return either form. */
const normalizePath = (path: string) => path.replace(/^\/private\//, '/')

/** Any other path can be the user's original. `TemporaryDirectoryPath` ends with a slash on iOS. */
const isSystemCopy = (path: string) =>
  !path.includes('/../') &&
  [`${INBOX_DIRECTORY}/`, TemporaryDirectoryPath].some(directory =>
    normalizePath(path).startsWith(normalizePath(directory)),
  )

/** A failure is ignored: the copy is already gone, or `deleteStaleCopies` gets it next launch. */
const deleteFile = (path: string) => unlink(path).catch(() => undefined)

/** A directory does not exist until it has received its first copy. */
const listDirectory = (directory: string) => readDir(directory).catch(() => [])

const listCopyDirectories = async () => {
  if (Platform.OS === 'android') return [CACHE_DIRECTORY]
  const temporaryPaths = (await listDirectory(TemporaryDirectoryPath)).map(entry => entry.path)
  return [INBOX_DIRECTORY, ...temporaryPaths.filter(path => path.endsWith(PICKER_DIRECTORY_SUFFIX))]
}

/** Deletes the copy that iOS made before it handed `uri` over. Android makes none. */
export const deleteSystemCopy = async (uri: string): Promise<void> => {
  if (Platform.OS === 'android') return
  const path = getFilePath(uri)
  if (isSystemCopy(path)) await deleteFile(path)
}

/** Calls `readPath` with a file system path for `uri`, then deletes any copy made for the call. */
export const readLocalCopy = async <Result>(
  uri: string,
  readPath: (path: string) => Promise<Result>,
): Promise<Result> => {
  if (Platform.OS === 'ios') return readPath(getFilePath(uri))
  // Without a storage permission, a file URI from another app could only open Calsift's own files.
  if (!uri.startsWith('content://')) throw new Error('uri does not have the content scheme')

  // `stat` does not work on most content URIs.
  const path = `${CACHE_DIRECTORY}/${copyCount++}.ics`
  try {
    await mkdir(CACHE_DIRECTORY)
    await copyFile(uri, path)
    return await readPath(path)
  } finally {
    await deleteFile(path)
  }
}

/** Deletes the copies that a terminated process left, except those named in `retainedNames`. */
export const deleteStaleCopies = async (retainedNames: ReadonlySet<string>): Promise<void> => {
  for (const directory of await listCopyDirectories()) {
    for (const { path } of await listDirectory(directory)) {
      if (!retainedNames.has(getFileName(path))) await deleteFile(path)
    }
  }
}
