package podcast

import (
	"bytes"
	"log/slog"
	"testing"
	"time"

	"gorm.io/gorm"

	"kilocycle.app/server/internal/database/databasetest"
	"kilocycle.app/server/internal/expect"
	"kilocycle.app/server/internal/feed/feedtest"
)

const (
	clientIP = "203.0.113.1"
	feedPath = "/feed.xml"
)

var firstPage = PageRequest{Limit: 100}

// fixture is a service on its own database, and a publisher. Its methods fail the test on an error.
type fixture struct {
	tb        testing.TB
	db        *gorm.DB
	service   *Service
	publisher *feedtest.Publisher
	logOutput *bytes.Buffer
}

func newFixture(tb testing.TB) *fixture {
	tb.Helper()
	f := &fixture{tb: tb, db: databasetest.Open(tb), publisher: feedtest.StartPublisher(tb), logOutput: &bytes.Buffer{}}
	config := Config{RefreshInterval: time.Hour, SearchRequestsPerMinute: 20}
	var err error
	f.service, err = NewService(config, f.db, feedtest.NewClient(), slog.New(slog.NewTextHandler(f.logOutput, nil)))
	expect.NoError(tb, err)
	return f
}

// publish serves document at feedPath, and returns its URL.
func (f *fixture) publish(document feedtest.Document) string {
	return f.publisher.ServeBody(feedPath, document.String())
}

func (f *fixture) addShow(address string) Show {
	f.tb.Helper()
	show, err := f.service.AddShow(f.tb.Context(), address, clientIP)
	expect.NoError(f.tb, err)
	return show
}

// refreshShow returns the show as it is afterwards.
func (f *fixture) refreshShow(show Show) Show {
	f.tb.Helper()
	expect.NoError(f.tb, f.service.RefreshShow(f.tb.Context(), show.ID))
	show, err := f.service.GetShow(f.tb.Context(), show.ID)
	expect.NoError(f.tb, err)
	return show
}

func (f *fixture) listEpisodes(show Show) []Episode {
	f.tb.Helper()
	page, err := f.service.ListEpisodes(f.tb.Context(), show.ID, firstPage)
	expect.NoError(f.tb, err)
	return page.Rows
}

func (f *fixture) getEpisode(episodeID string) EpisodeDetails {
	f.tb.Helper()
	details, err := f.service.GetEpisode(f.tb.Context(), episodeID)
	expect.NoError(f.tb, err)
	return details
}

func (f *fixture) listShowTitles(filter ShowFilter) []string {
	f.tb.Helper()
	page, err := f.service.ListShows(f.tb.Context(), filter, firstPage)
	expect.NoError(f.tb, err)
	return getShowTitles(page.Rows)
}

// syncDirectory applies entries as the directory file, and reads every feed.
func (f *fixture) syncDirectory(entries ...DirectoryEntry) {
	f.tb.Helper()
	expect.NoError(f.tb, f.service.SyncDirectoryFile(f.tb.Context(), entries))
	f.refreshAllShows()
}

func (f *fixture) refreshAllShows() {
	f.tb.Helper()
	for _, showID := range queryColumn[string](f, "SELECT id FROM shows") {
		expect.NoError(f.tb, f.service.RefreshShow(f.tb.Context(), showID))
	}
}

// publishEntry serves a one-episode feed under its own path, and returns a directory entry for it.
func (f *fixture) publishEntry(title, region, channelXML string) DirectoryEntry {
	document := feedtest.NewDocument(1)
	document.Title, document.ExtraXML = title, channelXML
	return DirectoryEntry{FeedURL: f.publisher.ServeBody("/"+hashValues(title), document.String()), Region: region}
}

func queryColumn[Value any](f *fixture, statement string, arguments ...any) []Value {
	f.tb.Helper()
	var values []Value
	expect.NoError(f.tb, f.db.Raw(statement, arguments...).Scan(&values).Error)
	return values
}

func getShowTitles(shows []Show) (titles []string) {
	for _, show := range shows {
		titles = append(titles, show.Title)
	}
	return titles
}

func getEpisodeTitles(episodes []Episode) (titles []string) {
	for _, episode := range episodes {
		titles = append(titles, episode.Title)
	}
	return titles
}
