import { act, fireEvent, screen } from '@testing-library/react-native'

import { createDownloadsApp, installDownloadServers } from '../../../test/factories/downloads'
import { renderApp } from '../../../test/renderApp'
import { trackRenders } from '../../../test/trackRenders'
import { downloadProgressed } from '../../store/downloads/downloadsSlice'

let doneEpisode, runningEpisode, otherRunningEpisode, app

const getRow = ({ title }) => screen.getByRole('button', { name: new RegExp(`^${title}, `) })
const pressButton = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })))

beforeEach(async () => {
  jest.useFakeTimers()
  const { episodes, publisher } = installDownloadServers()
  ;[doneEpisode, runningEpisode, otherRunningEpisode] = episodes
  app = await createDownloadsApp(publisher)
  await app.downloadEpisode(doneEpisode)
  publisher.setFault('stall')
  for (const episode of [runningEpisode, otherRunningEpisode]) {
    app.queueEpisode(episode)
    await app.waitForStall(episode)
  }
  await renderApp(app, { name: 'Downloads' })
})

afterEach(() => jest.useRealTimers())

it('renders progress in the row of that download only', async () => {
  const otherElements = [
    getRow(doneEpisode),
    getRow(otherRunningEpisode),
    screen.getByTestId('storage-dial')
  ]
  const renderTrackers = otherElements.map(trackRenders)

  await act(async () => {
    const progress = { receivedBytes: 30_000, totalBytes: 40_000 }
    app.store.dispatch(downloadProgressed({ episodeId: runningEpisode.id, ...progress }))
  })

  expect(getRow(runningEpisode)).toHaveTextContent(/30 KB of 40 KB/)
  expect(renderTrackers.flatMap((listRenderedElements) => listRenderedElements())).toHaveLength(0)
})

it('cancels a download from its row', async () => {
  await pressButton(`Cancel downloading ${runningEpisode.title}`)

  expect(app.getDownload(runningEpisode)).toBeUndefined()
})

it('deletes everything after a confirmation', async () => {
  await pressButton('Delete all downloads')
  await pressButton('Delete all')

  expect(screen.getByText('No downloads yet.')).toBeOnTheScreen()
})
