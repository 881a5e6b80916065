package jobs_test

import (
	"context"
	"errors"
	"log/slog"
	"testing"

	"github.com/riverqueue/river"
	"gorm.io/gorm"

	"kilocycle.app/server/internal/database/databasetest"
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
