import { StyleSheet, View } from 'react-native'
import { Icon } from '@/components/Icon'
import { RADIUS, SPACE } from '@/theme/metrics'
import { useTheme } from '@/theme/useTheme'

const ROWS = [
  { tone: 'accent', titleWidth: '64%', isSelected: true },
  { tone: 'warning', titleWidth: '50%', isSelected: false },
  { tone: 'success', titleWidth: '76%', isSelected: true },
] as const

interface PreviewIllustrationProps {
  rowCount: 2 | 3
}

/** A drawing of event rows, of which one is deselected. */
export const PreviewIllustration = ({ rowCount }: PreviewIllustrationProps) => {
  const { colors } = useTheme()

  return (
    <View aria-hidden style={[styles.panel, { backgroundColor: colors.accentTint }]}>
      {ROWS.slice(0, rowCount).map(({ tone, titleWidth, isSelected }) => (
        <View
          key={tone}
          style={[
            styles.row,
            { backgroundColor: colors.surface },
            !isSelected && styles.deselectedRow,
          ]}>
          <View style={[styles.bar, { backgroundColor: colors[tone] }]} />
          <View style={styles.lines}>
            <View
              style={[styles.titleLine, { width: titleWidth, backgroundColor: colors.decoration }]}
            />
            <View style={[styles.detailLine, { backgroundColor: colors.separator }]} />
          </View>
          <Icon
            name={isSelected ? 'check-circle' : 'checkbox-blank-circle-outline'}
            size={24}
            color={isSelected ? 'accent' : 'secondaryText'}
          />
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  panel: {
    alignItems: 'center',
    gap: 7,
    marginBottom: SPACE.lg,
    paddingVertical: SPACE.lg,
    borderRadius: RADIUS.control,
  },
  row: {
    width: '80%',
    maxWidth: 300,
    height: 40,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 10,
    borderRadius: RADIUS.tile,
  },
  deselectedRow: { width: '74%', maxWidth: 278, opacity: 0.55 },
  bar: { width: 4, height: 24, borderRadius: RADIUS.pill },
  lines: { flex: 1, gap: 6 },
  titleLine: { height: 7, borderRadius: RADIUS.pill },
  detailLine: { width: '34%', height: 6, borderRadius: RADIUS.pill },
})
