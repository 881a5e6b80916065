export { default } from './settingsSlice'
export * from './settingsSlice'
