import { foregroundApp, signIn } from '../support/account'
import { expect } from '../support/fixtures'
import {
  EPISODE_TITLES,
  followShow,
  getListItem,
  openTab,
  SHOW_TITLE,
  test
} from '../support/podcasts'
import { getButton, pressKey } from '../support/radio'

const SYNC_LIMIT_MS = 30_000

const isFollowUpload = (response) =>
  response.url().endsWith('/sync') && response.request().postDataJSON().follows?.length > 0

test('a show followed on one device appears on the other when it is foregrounded', async ({
  openApp
}) => {
  const [deviceA, deviceB] = [await openApp(), await openApp()]
  for (const device of [deviceA, deviceB]) {
    await signIn(device)
    await getButton(device, 'Back').click()
  }
  await pressKey(deviceB, 'Podcasts')
  const followingTab = await openTab(deviceB, 'Following')
  await expect(followingTab).toContainText('Follow a show to see its latest episodes.')
  await deviceB.evaluate(() => window.kilocycle.device.appState.simulateBackground())

  await Promise.all([deviceA.waitForResponse(isFollowUpload), followShow(deviceA)])
  await foregroundApp(deviceB)

  await expect(getListItem(followingTab, SHOW_TITLE)).toBeVisible({ timeout: SYNC_LIMIT_MS })
  await expect(getListItem(followingTab, EPISODE_TITLES[0])).toBeVisible()
})
