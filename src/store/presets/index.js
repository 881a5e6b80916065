export { exportPresets, importPresets } from './presetFiles'
export { movePreset, selectIsPreset, selectPresetStationIds, togglePreset } from './presets'
export { startPresetsListeners } from './presetsListeners'
