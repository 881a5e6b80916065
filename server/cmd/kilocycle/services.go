package main

import (
	"context"
	"log/slog"

	"github.com/gofiber/fiber/v3"
	"gorm.io/gorm"

	"kilocycle.app/server/internal/config"
	"kilocycle.app/server/internal/httpapi"
	"kilocycle.app/server/internal/jobs"
	"kilocycle.app/server/internal/ratelimit"
)

// buildServices constructs every feature and returns its routes and its background jobs.
func buildServices(_ context.Context, settings config.Config, db *gorm.DB, logger *slog.Logger) (*fiber.App, *jobs.Registry, error) {
	registry := jobs.NewRegistry()
	limiter := ratelimit.New(db)
	registry.AddCleanup(limiter.DeleteExpired)

	app, err := httpapi.NewApp(settings.HTTP, httpapi.Services{
		DB:     db,
		Logger: logger,
	})
	return app, registry, err
}
