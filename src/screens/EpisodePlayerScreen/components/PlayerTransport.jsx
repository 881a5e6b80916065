import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch } from 'react-redux'

import { SKIP_BACKWARD_SEC, SKIP_FORWARD_SEC, skipBy } from '../../../store/player'
import { KcMetalButton } from '../../../ui'
import { PlayPauseButton } from '../../components'

export function PlayerTransport({ isCompact }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const skipSize = isCompact ? 52 : 64

  return (
    <View className={`flex-row items-center justify-center gap-7 ${isCompact ? 'py-2' : 'pt-3'}`}>
      <KcMetalButton
        icon={`rewind-${SKIP_BACKWARD_SEC}`}
        label={t('podcasts.player.skipBack-a11y', { count: SKIP_BACKWARD_SEC })}
        size={skipSize}
        onPress={() => dispatch(skipBy(-SKIP_BACKWARD_SEC))}
      />
      <PlayPauseButton size={isCompact ? 66 : 90} />
      <KcMetalButton
        icon={`fast-forward-${SKIP_FORWARD_SEC}`}
        label={t('podcasts.player.skipForward-a11y', { count: SKIP_FORWARD_SEC })}
        size={skipSize}
        onPress={() => dispatch(skipBy(SKIP_FORWARD_SEC))}
      />
    </View>
  )
}
