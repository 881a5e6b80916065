import { expect } from '@playwright/test'

import { getButton } from './radio'

export const LISTENER_EMAIL = 'listener@example.com'

export const openAccount = (page) => getButton(page, 'Account').click()

export async function openSignIn(page) {
  await openAccount(page)
  await getButton(page, 'Sign in').click()
}

/** On the Sign-in screen. `provider` is 'Apple' or 'Google'. */
export async function continueWithProvider(page, provider, email = LISTENER_EMAIL) {
  page.once('dialog', (dialog) => dialog.accept(email))
  await getButton(page, `Continue with ${provider}`).click()
}

export async function submitEmail(page, email = LISTENER_EMAIL) {
  await page.getByRole('textbox', { name: 'Email address' }).fill(email)
  await getButton(page, 'Email me a link').click()
}

/** On the Sign-in screen. Returns the link in the mail. */
export async function requestEmailLink(page, mailServer, email = LISTENER_EMAIL) {
  await submitEmail(page, email)
  await expect(page.getByText('Check your email')).toBeVisible()
  return mailServer.listMessages(email).at(-1).links[0]
}

export const openLink = (page, link) =>
  page.evaluate((url) => window.kilocycle.device.linking.simulateLink(url), link)

export const waitForSync = (page) => expect(page.getByText('Up to date')).toBeVisible()

/** From the receiver. Ends on the Account screen, after the first sync. */
export async function signIn(page, email = LISTENER_EMAIL) {
  await openSignIn(page)
  await continueWithProvider(page, 'Google', email)
  await waitForSync(page)
}

export const foregroundApp = (page) =>
  page.evaluate(() => window.kilocycle.device.appState.simulateForeground())

/** On the Account screen. Stops at the confirmation. */
export const openSignOutSheet = (page) => getButton(page, 'Sign out').click()

export async function signOut(page) {
  await openSignOutSheet(page)
  await getButton(page.getByRole('dialog'), 'Sign out').click()
  await expect(getButton(page, 'Sign in')).toBeVisible()
}

export const openDeleteSheet = (page) =>
  page.getByRole('button', { name: 'Delete account' }).click()

export const typeDeleteConfirmation = (page, text) =>
  page.getByRole('textbox', { name: 'Type “DELETE” to confirm' }).fill(text)

/** On the Account screen. */
export async function deleteAccount(page) {
  await openDeleteSheet(page)
  await typeDeleteConfirmation(page, 'DELETE')
  await getButton(page, 'Delete my account').click()
  await expect(getButton(page, 'Sign in')).toBeVisible()
}
