import { useDeferredValue, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectIsAirplaneModeOn } from '../../store/settings'
import { AirplaneNotice, ListScreen, OfflineBanner, SearchableListScreen } from '../components'

import { AddStationButton } from './components/AddStationButton'
import { RadioTabs } from './components/RadioTabs'
import { SearchResults } from './components/SearchResults'

export default function RadioScreen() {
  const { t } = useTranslation()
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

  return (
    <SearchableListScreen
      title={t('radio.title')}
      actions={<AddStationButton />}
      banner={<OfflineBanner message={t('radio.offline')} />}
      fieldProps={{
        placeholder: t('radio.search.placeholder'),
        value: query,
        onChangeText: setQuery
      }}
      headerFieldWidth="50%"
      results={
        searchedQuery ? <SearchResults query={searchedQuery} onClear={() => setQuery('')} /> : null
      }
    >
      <RadioTabs />
    </SearchableListScreen>
  )
}
