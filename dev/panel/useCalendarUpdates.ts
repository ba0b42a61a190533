import { useEffect, useReducer } from 'react'

/** Renders the component again whenever the in-memory calendar changes. */
export const useCalendarUpdates = calendar => {
  const [, incrementRevision] = useReducer(revision => revision + 1, 0)
  useEffect(() => calendar.subscribe(incrementRevision), [calendar])
}
