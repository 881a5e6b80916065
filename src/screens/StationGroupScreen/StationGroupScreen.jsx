import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectIsAirplaneModeOn } from '../../store/settings'
import { KcPageHeader, KcRowBadge, KcText } from '../../ui'
import { AirplaneNotice, ListScreen, OfflineBanner, StationList, useCatalog } from '../components'

/** The stations of one collection, country, region, capital or genre, most popular first. */
export default function StationGroupScreen({ route }) {
  const { t } = useTranslation()
  const catalog = useCatalog()
  const isAirplaneModeOn = useSelector(selectIsAirplaneModeOn)
  const { kind, id } = route.params
  const group = catalog.listGroups(kind).find((candidate) => candidate.id === id)

  return (
    <ListScreen title={t('radio.title')}>
      <OfflineBanner message={t('radio.offline')} />
      {isAirplaneModeOn ? (
        <AirplaneNotice />
      ) : (
        <StationList
          testID="group-stations"
          stations={catalog.listGroupStations(kind, id)}
          ListHeaderComponent={<GroupHeader group={group} />}
        />
      )}
    </ListScreen>
  )
}

function GroupHeader({ group }) {
  const { t } = useTranslation()
  const { kind, title, description, icon, countryCode, stationCount } = group

  return (
    <KcPageHeader className="flex-row items-center gap-4 px-4 py-5">
      <View className="flex-1">
        <KcText variant="overline" tone="overline">
          {`${t(`radio.groupKinds.${kind}`)} · ${t('radio.stationCount', { count: stationCount })}`}
        </KcText>
        <KcText role="heading" variant="display">
          {title}
        </KcText>
        {description ? <KcText tone="secondary">{description}</KcText> : null}
      </View>
      <KcRowBadge icon={icon} text={countryCode} />
    </KcPageHeader>
  )
}
