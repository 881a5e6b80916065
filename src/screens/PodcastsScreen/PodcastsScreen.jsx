import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectIsAirplaneModeOn } from '../../store/settings'
import { KcMetalButton, KcSearchField } from '../../ui'
import { ListScreen, usePane } from '../components'
import { DownloadedEpisodeList } from '../components/podcasts'

import { PodcastTabs } from './components/PodcastTabs'
import { ShowSearchResults } from './components/ShowSearchResults'

const MIN_HEADER_SEARCH_WIDTH = 540

export default function PodcastsScreen({ navigation }) {
  const { t } = useTranslation()
  const { width, isShort } = usePane()
  const isAirplaneModeOn = useSelector(selectIsAirplaneModeOn)
  const [query, setQuery] = useState('')
  const searchedQuery = query.trim()

  if (isAirplaneModeOn) {
    return (
      <ListScreen title={t('podcasts.title')}>
        <DownloadedEpisodeList />
      </ListScreen>
    )
  }

  const isSearchInHeader = isShort && width >= MIN_HEADER_SEARCH_WIDTH
  const searchField = (
    <View className={isSearchInHeader ? 'w-2/5' : 'px-4 pt-3'}>
      <KcSearchField
        placeholder={t('podcasts.search.placeholder')}
        value={query}
        onChangeText={setQuery}
      />
    </View>
  )

  return (
    <ListScreen
      title={t('podcasts.title')}
      actions={
        <>
          {isSearchInHeader ? searchField : null}
          <KcMetalButton
            icon="playlist-play"
            label={t('podcasts.upNext.title')}
            onPress={() => navigation.navigate('UpNext')}
          />
          <KcMetalButton
            icon="plus"
            label={t('podcasts.addFeed.title')}
            onPress={() => navigation.navigate('AddFeed')}
          />
        </>
      }
    >
      {isSearchInHeader ? null : searchField}
      <View className="flex-1">
        {/* The tabs stay mounted below the results, which keeps their scroll positions. */}
        <View aria-hidden={Boolean(searchedQuery)} className="flex-1">
          <PodcastTabs />
        </View>
        {searchedQuery ? (
          <View testID="show-search-results" className="absolute inset-0 z-10 bg-panel">
            <ShowSearchResults query={searchedQuery} />
          </View>
        ) : null}
      </View>
    </ListScreen>
  )
}
