import { useEffect } from 'react'
import { AppState } from 'react-native'
import { useAppStore } from '@/store/StoreProvider'

/** Requests permission and loads the calendars, then loads them again on each return to the app. */
export const useCalendarStatus = () => {
  const loadCalendars = useAppStore(state => state.loadCalendars)

  useEffect(() => {
    loadCalendars({ shouldPrompt: true })
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') loadCalendars({ shouldPrompt: false })
    })
    return () => subscription.remove()
  }, [loadCalendars])

  return useAppStore(state => state.calendarStatus)
}
