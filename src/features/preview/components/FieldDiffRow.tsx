import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { GroupedRow, type RowPosition } from '@/components/GroupedRow'
import { FIELD_LABELS } from '@/features/formatting/eventFormat'
import { useIsNarrowLayout } from '@/theme/useIsNarrowLayout'
import type { FieldDiff } from '../fieldDiffs'

interface FieldDiffRowProps extends RowPosition {
  diff: FieldDiff
}

export const FieldDiffRow = ({
  diff: { field, change, editedValue },
  ...position
}: FieldDiffRowProps) => {
  const isNarrow = useIsNarrowLayout()

  return (
    <GroupedRow {...position} style={[styles.row, isNarrow && styles.stackedRow]}>
      <AppText variant="detail" color={isNarrow ? 'text' : 'secondaryText'} style={styles.label}>
        {FIELD_LABELS[field]}
      </AppText>
      <View style={styles.values}>
        {change && (
          <>
            <AppText
              aria-label={`Was: ${change.before}`}
              variant="detail"
              color="secondaryText"
              style={styles.strikethrough}>
              {change.before}
            </AppText>
            <AppText aria-label={`Now: ${change.after}`} variant="detailStrong" color="changed">
              {change.after}
            </AppText>
          </>
        )}
        {editedValue !== null && (
          <AppText variant="detail" color="warning">
            Your edit: {editedValue}
          </AppText>
        )}
      </View>
    </GroupedRow>
  )
}

const styles = StyleSheet.create({
  row: { minHeight: 0, alignItems: 'flex-start' },
  stackedRow: { flexDirection: 'column', alignItems: 'stretch', gap: 2 },
  label: { minWidth: 76 },
  values: { flexShrink: 1, gap: 2 },
  strikethrough: { textDecorationLine: 'line-through' },
})
