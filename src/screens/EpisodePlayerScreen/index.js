export { default } from './EpisodePlayerScreen'
