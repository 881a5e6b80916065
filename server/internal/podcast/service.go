// Package podcast keeps a copy of publishers' feeds in PostgreSQL, and answers queries from that copy.
//
// Errors name no show or episode id, because they are logged and the id of an unlisted show leads to its private URL.
package podcast

import (
	"errors"
	"log/slog"

	"golang.org/x/sync/semaphore"
	"gorm.io/gorm"

	"kilocycle.app/server/internal/httpclient"
	"kilocycle.app/server/internal/jobs"
	"kilocycle.app/server/internal/ratelimit"
)

// PostgreSQL accepts 65,535 parameters in a statement.
const batchRowCount = 500

// ErrNotFound reports an id that names no show or episode.
var ErrNotFound = errors.New("no show or episode has this id")

// Service is safe for concurrent use, also across replicas.
type Service struct {
	config     Config
	db         *gorm.DB
	client     *httpclient.Client
	downloader downloader
	queue      *jobs.Queue
	limiter    *ratelimit.Limiter
	logger     *slog.Logger
	addSlots   *semaphore.Weighted
}

// NewService returns a service whose jobs run once RegisterJobs has been called on some replica.
func NewService(config Config, db *gorm.DB, client *httpclient.Client, logger *slog.Logger) (*Service, error) {
	queue, err := jobs.NewQueue(db)
	if err != nil {
		return nil, err
	}
	return &Service{
		config:     config,
		db:         db,
		client:     client,
		downloader: newDownloader(client),
		queue:      queue,
		limiter:    ratelimit.New(db),
		logger:     logger,
		addSlots:   semaphore.NewWeighted(maxConcurrentAddCount),
	}, nil
}

// translateNotFound replaces GORM's error for a missing row with ErrNotFound.
func translateNotFound(err error) error {
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return ErrNotFound
	}
	return err
}
