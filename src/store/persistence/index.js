export { createPersistence } from './createPersistence'
export * from './persistenceActions'
export { startPersistenceListeners } from './persistenceListeners'
