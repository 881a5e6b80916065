import { expect } from '@playwright/test'

import { buildStation } from '../../test/factories/stations'

import { expectAudioToAdvance, inspectAudio } from './player'

/** Fictional stations, for tests that need fixed names. Each has initials in place of a logo. */
export const demoStations = [
  ['Radio Lumière', 'Paris', 'FR', ['eclectic'], 48.85, 2.35],
  ['Cascade FM', 'Seattle', 'US', ['indie'], 47.61, -122.33],
  ['Radio Blue Hour', 'Basel', 'CH', ['jazz'], 47.56, 7.59],
  ['Meridian 1', 'London', 'GB', ['news', 'talk'], 51.51, -0.13],
  ['Sakura Wave', 'Tokyo', 'JP', ['pop'], 35.69, 139.69],
  ['Onda Atlântica', 'Lisbon', 'PT', ['soul', 'jazz'], 38.72, -9.14],
  ['Nordlys Klassisk', 'Oslo', 'NO', ['classical'], 59.91, 10.75],
  ['إذاعة صوت النيل للموسيقى والأخبار', 'Cairo', 'EG', ['news'], 30.06, 31.25],
  ['東京ミッドナイト・ジャズ放送局', 'Tokyo', 'JP', ['jazz'], 35.69, 139.69],
  [
    'The Greater Llanfairpwllgwyngyll and District Community Wireless Service',
    'Llanfairpwllgwyngyll',
    'GB',
    ['folk', 'talk'],
    53.22,
    -4.2
  ]
].map(([name, city, countryCode, genres, lat, lon], index) =>
  buildStation({
    id: `demo-${index + 1}`,
    name,
    city,
    countryCode,
    genres,
    lat,
    lon,
    popularity: 100 - index
  })
)

export const getButton = (scope, name) => scope.getByRole('button', { name, exact: true })

export const pressKey = (page, name) => getButton(page, name).click()

export const openRadioTab = (page, name) => page.getByRole('tab', { name, exact: true }).click()

export const searchStations = (page, query) =>
  page.getByRole('searchbox', { name: 'Station or city' }).fill(query)

export const getStationRow = (scope, name) =>
  scope.getByRole('button', { name: `${name}, ` }).first()

export const getHeart = (scope, name) =>
  scope.getByRole('switch', { name: `Save ${name} as a preset` }).first()

export const getDial = (page) => page.getByTestId('dial')

/** Dispatches `domains[domain][actionName](...parameters)` in the page, and waits for a thunk. */
export function dispatchAction(page, domain, actionName, ...parameters) {
  return page.evaluate(
    async (call) => {
      const { store, domains } = window.kilocycle
      await store.dispatch(domains[call.domain][call.actionName](...call.parameters))
    },
    { domain, actionName, parameters }
  )
}

export async function savePresets(page, stations) {
  await dispatchAction(page, 'stations', 'loadCatalog')
  for (const { id } of stations) await dispatchAction(page, 'presets', 'togglePreset', id)
}

export const playStation = (page, { id }) =>
  dispatchAction(page, 'player', 'playItem', { type: 'station', id })

/** Drags the wheel's rim through `detentCount` detents, counterclockwise when negative. */
export async function turnWheel(page, detentCount) {
  const STEP_DEGREES = 5
  const wheel = page.getByRole('slider', { name: 'Tuning wheel' })
  await expect(wheel).toBeVisible()
  const { x, y, width } = await wheel.boundingBox()

  function moveToAngle(degrees) {
    const radians = (degrees * Math.PI) / 180
    return page.mouse.move(
      x + width * (0.5 + 0.35 * Math.sin(radians)),
      y + width * (0.5 - 0.35 * Math.cos(radians))
    )
  }

  await moveToAngle(0)
  await page.mouse.down()
  for (let degrees = STEP_DEGREES; degrees <= Math.abs(detentCount) * 30; degrees += STEP_DEGREES) {
    await moveToAngle(degrees * Math.sign(detentCount))
  }
  await page.mouse.up()
}

/** Waits until the browser outputs audio from the mock stream of `stationId`. */
export async function expectStreamPlaying(page, stationId) {
  await expect
    .poll(async () => (await inspectAudio(page)).url)
    .toMatch(new RegExp(`/streams/${stationId}$`))
  await expectAudioToAdvance(page)
}
