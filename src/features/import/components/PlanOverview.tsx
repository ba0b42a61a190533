import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { CountCard } from '@/components/CountCard'
import { useAnnouncement } from '@/components/useAnnouncement'
import { SPACE, TEXT_MARGIN } from '@/theme/metrics'
import type { ImportPlan } from '@/types/plan'

interface PlanOverviewProps {
  plan: ImportPlan
}

export const PlanOverview = ({ plan: { counts, operations } }: PlanOverviewProps) => {
  const hasOperations = operations.length > 0
  const title = hasOperations ? 'Ready to import' : 'Nothing to import'
  useAnnouncement(title)

  return (
    <>
      <View style={styles.heading}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText variant="detail" color="secondaryText">
          {hasOperations
            ? 'Nothing has been written yet.'
            : 'No selected event needs adding or changing.'}
        </AppText>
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
