package jobs_test

import (
	"context"
	"errors"
	"log/slog"
	"testing"

	"github.com/riverqueue/river"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"kilocycle.app/server/internal/database/databasetest"
	"kilocycle.app/server/internal/expect"
	"kilocycle.app/server/internal/jobs"
)

type echoArgs struct{ Text string }

func (echoArgs) Kind() string { return "echo" }

func newQueue(t *testing.T, db *gorm.DB) *jobs.Queue {
	t.Helper()
	queue, err := jobs.NewQueue(db)
	if err != nil {
		t.Fatal(err)
	}
	return queue
}

func TestRunWorksAnInsertedJob(t *testing.T) {
	t.Parallel()
	db := databasetest.Open(t)
	ctx, stop := context.WithCancel(t.Context())
	var actual string
	registry := jobs.NewRegistry()
	jobs.AddWorker(registry, river.WorkFunc(func(_ context.Context, job *river.Job[echoArgs]) error {
		actual = job.Args.Text
		stop()
		return nil
	}))
	if err := newQueue(t, db).Insert(ctx, echoArgs{Text: "hello"}); err != nil {
		t.Fatal(err)
	}

	err := registry.Run(ctx, db, slog.New(slog.DiscardHandler))

	if err != nil || actual != "hello" {
		t.Errorf("worker received %q with error %v, expected hello", actual, err)
	}
}

func TestCleanupRunsAfterAnEarlierOneFails(t *testing.T) {
	t.Parallel()
	ctx, stop := context.WithCancel(t.Context())
	hasRun := false
	registry := jobs.NewRegistry()
	registry.AddCleanup(func(context.Context) error { return errors.New("cleanup failed") })
	registry.AddCleanup(func(context.Context) error {
		hasRun = true
		stop()
		return nil
	})

	err := registry.Run(ctx, databasetest.Open(t), slog.New(slog.DiscardHandler))

	if err != nil || !hasRun {
		t.Errorf("hasRun = %t with error %v, expected the second cleanup to run", hasRun, err)
	}
}

func TestJobOfACrashedReplicaIsReleasedWithinMinutes(t *testing.T) {
	t.Parallel()
	db := databasetest.Open(t)
	registry := jobs.NewRegistry()
	jobs.AddWorker(registry, river.WorkFunc(func(context.Context, *river.Job[echoArgs]) error { return nil }))
	expect.NoError(t, newQueue(t, db).Insert(t.Context(), echoArgs{}))
	databasetest.Exec(t, db, "UPDATE river_job SET state = 'running', attempt = 1, attempted_at = now() - interval '6 minutes'")
	ctx, stop := context.WithCancel(t.Context())
	var group errgroup.Group

	group.Go(func() error { return registry.Run(ctx, db, slog.New(slog.DiscardHandler)) })

	expect.WaitUntil(t, "the job is released", func() bool {
		var releasedCount int64
		expect.NoError(t, db.Table("river_job").Where("kind = 'echo' AND state <> 'running'").Count(&releasedCount).Error)
		return releasedCount == 1
	})
	stop()
	expect.NoError(t, group.Wait())
}

func TestInsertTxRollsBackWithItsTransaction(t *testing.T) {
	t.Parallel()
	db := databasetest.Open(t)
	tx := db.Begin()
	if err := newQueue(t, db).InsertTx(t.Context(), tx, echoArgs{}); err != nil {
		t.Fatal(err)
	}

	tx.Rollback()

	if jobCount := databasetest.CountRows(t, db, "river_job"); jobCount != 0 {
		t.Errorf("jobCount = %d, expected 0", jobCount)
	}
}
