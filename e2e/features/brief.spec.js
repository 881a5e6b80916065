import {
  expectStoryLoaded,
  getStoryRow,
  getUtcDate,
  openBrief,
  routeEditions,
  seekNearEnd,
  waitForEdition
} from '../support/brief'
import { expect, restartApp, test } from '../support/fixtures'
import { expectAudioToAdvance, expectPlayerStatus, inspectAudio } from '../support/player'
import { dispatchAction, getButton, pressKey } from '../support/radio'

test('the newsroom makes six voiced stories of about a minute from seven articles', async ({
  stack
}) => {
  const { stories } = await waitForEdition(stack)

  expect(stories).toHaveLength(6)
  for (const { audioUrl, durationSec, sourceName, summaryText } of stories) {
    expect(audioUrl).toContain(stack.publicUrl)
    expect(Math.abs(durationSec - 60)).toBeLessThanOrEqual(5)
    expect(summaryText).toContain(`That report comes from ${sourceName}.`)
  }
})

test('Play all advances by itself and by the next key', async ({ openApp, stack }) => {
  const { page, edition } = await openBrief({ openApp, stack })
  const [first, second, third] = edition.stories

  await getButton(page, 'Play all').click()
  await expectAudioToAdvance(page)
  await seekNearEnd(page, first)
  await expectStoryLoaded(page, second)
  await dispatchAction(page, 'player', 'stepItem', 1)

  await expectStoryLoaded(page, third)
  await expect(getButton(page, 'Pause story 3')).toBeVisible()
})

test('a paused Play all resumes at its position', async ({ openApp, stack }) => {
  const { page } = await openBrief({ openApp, stack })
  await getButton(page, 'Play all').click()
  await expectAudioToAdvance(page)
  await dispatchAction(page, 'player', 'seekTo', 30)

  await getButton(page, 'Pause story 1').click()
  await getButton(page, 'Resume').click()

  await expectAudioToAdvance(page)
  expect((await inspectAudio(page)).positionSec).toBeGreaterThan(30)
})

test('a tap shows the text and the source of a story', async ({ openApp, stack }) => {
  const { page, edition } = await openBrief({ openApp, stack })
  const { summaryText, sourceName } = edition.stories[1]

  await getStoryRow(page, 2).click()

  await expect(page.getByText(summaryText)).toBeVisible()
  await expect(page.getByRole('link', { name: sourceName })).toBeVisible()
})

test('the whole brief can be read without playing it', async ({ openApp, stack }) => {
  const { page, edition } = await openBrief({ openApp, stack })

  await getButton(page, 'Read all stories').click()

  await expect(page.getByText(edition.stories.at(-1).summaryText)).toBeVisible()
  await expectPlayerStatus(page, 'idle')
})

test("yesterday's edition is labelled when today's is missing", async ({ openApp, stack }) => {
  const edition = { ...(await waitForEdition(stack)), date: getUtcDate(-1) }
  const page = await openApp({
    async beforeLoad(page) {
      await routeEditions(page, [edition])
      // At noon UTC the local date equals the UTC date in nearly every time zone.
      await page.clock.setSystemTime(`${getUtcDate(0)}T12:00:00Z`)
    }
  })

  await pressKey(page, 'Brief')

  await expect(page.getByText(/^Yesterday · /)).toBeVisible()
  await expect(page.getByText("Today's brief isn't out yet.")).toBeVisible()
})

test('the stored edition shows after a restart with the server down', async ({
  openApp,
  stack
}) => {
  const { page, edition } = await openBrief({ openApp, stack })
  await dispatchAction(page, 'persistence', 'flushStorage')
  await stack.apiServer.stop()

  await restartApp(page)
  await pressKey(page, 'Brief')

  await expect(page.getByText(edition.stories[0].headline)).toBeVisible()
})

test('airplane mode replaces the stories with its message', async ({ openApp, stack }) => {
  const { page } = await openBrief({ openApp, stack })

  await dispatchAction(page, 'settings', 'toggleAirplaneMode')

  await expect(page.getByText('Airplane mode is on.')).toBeVisible()
  await expect(getStoryRow(page, 1)).toBeHidden()
})

test('the AI note stays whole at 320 wide with 200% text, also after scrolling', async ({
  openApp,
  stack
}) => {
  const { page } = await openBrief({ openApp, stack }, { size: 'smallPhone', fontScale: 2 })

  await getStoryRow(page, 6).scrollIntoViewIfNeeded()

  await expect(page.getByText('Generated with AI help')).toBeInViewport({ ratio: 1 })
})

test.describe('without a speech endpoint', () => {
  test.use({ serverEnvironment: { NEWSROOM_SPEECH_URL: '', NEWSROOM_SPEECH_MODEL: '' } })

  test('the device speaks a story', async ({ openApp, stack }) => {
    const { page } = await openBrief({ openApp, stack })

    await getButton(page, 'Play story 1').click()

    await expectAudioToAdvance(page)
    expect((await inspectAudio(page)).url).toMatch(/^blob:/)
  })
})
