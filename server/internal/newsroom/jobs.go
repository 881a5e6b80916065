package newsroom

import (
	"context"
	"errors"
	"time"

	"github.com/riverqueue/river"

	"kilocycle.app/server/internal/brief"
	"kilocycle.app/server/internal/jobs"
)

const (
	queueName     = "newsroom"
	checkInterval = 5 * time.Minute
	// This exceeds every request of an edition running into maxEndpointTimeout once.
	jobTimeout = 45 * time.Minute
)

// RegisterJobs makes this replica publish the edition when it is due. With no sources it does nothing.
func (service *Service) RegisterJobs(registry *jobs.Registry) {
	if len(service.sources) == 0 {
		return
	}
	registry.AddQueue(queueName, 1)
	jobs.AddWorker(registry, &publishWorker{service: service})
	// River keeps its schedule in memory, so a job for 05:00 alone would be lost in a restart at that time.
	registry.AddPeriodicJob(checkInterval, publishArgs{})
}

// publishIfDue returns a River snooze when the edition is due before the next check.
func (service *Service) publishIfDue(ctx context.Context, now time.Time) error {
	dueAt := brief.GetEditionDate(now).Add(time.Duration(service.config.PublishTime))
	if delay := dueAt.Sub(now); delay > checkInterval {
		return nil
	} else if delay > 0 {
		return river.JobSnooze(delay)
	}

	edition, isNew, err := service.EnsureEdition(ctx, now)
	if errors.Is(err, ErrTooFewStories) {
		service.logger.WarnContext(ctx, "edition postponed", "error", err)
		return nil
	}
	if isNew {
		service.logger.InfoContext(ctx, "edition published", "story_count", len(edition.Stories))
	}
	return err
}

type publishArgs struct{}

func (publishArgs) Kind() string { return "newsroom_publish" }

// InsertOpts disables retries, because the next check does the same work.
func (publishArgs) InsertOpts() river.InsertOpts {
	return river.InsertOpts{Queue: queueName, MaxAttempts: 1}
}

type publishWorker struct {
	river.WorkerDefaults[publishArgs]
	service *Service
}

func (*publishWorker) Timeout(*river.Job[publishArgs]) time.Duration { return jobTimeout }

func (worker *publishWorker) Work(ctx context.Context, _ *river.Job[publishArgs]) error {
	return worker.service.publishIfDue(ctx, time.Now())
}
