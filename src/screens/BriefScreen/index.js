export { default } from './BriefScreen'
