import { StyleSheet, View } from 'react-native'
import type { ColorName } from '@/theme/colors'
import { SPACE } from '@/theme/metrics'
import { AppText } from './AppText'
import { ColorDot } from './ColorDot'
import { GroupedRow, type RowPosition } from './GroupedRow'
import { Icon, type IconName } from './Icon'

export interface LabelValue {
  label: string
  caption?: string
  value: string
  valueColor?: ColorName
  /** A device calendar's colour, shown before the label. */
  labelDotColor?: string
  /** A device calendar's colour, shown before the value. */
  valueDotColor?: string
}

interface LabelValueRowProps extends LabelValue, RowPosition {
  icon?: IconName
  'aria-expanded'?: boolean
  onPress?: () => void
}

/** The value moves below the label when one line cannot hold both. */
export const LabelValueRow = ({
  label,
  caption,
  value,
  valueColor = 'secondaryText',
  labelDotColor,
  valueDotColor,
  icon,
  ...rowProps
}: LabelValueRowProps) => (
  <GroupedRow
    accessible
    aria-label={[label, value, caption].filter(Boolean).join(', ')}
    {...rowProps}>
    {labelDotColor !== undefined && <ColorDot color={labelDotColor} />}
    <View style={styles.content}>
      <View style={styles.line}>
        <AppText numberOfLines={3} style={styles.text}>
          {label}
        </AppText>
        <View style={styles.value}>
          {valueDotColor !== undefined && <ColorDot color={valueDotColor} />}
          <AppText variant="detail" color={valueColor} numberOfLines={3} style={styles.text}>
            {value}
          </AppText>
        </View>
      </View>
      {caption !== undefined && (
        <AppText variant="caption" color="secondaryText" numberOfLines={2}>
          {caption}
        </AppText>
      )}
    </View>
    {icon && (
      <View style={styles.icon}>
        <Icon name={icon} color="decoration" />
      </View>
    )}
  </GroupedRow>
)

const styles = StyleSheet.create({
  content: { flex: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
  },
  value: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  text: { flexShrink: 1 },
  icon: { marginHorizontal: -SPACE.xs },
})
