import type { NavigationContainerRef } from '@react-navigation/native'
import { useEffect } from 'react'
import { useAppStore, useServices } from '@/store/StoreProvider'
import type { RouteParams } from './routes'

const SESSION_ROUTE_NAMES = new Set(['Parsing', 'Preview', 'Progress', 'Result'])

/** Keeps the stack and the session in step: a new session shows Parsing, and leaving closes it. */
export const useSessionNavigation = (
  navigation: NavigationContainerRef<RouteParams>,
  isReady: boolean,
) => {
  const { files } = useServices()
  const sessionId = useAppStore(state => state.session?.id)
  const receiveFile = useAppStore(state => state.receiveFile)
  const closeSession = useAppStore(state => state.closeSession)

  useEffect(() => {
    if (isReady) return files.subscribeToFiles(receiveFile)
  }, [files, isReady, receiveFile])

  useEffect(() => {
    if (!isReady || sessionId === undefined) return
    const getRoutes = () => navigation.getRootState()?.routes ?? []
    const showParsing = () =>
      navigation.resetRoot({ index: 1, routes: [{ name: 'Home' }, { name: 'Parsing' }] })
    const previousHomeKey = getRoutes()[0]?.key
    showParsing()

    // The event follows the render, by which time another file may have replaced this session.
    return navigation.addListener('state', () => {
      const routes = getRoutes()
      // A form with unsaved text can prevent the reset, which is repeated when the form is left.
      if (routes[0]?.key === previousHomeKey) showParsing()
      else if (!routes.some(route => SESSION_ROUTE_NAMES.has(route.name))) closeSession(sessionId)
    })
  }, [closeSession, isReady, navigation, sessionId])
}
