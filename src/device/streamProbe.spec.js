import { createStreamProbe } from './streamProbe'

const STREAM_URL = 'https://radio.example/listen'

/** Starts a probe on a scripted XMLHttpRequest. The e2e specs use real sockets. */
function startProbe() {
  const request = {
    responseText: '',
    open: jest.fn(),
    setRequestHeader: jest.fn(),
    send: jest.fn(),
    abort: jest.fn(),
    getResponseHeader: () => 'audio/mpeg',
    receiveHeaders(status) {
      Object.assign(request, { status, readyState: 2 }).onreadystatechange()
    },
    receiveText(text) {
      request.responseText += text
      request.onprogress()
    }
  }
  global.XMLHttpRequest = Object.assign(
    jest.fn(() => request),
    { HEADERS_RECEIVED: 2 }
  )

  const controller = new AbortController()
  const options = { maxLength: 10, userAgent: 'Kilocycle/1.0.0', signal: controller.signal }
  return { request, controller, response: createStreamProbe().probeUrl(STREAM_URL, options) }
}

const { XMLHttpRequest: originalXmlHttpRequest } = global

beforeEach(() => jest.useFakeTimers())
afterEach(() => {
  global.XMLHttpRequest = originalXmlHttpRequest
})

it('sends the user agent and no credentials', () => {
  const { request } = startProbe()

  expect(request.setRequestHeader.mock.calls).toEqual([['User-Agent', 'Kilocycle/1.0.0']])
  expect(request.withCredentials).toBe(false)
})

it('returns a short body whole', async () => {
  const { request, response } = startProbe()

  request.receiveHeaders(200)
  request.receiveText('#EXTM3U')
  request.onload()

  expect(await response).toMatchObject({
    status: 200,
    url: STREAM_URL,
    text: '#EXTM3U',
    isComplete: true
  })
})

it('returns an error status without waiting for the body', async () => {
  const { request, response } = startProbe()

  request.receiveHeaders(403)

  expect(await response).toMatchObject({ status: 403 })
})

it('closes an endless body at the length limit', async () => {
  const { request, response } = startProbe()

  request.receiveHeaders(200)
  request.receiveText('0123456789abc')

  expect(await response).toMatchObject({ text: '0123456789', isComplete: false })
  expect(request.abort).toHaveBeenCalled()
})

it('closes an endless body that decodes to no text', async () => {
  const { request, response } = startProbe()

  request.receiveHeaders(200)
  jest.advanceTimersByTime(1500)

  expect(await response).toMatchObject({ contentType: 'audio/mpeg', isComplete: false })
})

it('closes the request when it is aborted', async () => {
  const { request, controller, response } = startProbe()

  controller.abort()

  expect(await response).toBeNull()
  expect(request.abort).toHaveBeenCalled()
})
