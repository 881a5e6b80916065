import { expect } from '@playwright/test'

import { inspectAudio } from './player'
import { dispatchAction, getButton, pressKey } from './radio'

/** Waits until the server's newsroom has published today's edition, and returns it. */
export async function waitForEdition(stack) {
  const requestEdition = () => fetch(`${stack.publicUrl}/brief/today`)
  await expect
    .poll(async () => (await requestEdition()).status, { intervals: [100], timeout: 30_000 })
    .toBe(200)
  return (await requestEdition()).json()
}

/** Opens the app on the Brief screen, with the edition that the newsroom made. */
export async function openBrief({ openApp, stack }, options) {
  const [page, edition] = await Promise.all([openApp(options), waitForEdition(stack)])
  await pressKey(page, 'Brief')
  await expect(getButton(page, 'Play all')).toBeVisible()
  return { page, edition }
}

/** Answers the app's requests with `editions` in place of the server's. */
export function routeEditions(page, editions) {
  return page.route(/\/brief\/[^/]+$/, (route) => {
    const name = route.request().url().split('/').at(-1)
    const edition = editions.find(({ date }) => date === (name === 'today' ? getUtcDate(0) : name))
    const failure = { code: 'not_found', message: 'No such edition' }
    return route.fulfill(edition ? { json: edition } : { status: 404, json: failure })
  })
}

export const getUtcDate = (dayOffset) =>
  new Date(Date.now() + dayOffset * 24 * 60 * 60 * 1000).toISOString().slice(0, 10)

export const getStoryRow = (page, order) => page.getByRole('button', { name: `Story ${order}, ` })

export const expectStoryLoaded = (page, story) =>
  expect.poll(async () => (await inspectAudio(page)).url).toBe(story.audioUrl)

export const seekNearEnd = (page, story) =>
  dispatchAction(page, 'player', 'seekTo', story.durationSec - 1.5)
