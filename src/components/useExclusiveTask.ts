import { useCallback, useRef, useState } from 'react'

/** `runTask` ignores calls while an earlier task is pending, so a double tap runs once. */
export const useExclusiveTask = () => {
  // State alone would admit a second tap that arrives before the next render.
  const isLocked = useRef(false)
  const [isPending, setIsPending] = useState(false)

  const runTask = useCallback(async (task: () => Promise<void>) => {
    if (isLocked.current) return
    isLocked.current = true
    setIsPending(true)
    try {
      await task()
    } finally {
      isLocked.current = false
      setIsPending(false)
    }
  }, [])

  return { isPending, runTask }
}
