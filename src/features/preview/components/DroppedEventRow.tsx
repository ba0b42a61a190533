import { GroupedRow, type RowPosition } from '@/components/GroupedRow'
import { IconTile } from '@/components/IconTile'
import { RowText } from '@/components/RowText'
import { formatTitle } from '@/features/formatting/eventFormat'
import type { DroppedEvent } from '@/types/event'

interface DroppedEventRowProps extends RowPosition {
  event: DroppedEvent
}

export const DroppedEventRow = ({ event, ...position }: DroppedEventRowProps) => (
  <GroupedRow accessible {...position}>
    <IconTile icon="calendar-alert" tone="warning" />
    <RowText title={formatTitle(event.title)} detail={event.reason} />
  </GroupedRow>
)
