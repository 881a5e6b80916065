import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { shadows } from '../../styles'
import { KcFaceplate, KcMetalButton, KcText } from '../../ui'

import { usePane } from './AppContext'

const NARROW_TITLE_STYLE = { fontSize: 14, letterSpacing: 1 }

/** A dark panel under a metal header. `actions`, such as KcMetalButtons, stand at the header's end. */
export function ListScreen({ title, actions, children }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const insets = useSafeAreaInsets()
  const { isNarrow, isShort } = usePane()
  const hasBackButton = useHasBackButton()

  return (
    <View className="flex-1 bg-panel">
      <KcFaceplate
        className="z-10"
        style={{
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
          boxShadow: shadows.floating
        }}
      >
        <View className={`flex-row items-center gap-3 px-3.5 ${isShort ? 'h-[52px]' : 'h-[60px]'}`}>
          {hasBackButton ? (
            <KcMetalButton
              icon="chevron-left"
              label={t('general.back')}
              onPress={() => navigation.goBack()}
            />
          ) : null}
          <KcText
            role="heading"
            variant="nameplate"
            tone="wordmark"
            isOnHardware
            numberOfLines={1}
            adjustsFontSizeToFit
            className="shrink grow"
            style={isNarrow ? NARROW_TITLE_STYLE : undefined}
          >
            {title}
          </KcText>
          {actions}
        </View>
      </KcFaceplate>
      <View className="flex-1" style={{ paddingLeft: insets.left, paddingRight: insets.right }}>
        {children}
      </View>
    </View>
  )
}

// The first route is the receiver. Where that has a pane of its own, the second has no way back.
function useHasBackButton() {
  const { key } = useRoute()
  const { hasReceiverPane } = usePane()
  const isSecondRoute = useNavigationState((state) => state.routes[1]?.key === key)

  return !(hasReceiverPane && isSecondRoute)
}
