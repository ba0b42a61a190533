import type { EventChange, ImportedEventLink, WriteAttempt, WriteError } from '@/types/history'

/** `unrecognized`: an event may be the link's, but differs too much to be written to. */
export type LinkFailure = WriteError | 'unrecognized'

export const listItemIndexes = ({ itemIndex, sharedItemIndexes }: ImportedEventLink) =>
  sharedItemIndexes ? [itemIndex, ...sharedItemIndexes] : [itemIndex]

/** Whether the link's write is in the calendar. Its next write is then the undo. */
export const isApplied = ({ state }: ImportedEventLink) =>
  state === 'written' || state === 'undoing'

export const isAppliedDelete = (link: ImportedEventLink) =>
  link.action === 'deleted' && isApplied(link)

export const isRetryable = ({ state, attempt }: ImportedEventLink) =>
  (state === 'pending' || state === 'failed') && !attempt

/** Whether the link may have created an event whose id was never stored. */
export const isUnresolvedCreate = (link: ImportedEventLink) =>
  link.action === 'created' && link.attempt !== undefined && !isApplied(link)

export const getNextChange = (link: ImportedEventLink): EventChange =>
  isApplied(link)
    ? { before: link.writtenSnapshot, after: link.previousSnapshot }
    : { before: link.previousSnapshot, after: link.writtenSnapshot }

export const markStarted = (link: ImportedEventLink, attempt: WriteAttempt): ImportedEventLink => {
  const { before, after } = attempt
  const startedLink = { ...link, error: null, attempt, latestStart: before?.start }
  return isApplied(link)
    ? { ...startedLink, state: 'undoing' }
    : { ...startedLink, state: 'writing', previousSnapshot: before, writtenSnapshot: after }
}

/** `calendarEventId` is null after a delete. */
export const markSucceeded = (
  link: ImportedEventLink,
  calendarEventId: string | null,
): ImportedEventLink => ({
  ...link,
  state: isApplied(link) ? 'undone' : 'written',
  error: null,
  attempt: undefined,
  calendarEventId,
  latestStart: (link.attempt?.after ?? link.attempt?.before)?.start,
})

/** For an attempt that is known to have had no effect. A failed link stays failed. */
export const markNotStarted = (link: ImportedEventLink): ImportedEventLink => {
  const unwrittenState = link.state === 'failed' ? 'failed' : 'pending'
  // Without the replacement, only the edited original remains.
  const error = link.error === 'duplicated' ? 'edited' : link.error
  return { ...link, state: isApplied(link) ? 'written' : unwrittenState, error, attempt: undefined }
}

/** For a write that a later import or the user has made unnecessary. */
export const markSuperseded = (link: ImportedEventLink): ImportedEventLink => ({
  ...link,
  state: isApplied(link) ? 'undone' : 'superseded',
  error: null,
})

/** Keeps `attempt`, so that a write with an unknown effect is looked up by the next run. */
export const markFailed = (link: ImportedEventLink, failure: LinkFailure): ImportedEventLink => {
  const error = failure === 'unrecognized' ? 'edited' : failure
  if (!isApplied(link)) return { ...link, state: 'failed', error }
  const isFinal = failure === 'missing' || failure === 'unrecognized'
  return isFinal ? { ...link, state: 'undone', error, attempt: undefined } : { ...link, error }
}
