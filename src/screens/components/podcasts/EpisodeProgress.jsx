import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectCurrentEpisodeId, selectDurationSec } from '../../../store/player'
import { selectEpisodePosition } from '../../../store/positions'
import { describeProgress } from '../../../tools/formatEpisode'
import { KcProgressBar, KcText } from '../../../ui'

/** `{ text, ratio, isPlayed }` from the saved position, which changes every 10 s during playback. */
export function useEpisodeProgress(episode) {
  const position = useSelector((state) => selectEpisodePosition(state, episode.id))
  // The player measures the file, which can differ from what the feed declares.
  const measuredDurationSec = useSelector((state) =>
    selectCurrentEpisodeId(state) === episode.id ? selectDurationSec(state) : 0
  )

  return {
    ...describeProgress(measuredDurationSec || episode.durationSec, position),
    isPlayed: Boolean(position?.completed)
  }
}

/** `children` are status icons, which follow the text. */
export function EpisodeProgress({ progress, children }) {
  return (
    <View className="mt-0.5 min-h-[19px] flex-row items-center gap-2">
      {progress.ratio === null ? null : (
        <KcProgressBar ratio={progress.ratio} className="w-[72px] shrink" />
      )}
      {progress.text ? (
        <KcText variant="caption" tone="secondary" className="shrink text-left">
          {progress.text}
        </KcText>
      ) : null}
      {children}
    </View>
  )
}
