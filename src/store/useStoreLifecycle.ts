import { useEffect } from 'react'
import { AppState } from 'react-native'
import type { StoreApi } from 'zustand'
import { invalidateDeviceZone } from '@/features/timeZone/zoneRules'
import type { StoreState } from './StoreState'

export const useStoreLifecycle = (store: StoreApi<StoreState>) => {
  useEffect(() => {
    const { loadHistory, invalidateMatches, cancelRun } = store.getState()
    loadHistory()
    // The calendar, the permission and the time zone can change in the background.
    const subscription = AppState.addEventListener('change', status => {
      if (status !== 'active') return
      invalidateDeviceZone()
      invalidateMatches()
    })

    return () => {
      subscription.remove()
      // Android can destroy the activity and keep JavaScript running. The next activity gets a new
      // store, which must not be able to start a second write beside this one.
      cancelRun()
    }
  }, [store])
}
