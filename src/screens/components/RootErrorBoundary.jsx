import { ErrorBoundary } from 'react-error-boundary'
import { useTranslation } from 'react-i18next'
import { StatusBar, View } from 'react-native'
import { useDispatch } from 'react-redux'

import { reportCrash } from '../../store/crashes'
import { KcEmptyState } from '../../ui'

/** Reports a render error and offers to draw the screens again. Playback is not affected. */
export function RootErrorBoundary({ children }) {
  const dispatch = useDispatch()

  return (
    <ErrorBoundary
      FallbackComponent={RecoveryScreen}
      onError={(error, { componentStack }) => dispatch(reportCrash(error, { componentStack }))}
    >
      {children}
    </ErrorBoundary>
  )
}

function RecoveryScreen({ resetErrorBoundary }) {
  const { t } = useTranslation()

  return (
    <View className="flex-1 bg-panel">
      <StatusBar barStyle="light-content" />
      <KcEmptyState
        icon="fuse-alert"
        title={t('general.crash.title')}
        message={t('general.crash.message')}
        action={{
          title: t('general.crash.restart'),
          icon: 'restart',
          onPress: () => resetErrorBoundary()
        }}
      />
    </View>
  )
}
