import { StyleSheet, View } from 'react-native'
import type { Tone } from '@/theme/colors'
import { RADIUS, SPACE } from '@/theme/metrics'
import { useTheme } from '@/theme/useTheme'
import { AppText } from './AppText'
import { Icon, type IconName } from './Icon'

export interface BadgeProps {
  label: string
  icon: IconName
  tone: Tone
}

export const Badge = ({ label, icon, tone }: BadgeProps) => {
  const { colors } = useTheme()

  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon isInline name={icon} size={13} color={tone} />
      <AppText variant="badge" color={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: RADIUS.badge,
  },
  label: { flexShrink: 1 },
})
