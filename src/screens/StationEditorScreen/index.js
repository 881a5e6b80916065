export { default } from './StationEditorScreen'
