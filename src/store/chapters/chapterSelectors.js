import { findChapterIndex } from '../../tools/chapters'
import { selectStoredEpisodeDetails } from '../downloads'
import { selectCurrentEpisodeId, selectPositionSec } from '../player'

const NO_CHAPTERS = []

/** `{ startSec, title }` entries in order. Empty until the episode's details have loaded. */
export const selectChapters = (state, episodeId) =>
  selectStoredEpisodeDetails(state, episodeId)?.chapters ?? NO_CHAPTERS

export const selectCurrentChapters = (state) => selectChapters(state, selectCurrentEpisodeId(state))

/** -1 when no chapter is playing. */
export const selectCurrentChapterIndex = (state) =>
  findChapterIndex(selectCurrentChapters(state), selectPositionSec(state))

/** Undefined when no chapter is playing. Its identity changes only at a chapter boundary. */
export const selectCurrentChapter = (state) =>
  selectCurrentChapters(state)[selectCurrentChapterIndex(state)]
