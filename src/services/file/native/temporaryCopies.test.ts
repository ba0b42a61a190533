import { ANDROID_CONTAINER, IOS_CONTAINER } from '@test/fakes/nativeFiles/createFakeFileSystem'
import {
  createFileDevice,
  formatFileUrl,
  INBOX_DIRECTORY,
  PICKER_DIRECTORY,
} from '@test/fakes/nativeFiles/createFileDevice'

const createDeviceWithFiles = (platform, paths) => {
  const device = createFileDevice(platform)
  for (const path of paths) device.fileSystem.writeFile(path, 'BEGIN:VCALENDAR')
  return device
}

describe('discardFile', () => {
  const discardUri = (device, uri) =>
    device.gateway.discardFile({ name: 'trip.ics', uri, byteCount: null })

  it.each([
    ['a received file', `${INBOX_DIRECTORY}/trip.ics`],
    ['a picked file', `${PICKER_DIRECTORY}/trip.ics`],
  ])('deletes the iOS copy of %s', async (_description, path) => {
    const device = createDeviceWithFiles('ios', [path])

    await discardUri(device, formatFileUrl(path))

    expect(device.fileSystem.listPaths()).toEqual([])
  })

  it.each([
    ['in iCloud Drive', '/var/mobile/Library/Mobile Documents/com~apple~CloudDocs/trip.ics'],
    [
      'in the Inbox of another app',
      '/var/mobile/Containers/Data/Application/FFFF/Documents/Inbox/trip.ics',
    ],
    ['whose name starts with Inbox', `${INBOX_DIRECTORY}.ics`],
    ['whose path passes through the Inbox', `${INBOX_DIRECTORY}/../trip.ics`],
  ])('keeps an iOS original %s', async (_description, path) => {
    const device = createDeviceWithFiles('ios', [path])

    await discardUri(device, formatFileUrl(path))

    expect(device.fileSystem.listPaths()).toHaveLength(1)
  })

  it('keeps an Android original', async () => {
    const device = createDeviceWithFiles('android', ['content://downloads/100%'])

    await discardUri(device, 'content://downloads/100%')

    expect(device.fileSystem.listPaths()).toHaveLength(1)
  })

  it('resolves when the copy is already gone', async () => {
    const result = discardUri(createFileDevice('ios'), formatFileUrl(`${INBOX_DIRECTORY}/trip.ics`))

    await expect(result).resolves.toBeUndefined()
  })
})

describe('copies left by a terminated process', () => {
  it.each([
    {
      platform: 'android',
      stalePaths: [`${ANDROID_CONTAINER}/cache/incoming/3.ics`],
      otherPaths: [`${ANDROID_CONTAINER}/cache/image_cache/1`],
    },
    {
      platform: 'ios',
      stalePaths: [`${INBOX_DIRECTORY}/old.ics`, `${PICKER_DIRECTORY}/old.ics`],
      otherPaths: [`${IOS_CONTAINER}/Documents/history`, `${IOS_CONTAINER}/tmp/ReactNative/1`],
    },
  ])(
    'are the only files deleted at launch on $platform',
    async ({ platform, stalePaths, otherPaths }) => {
      const device = createDeviceWithFiles(platform, [...stalePaths, ...otherPaths])

      await device.subscribeToFiles()

      expect(device.fileSystem.listPaths()).toEqual(otherPaths)
    },
  )

  it('do not include the file that launched the app', async () => {
    const launchPath = `${INBOX_DIRECTORY}/Spielplan März.ics`
    const device = createDeviceWithFiles('ios', [`${INBOX_DIRECTORY}/old.ics`, launchPath])
    device.setLaunchUrl(formatFileUrl(launchPath))

    await device.subscribeToFiles()

    expect(device.fileSystem.listPaths()).toEqual([launchPath])
  })

  it('do not include a file that is picked during the launch', async () => {
    const pickedPath = `${PICKER_DIRECTORY}/trip.ics`
    const device = createFileDevice('ios')
    device.pick.mockImplementation(async () => {
      device.fileSystem.writeFile(pickedPath, 'BEGIN:VCALENDAR')
      return [{ name: 'trip.ics', uri: formatFileUrl(pickedPath), size: null }]
    })

    await Promise.all([device.subscribeToFiles(), device.gateway.pickFile()])

    expect(device.fileSystem.listPaths()).toEqual([pickedPath])
  })

  it('do not include the copy of a read that starts during the launch', async () => {
    const uri = 'content://mail/1'
    const device = createDeviceWithFiles('android', [
      uri,
      `${ANDROID_CONTAINER}/cache/incoming/0.ics`,
    ])
    const subscription = device.subscribeToFiles()
    device.fileSystem.nativeModule.copyFile.mockImplementation(async (_uri, targetPath) => {
      device.fileSystem.writeFile(targetPath, 'BEGIN')
      await subscription
    })

    const result = device.gateway.readFile({ name: 'trip.ics', uri, byteCount: null })

    await expect(result).resolves.toHaveLength(5)
  })
})
