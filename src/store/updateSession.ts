import type { StoreApi } from 'zustand'
import type { ImportSession } from '@/types/session'
import type { StoreState } from './StoreState'

/** Applies `changes` unless the session `sessionId` has been closed or replaced. */
export const updateSession = (
  store: StoreApi<StoreState>,
  sessionId: string,
  changes: Partial<ImportSession>,
) => {
  const { session } = store.getState()
  if (session?.id === sessionId) store.setState({ session: { ...session, ...changes } })
}
