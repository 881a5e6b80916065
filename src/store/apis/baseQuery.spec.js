import { HttpResponse, http } from 'msw'

import { createTestApp } from '../../../test/createTestApp'
import { createSignedInApp } from '../../../test/factories/account'
import { installAccountBackend } from '../../../test/handlers/account'
import { withholdReply } from '../../../test/handlers/failures'
import { mswServer } from '../../../test/mswServer'
import { getApiUrl } from '../../../test/testConfig'
import { toggleAirplaneMode } from '../settings'

import { sendMutation } from '.'

function handleNonceRequest(resolver) {
  const handler = jest.fn(resolver)
  mswServer.use(http.post(getApiUrl('/auth/nonce'), handler))
  return handler
}

const requestNonce = ({ store }) => store.dispatch(sendMutation('createNonce'))

it('sends nothing in airplane mode', async () => {
  const handler = handleNonceRequest()
  const app = await createTestApp()
  app.store.dispatch(toggleAirplaneMode())

  await expect(requestNonce(app)).rejects.toEqual({ code: 'airplane_mode' })
  expect(handler).not.toHaveBeenCalled()
})

it('aborts a request in flight when airplane mode is switched on', async () => {
  const app = await createTestApp()
  handleNonceRequest(() => {
    app.store.dispatch(toggleAirplaneMode())
    return withholdReply()
  })

  await expect(requestNonce(app)).rejects.toEqual({ code: 'airplane_mode' })
})

it('sends no token to a route that needs none', async () => {
  installAccountBackend()
  const app = await createSignedInApp()
  const handler = handleNonceRequest(() => HttpResponse.json({ nonce: 'nonce' }))

  await requestNonce(app)

  expect(handler.mock.calls[0][0].request.headers.has('Authorization')).toBe(false)
})

it.each([
  ['a body that fails its schema', HttpResponse.json({ nonce: 1 }), 'invalid_response'],
  ["a captive portal's page", HttpResponse.html('<p>Log in</p>'), 'invalid_response'],
  ["a proxy's 401 page", HttpResponse.html('<p>Denied</p>', { status: 401 }), 'http_error'],
  ['a failure without a body', new HttpResponse(null, { status: 502 }), 'http_error']
])('gives a code to %s', async (name, response, code) => {
  handleNonceRequest(() => response)

  await expect(requestNonce(await createTestApp())).rejects.toMatchObject({ code })
})
