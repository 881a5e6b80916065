import { createHeadlessApp } from '../../../test/createHeadlessApp'
import { advanceTime } from '../../../test/createPlayerTestApp'
import { scienceEpisodes } from '../../../test/factories/podcasts'
import { jazzStation } from '../../../test/factories/stations'
import { toggleAirplaneMode } from '../../store/settings'
import { selectNavigationRequest } from '../../store/ui'

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

async function openLink(app, url) {
  app.device.linking.simulateLink(url)
  await advanceTime(0)
}

describe('links', () => {
  it('plays the station of an app link', async () => {
    const app = await createHeadlessApp()

    await openLink(app, `kilocycle://station/${jazzStation.id}`)

    expect(app.listLoadedUrls()).toEqual([jazzStation.streamUrl])
  })

  it('opens the player for the episode of a public link', async () => {
    const app = await createHeadlessApp()

    await openLink(app, `${app.config.publicUrl}/episode/${scienceEpisodes[0].id}`)

    expect(app.select(selectNavigationRequest).name).toBe('EpisodePlayer')
  })

  it('says that a station outside the catalog is no longer available', async () => {
    const app = await createHeadlessApp()

    await openLink(app, 'kilocycle://station/removed')

    expect(app.getNoticeMessage()).toBe('This item is no longer available.')
  })

  it('answers with the airplane message while the switch is on', async () => {
    const app = await createHeadlessApp()
    await app.dispatch(toggleAirplaneMode())

    await openLink(app, `kilocycle://station/${jazzStation.id}`)

    expect(app.getNoticeMessage()).toBe('Airplane mode is on.')
  })
})
