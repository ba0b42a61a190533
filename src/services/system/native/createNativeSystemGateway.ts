import { Alert, type AlertButton, Linking } from 'react-native'
import { HapticFeedbackTypes, trigger } from 'react-native-haptic-feedback'

import type { DialogRequest, HapticType, SystemGateway } from '@/services/system/SystemGateway'

const FEEDBACK_TYPES: Record<HapticType, HapticFeedbackTypes> = {
  selection: HapticFeedbackTypes.selection,
  success: HapticFeedbackTypes.notificationSuccess,
  warning: HapticFeedbackTypes.notificationWarning,
}

const showDialog = ({ title, message, cancelLabel, actions }: DialogRequest) =>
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
  showDialog,
  openSettings: () => Linking.openSettings(),
  playHaptic: type => trigger(FEEDBACK_TYPES[type]),
})
