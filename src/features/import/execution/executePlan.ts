import { createTimeSlicer, mapInSlices } from '@/features/scheduling/timeSlicer'
import type { DataServices } from '@/services/Services'
import type { ImportedEventLink, ImportRecord, PlanOperation } from '@/types/history'
import type { ImportPlan } from '@/types/plan'
import { createRun, type RunOptions } from './createRun'
import { executeRun, type RunResult } from './executeRun'
import { writeLinks } from './processLinks'
import { skipExistingOccurrences } from './skipSupersededLinks'

const createRecordId = () => `${Date.now().toString(36)}${Math.random().toString(36).slice(2, 8)}`

/** The journal derives the status and the counts from the links. */
const buildInitialRecord = ({
  fileName,
  calendar,
  scheduleId,
  operations,
}: ImportPlan): ImportRecord => {
  const id = createRecordId()
  return {
    id,
    scheduleId: scheduleId ?? id,
    fileName,
    createdAt: new Date().toISOString(),
    calendarId: calendar.id,
    calendarTitle: calendar.title,
    calendarColor: calendar.color,
    kind: operations.some(({ action }) => action !== 'created') ? 'update' : 'import',
    status: 'partial',
    needsAttention: true,
    counts: { created: 0, updated: 0, removed: 0, skipped: 0, failed: 0 },
    plannedCount: 0,
    stopReason: 'interrupted',
    undoCounts: null,
  }
}

const buildLink = (
  operation: PlanOperation,
  recordId: string,
  index: number,
): ImportedEventLink => ({
  ...operation,
  recordId,
  index,
  eventKey: operation.eventKey ?? `${recordId}.${index}`,
  state: 'pending',
  error: null,
})

/** Rejects, before any calendar write, when the record cannot be stored. */
export const executePlan = async (
  plan: ImportPlan,
  services: DataServices,
  options: RunOptions,
): Promise<RunResult> => {
  const record = buildInitialRecord(plan)
  const links = await mapInSlices(
    plan.operations,
    (operation, index) => buildLink(operation, record.id, index),
    createTimeSlicer(),
  )
  const content = { items: plan.items, links }
  const run = createRun({ direction: 'import', record, content, services, options })
  if (run.slicer.isExpired()) await run.slicer.yieldControl()
  await run.journal.createRecord(plan.deselectedEvents)

  return executeRun(run, async () => {
    await skipExistingOccurrences(run)
    const pendingLinks = run.journal.links.filter(link => link.state === 'pending')
    await writeLinks(run, pendingLinks)
  })
}
