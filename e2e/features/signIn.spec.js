import {
  LISTENER_EMAIL,
  continueWithProvider,
  deleteAccount,
  openDeleteSheet,
  openLink,
  openSignIn,
  requestEmailLink,
  signIn,
  signOut,
  submitEmail,
  typeDeleteConfirmation,
  waitForSync
} from '../support/account'
import { expect, restartApp, test } from '../support/fixtures'
import { demoStations, dispatchAction, getButton } from '../support/radio'

let page

test.beforeEach(async ({ openApp }) => {
  page = await openApp({ stations: demoStations })
})

test('the email link signs in while the app is running', async ({ mailServer }) => {
  await openSignIn(page)

  await openLink(page, await requestEmailLink(page, mailServer))

  await expect(page.getByText('Signed in by email')).toBeVisible()
})

test('the email link starts the app and continues to the requested screen', async ({
  mailServer
}) => {
  await dispatchAction(page, 'account', 'requestSignIn', { name: 'About' })

  await restartApp(page, { link: await requestEmailLink(page, mailServer) })

  await expect(page.getByText('No ads, no tracking')).toBeVisible()
})

test('a link requested on another device needs confirmation', async ({ mailServer, openApp }) => {
  await openSignIn(page)
  const link = await requestEmailLink(page, mailServer)

  const otherPage = await openApp({ stations: demoStations, link })
  await expect(otherPage.getByText(LISTENER_EMAIL)).toBeVisible()
  await getButton(otherPage, 'Yes, sign me in').click()

  await expect(otherPage.getByText('Signed in by email')).toBeVisible()
})

test('a used link is refused with its reason', async ({ mailServer }) => {
  await openSignIn(page)
  const link = await requestEmailLink(page, mailServer)
  await openLink(page, link)
  await waitForSync(page)
  await signOut(page)

  await openLink(page, link)

  await expect(page.getByText('That link has already been used.')).toBeVisible()
})

test('an unreachable server leaves the typed address and shows an error', async () => {
  await openSignIn(page)
  await page.context().setOffline(true)

  await submitEmail(page)

  await expect(page.getByText('Kilocycle couldn’t be reached.')).toBeVisible()
  await expect(page.getByRole('textbox', { name: 'Email address' })).toHaveValue(LISTENER_EMAIL)
})

test("deleting an Apple account revokes Apple's token", async ({ oidcServer }) => {
  await openSignIn(page)
  await continueWithProvider(page, 'Apple')
  await expect(page.getByText('Signed in with Apple')).toBeVisible()

  await deleteAccount(page)

  await expect.poll(oidcServer.listRevokedAppleEmails).toEqual([LISTENER_EMAIL])
})

test('deletion needs the exact word DELETE', async () => {
  await signIn(page)
  await openDeleteSheet(page)

  await typeDeleteConfirmation(page, 'delete it')

  await expect(getButton(page, 'Delete my account')).toBeDisabled()
})
