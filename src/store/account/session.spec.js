import { createFakeStorage } from '../../../test/device/storage'
import { TEST_EMAIL, createSignedInApp, signIn } from '../../../test/factories/account'
import { buildPreset } from '../../../test/factories/records'
import { RENEWAL_DELAY_MS, installAccountBackend } from '../../../test/handlers/account'
import { createFailingHandlers } from '../../../test/handlers/failures'
import { mswServer } from '../../../test/mswServer'
import { flushStorage } from '../persistence'
import { togglePreset } from '../presets'
import { saveRecord, selectRecords } from '../records'
import { selectSyncStatus, syncNow } from '../sync'
import { selectNotice } from '../ui'

import {
  deleteAccount,
  selectHasValidSession,
  selectIsSignedIn,
  selectSessionToken,
  signInWithGoogle,
  signOut
} from '.'

const OTHER_EMAIL = 'other@example.com'

let app, backend

const selectFromApp = (selector) => selector(app.store.getState())
const listPresetIds = ({ store } = app) =>
  selectRecords(store.getState(), 'presets')
    .map((preset) => preset.stationId)
    .sort()
const savePreset = (stationId) => app.store.dispatch(saveRecord('presets', buildPreset(stationId)))

beforeEach(async () => {
  jest.useFakeTimers()
  backend = installAccountBackend()
  app = await createSignedInApp({ records: { presets: [buildPreset('jazz')] } })
})

afterEach(() => jest.useRealTimers())

describe('the session', () => {
  it('is restored after a restart', async () => {
    app = await app.restart()

    expect(selectFromApp(selectHasValidSession)).toBe(true)
  })

  it('is restored on foreground if the keychain was locked at launch', async () => {
    const secureStorage = createFakeStorage(app.device.secureStorage.values)
    jest.spyOn(secureStorage, 'getItem').mockRejectedValueOnce(new Error('locked'))
    app = await app.restart({ device: { secureStorage } })

    app.device.appState.simulateForeground()

    expect(selectSessionToken(await app.waitForState(selectHasValidSession))).not.toBeNull()
  })

  it('is renewed by a sync once renewal is due', async () => {
    const firstToken = selectFromApp(selectSessionToken)
    jest.setSystemTime(Date.now() + RENEWAL_DELAY_MS)

    await app.store.dispatch(syncNow())
    app = await app.restart()

    expect(selectFromApp(selectSessionToken)).toBe([...backend.sessionsByToken.keys()].at(-1))
    expect(selectFromApp(selectSessionToken)).not.toBe(firstToken)
  })
})

describe('an expired session', () => {
  beforeEach(async () => {
    backend.expireSessions()
    savePreset('news')
    await app.store.dispatch(syncNow())
  })

  it('clears nothing', () => {
    expect(selectFromApp(selectSyncStatus)).toBe('expired')
    expect(listPresetIds()).toEqual(['jazz', 'news'])
  })

  it('uploads the queue after the same account signs in', async () => {
    await signIn(app)

    expect(backend.getDatabase(TEST_EMAIL).listRecords('presets')).toHaveLength(2)
  })

  it('neither shows nor uploads its records to another account', async () => {
    await signIn(app, OTHER_EMAIL)

    expect(listPresetIds()).toEqual([])
    expect(backend.getDatabase(OTHER_EMAIL).listRecords('presets')).toEqual([])
  })

  it('uploads nothing to another account whose sign-in could not be stored', async () => {
    await app.store.dispatch(flushStorage())
    const { storage } = app.device
    storage.setMany = storage.removeMany = () => Promise.reject(new Error('Disk full'))
    await signIn(app, OTHER_EMAIL)

    app = await app.restart()
    await app.store.dispatch(syncNow())

    expect(backend.getDatabase(OTHER_EMAIL).listRecords('presets')).toEqual([])
  })

  it("does not offer its Undo to another account's listener", async () => {
    app.store.dispatch(togglePreset('jazz'))

    await signIn(app, OTHER_EMAIL)

    expect(selectFromApp(selectNotice)).toBeNull()
  })

  it('leaves no token behind when another account signs in', async () => {
    await signIn(app, OTHER_EMAIL)

    expect([...app.device.secureStorage.values.values()]).toEqual([
      selectFromApp(selectSessionToken)
    ])
  })
})

describe('sign-out', () => {
  it('uploads the queue first', async () => {
    savePreset('news')

    await app.store.dispatch(signOut())

    expect(backend.getDatabase(TEST_EMAIL).listRecords('presets')).toHaveLength(2)
  })

  it('leaves an empty guest profile, also after a restart', async () => {
    await app.store.dispatch(signOut())
    app = await app.restart()

    expect(selectFromApp(selectIsSignedIn)).toBe(false)
    expect(listPresetIds()).toEqual([])
  })

  it('also removes the records that could not be read at launch', async () => {
    await app.store.dispatch(flushStorage())
    const storage = createFakeStorage(new Map(app.device.storage.values))
    const { getMany } = storage
    storage.getMany = (keys) =>
      keys.some((key) => key.startsWith('state:records:presets:'))
        ? Promise.reject(new Error('I/O error'))
        : getMany(keys)
    app = await app.restart({ device: { storage } })

    await app.store.dispatch(signOut())
    app = await app.restart()

    expect(listPresetIds()).toEqual([])
  })

  it('removes the token from the keychain and the server', async () => {
    await app.store.dispatch(signOut())

    expect([app.device.secureStorage.values.size, backend.sessionsByToken.size]).toEqual([0, 0])
  })

  it('stays signed in and counts the changes that could not be uploaded', async () => {
    mswServer.use(...createFailingHandlers(['/sync'], 'unreachable'))
    savePreset('news')

    const unsyncedCount = await app.store.dispatch(signOut())

    expect(unsyncedCount).toBe(1)
    expect(selectFromApp(selectIsSignedIn)).toBe(true)
  })

  it('works without the server when the changes are discarded', async () => {
    mswServer.use(...createFailingHandlers(['/sync', '/auth/*'], 'unreachable'))
    savePreset('news')

    await app.store.dispatch(signOut({ shouldDiscardChanges: true }))

    expect(selectFromApp(selectIsSignedIn)).toBe(false)
  })

  it('drops a reply that arrives after another account signed in', async () => {
    savePreset('news')
    backend.beforeSyncReply = async () => {
      backend.beforeSyncReply = null
      await app.store.dispatch(signOut({ shouldDiscardChanges: true }))
      app.device.identityProvider.email = OTHER_EMAIL
      await app.store.dispatch(signInWithGoogle())
    }

    await app.store.dispatch(syncNow())

    expect(listPresetIds()).toEqual([])
  })
})

describe('account deletion', () => {
  it('returns to an empty guest profile', async () => {
    await app.store.dispatch(deleteAccount())

    expect(selectFromApp(selectIsSignedIn)).toBe(false)
    expect(listPresetIds()).toEqual([])
  })

  it('clears another device at its next sync', async () => {
    const tablet = await createSignedInApp()
    await app.store.dispatch(deleteAccount())

    await tablet.store.dispatch(syncNow())

    expect(selectIsSignedIn(tablet.store.getState())).toBe(false)
    expect(listPresetIds(tablet)).toEqual([])
  })

  it.each(['unreachable', 401, 403, 500])('changes nothing when /account is %s', async (mode) => {
    mswServer.use(...createFailingHandlers(['/account'], mode))

    const errorCode = await app.store.dispatch(deleteAccount())

    expect(errorCode).toEqual(expect.any(String))
    expect(selectFromApp(selectIsSignedIn)).toBe(true)
    expect(listPresetIds()).toEqual(['jazz'])
  })
})
