import { expectStoryLoaded, getStoryRow, openBrief, seekNearEnd } from '../support/brief'
import { expect, test } from '../support/fixtures'
import { expectAudioToAdvance, expectPlayerStatus, inspectAudio } from '../support/player'
import { getButton } from '../support/radio'

test('tapping story 3 plays only that story, and the player then stops', async ({
  openApp,
  stack
}) => {
  const { page, edition } = await openBrief({ openApp, stack })
  const story = edition.stories[2]
  const audioUrls = new Set()
  page.on('request', (request) => request.url().endsWith('.mp3') && audioUrls.add(request.url()))

  await getStoryRow(page, 3).click()
  await expectStoryLoaded(page, story)
  await expectAudioToAdvance(page)
  await seekNearEnd(page, story)

  await expectPlayerStatus(page, 'idle')
  await expect(getButton(page, 'Play story 3')).toBeVisible()
  expect((await inspectAudio(page)).isPaused).toBe(true)
  expect([...audioUrls]).toEqual([story.audioUrl])
})
