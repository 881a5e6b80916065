export default function historyReducer(state = {}) {
  return state
}

export const historyPersistence = {}

export function startHistoryListeners() {}
