import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { CountCard } from '@/components/CountCard'
import { useAnnouncement } from '@/components/useAnnouncement'
import { formatCount } from '@/features/formatting/countFormat'
import { SPACE, TEXT_MARGIN } from '@/theme/metrics'
import { useIsNarrowLayout } from '@/theme/useIsNarrowLayout'
import { useIsShortLayout } from '@/theme/useIsShortLayout'
import type { ImportPlan } from '@/types/plan'

interface PlanOverviewProps {
  plan: ImportPlan
  checkItemCount: number
}

export const PlanOverview = ({
  plan: { counts, operations },
  checkItemCount,
}: PlanOverviewProps) => {
  const isNarrow = useIsNarrowLayout()
  const isShort = useIsShortLayout()
  // In these layouts the list of warnings starts below the visible area.
  const showsCheckHint = checkItemCount > 0 && (isNarrow || isShort)
  const hasOperations = operations.length > 0
  const title = hasOperations ? 'Ready to import' : 'Nothing to import'
  useAnnouncement(title)

  return (
    <>
      <View style={styles.heading}>
        <AppText role="heading" variant={isNarrow ? 'heading' : 'title'}>
          {title}
        </AppText>
        <AppText variant="detail" color="secondaryText">
          {hasOperations
            ? 'Nothing has been written yet.'
            : 'No selected event needs adding or changing.'}
        </AppText>
        {showsCheckHint && (
          <AppText variant="detailMedium" color="warning">
            {formatCount(checkItemCount, 'item')} to check below.
          </AppText>
        )}
      </View>
      <CountCard
        items={[
          { label: 'New', count: counts.created, tone: 'success' },
          { label: 'Updated', count: counts.updated, tone: 'changed' },
          { label: 'Removed', count: counts.removed, tone: 'error', isHiddenAtZero: true },
          { label: 'Skipped', count: counts.skipped, tone: 'neutral' },
          { label: 'Flagged', count: counts.flagged, tone: 'warning' },
        ]}
      />
    </>
  )
}

const styles = StyleSheet.create({
  heading: { marginHorizontal: TEXT_MARGIN, marginTop: SPACE.sm, marginBottom: SPACE.lg },
})
