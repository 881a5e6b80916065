export { default } from './accountSlice'
export * from './accountSlice'
export * from './actions/sessionActions'

export function startAccountListeners() {}
