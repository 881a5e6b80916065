import { useIsFocused } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useDispatch, useSelector } from 'react-redux'

import { noticeDismissed, selectNotice } from '../store/ui'
import { KcSnackbar } from '../ui'

/** Shows the store's current notice on the focused screen, at its 'top' or 'bottom' `edge`. */
export function NoticeBar({ edge }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const insets = useSafeAreaInsets()
  const isFocused = useIsFocused()
  const notice = useSelector((state) => (isFocused ? selectNotice(state) : null))
  if (!notice) return null

  const { id, messageKey, values, action } = notice

  return (
    <View
      className="absolute left-0 right-0 items-center p-2.5"
      style={[styles.frame, edge === 'top' ? { top: insets.top } : { bottom: 0 }]}
    >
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
