import type { ParsedEvent } from '@/types/event'

import { classifyUid } from './classifyUid'
import { getEventKind, type EventKind } from './eventKind'
import { normalizeTitle } from './fingerprint'
import type { ImportedEvent } from './importedEvents'
import {
  getOriginalStart,
  getUidKey,
  pairByKey,
  selectInOrder,
  selectSolePair,
  type Pair,
  type Pairable,
  type Pairing,
} from './pairing'
import { hasCompatibleTitle, isNearby, isOnSameDay, isRevised } from './similarity'

export const getKind = (event: ParsedEvent | ImportedEvent): EventKind =>
  'kind' in event ? event.kind : getEventKind(event)

const isUidSufficient = (pair: Pair<Pairable>) => {
  const uidClass = classifyUid(pair[0])
  if (uidClass !== 'named') return uidClass === 'unique'
  return hasCompatibleTitle(pair) || isOnSameDay(pair) || isRevised(pair)
}

/** Selects the only row and the only candidate of a UID, if that UID identifies an event. */
const selectByUid = <Candidate extends Pairable>(
  rows: ParsedEvent[],
  candidates: Candidate[],
): Pair<Candidate>[] => selectSolePair(rows, candidates).filter(isUidSufficient)

const getUidAndTitleKey = (event: Pairable) => `${getUidKey(event)}\n${normalizeTitle(event.title)}`

/** Distinct events can share a UID, as the flight and the hotel of one booking do. */
const selectBySharedUid = (rows: ParsedEvent[], candidates: ImportedEvent[]) =>
  selectByUid(rows, candidates).filter(isNearby)

const selectSelfOverrides = (rows: ParsedEvent[], candidates: ImportedEvent[]) =>
  selectInOrder(rows, candidates).filter(
    ([row, candidate]) =>
      row.recurrenceId !== candidate.recurrenceId &&
      (classifyUid(row) !== 'counter' || hasCompatibleTitle([row, candidate])),
  )

/** `pairByIdentity` for candidates of which only the identity, title and start are known. */
export const pairByUidOrFingerprint = async <Candidate extends Pairable>(
  pairing: Pairing<Candidate>,
): Promise<void> => {
  await pairByKey(pairing, getUidKey, selectByUid)
  await pairByKey(pairing, event => `${getUidKey(event)}\n${event.fingerprint}`)
  await pairByKey(pairing, event => event.fingerprint)
}

/** Pairs rows with imported events by unique or named UID and by fingerprint, best match first. */
export const pairByIdentity = async (pairing: Pairing<ImportedEvent>): Promise<void> => {
  const getFingerprintKey = (event: ParsedEvent | ImportedEvent) =>
    `${event.fingerprint}${getKind(event)}`
  const getContentKey = (event: ParsedEvent | ImportedEvent) =>
    `${getFingerprintKey(event)}\n${event.rrule}\n${event.location?.trim() ?? ''}`

  await pairByKey(pairing, getUidKey, selectByUid)
  await pairByKey(pairing, getUidAndTitleKey, selectBySharedUid)
  await pairByKey(pairing, event => `${getUidKey(event)}\n${getContentKey(event)}`)
  await pairByKey(pairing, getContentKey)
  await pairByKey(pairing, event => `${getUidKey(event)}\n${event.fingerprint}`)
  await pairByKey(pairing, getFingerprintKey)
  // An override of the first occurrence can have the fingerprint of its own series.
  await pairByKey(pairing, event => (getKind(event) === 'override' ? null : event.fingerprint))
  await pairByKey(pairing, event => (getKind(event) === 'series' ? null : event.fingerprint))
  // Some producers send a changed single event as an override of its own start.
  await pairByKey(
    pairing,
    event => (getKind(event) === 'series' ? null : `${getOriginalStart(event)}\n${event.uid}`),
    selectSelfOverrides,
  )
}
