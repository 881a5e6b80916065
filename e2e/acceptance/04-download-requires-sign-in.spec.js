import { continueWithProvider, requestEmailLink } from '../support/account'
import { getDownloadSheet } from '../support/downloads'
import { expect, restartApp } from '../support/fixtures'
import { SHOW_TITLE, openShow, test } from '../support/podcasts'
import { getButton } from '../support/radio'

async function tapDownloadAsGuest(openApp) {
  const page = await openApp()
  await openShow(page)
  await getButton(page, 'Download').click()
  await expect(page.getByRole('heading', { name: 'Sign in', exact: true })).toBeVisible()
  await expect(getDownloadSheet(page)).toBeHidden()
  return page
}

test('a guest who taps Download signs in, and then gets the sheet', async ({ openApp }) => {
  const page = await tapDownloadAsGuest(openApp)

  await continueWithProvider(page, 'Google')

  await expect(getDownloadSheet(page)).toContainText(SHOW_TITLE)
})

test('the sheet also appears when the email link restarts the app', async ({
  openApp,
  mailServer
}) => {
  const page = await tapDownloadAsGuest(openApp)
  const link = await requestEmailLink(page, mailServer)

  await restartApp(page, { link })

  await expect(getDownloadSheet(page)).toContainText(SHOW_TITLE)
  await expect(getButton(page, 'Confirm')).toBeEnabled()
})
