import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { showNotice } from '../../../store/ui'
import { formatRecentTime } from '../../../tools/formatTime'
import { KcIconButton, KcListRow, KcRowBadge } from '../../../ui'
import { useDevice } from '../../components'

export function HeardSongRow({ song: { title, stationName, heardAt } }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { sharing } = useDevice()

  function handleCopy() {
    sharing.copyText(title)
    dispatch(showNotice({ messageKey: 'radio.history.copied' }))
  }

  return (
    <KcListRow
      title={title}
      titleLineCount={2}
      subtitle={`${formatRecentTime(heardAt)} · ${stationName}`}
      leading={<KcRowBadge icon="music-note" />}
      trailing={
        <KcIconButton
          icon="content-copy"
          size={20}
          label={t('radio.history.copy-a11y', { title })}
          onPress={handleCopy}
        />
      }
    />
  )
}
