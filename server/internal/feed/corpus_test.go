package feed_test

import (
	"slices"
	"testing"
	"time"

	"kilocycle.app/server/internal/expect"
	"kilocycle.app/server/internal/feed"
	"kilocycle.app/server/internal/feed/feedtest"
)

// corpusSummary is an entry of the corpus's expected.json. Its counts are before deduplication.
type corpusSummary struct {
	Title                  string
	AudioEpisodeCount      int
	MissingGUIDCount       int
	DuplicateGUIDCount     int
	DuplicateAudioURLCount int
	Newest                 corpusEpisode
}

type corpusEpisode struct {
	Title       string
	AudioURL    string
	DurationSec int
	PublishedAt time.Time
}

func TestParseAgreesWithCorpus(t *testing.T) {
	var expectedByName map[string]corpusSummary
	feedtest.ReadCorpusExpectations(t, &expectedByName)

	for name, expected := range expectedByName {
		t.Run(name, func(t *testing.T) {
			t.Parallel()

			actual := summarizeFeed(parseFeed(t, string(feedtest.ReadCorpusFeed(t, name))))

			if expected.Newest.Title == "" {
				actual.Newest.Title = "" // An untitled item gets a derived title, which the corpus does not record.
			}
			expect.Equal(t, expected, actual)
		})
	}
}

func summarizeFeed(parsedFeed feed.Feed) corpusSummary {
	summary := corpusSummary{Title: parsedFeed.Title, AudioEpisodeCount: len(parsedFeed.Items)}
	seenGUIDs, seenAudioURLs := map[string]bool{}, map[string]bool{}
	for _, item := range parsedFeed.Items {
		if item.GUID == "" {
			summary.MissingGUIDCount++
		} else if seenGUIDs[item.GUID] {
			summary.DuplicateGUIDCount++
		}
		if seenAudioURLs[item.AudioURL] {
			summary.DuplicateAudioURLCount++
		}
		seenGUIDs[item.GUID], seenAudioURLs[item.AudioURL] = true, true
	}

	if len(parsedFeed.Items) > 0 {
		newest := slices.MaxFunc(parsedFeed.Items, func(a, b feed.Item) int { return a.PublishedAt.Compare(b.PublishedAt) })
		summary.Newest = corpusEpisode{newest.Title, newest.AudioURL, newest.DurationSec, newest.PublishedAt}
	}
	return summary
}
