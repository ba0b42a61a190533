import { listOutcomes } from '@/features/history/listOutcomes'
import type { EventOutcome, ImportRecord } from '@/types/history'
import type { Run } from './createRun'
import { getStopReason } from './runErrors'

export interface RunResult {
  record: ImportRecord
  outcomes: EventOutcome[]
}

/** Runs the steps of an import, retry or undo, and finishes the record however they end. */
export const executeRun = async (run: Run, runSteps: () => Promise<void>): Promise<RunResult> => {
  if (run.slicer.isExpired()) await run.slicer.yieldControl()
  const stopReason = await runSteps().then(() => null, getStopReason)
  const record = await run.journal.finishRecord(stopReason)
  return { record, outcomes: listOutcomes({ ...run.content, links: [...run.journal.links] }) }
}
