/** Settles as `promise` does, or rejects after `timeoutMs`. The underlying work is not cancelled. */
export async function withTimeout(promise, timeoutMs) {
  let timer
  const timeout = new Promise((resolve, reject) => {
    timer = setTimeout(() => reject(new Error(`Exceeded timeoutMs=${timeoutMs}`)), timeoutMs)
  })
  try {
    return await Promise.race([promise, timeout])
  } finally {
    clearTimeout(timer)
  }
}
