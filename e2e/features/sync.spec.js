import {
  continueWithProvider,
  deleteAccount,
  foregroundApp,
  openAccount,
  signIn,
  signOut,
  waitForSync
} from '../support/account'
import { expect, restartApp, test } from '../support/fixtures'
import {
  demoStations,
  getButton,
  getHeart,
  openRadioTab,
  pressKey,
  savePresets
} from '../support/radio'

const [lumiere, cascade, blueHour] = demoStations

async function openDevice(openApp, presets = []) {
  const page = await openApp({ stations: demoStations })
  await savePresets(page, presets)
  return page
}

async function expectPresets(page, stations) {
  await pressKey(page, 'Radio')
  await openRadioTab(page, 'Presets')
  const hearts = page.getByRole('switch', { name: /as a preset$/, checked: true })
  await expect
    .poll(() => hearts.evaluateAll((elements) => elements.map((element) => element.ariaLabel)))
    .toEqual(stations.map(({ name }) => `Save ${name} as a preset`))
}

test("a guest's presets are merged after the account's at sign-in", async ({ openApp }) => {
  const deviceA = await openDevice(openApp, [cascade])
  const deviceB = await openDevice(openApp, [lumiere, cascade, blueHour])

  await signIn(deviceA)
  await signIn(deviceB)
  await foregroundApp(deviceA)

  await expectPresets(deviceA, [cascade, lumiere, blueHour])
  await expectPresets(deviceB, [cascade, lumiere, blueHour])
})

test('a preset saved on one device appears on the other', async ({ openApp }) => {
  const deviceA = await openDevice(openApp)
  const deviceB = await openDevice(openApp)
  await signIn(deviceA)
  await signIn(deviceB)

  await pressKey(deviceA, 'Radio')
  await openRadioTab(deviceA, 'Popular')
  const upload = deviceA.waitForResponse('**/sync')
  await getHeart(deviceA, blueHour.name).click()
  await upload
  await foregroundApp(deviceB)

  await expectPresets(deviceB, [blueHour])
})

test("a second user on the same device sees none of the first user's presets", async ({
  openApp
}) => {
  const page = await openDevice(openApp, [lumiere, cascade])
  await signIn(page)
  await signOut(page)
  await savePresets(page, [blueHour])

  await getButton(page, 'Sign in').click()
  await continueWithProvider(page, 'Google', 'second@example.com')
  await waitForSync(page)

  await expectPresets(page, [blueHour])
})

test('a change made while the server is down is uploaded after a restart', async ({
  openApp,
  stack
}) => {
  const deviceA = await openDevice(openApp)
  await signIn(deviceA)
  await stack.apiServer.stop()
  await savePresets(deviceA, [lumiere])
  await expect(deviceA.getByText('Couldn’t sync')).toBeVisible()

  await restartApp(deviceA)
  await stack.apiServer.start()
  await openAccount(deviceA)
  await foregroundApp(deviceA)
  await waitForSync(deviceA)

  const deviceB = await openDevice(openApp)
  await signIn(deviceB)
  await expectPresets(deviceB, [lumiere])
})

test('deleting the account returns the other device to guest mode', async ({ openApp }) => {
  const deviceA = await openDevice(openApp, [lumiere])
  const deviceB = await openDevice(openApp)
  await signIn(deviceA)
  await signIn(deviceB)

  await deleteAccount(deviceA)
  await foregroundApp(deviceB)

  await expect(getButton(deviceB, 'Sign in')).toBeVisible()
  await expectPresets(deviceB, [])
})
