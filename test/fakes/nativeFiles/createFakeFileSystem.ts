import { posix } from 'node:path'

export const IOS_CONTAINER = '/var/mobile/Containers/Data/Application/0A1B'
export const ANDROID_CONTAINER = '/data/user/0/app.calsift'

const DIRECTORY_CONSTANTS = {
  android: {
    RNFSCachesDirectoryPath: `${ANDROID_CONTAINER}/cache`,
    RNFSDocumentDirectoryPath: `${ANDROID_CONTAINER}/files`,
    RNFSTemporaryDirectoryPath: `${ANDROID_CONTAINER}/cache`,
  },
  ios: {
    RNFSCachesDirectoryPath: `${IOS_CONTAINER}/Library/Caches`,
    RNFSDocumentDirectoryPath: `${IOS_CONTAINER}/Documents`,
    RNFSTemporaryDirectoryPath: `/private${IOS_CONTAINER}/tmp/`,
  },
}

/** RNFSManager, the native module of react-native-fs, over a map of paths and content URIs. */
export const createFakeFileSystem = (platform: 'android' | 'ios') => {
  const files = new Map<string, Buffer>()

  // iOS links /var to /private/var and compares names regardless of Unicode normalization.
  const resolvePath = (path: string) =>
    path.startsWith('/') ? posix.normalize(path).replace('/private/var', '/var').normalize() : path

  const getContent = (path: string) => {
    const content = files.get(resolvePath(path))
    if (!content) throw new Error(`ENOENT: no such file or directory, open '${path}'`)
    return content
  }

  const writeFile = (path: string, content: string | Buffer) => {
    files.set(resolvePath(path), Buffer.from(content))
  }

  const createdDirectories = new Set<string>()

  const nativeModule = {
    ...DIRECTORY_CONSTANTS[platform],
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    mkdir: async (path: string) => createdDirectories.add(path),
    copyFile: jest.fn(async (sourcePath: string, targetPath: string) => {
      if (!createdDirectories.has(posix.dirname(targetPath))) throw new Error('ENOENT: open failed')
      writeFile(targetPath, getContent(sourcePath))
    }),
    stat: async (path: string) => {
      if (path.startsWith('content:')) throw new Error('File does not exist')
      return { size: getContent(path).length }
    },
    readFile: jest.fn(async (path: string) => getContent(path).toString('base64')),
    readDir: async (directory: string) => {
      const prefix = resolvePath(`${directory}/`)
      const names = [...files.keys()]
        .filter(path => path.startsWith(prefix))
        .map(path => path.slice(prefix.length).split('/')[0])
      if (names.length === 0) throw new Error(`ENOENT: no such directory '${directory}'`)
      return [...new Set(names)].map(name => ({ name, path: posix.join(directory, name) }))
    },
    unlink: jest.fn(async (path: string) => {
      if (!files.delete(resolvePath(path))) throw new Error('File does not exist')
    }),
  }

  return { nativeModule, writeFile, listPaths: () => [...files.keys()] }
}
