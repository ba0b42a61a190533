import type { ReactNode } from 'react'
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary'
import { RecoveryScreen } from '@/components/RecoveryScreen'
import { useAppStore } from '@/store/StoreProvider'

const RecoveryFallback = ({ resetErrorBoundary }: FallbackProps) => (
  <RecoveryScreen onRestart={resetErrorBoundary} />
)

interface RecoveryBoundaryProps {
  children: ReactNode
}

/** After a render error, stops the running write, whose Cancel button is no longer on screen. */
export const RecoveryBoundary = ({ children }: RecoveryBoundaryProps) => {
  const cancelRun = useAppStore(state => state.cancelRun)
  const closeSession = useAppStore(state => state.closeSession)
  const sessionId = useAppStore(state => state.session?.id)

  const handleReset = () => {
    if (sessionId !== undefined) closeSession(sessionId)
  }

  return (
    <ErrorBoundary FallbackComponent={RecoveryFallback} onError={cancelRun} onReset={handleReset}>
      {children}
    </ErrorBoundary>
  )
}
