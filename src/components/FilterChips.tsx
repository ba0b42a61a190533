import { useEffect, useRef } from 'react'
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import { MAX_CONTENT_WIDTH, MIN_TARGET_SIZE, PRESSED_OPACITY, RADIUS, SPACE } from '@/theme/metrics'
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
  const visibleWidth = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH)
  const isMotionReduced = useReducedMotion()
  const scrollViewRef = useRef<ScrollView>(null)
  const centerByValue = useRef(new Map<Value, number>())

  // Centres the selected chip, which may have been tapped while partly off screen.
  useEffect(() => {
    const center = centerByValue.current.get(value)
    if (center === undefined) return
    const x = Math.max(0, center - visibleWidth / 2)
    scrollViewRef.current?.scrollTo({ x, animated: !isMotionReduced })
  }, [isMotionReduced, value, visibleWidth])

  return (
    <ScrollView
      ref={scrollViewRef}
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
              onLayout={({ nativeEvent: { layout } }) =>
                centerByValue.current.set(option.value, layout.x + layout.width / 2)
              }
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
