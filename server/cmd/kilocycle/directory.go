package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"os"

	"github.com/spf13/cobra"

	"kilocycle.app/server/internal/database"
	"kilocycle.app/server/internal/feed"
	"kilocycle.app/server/internal/httpclient"
	"kilocycle.app/server/internal/podcast"
)

const directoryFileVariable = "PODCAST_DIRECTORY_FILE"

func newDirectoryCommand() *cobra.Command {
	var region string
	importCommand := &cobra.Command{
		Use:   "import <opml>",
		Short: "Add the feeds of an OPML file to the public directory",
		Args:  cobra.ExactArgs(1),
		RunE: func(command *cobra.Command, args []string) error {
			entries, err := readOPMLEntries(args[0], region)
			if err != nil {
				return fmt.Errorf("import %s: %w", args[0], err)
			}
			addedCount, err := importDirectory(command.Context(), entries)
			if err != nil {
				return err
			}
			fmt.Fprintf(command.OutOrStdout(),
				"Feeds added: %d. Already in the directory: %d. A show is listed once the server has read its feed.\n",
				addedCount, len(entries)-addedCount)
			return nil
		},
	}
	importCommand.Flags().StringVar(&region, "region", "International", "the region to list the shows under")

	command := &cobra.Command{Use: "directory", Short: "Manage the podcast directory"}
	command.AddCommand(importCommand)
	return command
}

// readOPMLEntries reports every invalid entry, so that one pass over the file can correct them all.
func readOPMLEntries(path, region string) ([]podcast.DirectoryEntry, error) {
	body, err := readFilePrefix(path, feed.MaxOPMLBytes+1)
	if err != nil {
		return nil, err
	}
	outlines, err := feed.ParseOPML(body)
	if err != nil {
		return nil, err
	}

	var entries []podcast.DirectoryEntry
	var addressErrors []error
	for _, outline := range outlines {
		entry, err := podcast.NewDirectoryEntry(outline.Address, region)
		if errors.Is(err, feed.ErrInvalidURL) {
			addressErrors = append(addressErrors, fmt.Errorf("outline text=%q xmlUrl=%q: %w", outline.Title, outline.Address, err))
		} else if err != nil {
			return nil, err
		}
		entries = append(entries, entry)
	}
	if len(addressErrors) > 0 {
		return nil, fmt.Errorf("nothing was imported:\n%w", errors.Join(addressErrors...))
	}
	return entries, nil
}

func importDirectory(ctx context.Context, entries []podcast.DirectoryEntry) (int, error) {
	db, err := openDatabase(ctx)
	if err != nil {
		return 0, err
	}
	defer database.Close(db)

	// An import fetches nothing and schedules no later check, so it needs no settings.
	service, err := podcast.NewService(podcast.Config{}, db, httpclient.New(httpclient.Config{}), slog.Default())
	if err != nil {
		return 0, err
	}
	return service.ImportDirectory(ctx, entries)
}

// syncDirectoryFile applies the directory file at startup. The variable is read here because the settings parser
// cannot tell an unset one, which selects the built-in file, from an empty one, which selects none.
func syncDirectoryFile(ctx context.Context, service *podcast.Service) error {
	path, isSet := os.LookupEnv(directoryFileVariable)
	var content []byte
	if !isSet {
		content = []byte(podcast.StarterDirectory)
	} else if path != "" {
		var err error
		if content, err = os.ReadFile(path); err != nil { //nolint:gosec // The operator names the file.
			return fmt.Errorf("read %s: %w", directoryFileVariable, err)
		}
	}

	entries, err := podcast.ParseDirectoryFile(string(content))
	if err != nil {
		return fmt.Errorf("parse %s=%s: %w", directoryFileVariable, path, err)
	}
	return service.SyncDirectoryFile(ctx, entries)
}
