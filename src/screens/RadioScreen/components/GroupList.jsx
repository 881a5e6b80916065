import { useNavigation } from '@react-navigation/native'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { KcIcon, KcList, KcListRow, KcRowBadge, KcSectionHeader, KcText } from '../../../ui'
import { useCatalog, useDevice } from '../../components'

/** The countries, regions, capitals or genres, each with its station count. */
export function GroupList({ kind, header }) {
  const catalog = useCatalog()
  const groups = useMemo(() => catalog.listGroups(kind), [catalog, kind])

  return (
    <KcList
      testID={`${kind}-list`}
      data={groups}
      keyExtractor={(group) => group.id}
      renderItem={({ item: group }) => <GroupRow group={group} />}
      ListHeaderComponent={header}
    />
  )
}

/** The countries, below the one that the phone's region setting names. */
export function CountryList() {
  const { t } = useTranslation()
  const homeCountryCode = useDevice().locale.getCountryCode()
  const homeCountry = useCatalog()
    .listGroups('country')
    .find((group) => group.id === homeCountryCode)

  const header = homeCountry && (
    <View>
      <KcSectionHeader title={t('radio.homeCountry')} />
      <GroupRow group={homeCountry} />
      <KcSectionHeader title={t('radio.allCountries')} />
    </View>
  )
  return <GroupList kind="country" header={header} />
}

function GroupRow({ group }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { kind, id, title, description, icon, countryCode, stationCount } = group

  return (
    <KcListRow
      title={title}
      subtitle={description}
      aria-label={[title, description, t('radio.stationCount', { count: stationCount })]
        .filter(Boolean)
        .join(', ')}
      leading={<KcRowBadge icon={icon} text={countryCode} />}
      accessory={
        <View className="-mr-1 flex-row items-center gap-1">
          <KcText variant="caption" tone="secondary">
            {t('radio.count', { count: stationCount })}
          </KcText>
          <KcIcon name="chevron-right" size={20} />
        </View>
      }
      onPress={() => navigation.navigate('StationGroup', { kind, id })}
    />
  )
}
