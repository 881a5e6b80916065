import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { showNotice } from '../../store/ui'
import { buildItemLink } from '../../tools/links'
import { KcActionSheet } from '../../ui'

import { useConfig, useDevice } from './AppContext'

/** The Share and Copy link entries of an action sheet, for a station or an episode. */
export function useShareActions({ item, title }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { sharing } = useDevice()
  const { publicUrl } = useConfig()
  const url = buildItemLink(item, publicUrl)

  function shareLink() {
    sharing
      .shareLink({ title, url })
      .catch(() => dispatch(showNotice({ messageKey: 'general.shareFailed' })))
  }

  function copyLink() {
    sharing.copyText(url)
    dispatch(showNotice({ messageKey: 'general.linkCopied' }))
  }

  return [
    { title: t('general.share'), icon: 'share-variant-outline', onPress: shareLink },
    { title: t('general.copyLink'), icon: 'link-variant', onPress: copyLink }
  ]
}

export function ShareSheet({ item, title, onDismiss }) {
  const actions = useShareActions({ item, title })
  return <KcActionSheet title={title} actions={actions} onDismiss={onDismiss} />
}
