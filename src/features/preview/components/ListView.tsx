import type { FlashListRef } from '@shopify/flash-list'
import { useCallback, useEffect, useMemo, useRef } from 'react'
import { KeyboardSafeArea } from '@/components/KeyboardSafeArea'
import { useAnnouncement } from '@/components/useAnnouncement'
import { formatCount } from '@/features/formatting/countFormat'
import { useIsShortLayout } from '@/theme/useIsShortLayout'
import type { DroppedEvent, ParsedEvent } from '@/types/event'
import type { PreviewListState } from '../hooks/usePreviewList'
import { buildDroppedItems, buildListItems, type PreviewListItem } from '../listItems'
import { EntryList } from './EntryList'
import { NoResults } from './NoResults'
import { PreviewNotices } from './PreviewNotices'
import { PreviewToolbar } from './PreviewToolbar'

interface ListViewProps {
  events: ParsedEvent[]
  droppedEvents: DroppedEvent[]
  list: PreviewListState
  onOpenEvent: (eventId: string) => void
}

export const ListView = ({ events, droppedEvents, list, onOpenEvent }: ListViewProps) => {
  const { entries, visibleEntries, query, sortOrder, filter } = list
  const listRef = useRef<FlashListRef<PreviewListItem>>(null)
  const isToolbarPinned = !useIsShortLayout()
  const showsWholeFile = visibleEntries.length === entries.length
  const hasSearchResults = !showsWholeFile && visibleEntries.length > 0
  useAnnouncement(hasSearchResults ? `${formatCount(visibleEntries.length, 'event')} shown` : null)

  const items = useMemo(() => {
    const eventItems = buildListItems(visibleEntries, sortOrder)
    return showsWholeFile ? eventItems.concat(buildDroppedItems(droppedEvents)) : eventItems
  }, [droppedEvents, showsWholeFile, sortOrder, visibleEntries])

  useEffect(() => {
    listRef.current?.scrollToTop()
  }, [filter, query, sortOrder])

  const handleShowGroup = useCallback(
    (headerType: PreviewListItem['type']) =>
      listRef.current?.scrollToIndex({ index: items.findIndex(item => item.type === headerType) }),
    [items],
  )

  return (
    <KeyboardSafeArea>
      {isToolbarPinned && <PreviewToolbar list={list} />}
      <EntryList
        ref={listRef}
        items={items}
        header={
          <>
            {!isToolbarPinned && <PreviewToolbar list={list} />}
            {showsWholeFile && <PreviewNotices events={events} onShowGroup={handleShowGroup} />}
          </>
        }
        footer={items.length === 0 ? <NoResults list={list} /> : null}
        onOpenEvent={onOpenEvent}
      />
    </KeyboardSafeArea>
  )
}
