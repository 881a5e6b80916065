package main

import (
	"context"
	"errors"

	"gorm.io/gorm"

	"kilocycle.app/server/internal/config"
	"kilocycle.app/server/internal/database"
)

// openDatabase connects to DATABASE_URL and refuses an outdated schema.
// The caller closes the pool with database.Close.
func openDatabase(ctx context.Context) (*gorm.DB, error) {
	db, err := connectToDatabase(ctx)
	if err != nil {
		return nil, err
	}
	if err := database.CheckSchema(ctx, db); err != nil {
		return nil, errors.Join(err, database.Close(db))
	}
	return db, nil
}

func connectToDatabase(ctx context.Context) (*gorm.DB, error) {
	settings, err := config.Parse[database.Config]()
	if err != nil {
		return nil, err
	}
	return database.Open(ctx, settings)
}
