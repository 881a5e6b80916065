export * from './positions'

export function startPositionsListeners() {}
