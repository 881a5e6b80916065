import { useTranslation } from 'react-i18next'
import { ActivityIndicator, View } from 'react-native'
import { useSelector } from 'react-redux'

import { getNextPageKey, selectList, selectRequest } from '../../../store/podcasts'
import { colors } from '../../../styles'
import { KcButton } from '../../../ui'

/** Ends a paged list: a spinner while a page loads, and a button when one can be requested. */
export function NextPageFooter({ listKey, onLoadMore }) {
  const { t } = useTranslation()
  const hasNextPage = useSelector((state) => Boolean(selectList(state, listKey)?.nextCursor))
  const status = useSelector((state) => selectRequest(state, getNextPageKey(listKey))?.status)
  if (!hasNextPage) return null

  return (
    <View className="min-h-[72px] items-center justify-center px-4">
      {status === 'loading' ? (
        <ActivityIndicator aria-label={t('general.loading')} color={colors.amber} />
      ) : (
        <KcButton
          variant="text"
          title={t(status === 'failed' ? 'podcasts.load.moreFailed' : 'podcasts.load.more')}
          onPress={onLoadMore}
        />
      )}
    </View>
  )
}
