export { default } from './SignInScreen'
