export { default } from './AddFeedScreen'
