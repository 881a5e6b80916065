import { LISTENER_EMAIL, signIn } from '../support/account'
import { expect, restartApp, test } from '../support/fixtures'
import { demoStations } from '../support/radio'

test('a fatal error reaches the server at the next launch, scrubbed and without a token', async ({
  openApp
}) => {
  const page = await openApp({ stations: demoStations })
  await signIn(page)
  await page.evaluate(
    (email) => window.kilocycle.device.errorMonitor.simulateError(`No profile for ${email}`),
    LISTENER_EMAIL
  )

  const [response] = await Promise.all([page.waitForResponse('**/crashes'), restartApp(page)])

  expect(response.status()).toBe(204)
  expect(response.request().postDataJSON().message).toBe('No profile for [email]')
  expect(await response.request().headerValue('Authorization')).toBeNull()
})
