import { buildSnapshot } from '@/features/snapshot/buildEventSnapshots'
import { areSnapshotsEqual } from '@/features/snapshot/snapshotFields'
import type { ParsedEvent } from '@/types/event'
import type { LinkedEvent } from '@/types/match'
import type { EventSnapshot } from '@/types/snapshot'

/**
 * The file, history and the device each hold a copy of an unchanged event's text. Replaces the equal
 * snapshots in `linkedEvents` by one with the strings of `row`, so that the session retains one copy.
 */
export const shareSnapshots = (row: ParsedEvent, linkedEvents: LinkedEvent[]): void => {
  const rowSnapshot = buildSnapshot(row)
  const shareSnapshot = (snapshot: EventSnapshot) =>
    areSnapshotsEqual(snapshot, rowSnapshot) ? rowSnapshot : snapshot

  for (const linked of linkedEvents) {
    const { link, deviceEvent } = linked
    const fileSnapshot = shareSnapshot(link.fileSnapshot)
    const writtenSnapshot =
      link.writtenSnapshot === link.fileSnapshot
        ? fileSnapshot
        : link.writtenSnapshot && shareSnapshot(link.writtenSnapshot)
    linked.link = { ...link, fileSnapshot, writtenSnapshot }
    linked.deviceEvent = deviceEvent && {
      ...deviceEvent,
      snapshot: shareSnapshot(deviceEvent.snapshot),
    }
  }
}
