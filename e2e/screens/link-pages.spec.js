import { expect, test } from '../support/fixtures'
import { saveScreenshot } from '../support/screenshots'

const EMAIL = 'listener@example.com'

test.use({
  serverEnvironment: {
    APP_STORE_URL: 'https://store.example/ios',
    PLAY_STORE_URL: 'https://store.example/android'
  }
})

test('shared station and episode', async ({ page, request, stack }) => {
  const fetchJson = async (path) => (await request.get(stack.publicUrl + path)).json()

  await page.goto(`${stack.publicUrl}/station/jazz`)
  await expect(page.getByRole('link', { name: 'Open in Kilocycle' })).toHaveAttribute(
    'href',
    'kilocycle://station/jazz'
  )
  await saveScreenshot(page, 'link-pages/station', { sizes: ['smallPhone', 'tabletLandscape'] })

  await expect.poll(async () => (await fetchJson('/shows')).shows.length).toBeGreaterThan(0)
  const { shows } = await fetchJson('/shows')
  const { episodes } = await fetchJson(`/shows/${shows[0].id}/episodes`)
  await page.goto(`${stack.publicUrl}/episode/${episodes[0].id}`)
  await expect(page.getByRole('heading')).toHaveText(episodes[0].title)
  await saveScreenshot(page, 'link-pages/episode', { sizes: ['phone'] })
})

test('sign-in mail and its landing page', async ({ page, request, stack, mailServer }) => {
  await request.post(`${stack.publicUrl}/auth/email/start`, { data: { email: EMAIL } })
  const [message] = await mailServer.listMessages(EMAIL)

  await page.setContent(message.html)
  await saveScreenshot(page, 'link-pages/mail', { sizes: ['tabletLandscape', 'phone'] })

  await page.getByRole('link', { name: 'Sign in', exact: true }).click()
  await expect(page.getByRole('heading')).toHaveText('Finish signing in')
  await saveScreenshot(page, 'link-pages/sign-in')

  await page.goto(`${stack.publicUrl}/auth/email?token=unknown`)
  await expect(page.getByRole('heading')).toHaveText("This link doesn't work")
  await saveScreenshot(page, 'link-pages/sign-in-invalid')
})
