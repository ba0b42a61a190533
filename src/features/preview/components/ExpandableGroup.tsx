import { useState } from 'react'
import { AppText } from '@/components/AppText'
import { getRowPosition, GroupedRow } from '@/components/GroupedRow'
import { LabelValueRow, type LabelValue } from '@/components/LabelValueRow'
import { SectionHeader } from '@/components/SectionHeader'
import { formatNumber } from '@/features/formatting/countFormat'

const INITIAL_ROW_COUNT = 6
const PAGE_ROW_COUNT = 100

interface ExpandableGroupProps {
  title: string
  rows: LabelValue[]
}

/** A titled card that shows its first rows, and the others on request. Omitted without rows. */
export const ExpandableGroup = ({ title, rows }: ExpandableGroupProps) => {
  const [rowLimit, setRowLimit] = useState(INITIAL_ROW_COUNT)
  if (rows.length === 0) return null

  // One hidden row would take no more space than the button that reveals it.
  const visibleRows = rows.length > rowLimit + 1 ? rows.slice(0, rowLimit) : rows
  const nextPageRowCount = Math.min(rows.length - visibleRows.length, PAGE_ROW_COUNT)

  return (
    <>
      <SectionHeader title={title} />
      {visibleRows.map((row, index) => (
        <LabelValueRow key={index} {...row} {...getRowPosition(index, rows.length)} />
      ))}
      {nextPageRowCount > 0 && (
        <GroupedRow isLast onPress={() => setRowLimit(rowLimit + PAGE_ROW_COUNT)}>
          <AppText color="accent">Show {formatNumber(nextPageRowCount)} more</AppText>
        </GroupedRow>
      )}
    </>
  )
}
