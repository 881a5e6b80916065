export default function crashesReducer(state = {}) {
  return state
}

export const crashesPersistence = {}

export function startCrashesListeners() {}
