import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { retryFailedFeeds, selectOpmlImport, stopOpmlImport } from '../../../store/opml'
import {
  KcButton,
  KcPageHeader,
  KcProgressBar,
  KcSectionHeader,
  KcText,
  useAnnouncement
} from '../../../ui'

export function ImportSummary() {
  const { t } = useTranslation()
  const currentImport = useSelector(selectOpmlImport)
  const statusText = currentImport && t(`podcasts.opml.status.${currentImport.status}`)
  useAnnouncement(statusText)
  if (!currentImport) return null

  const { status, feedCount, followedCount, failures } = currentImport
  const processedCount = followedCount + failures.length

  return (
    <>
      <KcPageHeader className="gap-3 p-4 pt-5">
        <View className="gap-0.5">
          <KcText variant="overline" tone="overline">
            {statusText}
          </KcText>
          <KcText role="heading" variant="title">
            {t('podcasts.opml.progress', { followedCount, count: feedCount })}
          </KcText>
        </View>
        <KcProgressBar ratio={processedCount / feedCount} />
        {status === 'running' ? (
          <KcText variant="caption" tone="secondary">
            {t('podcasts.opml.runningHint')}
          </KcText>
        ) : null}
        <ImportButtons status={status} hasFailures={failures.length > 0} />
      </KcPageHeader>
      {failures.length > 0 ? (
        <KcSectionHeader title={t('podcasts.opml.failureCount', { count: failures.length })} />
      ) : null}
    </>
  )
}

function ImportButtons({ status, hasFailures }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const navigation = useNavigation()

  return (
    <View className="max-w-[480px] flex-row flex-wrap gap-2.5">
      <KcButton
        title={t('podcasts.opml.openShows')}
        className="grow basis-[130px]"
        onPress={() => navigation.popTo('Podcasts', { screen: 'following' })}
      />
      {status === 'running' ? (
        <KcButton
          variant="secondary"
          icon="stop"
          title={t('podcasts.opml.stop')}
          className="grow basis-[130px]"
          onPress={() => dispatch(stopOpmlImport())}
        />
      ) : null}
      {status === 'finished' && hasFailures ? (
        <KcButton
          variant="secondary"
          icon="refresh"
          title={t('podcasts.opml.retry')}
          className="grow basis-[130px]"
          onPress={() => dispatch(retryFailedFeeds())}
        />
      ) : null}
    </View>
  )
}
