export function startPositionsListeners() {}
