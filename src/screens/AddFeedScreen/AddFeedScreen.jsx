import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectIsAirplaneModeOn } from '../../store/settings'
import { KcFormScrollView } from '../../ui'
import { AirplaneNotice, ListScreen, OfflineBanner } from '../components'

import { FeedUrlForm } from './components/FeedUrlForm'
import { OpmlActions } from './components/OpmlActions'

/** Params: an optional `{ feedUrl }` that fills the field. */
export default function AddFeedScreen({ route }) {
  const { t } = useTranslation()
  const isAirplaneModeOn = useSelector(selectIsAirplaneModeOn)

  return (
    <ListScreen title={t('podcasts.addFeed.title')}>
      <OfflineBanner message={t('podcasts.addFeed.offline')} />
      {isAirplaneModeOn ? (
        <AirplaneNotice />
      ) : (
        <KcFormScrollView>
          <View className="w-full max-w-[600px] self-center pb-4">
            <FeedUrlForm initialFeedUrl={route.params?.feedUrl ?? ''} />
            <OpmlActions />
          </View>
        </KcFormScrollView>
      )}
    </ListScreen>
  )
}
