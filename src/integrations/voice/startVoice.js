import { playTarget } from '../../store/targets'
import { voiceChoiceClosed, voiceChoiceOffered } from '../../store/ui'
import { toPlaybackResult } from '../playbackResult'

import { resolveVoiceRequest } from './resolveVoiceRequest'

const MATCH_TYPES_BY_TARGET_TYPE = { show: 'show', latestBrief: 'brief' }

const toVoiceMatch = ({ target, title, subtitle }) => ({
  id: JSON.stringify(target),
  type: MATCH_TYPES_BY_TARGET_TYPE[target.type] ?? 'station',
  title,
  subtitle
})

export const startVoice =
  () =>
  (dispatch, getState, { device }) => {
    device.voiceAssistant.registerHandlers({
      async resolveRequest(request) {
        dispatch(voiceChoiceClosed())
        const resolution = await dispatch(resolveVoiceRequest(request))
        // Android cannot ask, so the phone and the car list the matches.
        if (resolution.outcome === 'choice' && !request.canAsk)
          dispatch(voiceChoiceOffered(resolution.matches))

        return { ...resolution, matches: resolution.matches.map(toVoiceMatch) }
      },
      playMatch: ({ matchId }) => toPlaybackResult(dispatch(playTarget(JSON.parse(matchId))))
    })
  }
