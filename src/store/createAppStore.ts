import { createStore } from 'zustand/vanilla'
import type { Services } from '@/services/Services'
import { createCalendarSlice } from './calendarSlice'
import { createHistorySlice } from './historySlice'
import { createMatchSlice } from './matchSlice'
import { createPlanSlice } from './planSlice'
import { createRunSlice } from './runSlice'
import { createSelectionSlice } from './selectionSlice'
import { createSessionSlice } from './sessionSlice'
import type { StoreState } from './StoreState'

export const createAppStore = (services: Services) =>
  createStore<StoreState>()((_setState, _getState, store) => ({
    ...createSessionSlice(store, services),
    ...createMatchSlice(store, services),
    ...createSelectionSlice(store, services),
    ...createCalendarSlice(store, services),
    ...createPlanSlice(store, services),
    ...createRunSlice(store, services),
    ...createHistorySlice(store, services),
  }))
