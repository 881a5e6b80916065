// Package jobs runs background jobs with River, which distributes them across replicas.
package jobs

import (
	"context"
	"database/sql"
	"fmt"

	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverdatabasesql"
	"gorm.io/gorm"
)

// Queue inserts jobs. It runs none, so commands and services can use it without calling Run.
// A job's queue, uniqueness and attempt limit come from the InsertOpts method of its arguments.
type Queue struct {
	client *river.Client[*sql.Tx]
}

// NewQueue returns a queue that shares the connection pool of db.
func NewQueue(db *gorm.DB) (*Queue, error) {
	client, err := newClient(db, &river.Config{})
	if err != nil {
		return nil, err
	}
	return &Queue{client: client}, nil
}

// Insert enqueues one job.
func (queue *Queue) Insert(ctx context.Context, args river.JobArgs) error {
	if _, err := queue.client.Insert(ctx, args, nil); err != nil {
		return fmt.Errorf("insert job kind=%s: %w", args.Kind(), err)
	}
	return nil
}

// InsertMany enqueues jobs in one statement.
func (queue *Queue) InsertMany(ctx context.Context, argsList []river.JobArgs) error {
	if len(argsList) == 0 {
		return nil
	}
	params := make([]river.InsertManyParams, len(argsList))
	for index, args := range argsList {
		params[index].Args = args
	}
	if _, err := queue.client.InsertMany(ctx, params); err != nil {
		return fmt.Errorf("insert jobs count=%d: %w", len(argsList), err)
	}
	return nil
}

// InsertTx enqueues a job that becomes visible when the GORM transaction tx commits.
func (queue *Queue) InsertTx(ctx context.Context, tx *gorm.DB, args river.JobArgs) error {
	sqlTx, isTransaction := tx.Statement.ConnPool.(*sql.Tx)
	if !isTransaction {
		return fmt.Errorf("insert job kind=%s: tx is not a transaction", args.Kind())
	}
	if _, err := queue.client.InsertTx(ctx, sqlTx, args, nil); err != nil {
		return fmt.Errorf("insert job kind=%s: %w", args.Kind(), err)
	}
	return nil
}

func newClient(db *gorm.DB, config *river.Config) (*river.Client[*sql.Tx], error) {
	pool, err := db.DB()
	if err != nil {
		return nil, fmt.Errorf("get connection pool: %w", err)
	}
	client, err := river.NewClient(riverdatabasesql.New(pool), config)
	if err != nil {
		return nil, fmt.Errorf("create River client: %w", err)
	}
	return client, nil
}
