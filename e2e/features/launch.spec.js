import { expect, test } from '../support/fixtures'

test('launches with no warning, error or outside request', async ({ openApp }) => {
  const page = await openApp()

  await expect(page.getByText('Kilocycle').first()).toBeVisible()
})

test('serves the API on the origin of the preview', async ({ request, stack }) => {
  const response = await request.get(`${stack.publicUrl}/readyz`)

  await expect(response).toBeOK()
})
