export { default } from './AboutScreen'
