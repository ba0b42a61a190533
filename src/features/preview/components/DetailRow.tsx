import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { GroupedRow, type RowPosition } from '@/components/GroupedRow'
import type { IconName } from '@/components/Icon'
import { IconTile } from '@/components/IconTile'
import type { TextVariant } from '@/theme/typography'
import { truncateText } from '../truncateText'

export interface DetailContent {
  icon: IconName
  title: string
  titleVariant?: TextVariant
  /** Secondary lines below the title. */
  lines?: string[]
}

export const DetailRow = ({
  icon,
  title,
  titleVariant,
  lines = [],
  ...position
}: DetailContent & RowPosition) => (
  <GroupedRow {...position}>
    <IconTile icon={icon} />
    <View style={styles.text}>
      <AppText variant={titleVariant} selectable>
        {truncateText(title)}
      </AppText>
      {lines.map((line, index) => (
        <AppText key={index} variant="detail" color="secondaryText">
          {line}
        </AppText>
      ))}
    </View>
  </GroupedRow>
)

const styles = StyleSheet.create({
  text: { flex: 1, gap: 1 },
})
