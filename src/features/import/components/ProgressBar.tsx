import { StyleSheet, View } from 'react-native'
import Animated, { Easing, useAnimatedStyle, withTiming } from 'react-native-reanimated'
import { MOTION_DURATION_MS, RADIUS } from '@/theme/metrics'
import { useTheme } from '@/theme/useTheme'

interface ProgressBarProps {
  label: string
  /** From 0 to 100. */
  percentage: number
  valueText: string
}

export const ProgressBar = ({ label, percentage, valueText }: ProgressBarProps) => {
  const { colors } = useTheme()
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percentage}%` as const, {
      duration: MOTION_DURATION_MS,
      easing: Easing.linear,
    }),
  }))

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percentage)}
      aria-valuetext={valueText}
      style={[styles.track, { backgroundColor: colors.controlFill }]}>
      <Animated.View style={[styles.fill, { backgroundColor: colors.primaryButton }, widthStyle]} />
    </View>
  )
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: RADIUS.pill, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: RADIUS.pill },
})
