import type { IsoDate } from '@/types/event'
import type { EventSnapshot, SnapshotField } from '@/types/snapshot'

import type { NativeDate, NativeEvent, NativeEventDetails } from './NativeCalendarModule'

export interface EventTime {
  start: IsoDate
  end: IsoDate
  allDay: boolean
}

export type FieldPredicate = (field: SnapshotField) => boolean

/** Conversions between snapshots and one platform's native events. They make no native call. */
export interface PlatformMapping {
  /** Returns the details that write the fields selected by `shouldWrite`, except the title. */
  buildDetails: (snapshot: EventSnapshot, shouldWrite: FieldPredicate) => NativeEventDetails
  /** Returns the occurrences to remove after saving. `current` is null for a new event. */
  listStartsToRemove: (current: EventSnapshot | null, next: EventSnapshot) => NativeDate[]
  readTime: (event: NativeEvent) => EventTime
  /** Takes from `known` what the platform does not return, or stores in an equivalent form. */
  readSnapshot: (event: NativeEvent, known: EventSnapshot) => EventSnapshot
  canStoreSeries: (snapshot: EventSnapshot) => boolean
  canUpdateInPlace: (current: EventSnapshot, next: EventSnapshot) => boolean
}
