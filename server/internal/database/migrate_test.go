package database_test

import (
	"errors"
	"testing"

	"golang.org/x/sync/errgroup"

	"kilocycle.app/server/internal/database"
	"kilocycle.app/server/internal/database/databasetest"
)

func TestCheckSchemaRefusesAnEmptyDatabase(t *testing.T) {
	t.Parallel()
	db := databasetest.Connect(t, databasetest.CreateEmpty(t))

	if err := database.CheckSchema(t.Context(), db); !errors.Is(err, database.ErrSchemaOutdated) {
		t.Errorf("error = %v, expected ErrSchemaOutdated", err)
	}
}

func TestCheckSchemaRefusesAMissingMigration(t *testing.T) {
	t.Parallel()
	db := databasetest.Open(t)
	databasetest.Exec(t, db, "DELETE FROM goose_db_version WHERE version_id = (SELECT max(version_id) FROM goose_db_version)")

	if err := database.CheckSchema(t.Context(), db); !errors.Is(err, database.ErrSchemaOutdated) {
		t.Errorf("error = %v, expected ErrSchemaOutdated", err)
	}
}

func TestCheckSchemaAcceptsTheSchemaOfANewerRelease(t *testing.T) {
	t.Parallel()
	db := databasetest.Open(t)
	databasetest.Exec(t, db, "INSERT INTO goose_db_version (version_id, is_applied) VALUES (99999, true)")

	if err := database.CheckSchema(t.Context(), db); err != nil {
		t.Error(err)
	}
}

func TestMigrateSerializesConcurrentReplicas(t *testing.T) {
	t.Parallel()
	databaseURL := databasetest.CreateEmpty(t)

	var group errgroup.Group
	for range 2 {
		db := databasetest.Connect(t, databaseURL)
		group.Go(func() error {
			_, err := database.Migrate(t.Context(), db)
			return errors.Join(err, database.CheckSchema(t.Context(), db))
		})
	}

	if err := group.Wait(); err != nil {
		t.Error(err)
	}
}
