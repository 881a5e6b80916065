export { default } from './runtimeSlice'
export * from './runtimeSlice'
