export { exportPresets, importPresets } from './presetFiles'
export {
  movePreset,
  selectIsPreset,
  selectPresetStationIds,
  selectPresetStations,
  togglePreset
} from './presets'
export { startPresetsListeners } from './presetsListeners'
