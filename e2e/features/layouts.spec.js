import { buildStations } from '../../test/factories/stations'
import { expect, test } from '../support/fixtures'
import {
  expectStreamPlaying,
  getDial,
  getStationRow,
  openRadioTab,
  playStation,
  pressKey
} from '../support/radio'
import { SCREEN_SIZES, setScreenSize } from '../support/screenSizes'

const SIZE_SEQUENCE = [
  'foldOpenSideways',
  'foldOpenUpright',
  'foldHalfFolded',
  'phoneLandscape',
  'tabletPortrait',
  'foldClosed'
]
const stations = buildStations(100)

test('one connection keeps playing through every posture', async ({ openApp, streamServer }) => {
  const page = await openApp({ stations, size: 'foldClosed' })
  await playStation(page, stations[0])

  for (const sizeName of SIZE_SEQUENCE) {
    await setScreenSize(page, sizeName)
    await expectStreamPlaying(page, stations[0].id)
  }

  expect(streamServer.listConnections()).toHaveLength(1)
})

test('the open list and its scroll position survive every posture', async ({ openApp }) => {
  const page = await openApp({ stations, size: 'foldClosed' })
  await pressKey(page, 'Radio')
  await openRadioTab(page, 'Countries')
  await getStationRow(page.getByTestId('country-list'), 'United Kingdom').click()
  const list = page.getByTestId('group-stations')
  await list.evaluate((element) => (element.scrollTop = 1500))

  for (const sizeName of SIZE_SEQUENCE) {
    await setScreenSize(page, sizeName)
    await expect(list).toBeVisible()
    await expect(list).toHaveJSProperty('scrollTop', 1500)
  }
})

test('half-folded, the dial is above the hinge and the wheel below it', async ({ openApp }) => {
  const hingeY = SCREEN_SIZES.foldHalfFolded.height / 2
  const page = await openApp({ stations, size: 'foldHalfFolded' })

  const wheel = await page.getByRole('slider', { name: 'Tuning wheel' }).boundingBox()
  const dial = await getDial(page).boundingBox()

  expect(dial.y + dial.height).toBeLessThan(hingeY)
  expect(wheel.y).toBeGreaterThan(hingeY)
})

test('a tablet opens with the radio list beside the receiver', async ({ openApp }) => {
  const page = await openApp({ stations, size: 'tabletPortrait' })

  await expect(getDial(page)).toBeInViewport()
  await expect(page.getByTestId('popular-list')).toBeInViewport()
})

test('closing a foldable returns to the receiver when the list was not used', async ({
  openApp
}) => {
  const page = await openApp({ stations, size: 'foldOpenSideways' })
  await expect(page.getByTestId('popular-list')).toBeVisible()

  await setScreenSize(page, 'foldClosed')

  await expect(page.getByTestId('popular-list')).toBeHidden()
  await expect(getDial(page)).toBeInViewport()
})

test('closing a foldable keeps the list that was in use', async ({ openApp }) => {
  const page = await openApp({ stations, size: 'foldOpenSideways' })
  await openRadioTab(page, 'Countries')

  await setScreenSize(page, 'foldClosed')

  await expect(getDial(page)).toBeHidden()
  await expect(page.getByTestId('country-list')).toBeInViewport()
})
