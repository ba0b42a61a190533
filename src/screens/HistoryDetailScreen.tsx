import { useCallback, useEffect, useLayoutEffect } from 'react'
import { ScreenContainer } from '@/components/ScreenContainer'
import { DeleteRecordButton } from '@/features/history/components/DeleteRecordButton'
import { RecordDetail } from '@/features/history/components/RecordDetail'
import { UndoFooter } from '@/features/history/components/UndoFooter'
import type { ScreenProps } from '@/navigation/routes'
import { useAppStore } from '@/store/StoreProvider'

export const HistoryDetailScreen = ({ navigation, route }: ScreenProps<'HistoryDetail'>) => {
  const record = useAppStore(state => state.records.find(({ id }) => id === route.params.recordId))
  const isDeleted = record === undefined

  const renderDeleteButton = useCallback(
    () => record && <DeleteRecordButton record={record} />,
    [record],
  )

  useLayoutEffect(() => {
    navigation.setOptions({ headerRight: renderDeleteButton })
  }, [navigation, renderDeleteButton])

  useEffect(() => {
    if (isDeleted) navigation.goBack()
  }, [isDeleted, navigation])

  if (isDeleted) return <ScreenContainer />

  return (
    <ScreenContainer footer={<UndoFooter record={record} />}>
      <RecordDetail record={record} />
    </ScreenContainer>
  )
}
