import { expect, test } from '../support/fixtures'
import { expectAudioToAdvance, recordPlayerStatuses } from '../support/player'
import { getDial, playStation } from '../support/radio'

const OUTAGE_MS = 10_000

test('a station reconnects by itself after the network drops for 10 s', async ({
  openApp,
  catalogStations,
  streamServer
}) => {
  const [station] = catalogStations
  const page = await openApp()
  await playStation(page, station)
  await expectAudioToAdvance(page)
  const listStatuses = await recordPlayerStatuses(page)

  // Chromium's offline mode fails new requests, but leaves an open socket alone.
  await page.context().setOffline(true)
  streamServer.setBehavior(station.id, { mode: 'stall' })
  await Promise.all([
    // eslint-disable-next-line playwright/no-wait-for-timeout -- the outage is the input of the test
    page.waitForTimeout(OUTAGE_MS),
    expect(getDial(page)).toContainText(/reconnecting/i)
  ])
  streamServer.setBehavior(station.id, { mode: 'play' })
  await page.context().setOffline(false)

  await expectAudioToAdvance(page)
  expect(await listStatuses()).toEqual(['playing', 'reconnecting', 'playing'])
})
