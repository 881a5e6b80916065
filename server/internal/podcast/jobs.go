package podcast

import (
	"context"
	"fmt"
	"time"

	"github.com/riverqueue/river"
	"github.com/riverqueue/river/rivertype"

	"kilocycle.app/server/internal/jobs"
)

const (
	feedQueue = "podcast_feeds"
	// Chapters have their own queue because a listener is waiting for them.
	chapterQueue        = "podcast_chapters"
	feedWorkerCount     = 16
	chapterWorkerCount  = 4
	maxScheduleInterval = time.Minute
	maxDueFeedCount     = 5000
	refreshJobTimeout   = downloadTimeout + time.Minute
	// The server does not know what guests follow, so an unlisted show is refreshed while someone asks for it.
	unlistedShowIdleTimeout = 30 * 24 * time.Hour
)

// RegisterJobs makes this replica refresh feeds and fetch chapter files.
func (service *Service) RegisterJobs(registry *jobs.Registry) {
	registry.AddQueue(feedQueue, feedWorkerCount)
	registry.AddQueue(chapterQueue, chapterWorkerCount)
	jobs.AddWorker(registry, &refreshWorker{service: service})
	jobs.AddWorker(registry, river.WorkFunc(func(ctx context.Context, _ *river.Job[scheduleArgs]) error {
		return service.enqueueDueFeeds(ctx)
	}))
	jobs.AddWorker(registry, river.WorkFunc(func(ctx context.Context, job *river.Job[chapterArgs]) error {
		return service.fetchChapterFile(ctx, job.Args.EpisodeID)
	}))
	registry.AddPeriodicJob(min(service.config.RefreshInterval, maxScheduleInterval), scheduleArgs{})
}

func (service *Service) enqueueDueFeeds(ctx context.Context) error {
	var showIDs []string
	err := service.db.WithContext(ctx).Table("feeds").
		Joins("JOIN shows ON shows.id = feeds.show_id").
		Where("next_check_at <= now()").
		Where("directory_rank IS NOT NULL OR last_requested_at > ?", time.Now().Add(-unlistedShowIdleTimeout)).
		Order("next_check_at").Limit(maxDueFeedCount).
		Pluck("show_id", &showIDs).Error
	if err != nil {
		return fmt.Errorf("list due feeds: %w", err)
	}

	argsList := make([]river.JobArgs, len(showIDs))
	for index, showID := range showIDs {
		argsList[index] = refreshArgs{ShowID: showID}
	}
	return service.queue.InsertMany(ctx, argsList)
}

// refreshShowIfDue skips a feed whose previous job finished between the query and the insert of enqueueDueFeeds.
func (service *Service) refreshShowIfDue(ctx context.Context, showID string) error {
	var dueCount int64
	err := service.db.WithContext(ctx).Table("feeds").Where("show_id = ? AND next_check_at <= now()", showID).Count(&dueCount).Error
	if err != nil {
		return fmt.Errorf("read next_check_at: %w", err)
	}
	if dueCount == 0 {
		return nil
	}
	return service.RefreshShow(ctx, showID)
}

// recordRequests keeps the unlisted ones of shows refreshing. It writes a row at most once a day.
func (service *Service) recordRequests(ctx context.Context, shows ...Show) error {
	var showIDs []string
	for _, show := range shows {
		if !show.IsListed {
			showIDs = append(showIDs, show.ID)
		}
	}
	if len(showIDs) == 0 {
		return nil
	}
	// SKIP LOCKED keeps a read from waiting for a refresh, and two reads from deadlocking.
	err := service.db.WithContext(ctx).Exec(`
		UPDATE feeds SET last_requested_at = now() WHERE show_id IN (
			SELECT show_id FROM feeds
			WHERE show_id IN ? AND last_requested_at < now() - interval '1 day'
			FOR UPDATE SKIP LOCKED)`, showIDs).Error
	if err != nil {
		return fmt.Errorf("record requests show_count=%d: %w", len(showIDs), err)
	}
	return nil
}

// newUniqueJobOptions allows one unfinished job for each value of the arguments. River does not retry it,
// because the row that made the job due enqueues it again.
func newUniqueJobOptions(queue string) river.InsertOpts {
	return river.InsertOpts{
		Queue:       queue,
		MaxAttempts: 1,
		UniqueOpts: river.UniqueOpts{
			ByArgs: true,
			ByState: []rivertype.JobState{
				rivertype.JobStateAvailable, rivertype.JobStatePending, rivertype.JobStateRunning, rivertype.JobStateScheduled,
			},
		},
	}
}

type scheduleArgs struct{}

func (scheduleArgs) Kind() string { return "podcast_schedule" }

// InsertOpts does not make the job unique: one left running by a crashed replica would hold up every feed.
func (scheduleArgs) InsertOpts() river.InsertOpts { return river.InsertOpts{MaxAttempts: 1} }

type refreshArgs struct {
	ShowID string `json:"showId"`
}

func (refreshArgs) Kind() string                 { return "podcast_refresh" }
func (refreshArgs) InsertOpts() river.InsertOpts { return newUniqueJobOptions(feedQueue) }

type chapterArgs struct {
	EpisodeID string `json:"episodeId"`
}

func (chapterArgs) Kind() string                 { return "podcast_chapters" }
func (chapterArgs) InsertOpts() river.InsertOpts { return newUniqueJobOptions(chapterQueue) }

type refreshWorker struct {
	river.WorkerDefaults[refreshArgs]
	service *Service
}

func (*refreshWorker) Timeout(*river.Job[refreshArgs]) time.Duration { return refreshJobTimeout }

func (worker *refreshWorker) Work(ctx context.Context, job *river.Job[refreshArgs]) error {
	return worker.service.refreshShowIfDue(ctx, job.Args.ShowID)
}
