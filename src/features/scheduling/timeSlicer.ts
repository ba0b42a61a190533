const SLICE_DURATION_MS = 12

/** A global of React Native. Node, which runs the tests and the tools, lacks it. */
declare const requestIdleCallback:
  ((callback: () => void, options: { timeout: number }) => unknown) | undefined

// Android fires timers once per frame and not at all in the background, which would stall an import
// when the screen turns off. React Native's setImmediate is a microtask and would not let input run.
const waitForIdleTask = () =>
  new Promise<void>(resolve => {
    if (typeof requestIdleCallback === 'undefined') setTimeout(resolve, 0)
    else requestIdleCallback(() => resolve(), { timeout: SLICE_DURATION_MS })
  })

export class AbortError extends Error {
  constructor() {
    super('The task was aborted through its AbortSignal')
    this.name = 'AbortError'
  }
}

/** Splits a long loop into tasks: `if (slicer.isExpired()) await slicer.yieldControl()`. */
export interface TimeSlicer {
  isExpired: () => boolean
  /** Lets the UI run, then starts a new slice. Rejects with `AbortError` after an abort. */
  yieldControl: () => Promise<void>
}

export const createTimeSlicer = (signal?: AbortSignal): TimeSlicer => {
  let deadline = Date.now() + SLICE_DURATION_MS

  return {
    isExpired: () => Date.now() >= deadline,
    yieldControl: async () => {
      await waitForIdleTask()
      if (signal?.aborted) throw new AbortError()
      deadline = Date.now() + SLICE_DURATION_MS
    },
  }
}

/** `Array.prototype.map` that yields to the UI between time slices. */
export const mapInSlices = async <Input, Output>(
  inputs: readonly Input[],
  mapInput: (input: Input, index: number) => Output,
  slicer: TimeSlicer,
): Promise<Output[]> => {
  const outputs: Output[] = []
  for (const input of inputs) {
    outputs.push(mapInput(input, outputs.length))
    if (slicer.isExpired()) await slicer.yieldControl()
  }
  return outputs
}
