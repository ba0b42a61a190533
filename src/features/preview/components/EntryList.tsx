import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list'
import { useCallback, type ReactElement, type Ref } from 'react'
import { Keyboard } from 'react-native'
import { SectionHeader } from '@/components/SectionHeader'
import { formatLongDay } from '@/features/formatting/dateFormat'
import type { PreviewListItem } from '../listItems'
import { DroppedEventRow } from './DroppedEventRow'
import { EventRow } from './EventRow'
import { MissingGroupHeader } from './MissingGroupHeader'

// With an anchor, FlashList follows the first visible row to its new position after a sort.
const NO_SCROLL_ANCHOR = { disabled: true }

const getItemKey = (item: PreviewListItem) => item.key
const getItemType = (item: PreviewListItem) => item.type

interface EntryListProps {
  ref?: Ref<FlashListRef<PreviewListItem>>
  items: PreviewListItem[]
  header: ReactElement
  footer?: ReactElement | null
  onOpenEvent: (eventId: string) => void
}

export const EntryList = ({ ref, items, header, footer, onOpenEvent }: EntryListProps) => {
  const renderItem = useCallback(
    ({ item }: ListRenderItemInfo<PreviewListItem>) => {
      switch (item.type) {
        case 'dayHeader':
          return <SectionHeader title={formatLongDay(item.day)} />
        case 'missingHeader':
          return <MissingGroupHeader eventIds={item.eventIds} />
        case 'droppedHeader':
          return <SectionHeader title="Could not be read" />
        case 'dropped':
          return <DroppedEventRow event={item.event} isFirst={item.isFirst} isLast={item.isLast} />
        case 'event':
          return (
            <EventRow
              entry={item.entry}
              showsDate={item.showsDate}
              isFirst={item.isFirst}
              isLast={item.isLast}
              onOpen={onOpenEvent}
            />
          )
      }
    },
    [onOpenEvent],
  )

  return (
    <FlashList
      ref={ref}
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      automaticallyAdjustKeyboardInsets
      onScrollBeginDrag={Keyboard.dismiss}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header}
      ListFooterComponent={footer}
    />
  )
}
