import { createSelector } from '@reduxjs/toolkit'

import { i18n } from '../../i18n'
import { selectBriefDate } from '../../store/brief'
import { selectDownloadedEpisodes } from '../../store/downloads'
import {
  refreshFollowedShows,
  selectFollowedShowIds,
  selectLatestEpisodes
} from '../../store/follows'
import { selectIsPlaybackIntended, selectNowPlaying } from '../../store/player'
import { selectPresetStationIds } from '../../store/presets'
import { selectIsNetworkAllowed, selectIsOnline } from '../../store/runtime'
import { selectCatalogStatus, selectKnownStationsById } from '../../store/stations'
import { syncNow } from '../../store/sync'
import { playTarget } from '../../store/targets'
import { selectVoiceChoice, voiceChoiceClosed } from '../../store/ui'
import { selectUpNextEpisodeIds } from '../../store/upNext'
import { observeState } from '../observeState'
import { toPlaybackResult } from '../playbackResult'

import { encodeId } from './carRows'
import { createListResponder } from './listResponder'
import { loadCarList } from './loadCarList'
import { selectNowPlayingButtons, toggleNowPlayingSaved } from './nowPlayingButtons'

const TAB_TITLE_KEYS = {
  presets: 'radio.tabs.presets',
  radio: 'receiver.keys.radio',
  podcasts: 'receiver.keys.podcasts',
  brief: 'receiver.keys.brief'
}

// A new array whenever something changes that a list displays.
const selectListInputs = createSelector(
  [
    selectBriefDate,
    selectCatalogStatus,
    selectDownloadedEpisodes,
    selectFollowedShowIds,
    selectIsNetworkAllowed,
    selectIsOnline,
    // An episode row's progress is brought up to date at each pause.
    selectIsPlaybackIntended,
    selectKnownStationsById,
    selectLatestEpisodes,
    selectNowPlaying,
    selectPresetStationIds,
    selectUpNextEpisodeIds,
    selectVoiceChoice
  ],
  (...inputs) => inputs
)

const createSession = () => ({ nearbyEntries: null })

export const startCar =
  () =>
  (dispatch, getState, { device: { carDisplay } }) => {
    let session = createSession()

    const getList = createListResponder({
      loadList: ({ listId, limits }) => dispatch(loadCarList(JSON.parse(listId), limits, session)),
      getListInputs: () => selectListInputs(getState()),
      refreshLists: carDisplay.refreshLists
    })

    carDisplay.registerHandlers({
      getTabs: () =>
        Object.entries(TAB_TITLE_KEYS).map(([name, titleKey]) => ({
          id: encodeId({ name }),
          title: i18n.t(titleKey),
          icon: name
        })),
      getList,
      search: ({ query, limits }) =>
        dispatch(loadCarList({ name: 'search', query }, limits, session)),
      playItem({ itemId }) {
        dispatch(voiceChoiceClosed())
        return toPlaybackResult(dispatch(playTarget(JSON.parse(itemId))))
      },
      pressButton: () => dispatch(toggleNowPlayingSaved())
    })

    function handleConnectionChange(isConnected) {
      session = createSession()
      if (!isConnected) return

      // The phone stays in the background, so the work of a foreground is done here.
      dispatch(syncNow())
      dispatch(refreshFollowedShows())
    }
    handleConnectionChange(carDisplay.isConnected())
    carDisplay.subscribeToConnection(handleConnectionChange)

    dispatch(observeState(selectNowPlayingButtons, carDisplay.setNowPlayingButtons))
    dispatch(
      observeState(
        (state) => carDisplay.isConnected() && selectListInputs(state),
        (inputs) => inputs && carDisplay.refreshLists()
      )
    )
  }
