/** Its ID tokens are email addresses, which is what the msw handlers accept. */
export function createFakeIdentityProvider() {
  const identityProvider = {
    /** The account that the listener picks in the dialog; null cancels it. */
    email: 'listener@example.com',
    listProviders: () => ['apple', 'google'],
    signInWithApple: async () => getCredential({ authorizationCode: 'authorization-code' }),
    signInWithGoogle: async () => getCredential()
  }

  function getCredential(fields) {
    return identityProvider.email && { idToken: identityProvider.email, ...fields }
  }

  return identityProvider
}
