import { StyleSheet } from 'react-native'
import { AppText } from '@/components/AppText'
import { Badge } from '@/components/Badge'
import type { ChoiceOption } from '@/components/ChoiceProps'
import { GroupedRow } from '@/components/GroupedRow'
import { SegmentedControl } from '@/components/SegmentedControl'
import { formatDayAndMonth } from '@/features/formatting/dateFormat'
import { useAppStore } from '@/store/StoreProvider'
import { SPACE } from '@/theme/metrics'
import type { DupAction, ParsedEvent } from '@/types/event'
import { getEventCategory } from '../eventCategory'
import { listFieldDiffs } from '../fieldDiffs'
import { listMatchCautions } from '../listMatchCautions'
import { EVENT_BADGES } from './eventBadges'
import { FieldDiffRow } from './FieldDiffRow'

const ACTION_OPTIONS: ChoiceOption<DupAction>[] = [
  { value: 'skip', label: 'Skip' },
  { value: 'update', label: 'Update' },
]

interface MatchGroupProps {
  event: ParsedEvent
}

/** How the event relates to its earlier import: the diff, and the choice to skip or update. */
export const MatchGroup = ({ event }: MatchGroupProps) => {
  const setDupAction = useAppStore(state => state.setDupAction)
  const setSelected = useAppStore(state => state.setSelected)
  const category = getEventCategory(event)
  if (!event.match || category === 'new') return null

  const isRemoval = event.status !== 'confirmed'
  const importDay = formatDayAndMonth(event.match.importedAt)
  const hasChangedSince = category === 'changed' || category === 'cancelled'

  const handleActionChange = (dupAction: DupAction) => {
    setDupAction(event.id, dupAction)
    // An update has no effect on a deselected row.
    if (dupAction === 'update' && !event.selected) setSelected([event.id], true)
  }

  return (
    <>
      <GroupedRow isFirst accessible style={styles.header}>
        <Badge {...EVENT_BADGES[category]} />
        <AppText variant="caption" color="secondaryText">
          {hasChangedSince ? `since your import on ${importDay}` : `imported on ${importDay}`}
        </AppText>
      </GroupedRow>
      {listFieldDiffs(event.match).map(diff => (
        <FieldDiffRow key={diff.field} diff={diff} />
      ))}
      <GroupedRow isLast style={styles.choice}>
        {listMatchCautions(event.match, isRemoval).map(caution => (
          <AppText key={caution} variant="detail">
            {caution}
          </AppText>
        ))}
        {isRemoval ? (
          <AppText variant="detail" color="secondaryText">
            {event.selected
              ? 'It will be removed from your calendar. You can undo that from History.'
              : 'It will stay in your calendar.'}
          </AppText>
        ) : (
          <SegmentedControl
            label="Action"
            options={ACTION_OPTIONS}
            value={event.selected ? event.dupAction : 'skip'}
            onChange={handleActionChange}
          />
        )}
      </GroupedRow>
    </>
  )
}

const styles = StyleSheet.create({
  header: { flexWrap: 'wrap', alignContent: 'center', rowGap: SPACE.xs, columnGap: SPACE.sm },
  choice: { flexDirection: 'column', alignItems: 'stretch', paddingVertical: 14 },
})
