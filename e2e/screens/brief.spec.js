import { buildBrief } from '../../test/factories/brief'
import { getStoryRow, getUtcDate, openBrief, routeEditions } from '../support/brief'
import { expect, test } from '../support/fixtures'
import { expectAudioToAdvance } from '../support/player'
import { dispatchAction, getButton, pressKey } from '../support/radio'
import { saveScreenshot } from '../support/screenshots'
import { SCREEN_SIZES } from '../support/screenSizes'

const BRIEF_ROUTES = /\/brief\/[^/]+$/

test('an edition at every size', async ({ openApp, stack }) => {
  test.slow()
  const { page } = await openBrief({ openApp, stack })
  await saveScreenshot(page, 'brief/idle')

  await getButton(page, 'Play story 3').click()
  await expectAudioToAdvance(page)
  await dispatchAction(page, 'player', 'seekTo', 15)
  const sizes = Object.keys(SCREEN_SIZES).filter((name) => name !== 'phoneKeyboard')
  await saveScreenshot(page, 'brief/playing', { sizes })

  await getStoryRow(page, 1).click()
  await saveScreenshot(page, 'brief/text', { sizes: ['tabletLandscape', 'phone'] })
})

test('200% text', async ({ openApp, stack }) => {
  const { page } = await openBrief({ openApp, stack }, { fontScale: 2 })

  await saveScreenshot(page, 'brief/large-text', { sizes: ['phone', 'smallPhone'] })
  await getStoryRow(page, 1).click()
  await saveScreenshot(page, 'brief/large-text-story')
})

test('loading, failure, empty and airplane mode', async ({ openApp }) => {
  const page = await openApp()
  const routeRequested = new Promise((resolve) => page.route(BRIEF_ROUTES, resolve))
  await pressKey(page, 'Brief')
  await saveScreenshot(page, 'brief/loading')

  await (await routeRequested).abort()
  await expect(getButton(page, 'Retry')).toBeVisible()
  await saveScreenshot(page, 'brief/failed')

  await routeEditions(page, [])
  await getButton(page, 'Retry').click()
  await expect(page.getByText('No brief yet.')).toBeVisible()
  await saveScreenshot(page, 'brief/empty')

  await dispatchAction(page, 'settings', 'toggleAirplaneMode')
  await saveScreenshot(page, 'brief/airplane')
})

test("yesterday's edition with long and non-Latin text, then stale and offline", async ({
  openApp
}) => {
  const page = await openApp()
  await routeEditions(page, [
    buildBrief(getUtcDate(-1), {
      1: {
        headline:
          'Intergovernmental commission on transboundary watercourses publishes its long-awaited recommendations on the apportionment of seasonal flows among eleven riparian states',
        sourceName: 'The Greater Llanfairpwllgwyngyll and District Evening Chronicle'
      },
      2: { headline: 'مدن ساحلية تتفق على شبكة مشتركة للإنذار من الفيضانات' },
      3: { headline: '月探査機、氷の初観測データを地球に送信' },
      4: { headline: 'Why <b> is not a heading & other lessons' }
    })
  ])
  await pressKey(page, 'Brief')
  await expect(getStoryRow(page, 1)).toBeVisible()
  await saveScreenshot(page, 'brief/yesterday', { sizes: ['smallPhone', 'phone'] })

  await page.route(BRIEF_ROUTES, (route) => route.abort())
  await dispatchAction(page, 'brief', 'loadBrief', { isForced: true })
  await saveScreenshot(page, 'brief/stale')

  await page.context().setOffline(true)
  await expect(page.getByText(/^You're offline/)).toBeVisible()
  await saveScreenshot(page, 'brief/offline')
})
