import { KilocycleIntegrations } from 'kilocycle-integrations'

import { createCarDisplay } from './carDisplay'
import { createVoiceAssistant } from './voiceAssistant'
import { createWidgetHost } from './widgetHost'

jest.mock('kilocycle-integrations', () => ({
  KilocycleIntegrations: require('../../test/createFakeNativeModule').createFakeNativeModule({
    eventNames: ['onRequest', 'onCarConnectionChange'],
    methodNames: [
      'acceptRequests',
      'resolveRequest',
      'rejectRequest',
      'observeCarConnection',
      'publishWidgetSnapshot',
      'renderArtwork'
    ]
  })
}))

afterEach(() => KilocycleIntegrations.reset())

function sendRequest(method, params = {}) {
  return new Promise((resolve, reject) => {
    KilocycleIntegrations.resolveRequest.mockImplementation((_, json) => resolve(JSON.parse(json)))
    KilocycleIntegrations.rejectRequest.mockImplementation((_, message) =>
      reject(new Error(message))
    )
    KilocycleIntegrations.emit('onRequest', {
      requestId: '1',
      method,
      paramsJson: JSON.stringify(params)
    })
  })
}

describe('carDisplay', () => {
  it('answers a request that native code queued before registration', async () => {
    let reply
    KilocycleIntegrations.acceptRequests.mockImplementation((method) => {
      if (method === 'car.getTabs') reply = sendRequest(method)
    })

    createCarDisplay().registerHandlers({ getTabs: () => [{ id: 'presets' }] })

    await expect(reply).resolves.toEqual({ tabs: [{ id: 'presets' }] })
  })

  it('answers with an empty object when the handler returns nothing', async () => {
    createCarDisplay().registerHandlers({ pressButton: jest.fn() })

    await expect(sendRequest('car.pressButton', { buttonId: 'heart' })).resolves.toEqual({})
  })

  it('rejects the request when the handler throws', async () => {
    createCarDisplay().registerHandlers({ getList: () => Promise.reject(new Error('no catalog')) })

    await expect(sendRequest('car.getList')).rejects.toThrow('car.getList failed: no catalog')
  })
})

describe('voiceAssistant', () => {
  const match = { id: 'station/1', type: 'station', title: 'Jazz' }

  function registerResolution(resolution) {
    const handlers = { resolveRequest: jest.fn(() => resolution), playMatch: jest.fn(() => ({})) }
    createVoiceAssistant().registerHandlers(handlers)
    return handlers
  }

  it("starts no playback in Siri's resolve step", async () => {
    const { resolveRequest, playMatch } = registerResolution({ outcome: 'play', matches: [match] })

    await sendRequest('voice.resolve', { query: 'jazz', genreNames: [] })

    expect(resolveRequest).toHaveBeenCalledWith({
      query: 'jazz',
      genreNames: [],
      mediaType: null,
      canAsk: true
    })
    expect(playMatch).not.toHaveBeenCalled()
  })

  it('plays the single match of an Android search', async () => {
    const { playMatch } = registerResolution({ outcome: 'play', matches: [match] })

    await sendRequest('voice.playFromSearch', { query: 'jazz' })

    expect(playMatch).toHaveBeenCalledWith({ matchId: match.id })
  })

  it('returns the message of an Android search with several matches', async () => {
    registerResolution({ outcome: 'choice', matches: [match, match], message: 'Which one?' })

    await expect(sendRequest('voice.playFromSearch', { query: 'jazz' })).resolves.toEqual({
      errorMessage: 'Which one?'
    })
  })
})

describe('widgetHost', () => {
  function buildSnapshot(id, overrides) {
    const lastStation = { id, artwork: { initials: id } }
    return { nowPlaying: null, presets: [], lastStation, ...overrides }
  }

  function listPublishedSnapshots() {
    return KilocycleIntegrations.publishWidgetSnapshot.mock.calls.map(([json]) => JSON.parse(json))
  }

  it('publishes the initials first, and the logo once it has downloaded', async () => {
    KilocycleIntegrations.renderArtwork.mockImplementation(async (_, isDownloadAllowed) =>
      isDownloadAllowed ? 'logo.png' : 'initials.png'
    )

    await createWidgetHost().publishSnapshot(buildSnapshot('A'))

    expect(listPublishedSnapshots().map(({ lastStation }) => lastStation.artworkUri)).toEqual([
      'initials.png',
      'logo.png'
    ])
  })

  it('publishes once when the artwork is cached', async () => {
    KilocycleIntegrations.renderArtwork.mockResolvedValue('logo.png')

    await createWidgetHost().publishSnapshot(buildSnapshot('A'))

    expect(listPublishedSnapshots()).toHaveLength(1)
  })

  it('discards a logo that arrives after the station has changed', async () => {
    const widgetHost = createWidgetHost()
    KilocycleIntegrations.renderArtwork.mockImplementation(async (json, isDownloadAllowed) => {
      if (!isDownloadAllowed || JSON.parse(json).initials !== 'A') return 'initials.png'

      await widgetHost.publishSnapshot(buildSnapshot('B'))
      return 'logo.png'
    })

    await widgetHost.publishSnapshot(buildSnapshot('A'))

    expect(listPublishedSnapshots().map(({ lastStation }) => lastStation.id)).toEqual(['A', 'B'])
  })

  it('publishes the same snapshot again after a failed write', async () => {
    const widgetHost = createWidgetHost()
    KilocycleIntegrations.publishWidgetSnapshot.mockRejectedValueOnce(new Error('disk full'))
    await expect(widgetHost.publishSnapshot(buildSnapshot('A'))).rejects.toThrow('disk full')

    await widgetHost.publishSnapshot(buildSnapshot('A'))

    expect(listPublishedSnapshots()).toHaveLength(2)
  })

  it('publishes at most four presets', async () => {
    const presets = ['1', '2', '3', '4', '5'].map((id) => ({ id, artwork: {} }))

    await createWidgetHost().publishSnapshot(buildSnapshot('A', { presets }))

    expect(listPublishedSnapshots()[0].presets.map(({ id }) => id)).toEqual(['1', '2', '3', '4'])
  })
})
