import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { FACETS_KEY, refreshFacets, selectFacets } from '../../../store/podcasts'
import {
  KcArtwork,
  KcEmptyState,
  KcIcon,
  KcList,
  KcListRow,
  KcRowBadge,
  KcSkeletonRows
} from '../../../ui'
import { usePane } from '../../components'
import { CachedContent, useCachedResource } from '../../components/podcasts'

import { getFacetIcon } from './facetIcons'

const LIST_NAME_BY_FIELD = { category: 'categories', region: 'regions' }
const MIN_WIDE_ROW_WIDTH = 480

const refreshAction = refreshFacets()

/** The directory's categories or regions. `field` is 'category' or 'region'. */
export function FacetList({ field }) {
  const { t } = useTranslation()
  const facets = useSelector(selectFacets)?.[LIST_NAME_BY_FIELD[field]]
  const resource = useCachedResource({ key: FACETS_KEY, refreshAction, isCached: Boolean(facets) })

  return (
    <CachedContent resource={resource} skeleton={<KcSkeletonRows />}>
      {facets?.length === 0 ? (
        <KcEmptyState
          icon="podcast"
          title={t('podcasts.directory.empty.title')}
          action={{ title: t('podcasts.load.refresh'), icon: 'refresh', onPress: resource.refresh }}
        />
      ) : (
        <KcList
          data={facets}
          keyExtractor={(facet) => facet.name}
          renderItem={({ item }) => <FacetRow field={field} facet={item} />}
          refreshControl={resource.refreshControl}
        />
      )}
    </CachedContent>
  )
}

function FacetRow({ field, facet }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const artworkCount = usePane().width >= MIN_WIDE_ROW_WIDTH ? 4 : 2

  return (
    <KcListRow
      title={facet.name}
      titleLineCount={2}
      subtitle={t('podcasts.directory.showCount', { count: facet.showCount })}
      leading={<KcRowBadge icon={getFacetIcon(field, facet.name)} />}
      accessory={
        <View className="-mr-2 flex-row items-center gap-1.5">
          {facet.artworkUrls.slice(0, artworkCount).map((uri, index) => (
            <KcArtwork key={index} id={uri} uri={uri} size={40} />
          ))}
          <KcIcon name="chevron-right" />
        </View>
      }
      onPress={() => navigation.navigate('ShowList', { [field]: facet.name })}
    />
  )
}
