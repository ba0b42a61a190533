import { Alert, type AlertButton, AppState, Linking } from 'react-native'
import { HapticFeedbackTypes, trigger } from 'react-native-haptic-feedback'

import type { DialogRequest, HapticType, SystemGateway } from '@/services/system/SystemGateway'

const FEEDBACK_TYPES: Record<HapticType, HapticFeedbackTypes> = {
  selection: HapticFeedbackTypes.selection,
  success: HapticFeedbackTypes.notificationSuccess,
  warning: HapticFeedbackTypes.notificationWarning,
}

// iOS gives an alert no window while the scene is in the background, and Android keeps only the
// latest one. The promise of such an alert would never settle.
const waitUntilForeground = () =>
  new Promise<void>(resolve => {
    if (AppState.currentState !== 'background') return resolve()
    const subscription = AppState.addEventListener('change', status => {
      if (status !== 'active') return
      subscription.remove()
      resolve()
    })
  })

const showAlert = ({ title, message, cancelLabel, actions }: DialogRequest) =>
  new Promise<string | null>(resolve => {
    const handleCancel = () => resolve(null)
    const actionButtons = actions.map(({ id, label, isDestructive }): AlertButton => ({
      text: label,
      style: isDestructive ? 'destructive' : 'default',
      onPress: () => resolve(id),
    }))
    Alert.alert(
      title,
      message,
      // Android ignores `style` and makes the last button the positive one.
      [{ text: cancelLabel, style: 'cancel', onPress: handleCancel }, ...actionButtons],
      { cancelable: true, onDismiss: handleCancel },
    )
  })

export const createNativeSystemGateway = (): SystemGateway => ({
  showDialog: request => waitUntilForeground().then(() => showAlert(request)),
  openSettings: () => Linking.openSettings(),
  playHaptic: type => trigger(FEEDBACK_TYPES[type]),
})
