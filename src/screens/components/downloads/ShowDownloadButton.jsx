import { useNavigation, useRoute } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { requestSignIn, selectIsSignedIn } from '../../../store/account'
import { selectRuleEntry } from '../../../store/downloadRules'
import { KcButton } from '../../../ui'

import { DownloadSheet } from './DownloadSheet'

/** For the Show page. The sheet's state is a route param, so that sign-in can return to it. */
export function ShowDownloadButton({ show, className }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const { isDownloadSheetOpen } = useRoute().params
  const isSignedIn = useSelector(selectIsSignedIn)
  const entry = useSelector((state) => selectRuleEntry(state, show.id))
  const isKeptUpdated = entry?.status === 'active'

  function openSheet() {
    const params = { showId: show.id, isDownloadSheetOpen: true }
    if (isSignedIn) navigation.setParams(params)
    else dispatch(requestSignIn({ name: 'Show', params }))
  }

  return (
    <>
      <KcButton
        variant="secondary"
        icon={isKeptUpdated ? 'autorenew' : 'tray-arrow-down'}
        title={
          isKeptUpdated
            ? t('downloads.rules.keeping', { count: entry.rule.count })
            : t('downloads.download')
        }
        className={className}
        onPress={openSheet}
      />
      {isDownloadSheetOpen && isSignedIn ? (
        <DownloadSheet
          show={show}
          rule={entry?.rule}
          onDismiss={() => navigation.setParams({ isDownloadSheetOpen: false })}
        />
      ) : null}
    </>
  )
}
