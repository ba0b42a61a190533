import { createFakeFileSystem, IOS_CONTAINER } from './createFakeFileSystem'

export const INBOX_DIRECTORY = `${IOS_CONTAINER}/Documents/Inbox`
export const PICKER_DIRECTORY = `${IOS_CONTAINER}/tmp/app.calsift-Inbox`

/** Formats a path as iOS does: under /private, decomposed and percent-encoded. */
export const formatFileUrl = (path: string) =>
  `file:///private${path.normalize('NFD').split('/').map(encodeURIComponent).join('/')}`

const flushPromises = () => new Promise(resolve => setTimeout(resolve, 0))

/**
 * Loads the native file gateway and the real JavaScript of its libraries over fake native modules.
 * The libraries read their native module at import, so each call resets the module registry.
 */
export const createFileDevice = (platform: 'android' | 'ios') => {
  jest.resetModules()
  const { AppState, Linking, NativeModules, Platform } = require('react-native')
  const fileSystem = createFakeFileSystem(platform)
  const pick = jest.fn()
  // The patched module returns an intent once, and an empty map afterwards.
  const getFileNames = jest.fn().mockResolvedValue({})

  Platform.OS = platform
  Linking.getInitialURL.mockResolvedValue(null)
  NativeModules.RNFSManager = fileSystem.nativeModule
  NativeModules.RNDocumentPicker = { pick }
  NativeModules.ReceiveSharingIntent = platform === 'android' ? { getFileNames } : undefined

  const gateway =
    require('@/services/file/native/createNativeFileGateway').createNativeFileGateway()

  const emitEvent = async (emitter, payload) => {
    for (const [, listener] of emitter.addEventListener.mock.calls) listener(payload)
    await flushPromises()
  }

  return {
    gateway,
    fileSystem,
    pick,
    getFileNames,
    setIntent: content => getFileNames.mockResolvedValueOnce({ 0: content }),
    resumeApp: () => emitEvent(AppState, 'active'),
    setLaunchUrl: (url: string) => Linking.getInitialURL.mockResolvedValue(url),
    openUrl: (url: string) => emitEvent(Linking, { url }),
    subscribeToFiles: async () => {
      const files = []
      const unsubscribe = gateway.subscribeToFiles(file => files.push(file))
      await flushPromises()
      return { files, unsubscribe }
    },
  }
}
