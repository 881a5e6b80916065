import { useIsFocused } from '@react-navigation/native'
import { useEffect } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { loadBrief } from '../../../store/brief'
import { selectIsPlaybackIntended, selectNowPlaying } from '../../../store/player'
import { selectIsForeground, selectIsOnline } from '../../../store/runtime'

const CHECK_INTERVAL_MS = 5 * 60 * 1000

const selectIsStoryPlaying = (state) =>
  selectIsPlaybackIntended(state) && Boolean(selectNowPlaying(state)?.storyId)

/** Keeps the brief current while the screen is visible. Returns a function that checks at once. */
export function useBriefRefresh() {
  const dispatch = useDispatch()
  const isFocused = useIsFocused()
  const isForeground = useSelector(selectIsForeground)
  const isOnline = useSelector(selectIsOnline)
  // A new edition would end "Play all" after the current story.
  const isStoryPlaying = useSelector(selectIsStoryPlaying)
  const shouldCheck = isFocused && isForeground && !isStoryPlaying

  useEffect(() => {
    if (!shouldCheck) return undefined

    dispatch(loadBrief())
    const timer = setInterval(() => dispatch(loadBrief()), CHECK_INTERVAL_MS)
    return () => clearInterval(timer)
  }, [dispatch, shouldCheck, isOnline])

  return () => dispatch(loadBrief({ isForced: true }))
}
