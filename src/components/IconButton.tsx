import { Pressable, StyleSheet } from 'react-native'
import type { ColorName } from '@/theme/colors'
import { MIN_TARGET_SIZE, PRESSED_OPACITY } from '@/theme/metrics'
import { Icon, type IconName } from './Icon'

interface IconButtonProps {
  icon: IconName
  /** Accessible name. */
  label: string
  color?: ColorName
  size?: number
  onPress: () => void
}

export const IconButton = ({
  icon,
  label,
  color = 'accent',
  size = 26,
  onPress,
}: IconButtonProps) => (
  <Pressable
    role="button"
    aria-label={label}
    onPress={() => onPress()}
    style={({ pressed }) => [styles.button, pressed && styles.pressed]}>
    <Icon name={icon} size={size} color={color} />
  </Pressable>
)

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { opacity: PRESSED_OPACITY },
})
