import { expect, test } from '../support/fixtures'
import { expectAudioToAdvance } from '../support/player'
import { demoStations, expectStreamPlaying, getDial, pressKey } from '../support/radio'

const openLink = (page, url) =>
  page.evaluate((link) => window.kilocycle.device.linking.simulateLink(link), url)

test('a public station link returns a running app to the receiver and plays', async ({
  openApp,
  stack
}) => {
  const page = await openApp({ stations: demoStations })
  await pressKey(page, 'Radio')

  await openLink(page, `${stack.publicUrl}/station/${demoStations[1].id}`)

  await expect(getDial(page).getByRole('heading')).toHaveText(demoStations[1].name)
  await expectStreamPlaying(page, demoStations[1].id)
})

test('an episode link launches the app into the episode player', async ({
  openApp,
  stack,
  request
}) => {
  const fetchJson = async (path) => (await request.get(`${stack.publicUrl}${path}`)).json()
  await expect.poll(async () => (await fetchJson('/shows')).shows.length).toBeGreaterThan(0)
  const [show] = (await fetchJson('/shows')).shows
  const [episode] = (await fetchJson(`/shows/${show.id}/episodes`)).episodes

  const page = await openApp({ stations: demoStations, link: `kilocycle://episode/${episode.id}` })

  await expect(page.getByRole('heading', { name: episode.title })).toBeVisible()
  await expect(page.getByRole('radiogroup', { name: 'Speed' })).toBeVisible()
  await expectAudioToAdvance(page)
})

for (const type of ['station', 'episode']) {
  test(`a link to a removed ${type} says so`, async ({ openApp }) => {
    const page = await openApp({ stations: demoStations })

    await openLink(page, `kilocycle://${type}/removed`)

    await expect(page.getByText('This item is no longer available.')).toBeVisible()
  })
}
