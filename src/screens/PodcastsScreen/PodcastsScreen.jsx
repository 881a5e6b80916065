import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectIsAirplaneModeOn } from '../../store/settings'
import { KcMetalButton } from '../../ui'
import { ListScreen, SearchableListScreen } from '../components'
import { DownloadedEpisodeList } from '../components/podcasts'

import { PodcastTabs } from './components/PodcastTabs'
import { ShowSearchResults } from './components/ShowSearchResults'

export default function PodcastsScreen({ navigation }) {
  const { t } = useTranslation()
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

  return (
    <SearchableListScreen
      title={t('podcasts.title')}
      actions={
        <>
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
      fieldProps={{
        placeholder: t('podcasts.search.placeholder'),
        value: query,
        onChangeText: setQuery
      }}
      headerFieldWidth="40%"
      results={searchedQuery ? <ShowSearchResults query={searchedQuery} /> : null}
    >
      <PodcastTabs />
    </SearchableListScreen>
  )
}
