import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs'
import { useState } from 'react'
import { useStore } from 'react-redux'

import { selectPresetStationIds } from '../../../store/presets'
import { KcSkeletonRows } from '../../../ui'
import { StationList, TopTabBar, useCatalog } from '../../components'

import { CatalogBoundary } from './CatalogBoundary'
import { CollectionList } from './CollectionList'
import { CountryList, GroupList } from './GroupList'
import { NearMeTab } from './NearMeTab'
import { PresetsTab } from './PresetsTab'

const Tab = createMaterialTopTabNavigator()

const SCREEN_OPTIONS = { lazy: true, lazyPlaceholder: () => <KcSkeletonRows /> }

const CATALOG_TABS = [
  { name: 'collections', content: <CollectionList /> },
  { name: 'popular', content: <PopularList /> },
  { name: 'nearMe', content: <NearMeTab /> },
  { name: 'countries', content: <CountryList /> },
  { name: 'regions', content: <GroupList kind="region" /> },
  { name: 'capitals', content: <GroupList kind="capital" /> },
  { name: 'genres', content: <GroupList kind="genre" /> }
]

export function RadioTabs() {
  const store = useStore()
  const [initialTabName] = useState(() =>
    selectPresetStationIds(store.getState()).length > 0 ? 'presets' : 'popular'
  )

  return (
    <Tab.Navigator
      initialRouteName={initialTabName}
      backBehavior="none"
      screenOptions={SCREEN_OPTIONS}
      tabBar={(props) => <TopTabBar keyPrefix="radio.tabs" {...props} />}
    >
      <Tab.Screen name="presets" component={PresetsTab} />
      {CATALOG_TABS.map(({ name, content }) => (
        <Tab.Screen key={name} name={name}>
          {() => <CatalogBoundary>{content}</CatalogBoundary>}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  )
}

function PopularList() {
  return <StationList testID="popular-list" stations={useCatalog().listPopularStations()} />
}
