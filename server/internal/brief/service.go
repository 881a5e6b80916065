// Package brief stores the editions of the Daily Brief and their audio. Package newsroom writes them.
package brief

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

const retentionDayCount = 30

// Errors that the service wraps.
var (
	ErrNotFound      = errors.New("no such edition or story audio")
	ErrEditionExists = errors.New("the date already has an edition")
)

// Service is safe for concurrent use, also across replicas.
type Service struct {
	db    *gorm.DB
	cache editionCache
}

// NewService returns a service on db.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db}
}

// GetEdition returns the edition of the UTC day that contains date. Callers share the result and must not modify it.
func (service *Service) GetEdition(ctx context.Context, date time.Time) (Edition, error) {
	if edition, isCached := service.cache.get(date); isCached {
		return edition, nil
	}

	var edition Edition
	err := service.queryEditions(ctx).Take(&edition, "date = ?", formatDate(date)).Error
	if err != nil {
		return Edition{}, fmt.Errorf("get edition date=%s: %w", formatDate(date), translateNotFound(err))
	}
	service.cache.add(edition)
	return edition, nil
}

// ListEditions returns every stored edition with its stories, newest first.
func (service *Service) ListEditions(ctx context.Context) ([]Edition, error) {
	var editions []Edition
	if err := service.queryEditions(ctx).Order("date DESC").Find(&editions).Error; err != nil {
		return nil, fmt.Errorf("list editions: %w", err)
	}
	return editions, nil
}

// ListEditionDates returns the date of every stored edition, newest first.
func (service *Service) ListEditionDates(ctx context.Context) ([]time.Time, error) {
	var dates []time.Time
	if err := service.db.WithContext(ctx).Model(&Edition{}).Order("date DESC").Pluck("date", &dates).Error; err != nil {
		return nil, fmt.Errorf("list edition dates: %w", err)
	}
	return dates, nil
}

// GetStoryAudio returns the MP3 file of a story.
func (service *Service) GetStoryAudio(ctx context.Context, storyID string) ([]byte, error) {
	var story Story
	err := service.db.WithContext(ctx).Select("audio").Take(&story, "id = ? AND has_audio", storyID).Error
	if err != nil {
		return nil, fmt.Errorf("get audio story_id=%q: %w", storyID, translateNotFound(err))
	}
	return story.Audio, nil
}

// Publish stores stories as the edition of the UTC day of generatedAt, and assigns their ids and order.
// It stores nothing and returns ErrEditionExists when that day has an edition.
func (service *Service) Publish(ctx context.Context, generatedAt time.Time, stories []Story) error {
	edition := Edition{Date: GetEditionDate(generatedAt), GeneratedAt: generatedAt}
	rows := make([]Story, len(stories))
	for index, story := range stories {
		story.EditionDate = edition.Date
		story.Order = index + 1
		story.ID = fmt.Sprintf("%s-%d", formatDate(edition.Date), story.Order)
		if story.Reports == nil {
			story.Reports = []Report{}
		}
		rows[index] = story
	}

	err := service.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		result := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&edition)
		if result.Error != nil {
			return result.Error
		}
		if result.RowsAffected == 0 {
			return ErrEditionExists
		}
		return tx.Create(&rows).Error
	})
	if err != nil {
		return fmt.Errorf("publish edition date=%s: %w", formatDate(edition.Date), err)
	}
	return nil
}

// DeleteExpired removes the editions that are more than retentionDayCount days old, with their audio.
func (service *Service) DeleteExpired(ctx context.Context) error {
	oldestDate := time.Now().UTC().AddDate(0, 0, -retentionDayCount)
	if err := service.db.WithContext(ctx).Delete(&Edition{}, "date < ?", formatDate(oldestDate)).Error; err != nil {
		return fmt.Errorf("delete editions before date=%s: %w", formatDate(oldestDate), err)
	}
	return nil
}

func (service *Service) queryEditions(ctx context.Context) *gorm.DB {
	return service.db.WithContext(ctx).Preload("Stories", func(db *gorm.DB) *gorm.DB {
		return db.Omit("audio").Order("story_order")
	})
}

func translateNotFound(err error) error {
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return ErrNotFound
	}
	return err
}
