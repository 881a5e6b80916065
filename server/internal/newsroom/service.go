// Package newsroom makes the day's edition of the Daily Brief from news feeds.
package newsroom

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"slices"
	"time"

	"gorm.io/gorm"

	"kilocycle.app/server/internal/brief"
	"kilocycle.app/server/internal/httpclient"
)

const (
	minStoryCount = 5
	maxStoryCount = 8
)

// ErrTooFewStories reports that the sources did not yield enough stories for an edition.
var ErrTooFewStories = errors.New("too few stories")

// Service is safe for concurrent use, also across replicas.
type Service struct {
	config     Config
	sources    []source
	db         *gorm.DB
	briefs     *brief.Service
	feedClient *httpclient.Client
	// An endpoint is nil when it is not configured.
	textEndpoint, speechEndpoint *endpoint
	logger                       *slog.Logger
}

// NewService returns a service that publishes on schedule once RegisterJobs has been called.
func NewService(config Config, db *gorm.DB, feedClient *httpclient.Client, logger *slog.Logger) (*Service, error) {
	sources, err := parseSources(config.FeedURLs)
	if err != nil {
		return nil, err
	}
	return &Service{
		config:         config,
		sources:        sources,
		db:             db,
		briefs:         brief.NewService(db),
		feedClient:     feedClient,
		textEndpoint:   newEndpoint(config.Text, config.EndpointTimeout),
		speechEndpoint: newEndpoint(config.Speech, config.EndpointTimeout),
		logger:         logger,
	}, nil
}

// EnsureEdition returns the edition of the UTC day of now, and generates it if it is missing.
// While another process generates one, it waits for the result.
func (service *Service) EnsureEdition(ctx context.Context, now time.Time) (edition brief.Edition, isNew bool, err error) {
	// The primary key alone would keep one edition a date, but each replica would pay for the AI requests.
	// PostgreSQL releases this lock when its holder crashes, which a unique River job would not do before jobTimeout.
	err = service.db.WithContext(ctx).Transaction(func(lockTx *gorm.DB) error {
		if err := lockTx.Exec("SELECT pg_advisory_xact_lock(hashtext('newsroom'))").Error; err != nil {
			return fmt.Errorf("lock the newsroom: %w", err)
		}
		if _, err := service.briefs.GetEdition(ctx, now); !errors.Is(err, brief.ErrNotFound) {
			return err
		}
		isNew = true
		return service.generateEdition(ctx, now)
	})
	if err != nil {
		return brief.Edition{}, false, err
	}
	edition, err = service.briefs.GetEdition(ctx, now)
	return edition, isNew, err
}

func (service *Service) generateEdition(ctx context.Context, now time.Time) error {
	editions, err := service.briefs.ListEditions(ctx)
	if err != nil {
		return err
	}
	usedURLs := indexReportURLs(editions)
	articles := slices.DeleteFunc(service.collectArticles(ctx, now), func(article article) bool { return usedURLs[article.URL] })

	selections := selectStories(groupArticles(articles, listYesterdayReports(editions, now)), maxStoryCount)
	if len(selections) < minStoryCount {
		return fmt.Errorf("%w: story_count=%d is below minStoryCount=%d, from source_count=%d with new_article_count=%d",
			ErrTooFewStories, len(selections), minStoryCount, len(service.sources), len(articles))
	}
	// Once ctx is canceled the stories lack scripts and audio, and Publish fails for the same reason.
	return service.briefs.Publish(ctx, now, service.produceStories(ctx, selections))
}

func indexReportURLs(editions []brief.Edition) map[string]bool {
	urls := map[string]bool{}
	for _, edition := range editions {
		for _, story := range edition.Stories {
			for _, report := range story.Reports {
				urls[report.URL] = true
			}
		}
	}
	return urls
}

func listYesterdayReports(editions []brief.Edition, now time.Time) []brief.Report {
	yesterday := brief.GetEditionDate(now).AddDate(0, 0, -1)
	var reports []brief.Report
	for _, edition := range editions {
		if edition.Date.Equal(yesterday) {
			for _, story := range edition.Stories {
				reports = append(reports, story.Reports...)
			}
		}
	}
	return reports
}
