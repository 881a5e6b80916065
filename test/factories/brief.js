const STORY_COUNT = 5

/** An edition of five voiced stories. `storyOverrides` changes stories by their order. */
export function buildBrief(date, storyOverrides = {}) {
  const stories = Array.from({ length: STORY_COUNT }, (_, index) => {
    const order = index + 1
    return {
      id: `${date}-${order}`,
      order,
      headline: `Headline ${order}`,
      summaryText: `The text of story ${order}.`,
      audioUrl: `https://kilocycle.example/brief/stories/${date}-${order}/audio.mp3`,
      durationSec: 60,
      sourceName: 'Harbour Wire',
      sourceUrl: `https://wire.example/${date}/${order}`,
      ...storyOverrides[order]
    }
  })
  return { date, generatedAt: `${date}T05:00:00.000Z`, stories }
}
