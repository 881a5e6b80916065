import { withTimeout } from '../../tools/withTimeout'
import { sendQuery } from '../apis'
import { selectIsOnline } from '../runtime'

import {
  briefAnswered,
  briefFailed,
  briefRequested,
  selectAnsweredAtMs,
  selectBriefDate,
  selectStory,
  synthesisEnded,
  synthesisStarted
} from './briefSlice'

const DAY_MS = 24 * 60 * 60 * 1000
// One limit for today's request and yesterday's together.
const LOAD_TIMEOUT_MS = 8000
const MIN_CHECK_INTERVAL_MS = 30_000

const getUtcDate = (timeMs) => new Date(timeMs).toISOString().slice(0, 10)

/**
 * Loads today's edition, else yesterday's, and keeps the stored one when neither arrives. It never
 * rejects. Unless `isForced`, it sends nothing while the stored edition is today's, since editions
 * never change, or shortly after the server's last answer.
 */
export const loadBrief =
  ({ isForced = false } = {}) =>
  async (dispatch, getState) => {
    if (!isForced && selectIsUpToDate(getState(), Date.now())) return
    if (!selectIsOnline(getState())) {
      dispatch(briefFailed())
      return
    }

    dispatch(briefRequested())
    try {
      const edition = await withTimeout(dispatch(fetchNewestEdition()), LOAD_TIMEOUT_MS)
      dispatch(briefAnswered({ edition, answeredAtMs: Date.now() }))
    } catch {
      dispatch(briefFailed())
    }
  }

function selectIsUpToDate(state, nowMs) {
  const answeredAtMs = selectAnsweredAtMs(state)
  const isAnswerRecent =
    answeredAtMs !== null && Math.abs(nowMs - answeredAtMs) < MIN_CHECK_INTERVAL_MS
  return isAnswerRecent || selectBriefDate(state) === getUtcDate(nowMs)
}

const fetchNewestEdition = () => async (dispatch, getState) => {
  const edition = await dispatch(fetchEdition('getTodayBrief'))
  const yesterday = getUtcDate(Date.now() - DAY_MS)
  // A device clock that is behind must not replace the stored edition with an older one.
  const hasYesterday = (selectBriefDate(getState()) ?? '') >= yesterday

  if (edition || hasYesterday) return edition
  return dispatch(fetchEdition('getBrief', { date: yesterday }))
}

/** Resolves null when the server has no such edition. */
const fetchEdition = (endpointName, argument) => async (dispatch) => {
  try {
    return await dispatch(sendQuery(endpointName, argument))
  } catch (error) {
    if (error.code === 'not_found') return null
    throw error
  }
}

/**
 * Resolves `{ story, audioUri }`. The device speaks a story that has no audio, or whose audio is out
 * of reach offline. Rejects with the code 'not_found' for a story of no stored edition.
 */
export const loadStoryAudio =
  (storyId) =>
  async (dispatch, getState, { device }) => {
    const story = selectStory(getState(), storyId)
    if (!story) {
      // With no edition at all the request for it has failed, which is not a definite miss.
      const code = selectBriefDate(getState()) ? 'not_found' : 'brief_unavailable'
      throw Object.assign(new Error(`Cannot load storyId=${storyId}: ${code}`), { code })
    }

    if (story.audioUrl && selectIsOnline(getState())) return { story, audioUri: story.audioUrl }

    dispatch(synthesisStarted(storyId))
    try {
      const text = buildSpokenText(story)
      return { story, audioUri: await device.speechSynthesizer.synthesizeToFile({ text }) }
    } finally {
      dispatch(synthesisEnded(storyId))
    }
  }

// The full stop makes the voice pause after the headline.
function buildSpokenText({ headline, summaryText }) {
  return `${headline}${/[.!?]$/.test(headline) ? '' : '.'} ${summaryText}`
}
