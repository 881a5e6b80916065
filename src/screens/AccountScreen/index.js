export { default } from './AccountScreen'
