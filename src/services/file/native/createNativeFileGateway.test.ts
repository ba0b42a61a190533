import {
  createFileDevice,
  formatFileUrl,
  INBOX_DIRECTORY,
} from '@test/fakes/nativeFiles/createFileDevice'

describe('subscribeToFiles on Android', () => {
  const INTENT = { contentUri: 'content://mail/parts/7', fileName: 'trip.ics', fileSize: 120 }
  const EXPECTED_FILE = { name: 'trip.ics', uri: 'content://mail/parts/7', byteCount: 120 }
  let device

  const shareFile = async intent => {
    device.setIntent(intent)
    await device.resumeApp()
  }

  beforeEach(() => {
    device = createFileDevice('android')
  })

  it('reports the file that launched the app', async () => {
    device.setIntent(INTENT)

    const { files } = await device.subscribeToFiles()

    expect(files).toEqual([EXPECTED_FILE])
  })

  it('reports a file that is shared with the running app', async () => {
    const { files } = await device.subscribeToFiles()

    await shareFile(INTENT)

    expect(files).toEqual([EXPECTED_FILE])
  })

  it('reports nothing when the app resumes without a new intent', async () => {
    const { files } = await device.subscribeToFiles()

    await device.resumeApp()

    expect(files).toEqual([])
  })

  it('reports the same file twice when it is shared twice', async () => {
    const { files } = await device.subscribeToFiles()

    await shareFile(INTENT)
    await shareFile(INTENT)

    expect(files).toEqual([EXPECTED_FILE, EXPECTED_FILE])
  })

  it('gives a file that arrives between subscriptions to the later one only', async () => {
    const earlier = await device.subscribeToFiles()
    earlier.unsubscribe()

    await shareFile(INTENT)
    const later = await device.subscribeToFiles()

    expect([earlier.files, later.files]).toEqual([[], [EXPECTED_FILE]])
  })

  it('uses a default name when the provider states none', async () => {
    const { files } = await device.subscribeToFiles()

    await shareFile({ contentUri: INTENT.contentUri })

    expect(files).toEqual([{ name: 'Calendar file', uri: INTENT.contentUri, byteCount: null }])
  })

  it('reports shared text without an attachment as an unreadable file', async () => {
    const { files } = await device.subscribeToFiles()

    await shareFile({ contentUri: null, fileName: null, text: 'Fixtures attached' })

    await expect(device.gateway.readFile(files[0])).rejects.toMatchObject({ code: 'unreadable' })
  })

  it('reports an intent that the native module rejects as an unreadable file', async () => {
    device.getFileNames.mockRejectedValueOnce(new Error('java.lang.SecurityException'))

    const { files } = await device.subscribeToFiles()

    await expect(device.gateway.readFile(files[0])).rejects.toMatchObject({ code: 'unreadable' })
  })
})

describe('subscribeToFiles on iOS', () => {
  const FILE_URL = formatFileUrl(`${INBOX_DIRECTORY}/trip.ics`)
  const EXPECTED_FILE = { name: 'trip.ics', uri: FILE_URL, byteCount: null }
  let device

  beforeEach(() => {
    device = createFileDevice('ios')
  })

  it('reports the file that launched the app', async () => {
    device.setLaunchUrl(FILE_URL)

    const { files } = await device.subscribeToFiles()

    expect(files).toEqual([EXPECTED_FILE])
  })

  it('does not report the launch file to a second subscription', async () => {
    device.setLaunchUrl(FILE_URL)
    const earlier = await device.subscribeToFiles()
    earlier.unsubscribe()

    const later = await device.subscribeToFiles()

    expect(later.files).toEqual([])
  })

  it('reports the launch file again when it is opened in the running app', async () => {
    device.setLaunchUrl(FILE_URL)
    const { files } = await device.subscribeToFiles()

    await device.openUrl(FILE_URL)

    expect(files).toEqual([EXPECTED_FILE, EXPECTED_FILE])
  })

  it.each(['Spielplan März.ics', '100%25 #1.ics', '時間割.ics'])(
    'decodes the name %s',
    async name => {
      const { files } = await device.subscribeToFiles()

      await device.openUrl(formatFileUrl(`${INBOX_DIRECTORY}/${name}`))

      expect(files).toMatchObject([{ name }])
    },
  )

  it('ignores a URL that is not a file', async () => {
    const { files } = await device.subscribeToFiles()

    await device.openUrl('webcal://example.com/trip.ics')

    expect(files).toEqual([])
  })
})

describe('pickFile', () => {
  const DOCUMENT = { name: 'trip.ics', uri: 'file:///trip.ics', size: 120 }
  let device

  beforeEach(() => {
    device = createFileDevice('ios')
    device.pick.mockResolvedValue([DOCUMENT])
  })

  it('resolves to the picked file', async () => {
    const file = await device.gateway.pickFile()

    expect(file).toEqual({ name: 'trip.ics', uri: 'file:///trip.ics', byteCount: 120 })
  })

  it('requests a copy of a file of any type', async () => {
    await device.gateway.pickFile()

    expect(device.pick.mock.lastCall).toMatchObject([{ mode: 'import', type: ['public.item'] }])
  })

  it('resolves to null when the user closes the picker', async () => {
    device.pick.mockRejectedValue({ code: 'OPERATION_CANCELED' })

    await expect(device.gateway.pickFile()).resolves.toBeNull()
  })

  it('rejects when the picker fails', async () => {
    device.pick.mockRejectedValue({ code: 'NULL_PRESENTER' })

    await expect(device.gateway.pickFile()).rejects.toEqual({ code: 'NULL_PRESENTER' })
  })
})
