package podcast

import (
	"context"
	"fmt"
	"maps"
	"slices"
	"strings"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"kilocycle.app/server/internal/feed"
)

// storeDownload writes a parsed feed. The validators are saved in the same transaction as the episodes,
// so that a failed write cannot be followed by a 304.
func (service *Service) storeDownload(ctx context.Context, showID string, result download) error {
	err := service.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// The row lock serializes the writers of one show.
		var storedShow Show
		if err := tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).Take(&storedShow, "id = ?", showID).Error; err != nil {
			return fmt.Errorf("lock show: %w", err)
		}
		episodeCount, err := storeEpisodes(tx, showID, result.feed.Items)
		if err != nil {
			return err
		}
		show := mergeShow(storedShow, result.feed, episodeCount)
		if show != storedShow {
			if err := updateShow(tx, show); err != nil {
				return fmt.Errorf("update show: %w", err)
			}
		}
		return service.recordSuccess(tx, showID, result)
	})
	if err != nil {
		return fmt.Errorf("store feed item_count=%d: %w", len(result.feed.Items), err)
	}
	return nil
}

// mergeShow returns show with the values that come from its feed.
func mergeShow(show Show, parsedFeed feed.Feed, episodeCount int) Show {
	show.Title = parsedFeed.Title
	show.Publisher = parsedFeed.Publisher
	show.Category = parsedFeed.Category
	show.Description = parsedFeed.Description
	show.ArtworkURL = parsedFeed.ArtworkURL
	show.WebsiteURL = parsedFeed.WebsiteURL
	show.EpisodeCount = episodeCount
	return show
}

func updateShow(tx *gorm.DB, show Show) error {
	return tx.Table("shows").Where("id = ?", show.ID).Updates(map[string]any{
		"title":         show.Title,
		"publisher":     show.Publisher,
		"category":      show.Category,
		"description":   show.Description,
		"artwork_url":   show.ArtworkURL,
		"website_url":   show.WebsiteURL,
		"episode_count": show.EpisodeCount,
		"search_title":  strings.Join(splitSearchWords(show.Title), " "),
		"search_words":  formatSearchVector(show.Title + " " + show.Publisher),
	}).Error
}

// storeEpisodes writes only the rows that differ, and returns the number of episodes in the feed.
func storeEpisodes(tx *gorm.DB, showID string, items []feed.Item) (int, error) {
	var storedEpisodes []storedEpisode
	if err := tx.Model(&episodeRow{}).Where("show_id = ?", showID).Order("published_at, id").Find(&storedEpisodes).Error; err != nil {
		return 0, fmt.Errorf("read stored episodes: %w", err)
	}
	rows := buildEpisodeRows(showID, items, storedEpisodes, time.Now())
	changedRows, removedIDs := compareEpisodes(rows, storedEpisodes)

	if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).CreateInBatches(changedRows, batchRowCount).Error; err != nil {
		return 0, fmt.Errorf("write episodes row_count=%d: %w", len(changedRows), err)
	}
	// An episode that has left the feed stays, so that downloads, positions and links still resolve.
	for ids := range slices.Chunk(removedIDs, batchRowCount) {
		if err := tx.Model(&episodeRow{}).Where("id IN ?", ids).Update("is_in_feed", false).Error; err != nil {
			return 0, fmt.Errorf("unlist episodes row_count=%d: %w", len(ids), err)
		}
	}
	return len(rows), nil
}

func compareEpisodes(rows []episodeRow, storedEpisodes []storedEpisode) (changedRows []episodeRow, removedIDs []string) {
	contentHashByID := make(map[string]string, len(storedEpisodes))
	for _, episode := range storedEpisodes {
		if episode.IsInFeed {
			contentHashByID[episode.ID] = episode.ContentHash
		}
	}
	for _, row := range rows {
		if contentHashByID[row.ID] != row.ContentHash {
			changedRows = append(changedRows, row)
		}
		delete(contentHashByID, row.ID)
	}
	return changedRows, slices.Sorted(maps.Keys(contentHashByID))
}
