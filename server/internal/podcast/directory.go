package podcast

import (
	"context"
	"encoding/json"
	"fmt"

	"gorm.io/gorm"
)

const (
	// One parameter carries every entry, so that a directory of any size takes one statement.
	directoryRowsTable = `jsonb_to_recordset(?) AS entries (id text, region text, rank bigint)`

	removeFileEntriesStatement = `
		UPDATE shows SET region = '', directory_source = NULL, directory_rank = NULL
		WHERE directory_source = 'file' AND NOT EXISTS (SELECT FROM ` + directoryRowsTable + ` WHERE entries.id = shows.id)`

	addFileEntriesStatement = `
		UPDATE shows SET region = entries.region, directory_source = 'file', directory_rank = entries.rank
		FROM ` + directoryRowsTable + `
		WHERE shows.id = entries.id AND directory_source IS DISTINCT FROM 'import'
			AND (shows.region, directory_rank) IS DISTINCT FROM (entries.region, entries.rank)`

	importEntriesStatement = `
		UPDATE shows SET region = ranked.region, directory_source = 'import', directory_rank = ranked.rank
		FROM (SELECT id, region, nextval('imported_show_ranks') AS rank FROM ` + directoryRowsTable + `) AS ranked
		WHERE shows.id = ranked.id AND directory_rank IS NULL`
)

type directoryRow struct {
	ID     string `json:"id"`
	Region string `json:"region"`
	Rank   int    `json:"rank"`
}

// SyncDirectoryFile makes entries the part of the directory that comes from the directory file.
// A show that has left the file becomes unlisted, and keeps working for its followers.
func (service *Service) SyncDirectoryFile(ctx context.Context, entries []DirectoryEntry) error {
	_, err := service.changeDirectory(ctx, entries, removeFileEntriesStatement, addFileEntriesStatement)
	return err
}

// ImportDirectory appends entries to the directory, and returns how many were not in it yet.
func (service *Service) ImportDirectory(ctx context.Context, entries []DirectoryEntry) (int, error) {
	return service.changeDirectory(ctx, entries, importEntriesStatement)
}

// changeDirectory runs statements over the shows of entries, and returns how many rows they changed.
// It enqueues the first check of the new shows.
func (service *Service) changeDirectory(ctx context.Context, entries []DirectoryEntry, statements ...string) (int, error) {
	changedCount := 0
	err := service.changeAliases(ctx, func(tx *gorm.DB) error {
		rowsJSON, err := encodeDirectoryRows(tx, entries)
		if err != nil {
			return err
		}
		for _, statement := range statements {
			result := tx.Exec(statement, rowsJSON)
			if result.Error != nil {
				return result.Error
			}
			changedCount += int(result.RowsAffected)
		}
		return nil
	})
	if err != nil {
		return 0, fmt.Errorf("change directory entry_count=%d: %w", len(entries), err)
	}
	return changedCount, service.enqueueDueFeeds(ctx)
}

// encodeDirectoryRows creates the missing shows. Of several entries for one show, the first counts.
func encodeDirectoryRows(tx *gorm.DB, entries []DirectoryEntry) (string, error) {
	feedURLs := make([]string, len(entries))
	for index, entry := range entries {
		feedURLs[index] = entry.FeedURL
	}
	showIDs, err := findOrCreateShows(tx, feedURLs)
	if err != nil {
		return "", err
	}

	rows := []directoryRow{}
	seenIDs := map[string]bool{}
	for index, showID := range showIDs {
		if !seenIDs[showID] {
			seenIDs[showID] = true
			rows = append(rows, directoryRow{ID: showID, Region: entries[index].Region, Rank: index})
		}
	}
	rowsJSON, err := json.Marshal(rows)
	return string(rowsJSON), err
}
