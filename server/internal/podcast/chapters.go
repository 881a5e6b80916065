package podcast

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm/clause"

	"kilocycle.app/server/internal/feed"
	"kilocycle.app/server/internal/httpclient"
)

const (
	// Publishers often complete a chapter file in the hours after the episode, under the same URL.
	chapterFileMaxAge  = time.Hour
	chapterFileTimeout = 20 * time.Second
)

// findChapters returns the stored chapters of an episode, and enqueues a fetch of its chapter file when one is due.
func (service *Service) findChapters(ctx context.Context, row episodeRow) (chapters []feed.Chapter, isPending bool, err error) {
	if len(row.Chapters) > 0 || row.ChaptersURL == "" {
		return row.Chapters, false, nil
	}

	var file chapterFile
	if err := service.db.WithContext(ctx).Find(&file, "episode_id = ?", row.ID).Error; err != nil {
		return nil, false, fmt.Errorf("read chapter file: %w", err)
	}
	isDue := file.URL != row.ChaptersURL || time.Since(file.CheckedAt) > chapterFileMaxAge
	if isDue {
		if err := service.queue.Insert(ctx, chapterArgs{EpisodeID: row.ID}); err != nil {
			return nil, false, err
		}
	}
	return file.Chapters, isDue && len(file.Chapters) == 0, nil
}

// fetchChapterFile stores the chapter file of an episode. After a failure the previous chapters stay.
func (service *Service) fetchChapterFile(ctx context.Context, episodeID string) error {
	db := service.db.WithContext(ctx)
	var row episodeRow
	if err := db.Select("chapters_url").Take(&row, "id = ?", episodeID).Error; err != nil {
		return fmt.Errorf("read chapter file URL: %w", err)
	}

	updatedColumns := []string{"url", "checked_at"}
	chapters, err := downloadChapters(ctx, service.client, row.ChaptersURL)
	if err == nil {
		updatedColumns = append(updatedColumns, "chapters")
	} else {
		service.logger.InfoContext(ctx, "chapter file check failed", "code", classifyFailure(err))
	}

	err = db.Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "episode_id"}},
		DoUpdates: clause.AssignmentColumns(updatedColumns),
	}).Create(&chapterFile{EpisodeID: episodeID, URL: row.ChaptersURL, Chapters: chapters, CheckedAt: time.Now()}).Error
	if err != nil {
		return fmt.Errorf("store chapter file: %w", err)
	}
	return nil
}

func downloadChapters(ctx context.Context, client *httpclient.Client, chaptersURL string) ([]feed.Chapter, error) {
	ctx, cancel := context.WithTimeout(ctx, chapterFileTimeout)
	defer cancel()
	response, err := client.Get(ctx, httpclient.Request{URL: chaptersURL, MaxBodyBytes: feed.MaxChapterFileBytes})
	if err != nil {
		return nil, err
	}
	return feed.ParseChapterFile(response.Body)
}
