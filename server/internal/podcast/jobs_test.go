package podcast

import (
	"context"
	"log/slog"
	"testing"
	"time"

	"github.com/riverqueue/river"

	"kilocycle.app/server/internal/database/databasetest"
	"kilocycle.app/server/internal/feed/feedtest"
	"kilocycle.app/server/internal/jobs"
)

const (
	waitTimeout  = time.Minute
	pollInterval = 20 * time.Millisecond
)

func (f *fixture) countJobs(args river.JobArgs) int {
	return queryColumn[int](f, "SELECT count(*) FROM river_job WHERE kind = ?", args.Kind())[0]
}

// startReplica works jobs until the test ends.
func (f *fixture) startReplica() {
	registry := jobs.NewRegistry()
	f.service.RegisterJobs(registry)
	ctx, cancel := context.WithCancel(f.tb.Context())
	result := make(chan error)
	go func() { result <- registry.Run(ctx, f.db, slog.New(slog.DiscardHandler)) }()
	f.tb.Cleanup(func() {
		cancel()
		requireNoError(f.tb, <-result)
	})
}

func waitUntil(t *testing.T, isDone func() bool) {
	t.Helper()
	for deadline := time.Now().Add(waitTimeout); !isDone(); time.Sleep(pollInterval) {
		if time.Now().After(deadline) {
			t.Fatalf("condition is still false after waitTimeout=%s", waitTimeout)
		}
	}
}

func TestTwoReplicasFetchADirectoryEntryOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	entries := []DirectoryEntry{{FeedURL: f.publish(feedtest.NewDocument(1)), Region: "Europe"}}
	for range 2 {
		requireNoError(t, f.service.SyncDirectoryFile(t.Context(), entries))
	}

	f.startReplica()
	f.startReplica()

	waitUntil(t, func() bool { return len(f.listShowTitles(ShowFilter{})) == 1 })
	assertEqual(t, 1, len(f.publisher.ListRequests(feedPath)))
}

func TestScheduleRefreshesADueFeed(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	show := f.addShow(f.publish(feedtest.NewDocument(1)))
	f.publish(feedtest.NewDocument(2))
	databasetest.Exec(t, f.db, "UPDATE feeds SET next_check_at = now()")

	f.startReplica()

	waitUntil(t, func() bool { return len(f.listEpisodes(show)) == 2 })
}

func TestRequestedChapterFileArrives(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	episodeID := f.addEpisodeWithChapterFile()

	f.startReplica()

	waitUntil(t, func() bool { return !f.getEpisode(episodeID).AreChaptersPending })
	assertEqual(t, fileChapters, f.getEpisode(episodeID).Chapters)
}

func TestFeedThatIsNotDueIsNotEnqueued(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.addShow(f.publish(feedtest.NewDocument(1)))

	requireNoError(t, f.service.enqueueDueFeeds(t.Context()))

	assertEqual(t, 0, f.countJobs(refreshArgs{}))
}

func TestJobForAFeedThatWasJustCheckedSendsNoRequest(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	show := f.addShow(f.publish(feedtest.NewDocument(1)))
	worker := refreshWorker{service: f.service}

	requireNoError(t, worker.Work(t.Context(), &river.Job[refreshArgs]{Args: refreshArgs{ShowID: show.ID}}))

	assertEqual(t, 1, len(f.publisher.ListRequests(feedPath)))
}

func TestIdleUnlistedShowIsRefreshedOnlyOnceRequestedAgain(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	show := f.addShow(f.publish(feedtest.NewDocument(1)))
	databasetest.Exec(t, f.db, "UPDATE feeds SET next_check_at = now(), last_requested_at = now() - interval '31 days'")
	requireNoError(t, f.service.enqueueDueFeeds(t.Context()))
	assertEqual(t, 0, f.countJobs(refreshArgs{}))

	_, err := f.service.ListLatestEpisodes(t.Context(), []string{show.ID}, 1)
	requireNoError(t, err)
	requireNoError(t, f.service.enqueueDueFeeds(t.Context()))

	assertEqual(t, 1, f.countJobs(refreshArgs{}))
}
