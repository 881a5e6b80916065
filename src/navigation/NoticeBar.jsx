import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useDispatch, useSelector } from 'react-redux'

import { usePane } from '../screens/components'
import { noticeDismissed, selectNotice } from '../store/ui'
import { KcSnackbar, useKeyboardHeight } from '../ui'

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
  const bottom = keyboardHeight || insets.bottom + (hasReceiverPane ? 0 : dockHeight)

  return (
    <View className="absolute left-0 right-0 items-center p-2.5" style={[styles.frame, { bottom }]}>
      <KcSnackbar
        key={id}
        message={t(messageKey, values)}
        action={action && { title: t(action.labelKey), onPress: () => dispatch(action.action) }}
        onDismiss={() => dispatch(noticeDismissed(id))}
      />
    </View>
  )
}

const styles = StyleSheet.create({ frame: { pointerEvents: 'box-none' } })
