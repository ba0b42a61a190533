import { createContext, useContext, useState, type ReactNode } from 'react'
import { useStore, type StoreApi } from 'zustand'
import type { Services } from '@/services/Services'
import { createAppStore } from './createAppStore'
import type { StoreState } from './StoreState'
import { useStoreLifecycle } from './useStoreLifecycle'

interface StoreContextValue {
  services: Services
  store: StoreApi<StoreState>
}

const StoreContext = createContext<StoreContextValue | null>(null)

interface StoreProviderProps {
  services: Services
  children: ReactNode
}

export const StoreProvider = ({ services, children }: StoreProviderProps) => {
  const [value] = useState(() => ({ services, store: createAppStore(services) }))
  useStoreLifecycle(value.store)
  return <StoreContext value={value}>{children}</StoreContext>
}

const useStoreContext = () => {
  const value = useContext(StoreContext)
  if (!value) throw new Error('useStoreContext was called outside StoreProvider')
  return value
}

export const useServices = () => useStoreContext().services

export const useAppStore = <Value,>(selector: (state: StoreState) => Value) =>
  useStore(useStoreContext().store, selector)
