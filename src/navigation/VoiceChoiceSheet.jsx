import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { playTarget } from '../store/targets'
import { selectVoiceChoice, voiceChoiceClosed } from '../store/ui'
import { KcListRow, KcRowBadge, KcSheet } from '../ui'

/** Lists the matches of a spoken name when the assistant cannot ask which one was meant. */
export function VoiceChoiceSheet() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const matches = useSelector(selectVoiceChoice)
  if (!matches) return null

  function handleChoose(target) {
    dispatch(voiceChoiceClosed())
    dispatch(playTarget(target))
  }

  return (
    <KcSheet
      title={t('integrations.voice.question')}
      onDismiss={() => dispatch(voiceChoiceClosed())}
    >
      {matches.map(({ target, title, subtitle }) => (
        <KcListRow
          key={target.id}
          title={title}
          subtitle={subtitle}
          leading={<KcRowBadge icon={target.type === 'show' ? 'podcast' : 'radio'} />}
          onPress={() => handleChoose(target)}
        />
      ))}
    </KcSheet>
  )
}
