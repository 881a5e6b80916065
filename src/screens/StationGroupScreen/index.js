export { default } from './StationGroupScreen'
