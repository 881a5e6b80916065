package main

import (
	"context"
	"fmt"
	"io"
	"log/slog"
	"os"
	"time"

	"github.com/spf13/cobra"
	"gorm.io/gorm"

	"kilocycle.app/server/internal/brief"
	"kilocycle.app/server/internal/config"
	"kilocycle.app/server/internal/database"
	"kilocycle.app/server/internal/httpclient"
	"kilocycle.app/server/internal/newsroom"
)

func newBriefCommand() *cobra.Command {
	command := &cobra.Command{Use: "brief", Short: "Manage the Daily Brief"}
	command.AddCommand(&cobra.Command{
		Use:   "generate",
		Short: "Publish today's edition now, unless it exists",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			return generateBrief(command.Context(), command.OutOrStdout())
		},
	})
	return command
}

func generateBrief(ctx context.Context, output io.Writer) error {
	settings, err := config.Parse[newsroom.Config]()
	if err != nil {
		return err
	}
	fetchSettings, err := config.Parse[httpclient.Config]()
	if err != nil {
		return err
	}
	db, err := openDatabase(ctx)
	if err != nil {
		return err
	}
	defer database.Close(db)

	service, err := newNewsroom(settings, db, httpclient.New(fetchSettings), slog.Default())
	if err != nil {
		return err
	}
	edition, isNew, err := service.EnsureEdition(ctx, time.Now())
	if err != nil {
		return err
	}
	printEdition(output, edition, isNew)
	return nil
}

// newNewsroom applies the default sources. The settings parser cannot, because it does not tell an unset
// variable from an empty one, which turns the newsroom off.
func newNewsroom(settings newsroom.Config, db *gorm.DB, client *httpclient.Client, logger *slog.Logger) (*newsroom.Service, error) {
	if _, isSet := os.LookupEnv("NEWSROOM_FEED_URLS"); !isSet {
		settings.FeedURLs = newsroom.DefaultFeedURLs
	}
	return newsroom.NewService(settings, db, client, logger)
}

func printEdition(output io.Writer, edition brief.Edition, isNew bool) {
	outcome := "was already published"
	if isNew {
		outcome = "is published"
	}
	fmt.Fprintf(output, "The edition of %s %s.\n", edition.Date.Format(time.DateOnly), outcome)
	for _, story := range edition.Stories {
		length := "no audio"
		if story.HasAudio {
			length = fmt.Sprintf("%d s", story.DurationSec)
		}
		fmt.Fprintf(output, "%d. %s (%s, %s)\n", story.Order, story.Headline, story.SourceName, length)
	}
}
