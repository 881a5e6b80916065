package feed_test

import (
	"errors"
	"testing"

	"kilocycle.app/server/internal/feed"
)

func TestNormalizeURL(t *testing.T) {
	expectedByAddress := map[string]string{
		" HTTPS://example.com/feed?token=a#top\n": "https://example.com/feed?token=a",
		"example.com/feed":                        "https://example.com/feed",
		"feed://example.com/feed":                 "http://example.com/feed",
		"ITPC://example.com/feed":                 "http://example.com/feed",
		"feed:https://example.com/feed":           "https://example.com/feed",
		"podcast://https://example.com/feed":      "https://example.com/feed",
		"https://user:pass@example.com/feed":      "https://user:pass@example.com/feed",
		"feed://user:pass@example.com/feed":       "http://user:pass@example.com/feed",
	}
	for address, expected := range expectedByAddress {
		if actual, err := feed.NormalizeURL(address); actual != expected {
			t.Errorf("NormalizeURL(%q) = %q, %v, expected %q", address, actual, err, expected)
		}
	}
}

func TestNormalizeURLRefusesOtherText(t *testing.T) {
	for _, address := range []string{"", "radiolab", "this american life.", "a@example.com", "ftp://example.com/a", "file:///feed.xml", "https://"} {
		if actual, err := feed.NormalizeURL(address); !errors.Is(err, feed.ErrInvalidURL) {
			t.Errorf("NormalizeURL(%q) = %q, %v, expected ErrInvalidURL", address, actual, err)
		}
	}
}
