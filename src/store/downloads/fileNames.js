import { nanoid } from '@reduxjs/toolkit'

// AVFoundation chooses its parser by the extension of a local file.
const EXTENSION_BY_MEDIA_TYPE = new Map([
  ['audio/aac', 'aac'],
  ['audio/flac', 'flac'],
  ['audio/m4a', 'm4a'],
  ['audio/mp4', 'm4a'],
  ['audio/ogg', 'ogg'],
  ['audio/opus', 'opus'],
  ['audio/wav', 'wav'],
  ['audio/x-m4a', 'm4a'],
  ['audio/x-m4b', 'm4b'],
  ['audio/x-wav', 'wav'],
  ['video/mp4', 'mp4'],
  ['audio/mpeg', 'mp3']
])
const KNOWN_EXTENSIONS = new Set(EXTENSION_BY_MEDIA_TYPE.values())

/** Leaves no dot or slash, and keeps ids apart on a file system that ignores case. */
const encodeId = (id) => id.replace(/[^a-z0-9-]/g, (character) => `_${character.charCodeAt(0)}_`)

/** Every file of an episode starts with it, except artwork that is shared with its show. */
export const getFilePrefix = (episodeId) => `${encodeId(episodeId)}.`

/** Unique, because a cancelled transfer can still write to its file for a moment. */
export const createTemporaryName = (episodeId) => `${getFilePrefix(episodeId)}${nanoid(8)}.part`

/** `contentType` is the media type of the response, without parameters. */
export function getAudioName(episode, contentType) {
  const urlExtension = episode.audioUrl.split(/[?#]/)[0].split('.').pop().toLowerCase()
  const extension =
    EXTENSION_BY_MEDIA_TYPE.get(contentType) ??
    (KNOWN_EXTENSIONS.has(urlExtension) ? urlExtension : undefined) ??
    EXTENSION_BY_MEDIA_TYPE.get(episode.audioType) ??
    'mp3'
  return getFilePrefix(episode.id) + extension
}

/** `{ url, fileName }`, or null without artwork. Image decoders ignore the extension. */
export function getArtworkSource({ episode, show }) {
  const url = episode.artworkUrl || show.artworkUrl
  if (!url) return null

  const ownerId = url === show.artworkUrl ? show.id : episode.id
  return { url, fileName: `${getFilePrefix(ownerId)}artwork.jpg` }
}
