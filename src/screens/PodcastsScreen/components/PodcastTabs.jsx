import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs'
import { memo, useState } from 'react'
import { View } from 'react-native'
import { useStore } from 'react-redux'

import { selectFollowedShowIds } from '../../../store/follows'
import { TopTabBar } from '../../components'
import { DirectoryGrid } from '../../components/podcasts'

import { FacetList } from './FacetList'
import { FollowingTab } from './FollowingTab'

const Tab = createMaterialTopTabNavigator()

const SCREEN_OPTIONS = { lazy: true }

const renderTabLayout = ({ route, children }) => (
  <View testID={`${route.name}-tab`} className="flex-1">
    {children}
  </View>
)

export const PodcastTabs = memo(function PodcastTabs() {
  const store = useStore()
  const [initialTabName] = useState(() =>
    selectFollowedShowIds(store.getState()).length > 0 ? 'following' : 'discover'
  )

  return (
    <Tab.Navigator
      initialRouteName={initialTabName}
      backBehavior="none"
      screenOptions={SCREEN_OPTIONS}
      screenLayout={renderTabLayout}
      tabBar={(props) => <TopTabBar keyPrefix="podcasts.tabs" {...props} />}
    >
      <Tab.Screen name="following" component={FollowingTab} />
      <Tab.Screen name="discover">{() => <DirectoryGrid />}</Tab.Screen>
      <Tab.Screen name="categories">{() => <FacetList field="category" />}</Tab.Screen>
      <Tab.Screen name="regions">{() => <FacetList field="region" />}</Tab.Screen>
    </Tab.Navigator>
  )
})
