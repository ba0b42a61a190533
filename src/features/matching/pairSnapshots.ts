import { groupByKey } from '@/features/collections/maps'
import type { EventSnapshots } from '@/features/snapshot/buildEventSnapshots'
import { findOccurrence, getScheduleDay } from '@/features/snapshot/findOccurrence'
import type { FileEvent } from '@/types/event'
import type { LinkedEvent } from '@/types/match'
import type { EventSnapshot } from '@/types/snapshot'

interface SnapshotPairs {
  /** The new content of each device event that stays. */
  snapshotByEvent: Map<LinkedEvent, EventSnapshot>
  /** The snapshots that need a new device event. */
  addedSnapshots: EventSnapshot[]
}

/** Assigns the snapshots of `event` to the device events that it has in one calendar. */
export const pairSnapshots = (
  event: FileEvent,
  { snapshots, isTruncated }: EventSnapshots,
  linkedEvents: LinkedEvent[],
): SnapshotPairs => {
  const snapshotByEvent = new Map<LinkedEvent, EventSnapshot>()
  const [firstEvent, firstSnapshot] = [linkedEvents[0], snapshots[0]]
  if (firstEvent && firstSnapshot && linkedEvents.length === 1 && snapshots.length === 1) {
    return { snapshotByEvent: snapshotByEvent.set(firstEvent, firstSnapshot), addedSnapshots: [] }
  }

  const unpairedSnapshots = new Set(snapshots)
  const assignSnapshots = (findSnapshot: (base: EventSnapshot) => EventSnapshot | undefined) => {
    for (const linked of linkedEvents) {
      const snapshot = !snapshotByEvent.has(linked) && findSnapshot(linked.link.fileSnapshot)
      if (!snapshot) continue
      snapshotByEvent.set(linked, snapshot)
      unpairedSnapshots.delete(snapshot)
    }
  }
  const assignByKey = (getOccurrenceKey: (snapshot: EventSnapshot) => string) => {
    const getKey = (snapshot: EventSnapshot) =>
      snapshot.rrule === null ? getOccurrenceKey(snapshot) : 'series'
    const snapshotsByKey = groupByKey([...unpairedSnapshots], getKey)
    assignSnapshots(base => snapshotsByKey.get(getKey(base))?.shift())
  }

  assignByKey(snapshot => snapshot.start)
  if (isTruncated && firstSnapshot) {
    // The range of a truncated expansion moves with time. Occurrences outside it are still valid.
    const usedStarts = new Set([...event.exDates, ...snapshots.map(snapshot => snapshot.start)])
    assignSnapshots(base => {
      const occurrence = base.rrule === null ? findOccurrence(event, base.start) : null
      if (!occurrence || usedStarts.has(occurrence.start)) return undefined
      usedStarts.add(occurrence.start)
      return { ...firstSnapshot, ...occurrence }
    })
  }
  assignByKey(snapshot => getScheduleDay(snapshot.start, event))
  return { snapshotByEvent, addedSnapshots: [...unpairedSnapshots] }
}
