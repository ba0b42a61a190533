import { Pressable, ScrollView, StyleSheet, View } from 'react-native'
import { MIN_TARGET_SIZE, PRESSED_OPACITY, RADIUS, SPACE } from '@/theme/metrics'
import { useTheme } from '@/theme/useTheme'
import { AppText } from './AppText'
import type { ChoiceProps } from './ChoiceProps'

export const FilterChips = <Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) => {
  const { colors } = useTheme()

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}>
      <View role="radiogroup" aria-label={label} style={styles.group}>
        {options.map(option => {
          const isChecked = option.value === value
          return (
            <Pressable
              key={option.value}
              role="radio"
              aria-checked={isChecked}
              onPress={() => onChange(option.value)}
              style={({ pressed }) => [styles.target, pressed && styles.pressed]}>
              <View
                style={[
                  styles.chip,
                  { backgroundColor: isChecked ? colors.text : colors.surface },
                ]}>
                <AppText
                  variant="detailMedium"
                  color={isChecked ? 'surface' : 'text'}
                  align="center">
                  {option.label}
                </AppText>
              </View>
            </Pressable>
          )
        })}
      </View>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  group: { flexDirection: 'row', gap: SPACE.sm, paddingHorizontal: SPACE.lg },
  target: { minHeight: MIN_TARGET_SIZE, paddingVertical: 6, justifyContent: 'center' },
  chip: {
    minWidth: MIN_TARGET_SIZE,
    paddingHorizontal: SPACE.md,
    paddingVertical: 6,
    borderRadius: RADIUS.pill,
  },
  pressed: { opacity: PRESSED_OPACITY },
})
