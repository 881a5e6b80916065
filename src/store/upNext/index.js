export default function upNextReducer(state = {}) {
  return state
}

export const upNextPersistence = {}

export function startUpNextListeners() {}
