export { default } from './UpNextScreen'
