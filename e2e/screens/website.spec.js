import path from 'node:path'

import { ROOT_DIRECTORY } from '../../dev/paths.mjs'
import { queryDatabase } from '../../dev/stack/database.mjs'
import { waitForEdition } from '../support/brief'
import { expect, test } from '../support/fixtures'
import { waitForDirectory } from '../support/podcasts'
import { getButton } from '../support/radio'
import {
  expectStoryPlaying,
  insertEarlierEdition,
  requestWebsiteLink,
  signInOnWebsite,
  submitDeletion
} from '../support/website'

const VIEWPORTS = {
  smallPhone: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  tablet: { width: 820, height: 1180 },
  desktop: { width: 1440, height: 900 }
}
const ALL_SIZES = Object.keys(VIEWPORTS)

/** Writes screenshots/website/<name>-<size>.png, and fails if the page scrolls sideways. */
async function savePage(page, name, { sizes = ['phone', 'desktop'], isFullPage = true } = {}) {
  for (const size of sizes) {
    await page.setViewportSize(VIEWPORTS[size])
    await page.screenshot({
      path: path.join(ROOT_DIRECTORY, 'screenshots', `website/${name}-${size}.png`),
      fullPage: isFullPage,
      animations: 'disabled'
    })
    expect
      .soft(await page.evaluate(() => document.documentElement.scrollWidth), `${name} at ${size}`)
      .toBe(VIEWPORTS[size].width)
  }
}

async function followDirectoryShows(page, stack, showCount) {
  await waitForDirectory(stack)
  const { shows } = await (await fetch(`${stack.publicUrl}/shows`)).json()
  const cookies = await page.context().cookies()
  const token = cookies.find(({ name }) => name === 'kilocycle_session').value
  const now = new Date().toISOString()
  const follows = shows
    .slice(0, showCount)
    .map(({ id }) => ({ showId: id, followedAt: now, updatedAt: now, deleted: false }))
  await page.request.post(`${stack.publicUrl}/sync`, {
    headers: { Authorization: `Bearer ${token}` },
    data: { follows },
    failOnStatusCode: true
  })
}

test.use({ reducedMotion: 'reduce' })

test('editions', async ({ page, stack }) => {
  await waitForEdition(stack)
  const mixedUrl = await insertEarlierEdition(stack, { dayOffset: -1, textOnlyOrders: [1] })
  const textOnlyUrl = await insertEarlierEdition(stack, {
    dayOffset: -2,
    textOnlyOrders: [1, 2, 3, 4, 5, 6]
  })
  for (const dayOffset of [-3, -4, -5]) await insertEarlierEdition(stack, { dayOffset })

  await page.goto(stack.publicUrl)
  await savePage(page, 'edition', { sizes: ALL_SIZES, isFullPage: false })
  await savePage(page, 'edition-whole')

  await getButton(page, 'Play story 3').click()
  await page.getByRole('slider').fill('24')
  await expectStoryPlaying(page, 3)
  for (const size of ['phone', 'desktop']) {
    await page.setViewportSize(VIEWPORTS[size])
    await page.locator('#story-3').evaluate((story) => story.scrollIntoView())
    await savePage(page, 'edition-playing', { sizes: [size], isFullPage: false })
  }

  await page.goto(mixedUrl)
  await savePage(page, 'story-without-audio', { isFullPage: false })
  await page.goto(textOnlyUrl)
  await savePage(page, 'edition-text-only', { isFullPage: false })
  await page.goto(`${stack.publicUrl}/editions`)
  await savePage(page, 'editions')
  await page.goto(`${stack.publicUrl}/editions/2020-01-01`)
  await savePage(page, 'missing-date')

  await queryDatabase(
    stack.databaseUrl,
    'DELETE FROM brief_editions WHERE date = (SELECT max(date) FROM brief_editions)'
  )
  await page.goto(stack.publicUrl)
  await savePage(page, 'edition-pending', { isFullPage: false })
})

test('sign-in', async ({ page, stack, mailServer }) => {
  await page.goto(`${stack.publicUrl}/sign-in`)
  await savePage(page, 'sign-in', { sizes: ALL_SIZES })
  await page.getByLabel('Email address').fill('listener@example')
  await getButton(page, 'Email me a link').click()
  await expect(page.getByRole('alert')).toBeVisible()
  await savePage(page, 'sign-in-error')

  const link = await requestWebsiteLink(page, mailServer)
  await savePage(page, 'link-sent')
  await page.goto(link)
  await savePage(page, 'link')
  await page.context().clearCookies()
  await page.reload()
  await savePage(page, 'link-from-elsewhere')

  await queryDatabase(
    stack.databaseUrl,
    "UPDATE email_links SET expires_at = now() - interval '1h'"
  )
  await page.reload()
  await savePage(page, 'link-expired')
})

test('account', async ({ page, stack }) => {
  await signInOnWebsite(page, stack)
  await savePage(page, 'account-no-follows')
  await followDirectoryShows(page, stack, 6)
  await page.reload()
  await savePage(page, 'account', { sizes: ALL_SIZES })
  await getButton(page, 'Sign out').click()
  await expect(page.getByText('You’re signed out')).toBeVisible()
  await savePage(page, 'signed-out')
})

test('deletion', async ({ page, stack }) => {
  await signInOnWebsite(page, stack, 'a.listener.with.a.very.long.address@mail.example.com')
  await page.getByRole('link', { name: 'Delete account' }).click()
  await expect(getButton(page, 'Delete my account')).toBeVisible()
  await savePage(page, 'deletion')
  await submitDeletion(page, 'delete')
  await expect(page.getByRole('alert')).toBeVisible()
  await savePage(page, 'deletion-error')
  await submitDeletion(page, 'DELETE')
  await expect(page.getByText('Your account has been deleted')).toBeVisible()
  await savePage(page, 'deleted')
})

test.describe('a new server', () => {
  test.use({
    serverEnvironment: {
      NEWSROOM_FEED_URLS: '',
      OPERATOR_NAME: 'Example Radio Ltd',
      OPERATOR_CONTACT_EMAIL: 'privacy@example.com',
      APP_STORE_URL: 'https://store.example/ios',
      PLAY_STORE_URL: 'https://store.example/android'
    }
  })

  test('no edition, and the privacy policy', async ({ page, stack }) => {
    await page.goto(stack.publicUrl)
    await savePage(page, 'no-edition')
    await page.goto(`${stack.publicUrl}/privacy`)
    await savePage(page, 'privacy')
  })
})
