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
    navigation.resetRoot({ index: 1, routes: [{ name: 'Home' }, { name: 'Parsing' }] })

    // The event follows the render, by which time another file may have replaced this session.
    return navigation.addListener('state', () => {
      const routes = navigation.getRootState()?.routes ?? []
      if (!routes.some(route => SESSION_ROUTE_NAMES.has(route.name))) closeSession(sessionId)
    })
  }, [closeSession, isReady, navigation, sessionId])
}
