import { buildStation } from '../../test/factories/stations'
import { expect, test } from '../support/fixtures'
import {
  demoStations,
  expectStreamPlaying,
  getButton,
  getDial,
  getStationRow,
  savePresets
} from '../support/radio'

const stations = [
  ...demoStations,
  buildStation({ id: 'kiss-london', name: 'Kiss FM', city: 'London' }),
  buildStation({ id: 'kiss-leeds', name: 'Kiss FM', city: 'Leeds' })
]

const openCar = (openApp) => openApp({ stations, size: 'tabletLandscape', car: 1 })

async function sendVoiceRequest(page, query) {
  const input = page.getByRole('textbox', { name: 'Voice request' })
  await input.fill(query)
  await input.press('Enter')
}

test('a heart in the car appears on the phone', async ({ openApp }) => {
  const page = await openCar(openApp)
  const car = page.getByTestId('car')
  await car.getByRole('tab', { name: 'Radio' }).click()
  await getButton(car, 'Popular').click()
  await getStationRow(car, demoStations[1].name).click()

  await getButton(car, 'Save as a preset').click()

  await expect(getButton(getDial(page), `Preset 1, ${demoStations[1].name}`)).toBeVisible()
})

test('a preset saved on the phone appears in the car', async ({ openApp }) => {
  const page = await openCar(openApp)

  await savePresets(page, [demoStations[2]])

  await expect(getStationRow(page.getByTestId('car'), demoStations[2].name)).toBeVisible()
})

test('an ambiguous name offers a choice', async ({ openApp }) => {
  const page = await openCar(openApp)

  await sendVoiceRequest(page, 'play kiss f m')
  await page.getByTestId('voice').getByRole('button', { name: 'Leeds' }).click()

  await expectStreamPlaying(page, 'kiss-leeds')
})

test('the phone lists the matches when the assistant cannot ask', async ({ openApp }) => {
  const page = await openCar(openApp)
  await page.getByRole('switch', { name: 'The assistant can ask (Siri)' }).click()

  await sendVoiceRequest(page, 'kiss fm')
  await page
    .getByRole('dialog', { name: 'Which one did you mean?' })
    .getByRole('button', { name: 'London' })
    .click()

  await expectStreamPlaying(page, 'kiss-london')
})
