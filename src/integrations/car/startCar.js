import { createSelector } from '@reduxjs/toolkit'

import { i18n } from '../../i18n'
import { selectBriefDate } from '../../store/brief'
import { selectDownloadedEpisodes } from '../../store/downloads'
import {
  refreshFollowedShows,
  selectFollowedShowIds,
  selectLatestEpisodes
} from '../../store/follows'
import { selectNowPlaying } from '../../store/player'
import { selectPresetStationIds } from '../../store/presets'
import { selectIsNetworkAllowed, selectIsOnline } from '../../store/runtime'
import { selectCatalogStatus, selectCustomStations } from '../../store/stations'
import { playTarget } from '../../store/targets'
import { selectVoiceChoice, voiceChoiceClosed } from '../../store/ui'
import { selectUpNextEpisodeIds } from '../../store/upNext'
import { withTimeout } from '../../tools/withTimeout'
import { observeState } from '../observeState'
import { toPlaybackResult } from '../playbackResult'

import { createMessageRow, encodeId } from './carRows'
import { loadCarList } from './loadCarList'
import { selectNowPlayingButtons, toggleNowPlayingSaved } from './nowPlayingButtons'

const LOADING_ROW_DELAY_MS = 2000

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
    selectCustomStations,
    selectDownloadedEpisodes,
    selectFollowedShowIds,
    selectIsNetworkAllowed,
    selectIsOnline,
    selectLatestEpisodes,
    selectNowPlaying,
    selectPresetStationIds,
    selectUpNextEpisodeIds,
    selectVoiceChoice
  ],
  (...inputs) => inputs
)

const createSession = () => ({ slowLoadsByListId: new Map(), nearbyEntries: null })

export const startCar =
  () =>
  (dispatch, getState, { device: { carDisplay } }) => {
    let session = createSession()

    /** A slow list is answered with a loading row, and the car asks again once it has loaded. */
    async function getList({ listId, limits }) {
      const { slowLoadsByListId } = session
      const listPromise =
        slowLoadsByListId.get(listId) ?? dispatch(loadCarList(JSON.parse(listId), limits, session))
      slowLoadsByListId.delete(listId)

      const isSettled = await withTimeout(
        Promise.allSettled([listPromise]),
        LOADING_ROW_DELAY_MS
      ).catch(() => false)
      if (isSettled) return listPromise

      slowLoadsByListId.set(listId, listPromise)
      Promise.allSettled([listPromise]).then(carDisplay.refreshLists)
      return {
        title: i18n.t('general.appName'),
        sections: [{ rows: [createMessageRow('general.loading')] }]
      }
    }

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
      if (isConnected) dispatch(refreshFollowedShows())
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
