import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { Pressable, ScrollView, View } from 'react-native'

import { colors, gradients } from '../../../styles'
import { plateColors } from '../../../tools/plateColors'
import { KcGradient, KcIcon, KcText } from '../../../ui'
import { StationPlate, useCatalog, usePane } from '../../components'

const MIN_TWO_COLUMN_WIDTH = 640
const PREVIEW_STATION_COUNT = 4

export function CollectionList() {
  const collections = useCatalog().listGroups('collection')
  const { width } = usePane()
  const columnClassName = width >= MIN_TWO_COLUMN_WIDTH ? 'w-1/2' : 'w-full'

  return (
    <ScrollView
      testID="collection-list"
      indicatorStyle="white"
      contentContainerClassName="flex-row flex-wrap p-2.5"
    >
      {collections.map((collection, index) => (
        <View key={collection.id} className={`p-1.5 ${columnClassName}`}>
          <CollectionCard collection={collection} color={plateColors[index % plateColors.length]} />
        </View>
      ))}
    </ScrollView>
  )
}

function CollectionCard({ collection, color }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { kind, id, title, description, icon, stationCount } = collection
  const previewStations = useCatalog().listGroupStations(kind, id).slice(0, PREVIEW_STATION_COUNT)
  const countText = t('radio.stationCount', { count: stationCount })

  return (
    <Pressable
      role="button"
      aria-label={`${title}, ${description} ${countText}`}
      className="grow overflow-hidden rounded-2xl p-4 active:opacity-80"
      style={{ backgroundColor: color }}
      onPress={() => navigation.navigate('StationGroup', { kind, id })}
    >
      <KcGradient stops={gradients.cardShade} direction="horizontal" />
      <View className="absolute -bottom-5 -right-3 opacity-20">
        <KcIcon name={icon} size={124} color={colors.glow} />
      </View>
      <KcText variant="title" className="text-left">
        {title}
      </KcText>
      <KcText variant="caption" className="mr-16 mt-0.5 grow text-left">
        {description}
      </KcText>
      <View className="mt-3 flex-row items-center">
        {previewStations.map((station) => (
          <View key={station.id} className="-mr-1.5">
            <StationPlate station={station} size={34} />
          </View>
        ))}
        <KcText variant="overline" tone="glow" className="ml-4 shrink">
          {countText}
        </KcText>
      </View>
    </Pressable>
  )
}
