import { LISTENER_TIMEOUT_MS, createErrorMonitor } from './errorMonitor'

const { ErrorUtils } = globalThis
const originalHandler = ErrorUtils.getGlobalHandler()
const error = new Error('Failed')

let systemHandler

beforeEach(() => {
  jest.useFakeTimers()
  systemHandler = jest.fn()
  ErrorUtils.setGlobalHandler(systemHandler)
})

afterEach(() => {
  ErrorUtils.setGlobalHandler(originalHandler)
  jest.useRealTimers()
})

it('hands a fatal error to the system only after the listener has saved it', async () => {
  let finishSaving
  createErrorMonitor().subscribe(() => new Promise((resolve) => (finishSaving = resolve)))

  const handling = ErrorUtils.getGlobalHandler()(error, true)
  await jest.advanceTimersByTimeAsync(LISTENER_TIMEOUT_MS - 1)
  expect(systemHandler).not.toHaveBeenCalled()
  finishSaving()
  await handling

  expect(systemHandler).toHaveBeenCalledWith(error, true)
})

it.each([
  ['hangs', () => new Promise(() => {})],
  ['fails', () => Promise.reject(new Error('Disk full'))]
])('hands the error to the system when the listener %s', async (name, listener) => {
  createErrorMonitor().subscribe(listener)

  ErrorUtils.getGlobalHandler()(error, true)
  await jest.advanceTimersByTimeAsync(LISTENER_TIMEOUT_MS)

  expect(systemHandler).toHaveBeenCalledWith(error, true)
})
