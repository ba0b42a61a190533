import { Pressable, StyleSheet } from 'react-native'
import type { ColorName } from '@/theme/colors'
import { MIN_TARGET_SIZE, PRESSED_OPACITY } from '@/theme/metrics'
import type { TextVariant } from '@/theme/typography'
import { AppText } from './AppText'

interface TextButtonProps {
  label: string
  /** In a header: `bodyStrong` for the confirming action, `body` for the others. */
  variant?: TextVariant
  color?: ColorName
  disabled?: boolean
  onPress: () => void
}

export const TextButton = ({
  label,
  variant = 'detailMedium',
  color = 'accent',
  disabled = false,
  onPress,
}: TextButtonProps) => (
  <Pressable
    role="button"
    disabled={disabled}
    onPress={() => onPress()}
    style={({ pressed }) => [styles.button, pressed && styles.pressed]}>
    <AppText variant={variant} color={disabled ? 'secondaryText' : color}>
      {label}
    </AppText>
  </Pressable>
)

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { opacity: PRESSED_OPACITY },
})
