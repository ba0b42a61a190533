import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { formatNumber } from '@/features/formatting/countFormat'
import type { Tone } from '@/theme/colors'
import { MAX_CONTENT_WIDTH, SPACE } from '@/theme/metrics'
import { useTheme } from '@/theme/useTheme'
import { AppText } from './AppText'
import { Card } from './Card'

const MIN_COLUMN_WIDTH = 68
/** Width of a four-digit count in the `title` style, with a margin on each side. */
const WIDE_COUNT_WIDTH = 96

export interface CountItem {
  label: string
  count: number
  tone: Tone
  isHiddenAtZero?: boolean
}

interface CountCardProps {
  items: CountItem[]
}

/** Zero counts are omitted when they would cause a second row. */
const listVisibleItems = (items: CountItem[], availableWidth: number) => {
  const defaultItems = items.filter(item => item.count > 0 || !item.isHiddenAtZero)
  const nonZeroItems = items.filter(item => item.count > 0)
  const fitsOneRow = defaultItems.length * MIN_COLUMN_WIDTH <= availableWidth
  return fitsOneRow || nonZeroItems.length === 0 ? defaultItems : nonZeroItems
}

export const CountCard = ({ items }: CountCardProps) => {
  const { colors } = useTheme()
  const { width, fontScale } = useWindowDimensions()

  const availableWidth = (Math.min(width, MAX_CONTENT_WIDTH) - 2 * SPACE.lg) / fontScale
  const visibleItems = listVisibleItems(items, availableWidth)
  const rowCount = Math.ceil((visibleItems.length * MIN_COLUMN_WIDTH) / availableWidth)
  const columnCount = Math.ceil(visibleItems.length / rowCount)
  const needsSmallerFont =
    availableWidth / columnCount < WIDE_COUNT_WIDTH && items.some(({ count }) => count >= 1000)

  return (
    <Card style={styles.card}>
      {visibleItems.map(({ label, count, tone }, index) => (
        <View
          key={label}
          accessible
          aria-label={`${formatNumber(count)} ${label}`}
          style={[
            { width: `${Math.floor(100 / columnCount)}%`, borderColor: colors.separator },
            index % columnCount > 0 && styles.divided,
          ]}>
          <AppText
            variant={needsSmallerFont ? 'heading' : 'title'}
            color={count > 0 ? tone : 'neutral'}
            align="center">
            {formatNumber(count)}
          </AppText>
          <AppText variant="caption" color="secondaryText" align="center">
            {label}
          </AppText>
        </View>
      ))}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    rowGap: SPACE.md,
    paddingHorizontal: 0,
    paddingVertical: 14,
  },
  divided: { borderStartWidth: StyleSheet.hairlineWidth },
})
