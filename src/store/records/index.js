export * from './recordActions'
export * from './recordSelectors'
export { recordsReducer as default, recordsPersistence } from './recordsReducer'
export * from './recordTypes'
