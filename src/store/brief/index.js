export * from './briefActions'
export {
  briefPersistence,
  default,
  selectBriefDate,
  selectBriefStatus,
  selectBriefStories,
  selectSynthesizingStoryId
} from './briefSlice'
