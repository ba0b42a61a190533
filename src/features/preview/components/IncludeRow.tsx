import { StyleSheet, Switch, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { GroupedRow } from '@/components/GroupedRow'
import { NoticeBanner } from '@/components/NoticeBanner'
import { canSelectEvent } from '@/features/matching/rowAction'
import { useAppStore } from '@/store/StoreProvider'
import { useTheme } from '@/theme/useTheme'
import type { ParsedEvent } from '@/types/event'

interface IncludeRowProps {
  event: ParsedEvent
}

export const IncludeRow = ({ event }: IncludeRowProps) => {
  const { colors } = useTheme()
  const setSelected = useAppStore(state => state.setSelected)

  if (!canSelectEvent(event)) {
    return (
      <NoticeBanner
        tone="error"
        icon="cancel"
        message="This event is cancelled, so it will not be added."
      />
    )
  }

  const isRemoval = event.status !== 'confirmed'
  const label = isRemoval ? 'Remove from calendar' : 'Include in import'
  return (
    <GroupedRow isFirst isLast>
      <View style={styles.text}>
        <AppText>{label}</AppText>
        {event.wasDeselected && (
          <AppText variant="caption" color="secondaryText">
            You left this out last time
          </AppText>
        )}
      </View>
      <Switch
        aria-label={label}
        value={event.selected}
        trackColor={{ true: isRemoval ? colors.error : colors.primaryButton }}
        thumbColor={colors.onPrimary}
        onValueChange={selected => setSelected([event.id], selected)}
        style={styles.switch}
      />
    </GroupedRow>
  )
}

const styles = StyleSheet.create({
  text: { flex: 1 },
  switch: { alignSelf: 'center' },
})
