export { default } from './ShowScreen'
