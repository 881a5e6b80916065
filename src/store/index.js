export { createAppStore, getServices } from './createAppStore'
export { startApp, stopApp } from './startup'
