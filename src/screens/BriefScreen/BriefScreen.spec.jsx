import { act, fireEvent, screen } from '@testing-library/react-native'

import { advanceTime, createPlayerTestApp } from '../../../test/createPlayerTestApp'
import { buildBrief } from '../../../test/factories/brief'
import { createBriefHandlers, createFailingBriefHandlers } from '../../../test/handlers/brief'
import { mswServer } from '../../../test/mswServer'
import { renderApp } from '../../../test/renderApp'

const TODAY = '2026-03-15'
const YESTERDAY = '2026-03-14'
const CHECK_INTERVAL_MS = 5 * 60 * 1000

// At this time the local date equals the UTC date from UTC-11 to UTC+12.
beforeEach(() => jest.useFakeTimers({ now: new Date(`${TODAY}T11:00:00Z`) }))
afterEach(() => jest.useRealTimers())

const passTime = (durationMs = 100) => act(() => advanceTime(durationMs))

async function openBriefScreen(handlers) {
  mswServer.use(...handlers)
  const app = await createPlayerTestApp()
  await renderApp(app, { name: 'Brief' })
  await passTime()
  return app
}

async function press(name) {
  fireEvent.press(screen.getByRole('button', { name }))
  await passTime()
}

it('offers Retry after 8 s without an answer, and keeps the AI note', async () => {
  await openBriefScreen(createFailingBriefHandlers('slow'))

  await passTime(8000)

  expect(screen.getByRole('button', { name: 'Retry' })).toBeTruthy()
  expect(screen.getByText('Generated with AI help')).toBeTruthy()
})

it("replaces yesterday's edition once today's is published", async () => {
  await openBriefScreen(createBriefHandlers([buildBrief(YESTERDAY)]))

  mswServer.use(...createBriefHandlers([buildBrief(TODAY)]))
  await passTime(CHECK_INTERVAL_MS)

  expect(screen.getByText('March 15')).toBeTruthy()
})

it('does not replace an edition while it plays', async () => {
  await openBriefScreen(createBriefHandlers([buildBrief(YESTERDAY)]))
  await passTime(CHECK_INTERVAL_MS - 1000)
  await press('Play all')

  mswServer.use(...createBriefHandlers([buildBrief(TODAY)]))
  await passTime(2000)

  expect(screen.getByText('March 14')).toBeTruthy()
})

it('marks a story as playing while the device synthesizes it', async () => {
  const edition = buildBrief(TODAY, { 2: { audioUrl: undefined } })
  const { device } = await openBriefScreen(createBriefHandlers([edition]))
  device.speechSynthesizer.synthesizeToFile = () => new Promise(() => {})
  await press('Play story 1')

  await press('Play story 2')

  expect(screen.getAllByRole('button', { name: /^Pause story/ })).toEqual([
    screen.getByRole('button', { name: 'Pause story 2' })
  ])
})
