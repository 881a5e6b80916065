import { i18n } from '../../i18n'
import { loadBrief, selectBriefDate, selectBriefStories } from '../../store/brief'
import { ERROR_KEYS, selectNowPlaying } from '../../store/player'
import { selectIsNetworkAllowed, selectIsOnline } from '../../store/runtime'
import { formatClockTime } from '../../tools/formatTime'

import { createItemRow, createMessageList, joinDetails } from './carRows'

// The edition's date is a UTC date, which is shown unconverted.
const formatEditionDate = (date) =>
  new Date(date).toLocaleDateString(i18n.language, {
    day: 'numeric',
    month: 'long',
    timeZone: 'UTC'
  })

export const loadBriefList = () => async (dispatch, getState) => {
  const title = i18n.t('player.briefTitle')
  if (!selectIsNetworkAllowed(getState())) return createMessageList(title, ERROR_KEYS.airplaneMode)

  await dispatch(loadBrief())
  const state = getState()
  const date = selectBriefDate(state)
  if (!date)
    return createMessageList(
      title,
      selectIsOnline(state) ? 'integrations.noBrief' : ERROR_KEYS.noConnection
    )

  const playAllRow = createItemRow(
    { type: 'brief', id: date },
    {
      title: i18n.t('integrations.car.playAll'),
      subtitle: joinDetails(formatEditionDate(date), i18n.t('integrations.car.aiNote'))
    }
  )
  const storyRows = selectBriefStories(state).map(({ id, headline, sourceName, durationSec }) =>
    createItemRow(
      { type: 'briefStory', id },
      {
        title: headline,
        subtitle: joinDetails(sourceName, formatClockTime(durationSec)),
        isPlaying: selectNowPlaying(state)?.storyId === id
      }
    )
  )
  return { title, entries: [playAllRow, ...storyRows] }
}
