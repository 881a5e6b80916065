export { default } from './uiSlice'
export * from './uiSlice'
