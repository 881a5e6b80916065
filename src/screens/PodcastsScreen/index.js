export { default } from './PodcastsScreen'
