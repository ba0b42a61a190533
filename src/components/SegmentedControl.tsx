import { Pressable, StyleSheet, View } from 'react-native'
import { CARD_SHADOW, MIN_TARGET_SIZE, PRESSED_OPACITY, RADIUS } from '@/theme/metrics'
import { useTheme } from '@/theme/useTheme'
import { AppText } from './AppText'
import type { ChoiceProps } from './ChoiceProps'

const SEGMENT_INSET = 2

interface SegmentedControlProps<Value> extends ChoiceProps<Value> {
  /** Sizes each segment to its label instead of dividing the available width. */
  isCompact?: boolean
}

export const SegmentedControl = <Value extends string>({
  label,
  options,
  value,
  isCompact = false,
  onChange,
}: SegmentedControlProps<Value>) => {
  const { colors } = useTheme()
  const checkedStyle = { backgroundColor: colors.selectedControl, boxShadow: CARD_SHADOW }

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.controlFill }]}>
      {options.map(option => (
        <Pressable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={({ pressed }) => [
            styles.target,
            !isCompact && styles.stretched,
            pressed && styles.pressed,
          ]}>
          <View style={[styles.segment, option.value === value && checkedStyle]}>
            <AppText
              variant={option.value === value ? 'detailStrong' : 'detailMedium'}
              align="center">
              {option.label}
            </AppText>
          </View>
        </Pressable>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADIUS.control },
  target: { minWidth: MIN_TARGET_SIZE, padding: SEGMENT_INSET },
  stretched: { flex: 1 },
  segment: {
    minHeight: MIN_TARGET_SIZE - 2 * SEGMENT_INSET,
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: RADIUS.tile,
  },
  pressed: { opacity: PRESSED_OPACITY },
})
