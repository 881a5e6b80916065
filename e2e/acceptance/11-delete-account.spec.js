import { continueWithProvider, deleteAccount, openAccount, waitForSync } from '../support/account'
import {
  confirmDownloadSheet,
  expectDownloadedTitles,
  listStoredFiles,
  openDownloads,
  openShowSignedIn
} from '../support/downloads'
import { expect } from '../support/fixtures'
import { EPISODE_TITLES, openShow, test } from '../support/podcasts'
import { getButton } from '../support/radio'

test('deleting the account removes the downloads, and the same email starts empty', async ({
  openApp
}) => {
  const page = await openShowSignedIn(openApp)
  await getButton(page, 'Follow').click()
  await confirmDownloadSheet(page, { count: 1, mode: 'Keep up to date' })
  await expectDownloadedTitles(page, [EPISODE_TITLES[0]])
  await openDownloads(page)
  await getButton(page, 'Back').click()
  await openAccount(page)
  await waitForSync(page)

  await deleteAccount(page)

  await expect.poll(() => listStoredFiles(page)).toEqual([])
  await getButton(page, 'Sign in').click()
  await continueWithProvider(page, 'Google')
  await waitForSync(page)
  await getButton(page, 'Back').click()
  await getButton(page, 'Downloads').click()
  await expect(page.getByText('No downloads yet.')).toBeVisible()
  await openShow(page)
  await expect(getButton(page, 'Follow')).toBeVisible()
})
