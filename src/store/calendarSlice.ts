import type { CalendarSlice, SliceCreator } from './StoreState'
import { updateSession } from './updateSession'

export const createCalendarSlice: SliceCreator<CalendarSlice> = (store, { calendar }) => {
  // The permission prompt changes the app state, which starts another load while one is pending.
  let loadQueue = Promise.resolve()

  const ensurePermission = async (shouldPrompt: boolean) =>
    (await calendar.getPermissionStatus()) === 'granted' ||
    (shouldPrompt && (await calendar.requestPermission()) === 'granted')

  const readCalendars = async (shouldPrompt: boolean) => {
    try {
      if (!(await ensurePermission(shouldPrompt))) {
        store.setState({ calendarStatus: 'denied', calendars: [] })
        return
      }
      store.setState({ calendars: await calendar.listCalendars(), calendarStatus: 'ready' })
      store.getState().refreshMatches()
    } catch {
      store.setState({ calendarStatus: 'failed' })
    }
  }

  return {
    calendarStatus: 'loading',
    calendars: [],

    loadCalendars: ({ shouldPrompt }) => {
      loadQueue = loadQueue.then(() => readCalendars(shouldPrompt))
      return loadQueue
    },

    createCalendar: async properties => {
      try {
        const createdCalendar = await calendar.createCalendar(properties)
        store.setState(state => ({ calendars: [...state.calendars, createdCalendar] }))
        store.getState().setTargetCalendar(createdCalendar.id)
        return true
      } catch {
        return false
      }
    },

    setTargetCalendar: targetCalendarId => {
      const { session } = store.getState()
      if (!session) return
      updateSession(store, session.id, { targetCalendarId })
      store.setState({ plan: null, planStatus: 'loading' })
    },
  }
}
