package podcast

import (
	"errors"
	"net/http"
	"net/url"
	"testing"

	"kilocycle.app/server/internal/database/databasetest"
	"kilocycle.app/server/internal/expect"
	"kilocycle.app/server/internal/ratelimit"
)

const searchPath = "/search"

// setProvider turns the external search on, with a provider that answers with resultsJSON.
func (f *fixture) setProvider(resultsJSON string) {
	searchURL, err := url.Parse(f.publisher.ServeBody(searchPath, `{"results": [`+resultsJSON+`]}`) + "?country=de")
	expect.NoError(f.tb, err)
	f.service.config.SearchURL = *searchURL
}

func (f *fixture) searchExternally(query string) []ExternalShow {
	f.tb.Helper()
	shows, err := f.service.SearchExternalDirectory(f.tb.Context(), query, clientIP)
	expect.NoError(f.tb, err)
	return shows
}

func TestExternalSearchSkipsOnlyTheUnusableResults(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.setProvider(`
		{"collectionName": "No feed"},
		{"collectionName": 404, "feedUrl": "https://b.example/feed"},
		{"collectionName": "Not a web address", "feedUrl": "javascript:x"},
		{"collectionName": "Q&amp;A", "artistName": "Studio", "feedUrl": "https://a.example/feed", "artworkUrl100": "https://a.example/a.png"},
		{"collectionName": "Duplicate", "feedUrl": "https://a.example/feed"}`)

	expect.Equal(t, []ExternalShow{
		{Title: "Q&A", Publisher: "Studio", FeedURL: "https://a.example/feed", ArtworkURL: "https://a.example/a.png"},
	}, f.searchExternally("qa"))
}

func TestExternalSearchSendsTheQueryAsOneParameter(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.setProvider("")

	f.searchExternally("fish & chips&media=movie")

	expected := url.Values{"country": {"de"}, "limit": {"25"}, "media": {"podcast"}, "term": {"fish & chips&media=movie"}}
	expect.Equal(t, expected, f.publisher.ListRequests(searchPath)[0].URL.Query())
}

func TestExternalSearchLeavesOutListedShows(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	entry := f.publishEntry("Listed", "Europe", "")
	f.syncDirectory(entry)
	f.setProvider(`{"collectionName": "Listed", "feedUrl": "` + entry.FeedURL + `"}`)

	expect.Equal(t, 0, len(f.searchExternally("listed")))
}

func TestExternalSearchStoresNoShow(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.setProvider(`{"collectionName": "Found", "feedUrl": "https://a.example/feed"}`)

	f.searchExternally("found")

	expect.Equal(t, 0, databasetest.CountRows(t, f.db, "shows"))
}

func TestExternalSearchReportsAFailingProvider(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.setProvider("")
	f.publisher.ServeStatus(searchPath, http.StatusForbidden)

	_, err := f.service.SearchExternalDirectory(t.Context(), "tides", clientIP)

	expect.Equal(t, true, errors.Is(err, ErrProviderUnavailable))
}

func TestExternalSearchSharesTheQuotaBetweenClients(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.setProvider("")
	f.service.config.SearchRequestsPerMinute = 2

	var exceededRules []string
	for _, address := range []string{"203.0.113.1", "203.0.113.1", "203.0.113.2", "203.0.113.3"} {
		_, err := f.service.SearchExternalDirectory(t.Context(), "tides", address)
		if exceeded, isExceeded := errors.AsType[*ratelimit.ExceededError](err); isExceeded {
			exceededRules = append(exceededRules, exceeded.Rule.Name)
		}
	}

	expect.Equal(t, []string{"external_searches_per_ip", "external_searches"}, exceededRules)
	expect.Equal(t, 2, len(f.publisher.ListRequests(searchPath)))
}

func TestExternalSearchDoesNotForwardAURL(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.setProvider("")

	for _, query := range []string{"https://a.example/feed?token=secret", "a.example/rss/secret", "my feed a.example?auth=secret"} {
		f.searchExternally(query)
	}

	expect.Equal(t, 0, len(f.publisher.ListRequests(searchPath)))
}

func TestExternalSearchForwardsATitleWithPunctuation(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.setProvider("")

	f.searchExternally("AC/DC on Last.fm: why?")

	expect.Equal(t, 1, len(f.publisher.ListRequests(searchPath)))
}
