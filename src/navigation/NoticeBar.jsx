import { useTranslation } from 'react-i18next'
import { Snackbar } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useDispatch, useSelector } from 'react-redux'

import { usePane } from '../screens/components'
import { noticeDismissed, selectNotice } from '../store/ui'
import { useKeyboardHeight } from '../ui'

const NOTICE_DURATION_MS = 4000
const ACTION_NOTICE_DURATION_MS = 7000
const DOCK_HEIGHT = 128
const SHORT_DOCK_HEIGHT = 64

/** Shows the store's current notice above the dock or the keyboard. */
export function NoticeBar() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const notice = useSelector(selectNotice)
  const insets = useSafeAreaInsets()
  const keyboardHeight = useKeyboardHeight()
  const { isShort, hasReceiverPane } = usePane()
  if (!notice) return null

  const { id, messageKey, values, action } = notice
  const dockHeight = isShort ? SHORT_DOCK_HEIGHT : DOCK_HEIGHT
  const paddingBottom = keyboardHeight || insets.bottom + (hasReceiverPane ? 0 : dockHeight)

  return (
    <Snackbar
      key={id}
      visible
      duration={action ? ACTION_NOTICE_DURATION_MS : NOTICE_DURATION_MS}
      action={action && { label: t(action.labelKey), onPress: () => dispatch(action.action) }}
      wrapperStyle={{ paddingBottom }}
      onDismiss={() => dispatch(noticeDismissed(id))}
    >
      {t(messageKey, values)}
    </Snackbar>
  )
}
