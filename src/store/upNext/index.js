export { default } from './upNextSlice'
export * from './upNextSlice'

export function startUpNextListeners() {}
