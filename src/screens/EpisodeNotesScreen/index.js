export { default } from './EpisodeNotesScreen'
