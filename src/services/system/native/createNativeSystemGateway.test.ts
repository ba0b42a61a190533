import { waitFor } from '@testing-library/react-native'
import { Alert, AppState, Linking } from 'react-native'
import { trigger } from 'react-native-haptic-feedback'

import { returnToForeground } from '@test/support/userActions'

import { createNativeSystemGateway } from './createNativeSystemGateway'

jest.mock('react-native-haptic-feedback', () => {
  require('react-native').NativeModules.RNHapticFeedback = {}
  return { ...jest.requireActual('react-native-haptic-feedback'), trigger: jest.fn() }
})

const alertSpy = jest.spyOn(Alert, 'alert').mockImplementation()

const UNDO_DIALOG = {
  title: 'Undo this import?',
  message: '2 events were edited since.',
  cancelLabel: 'Cancel',
  actions: [
    { id: 'keepEdited', label: 'Keep edited' },
    { id: 'undoAll', label: 'Undo all', isDestructive: true },
  ],
}

const showUndoDialog = async () => {
  const result = createNativeSystemGateway().showDialog(UNDO_DIALOG)
  await waitFor(() => expect(alertSpy).toHaveBeenCalled())
  const [title, message, buttons, options] = alertSpy.mock.lastCall
  return { result, title, message, buttons, options }
}

describe('showDialog', () => {
  beforeEach(() => {
    alertSpy.mockClear()
    AppState.currentState = 'active'
  })

  it('waits until the app is in the foreground', async () => {
    AppState.currentState = 'background'
    createNativeSystemGateway().showDialog(UNDO_DIALOG)
    await new Promise(setImmediate)
    expect(alertSpy).not.toHaveBeenCalled()

    await returnToForeground()

    expect(alertSpy).toHaveBeenCalledTimes(1)
  })

  it('shows the request as an alert with the cancel button first', async () => {
    expect(await showUndoDialog()).toMatchObject({
      title: 'Undo this import?',
      message: '2 events were edited since.',
      buttons: [
        { text: 'Cancel', style: 'cancel' },
        { text: 'Keep edited', style: 'default' },
        { text: 'Undo all', style: 'destructive' },
      ],
      options: { cancelable: true },
    })
  })

  it.each([
    ['Keep edited', 'keepEdited'],
    ['Undo all', 'undoAll'],
    ['Cancel', null],
  ])('resolves a press on "%s" to %p', async (label, expectedId) => {
    const { result, buttons } = await showUndoDialog()

    buttons.find(button => button.text === label).onPress()

    await expect(result).resolves.toBe(expectedId)
  })

  it('resolves to null when Android dismisses the alert', async () => {
    const { result, options } = await showUndoDialog()

    options.onDismiss()

    await expect(result).resolves.toBeNull()
  })
})

it('opens the settings of the app', async () => {
  await createNativeSystemGateway().openSettings()

  expect(Linking.openSettings).toHaveBeenCalledTimes(1)
})

it.each([
  ['selection', 'selection'],
  ['success', 'notificationSuccess'],
  ['warning', 'notificationWarning'],
])('plays the %s haptic as %s', (type, expectedFeedbackType) => {
  createNativeSystemGateway().playHaptic(type)

  expect(trigger).toHaveBeenLastCalledWith(expectedFeedbackType)
})
