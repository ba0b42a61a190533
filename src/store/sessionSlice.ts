import { decodeCalendarFile } from '@/features/ics/decodeCalendarFile'
import { parseCalendar } from '@/features/ics/parseCalendar'
import { prepareEvents } from '@/features/matching/prepareEvents'
import { throttleListener } from '@/features/scheduling/throttleListener'
import { createTimeSlicer } from '@/features/scheduling/timeSlicer'
import { invalidateDeviceZone } from '@/features/timeZone/zoneRules'
import type { IncomingFile } from '@/services/file/FileGateway'
import { FileError } from '@/types/FileError'
import type { ImportSession } from '@/types/session'
import { confirmIncomingFile } from './confirmIncomingFile'
import { hasCalendarPermission, matchSessionEvents } from './matchSlice'
import { INITIAL_PLAN_STATE } from './planSlice'
import type { SessionSlice, SliceCreator } from './StoreState'
import { updateSession } from './updateSession'

const createSession = (id: string, fileName: string): ImportSession => ({
  id,
  fileName,
  state: 'parsing',
  progress: 0,
  errorCode: null,
  events: [],
  defaultEvents: [],
  unmatchedEvents: [],
  eventIndexById: new Map(),
  calendarName: null,
  droppedEvents: [],
  hasUndecodableText: false,
  schedule: null,
  targetCalendarId: null,
  isMatchStale: false,
  isHistoryUnreadable: false,
  abortController: new AbortController(),
})

export const createSessionSlice: SliceCreator<SessionSlice> = (store, services) => {
  let sessionCount = 0
  let isPickerOpen = false
  let incomingFileQueue = Promise.resolve()

  const replaceSession = (session: ImportSession | null) => {
    store.getState().session?.abortController.abort()
    store.setState({
      session,
      overlaps: new Map(),
      calendarStatus: 'loading',
      ...INITIAL_PLAN_STATE,
    })
  }

  const loadSession = async ({ id, abortController }: ImportSession, file: IncomingFile) => {
    try {
      const slicer = createTimeSlicer(abortController.signal)
      const text = await decodeCalendarFile(await services.files.readFile(file), slicer)
      const calendar = await parseCalendar(text, {
        slicer,
        onProgress: throttleListener(progress => updateSession(store, id, { progress })),
      })
      updateSession(store, id, { progress: calendar.events.length })

      const unmatchedEvents = await prepareEvents(calendar.events, slicer)
      updateSession(store, id, { isMatchStale: !(await hasCalendarPermission(services)) })
      await store.getState().recoverWrites()
      const matchState = await matchSessionEvents(unmatchedEvents, services, slicer)
      updateSession(store, id, {
        ...matchState,
        state: 'preview',
        events: matchState.defaultEvents,
        unmatchedEvents,
        calendarName: calendar.name,
        droppedEvents: calendar.droppedEvents,
        hasUndecodableText: calendar.hasUndecodableText,
      })
      store.getState().refreshMatches()
      store.getState().refreshOverlaps()
    } catch (error) {
      updateSession(store, id, {
        errorCode: error instanceof FileError ? error.code : 'unreadable',
      })
    }
  }

  const openFile = (file: IncomingFile) => {
    // A file can arrive before the app state becomes active.
    invalidateDeviceZone()
    sessionCount += 1
    const session = createSession(String(sessionCount), file.name)
    replaceSession(session)
    loadSession(session, file)
  }

  return {
    session: null,

    chooseFile: async () => {
      if (isPickerOpen) return
      isPickerOpen = true
      try {
        const file = await services.files.pickFile()
        if (file) openFile(file)
      } catch {
        await services.system.showDialog({
          title: 'That file could not be opened',
          message: 'Save a copy on this phone, then choose the copy.',
          cancelLabel: 'OK',
          actions: [],
        })
      } finally {
        isPickerOpen = false
      }
    },

    receiveFile: file => {
      incomingFileQueue = incomingFileQueue.then(async () => {
        if (await confirmIncomingFile(file, store, services.system)) openFile(file)
        else await services.files.discardFile(file)
      })
      return incomingFileQueue
    },

    closeSession: sessionId => {
      if (store.getState().session?.id === sessionId) replaceSession(null)
    },
  }
}
