package newsroom

import (
	"log/slog"
	"testing"
	"time"

	"gorm.io/gorm"

	"kilocycle.app/server/internal/brief"
	"kilocycle.app/server/internal/database/databasetest"
	"kilocycle.app/server/internal/feed/feedtest"
	"kilocycle.app/server/internal/newsroom/newsroomtest"
)

var testNow = time.Date(2026, time.March, 15, 5, 0, 0, 0, time.UTC)

// fixture has one source with six recent articles, and both endpoints.
type fixture struct {
	t        *testing.T
	db       *gorm.DB
	server   *feedtest.Publisher
	config   Config
	articles []newsroomtest.Article
}

func newFixture(t *testing.T) *fixture {
	t.Helper()
	t.Parallel()
	server := feedtest.StartPublisher(t)
	server.Handle(newsroomtest.ChatPath, newsroomtest.HandleChat)
	server.Handle(newsroomtest.SpeechPath, newsroomtest.HandleSpeech)

	f := &fixture{t: t, db: databasetest.Open(t), server: server, articles: newsroomtest.NewArticles(1, 6, testNow.Add(-time.Hour))}
	f.config = Config{
		FeedURLs:        []string{f.serveArticles(f.articles)},
		PublishTime:     TimeOfDay(5 * time.Hour),
		Text:            EndpointConfig{URL: server.URL + "/v1", Model: "writer", APIKey: "text-key"},
		Speech:          EndpointConfig{URL: server.URL + "/v1/", Model: "speaker"},
		SpeechVoice:     "anchor",
		EndpointTimeout: time.Minute,
	}
	return f
}

// serveArticles replaces the content of the fixture's source, and returns its URL.
func (f *fixture) serveArticles(articles []newsroomtest.Article) string {
	return f.server.ServeBody("/feed.xml", newsroomtest.RenderFeed("Harbour Wire", articles))
}

func (f *fixture) newService() *Service {
	f.t.Helper()
	service, err := NewService(f.config, f.db, feedtest.NewClient(), slog.New(slog.DiscardHandler))
	if err != nil {
		f.t.Fatal(err)
	}
	return service
}

func (f *fixture) generateStories(now time.Time) []brief.Story {
	f.t.Helper()
	edition, _, err := f.newService().EnsureEdition(f.t.Context(), now)
	if err != nil {
		f.t.Fatal(err)
	}
	return edition.Stories
}

func (f *fixture) countEditions() int {
	return databasetest.CountRows(f.t, f.db, "brief_editions")
}

func mapSlice[Source, Target any](sources []Source, convert func(Source) Target) []Target {
	var targets []Target
	for _, source := range sources {
		targets = append(targets, convert(source))
	}
	return targets
}

func listHeadlines(stories []brief.Story) []string {
	return mapSlice(stories, func(story brief.Story) string { return story.Headline })
}
