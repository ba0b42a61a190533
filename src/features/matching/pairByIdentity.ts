import { DAY_MS } from '@/features/timeZone/isoDate'
import type { ParsedEvent } from '@/types/event'

import { classifyUid } from './classifyUid'
import { getEventKind, type EventKind } from './eventKind'
import { normalizeTitle } from './fingerprint'
import type { ImportedEvent } from './importedEvents'
import {
  getDistance,
  getOriginalStart,
  getUidKey,
  pairByKey,
  selectInOrder,
  selectSoleNeighbors,
  selectSolePair,
  type Pair,
  type Pairable,
  type Pairing,
} from './pairing'

/** Under a week, because next week's timetable can repeat this week's UIDs and titles. */
const WEAK_UID_DISTANCE_MS = 6 * DAY_MS

export const getKind = (event: ParsedEvent | ImportedEvent): EventKind =>
  'kind' in event ? event.kind : getEventKind(event)

export const getUidAndTitleKey = (event: Pairable): string =>
  `${getUidKey(event)}\n${normalizeTitle(event.title)}`

/** Whether one title contains the other, as "Cancelled: Training" contains "Training". */
export const areTitlesRelated = (left: Pairable, right: Pairable): boolean => {
  const [leftTitle, rightTitle] = [normalizeTitle(left.title), normalizeTitle(right.title)]
  return leftTitle.includes(rightTitle) || rightTitle.includes(leftTitle)
}

const isUidSufficient = ([row, candidate]: Pair<Pairable>) => {
  const uidClass = classifyUid(row)
  if (uidClass !== 'named') return uidClass === 'unique'
  return areTitlesRelated(row, candidate) || getDistance(row, candidate) <= WEAK_UID_DISTANCE_MS
}

/** Selects the only row and the only candidate of a UID, if that UID identifies an event. */
export const selectByUid = <Candidate extends Pairable>(
  rows: ParsedEvent[],
  candidates: Candidate[],
): Pair<Candidate>[] => selectSolePair(rows, candidates).filter(isUidSufficient)

const selectCancellations = (rows: ParsedEvent[], candidates: ImportedEvent[]) =>
  selectInOrder(rows, candidates).filter(
    ([row, candidate]) => row.status === 'cancelled' && areTitlesRelated(row, candidate),
  )

const selectSelfOverrides = (rows: ParsedEvent[], candidates: ImportedEvent[]) =>
  selectInOrder(rows, candidates).filter(
    ([row, candidate]) =>
      row.recurrenceId !== candidate.recurrenceId &&
      (classifyUid(row) !== 'counter' || areTitlesRelated(row, candidate)),
  )

/** Pairs rows with imported events by UID and fingerprint, best match first. */
export const pairByIdentity = async (pairing: Pairing<ImportedEvent>): Promise<void> => {
  const getFingerprintKey = (event: ParsedEvent | ImportedEvent) =>
    `${event.fingerprint}${getKind(event)}`
  const getContentKey = (event: ParsedEvent | ImportedEvent) =>
    `${getFingerprintKey(event)}\n${event.rrule}\n${event.location?.trim() ?? ''}`

  await pairByKey(pairing, getUidKey, selectByUid)
  await pairByKey(pairing, event => `${getUidKey(event)}\n${getContentKey(event)}`)
  await pairByKey(pairing, getContentKey)
  await pairByKey(pairing, event => `${getUidKey(event)}\n${event.fingerprint}`)
  await pairByKey(pairing, getFingerprintKey)
  // An override of the first occurrence can have the fingerprint of its own series.
  await pairByKey(pairing, event => (getKind(event) === 'override' ? null : event.fingerprint))
  await pairByKey(pairing, event => (getKind(event) === 'series' ? null : event.fingerprint))
  await pairByKey(pairing, getUidAndTitleKey, (rows, candidates) =>
    selectSoleNeighbors(rows, candidates, WEAK_UID_DISTANCE_MS),
  )
  await pairByKey(pairing, event => `${event.start}\n${getUidKey(event)}`, selectCancellations)
  // Some producers send a changed single event as an override of its own start.
  await pairByKey(
    pairing,
    event => (getKind(event) === 'series' ? null : `${getOriginalStart(event)}\n${event.uid}`),
    selectSelfOverrides,
  )
}
