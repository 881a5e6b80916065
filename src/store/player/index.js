export default function playerReducer(state = {}) {
  return state
}

export const playerPersistence = {}

export function startPlayerListeners() {}
