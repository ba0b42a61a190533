import { useCallback, useLayoutEffect, useMemo, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { Button } from '@/components/Button'
import type { ChoiceOption } from '@/components/ChoiceProps'
import { FilterChips } from '@/components/FilterChips'
import { ScreenContainer } from '@/components/ScreenContainer'
import { StatusView } from '@/components/StatusView'
import { EmptyHistory } from '@/features/history/components/EmptyHistory'
import { RecordList } from '@/features/history/components/RecordList'
import { UnreadableHistoryNotice } from '@/features/history/components/UnreadableHistoryNotice'
import { filterRecords } from '@/features/history/filterRecords'
import type { ScreenProps } from '@/navigation/routes'
import { useAppStore } from '@/store/StoreProvider'
import { SPACE, TEXT_MARGIN } from '@/theme/metrics'
import { useIsShortLayout } from '@/theme/useIsShortLayout'
import type { HistoryFilter } from '@/types/history'

const FILTER_OPTIONS: ChoiceOption<HistoryFilter>[] = [
  { value: 'all', label: 'All' },
  { value: 'imports', label: 'Imports' },
  { value: 'updates', label: 'Updates' },
  { value: 'undone', label: 'Undone' },
  { value: 'needsAttention', label: 'Needs attention' },
]

export const HistoryScreen = ({ navigation }: ScreenProps<'History'>) => {
  const status = useAppStore(state => state.historyStatus)
  const loadHistory = useAppStore(state => state.loadHistory)
  const allRecords = useAppStore(state => state.records)
  const [filter, setFilter] = useState<HistoryFilter>('all')
  const records = useMemo(() => filterRecords(allRecords, filter), [allRecords, filter])
  const isUnreadable = status === 'failed' && allRecords.length === 0

  // In a low window the title moves into the header, to leave room for the list.
  const isShort = useIsShortLayout()
  useLayoutEffect(() => {
    navigation.setOptions({ title: isShort ? 'History' : '' })
  }, [isShort, navigation])

  const handleOpenRecord = useCallback(
    (recordId: string) => navigation.navigate('HistoryDetail', { recordId }),
    [navigation],
  )

  const renderContent = () => {
    if (status === 'loading') return <StatusView icon="spinner" title="Reading your history" />
    if (isUnreadable) {
      return (
        <StatusView
          icon="history"
          tone="warning"
          title="Your history could not be read"
          message="Your calendar is not affected, and nothing has been deleted.">
          <Button label="Try again" onPress={loadHistory} />
        </StatusView>
      )
    }
    if (records.length === 0) {
      return <EmptyHistory filter={filter} onShowAll={() => setFilter('all')} />
    }
    // The key resets the scroll position for each filter.
    return <RecordList key={filter} records={records} onOpenRecord={handleOpenRecord} />
  }

  return (
    <ScreenContainer>
      <View style={styles.header}>
        {!isShort && (
          <AppText role="heading" variant="largeTitle" style={styles.title}>
            History
          </AppText>
        )}
        <FilterChips
          label="Filter history"
          options={FILTER_OPTIONS}
          value={filter}
          onChange={setFilter}
        />
      </View>
      {!isUnreadable && <UnreadableHistoryNotice />}
      {renderContent()}
    </ScreenContainer>
  )
}

const styles = StyleSheet.create({
  header: { gap: 6, marginBottom: SPACE.xs },
  title: { marginHorizontal: TEXT_MARGIN },
})
