package main

import (
	"context"
	"encoding/json"
	"fmt"
	"io"
	"os"
	"strings"

	"github.com/spf13/cobra"

	"kilocycle.app/server/internal/config"
	"kilocycle.app/server/internal/feed"
	"kilocycle.app/server/internal/httpapi"
	"kilocycle.app/server/internal/httpclient"
	"kilocycle.app/server/internal/podcast"
)

func newFeedCommand() *cobra.Command {
	command := &cobra.Command{Use: "feed", Short: "Examine podcast feeds"}
	command.AddCommand(&cobra.Command{
		Use:   "inspect <file or URL>",
		Short: "Print a feed's show and episodes as the API would return them; needs no database",
		Args:  cobra.ExactArgs(1),
		RunE: func(command *cobra.Command, args []string) error {
			result, err := inspectFeed(command.Context(), args[0])
			if err != nil {
				return fmt.Errorf("inspect feed: %w", err)
			}
			if len(result.Episodes) == 0 {
				command.PrintErrln("No item has an audio enclosure, so the server would refuse this feed.")
			}
			encoder := json.NewEncoder(command.OutOrStdout())
			encoder.SetEscapeHTML(false)
			encoder.SetIndent("", "  ")
			return encoder.Encode(httpapi.ConvertShowWithEpisodes(result))
		},
	})
	return command
}

func inspectFeed(ctx context.Context, source string) (podcast.ShowWithEpisodes, error) {
	if strings.Contains(source, "://") {
		settings, err := config.Parse[httpclient.Config]()
		if err != nil {
			return podcast.ShowWithEpisodes{}, err
		}
		return podcast.InspectURL(ctx, httpclient.New(settings), source)
	}

	body, err := readFilePrefix(source, feed.MaxBytes+1)
	if err != nil {
		return podcast.ShowWithEpisodes{}, err
	}
	return podcast.InspectDocument(body)
}

// readFilePrefix reads at most maxBytes, so that a parser can refuse a huge file without all of it being loaded.
func readFilePrefix(path string, maxBytes int64) ([]byte, error) {
	file, err := os.Open(path) //nolint:gosec // The operator names the file.
	if err != nil {
		return nil, err
	}
	defer file.Close()
	return io.ReadAll(io.LimitReader(file, maxBytes))
}
