import { StyleSheet, View } from 'react-native'
import type { Tone } from '@/theme/colors'
import { RADIUS } from '@/theme/metrics'
import { useTheme } from '@/theme/useTheme'
import { Icon, type IconName } from './Icon'

export interface IconTileProps {
  icon: IconName
  tone?: Tone
}

export const IconTile = ({ icon, tone = 'accent' }: IconTileProps) => {
  const { colors } = useTheme()

  return (
    <View style={[styles.tile, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon name={icon} color={tone} />
    </View>
  )
}

const styles = StyleSheet.create({
  tile: {
    width: 32,
    height: 32,
    borderRadius: RADIUS.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
})
