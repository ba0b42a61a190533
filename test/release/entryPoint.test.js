import { render, screen } from '@testing-library/react-native'
import { AppRegistry, Linking, NativeModules } from 'react-native'

import { createCalendarText, createEventText } from '@test/factories/calendarText'
import { createFakeFileSystem } from '@test/fakes/nativeFiles/createFakeFileSystem'
import { formatFileUrl, INBOX_DIRECTORY } from '@test/fakes/nativeFiles/createFileDevice'

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
)

const loadRootComponent = fileSystemModule => {
  NativeModules.RNCalendarEvents = { checkPermissions: async () => 'undetermined' }
  NativeModules.RNDocumentPicker = {}
  NativeModules.RNFSManager = fileSystemModule
  NativeModules.RNHapticFeedback = {}
  const registerSpy = jest.spyOn(AppRegistry, 'registerComponent')
  require('../../index')
  const [, getComponent] = registerSpy.mock.calls.find(([appName]) => appName === 'Calsift')
  return getComponent()
}

// Outside the test, so that transforming the whole app does not count towards its timeout.
const fileSystem = createFakeFileSystem('ios')
const Root = loadRootComponent(fileSystem.nativeModule)

it('previews the file that launched the app, through the services of index.js', async () => {
  const filePath = `${INBOX_DIRECTORY}/trip.ics`
  const event = createEventText(
    'UID:flight',
    'DTSTART:20270306T090000Z',
    'SUMMARY:Flight to Málaga',
  )
  fileSystem.writeFile(filePath, createCalendarText(event))
  Linking.getInitialURL.mockResolvedValue(formatFileUrl(filePath))

  render(<Root />)

  expect(await screen.findByText('Flight to Málaga', {}, { timeout: 30_000 })).toBeOnTheScreen()
})
