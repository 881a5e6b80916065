import { useEffect, useMemo, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { normalizeSearchText } from '../../../catalog'
import { selectCustomStations } from '../../../store/stations'
import { KcEmptyState, KcSectionHeader } from '../../../ui'
import { StationList, useCatalog } from '../../components'

import { CatalogBoundary } from './CatalogBoundary'

export function SearchResults(props) {
  return (
    <CatalogBoundary>
      <ResultList {...props} />
    </CatalogBoundary>
  )
}

function filterByName(stations, query) {
  const words = normalizeSearchText(query).split(' ')
  return stations.filter(({ name }) =>
    words.every((word) => word && normalizeSearchText(name).includes(word))
  )
}

function ResultList({ query, onClear }) {
  const { t } = useTranslation()
  const catalog = useCatalog()
  const customStations = useSelector(selectCustomStations)
  const listRef = useRef(null)
  const stations = useMemo(
    () => filterByName(customStations, query).concat(catalog.searchStations(query)),
    [catalog, customStations, query]
  )

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false })
  }, [query])

  if (stations.length === 0) {
    return (
      <KcEmptyState
        icon="magnify"
        title={t('radio.search.emptyTitle', { query })}
        message={t('radio.search.emptyMessage')}
        action={{ title: t('radio.search.browse'), onPress: onClear }}
      />
    )
  }

  return (
    <StationList
      ref={listRef}
      stations={stations}
      ListHeaderComponent={
        <KcSectionHeader title={t('radio.stationCount', { count: stations.length })} />
      }
    />
  )
}
