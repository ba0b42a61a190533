import { Pressable, StyleSheet, View } from 'react-native'
import type { CalendarProps, DateData } from 'react-native-calendars'
import { AppText } from '@/components/AppText'
import { formatLongDay } from '@/features/formatting/dateFormat'
import { MIN_TARGET_SIZE, PRESSED_OPACITY, RADIUS } from '@/theme/metrics'
import { useTheme } from '@/theme/useTheme'

/** Seven columns leave no room for larger text. */
export const MAX_GRID_FONT_SCALE = 1.3

interface DayCellProps extends Pick<CalendarProps, 'marking' | 'state' | 'onPress'> {
  date?: DateData
}

export const DayCell = ({ date, marking, state, onPress }: DayCellProps) => {
  const { colors } = useTheme()
  if (!date) return null

  const isSelected = marking?.selected === true
  const isToday = state === 'today'
  const unselectedColor = isToday ? 'accent' : 'text'

  return (
    <Pressable
      role="button"
      aria-label={`${formatLongDay(date.dateString)}, ${marking?.accessibilityLabel ?? 'no events'}`}
      aria-selected={isSelected}
      onPress={() => onPress?.(date)}
      style={({ pressed }) => [styles.cell, pressed && styles.pressed]}>
      <View style={[styles.number, isSelected && { backgroundColor: colors.primaryButton }]}>
        <AppText
          variant={isSelected || isToday ? 'bodyStrong' : 'body'}
          color={isSelected ? 'onPrimary' : unselectedColor}
          maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}>
          {date.day}
        </AppText>
      </View>
      <View style={styles.dots}>
        {marking?.dots?.map((dot, index) => (
          <View key={index} style={[styles.dot, { backgroundColor: dot.color }]} />
        ))}
      </View>
    </Pressable>
  )
}

const styles = StyleSheet.create({
  cell: { minHeight: MIN_TARGET_SIZE, alignSelf: 'stretch', alignItems: 'center', gap: 2 },
  number: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
  },
  dots: { flexDirection: 'row', gap: 2 },
  dot: { width: 5, height: 5, borderRadius: RADIUS.pill },
  pressed: { opacity: PRESSED_OPACITY },
})
