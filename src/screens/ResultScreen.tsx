import { useMemo, useState } from 'react'
import { GroupedList } from '@/components/GroupedList'
import { ScreenContainer } from '@/components/ScreenContainer'
import { OutcomeRow } from '@/features/history/components/OutcomeRow'
import { groupOutcomes } from '@/features/history/components/outcomeStatus'
import { ResultFooter } from '@/features/import/components/ResultFooter'
import { ResultHeader } from '@/features/import/components/ResultHeader'
import type { ScreenProps } from '@/navigation/routes'
import { useAppStore } from '@/store/StoreProvider'

export const ResultScreen = ({ navigation }: ScreenProps<'Result'>) => {
  // Held in state because "Try again" replaces the store's run while this screen stays mounted.
  const [result] = useState(useAppStore(state => state.run?.result))
  const sections = useMemo(() => groupOutcomes(result?.outcomes ?? []), [result])

  if (!result) return <ScreenContainer />
  const { record } = result

  const handleViewInHistory = () =>
    navigation.reset({
      index: 2,
      routes: [
        { name: 'Home' },
        { name: 'History' },
        { name: 'HistoryDetail', params: { recordId: record.id } },
      ],
    })

  return (
    <ScreenContainer
      hasHeader={false}
      footer={
        <ResultFooter
          onDone={() => navigation.popTo('Home')}
          onViewInHistory={handleViewInHistory}
        />
      }>
      <GroupedList
        sections={sections}
        renderRow={(outcome, position) => (
          <OutcomeRow outcome={outcome} hasBadge={false} {...position} />
        )}
        header={<ResultHeader record={record} />}
      />
    </ScreenContainer>
  )
}
