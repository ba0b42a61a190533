const SLICE_DURATION_MS = 12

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
      // React Native implements setImmediate as a microtask, which would not let input run.
      await new Promise<void>(resolve => setTimeout(resolve, 0))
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
