export * from './briefActions'
export {
  briefPersistence,
  default,
  selectBriefDate,
  selectBriefStatus,
  selectBriefStories,
  selectSynthesizingStoryId
} from './briefSlice'

export function startBriefListeners() {}
