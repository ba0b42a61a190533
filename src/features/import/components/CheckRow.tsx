import { memo } from 'react'
import { GroupedRow, type RowPosition } from '@/components/GroupedRow'
import { IconTile } from '@/components/IconTile'
import { RowText } from '@/components/RowText'
import { formatTitle } from '@/features/formatting/eventFormat'
import type { CheckItem } from './checkItems'

interface CheckRowProps extends RowPosition {
  item: CheckItem
  onOpenEvent: (eventId: string) => void
}

export const CheckRow = memo(({ item, onOpenEvent, ...position }: CheckRowProps) => {
  const { icon, tone, title, message, eventId } = item
  const handlePress = eventId === undefined ? undefined : () => onOpenEvent(eventId)

  return (
    <GroupedRow accessible hasChevron={eventId !== undefined} onPress={handlePress} {...position}>
      <IconTile icon={icon} tone={tone} />
      <RowText title={formatTitle(title)} detail={message} />
    </GroupedRow>
  )
})
