import { useIsFocused } from '@react-navigation/native'
import { useEffect } from 'react'
import { ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useSelector } from 'react-redux'

import { selectCurrentEpisodeId } from '../../store/player'
import { KcCabinet } from '../../ui'
import { usePane } from '../components'

import { EpisodeDial } from './components/EpisodeDial'
import { PlayerHeader } from './components/PlayerHeader'
import { PlayerKeys } from './components/PlayerKeys'
import { PlayerTransport } from './components/PlayerTransport'

const MIN_TWO_COLUMN_WIDTH = 560
const MIN_REGULAR_HEIGHT = 760
const MIN_REGULAR_COLUMN_HEIGHT = 380
const EDGE_PADDING = 14
const SIDE_PANEL_WIDTH = 10

export default function EpisodePlayerScreen({ navigation }) {
  const isFocused = useIsFocused()
  const episodeId = useSelector(selectCurrentEpisodeId)

  // A station or the brief can take over from the receiver beside this pane, the car or a link.
  useEffect(() => {
    if (isFocused && !episodeId) navigation.goBack()
  }, [episodeId, isFocused, navigation])

  return <KcCabinet>{episodeId ? <PlayerLayout episodeId={episodeId} /> : null}</KcCabinet>
}

function PlayerLayout({ episodeId }) {
  const insets = useSafeAreaInsets()
  const { width, height } = usePane()
  const isCompact = height < MIN_REGULAR_HEIGHT
  const hasTwoColumns = isCompact && width >= MIN_TWO_COLUMN_WIDTH && width > height

  const header = <PlayerHeader episodeId={episodeId} />
  const dial = <EpisodeDial episodeId={episodeId} isCompact={isCompact} />
  const controls = (
    <>
      <PlayerTransport isCompact={hasTwoColumns ? height < MIN_REGULAR_COLUMN_HEIGHT : isCompact} />
      <PlayerKeys isCompact={isCompact} />
    </>
  )

  return (
    <ScrollView
      testID="episode-player"
      bounces={false}
      contentContainerStyle={{
        flexGrow: 1,
        paddingTop: Math.max(insets.top, hasTwoColumns ? EDGE_PADDING : 0),
        paddingBottom: Math.max(insets.bottom + (isCompact ? 0 : 4), EDGE_PADDING),
        paddingLeft: Math.max(insets.left - SIDE_PANEL_WIDTH, EDGE_PADDING),
        paddingRight: Math.max(insets.right - SIDE_PANEL_WIDTH, EDGE_PADDING)
      }}
    >
      {hasTwoColumns ? (
        <View className="grow flex-row gap-4">
          <View className="flex-1">{dial}</View>
          <View className="-mt-2 flex-1 justify-between">
            {header}
            {controls}
          </View>
        </View>
      ) : (
        <View className={`w-full max-w-[640px] grow self-center ${isCompact ? '' : 'gap-3'}`}>
          {header}
          {dial}
          {controls}
        </View>
      )}
    </ScrollView>
  )
}
