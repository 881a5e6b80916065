import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { requestSignIn, selectIsSignedIn } from '../../../store/account'
import { selectRuleEntry } from '../../../store/downloadRules'
import { KcButton } from '../../../ui'

/** Opens the Show screen's Download sheet through a route param, so that sign-in can return to it. */
export function ShowDownloadButton({ show, className }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const isSignedIn = useSelector(selectIsSignedIn)
  const entry = useSelector((state) => selectRuleEntry(state, show.id))
  const keptCount = entry?.status === 'active' ? entry.rule.count : null

  function openSheet() {
    const params = { showId: show.id, isDownloadSheetOpen: true }
    if (isSignedIn) navigation.setParams(params)
    else dispatch(requestSignIn({ name: 'Show', params }))
  }

  return (
    <KcButton
      variant="secondary"
      icon={keptCount ? 'autorenew' : 'tray-arrow-down'}
      title={
        keptCount ? t('downloads.rules.keeping', { count: keptCount }) : t('downloads.download')
      }
      className={className}
      onPress={openSheet}
    />
  )
}
