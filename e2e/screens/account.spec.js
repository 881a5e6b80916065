import {
  continueWithProvider,
  foregroundApp,
  openAccount,
  openDeleteSheet,
  openLink,
  openSignIn,
  openSignOutSheet,
  requestEmailLink,
  signIn,
  submitEmail,
  typeDeleteConfirmation,
  waitForSync
} from '../support/account'
import { expect, test } from '../support/fixtures'
import { demoStations, dispatchAction, getButton, savePresets } from '../support/radio'
import { saveScreenshot } from '../support/screenshots'

const SIZES = ['smallPhone', 'phoneLandscape', 'tabletLandscape', 'phone']
const LONG_EMAIL = 'a.very.long.mailbox.name.for.radio+kilocycle@subdomain.example.com'

const refuseRequests = (page, path, status, code) =>
  page.route(`**${path}`, (route) => route.fulfill({ status, json: { code, message: code } }))

async function expectTextAndSave(page, text, name, options) {
  await expect(page.getByText(text).last()).toBeVisible()
  await saveScreenshot(page, `account/${name}`, options)
}

test('sign-in', async ({ openApp, mailServer }) => {
  const page = await openApp({ stations: demoStations })
  await openAccount(page)
  await expectTextAndSave(page, 'An account is optional', 'guest')

  await getButton(page, 'Sign in').click()
  await expectTextAndSave(page, 'Email me a link', 'sign-in', { sizes: SIZES })

  await submitEmail(page, 'listener@example')
  await page.getByRole('textbox').focus()
  await expectTextAndSave(page, 'Enter an email address', 'sign-in-invalid', {
    sizes: ['phoneKeyboard', 'phone']
  })

  await refuseRequests(page, '/auth/google', 401, 'invalid_id_token')
  await continueWithProvider(page, 'Google')
  await expectTextAndSave(page, 'couldn’t be verified', 'sign-in-refused')

  const link = await requestEmailLink(page, mailServer)
  await saveScreenshot(page, 'account/check-email')

  await refuseRequests(page, '/auth/email/verify', 401, 'link_expired')
  await openLink(page, link)
  await expectTextAndSave(page, 'That link has expired', 'link-expired')

  const otherPage = await openApp({ stations: demoStations, link })
  await expectTextAndSave(otherPage, 'Is this you?', 'link-confirmation')

  await page.route('**/auth/email/verify', () => {})
  await openLink(page, link)
  await expectTextAndSave(page, 'Signing you in', 'link-verifying')
})

test('account', async ({ openApp }) => {
  const page = await openApp({ stations: demoStations })
  await savePresets(page, demoStations.slice(0, 7))
  await signIn(page)
  await saveScreenshot(page, 'account/signed-in', { sizes: SIZES })

  await page.context().setOffline(true)
  await savePresets(page, [demoStations[7]])
  await expectTextAndSave(page, 'You’re offline', 'offline')

  await openSignOutSheet(page)
  await expectTextAndSave(page, 'Sign out?', 'sign-out')
  await getButton(page.getByRole('dialog'), 'Sign out').click()
  await expectTextAndSave(page, 'Not everything has synced', 'sign-out-unsynced')
  await getButton(page, 'Cancel').click()

  await openDeleteSheet(page)
  await typeDeleteConfirmation(page, 'DELETE')
  await getButton(page, 'Delete my account').click()
  await expectTextAndSave(page, 'couldn’t be reached', 'delete-failed', {
    sizes: ['phoneKeyboard', 'phone']
  })
  await getButton(page, 'Close').click()

  await refuseRequests(page, '/sync', 500, 'internal')
  await page.context().setOffline(false)
  await expectTextAndSave(page, 'Couldn’t sync', 'sync-failed')

  await dispatchAction(page, 'settings', 'toggleAirplaneMode')
  await expectTextAndSave(page, 'Airplane mode is on.', 'airplane')

  await refuseRequests(page, '/sync', 401, 'session_expired')
  await dispatchAction(page, 'settings', 'toggleAirplaneMode')
  await foregroundApp(page)
  await expectTextAndSave(page, 'Sign in again', 'session-expired')
})

test('about', async ({ openApp }) => {
  const page = await openApp({ stations: demoStations })
  await openAccount(page)
  await page.getByRole('button', { name: 'About Kilocycle' }).click()
  await expectTextAndSave(page, 'No ads, no tracking', 'about', {
    sizes: ['tabletPortrait', 'phone']
  })
})

test('large text and a long address', async ({ openApp, mailServer }) => {
  const page = await openApp({ stations: demoStations, fontScale: 2 })
  await openSignIn(page)
  await expectTextAndSave(page, 'Continue with Apple', 'sign-in-large-text')

  const link = await requestEmailLink(page, mailServer, LONG_EMAIL)
  await saveScreenshot(page, 'account/check-email-large-text')

  await openLink(page, link)
  await waitForSync(page)
  await saveScreenshot(page, 'account/signed-in-large-text')
})
