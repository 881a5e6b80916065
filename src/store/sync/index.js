export default function syncReducer(state = {}) {
  return state
}

export const syncPersistence = {}

export function startSyncListeners() {}
