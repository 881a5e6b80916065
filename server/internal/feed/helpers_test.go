package feed_test

import (
	"net/url"
	"testing"

	"kilocycle.app/server/internal/feed"
	"kilocycle.app/server/internal/feed/feedtest"
)

var baseURL = &url.URL{Scheme: "https", Host: "example.com", Path: "/podcast/feed.xml"}

func parseFeed(t *testing.T, document string) feed.Feed {
	t.Helper()
	parsedFeed, err := feed.Parse([]byte(document), baseURL)
	if err != nil {
		t.Fatalf("Parse: %v", err)
	}
	return parsedFeed
}

// parseItem parses a feed whose only item is item.
func parseItem(t *testing.T, item feedtest.Item) feed.Item {
	t.Helper()
	items := parseFeed(t, feedtest.Document{Items: []feedtest.Item{item}}.String()).Items
	if len(items) != 1 {
		t.Fatalf("parsed %d items, expected 1", len(items))
	}
	return items[0]
}

// parseItemWith parses a complete item that also has extraXML.
func parseItemWith(t *testing.T, extraXML string) feed.Item {
	t.Helper()
	item := feedtest.NewItem(1)
	item.ExtraXML = extraXML
	return parseItem(t, item)
}
