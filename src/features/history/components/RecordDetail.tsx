import { useMemo } from 'react'
import { ActivityIndicator, StyleSheet } from 'react-native'
import { GroupedList } from '@/components/GroupedList'
import { NoticeBanner } from '@/components/NoticeBanner'
import { SPACE } from '@/theme/metrics'
import { useTheme } from '@/theme/useTheme'
import type { ImportRecord } from '@/types/history'
import { useRecordOutcomes } from '../hooks/useRecordOutcomes'
import { OutcomeRow } from './OutcomeRow'
import { groupOutcomes } from './outcomeStatus'
import { RecordHeader } from './RecordHeader'

interface RecordDetailProps {
  record: ImportRecord
}

export const RecordDetail = ({ record }: RecordDetailProps) => {
  const { colors } = useTheme()
  const { status, outcomes, reloadOutcomes } = useRecordOutcomes(record)
  const sections = useMemo(
    () => [{ title: 'Events', items: groupOutcomes(outcomes).flatMap(({ items }) => items) }],
    [outcomes],
  )

  return (
    <GroupedList
      sections={sections}
      renderRow={(outcome, position) => <OutcomeRow outcome={outcome} hasBadge {...position} />}
      header={
        <>
          <RecordHeader record={record} />
          {status === 'loading' && (
            <ActivityIndicator
              aria-label="Loading events"
              color={colors.secondaryText}
              style={styles.spinner}
            />
          )}
          {status === 'failed' && (
            <NoticeBanner
              icon="alert-circle"
              tone="error"
              message="The list of events could not be read."
              actions={[{ label: 'Reload', onPress: reloadOutcomes }]}
            />
          )}
        </>
      }
    />
  )
}

const styles = StyleSheet.create({
  spinner: { margin: SPACE.xl },
})
