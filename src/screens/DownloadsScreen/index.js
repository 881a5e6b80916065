export { default } from './DownloadsScreen'
