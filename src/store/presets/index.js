export function startPresetsListeners() {}
