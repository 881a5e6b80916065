import { createSelector } from '@reduxjs/toolkit'

import { i18n } from '../../i18n'
import { selectIsFollowing, toggleFollow } from '../../store/follows'
import { selectNowPlaying } from '../../store/player'
import { selectIsPreset, togglePreset } from '../../store/presets'

function selectButtonIcon(state) {
  const { station, showId } = selectNowPlaying(state) ?? {}
  if (station) return selectIsPreset(state, station.id) ? 'heartFilled' : 'heart'
  if (showId) return selectIsFollowing(state, showId) ? 'following' : 'follow'
  return null
}

/** A heart for a station, Follow for an episode, and nothing for the brief. */
export const selectNowPlayingButtons = createSelector([selectButtonIcon], (icon) =>
  icon ? [{ id: 'save', icon, title: i18n.t(`integrations.car.buttons.${icon}`) }] : []
)

export const toggleNowPlayingSaved = () => (dispatch, getState) => {
  const { station, showId } = selectNowPlaying(getState()) ?? {}
  if (station) dispatch(togglePreset(station.id))
  else if (showId) dispatch(toggleFollow(showId))
}
