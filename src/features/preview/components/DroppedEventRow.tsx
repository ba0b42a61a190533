import type { RowPosition } from '@/components/GroupedRow'
import { formatTitle } from '@/features/formatting/eventFormat'
import type { DroppedEvent } from '@/types/event'
import { DetailRow } from './DetailRow'

interface DroppedEventRowProps extends RowPosition {
  event: DroppedEvent
}

export const DroppedEventRow = ({ event, ...position }: DroppedEventRowProps) => (
  <DetailRow
    icon="calendar-alert"
    tone="warning"
    title={formatTitle(event.title)}
    titleVariant="bodyStrong"
    lines={[event.reason]}
    {...position}
  />
)
