export { default } from './RadioScreen'
