import { expect, test } from '../support/fixtures'
import { getButton, openRadioTab, pressKey } from '../support/radio'

test('Near me with location denied shows the message and reads no location', async ({
  openApp
}) => {
  const page = await openApp()
  await pressKey(page, 'Radio')

  await openRadioTab(page, 'Near me')

  await expect(
    page.getByText('Location is off. Enable in Settings to sort by distance')
  ).toBeVisible()
  expect(await page.evaluate(() => window.kilocycle.device.locationProvider.readCount)).toBe(0)
  await getButton(page, 'Browse countries').click()
  await expect(page.getByRole('tab', { name: 'Countries' })).toHaveAttribute(
    'aria-selected',
    'true'
  )
})
