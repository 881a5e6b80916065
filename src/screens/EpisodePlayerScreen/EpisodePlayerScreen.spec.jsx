import { act, fireEvent, screen, within } from '@testing-library/react-native'

import { advanceTime, createPlayerTestApp } from '../../../test/createPlayerTestApp'
import { scienceEpisodes, scienceShow } from '../../../test/factories/podcasts'
import { jazzStation } from '../../../test/factories/stations'
import { renderApp } from '../../../test/renderApp'
import { isInside, trackRenders } from '../../../test/trackRenders'
import { episodeDetailsLoaded } from '../../store/podcasts'

const [episode] = scienceEpisodes
const chapters = [
  { startSec: 0, title: 'Introduction' },
  { startSec: 600, title: 'Rails on the dune' }
]

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

async function renderPlayer({ show = scienceShow } = {}) {
  const app = await createPlayerTestApp()
  await app.dispatch(episodeDetailsLoaded({ episode, show, notes: [], chapters }))
  await app.playEpisode(episode)
  await renderApp(app, { name: 'EpisodePlayer' })

  const playTo = (positionSec) =>
    act(() => {
      app.audioPlayer.simulateProgress(positionSec, episode.durationSec)
      return advanceTime(1000)
    })
  await playTo(100)
  return { ...app, playTo, player: within(screen.getByTestId('episode-player')) }
}

const getScrubber = () => screen.getByRole('adjustable', { name: 'Playback position' })

describe('EpisodePlayerScreen', () => {
  it('renders only the scrubber on position updates', async () => {
    const { playTo } = await renderPlayer()
    const listRenderedElements = trackRenders(screen.getByTestId('episode-player'))

    for (let positionSec = 101; positionSec <= 125; positionSec++) await playTo(positionSec)

    const scrubberContainer = screen.getByTestId('scrubber')
    expect(getScrubber()).toHaveAccessibilityValue({ text: '2:05 of 40:00' })
    expect(listRenderedElements()).not.toHaveLength(0)
    expect(
      listRenderedElements().filter((element) => !isInside(element, scrubberContainer))
    ).toHaveLength(0)
  })

  it.each([
    ['increment', 130],
    ['decrement', 85]
  ])('seeks on the screen reader action %s', async (actionName, expectedPositionSec) => {
    const { audioPlayer } = await renderPlayer()

    await act(async () =>
      fireEvent(getScrubber(), 'accessibilityAction', { nativeEvent: { actionName } })
    )

    expect(audioPlayer.positionSec).toBe(expectedPositionSec)
  })

  it('names the chapter that playback has reached', async () => {
    const { playTo, player } = await renderPlayer()

    await playTo(600)

    expect(player.getByText('Slow Tides · Chapter 2: Rails on the dune')).toBeOnTheScreen()
  })

  it('shares a link to the episode', async () => {
    const { config, device, player } = await renderPlayer()

    fireEvent.press(player.getByRole('button', { name: 'Share' }))
    await act(async () => fireEvent.press(screen.getByText('Share')))

    expect(device.sharing.sharedLinks).toEqual([
      { title: episode.title, url: `${config.publicUrl}/episode/${episode.id}` }
    ])
  })

  it('does not share an episode of an unlisted show', async () => {
    const { player } = await renderPlayer({ show: { ...scienceShow, isListed: false } })

    expect(player.queryByRole('button', { name: 'Share' })).toBeNull()
  })

  it('closes when a station takes over', async () => {
    const app = await renderPlayer()

    await act(() => app.playStation(jazzStation))

    expect(screen.queryByTestId('episode-player')).toBeNull()
  })
})
