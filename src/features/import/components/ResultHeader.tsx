import { StyleSheet, View } from 'react-native'
import { StatusMessage } from '@/components/StatusMessage'
import { TextButton } from '@/components/TextButton'
import { RecordCountCard } from '@/features/history/components/RecordCountCard'
import { useRetryAction } from '@/features/history/hooks/useRetryAction'
import { SPACE, TEXT_MARGIN } from '@/theme/metrics'
import { useIsNarrowLayout } from '@/theme/useIsNarrowLayout'
import type { ImportRecord } from '@/types/history'
import { describeResult } from './describeResult'

interface ResultHeaderProps {
  record: ImportRecord
}

export const ResultHeader = ({ record }: ResultHeaderProps) => {
  const isNarrow = useIsNarrowLayout()
  const retryAction = useRetryAction(record)

  return (
    <>
      <View style={[styles.status, retryAction && styles.statusWithAction]}>
        <StatusMessage titleVariant={isNarrow ? 'heading' : 'title'} {...describeResult(record)} />
        {retryAction && <TextButton variant="bodyStrong" {...retryAction} />}
      </View>
      <RecordCountCard record={record} />
    </>
  )
}

const styles = StyleSheet.create({
  status: { margin: TEXT_MARGIN, marginTop: SPACE.xl },
  statusWithAction: { marginBottom: SPACE.sm },
})
