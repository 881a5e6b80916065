import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectCurrentEpisodeId, selectDurationSec, selectPositionSec } from '../../../store/player'
import { selectEpisodePosition } from '../../../store/positions'
import { describeProgress } from '../../../tools/formatEpisode'
import { KcProgressBar, KcText } from '../../../ui'

const LIVE_POSITION_STEP_SEC = 10

// Steps are counted from the end, so that the minutes left agree with the mini player's.
function selectSteppedPositionSec(state) {
  const durationSec = selectDurationSec(state)
  const stepCount = Math.ceil((durationSec - selectPositionSec(state)) / LIVE_POSITION_STEP_SEC)
  return Math.max(0, durationSec - stepCount * LIVE_POSITION_STEP_SEC)
}

/**
 * `{ text, ratio, isPlayed }` from the saved position. The current episode uses the player's
 * position in steps of 10 s, and the duration that the player measured.
 */
export function useEpisodeProgress(episode) {
  const selectSavedPosition = (state) => selectEpisodePosition(state, episode.id)
  const liveDurationSec = useSelector((state) =>
    selectCurrentEpisodeId(state) === episode.id ? selectDurationSec(state) : 0
  )
  const positionSec = useSelector((state) =>
    liveDurationSec > 0 ? selectSteppedPositionSec(state) : selectSavedPosition(state)?.positionSec
  )
  const completed = useSelector((state) => Boolean(selectSavedPosition(state)?.completed))

  return {
    ...describeProgress(liveDurationSec || episode.durationSec, { positionSec, completed }),
    isPlayed: completed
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
