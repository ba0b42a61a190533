import { MAX_FILE_BYTES } from '@/types/FileError'
import { ANDROID_CONTAINER } from '@test/fakes/nativeFiles/createFakeFileSystem'
import {
  createFileDevice,
  formatFileUrl,
  INBOX_DIRECTORY,
} from '@test/fakes/nativeFiles/createFileDevice'

const CONTENT_URI = 'content://documents/primary%3ADownload%2Ftrip.ics'
const INBOX_PATH = `${INBOX_DIRECTORY}/März 100%25.ics`

describe.each([
  { platform: 'android', path: CONTENT_URI, uri: CONTENT_URI, originalPaths: [CONTENT_URI] },
  { platform: 'ios', path: INBOX_PATH, uri: formatFileUrl(INBOX_PATH), originalPaths: [] },
])('readFile on $platform', ({ platform, path, uri, originalPaths }) => {
  let gateway
  let fileSystem

  const readContent = (content, byteCount = null) => {
    fileSystem.writeFile(path, content)
    return gateway.readFile({ name: 'trip.ics', uri, byteCount })
  }

  beforeEach(() => {
    const device = createFileDevice(platform)
    gateway = device.gateway
    fileSystem = device.fileSystem
  })

  it('returns the exact bytes, also when they are not UTF-8', async () => {
    const bytes = await readContent(Buffer.from([0xff, 0xfe, 0x42, 0x00]))

    expect([...bytes]).toEqual([0xff, 0xfe, 0x42, 0x00])
  })

  it.each([0, MAX_FILE_BYTES])('reads a file of %d bytes', async byteCount => {
    const bytes = await readContent(Buffer.alloc(byteCount), byteCount)

    expect(bytes.length).toBe(byteCount)
  })

  it.each([null, 120])(
    'refuses an oversized file with stated size %p before reading',
    async size => {
      const result = readContent(Buffer.alloc(MAX_FILE_BYTES + 1), size)

      await expect(result).rejects.toMatchObject({ code: 'tooLarge' })
      expect(fileSystem.nativeModule.readFile).not.toHaveBeenCalled()
    },
  )

  it('refuses a stated size over the limit before copying', async () => {
    await expect(readContent('', MAX_FILE_BYTES + 1)).rejects.toMatchObject({ code: 'tooLarge' })
    expect(fileSystem.nativeModule.copyFile).not.toHaveBeenCalled()
  })

  it('rejects a missing file as unreadable', async () => {
    const result = gateway.readFile({ name: 'trip.ics', uri, byteCount: null })

    await expect(result).rejects.toMatchObject({ name: 'FileError', code: 'unreadable' })
  })

  it('leaves no copy after a successful read', async () => {
    await readContent('BEGIN:VCALENDAR')

    expect(fileSystem.listPaths()).toEqual(originalPaths)
  })

  it('leaves no copy after a failed read', async () => {
    fileSystem.nativeModule.readFile.mockRejectedValue(new Error('EIO'))

    await expect(readContent('BEGIN:VCALENDAR')).rejects.toThrow('EIO')

    expect(fileSystem.listPaths()).toEqual(originalPaths)
  })

  it.each([null, MAX_FILE_BYTES + 1])(
    'leaves no copy of a refused file with stated size %p',
    async size => {
      await expect(readContent(Buffer.alloc(MAX_FILE_BYTES + 1), size)).rejects.toThrow('exceeds')

      expect(fileSystem.listPaths()).toEqual(originalPaths)
    },
  )

  it('returns the content when the copy cannot be deleted', async () => {
    fileSystem.nativeModule.unlink.mockRejectedValue(new Error('EPERM'))

    await expect(readContent('BEGIN')).resolves.toHaveLength(5)
  })
})

describe('readFile with an Android URI', () => {
  let device

  const readUri = uri => device.gateway.readFile({ name: 'trip.ics', uri, byteCount: null })

  beforeEach(() => {
    device = createFileDevice('android')
  })

  it('keeps concurrent reads of files with the same name apart', async () => {
    device.fileSystem.writeFile('content://mail/1', 'first')
    device.fileSystem.writeFile('content://mail/2', 'second')

    const contents = await Promise.all(['content://mail/1', 'content://mail/2'].map(readUri))

    expect(contents.map(bytes => Buffer.from(bytes).toString())).toEqual(['first', 'second'])
  })

  it('deletes a partial copy', async () => {
    device.fileSystem.nativeModule.copyFile.mockImplementation(async (_uri, targetPath) => {
      device.fileSystem.writeFile(targetPath, 'BEGIN')
      throw new Error('ENOSPC')
    })

    await expect(readUri(CONTENT_URI)).rejects.toThrow('ENOSPC')

    expect(device.fileSystem.listPaths()).toEqual([])
  })

  it('does not read a private file that the sender names', async () => {
    const privatePath = `${ANDROID_CONTAINER}/databases/history`
    device.fileSystem.writeFile(privatePath, 'records')

    await expect(readUri(`file://${privatePath}`)).rejects.toMatchObject({ code: 'unreadable' })
  })
})
