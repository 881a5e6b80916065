package feed_test

import (
	"strings"
	"testing"

	"kilocycle.app/server/internal/expect"
	"kilocycle.app/server/internal/feed"
)

func TestParseOPMLReadsFilesAsAppsSaveThem(t *testing.T) {
	entries, err := feed.ParseOPML([]byte("\ufeff" + `<?xml version="1.0" encoding="UTF-8"?>
		<opml version="1.0"><head><title>Subscriptions</title></head><body>
			<outline text="feeds">
				<outline text="Fish & Chips" xmlUrl="https://a.example/feed?x=1&y=2"/>
				<outline text="Folder"><outline TITLE="Café" XMLURL=" feed://b.example/rss "/></outline>
			</outline>
		</body></opml>`))
	if err != nil {
		t.Fatal(err)
	}

	expect.Equal(t, []feed.OPMLEntry{
		{Title: "Fish & Chips", Address: "https://a.example/feed?x=1&y=2"},
		{Title: "Café", Address: "feed://b.example/rss"},
	}, entries)
}

func TestParseOPMLNamesTheFault(t *testing.T) {
	outlines := strings.Repeat(`<outline xmlUrl="https://a.example"/>`, 2001)
	documentByMessage := map[string]string{
		"not an OPML document":   "<rss><channel/></rss>",
		"no outline has":         `<opml><body><outline text="Folder"/></body></opml>`,
		"maxOPMLEntryCount=2000": "<opml><body>" + outlines + "</body></opml>",
		"MaxOPMLBytes":           strings.Repeat(" ", feed.MaxOPMLBytes+1),
	}
	for message, document := range documentByMessage {
		if _, err := feed.ParseOPML([]byte(document)); err == nil || !strings.Contains(err.Error(), message) {
			t.Errorf("err = %v, expected %q", err, message)
		}
	}
}

func FuzzParseOPML(f *testing.F) {
	f.Add([]byte(`<opml><body><outline><outline text="A" xmlUrl="feed://a.example/100%"/></outline></body></opml>`))

	f.Fuzz(func(t *testing.T, body []byte) {
		entries, _ := feed.ParseOPML(body)
		for _, entry := range entries {
			if feedURL, err := feed.NormalizeURL(entry.Address); err == nil && !strings.HasPrefix(feedURL, "http") {
				t.Errorf("NormalizeURL(%q) = %q, expected an http or https URL", entry.Address, feedURL)
			}
		}
	})
}
