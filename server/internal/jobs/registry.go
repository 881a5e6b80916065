package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/riverqueue/river"
	"gorm.io/gorm"
)

const (
	defaultQueueMaxWorkers = 4
	cleanupInterval        = time.Hour
	drainTimeout           = 10 * time.Second
	// A job that a crashed replica left running blocks its unique successors until River releases it, by default after
	// an hour. River also waits for the job's own timeout, so this does not interrupt a longer job.
	stuckJobTimeout = 5 * time.Minute
)

// Registry collects the workers, queues and schedules of every feature.
type Registry struct {
	workers      *river.Workers
	queues       map[string]river.QueueConfig
	periodicJobs []*river.PeriodicJob
	cleanups     []func(context.Context) error
}

// NewRegistry returns a registry with the default queue and the hourly cleanup job.
func NewRegistry() *Registry {
	registry := &Registry{workers: river.NewWorkers(), queues: map[string]river.QueueConfig{}}
	registry.AddQueue(river.QueueDefault, defaultQueueMaxWorkers)
	AddWorker(registry, river.WorkFunc(registry.runCleanups))
	registry.AddPeriodicJob(cleanupInterval, cleanupArgs{})
	return registry
}

// AddWorker registers the worker of one job kind.
func AddWorker[Args river.JobArgs](registry *Registry, worker river.Worker[Args]) {
	river.AddWorker(registry.workers, worker)
}

// AddQueue registers a queue that runs at most maxWorkers jobs at once on each replica.
func (registry *Registry) AddQueue(name string, maxWorkers int) {
	registry.queues[name] = river.QueueConfig{MaxWorkers: maxWorkers}
}

// AddPeriodicJob makes the elected replica enqueue args upon its election and at each interval.
func (registry *Registry) AddPeriodicJob(interval time.Duration, args river.JobArgs) {
	registry.periodicJobs = append(registry.periodicJobs, river.NewPeriodicJob(
		river.PeriodicInterval(interval),
		func() (river.JobArgs, *river.InsertOpts) { return args, nil },
		&river.PeriodicJobOpts{RunOnStart: true},
	))
}

// AddCleanup registers a function that deletes expired rows. One replica calls it every hour.
func (registry *Registry) AddCleanup(cleanup func(context.Context) error) {
	registry.cleanups = append(registry.cleanups, cleanup)
}

// Run works the registered jobs until ctx is canceled. Running jobs then get drainTimeout to
// finish before their contexts are canceled.
func (registry *Registry) Run(ctx context.Context, db *gorm.DB, logger *slog.Logger) error {
	client, err := newClient(db, &river.Config{
		Logger:               logger,
		PeriodicJobs:         registry.periodicJobs,
		Queues:               registry.queues,
		RescueStuckJobsAfter: stuckJobTimeout,
		SoftStopTimeout:      drainTimeout,
		Workers:              registry.workers,
	})
	if err != nil {
		return err
	}
	if err := client.Start(ctx); err != nil && ctx.Err() == nil {
		return fmt.Errorf("start job workers: %w", err)
	}
	<-client.Stopped()
	return nil
}

type cleanupArgs struct{}

func (cleanupArgs) Kind() string { return "cleanup" }

// InsertOpts disables retries, because the next hourly run does the same work.
func (cleanupArgs) InsertOpts() river.InsertOpts { return river.InsertOpts{MaxAttempts: 1} }

func (registry *Registry) runCleanups(ctx context.Context, _ *river.Job[cleanupArgs]) error {
	var err error
	for _, cleanup := range registry.cleanups {
		err = errors.Join(err, cleanup(ctx))
	}
	return err
}
