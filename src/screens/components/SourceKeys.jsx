import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { selectCurrentItem } from '../../store/player'
import { selectIsAirplaneModeOn, toggleAirplaneMode } from '../../store/settings'
import { showNotice } from '../../store/ui'
import { KcPianoKey, KcPianoKeyRow } from '../../ui'

import { useDevice } from './AppContext'
import { useAudioRoute } from './useAudioRoute'
import { useOpenSection, useOpenSectionName } from './useSections'

const SECTIONS = [
  { name: 'Radio', titleKey: 'receiver.keys.radio', icon: 'radio', itemTypes: ['station'] },
  { name: 'Podcasts', titleKey: 'receiver.keys.podcasts', icon: 'podcast', itemTypes: ['episode'] },
  {
    name: 'Brief',
    titleKey: 'receiver.keys.brief',
    icon: 'newspaper-variant-outline',
    itemTypes: ['brief', 'briefStory']
  }
]

/** The five piano keys. The open section's key is latched, or else the key of what is playing. */
export function SourceKeys({ hasIcons = false, className }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { audioRoute } = useDevice()
  const { isCasting } = useAudioRoute()
  const openSection = useOpenSection()
  const openSectionName = useOpenSectionName()
  const itemType = useSelector((state) => selectCurrentItem(state)?.type)
  const isAirplaneModeOn = useSelector(selectIsAirplaneModeOn)

  function handleCastPress() {
    if (isAirplaneModeOn) dispatch(showNotice({ messageKey: 'general.airplaneModeOn' }))
    else audioRoute.showPicker()
  }

  return (
    <KcPianoKeyRow height={hasIcons ? 76 : 52} className={className}>
      {SECTIONS.map(({ name, titleKey, icon, itemTypes }) => (
        <KcPianoKey
          key={name}
          title={t(titleKey)}
          icon={hasIcons && icon}
          isLatched={openSectionName ? openSectionName === name : itemTypes.includes(itemType)}
          onPress={() => openSection(name)}
        />
      ))}
      <KcPianoKey
        title={t('receiver.keys.cast')}
        icon={hasIcons && 'cast'}
        isLatched={isCasting}
        onPress={handleCastPress}
      />
      <KcPianoKey
        role="switch"
        title={t('receiver.keys.airplane')}
        icon={hasIcons && 'airplane'}
        isLatched={isAirplaneModeOn}
        onPress={() => dispatch(toggleAirplaneMode())}
      />
    </KcPianoKeyRow>
  )
}
