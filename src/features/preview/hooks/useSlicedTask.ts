import { useEffect, useState } from 'react'
import { createTimeSlicer, type TimeSlicer } from '@/features/scheduling/timeSlicer'

type TaskState<Result> = { result: Result | null } | { error: unknown }

/**
 * Runs the memoised `task` after rendering and aborts it when it changes. Returns the latest result,
 * or null before the first. A failure reaches the error boundary.
 */
export const useSlicedTask = <Result>(task: (slicer: TimeSlicer) => Promise<Result>) => {
  const [state, setState] = useState<TaskState<Result>>({ result: null })

  useEffect(() => {
    const controller = new AbortController()
    const applyState = (nextState: TaskState<Result>) => {
      if (!controller.signal.aborted) setState(nextState)
    }
    task(createTimeSlicer(controller.signal)).then(
      result => applyState({ result }),
      error => applyState({ error }),
    )
    return () => controller.abort()
  }, [task])

  if ('error' in state) throw state.error
  return state.result
}
