import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectCurrentChapter } from '../../store/chapters'
import {
  selectCurrentItem,
  selectPlayerErrorKey,
  selectPlayerStatus,
  selectSongTitle
} from '../../store/player'
import { selectIsAirplaneModeOn } from '../../store/settings'

/** What the dial says below the title, as `{ icon, text, isError }`, or null. */
export function usePlaybackNote() {
  const { t } = useTranslation()
  const status = useSelector(selectPlayerStatus)
  const errorKey = useSelector(selectPlayerErrorKey)
  const songTitle = useSelector(selectSongTitle)
  const chapter = useSelector(selectCurrentChapter)
  const isAirplaneModeOn = useSelector(selectIsAirplaneModeOn)
  const itemType = useSelector((state) => selectCurrentItem(state)?.type)
  const isStation = itemType === 'station'

  switch (status) {
    case 'error':
      return { icon: 'alert-circle-outline', text: t(errorKey), isError: true }
    case 'reconnecting':
      return { icon: 'sync', text: t('player.reconnecting') }
    case 'loading':
      return {
        icon: 'access-point',
        text: t(isStation ? 'receiver.status.tuning' : 'receiver.status.loading')
      }
  }
  if (isAirplaneModeOn && isStation) return { icon: 'airplane', text: t('general.airplaneModeOn') }
  if (status === 'paused' && isStation) return { icon: 'pause', text: t('receiver.status.paused') }
  if (chapter) return { icon: 'bookmark-outline', text: chapter.title }
  return songTitle ? { icon: 'music-note', text: songTitle } : null
}
