export { default } from './historySlice'
export * from './historySlice'
