import { StyleSheet, View } from 'react-native'
import type { ChoiceOption } from '@/components/ChoiceProps'
import { FilterChips } from '@/components/FilterChips'
import { SegmentedControl } from '@/components/SegmentedControl'
import { formatNumber } from '@/features/formatting/countFormat'
import { SPACE } from '@/theme/metrics'
import type { PreviewFilter } from '../filterEntries'
import type { PreviewListState } from '../hooks/usePreviewList'
import type { SortOrder } from '../sortEntries'
import { SearchField } from './SearchField'

const SORT_OPTIONS: ChoiceOption<SortOrder>[] = [
  { value: 'date', label: 'Date' },
  { value: 'name', label: 'Name' },
]

const FILTER_LABELS: Record<PreviewFilter, string> = {
  all: 'All',
  new: 'New',
  changed: 'Changed',
  duplicate: 'Duplicate',
  warning: 'Warning',
  cancelled: 'Cancelled',
  past: 'Past',
}

interface PreviewToolbarProps {
  list: PreviewListState
}

export const PreviewToolbar = ({ list }: PreviewToolbarProps) => {
  const filterOptions = list.filters.map(filter => ({
    value: filter,
    label: `${FILTER_LABELS[filter]} ${formatNumber(list.filterCounts[filter])}`,
  }))

  const hasFilters = filterOptions.length > 1

  return (
    <View style={hasFilters ? styles.withFilters : styles.withoutFilters}>
      <View style={styles.searchRow}>
        <SearchField value={list.query} onChange={list.setQuery} />
        <SegmentedControl
          label="Sort by"
          isCompact
          options={SORT_OPTIONS}
          value={list.sortOrder}
          onChange={list.setSortOrder}
        />
      </View>
      {hasFilters && (
        <FilterChips
          label="Filter"
          options={filterOptions}
          value={list.filter}
          onChange={list.setFilter}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  withFilters: { paddingBottom: SPACE.xs },
  withoutFilters: { paddingBottom: SPACE.sm },
  searchRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
  },
})
