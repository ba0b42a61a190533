import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { getRowPosition } from '@/components/GroupedRow'
import { Icon } from '@/components/Icon'
import { SectionHeader } from '@/components/SectionHeader'
import { TextButton } from '@/components/TextButton'
import { RecordRow } from '@/features/history/components/RecordRow'
import { useAppStore } from '@/store/StoreProvider'
import { SPACE } from '@/theme/metrics'

const RECENT_RECORD_COUNT = 3

interface RecentRecordsProps {
  onOpenHistory: () => void
  onOpenRecord: (recordId: string) => void
}

export const RecentRecords = ({ onOpenHistory, onOpenRecord }: RecentRecordsProps) => {
  const isLoaded = useAppStore(state => state.historyStatus === 'ready')
  const records = useAppStore(state => state.records).slice(0, RECENT_RECORD_COUNT)

  if (records.length === 0 && !isLoaded) return null

  if (records.length === 0) {
    return (
      <View style={styles.empty}>
        <Icon name="tray-arrow-down" size={40} color="decoration" />
        <AppText variant="detail" color="secondaryText" align="center">
          No imports yet. Open an .ics file from any app or choose one here.
        </AppText>
      </View>
    )
  }

  return (
    <>
      <SectionHeader
        title="Recent"
        action={<TextButton label="See all" onPress={onOpenHistory} />}
      />
      {records.map((record, index) => (
        <RecordRow
          key={record.id}
          record={record}
          onOpen={onOpenRecord}
          {...getRowPosition(index, records.length)}
        />
      ))}
    </>
  )
}

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.md,
    paddingHorizontal: 40,
    paddingVertical: SPACE.lg,
  },
})
