import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { ColorDot } from '@/components/ColorDot'
import { GroupedRow, type RowPosition } from '@/components/GroupedRow'
import { Icon, type IconName } from '@/components/Icon'
import { SPACE } from '@/theme/metrics'

interface SettingRowProps extends RowPosition {
  label: string
  value: string
  dotColor?: string
  icon?: IconName
  isExpanded?: boolean
  onPress?: () => void
}

export const SettingRow = ({
  label,
  value,
  dotColor,
  icon,
  isExpanded,
  ...rowProps
}: SettingRowProps) => (
  <GroupedRow accessible aria-label={`${label}, ${value}`} aria-expanded={isExpanded} {...rowProps}>
    <View style={styles.content}>
      <AppText>{label}</AppText>
      <View style={styles.value}>
        {dotColor !== undefined && <ColorDot color={dotColor} />}
        <AppText color="secondaryText" numberOfLines={2} style={styles.valueText}>
          {value}
        </AppText>
      </View>
    </View>
    {icon && (
      <View style={styles.icon}>
        <Icon name={icon} color="decoration" />
      </View>
    )}
  </GroupedRow>
)

const styles = StyleSheet.create({
  // A value that does not fit beside the label wraps to its own line.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.lg,
  },
  value: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  valueText: { flexShrink: 1 },
  icon: { marginHorizontal: -SPACE.xs },
})
