package podcast

import (
	"context"
	"log/slog"
	"testing"

	"github.com/riverqueue/river"

	"kilocycle.app/server/internal/database/databasetest"
	"kilocycle.app/server/internal/expect"
	"kilocycle.app/server/internal/feed/feedtest"
	"kilocycle.app/server/internal/jobs"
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
		expect.NoError(f.tb, <-result)
	})
}

func TestTwoReplicasFetchADirectoryEntryOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	entries := []DirectoryEntry{{FeedURL: f.publish(feedtest.NewDocument(1)), Region: "Europe"}}
	for range 2 {
		expect.NoError(t, f.service.SyncDirectoryFile(t.Context(), entries))
	}

	f.startReplica()
	f.startReplica()

	expect.WaitUntil(t, "the show is listed", func() bool { return len(f.listShowTitles(ShowFilter{})) == 1 })
	expect.Equal(t, 1, len(f.publisher.ListRequests(feedPath)))
}

func TestScheduleRefreshesADueFeed(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	show := f.addShow(f.publish(feedtest.NewDocument(1)))
	f.publish(feedtest.NewDocument(2))
	databasetest.Exec(t, f.db, "UPDATE feeds SET next_check_at = now()")

	f.startReplica()

	expect.WaitUntil(t, "the new episode is stored", func() bool { return len(f.listEpisodes(show)) == 2 })
}

func TestRequestedChapterFileArrives(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	episodeID := f.addEpisodeWithChapterFile()

	f.startReplica()

	expect.WaitUntil(t, "the chapters are stored", func() bool { return !f.getEpisode(episodeID).AreChaptersPending })
	expect.Equal(t, fileChapters, f.getEpisode(episodeID).Chapters)
}

func TestFeedThatIsNotDueIsNotEnqueued(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.addShow(f.publish(feedtest.NewDocument(1)))

	expect.NoError(t, f.service.enqueueDueFeeds(t.Context()))

	expect.Equal(t, 0, f.countJobs(refreshArgs{}))
}

func TestJobForAFeedThatWasJustCheckedSendsNoRequest(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	show := f.addShow(f.publish(feedtest.NewDocument(1)))
	worker := refreshWorker{service: f.service}

	expect.NoError(t, worker.Work(t.Context(), &river.Job[refreshArgs]{Args: refreshArgs{ShowID: show.ID}}))

	expect.Equal(t, 1, len(f.publisher.ListRequests(feedPath)))
}

func TestIdleUnlistedShowIsRefreshedOnlyOnceRequestedAgain(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	show := f.addShow(f.publish(feedtest.NewDocument(1)))
	databasetest.Exec(t, f.db, "UPDATE feeds SET next_check_at = now(), last_requested_at = now() - interval '31 days'")
	expect.NoError(t, f.service.enqueueDueFeeds(t.Context()))
	expect.Equal(t, 0, f.countJobs(refreshArgs{}))

	_, err := f.service.ListLatestEpisodes(t.Context(), []string{show.ID}, 1)
	expect.NoError(t, err)
	expect.NoError(t, f.service.enqueueDueFeeds(t.Context()))

	expect.Equal(t, 1, f.countJobs(refreshArgs{}))
}
