import { groupByKey } from '@/features/collections/maps'
import type { IsoDate } from '@/types/event'

export interface VisibleOccurrence {
  title: string
  start: IsoDate
  end: IsoDate
  allDay: boolean
  /** An expected occurrence without this property matches any location. */
  location?: string | null
}

const getOccurrenceKey = ({ title, start, end, allDay }: VisibleOccurrence) =>
  JSON.stringify([title, start, end, allDay])

/** Compares the lists as multisets: each actual occurrence satisfies at most one expected one. */
export const compareOccurrences = (expected: VisibleOccurrence[], actual: VisibleOccurrence[]) => {
  const unmatchedByKey = groupByKey(actual, getOccurrenceKey)

  // Those with a location go first, so that one without cannot take their only match.
  const orderedExpected = [
    ...expected.filter(({ location }) => location !== undefined),
    ...expected.filter(({ location }) => location === undefined),
  ]
  const missing: VisibleOccurrence[] = []
  for (const occurrence of orderedExpected) {
    const candidates = unmatchedByKey.get(getOccurrenceKey(occurrence)) ?? []
    const index = candidates.findIndex(
      ({ location }) => occurrence.location === undefined || occurrence.location === location,
    )
    if (index === -1) missing.push(occurrence)
    else candidates.splice(index, 1)
  }
  return { missing, unexpected: [...unmatchedByKey.values()].flat() }
}
