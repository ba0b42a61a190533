import { useEffect } from 'react'
import { AppState } from 'react-native'
import type { StoreApi } from 'zustand'
import type { StoreState } from './StoreState'

export const useStoreLifecycle = (store: StoreApi<StoreState>) => {
  useEffect(() => {
    const { loadHistory, invalidateMatches, cancelRun } = store.getState()
    loadHistory()
    // The user may have edited the calendar, or granted permission, in another app.
    const subscription = AppState.addEventListener('change', status => {
      if (status === 'active') invalidateMatches()
    })

    return () => {
      subscription.remove()
      // Android can destroy the activity and keep JavaScript running. The next activity gets a new
      // store, which must not be able to start a second write beside this one.
      cancelRun()
    }
  }, [store])
}
