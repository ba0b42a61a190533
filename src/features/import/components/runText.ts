import { formatCount } from '@/features/formatting/countFormat'
import type { WriteRun } from '@/store/StoreState'
import type { WriteProgress } from '@/types/plan'

/** An estimate from a shorter run varies too much to show. */
const MIN_ELAPSED_MS = 2000
const MIN_COMPLETED_COUNT = 20
const ROUNDING_SECONDS = 5

const IMPORT_TEXT = {
  title: 'Importing',
  activity: 'Adding to',
  cancelHint: 'Events already added stay, and can be undone.',
  failureTitle: 'The import could not start',
}

const UNDO_TEXT = {
  title: 'Undoing import',
  activity: 'Restoring',
  cancelHint: 'If you cancel, you can finish the undo later.',
  failureTitle: 'The undo could not start',
}

export const getRunText = (kind: WriteRun['kind']) => (kind === 'undo' ? UNDO_TEXT : IMPORT_TEXT)

/** "about 10 seconds left", or null when there is no basis for an estimate. */
export const describeRemainingTime = (
  { completedCount, totalCount }: WriteProgress,
  elapsedMs: number,
): string | null => {
  const hasEnoughSamples = elapsedMs >= MIN_ELAPSED_MS && completedCount >= MIN_COMPLETED_COUNT
  if (!hasEnoughSamples || completedCount === totalCount) return null

  const exactSeconds = ((totalCount - completedCount) * elapsedMs) / completedCount / 1000
  const seconds = Math.ceil(exactSeconds / ROUNDING_SECONDS) * ROUNDING_SECONDS
  const duration =
    seconds < 60 ? formatCount(seconds, 'second') : formatCount(Math.round(seconds / 60), 'minute')
  return `about ${duration} left`
}
