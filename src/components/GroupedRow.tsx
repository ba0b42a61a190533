import type { ReactNode } from 'react'
import {
  Pressable,
  StyleSheet,
  View,
  type AccessibilityProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native'
import { CARD_SHADOW, RADIUS, SPACE } from '@/theme/metrics'
import { useTheme } from '@/theme/useTheme'
import { Icon } from './Icon'

export interface RowPosition {
  isFirst?: boolean
  isLast?: boolean
}

interface GroupedRowProps extends RowPosition, AccessibilityProps {
  /** Laid out horizontally and centred vertically. */
  children: ReactNode
  hasChevron?: boolean
  style?: StyleProp<ViewStyle>
  onPress?: () => void
}

export const getRowPosition = (index: number, rowCount: number): Required<RowPosition> => ({
  isFirst: index === 0,
  isLast: index === rowCount - 1,
})

/** One row of a card. It draws its own margins, corners and separator, so it can be a list cell. */
export const GroupedRow = ({
  isFirst,
  isLast,
  hasChevron,
  style,
  onPress,
  children,
  ...accessibilityProps
}: GroupedRowProps) => {
  const { colors } = useTheme()

  const getStyle = ({ pressed }: { pressed: boolean }) => [
    styles.row,
    { backgroundColor: pressed ? colors.controlFill : colors.surface },
    isFirst && styles.first,
    isLast && styles.last,
    hasChevron && styles.withChevron,
    style,
  ]
  const content = (
    <>
      {children}
      {hasChevron && <Icon name="chevron-right" color="decoration" />}
      {!isFirst && <View style={[styles.separator, { backgroundColor: colors.separator }]} />}
    </>
  )

  return onPress ? (
    <Pressable role="button" onPress={() => onPress()} style={getStyle} {...accessibilityProps}>
      {content}
    </Pressable>
  ) : (
    <View style={getStyle({ pressed: false })} {...accessibilityProps}>
      {content}
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    marginHorizontal: SPACE.lg,
    paddingHorizontal: SPACE.lg,
    paddingVertical: 10,
  },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: {
    marginBottom: SPACE.md,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
    boxShadow: CARD_SHADOW,
  },
  withChevron: { paddingEnd: SPACE.md },
  separator: {
    position: 'absolute',
    top: 0,
    start: SPACE.lg,
    end: 0,
    height: StyleSheet.hairlineWidth,
  },
})
