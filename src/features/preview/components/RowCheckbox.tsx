import { Checkbox } from 'expo-checkbox'
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import { canSelectEvent, getRowAction } from '@/features/matching/rowAction'
import { useAppStore } from '@/store/StoreProvider'
import { LIGHT_COLORS } from '@/theme/colors'
import { PRESSED_OPACITY, RADIUS } from '@/theme/metrics'
import { useTheme } from '@/theme/useTheme'
import type { ParsedEvent } from '@/types/event'

// expo-checkbox always draws a white mark, so the fills are the same in both themes.
const FILL_COLORS = {
  create: LIGHT_COLORS.primaryButton,
  update: LIGHT_COLORS.primaryButton,
  skip: LIGHT_COLORS.inactiveFill,
  remove: LIGHT_COLORS.error,
  none: 'transparent',
}

interface RowCheckboxProps {
  event: ParsedEvent
  /** Accessible name. */
  label: string
  style: StyleProp<ViewStyle>
}

export const RowCheckbox = ({ event, label, style }: RowCheckboxProps) => {
  const { colors } = useTheme()
  const setSelected = useAppStore(state => state.setSelected)
  const isEnabled = canSelectEvent(event)
  const fillColor = FILL_COLORS[getRowAction(event)]
  const ringColor = isEnabled ? colors.secondaryText : colors.separator

  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      accessibilityHint={
        event.status === 'confirmed' ? 'Include in import' : 'Remove from calendar'
      }
      aria-checked={event.selected}
      disabled={!isEnabled}
      onPress={() => setSelected([event.id], !event.selected)}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}>
      <View
        aria-hidden
        style={[
          styles.ring,
          { backgroundColor: fillColor, borderColor: event.selected ? fillColor : ringColor },
        ]}>
        <Checkbox
          value={event.selected}
          color={fillColor}
          focusable={false}
          style={!event.selected && styles.unchecked}
        />
      </View>
    </Pressable>
  )
}

const styles = StyleSheet.create({
  target: { alignItems: 'center', justifyContent: 'center' },
  ring: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  // The ring replaces the square outline of an unchecked box.
  unchecked: { opacity: 0 },
  pressed: { opacity: PRESSED_OPACITY },
})
