import { ActivityIndicator, StyleSheet } from 'react-native'
import Animated, { ZoomIn } from 'react-native-reanimated'
import type { Tone } from '@/theme/colors'
import { MOTION_DURATION_MS, RADIUS } from '@/theme/metrics'
import { useIsShortLayout } from '@/theme/useIsShortLayout'
import { useTheme } from '@/theme/useTheme'
import { Icon, type IconName } from './Icon'

// Reanimated skips layout animations when the system's reduced motion setting is on.
const ENTERING_ANIMATION = ZoomIn.duration(MOTION_DURATION_MS)

export interface StatusTileProps {
  icon: IconName | 'spinner'
  tone?: Tone
}

export const StatusTile = ({ icon, tone = 'accent' }: StatusTileProps) => {
  const { colors } = useTheme()
  const isShort = useIsShortLayout()
  // The light neutral tint equals the screen background.
  const backgroundColor = tone === 'neutral' ? colors.controlFill : colors[`${tone}Tint`]

  return (
    <Animated.View
      entering={ENTERING_ANIMATION}
      style={[styles.tile, isShort && styles.smallTile, { backgroundColor }]}>
      {icon === 'spinner' ? (
        <ActivityIndicator
          aria-label="Loading"
          size={isShort ? 'small' : 'large'}
          color={colors[tone]}
        />
      ) : (
        <Icon name={icon} size={isShort ? 28 : 38} color={tone} />
      )}
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  tile: {
    width: 72,
    height: 72,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.largeTile,
  },
  smallTile: { width: 48, height: 48, borderRadius: RADIUS.card },
})
