/** Resolves after `delayMs`. An abort clears the timer, and the promise then never settles. */
export function delay(delayMs, signal) {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, delayMs)
    signal.addEventListener('abort', () => clearTimeout(timer))
  })
}
