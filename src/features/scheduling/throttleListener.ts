const MIN_INTERVAL_MS = 100

/** Passes on the first value, then drops each value that follows the previous one within 100 ms. */
export const throttleListener = <Value>(listener: (value: Value) => void) => {
  let lastCallTime = -Infinity

  return (value: Value) => {
    const now = Date.now()
    if (now - lastCallTime < MIN_INTERVAL_MS) return
    lastCallTime = now
    listener(value)
  }
}
