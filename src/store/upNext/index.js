export { default } from './upNextSlice'
export * from './upNextSlice'
