import { createHash, randomUUID } from 'node:crypto'

import express from 'express'
import { exportJWK, exportPKCS8, generateKeyPair, jwtVerify, SignJWT } from 'jose'

import { listenOnLoopback } from '../listenOnLoopback.mjs'

export const CLIENT_IDS = { apple: 'example.kilocycle.development', google: 'development.google' }

const APPLE_TEAM_ID = 'DEVTEAM000'
const SIGNING_KEY_ID = 'development'

const hashToHex = (text) => createHash('sha256').update(text).digest('hex')

/** Issues and publishes ID tokens as Apple and Google do, under /apple and /google. */
export async function startOidcServer({ port } = {}) {
  const signingKeys = await generateKeyPair('RS256')
  const appleClientKeys = await generateKeyPair('ES256', { extractable: true })
  const emailsByAuthorizationCode = new Map()
  const emailsByRefreshToken = new Map()
  const revokedEmails = []

  const app = express()
  const { url, close } = await listenOnLoopback(app, port)

  /** What the provider's sign-in sheet returns. `nonce` is the raw value; `claims` override. */
  async function issueCredential({ provider, email, nonce, claims }) {
    const providerClaims =
      provider === 'apple'
        ? { nonce: nonce && hashToHex(nonce), email_verified: 'true' }
        : { nonce, email_verified: true, hd: email.split('@')[1] }
    const issuedAtSec = Math.floor(Date.now() / 1000)
    const idToken = await new SignJWT({
      iss: `${url}/${provider}`,
      aud: CLIENT_IDS[provider],
      sub: hashToHex(`${provider}:${email}`),
      iat: issuedAtSec,
      exp: issuedAtSec + 600,
      email,
      ...providerClaims,
      ...claims
    })
      .setProtectedHeader({ alg: 'RS256', kid: SIGNING_KEY_ID })
      .sign(signingKeys.privateKey)
    if (provider !== 'apple') return { idToken }

    const authorizationCode = randomUUID()
    emailsByAuthorizationCode.set(authorizationCode, email)
    return { idToken, authorizationCode }
  }

  async function authenticateAppleClient(request, response, next) {
    try {
      await jwtVerify(request.body.client_secret, appleClientKeys.publicKey, {
        issuer: APPLE_TEAM_ID,
        subject: request.body.client_id
      })
    } catch {
      return response.status(400).json({ error: 'invalid_client' })
    }
    next()
  }

  app.use(express.json(), express.urlencoded())
  app.get('/keys', async (request, response) => {
    const publicKey = await exportJWK(signingKeys.publicKey)
    response.json({ keys: [{ ...publicKey, kid: SIGNING_KEY_ID, alg: 'RS256', use: 'sig' }] })
  })
  app.post('/apple/auth/token', authenticateAppleClient, (request, response) => {
    const email = emailsByAuthorizationCode.get(request.body.code)
    if (!email) return response.status(400).json({ error: 'invalid_grant' })

    const refreshToken = randomUUID()
    emailsByAuthorizationCode.delete(request.body.code)
    emailsByRefreshToken.set(refreshToken, email)
    response.json({ token_type: 'Bearer', refresh_token: refreshToken })
  })
  app.post('/apple/auth/revoke', authenticateAppleClient, (request, response) => {
    const email = emailsByRefreshToken.get(request.body.token)
    if (email) revokedEmails.push(email)
    response.end()
  })

  app.use('/control', (request, response, next) => {
    response.set({ 'Access-Control-Allow-Origin': '*', 'Access-Control-Allow-Headers': '*' })
    next()
  })
  app.post('/control/credentials', async (request, response) => {
    response.json(await issueCredential(request.body))
  })

  return {
    url,
    serverEnvironment: {
      GOOGLE_CLIENT_IDS: CLIENT_IDS.google,
      GOOGLE_ISSUER: `${url}/google`,
      GOOGLE_JWKS_URL: `${url}/keys`,
      APPLE_CLIENT_IDS: CLIENT_IDS.apple,
      APPLE_ISSUER: `${url}/apple`,
      APPLE_JWKS_URL: `${url}/keys`,
      APPLE_TOKEN_URL: `${url}/apple/auth/token`,
      APPLE_REVOKE_URL: `${url}/apple/auth/revoke`,
      APPLE_TEAM_ID,
      APPLE_KEY_ID: 'DEVKEY0000',
      APPLE_PRIVATE_KEY: await exportPKCS8(appleClientKeys.privateKey)
    },
    close,
    issueCredential,
    listRevokedAppleEmails: () => [...revokedEmails]
  }
}
