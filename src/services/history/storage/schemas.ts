import * as v from 'valibot'
import type { DeselectedEvent, ImportRecord } from '@/types/history'
import type { PlanItem } from '@/types/plan'
import type { EventSnapshot } from '@/types/snapshot'

const nullableString = v.nullable(v.string())
const actionSchema = v.picklist(['created', 'updated', 'deleted'])
const identityEntries = { uid: v.string(), recurrenceId: nullableString, fingerprint: v.string() }

// `v.array(v.string())` allocates per element, and every match reads the index of every record.
const longStringArray = v.custom<string[]>(
  input => Array.isArray(input) && input.every(element => typeof element === 'string'),
)

const snapshotSchema: v.GenericSchema<EventSnapshot> = v.object({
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
const nullableSnapshot = v.nullable(snapshotSchema)
/** Omitted when it is the link's `fileSnapshot`. */
const optionalSnapshot = v.optional(nullableSnapshot)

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
})

export const itemsSchema: v.GenericSchema<PlanItem[]> = v.array(
  v.object({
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
      ]),
    ),
    changedFields: v.array(
      v.picklist(['title', 'time', 'location', 'notes', 'url', 'rrule', 'exDates', 'alarms']),
    ),
  }),
)

export const deselectedEventsSchema: v.GenericSchema<DeselectedEvent[]> = v.array(
  v.object({ ...identityEntries, title: v.string(), start: v.string() }),
)

export const linkIndexSchema = v.object({
  /** The `eventKey` of each link, in link order. */
  eventKeys: longStringArray,
  uids: longStringArray,
  fingerprintPrefixes: longStringArray,
})
export type LinkIndex = v.InferOutput<typeof linkIndexSchema>

export const linkSchema = v.object({
  ...identityEntries,
  recordId: v.string(),
  index: v.number(),
  itemIndex: v.number(),
  eventKey: v.string(),
  groupKey: nullableString,
  parentSeries: v.nullable(
    v.object({ start: v.string(), end: nullableString, rrule: nullableString }),
  ),
  hasChosenReminder: v.boolean(),
  canDiscardOccurrenceEdits: v.optional(v.boolean()),
  action: actionSchema,
  sequence: v.number(),
  calendarId: v.string(),
  calendarEventId: nullableString,
  fileSnapshot: snapshotSchema,
  previousSnapshot: nullableSnapshot,
  writtenSnapshot: optionalSnapshot,
  state: v.picklist(['pending', 'writing', 'written', 'failed', 'undoing', 'undone', 'superseded']),
  error: v.nullable(v.picklist(['rejected', 'missing', 'readOnly', 'edited'])),
  attempt: v.optional(
    v.object({
      before: optionalSnapshot,
      after: optionalSnapshot,
      existingEventIds: v.array(v.string()),
    }),
  ),
})
export type StoredLink = v.InferOutput<typeof linkSchema>
