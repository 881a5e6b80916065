export default function podcastsReducer(state = {}) {
  return state
}

export const podcastsPersistence = {}

export function startPodcastsListeners() {}
