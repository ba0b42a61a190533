export const FAULT_MODES = [
  'rejection before the effect',
  'rejection after the effect',
  'termination',
] as const

export interface Fault {
  mode: (typeof FAULT_MODES)[number]
  /** Index into the calls of all wrapped modules. */
  callIndex: number
}

/**
 * Injects `fault` into wrapped native modules. After a termination, no call takes effect or
 * settles, so the code under test gets no chance to clean up.
 */
export const createFaultInjector = ({ mode, callIndex }: Fault) => {
  let callCount = 0
  let reportTermination
  const termination = new Promise(resolve => {
    reportTermination = resolve
  })

  const callWithFault = async callNative => {
    const currentIndex = callCount++
    if (mode === 'termination' && currentIndex >= callIndex) {
      reportTermination()
      return new Promise(() => {})
    }
    if (currentIndex !== callIndex) return callNative()
    if (mode === 'rejection after the effect') await callNative()
    throw new Error(`Injected failure at callIndex ${callIndex}`)
  }

  return {
    wrapModule: nativeModule =>
      new Proxy(nativeModule, {
        get:
          (target, name) =>
          (...args) =>
            callWithFault(() => target[name](...args)),
      }),
    /** Resolves, once `task` has settled or was terminated, to whether it reached the fault. */
    waitForTask: async task => {
      await Promise.race([Promise.allSettled([task]), termination])
      return callCount > callIndex
    },
  }
}
