export { default } from './OpmlImportScreen'
