import * as v from 'valibot'
import type { DeselectedEvent, ImportRecord } from '@/types/history'
import type { PlanItem } from '@/types/plan'

const nullableString = v.nullable(v.string())
const actionSchema = v.picklist(['created', 'updated', 'deleted'])
const identityEntries = { uid: v.string(), recurrenceId: nullableString, fingerprint: v.string() }

// `v.array` allocates per element, and these arrays have an element for each link.
const longStringArray = v.custom<string[]>(
  input => Array.isArray(input) && input.every(element => typeof element === 'string'),
)
export const hashListSchema = v.custom<number[]>(
  input => Array.isArray(input) && input.every(Number.isInteger),
)

const snapshotSchema = v.object({
  title: v.string(),
  start: v.string(),
  end: nullableString,
  allDay: v.boolean(),
  timeZone: nullableString,
  location: nullableString,
  notes: nullableString,
  url: nullableString,
  rrule: nullableString,
  exDates: v.array(v.string()),
  alarms: v.array(v.number()),
})
const deltaSchema = v.partial(snapshotSchema)
const nullableDelta = v.nullable(deltaSchema)

/** Creation order of a record. Unlike `createdAt`, it does not depend on the device clock. */
export const ordinalSchema = v.number()

/** Shared by all links of one `eventKey`. The id is null after Calsift deleted the event. */
export const eventStateSchema = v.object({
  calendarEventId: nullableString,
  latestStart: v.optional(v.string()),
})

/** The `eventKey` that had a device id last. */
export const ownerSchema = v.string()

export const recordSchema: v.GenericSchema<ImportRecord> = v.object({
  id: v.string(),
  scheduleId: v.string(),
  fileName: v.string(),
  createdAt: v.pipe(v.string(), v.isoTimestamp()),
  calendarId: v.string(),
  calendarTitle: v.string(),
  calendarColor: v.string(),
  kind: v.picklist(['import', 'update']),
  status: v.picklist(['complete', 'partial', 'cancelled', 'undone']),
  needsAttention: v.boolean(),
  counts: v.object(
    v.entriesFromList(['created', 'updated', 'removed', 'skipped', 'failed'], v.number()),
  ),
  plannedCount: v.number(),
  stopReason: v.nullable(
    v.picklist(['interrupted', 'permissionDenied', 'calendarMissing', 'storageFailed']),
  ),
  undoCounts: v.nullable(
    v.object(v.entriesFromList(['removed', 'restored', 'missing', 'kept'], v.number())),
  ),
  hasUnresolvedWrite: v.optional(v.boolean()),
})

export const itemSchema: v.GenericSchema<PlanItem> = v.object({
  title: v.string(),
  start: v.string(),
  allDay: v.boolean(),
  rrule: nullableString,
  action: v.nullable(actionSchema),
  skipReason: v.nullable(
    v.picklist([
      'duplicate',
      'changeSkipped',
      'alreadyInCalendar',
      'noOccurrences',
      'superseded',
      'blocked',
    ]),
  ),
  changedFields: v.array(
    v.picklist(['title', 'time', 'location', 'notes', 'url', 'rrule', 'exDates', 'alarms']),
  ),
})

export const deselectedEventSchema: v.GenericSchema<DeselectedEvent> = v.object({
  ...identityEntries,
  title: v.string(),
  start: v.string(),
})

export const linkIndexSchema = v.object({
  /** The `eventKey` of each link, in link order. */
  eventKeys: longStringArray,
  uids: longStringArray,
  fingerprintPrefixes: longStringArray,
})
export type LinkIndex = v.InferOutput<typeof linkIndexSchema>

/** The part of a link that never changes. */
const linkContentSchema = v.object({
  ...identityEntries,
  action: actionSchema,
  itemIndex: v.number(),
  sharedItemIndexes: v.optional(v.array(v.number())),
  eventKey: v.string(),
  groupKey: nullableString,
  parentSeries: v.nullable(
    v.object({ start: v.string(), end: nullableString, rrule: nullableString }),
  ),
  hasChosenReminder: v.boolean(),
  canDiscardOccurrenceEdits: v.optional(v.boolean()),
  canDiscardGuests: v.optional(v.boolean()),
  sequence: v.number(),
  /** Relative to the preceding link, so an expanded series stores its notes once per page. */
  fileDelta: deltaSchema,
})
export type LinkContent = v.InferOutput<typeof linkContentSchema>

export const linkPageSchema = v.object({
  firstSnapshot: snapshotSchema,
  links: v.array(linkContentSchema),
})
export type LinkPage = v.InferOutput<typeof linkPageSchema>

/** The part of a link that a run changes. Each delta is relative to the link's `fileSnapshot`. */
export const linkStateSchema = v.object({
  state: v.picklist(['pending', 'writing', 'written', 'failed', 'undoing', 'undone', 'superseded']),
  error: v.nullable(
    v.picklist(['rejected', 'missing', 'readOnly', 'edited', 'blocked', 'duplicated']),
  ),
  calendarId: v.string(),
  calendarEventId: nullableString,
  retriedAfterRecordId: v.optional(v.string()),
  previousDelta: nullableDelta,
  writtenDelta: nullableDelta,
  attempt: v.optional(
    v.object({
      beforeDelta: nullableDelta,
      afterDelta: nullableDelta,
      existingEventIds: v.array(v.string()),
    }),
  ),
})
export type LinkState = v.InferOutput<typeof linkStateSchema>
