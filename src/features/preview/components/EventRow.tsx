import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { Badge, type BadgeProps } from '@/components/Badge'
import { GroupedRow, type RowPosition } from '@/components/GroupedRow'
import { getRowAction } from '@/features/matching/rowAction'
import { isSeries } from '@/features/recurrence/isSeries'
import { selectEvent } from '@/store/selectors'
import { useAppStore } from '@/store/StoreProvider'
import { SPACE } from '@/theme/metrics'
import { useIsNarrowLayout } from '@/theme/useIsNarrowLayout'
import { describeRow, type RowDescription } from '../describeRow'
import { hasEntryOverlap, type PreviewEntry } from '../previewEntry'
import { listRowBadges } from './eventBadges'
import { EventRowText } from './EventRowText'
import { RowCheckbox } from './RowCheckbox'

const CHECKBOX_WIDTH = 54
/** The longest line that leaves room for a badge beside it. */
const MAX_SHORT_LINE_LENGTH = 20

const hasOnlyShortLines = ({ title, previousTime, time, reason }: RowDescription) =>
  [title, previousTime, time, reason].every(line => (line?.length ?? 0) <= MAX_SHORT_LINE_LENGTH)

const buildAccessibleName = (text: RowDescription, badges: BadgeProps[], isRepeating: boolean) =>
  [
    text.title,
    text.time,
    text.previousTime && `was ${text.previousTime}`,
    isRepeating && 'repeats',
    text.location,
    ...badges.map(badge => badge.label),
    text.outcome,
    text.reason,
  ]
    .filter(Boolean)
    .join(', ')

interface EventRowProps extends RowPosition {
  entry: PreviewEntry
  showsDate: boolean
  onOpen: (eventId: string) => void
}

/** Subscribes to its own event, so that a choice renders only the row that it changes. */
export const EventRow = memo(({ entry, showsDate, isFirst, isLast, onOpen }: EventRowProps) => {
  const event = useAppStore(state => selectEvent(state, entry.event.id) ?? entry.event)
  const hasOverlap = useAppStore(state => hasEntryOverlap(entry, state.overlaps.get(event.id)))
  const isNarrow = useIsNarrowLayout()

  const text = describeRow(event, entry.occurrence, showsDate)
  const badges = listRowBadges(event, hasOverlap)
  const isStatusTrailing = !isNarrow && badges.length <= 1 && hasOnlyShortLines(text)
  const status = (badges.length > 0 || text.outcome !== null) && (
    <View style={isStatusTrailing ? styles.trailingStatus : styles.statusLine}>
      {badges.map(badge => (
        <Badge key={badge.label} {...badge} />
      ))}
      {text.outcome !== null && (
        <AppText
          variant="caption"
          color={getRowAction(event) === 'remove' ? 'error' : 'secondaryText'}>
          {text.outcome}
        </AppText>
      )}
    </View>
  )

  // The checkbox overlays the row as its sibling: screen readers cannot reach a nested control.
  return (
    <View>
      <RowCheckbox
        event={event}
        label={text.title}
        style={[styles.checkbox, isLast && styles.lastCheckbox]}
      />
      <GroupedRow
        aria-label={buildAccessibleName(text, badges, isSeries(event))}
        isFirst={isFirst}
        isLast={isLast}
        hasChevron
        onPress={() => onOpen(event.id)}
        style={styles.row}>
        <View style={styles.content}>
          <EventRowText event={event} text={text} />
          {!isStatusTrailing && status}
        </View>
        {isStatusTrailing && status}
      </GroupedRow>
    </View>
  )
})

const styles = StyleSheet.create({
  checkbox: {
    position: 'absolute',
    zIndex: 1,
    top: 0,
    bottom: 0,
    start: SPACE.lg,
    width: CHECKBOX_WIDTH,
  },
  lastCheckbox: { bottom: SPACE.md },
  row: { gap: SPACE.xs, paddingStart: CHECKBOX_WIDTH, paddingEnd: SPACE.sm },
  content: { flex: 1 },
  trailingStatus: { alignItems: 'flex-end', gap: 2 },
  statusLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: SPACE.xs,
    marginTop: SPACE.xs,
  },
})
