const CREATED_AT = '2026-01-01T00:00:00.000Z'

export const buildPreset = (stationId, position = 0) => ({
  stationId,
  position,
  addedAt: CREATED_AT
})

export const buildFollow = (showId) => ({ showId, followedAt: CREATED_AT })

export const buildPosition = (episodeId, positionSec = 60) => ({
  episodeId,
  positionSec,
  completed: false
})

export const buildDownloadRule = (showId, count = 3) => ({
  showId,
  count,
  mode: 'keepUpdated',
  wifiOnly: false,
  createdAt: CREATED_AT
})

export const buildCustomStation = (id, name = 'My station') => ({
  id,
  name,
  streamUrl: 'https://stream.example/live.mp3',
  logoUrl: null
})
