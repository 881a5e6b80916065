import { expect, test } from '../support/fixtures'
import { expectStreamPlaying, getDial } from '../support/radio'

test('a station link launches the app and plays that station', async ({
  openApp,
  catalogStations
}) => {
  const station = catalogStations[100]

  const page = await openApp({ link: `kilocycle://station/${station.id}` })

  await expect(getDial(page).getByRole('heading')).toHaveText(station.name)
  await expectStreamPlaying(page, station.id)
})
