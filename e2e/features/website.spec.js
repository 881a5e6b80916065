import express from 'express'

import { listenOnLoopback } from '../../dev/mocks/listenOnLoopback.mjs'
import {
  foregroundApp,
  openLink,
  openSignIn,
  requestEmailLink,
  signIn,
  waitForSync
} from '../support/account'
import { waitForEdition } from '../support/brief'
import { expect } from '../support/fixtures'
import { EPISODE_TITLES, followShow, SHOW_TITLE, test } from '../support/podcasts'
import { getButton } from '../support/radio'
import {
  expectStoryPlaying,
  getLink,
  insertEarlierEdition,
  requestWebsiteLink,
  seekStoryNearEnd,
  signInOnWebsite,
  submitDeletion
} from '../support/website'

test.describe('account', () => {
  test('an account made in the app signs in on the website and sees its follows', async ({
    openApp,
    page,
    stack,
    mailServer
  }) => {
    const app = await openApp()
    await followShow(app)
    await getButton(app, 'Back').click()
    await openSignIn(app)
    await openLink(app, await requestEmailLink(app, mailServer))
    await waitForSync(app)

    await signInOnWebsite(page, stack)

    const follows = page.getByRole('region', { name: 'Shows you follow' })
    await expect(follows.getByRole('heading', { level: 3 })).toHaveText([SHOW_TITLE])
    await expect(follows.getByRole('link', { name: EPISODE_TITLES[0] })).toBeVisible()
  })

  test('deletion on the website returns the app to guest mode', async ({
    openApp,
    page,
    stack
  }) => {
    const email = 'listener@gmail.com'
    const app = await openApp()
    await signIn(app, email)
    await signInOnWebsite(page, stack, email)

    await page.getByRole('link', { name: 'Delete account' }).click()
    await submitDeletion(page, 'DELETE')
    await expect(page.getByText('Your account has been deleted')).toBeVisible()
    await foregroundApp(app)

    await expect(getButton(app, 'Sign in')).toBeVisible()
  })

  test('signs out', async ({ page, stack }) => {
    await signInOnWebsite(page, stack)

    await getButton(page, 'Sign out').click()
    await expect(page.getByText('You’re signed out')).toBeVisible()
    await page.goto(`${stack.publicUrl}/my-account`)

    await expect(page.getByLabel('Email address')).toBeVisible()
  })

  test('a form on another origin cannot sign a visitor in', async ({ page, stack, mailServer }) => {
    await page.goto(`${stack.publicUrl}/sign-in`)
    const token = new URL(await requestWebsiteLink(page, mailServer)).searchParams.get('token')
    const otherSite = await listenOnLoopback(
      express().get('/', (request, response) =>
        response.send(`<form method="post" action="${stack.publicUrl}/sign-in/link">
          <button name="token" value="${token}">Continue</button></form>`)
      )
    )

    try {
      await page.goto(otherSite.url)
      await getButton(page, 'Continue').click()

      await expect(page.getByRole('heading', { name: 'Request blocked' })).toBeVisible()
      await expect(getLink(page, 'Sign in')).toBeVisible()
    } finally {
      await otherSite.close()
    }
  })
})

test.describe('brief', () => {
  test.beforeEach(({ stack }) => waitForEdition(stack))

  test('shows the newsroom’s edition, loading nothing from another origin', async ({
    page,
    stack
  }) => {
    const { stories } = await waitForEdition(stack)
    const origins = new Set()
    page.on('request', (request) => origins.add(new URL(request.url()).origin))

    await page.goto(stack.publicUrl)

    await expect(page.getByRole('article').getByRole('heading')).toHaveText(
      stories.map(({ headline }) => headline)
    )
    await expect(page.getByText('Generated with AI help').first()).toBeInViewport()
    await expect(page.getByText('isn’t out yet')).toBeHidden()
    expect([...origins]).toEqual([stack.publicUrl])
  })

  test('plays one story and stops', async ({ page, stack }) => {
    await page.goto(stack.publicUrl)

    await getButton(page, 'Play story 3').click()
    await expectStoryPlaying(page, 3)
    await seekStoryNearEnd(page, 3)

    await expect(getButton(page, 'Play all')).toBeVisible()
    await expect(page.getByRole('slider')).toHaveCount(0)
  })

  test('Play all advances past a story without audio', async ({ page, stack }) => {
    await page.goto(await insertEarlierEdition(stack, { dayOffset: -1, textOnlyOrders: [2] }))

    await getButton(page, 'Play all').click()
    await expectStoryPlaying(page, 1)
    await seekStoryNearEnd(page, 1)

    await expectStoryPlaying(page, 3)
  })

  test('Play all resumes the story that was paused', async ({ page, stack }) => {
    await page.goto(stack.publicUrl)
    await getButton(page, 'Play all').click()
    await getButton(page, 'Next story').click()
    await expectStoryPlaying(page, 2)

    await getButton(page, 'Pause').click()
    await getButton(page, 'Resume').click()

    await expectStoryPlaying(page, 2)
  })

  test('a story that failed to load says so and can be retried', async ({ page, stack }) => {
    await page.route('**/audio.mp3', (route) => route.fulfill({ status: 503 }))
    await page.goto(stack.publicUrl)
    await getButton(page, 'Play story 1').click()
    await expect(page.getByRole('alert')).toContainText('couldn’t be played')
    await page.unroute('**/audio.mp3')

    await getButton(page, 'Play story 1').click()

    await expectStoryPlaying(page, 1)
    await expect(page.getByRole('alert')).toBeHidden()
  })

  test.describe('without JavaScript', () => {
    test.use({ javaScriptEnabled: false })

    test('gives each story the browser’s own player', async ({ page, stack }) => {
      const { stories } = await waitForEdition(stack)

      await page.goto(stack.publicUrl)

      await expect(page.locator('audio:visible')).toHaveCount(stories.length)
      await expect(getButton(page, 'Play all')).toBeHidden()
    })
  })
})
