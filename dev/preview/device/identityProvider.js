const DEFAULT_EMAIL = 'listener@example.com'

/** A browser prompt replaces the provider's dialog, and the mock OpenID provider signs the token. */
export function createPreviewIdentityProvider({ oidcServerUrl }) {
  async function requestCredential(provider, nonce) {
    const email = window.prompt(`Mock ${provider} sign-in. Enter any address:`, DEFAULT_EMAIL)
    if (!email) return null

    const response = await fetch(`${oidcServerUrl}/control/credentials`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ provider, email, nonce })
    })
    if (!response.ok) throw new Error(`The mock provider failed: status=${response.status}`)
    return response.json()
  }

  return {
    listProviders: () => ['apple', 'google'],
    signInWithApple: ({ nonce }) => requestCredential('apple', nonce),
    signInWithGoogle: () => requestCredential('google')
  }
}
