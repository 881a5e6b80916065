import { expect, restartApp, test } from '../support/fixtures'
import { expectAudioToAdvance, expectPlayerStatus, inspectAudio } from '../support/player'
import { demoStations, dispatchAction, getDial, playStation, savePresets } from '../support/radio'

const [station, secondStation, thirdStation] = demoStations

const countOpenConnections = (streamServer) =>
  streamServer.listConnections().filter(({ isOpen }) => isOpen).length

async function openPlayingApp(openApp) {
  const page = await openApp({ stations: demoStations })
  await playStation(page, station)
  await expectAudioToAdvance(page)
  return page
}

test('the level follows the audio, and falls to zero on pause', async ({ openApp }) => {
  const page = await openPlayingApp(openApp)
  const levels = await page.evaluateHandle(() => {
    const levels = []
    window.kilocycle.device.audioPlayer.subscribeToLevel(({ left }) => levels.push(left))
    return levels
  })

  await expect.poll(async () => new Set(await levels.jsonValue()).size).toBeGreaterThan(10)

  await dispatchAction(page, 'player', 'pausePlayback')
  await expect.poll(async () => (await levels.jsonValue()).at(-1)).toBe(0)
})

test('the dial shows a song title with apostrophes and a semicolon', async ({
  openApp,
  streamServer
}) => {
  const songTitle = "Rock 'n' Roll Owls; Mara Lune - Don't Look"
  streamServer.setTitle(station.id, songTitle)

  const page = await openPlayingApp(openApp)

  await expect(getDial(page)).toContainText(songTitle)
})

test('pause closes the socket, and play opens a new one', async ({ openApp, streamServer }) => {
  const page = await openPlayingApp(openApp)

  await dispatchAction(page, 'player', 'pausePlayback')
  await expect.poll(() => countOpenConnections(streamServer)).toBe(0)

  await dispatchAction(page, 'player', 'resumePlayback')
  await expectAudioToAdvance(page)
  expect(streamServer.listConnections(station.id)).toHaveLength(2)
})

test('quick presses of the next key open one connection', async ({ openApp, streamServer }) => {
  const page = await openPlayingApp(openApp)
  await savePresets(page, [station, secondStation, thirdStation])

  await page.evaluate(() => {
    const { audioPlayer } = window.kilocycle.device
    audioPlayer.simulateRemoteCommand('next')
    audioPlayer.simulateRemoteCommand('next')
  })

  await expect
    .poll(() => streamServer.listConnections())
    .toMatchObject([
      { stationId: station.id, isOpen: false },
      { stationId: thirdStation.id, isOpen: true }
    ])
})

test('a stream that the server closes is opened again', async ({ openApp, streamServer }) => {
  streamServer.setBehavior(station.id, { mode: 'play', closeAfterMs: 1000 })
  const page = await openPlayingApp(openApp)
  streamServer.setBehavior(station.id, { mode: 'play' })

  await expect
    .poll(() => streamServer.listConnections(station.id))
    .toMatchObject([{ isOpen: false }, { isOpen: true }])
  await expectAudioToAdvance(page)
})

test('a playlist without an extension plays its working entry', async ({
  openApp,
  streamServer
}) => {
  const workingUrl = streamServer.getStreamUrl('working')
  streamServer.setBehavior('dead', { mode: 'drop' })
  streamServer.setBehavior(station.id, {
    mode: 'document',
    contentType: 'application/octet-stream',
    body: `\uFEFF[playlist]\r\nFile1=${streamServer.getStreamUrl('dead')}\r\nFile2=${workingUrl}\r\n`
  })

  const page = await openPlayingApp(openApp)

  expect((await inspectAudio(page)).url).toBe(workingUrl)
})

test('the probe of an endless stream leaves no socket open', async ({ openApp, streamServer }) => {
  const misnamedUrl = streamServer.getStreamUrl('audio.pls')
  streamServer.setBehavior(station.id, {
    mode: 'document',
    contentType: 'audio/x-mpegurl',
    body: misnamedUrl
  })

  await openPlayingApp(openApp)

  expect(streamServer.listConnections('audio.pls')).toMatchObject([
    { isOpen: false },
    { isOpen: true }
  ])
})

test('a relative redirect is followed', async ({ openApp, streamServer }) => {
  streamServer.setBehavior(station.id, { mode: 'redirect', location: 'moved' })

  await openPlayingApp(openApp)

  expect(streamServer.listConnections('moved')).toMatchObject([{ isOpen: true }])
})

test('each refusal gets its message', async ({ openApp, streamServer }) => {
  const refusals = [
    [{ mode: 'refuse', status: 403 }, 'Not available in your country.'],
    [{ mode: 'refuse', status: 404 }, 'Station unavailable. Try again.'],
    [{ mode: 'refuse', status: 451 }, 'Not available in your country.'],
    [{ mode: 'redirect', location: '?loop' }, 'Station unavailable. Try again.'],
    [
      { mode: 'document', contentType: 'text/html', body: '<html>Wi-Fi login</html>' },
      'Station unavailable. Try again.'
    ]
  ]
  const page = await openApp({ stations: demoStations })

  for (const [index, [behavior, expectedMessage]] of refusals.entries()) {
    streamServer.setBehavior(demoStations[index].id, behavior)
    await playStation(page, demoStations[index])

    await expectPlayerStatus(page, 'error')
    await expect(getDial(page)).toContainText(expectedMessage)
  }
})

test('the last station plays after a restart, before the catalog has loaded', async ({
  openApp
}) => {
  const page = await openPlayingApp(openApp)
  await dispatchAction(page, 'persistence', 'flushStorage')
  await page.route('**/stations.json', () => {})

  await restartApp(page)
  await expect(getDial(page)).toContainText(station.name)
  await dispatchAction(page, 'player', 'togglePlayback')

  await expectAudioToAdvance(page)
})
