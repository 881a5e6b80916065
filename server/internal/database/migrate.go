package database

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"log/slog"

	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	"github.com/riverqueue/river/riverdriver/riverdatabasesql"
	"github.com/riverqueue/river/rivermigrate"
	"gorm.io/gorm"

	"kilocycle.app/server/migrations"
)

// ErrSchemaOutdated reports migrations that have not been applied.
var ErrSchemaOutdated = errors.New(`the database schema is outdated: run "kilocycle migrate"`)

// Migrate applies River's pending migrations and ours, and returns how many it applied.
// An advisory lock serializes concurrent calls.
func Migrate(ctx context.Context, db *gorm.DB) (appliedCount int, err error) {
	migrator, err := newMigrator(db)
	if err != nil {
		return 0, err
	}

	// The lock covers both migration sets, because River's migrator takes none.
	locker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(1, 600))
	if err != nil {
		return 0, fmt.Errorf("create migration lock: %w", err)
	}
	lockConnection, err := migrator.pool.Conn(ctx)
	if err != nil {
		return 0, fmt.Errorf("open migration lock connection: %w", err)
	}
	defer lockConnection.Close()
	if err := locker.SessionLock(ctx, lockConnection); err != nil {
		return 0, fmt.Errorf("acquire migration lock: %w", err)
	}
	defer func() {
		err = errors.Join(err, locker.SessionUnlock(context.WithoutCancel(ctx), lockConnection))
	}()

	riverResult, err := migrator.river.Migrate(ctx, rivermigrate.DirectionUp, nil)
	if err != nil {
		return 0, fmt.Errorf("apply River migrations: %w", err)
	}
	gooseResults, err := migrator.goose.Up(ctx)
	if err != nil {
		return 0, fmt.Errorf("apply migrations: %w", err)
	}
	return len(riverResult.Versions) + len(gooseResults), nil
}

// CheckSchema returns ErrSchemaOutdated when a migration is pending. It accepts a schema that is
// newer than this binary, so that old replicas can restart during a rolling deployment.
func CheckSchema(ctx context.Context, db *gorm.DB) error {
	migrator, err := newMigrator(db)
	if err != nil {
		return err
	}
	riverResult, err := migrator.river.Validate(ctx, nil)
	if err != nil {
		return fmt.Errorf("read River migration state: %w", err)
	}
	if !riverResult.OK {
		return ErrSchemaOutdated
	}
	hasPending, err := migrator.goose.HasPending(ctx)
	if err != nil {
		return fmt.Errorf("read migration state: %w", err)
	}
	if hasPending {
		return ErrSchemaOutdated
	}
	return nil
}

type migrator struct {
	pool  *sql.DB
	river *rivermigrate.Migrator[*sql.Tx]
	goose *goose.Provider
}

func newMigrator(db *gorm.DB) (*migrator, error) {
	pool, err := db.DB()
	if err != nil {
		return nil, fmt.Errorf("get connection pool: %w", err)
	}
	riverMigrator, err := rivermigrate.New(riverdatabasesql.New(pool), &rivermigrate.Config{
		Logger: slog.New(slog.DiscardHandler),
	})
	if err != nil {
		return nil, fmt.Errorf("load River migrations: %w", err)
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files)
	if err != nil {
		return nil, fmt.Errorf("load migrations: %w", err)
	}
	return &migrator{pool: pool, river: riverMigrator, goose: provider}, nil
}
