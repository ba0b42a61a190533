import { NoticeBanner } from '@/components/NoticeBanner'
import { formatCount } from '@/features/formatting/countFormat'
import { useAppStore } from '@/store/StoreProvider'

export const UnreadableHistoryNotice = () => {
  const hasFailed = useAppStore(state => state.historyStatus === 'failed')
  const unreadableCount = useAppStore(state => state.unreadableRecordCount)
  const loadHistory = useAppStore(state => state.loadHistory)

  if (hasFailed) {
    return (
      <NoticeBanner
        message="Your history could not be read."
        actions={[{ label: 'Try again', onPress: loadHistory }]}
      />
    )
  }
  if (unreadableCount === 0) return null

  const entries = formatCount(unreadableCount, 'history entry', 'history entries')
  return <NoticeBanner message={`${entries} could not be read. Your calendar is not affected.`} />
}
