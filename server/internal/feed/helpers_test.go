package feed_test

import (
	"net/url"
	"testing"

	"kilocycle.app/server/internal/feed"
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
