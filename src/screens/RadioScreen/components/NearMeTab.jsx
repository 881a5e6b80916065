import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { formatDistance } from '../../../tools/formatStation'
import { KcEmptyState, KcList, KcSkeletonRows } from '../../../ui'
import { StationRow, useDevice } from '../../components'

import { useNearbyStations } from './useNearbyStations'

export function NearMeTab() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { linking, locale } = useDevice()
  const { status, entries, retry } = useNearbyStations()
  const countriesAction = {
    title: t('radio.nearMe.browseCountries'),
    onPress: () => navigation.navigate('countries')
  }

  if (status === 'loading') return <KcSkeletonRows />

  if (status === 'denied') {
    return (
      <KcEmptyState
        icon="map-marker-off-outline"
        title={t('radio.nearMe.denied')}
        message={t('radio.nearMe.privacy')}
        action={{ title: t('radio.nearMe.openSettings'), onPress: () => linking.openSettings() }}
        secondaryAction={countriesAction}
      />
    )
  }

  if (status === 'failed') {
    return (
      <KcEmptyState
        icon="map-marker-question-outline"
        title={t('radio.nearMe.failed')}
        action={{ title: t('general.retry'), onPress: retry }}
        secondaryAction={countriesAction}
      />
    )
  }

  const countryCode = locale.getCountryCode()
  return (
    <KcList
      testID="nearby-list"
      data={entries}
      keyExtractor={({ station }) => station.id}
      renderItem={({ item: { station, distanceKm } }) => (
        <StationRow station={station} detail={formatDistance(distanceKm, countryCode)} />
      )}
    />
  )
}
