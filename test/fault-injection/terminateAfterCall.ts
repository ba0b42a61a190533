/** Lets the next call of the method take effect but never settle. Resolves after that effect. */
export const terminateAfterCall = (target, methodName: string) =>
  new Promise(resolve => {
    const method = target[methodName]
    target[methodName] = (...args) => {
      target[methodName] = method
      method(...args).then(resolve)
      return new Promise(() => {})
    }
  })
