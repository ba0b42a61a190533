import { StyleSheet, View } from 'react-native'
import { Button } from '@/components/Button'
import { StatusMessage } from '@/components/StatusMessage'
import { SPACE } from '@/theme/metrics'
import type { PreviewListState } from '../hooks/usePreviewList'

interface NoResultsProps {
  list: PreviewListState
}

/** Sits at the top of the list, where the keyboard does not cover it. */
export const NoResults = ({ list }: NoResultsProps) => {
  const handleShowAll = () => {
    list.setQuery('')
    list.setFilter('all')
  }
  const message =
    list.filterCounts.all > 0
      ? 'The filter hides the events that match your search.'
      : 'Check the spelling, or try fewer words.'

  return (
    <View style={styles.container}>
      {list.isSearchPending ? (
        <StatusMessage icon="spinner" title="Searching" />
      ) : (
        <>
          <StatusMessage icon="magnify" title="No matching events" message={message} />
          <Button label="Show all events" variant="secondary" onPress={handleShowAll} />
        </>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { gap: SPACE.xl, paddingHorizontal: SPACE.xxl, paddingVertical: SPACE.xl },
})
