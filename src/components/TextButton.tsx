import { Pressable, StyleSheet } from 'react-native'
import type { ColorName } from '@/theme/colors'
import { MIN_TARGET_SIZE, PRESSED_OPACITY } from '@/theme/metrics'
import { MAX_FONT_SCALE, type TextVariant } from '@/theme/typography'
import { AppText } from './AppText'

export interface TextButtonProps {
  label: string
  variant?: TextVariant
  color?: ColorName
  maxFontScale?: number
  disabled?: boolean
  onPress: () => void
}

export const TextButton = ({
  label,
  variant = 'detailMedium',
  color = 'accent',
  maxFontScale = MAX_FONT_SCALE,
  disabled = false,
  onPress,
}: TextButtonProps) => (
  <Pressable
    role="button"
    disabled={disabled}
    onPress={() => onPress()}
    style={({ pressed }) => [styles.button, pressed && styles.pressed]}>
    <AppText
      maxFontSizeMultiplier={maxFontScale}
      variant={variant}
      color={disabled ? 'secondaryText' : color}>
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
