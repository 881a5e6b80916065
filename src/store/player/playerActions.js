import { createAction } from '@reduxjs/toolkit'

// This module imports no other domain, so that any domain can react to playback.

/**
 * @typedef {{ type: 'station' | 'episode' | 'brief' | 'briefStory', id: string }} Item
 *
 * @typedef {object} Media What the player shows. It is stored, and restored at launch.
 * @property {Item} item
 * @property {string} title
 * @property {string} subtitle
 * @property {string | null} artworkUrl
 * @property {string} [showId]
 * @property {string} [storyId]
 * @property {number} [storyOrder]
 *
 * @typedef {object} Source Where the audio comes from. It is resolved for each playback.
 * @property {string} url The published URL, or a file URI.
 * @property {boolean} isDownload
 * @property {string | null} [artworkUri] The artwork file of a download.
 */

/** `{ requestId, item }`, with a null item during a lookup. The previous item plays meanwhile. */
export const playbackRequested = createAction('player/playbackRequested')
export const playbackRequestDropped = createAction('player/playbackRequestDropped')

/** `{ media, source, positionSec, durationSec, isResuming }`. Replaces the current item. */
export const mediaSelected = createAction('player/mediaSelected')
/** `{ artworkUri }` of the restored item, when it is a download. */
export const downloadedArtworkRestored = createAction('player/downloadedArtworkRestored')
export const playerCleared = createAction('player/cleared')

/** `{ media, startedAt }`. Audio is being output, for the first time or after a pause or a drop. */
export const audioStarted = createAction('player/audioStarted')
export const connectionLost = createAction('player/connectionLost')
/** `{ errorKey }` */
export const playbackFailed = createAction('player/playbackFailed')
/** `{ reason }`: user, interruption, routeLoss, sleepTimer, airplaneMode, suspension or refusal. */
export const playbackPaused = createAction('player/playbackPaused')
export const playbackEnded = createAction('player/playbackEnded')
/** `{ shouldResume }` */
export const interruptionEnded = createAction('player/interruptionEnded')

/** `{ positionSec, durationSec }`, every second of an episode or a story. */
export const playbackProgressed = createAction('player/playbackProgressed')
/** `positionSec`, chosen by the listener. */
export const seekRequested = createAction('player/seekRequested')
/** `positionSec`, read from the episode's position record. */
export const positionRestored = createAction('player/positionRestored')

/** `{ songTitle, stationId, stationName, heardAt }`. `songTitle` is null between songs. */
export const songTitleChanged = createAction('player/songTitleChanged')
/** `uri` of the current station's dial plate, for the lock screen. */
export const plateRendered = createAction('player/plateRendered')
/** `stationId` of the preset that the tuning wheel is on. */
export const tuningMoved = createAction('player/tuningMoved')
/** `{ endsAt, durationMin }`, `{ endOfEpisode: true }` or null. */
export const sleepTimerChanged = createAction('player/sleepTimerChanged')
