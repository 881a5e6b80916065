import { buildEpisode, scienceShow } from '../../../test/factories/podcasts'

import { getArtworkSource, getAudioName } from './fileNames'

it.each([
  ['the response’s type', 'audio/mp4', 'https://a.example/1.mp3', 'e.m4a'],
  ['the URL for a generic type', 'binary/octet-stream', 'https://a.example/1.M4A?t=1.2', 'e.m4a'],
  ['the feed’s type for an unknown extension', '', 'https://a.example/play.php', 'e.mp3']
])('takes the extension from %s', (name, contentType, audioUrl, expected) => {
  expect(getAudioName(buildEpisode({ id: 'e', audioUrl }), contentType)).toBe(expected)
})

it('lets no id leave the downloads directory', () => {
  expect(getAudioName(buildEpisode({ id: '../A' }), '')).toBe('_46__46__47__65_.mp3')
})

it('stores an episode’s own artwork apart from the show’s', () => {
  const episode = buildEpisode({ id: 'e', artworkUrl: 'https://a.example/e.png' })

  expect(getArtworkSource({ episode, show: scienceShow }).fileName).toBe('e.artwork.jpg')
})
