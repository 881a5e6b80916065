import { DownloadError } from './DownloadError'

export const STALL_TIMEOUT_MS = 60_000

/**
 * `fileSystem.download` with a stall timeout, and with callbacks that can end the transfer: it
 * rejects with the first error that `checkResponse` or `checkProgress` throws or rejects with.
 */
export async function transferFile(
  { fileSystem, userAgent, signal },
  { url, fileName, headers, checkResponse, checkProgress }
) {
  const controller = new AbortController()
  let failure
  let stallTimer
  let responseCheck

  function abortTransfer(error) {
    failure ??= error
    controller.abort()
  }

  function restartStallTimer() {
    clearTimeout(stallTimer)
    stallTimer = setTimeout(
      () => abortTransfer(new DownloadError('connection', `Idle for ms=${STALL_TIMEOUT_MS}`)),
      STALL_TIMEOUT_MS
    )
  }

  async function runCheck(check, value) {
    if (controller.signal.aborted) return
    restartStallTimer()
    try {
      await check(value)
    } catch (error) {
      abortTransfer(error)
    }
  }

  const handleCancel = () => abortTransfer(new DownloadError('connection', 'Transfer cancelled'))
  if (signal.aborted) throw new DownloadError('connection', 'Transfer cancelled')
  signal.addEventListener('abort', handleCancel)
  restartStallTimer()
  try {
    await fileSystem.download({
      url,
      fileName,
      // With transparent compression, byte offsets would not refer to the stored file.
      headers: { 'User-Agent': userAgent, 'Accept-Encoding': 'identity', ...headers },
      signal: controller.signal,
      onResponse(response) {
        responseCheck = runCheck(checkResponse, response)
      },
      onProgress: (receivedBytes) => runCheck(checkProgress, receivedBytes)
    })
    if (!responseCheck) throw new Error('Transfer ended without response headers')
    await responseCheck
  } catch (error) {
    abortTransfer(new DownloadError('connection', error.message))
  } finally {
    clearTimeout(stallTimer)
    signal.removeEventListener('abort', handleCancel)
  }
  if (failure) throw failure
}
