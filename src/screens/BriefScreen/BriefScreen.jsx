import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectBriefDate, selectBriefStatus } from '../../store/brief'
import { selectIsOnline } from '../../store/runtime'
import { selectIsAirplaneModeOn } from '../../store/settings'
import { KcEmptyState, KcSkeletonRows } from '../../ui'
import { AirplaneNotice, ListScreen } from '../components'

import { AiNote, useIsAiNoteInHeader } from './components/AiNote'
import { Edition } from './components/Edition'
import { EditionHeaderSkeleton } from './components/EditionHeader'
import { useBriefRefresh } from './components/useBriefRefresh'

const ICON_BY_EMPTY_CAUSE = {
  empty: 'newspaper-variant-outline',
  failed: 'cloud-alert',
  offline: 'wifi-off'
}

export default function BriefScreen() {
  const { t } = useTranslation()
  const isNoteInHeader = useIsAiNoteInHeader()

  return (
    <ListScreen title={t('brief.title')} actions={isNoteInHeader ? <AiNote isOnMetal /> : null}>
      {isNoteInHeader ? null : <AiNote />}
      <BriefContent />
    </ListScreen>
  )
}

function BriefContent() {
  const { t } = useTranslation()
  const isAirplaneModeOn = useSelector(selectIsAirplaneModeOn)
  const isOnline = useSelector(selectIsOnline)
  const date = useSelector(selectBriefDate)
  const status = useSelector(selectBriefStatus)
  const refreshBrief = useBriefRefresh()

  if (isAirplaneModeOn) return <AirplaneNotice />
  if (date) return <Edition key={date} date={date} onRetry={refreshBrief} />
  if (status === 'idle' || status === 'loading') {
    return (
      <>
        <EditionHeaderSkeleton />
        <KcSkeletonRows rowCount={7} leadingShape="none" />
      </>
    )
  }

  const failureCause = isOnline ? 'failed' : 'offline'
  const cause = status === 'failed' ? failureCause : 'empty'
  return (
    <KcEmptyState
      icon={ICON_BY_EMPTY_CAUSE[cause]}
      title={t(`brief.${cause}.title`)}
      message={t(`brief.${cause}.message`)}
      action={{
        title: t(cause === 'empty' ? 'brief.empty.action' : 'general.retry'),
        icon: 'refresh',
        onPress: refreshBrief
      }}
    />
  )
}
