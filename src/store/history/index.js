export { default } from './historySlice'
export * from './historySlice'

export function startHistoryListeners() {}
