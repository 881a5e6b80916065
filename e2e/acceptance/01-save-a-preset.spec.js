import { expect, test } from '../support/fixtures'
import {
  expectStreamPlaying,
  getButton,
  getDial,
  getHeart,
  getStationRow,
  openRadioTab,
  pressKey,
  searchStations,
  turnWheel
} from '../support/radio'

test('a station hearted in Search appears in Presets, and the wheel tunes to it', async ({
  openApp,
  catalogStations
}) => {
  const station = catalogStations[0]
  const page = await openApp()
  await expect(getDial(page)).toContainText('Heart a station to add a preset.')

  await pressKey(page, 'Radio')
  await searchStations(page, station.name)
  await getHeart(page.getByTestId('search-results'), station.name).click()
  await getButton(page, 'Clear search').click()
  await openRadioTab(page, 'Presets')
  await expect(getStationRow(page.getByTestId('preset-list'), station.name)).toBeVisible()

  await getButton(page, 'Back').click()
  await turnWheel(page, 1)

  await expect(getDial(page).getByRole('heading')).toHaveText(station.name)
  await expectStreamPlaying(page, station.id)
})
