package main

import (
	"context"
	"log/slog"

	"github.com/gofiber/fiber/v3"
	"gorm.io/gorm"

	"kilocycle.app/server/internal/auth"
	"kilocycle.app/server/internal/brief"
	"kilocycle.app/server/internal/config"
	"kilocycle.app/server/internal/crash"
	"kilocycle.app/server/internal/httpapi"
	"kilocycle.app/server/internal/httpclient"
	"kilocycle.app/server/internal/jobs"
	"kilocycle.app/server/internal/podcast"
	"kilocycle.app/server/internal/ratelimit"
	"kilocycle.app/server/internal/usersync"
	"kilocycle.app/server/internal/website"
)

// buildServices constructs every feature and returns its routes and its background jobs.
func buildServices(ctx context.Context, settings config.Config, db *gorm.DB, logger *slog.Logger) (*fiber.App, *jobs.Registry, error) {
	registry := jobs.NewRegistry()
	limiter := ratelimit.New(db)
	registry.AddCleanup(limiter.DeleteExpired)

	authService, err := auth.NewService(ctx, settings.Auth, settings.PublicURL, db, logger)
	if err != nil {
		return nil, nil, err
	}
	authService.RegisterJobs(registry)

	syncService, err := usersync.NewService(db)
	if err != nil {
		return nil, nil, err
	}

	fetchClient := httpclient.New(settings.Fetch)
	podcastService, err := podcast.NewService(settings.Podcast, db, fetchClient, logger)
	if err != nil {
		return nil, nil, err
	}
	podcastService.RegisterJobs(registry)
	if err := syncDirectoryFile(ctx, podcastService); err != nil {
		return nil, nil, err
	}

	briefService := brief.NewService(db)
	registry.AddCleanup(briefService.DeleteExpired)
	newsroomService, err := newNewsroom(settings.Newsroom, db, fetchClient, logger)
	if err != nil {
		return nil, nil, err
	}
	newsroomService.RegisterJobs(registry)

	crashService := crash.NewService(db)
	registry.AddCleanup(crashService.DeleteExpired)

	app, err := httpapi.NewApp(settings.HTTP, httpapi.Services{
		DB:        db,
		Logger:    logger,
		Auth:      authService,
		Sync:      syncService,
		Podcasts:  podcastService,
		Briefs:    briefService,
		PublicURL: settings.PublicURL,
		Crashes:   crashService,
	})
	if err != nil {
		return nil, nil, err
	}
	err = website.RegisterRoutes(app, settings.Website, settings.PublicURL, website.Services{
		Logger:   logger,
		Auth:     authService,
		Sync:     syncService,
		Podcasts: podcastService,
		Briefs:   briefService,
	})
	return app, registry, err
}
