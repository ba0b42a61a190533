import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { ColorDot } from '@/components/ColorDot'
import { GroupedRow, type RowPosition } from '@/components/GroupedRow'
import type { ColorName } from '@/theme/colors'
import { SPACE } from '@/theme/metrics'

export interface LabelValue {
  label: string
  caption?: string
  value: string
  valueColor?: ColorName
  /** A device calendar's colour. */
  dotColor?: string
}

/** The value moves below the label when one line cannot hold both. */
export const LabelValueRow = ({
  label,
  caption,
  value,
  valueColor = 'secondaryText',
  dotColor,
  ...position
}: LabelValue & RowPosition) => (
  <GroupedRow accessible {...position}>
    {dotColor !== undefined && <ColorDot color={dotColor} />}
    <View style={styles.content}>
      <View style={styles.text}>
        <AppText numberOfLines={3}>{label}</AppText>
        {caption !== undefined && (
          <AppText variant="caption" color="secondaryText" numberOfLines={2}>
            {caption}
          </AppText>
        )}
      </View>
      <AppText variant="detail" color={valueColor} style={styles.text}>
        {value}
      </AppText>
    </View>
  </GroupedRow>
)

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
  },
  text: { flexShrink: 1 },
})
