import { act, fireEvent, screen } from '@testing-library/react-native'

import { createTestApp } from '../../../test/createTestApp'
import { scienceEpisodes, scienceShow } from '../../../test/factories/podcasts'
import { createPodcastHandlers } from '../../../test/handlers/podcasts'
import { mswServer } from '../../../test/mswServer'
import { renderApp } from '../../../test/renderApp'

const [episode] = scienceEpisodes

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

async function renderNotes(spans) {
  mswServer.use(
    ...createPodcastHandlers({
      shows: [scienceShow],
      episodes: [episode],
      detailsByEpisodeId: { [episode.id]: { notes: [{ kind: 'paragraph', spans }] } }
    })
  )
  const app = await createTestApp()
  await renderApp(app, { name: 'EpisodeNotes', params: { episodeId: episode.id } })
  return app
}

async function pressLink(name) {
  const link = await screen.findByRole('link', { name })
  await act(async () => fireEvent.press(link))
}

describe('EpisodeNotesScreen', () => {
  it('opens a link in another app', async () => {
    const { device } = await renderNotes([{ text: 'Sources', url: 'https://a.example/sources' }])

    await pressLink('Sources')

    expect(device.linking.openedUrls).toEqual(['https://a.example/sources'])
  })

  it.each([
    ['in plain text', { text: 'The dune (12:30)' }],
    ['that links to a web player', { text: '12:30', url: 'https://a.example/?t=750' }]
  ])('plays from a timestamp %s', async (_name, span) => {
    const { device } = await renderNotes([span])

    await pressLink('Play from 12:30')

    expect(device.audioPlayer.loadedSources).toMatchObject([
      { url: episode.audioUrl, positionSec: 750 }
    ])
  })
})
