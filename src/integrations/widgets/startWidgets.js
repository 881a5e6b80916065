import { reportCrash } from '../../store/crashes'
import { pausePlayback, selectCurrentItem, selectIsPlaybackIntended } from '../../store/player'
import { playTarget } from '../../store/targets'
import { observeState } from '../observeState'
import { toPlaybackResult } from '../playbackResult'

import { selectWidgetSnapshot } from './widgetSnapshot'

/** @param {import('../../device/widgetHost').WidgetAction} action */
const performWidgetAction =
  ({ type, stationId }) =>
  async (dispatch, getState) => {
    const isStation = type === 'toggleStation'
    const isCurrent = !isStation || selectCurrentItem(getState())?.id === stationId

    if (isCurrent && selectIsPlaybackIntended(getState())) {
      dispatch(pausePlayback())
      return {}
    }
    return toPlaybackResult(
      dispatch(playTarget(isStation ? { type: 'station', id: stationId } : { type: 'lastItem' }))
    )
  }

export const startWidgets =
  () =>
  (dispatch, getState, { device: { widgetHost } }) => {
    let publishedJson = null

    function publishSnapshot(snapshot) {
      // iOS limits how often a widget is redrawn.
      const json = JSON.stringify(snapshot)
      if (json === publishedJson) return

      publishedJson = json
      widgetHost.publishSnapshot(snapshot).catch((error) => dispatch(reportCrash(error)))
    }

    widgetHost.registerHandlers({
      performAction: (action) => dispatch(performWidgetAction(action))
    })
    dispatch(observeState(selectWidgetSnapshot, publishSnapshot))
  }
