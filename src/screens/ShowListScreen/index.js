export { default } from './ShowListScreen'
