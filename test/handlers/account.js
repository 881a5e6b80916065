import { HttpResponse, http } from 'msw'

import { responseSchemas } from '../../src/store/apis/generated/responseSchemas'
import * as schemas from '../../src/store/apis/generated/schemas'
import { mswServer } from '../mswServer'
import { getApiUrl } from '../testConfig'

import { sendError } from './failures'
import { createSyncDatabase } from './syncDatabase'

export const LINK_LIFETIME_MS = 15 * 60_000
export const RENEWAL_DELAY_MS = 7 * 24 * 3_600_000

const sendReply = (endpointName, body, status = 200) =>
  HttpResponse.json(responseSchemas[endpointName].parse(body), { status })

const sendNoContent = () => new HttpResponse(null, { status: 204 })

/**
 * Installs msw handlers for /auth, /account, /sync and /crashes. Requests and replies are checked
 * against the generated schemas.
 *
 * @param {object} [options]
 * @param {() => number} [options.getTimeMs] The server's clock.
 * @param {number} [options.pageSize] Changes in one sync reply.
 */
export function installAccountBackend({ getTimeMs = () => Date.now(), pageSize = 1000 } = {}) {
  const usersByEmail = new Map()
  const linksByToken = new Map()
  let lastId = 0
  const createId = (prefix) => `${prefix}-${++lastId}`
  const formatTime = (offsetMs = 0) => new Date(getTimeMs() + offsetMs).toISOString()

  const backend = {
    sessionsByToken: new Map(),
    /** The URL of each sign-in mail. */
    sentLinks: [],
    syncRequests: [],
    crashReports: [],
    /** Runs after a sync request is merged. It can delay the reply, or return another one. */
    beforeSyncReply: null,
    getDatabase: (email) => getUser(email).database,
    expireSessions: () => backend.sessionsByToken.forEach((session) => (session.isExpired = true))
  }

  function getUser(email) {
    if (!usersByEmail.has(email)) {
      const account = { userId: createId('user'), email, createdAt: formatTime() }
      usersByEmail.set(email, { account, database: createSyncDatabase({ pageSize }) })
    }
    return usersByEmail.get(email)
  }

  function sendSession(endpointName, email, provider) {
    const user = getUser(email)
    const sessionToken = createId('session')
    backend.sessionsByToken.set(sessionToken, { user, provider })
    return sendReply(endpointName, {
      sessionToken,
      account: { ...user.account, provider },
      renewAfter: formatTime(RENEWAL_DELAY_MS),
      serverTime: formatTime()
    })
  }

  const withBody =
    (schema, resolve) =>
    async ({ request }) =>
      resolve(schema.parse(await request.json()))

  const withLink = (resolve) =>
    withBody(schemas.zEmailCredential, ({ token }) => {
      const link = linksByToken.get(token)
      if (!link) return sendError(401, 'link_invalid')
      if (link.isUsed) return sendError(401, 'link_used')
      return getTimeMs() > link.expiresAtMs ? sendError(401, 'link_expired') : resolve(link)
    })

  const withSession =
    (resolve) =>
    ({ request }) => {
      const token = request.headers.get('Authorization')?.replace('Bearer ', '')
      const session = backend.sessionsByToken.get(token)
      if (!session) return sendError(401, 'unauthorized')
      if (session.user.isDeleted) return sendError(401, 'account_deleted')
      if (session.isExpired) return sendError(401, 'session_expired')
      return resolve({ ...session, token, request })
    }

  function handleEmailStart({ email }) {
    const token = createId('link')
    const requestId = createId('request')
    linksByToken.set(token, { email, expiresAtMs: getTimeMs() + LINK_LIFETIME_MS })
    backend.sentLinks.push(`kilocycle://auth/email?token=${token}&request=${requestId}`)
    const expiresAt = formatTime(LINK_LIFETIME_MS)
    return sendReply('startEmailSignIn', { requestId, expiresAt }, 202)
  }

  function handleEmailVerify(link) {
    link.isUsed = true
    return sendSession('verifyEmailLink', link.email, 'email')
  }

  async function handleSync({ user, request }) {
    const syncRequest = schemas.zSyncRequest.parse(await request.json())
    backend.syncRequests.push(syncRequest)
    const reply = sendReply('syncRecords', user.database.sync(syncRequest, getTimeMs()))
    return (await backend.beforeSyncReply?.()) ?? reply
  }

  function handleSignOut({ token }) {
    backend.sessionsByToken.delete(token)
    return sendNoContent()
  }

  function handleAccountDeletion({ user }) {
    user.isDeleted = true
    usersByEmail.delete(user.account.email)
    return sendNoContent()
  }

  function handleCrash(report) {
    backend.crashReports.push(report)
    return sendNoContent()
  }

  const handlePost = (path, resolver) => http.post(getApiUrl(path), resolver)

  /** Call it again to end a failure mode that was installed since. */
  backend.install = () =>
    mswServer.use(
      handlePost('/auth/nonce', () => sendReply('createNonce', { nonce: createId('nonce') })),
      handlePost(
        '/auth/apple',
        withBody(schemas.zAppleCredential, ({ idToken }) =>
          sendSession('signInWithApple', idToken, 'apple')
        )
      ),
      handlePost(
        '/auth/google',
        withBody(schemas.zGoogleCredential, ({ idToken }) =>
          sendSession('signInWithGoogle', idToken, 'google')
        )
      ),
      handlePost('/auth/email/start', withBody(schemas.zStartEmailSignInBody, handleEmailStart)),
      handlePost(
        '/auth/email/inspect',
        withLink(({ email }) => sendReply('inspectEmailLink', { email }))
      ),
      handlePost('/auth/email/verify', withLink(handleEmailVerify)),
      handlePost(
        '/auth/session/renew',
        withSession(({ user, provider }) =>
          sendSession('renewSession', user.account.email, provider)
        )
      ),
      handlePost('/sync', withSession(handleSync)),
      handlePost('/crashes', withBody(schemas.zCrashReport, handleCrash)),
      http.delete(getApiUrl('/auth/session'), withSession(handleSignOut)),
      http.delete(getApiUrl('/account'), withSession(handleAccountDeletion))
    )

  backend.install()
  return backend
}
