import { i18n } from '../../i18n'
import { createStationMedia, selectCurrentItem } from '../../store/player'
import { selectEpisodePosition } from '../../store/positions'
import { selectIsNetworkAllowed } from '../../store/runtime'
import { describeProgress, formatPublicationDate } from '../../tools/formatEpisode'
import { describeShowArtwork, describeStationArtwork } from '../artwork'

/**
 * A list before it is fitted to the car. Only the displayed entries are converted to rows.
 *
 * @typedef {object} ListContent
 * @property {string} title
 * @property {unknown[]} entries
 * @property {(entry: unknown) => import('../../device/carDisplay').CarRow & { section?: string }} [toRow]
 *   Absent when the entries are rows already.
 * @property {boolean} [isAlphabetical] A long list then opens as ranges, not as its first entries.
 */

/** A row's id is the JSON of what it opens or plays, so that native code needs no other state. */
export const encodeId = (value) => JSON.stringify(value)

export const createListRow = (location, fields) => ({
  kind: 'list',
  id: encodeId(location),
  ...fields
})

export const createItemRow = (target, fields) => ({ kind: 'item', id: encodeId(target), ...fields })

export const createMessageRow = (messageKey) => ({
  kind: 'message',
  id: messageKey,
  title: i18n.t(messageKey)
})

export const createMessageList = (title, messageKey) => ({
  title,
  entries: [createMessageRow(messageKey)]
})

export const joinDetails = (...details) => details.filter(Boolean).join(' · ')

export function createStationRow(state, station, subtitlePrefix) {
  const { item, title, subtitle } = createStationMedia(station)

  return createItemRow(item, {
    title,
    subtitle: joinDetails(subtitlePrefix, subtitle),
    artwork: describeStationArtwork(station, selectIsNetworkAllowed(state)),
    isPlaying: selectCurrentItem(state)?.id === station.id
  })
}

export function createShowRow(state, show) {
  return createListRow(
    { name: 'show', showId: show.id },
    {
      title: show.title,
      subtitle: show.publisher,
      artwork: describeShowArtwork(show, selectIsNetworkAllowed(state))
    }
  )
}

/** `artworkUri` is the artwork file of a download. */
export function createEpisodeRow(state, { episode, show }, { subtitlePrefix, artworkUri } = {}) {
  const position = selectEpisodePosition(state, episode.id)
  const { text, ratio } = describeProgress(episode.durationSec, position)
  const artworkUrl = artworkUri ?? show?.artworkUrl

  return createItemRow(
    { type: 'episode', id: episode.id },
    {
      title: episode.title,
      subtitle: joinDetails(subtitlePrefix, formatPublicationDate(episode.publishedAt), text),
      artwork: show && describeShowArtwork({ ...show, artworkUrl }, selectIsNetworkAllowed(state)),
      isPlaying: selectCurrentItem(state)?.id === episode.id,
      progress: position?.completed ? 1 : (ratio ?? undefined)
    }
  )
}
