// The fixture is what format 1 left on a device. Later formats add migrations; it does not change.
import { createTestApp } from '../../test/createTestApp'
import { createFakeFileSystem } from '../../test/device/fileSystem'
import { createFakeStorage } from '../../test/device/storage'
import fixture from '../../test/fixtures/storedStateFormat1.json'

import { selectAccount, selectHasValidSession } from './account'
import { selectBriefDate } from './brief'
import { selectRuleEntry } from './downloadRules'
import { selectDownload, selectDownloadedBytes, selectStoredEpisodeDetails } from './downloads'
import { selectFollowedShowIds } from './follows'
import { selectHeardSongs, selectRecentItems } from './history'
import { flushStorage } from './persistence'
import { selectCurrentItem } from './player'
import { selectEpisode } from './podcasts'
import { selectEpisodePosition } from './positions'
import { selectPresetStationIds } from './presets'
import { selectPendingCount, selectRecord, selectReplica } from './records'
import { selectIsAirplaneModeOn, selectSpeed } from './settings'
import { selectKnownStation, selectLastStationId } from './stations'
import { selectNotice } from './ui'
import { selectUpNextEpisodeIds } from './upNext'

const createStorageFrom = (values) => createFakeStorage(new Map(Object.entries(values)))

const createFiles = (fileSizes) =>
  new Map(Object.entries(fileSizes).map(([name, bytes]) => [name, Buffer.alloc(bytes)]))

let app

beforeEach(async () => {
  app = await createTestApp({
    // The catalog never loads, so stations can only come from their stored copies.
    loadStations: () => new Promise(() => {}),
    device: {
      fileSystem: createFakeFileSystem(createFiles(fixture.fileSizes)),
      storage: createStorageFrom(fixture.storage),
      secureStorage: createStorageFrom(fixture.keychain)
    }
  })
  await app.waitForState((state) => state.downloads.isReconciled)
})

it('opens without a damaged or unreadable value', () => {
  expect(selectNotice(app.store.getState())).toBeNull()
})

it('keeps every key of user data', async () => {
  await app.store.dispatch(flushStorage())

  const userKeys = Object.keys(fixture.storage).filter((key) => key.startsWith('state:'))
  expect([...app.device.storage.values.keys()]).toEqual(expect.arrayContaining(userKeys))
})

it('keeps every downloaded file', async () => {
  expect(await app.device.fileSystem.listFiles()).toEqual(Object.keys(fixture.fileSizes))
})

it.each([
  ['the airplane switch', selectIsAirplaneModeOn, true],
  ['the speed', selectSpeed, 1.5],
  ['the account', (state) => selectAccount(state).email, 'listener@example.com'],
  ['the session', selectHasValidSession, true],
  ['the sync cursor', (state) => selectReplica(state).cursor, '6'],
  ['the sync queue', selectPendingCount, 2],
  ['the presets', selectPresetStationIds, ['blue-hour-jazz', 'meridian-news']],
  ["a preset's station", (state) => selectKnownStation(state, 'meridian-news').city, 'London'],
  ['a custom station', (state) => selectKnownStation(state, 'custom-1').name, 'Campus Radio'],
  ['the last station', selectLastStationId, 'blue-hour-jazz'],
  ['the follows', selectFollowedShowIds, ['tides']],
  ['a position', (state) => selectEpisodePosition(state, 'tides-1').positionSec, 750],
  ['a download rule', (state) => selectRecord(state, 'downloadRules', 'tides').count, 3],
  ['the confirmation of a rule', (state) => selectRuleEntry(state, 'tides').status, 'active'],
  ['a finished download', selectDownloadedBytes, 40_000],
  ['an interrupted download', (state) => selectDownload(state, 'tides-2').state, 'queued'],
  ["a download's notes", (state) => selectStoredEpisodeDetails(state, 'tides-2').notes.length, 1],
  ['the brief', selectBriefDate, '2027-01-10'],
  ['the current item', selectCurrentItem, { type: 'episode', id: 'tides-1' }],
  ['Up Next', selectUpNextEpisodeIds, ['tides-2']],
  ['the recent items', (state) => selectRecentItems(state).length, 2],
  ['the heard songs', (state) => selectHeardSongs(state).length, 1],
  ['a cached episode', (state) => selectEpisode(state, 'tides-1').durationSec, 2400]
])('restores %s', (name, selector, expected) => {
  expect(selector(app.store.getState())).toEqual(expected)
})
