import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list'
import { useCallback, useMemo, type ReactElement } from 'react'
import { groupByKey } from '@/features/collections/maps'
import { getRowPosition, type RowPosition } from './GroupedRow'
import { SectionHeader } from './SectionHeader'
import { useScrollPadding } from './useScrollPadding'

export interface ListSection<Item> {
  title: string
  items: readonly Item[]
}

type Cell<Item> =
  { type: 'header'; title: string } | { type: 'row'; item: Item; position: RowPosition }

interface GroupedListProps<Item> {
  /** A section without items is omitted. */
  sections: readonly ListSection<Item>[]
  renderRow: (item: Item, position: RowPosition) => ReactElement
  header?: ReactElement
  footer?: ReactElement
}

// FlashList otherwise anchors the first visible row, which scrolls a growing header out of view.
const NO_SCROLL_ANCHOR = { disabled: true }

/** Returns one section per distinct title, in order of first appearance. */
export const groupIntoSections = <Item,>(
  items: readonly Item[],
  getTitle: (item: Item) => string,
): ListSection<Item>[] =>
  Array.from(groupByKey(items, getTitle), ([title, group]) => ({ title, items: group }))

const listCells = <Item,>({ title, items }: ListSection<Item>): Cell<Item>[] => {
  const rows = items.map<Cell<Item>>((item, index) => ({
    type: 'row',
    item,
    position: getRowPosition(index, items.length),
  }))
  return rows.length > 0 ? [{ type: 'header', title }, ...rows] : []
}

const getCellType = (cell: Cell<unknown>) => cell.type

/** A virtualised list of titled groups of `GroupedRow`s. */
export const GroupedList = <Item,>({
  sections,
  renderRow,
  header,
  footer,
}: GroupedListProps<Item>) => {
  const scrollPadding = useScrollPadding()
  const cells = useMemo(() => sections.flatMap(listCells), [sections])
  const renderCell = useCallback(
    ({ item: cell }: ListRenderItemInfo<Cell<Item>>) =>
      cell.type === 'header' ? (
        <SectionHeader title={cell.title} />
      ) : (
        renderRow(cell.item, cell.position)
      ),
    [renderRow],
  )

  return (
    <FlashList
      data={cells}
      renderItem={renderCell}
      getItemType={getCellType}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      contentContainerStyle={scrollPadding}
    />
  )
}
