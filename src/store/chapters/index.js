export { startChaptersListeners } from './chaptersListeners'
export * from './chapterSelectors'
