package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/spf13/cobra"
	"golang.org/x/sync/errgroup"

	"kilocycle.app/server/internal/config"
	"kilocycle.app/server/internal/database"
)

const httpDrainTimeout = 15 * time.Second

func newServeCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "serve",
		Short: "Serve HTTP requests and run background jobs until SIGINT or SIGTERM",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			settings, err := config.Parse[config.Config]()
			if err != nil {
				return err
			}
			logger := slog.New(slog.NewJSONHandler(command.ErrOrStderr(), &slog.HandlerOptions{Level: settings.LogLevel}))
			slog.SetDefault(logger)
			return runServer(command.Context(), settings, logger)
		},
	}
}

func runServer(ctx context.Context, settings config.Config, logger *slog.Logger) error {
	db, err := openDatabase(ctx)
	if err != nil {
		return err
	}
	defer database.Close(db)

	app, registry, err := buildServices(ctx, settings, db, logger)
	if err != nil {
		return err
	}
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", settings.ListenAddress)
	if err != nil {
		return fmt.Errorf("listen on LISTEN_ADDRESS=%s: %w", settings.ListenAddress, err)
	}
	logger.InfoContext(ctx, "listening", "address", listener.Addr().String())

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return registry.Run(ctx, db, logger) })
	group.Go(func() error { return app.Listener(listener, fiber.ListenConfig{DisableStartupMessage: true}) })
	group.Go(func() error {
		<-ctx.Done()
		// Shutdown does not know the listener yet if the signal arrives during startup.
		defer listener.Close()
		return app.ShutdownWithTimeout(httpDrainTimeout)
	})
	return group.Wait()
}
