export { reportCrash } from './crashActions'
export { crashesPersistence, default } from './crashesSlice'
export { startCrashesListeners } from './crashListeners'
