export default function stationsReducer(state = {}) {
  return state
}

export const stationsPersistence = {}

export function startStationsListeners() {}
