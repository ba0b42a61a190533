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
  failureMessage:
    'Calsift could not save it to History, so your calendar has not changed. Free up some space on this phone, then try again. The events you picked are still selected.',
}

const RETRY_TEXT = {
  ...IMPORT_TEXT,
  failureMessage:
    'Calsift could not read or update History, so your calendar has not changed. Check that this phone has free space, then try again.',
}

const UNDO_TEXT = {
  title: 'Undoing import',
  activity: 'Restoring',
  cancelHint: 'If you cancel, you can finish the undo later.',
  failureTitle: 'The undo could not start',
  failureMessage: RETRY_TEXT.failureMessage,
}

const TEXT_BY_KIND = { import: IMPORT_TEXT, retry: RETRY_TEXT, undo: UNDO_TEXT }

export const getRunText = (kind: WriteRun['kind']) => TEXT_BY_KIND[kind]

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
