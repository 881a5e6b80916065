export default function briefReducer(state = {}) {
  return state
}

export const briefPersistence = {}

export function startBriefListeners() {}

const NO_STORIES = []

export const selectBriefStories = () => NO_STORIES
export const loadBrief = () => async () => null
export const loadStoryAudio = () => async () => null
export const selectBriefDate = () => null
