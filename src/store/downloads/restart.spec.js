import { createFakeNetworkMonitor } from '../../../test/device/networkMonitor'
import { createFakeStorage } from '../../../test/device/storage'
import {
  buildAudio,
  createDownloadsApp,
  flushPromises,
  installDownloadServers
} from '../../../test/factories/downloads'
import { flushStorage } from '../persistence'
import { stopApp } from '../startup'

const FINAL_FILE_NAMES = ['tides-1.mp3', 'tides.artwork.jpg']

let episode, publisher, app

beforeEach(async () => {
  const servers = installDownloadServers()
  episode = servers.episodes[0]
  publisher = servers.publisher
  app = await createDownloadsApp(publisher)
})

/** Records what is on disk after each file operation and each storage write. */
function recordSnapshots() {
  const { storage, fileSystem } = app.device
  const { setMany } = storage
  const snapshots = []
  const addSnapshot = () =>
    snapshots.push({ values: new Map(storage.values), files: new Map(fileSystem.files) })

  fileSystem.onChange = addSnapshot
  storage.setMany = (entries) => setMany(entries).then(addSnapshot)
  return snapshots
}

async function launchOffline({ values, files }) {
  const networkMonitor = createFakeNetworkMonitor()
  networkMonitor.simulateChange({ isConnected: false })
  const { secureStorage } = app.device
  const device = { networkMonitor, secureStorage, storage: createFakeStorage(values) }
  const nextApp = await createDownloadsApp(publisher, { files, device })
  await nextApp.waitForState((state) => state.downloads.isReconciled)
  return nextApp
}

it('leaves no orphan and no damaged episode, whichever step the app ends at', async () => {
  publisher.setFault('stall')
  app.queueEpisode(episode)
  await app.store.dispatch(flushStorage())
  const snapshots = recordSnapshots()
  await app.waitForStall(episode)
  publisher.setFault(undefined)
  app.device.networkMonitor.simulateChange({ isConnected: false })
  app.device.networkMonitor.simulateChange({ isConnected: true })
  await app.waitForDownload(episode, 'done')
  expect(snapshots.length).toBeGreaterThan(15)

  for (const snapshot of [...snapshots]) {
    const nextApp = await launchOffline(snapshot)
    const { localPath, partial } = nextApp.getDownload(episode)
    const referencedNames = [localPath, 'tides.artwork.jpg', ...(partial?.segmentNames ?? [])]
    expect(referencedNames).toEqual(expect.arrayContaining(nextApp.listFileNames()))

    nextApp.device.networkMonitor.simulateChange({ isConnected: true })
    await nextApp.waitForDownload(episode, 'done')
    expect(nextApp.readAudio(episode)).toEqual(buildAudio(episode.audioUrl))
    expect(nextApp.listFileNames()).toEqual(FINAL_FILE_NAMES)
    await nextApp.store.dispatch(stopApp())
  }
}, 60_000)

it('continues an interrupted download where it stopped', async () => {
  publisher.setFault('stall')
  app.queueEpisode(episode)
  await app.waitForStall(episode)
  publisher.setFault(undefined)

  const nextApp = await app.restart()
  await nextApp.waitForDownload(episode, 'done')

  expect(publisher.audioRequests.at(-1).headers).toMatchObject({
    Range: 'bytes=20000-',
    'If-Range': '"1"'
  })
})

it('removes a file that has no record', async () => {
  await app.downloadEpisode(episode)
  app.fileSystem.files.set('unknown.mp3', Buffer.from('audio'))

  expect((await app.restart()).listFileNames()).toEqual(FINAL_FILE_NAMES)
})

it.each([
  ['missing, as on a restored phone', (files) => files.clear()],
  ['shorter than recorded', (files) => files.set('tides-1.mp3', Buffer.from('audio'))]
])('offers a retry for a file that is %s', async (name, damageFiles) => {
  await app.downloadEpisode(episode)
  damageFiles(app.fileSystem.files)

  const nextApp = await app.restart()

  expect(nextApp.getDownload(episode)).toMatchObject({ state: 'failed', error: 'file_missing' })
  expect(nextApp.listFileNames()).not.toContain('tides-1.mp3')
})

it('removes no file while the records cannot be read', async () => {
  await app.downloadEpisode(episode)
  const storage = { ...createFakeStorage(), getAllKeys: () => Promise.reject(new Error('Locked')) }

  const nextApp = await app.restart({ storage })
  await flushPromises()

  expect(nextApp.listFileNames()).toEqual(FINAL_FILE_NAMES)
})
