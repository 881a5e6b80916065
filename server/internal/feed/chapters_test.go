package feed_test

import (
	"encoding/json"
	"testing"

	"kilocycle.app/server/internal/expect"
	"kilocycle.app/server/internal/feed"
	"kilocycle.app/server/internal/feed/feedtest"
)

func TestParseReadsPodloveChaptersInOrder(t *testing.T) {
	item := parseItemWith(t, `<psc:chapters>
		<psc:chapter start="01:02:03.500" title="Last"/>
		<psc:chapter start="0" title="First"/>
		<psc:chapter start="later" title="Invalid"/>
	</psc:chapters>`)

	expect.Equal(t, []feed.Chapter{{StartSec: 0, Title: "First"}, {StartSec: 3723.5, Title: "Last"}}, item.Chapters)
}

func TestParseFindsTheChapterFileUnderTheOlderNamespace(t *testing.T) {
	item := parseItem(t, feedtest.Item{AudioURL: "1.mp3", ExtraXML: `<podcast:chapters url="1.json"
		xmlns:podcast="https://github.com/Podcastindex-org/podcast-namespace/blob/main/docs/1.0.md"/>`})

	expect.Equal(t, "https://example.com/podcast/1.json", item.ChaptersURL)
}

func TestParseChapterFileKeepsTheListedChapters(t *testing.T) {
	chapters, err := feed.ParseChapterFile([]byte("\ufeff" + `{"version": "1.2.0", "chapters": [
		{"startTime": "90.5", "title": "Q&amp;A"},
		{"startTime": 0, "title": "Intro"},
		{"startTime": 0, "title": "Same start"},
		{"startTime": 30, "title": "Artwork only", "toc": false},
		{"startTime": 40},
		{"startTime": -1, "title": "Negative"}
	]}`))
	if err != nil {
		t.Fatal(err)
	}

	expect.Equal(t, []feed.Chapter{{StartSec: 0, Title: "Intro"}, {StartSec: 90.5, Title: "Q&A"}}, chapters)
}

func TestParseChapterFileSkipsOnlyTheMalformedEntries(t *testing.T) {
	chapters, err := feed.ParseChapterFile([]byte(`{"chapters": [
		{"startTime": "", "title": "No start"},
		{"startTime": 5, "title": ["List"]},
		{"startTime": "00:01:30", "title": "Clock time"}
	]}`))
	if err != nil {
		t.Fatal(err)
	}

	expect.Equal(t, []feed.Chapter{{StartSec: 90, Title: "Clock time"}}, chapters)
}

func FuzzParseChapterFile(f *testing.F) {
	f.Add([]byte(`{"chapters": [{"startTime": 1e3, "title": "One"}, {"startTime": "2", "title": "Two"}]}`))

	f.Fuzz(func(t *testing.T, body []byte) {
		chapters, _ := feed.ParseChapterFile(body)
		if _, err := json.Marshal(chapters); err != nil {
			t.Errorf("chapters cannot be stored: %v", err)
		}
		for index := 1; index < len(chapters); index++ {
			if chapters[index-1].StartSec >= chapters[index].StartSec {
				t.Errorf("chapters are out of order: %+v", chapters)
			}
		}
	})
}
