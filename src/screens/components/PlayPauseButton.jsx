import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { selectCurrentItem, selectIsPlaybackIntended, togglePlayback } from '../../store/player'
import { selectPresetStationIds } from '../../store/presets'
import { KcMetalButton } from '../../ui'

import { useOpenSection } from './useSections'

/** Toggles playback. With nothing to play, it opens the radio browser. */
export function PlayPauseButton({ hasCaption = false, ...buttonProps }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const openSection = useOpenSection()
  const hasItem = useSelector(
    (state) => Boolean(selectCurrentItem(state)) || selectPresetStationIds(state).length > 0
  )
  const isPlaybackIntended = useSelector(selectIsPlaybackIntended)
  const label = t(isPlaybackIntended ? 'general.pause' : 'general.play')

  return (
    <KcMetalButton
      icon={isPlaybackIntended ? 'pause' : 'play'}
      label={label}
      caption={hasCaption && label}
      onPress={() => (hasItem ? dispatch(togglePlayback()) : openSection('Radio'))}
      {...buttonProps}
    />
  )
}
