import { ActivityIndicator, Pressable, StyleSheet } from 'react-native'
import type { ColorName } from '@/theme/colors'
import { PRESSED_OPACITY, RADIUS, SPACE } from '@/theme/metrics'
import { useTheme } from '@/theme/useTheme'
import { AppText } from './AppText'
import { Icon, type IconName } from './Icon'

const BUTTON_COLORS = {
  primary: { fill: 'primaryButton', border: 'primaryButton', content: 'onPrimary' },
  secondary: { fill: 'accentTint', border: 'accentTint', content: 'accent' },
  destructive: { fill: 'surface', border: 'error', content: 'error' },
  disabled: { fill: 'controlFill', border: 'controlFill', content: 'secondaryText' },
} satisfies Record<string, Record<string, ColorName>>

interface ButtonProps {
  label: string
  variant?: 'primary' | 'secondary' | 'destructive'
  icon?: IconName
  disabled?: boolean
  /** Shows a spinner instead of the icon and ignores presses. */
  isBusy?: boolean
  onPress: () => void
}

export const Button = ({
  label,
  variant = 'primary',
  icon,
  disabled = false,
  isBusy = false,
  onPress,
}: ButtonProps) => {
  const { colors } = useTheme()
  const { fill, border, content } = BUTTON_COLORS[disabled ? 'disabled' : variant]

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: colors[fill], borderColor: colors[border] },
        pressed && styles.pressed,
      ]}>
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !isBusy && <Icon name={icon} color={content} />}
      <AppText variant="bodyStrong" color={content} align="center" style={styles.label}>
        {label}
      </AppText>
    </Pressable>
  )
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    padding: SPACE.sm,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
  pressed: { opacity: PRESSED_OPACITY },
})
