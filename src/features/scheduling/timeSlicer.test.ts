import { AbortError, createTimeSlicer } from './timeSlicer'

afterEach(() => {
  jest.useRealTimers()
  delete globalThis.requestIdleCallback
})

it('continues while timers are stopped, as on Android in the background', async () => {
  jest.useFakeTimers()
  globalThis.requestIdleCallback = callback => callback()

  await expect(createTimeSlicer().yieldControl()).resolves.toBeUndefined()
})

it('rejects a yield during which the signal is aborted', async () => {
  const abortController = new AbortController()
  const pendingYield = createTimeSlicer(abortController.signal).yieldControl()

  abortController.abort()

  await expect(pendingYield).rejects.toThrow(AbortError)
})
