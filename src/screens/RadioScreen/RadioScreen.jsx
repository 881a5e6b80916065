import { useDeferredValue, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectIsAirplaneModeOn } from '../../store/settings'
import { KcSearchField } from '../../ui'
import { AirplaneNotice, ListScreen, OfflineBanner, usePane } from '../components'

import { AddStationButton } from './components/AddStationButton'
import { RadioTabs } from './components/RadioTabs'
import { SearchResults } from './components/SearchResults'

const MIN_HEADER_SEARCH_WIDTH = 540

export default function RadioScreen() {
  const { t } = useTranslation()
  const { width, isShort } = usePane()
  const isAirplaneModeOn = useSelector(selectIsAirplaneModeOn)
  const [query, setQuery] = useState('')
  // Typing stays responsive while the results of the previous keystroke render.
  const searchedQuery = useDeferredValue(query.trim())

  if (isAirplaneModeOn) {
    return (
      <ListScreen title={t('radio.title')}>
        <AirplaneNotice />
      </ListScreen>
    )
  }

  const searchField = (
    <KcSearchField
      placeholder={t('radio.search.placeholder')}
      value={query}
      onChangeText={setQuery}
    />
  )
  const isSearchInHeader = isShort && width >= MIN_HEADER_SEARCH_WIDTH

  return (
    <ListScreen
      title={t('radio.title')}
      actions={
        <>
          {isSearchInHeader ? <View className="w-1/2">{searchField}</View> : null}
          <AddStationButton />
        </>
      }
    >
      <OfflineBanner message={t('radio.offline')} />
      {isSearchInHeader ? null : <View className="px-4 pt-3">{searchField}</View>}
      <View className="flex-1">
        {/* The tabs stay mounted below the results, which keeps their scroll positions. */}
        <View aria-hidden={Boolean(searchedQuery)} className="flex-1">
          <RadioTabs />
        </View>
        {searchedQuery ? (
          <View testID="search-results" className="absolute inset-0 z-10 bg-panel">
            <SearchResults query={searchedQuery} onClear={() => setQuery('')} />
          </View>
        ) : null}
      </View>
    </ListScreen>
  )
}
