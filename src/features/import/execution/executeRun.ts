import { listOutcomes } from '@/features/history/listOutcomes'
import type { EventOutcome, ImportRecord } from '@/types/history'
import { createRun, type Run, type RunRequest } from './createRun'
import { getStopReason } from './runErrors'

export interface RunResult {
  record: ImportRecord
  outcomes: EventOutcome[]
}

/** Runs the steps of an import, retry or undo, and finishes the record however they end. */
export const executeRun = async (
  request: RunRequest,
  runSteps: (run: Run) => Promise<void>,
): Promise<RunResult> => {
  const run = createRun(request)
  if (run.slicer.isExpired()) await run.slicer.yieldControl()
  const stopReason = await runSteps(run).then(() => null, getStopReason)
  const record = await run.journal.finishRecord(stopReason)
  return { record, outcomes: listOutcomes({ ...request.content, links: [...run.journal.links] }) }
}
