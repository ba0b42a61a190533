import { memo } from 'react'
import { Badge } from '@/components/Badge'
import { GroupedRow, type RowPosition } from '@/components/GroupedRow'
import { RowText } from '@/components/RowText'
import { formatTitle } from '@/features/formatting/eventFormat'
import { useIsNarrowLayout } from '@/theme/useIsNarrowLayout'
import type { EventOutcome } from '@/types/history'
import { describeOutcome } from './describeOutcome'
import { getOutcomeBadge } from './outcomeStatus'

interface OutcomeRowProps extends RowPosition {
  outcome: EventOutcome
  /** False when the section title already states the status. */
  hasBadge: boolean
}

export const OutcomeRow = memo(({ outcome, hasBadge, ...position }: OutcomeRowProps) => {
  const isNarrow = useIsNarrowLayout()
  const badge = hasBadge && <Badge {...getOutcomeBadge(outcome)} />

  return (
    <GroupedRow accessible {...position}>
      <RowText
        title={formatTitle(outcome.title)}
        detail={describeOutcome(outcome)}
        badge={isNarrow && badge}
      />
      {!isNarrow && badge}
    </GroupedRow>
  )
})
