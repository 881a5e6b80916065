package podcast

import (
	"io"
	"net/http"
	"strings"
	"testing"
	"time"

	"kilocycle.app/server/internal/database/databasetest"
	"kilocycle.app/server/internal/expect"
	"kilocycle.app/server/internal/feed/feedtest"
)

// listRowVersions returns the transaction that last wrote each episode row, oldest episode first.
func (f *fixture) listRowVersions() []string {
	return queryColumn[string](f, "SELECT xmin::text FROM episodes ORDER BY published_at")
}

func (f *fixture) getCheckDelay() time.Duration {
	delaySec := queryColumn[float64](f, "SELECT extract(epoch FROM next_check_at - now())::float8 FROM feeds")[0]
	return time.Duration(delaySec) * time.Second
}

// publishWithETag serves document, and answers 304 to any conditional request.
func (f *fixture) publishWithETag(document feedtest.Document) string {
	return f.publisher.Handle(feedPath, func(writer http.ResponseWriter, request *http.Request) {
		if request.Header.Get("If-None-Match") != "" {
			writer.WriteHeader(http.StatusNotModified)
			return
		}
		writer.Header().Set("ETag", `"v1"`)
		_, _ = io.WriteString(writer, document.String())
	})
}

func TestRefreshWritesOnlyTheNewEpisode(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	show := f.addShow(f.publish(feedtest.NewDocument(2)))
	versionsBefore := f.listRowVersions()
	f.publish(feedtest.NewDocument(3))

	show = f.refreshShow(show)

	expect.Equal(t, []string{"Episode 3", "Episode 2", "Episode 1"}, getEpisodeTitles(f.listEpisodes(show)))
	expect.Equal(t, 3, show.EpisodeCount)
	expect.Equal(t, versionsBefore, f.listRowVersions()[:2])
}

func TestRefreshOfUnchangedItemsWritesNoEpisodeRow(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	document := feedtest.NewDocument(3)
	document.Items[0].PubDate = "not a date"
	show := f.addShow(f.publish(document))
	versionsBefore := f.listRowVersions()
	document.ExtraXML = "<lastBuildDate>Tue, 05 Mar 2024 10:00:00 GMT</lastBuildDate>"
	f.publish(document)

	f.refreshShow(show)

	expect.Equal(t, versionsBefore, f.listRowVersions())
}

func TestRefreshUpdatesARepublishedEpisodeInPlace(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	document := feedtest.NewDocument(2)
	show := f.addShow(f.publish(document))
	expected := f.listEpisodes(show)[1]
	document.Items[1].Title, document.Items[1].PubDate = "Encore", "Tue, 05 Mar 2024 10:00:00 GMT"
	f.publish(document)

	f.refreshShow(show)

	expected.Title, expected.PublishedAt = "Encore", time.Date(2024, time.March, 5, 10, 0, 0, 0, time.UTC)
	expect.Equal(t, expected, f.listEpisodes(show)[0])
}

func TestEpisodeThatLeavesTheFeedIsUnlistedButResolvable(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	show := f.addShow(f.publish(feedtest.NewDocument(2)))
	removedEpisode := f.listEpisodes(show)[0]
	f.publish(feedtest.NewDocument(1))

	f.refreshShow(show)

	expect.Equal(t, []string{"Episode 1"}, getEpisodeTitles(f.listEpisodes(show)))
	expect.Equal(t, removedEpisode, f.getEpisode(removedEpisode.ID).Episode)
}

func TestEpisodeThatReturnsToTheFeedHasItsOldID(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	show := f.addShow(f.publish(feedtest.NewDocument(2)))
	expected := f.listEpisodes(show)
	f.publish(feedtest.NewDocument(1))
	f.refreshShow(show)
	f.publish(feedtest.NewDocument(2))

	f.refreshShow(show)

	expect.Equal(t, expected, f.listEpisodes(show))
}

func TestFailedRefreshKeepsTheLastGoodCopy(t *testing.T) {
	t.Parallel()
	bodyByCode := map[FailureCode]string{
		FeedIsWebPage:  "<html><body>Checking your browser</body></html>",
		FeedMalformed:  "<rss><channel><item><title>Cut",
		FeedHasNoAudio: feedtest.NewDocument(0).String(),
	}
	for code, body := range bodyByCode {
		t.Run(string(code), func(t *testing.T) {
			f := newFixture(t)
			show := f.addShow(f.publish(feedtest.NewDocument(2)))
			f.publisher.ServeBody(feedPath, body)

			expect.Equal(t, show, f.refreshShow(show))
			expect.Equal(t, 2, len(f.listEpisodes(show)))
			expect.Equal(t, []FailureCode{code}, queryColumn[FailureCode](f, "SELECT last_failure_code FROM feeds"))
		})
	}
}

func TestFeedThatCannotBeStoredIsNotDueAgainAtOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	show := f.addShow(f.publish(feedtest.NewDocument(1)))
	f.publish(feedtest.NewDocument(2))
	databasetest.Exec(t, f.db, "ALTER TABLE episodes ADD CHECK (title <> 'Episode 2')")
	databasetest.Exec(t, f.db, "UPDATE feeds SET next_check_at = now()")

	err := f.service.RefreshShow(t.Context(), show.ID)

	expect.NoError(t, f.service.enqueueDueFeeds(t.Context()))
	expect.Equal(t, true, err != nil)
	expect.Equal(t, 0, f.countJobs(refreshArgs{}))
}

func TestRefreshStoresTheNewValidatorOfAnUnchangedBody(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	show := f.addShow(f.publish(feedtest.NewDocument(1)))
	f.publishWithETag(feedtest.NewDocument(1))

	f.refreshShow(show)

	expect.Equal(t, []string{`"v1"`}, queryColumn[string](f, "SELECT etag FROM feeds"))
}

func TestSuccessResetsTheFailureCount(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	show := f.addShow(f.publish(feedtest.NewDocument(1)))
	f.publisher.ServeStatus(feedPath, http.StatusBadGateway)
	f.refreshShow(show)
	f.refreshShow(show)
	expect.Equal(t, []int{2}, queryColumn[int](f, "SELECT failure_count FROM feeds"))
	f.publish(feedtest.NewDocument(1))

	f.refreshShow(show)

	expect.Equal(t, []int{0}, queryColumn[int](f, "SELECT failure_count FROM feeds"))
}

func TestFailedRefreshLogsNothingThatLeadsToAPrivateURL(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	show := f.addShow(f.publish(feedtest.NewDocument(1)) + "?token=secret")
	f.publisher.ServeRedirect(feedPath, http.StatusFound, "http://[secret")

	f.refreshShow(show)

	output := f.logOutput.String()
	if !strings.Contains(output, "feed check failed") || strings.Contains(output, "secret") || strings.Contains(output, show.ID) {
		t.Errorf("log = %q, expected a failure without the URL or the show id", output)
	}
}

func TestRefreshSendsOnlyTheValidatorsThatThePublisherGave(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.refreshShow(f.addShow(f.publishWithETag(feedtest.NewDocument(1))))

	header := f.publisher.ListRequests(feedPath)[1].Header
	expect.Equal(t, []string{`"v1"`, ""}, []string{header.Get("If-None-Match"), header.Get("If-Modified-Since")})
}

func TestRefreshIsUnconditionalAfterADay(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	show := f.addShow(f.publishWithETag(feedtest.NewDocument(1)))
	f.publishWithETag(feedtest.NewDocument(2))
	expect.Equal(t, 1, f.refreshShow(show).EpisodeCount)

	databasetest.Exec(t, f.db, "UPDATE feeds SET last_parsed_at = now() - interval '25 hours'")

	expect.Equal(t, 2, f.refreshShow(show).EpisodeCount)
}

func TestRefreshHonorsRetryAfter(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	show := f.addShow(f.publish(feedtest.NewDocument(1)))
	f.publisher.Handle(feedPath, func(writer http.ResponseWriter, _ *http.Request) {
		writer.Header().Set("Retry-After", "36000")
		writer.WriteHeader(http.StatusTooManyRequests)
	})

	f.refreshShow(show)

	if delay := f.getCheckDelay(); delay < 9*time.Hour || delay > 11*time.Hour {
		t.Errorf("next check in %s, expected 10 h plus jitter", delay)
	}
}

func TestRetryDelayDoublesUpToADay(t *testing.T) {
	expectedByFailureCount := map[int]time.Duration{1: 5 * time.Minute, 2: 10 * time.Minute, 5: 80 * time.Minute, 1000: 24 * time.Hour}
	for failureCount, expected := range expectedByFailureCount {
		expect.Equal(t, expected, calculateRetryDelay(time.Hour, failureCount, 0))
	}
}

func TestMaxAgeRaisesTheCheckDelayUpToSixHours(t *testing.T) {
	expectedByMaxAge := map[time.Duration]time.Duration{time.Minute: time.Hour, 2 * time.Hour: 2 * time.Hour, 99 * time.Hour: 6 * time.Hour}
	for maxAge, expected := range expectedByMaxAge {
		expect.Equal(t, expected, calculateCheckDelay(time.Hour, maxAge))
	}
}
