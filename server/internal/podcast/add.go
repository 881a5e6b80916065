package podcast

import (
	"context"
	"errors"
	"fmt"
	"time"

	"kilocycle.app/server/internal/feed"
	"kilocycle.app/server/internal/ratelimit"
)

// maxConcurrentAddCount bounds the memory that the feeds of concurrent AddShow calls take on one replica.
const maxConcurrentAddCount = 32

// addRule has room for the largest OPML import, 2,000 feeds, and for retries of its failures.
var addRule = ratelimit.Rule{Name: "unknown_feeds_per_ip", Limit: 3000, Window: time.Hour}

// AddShow returns the show of the feed at address. An unknown feed is fetched now and becomes an unlisted show.
// It fails with feed.ErrInvalidURL, a *FeedError or a *ratelimit.ExceededError.
func (service *Service) AddShow(ctx context.Context, address, clientIP string) (Show, error) {
	feedURL, err := feed.NormalizeURL(address)
	if err != nil {
		return Show{}, err
	}
	knownIDs, err := findShowIDs(service.db.WithContext(ctx), []string{feedURL})
	if err != nil {
		return Show{}, err
	}
	// A directory entry is known before its feed has been read. It is then fetched like an unknown feed.
	if show, err := service.GetShow(ctx, knownIDs[0]); !errors.Is(err, ErrNotFound) {
		return show, err
	}

	if err := service.limiter.Consume(ctx, addRule, clientIP); err != nil {
		return Show{}, err
	}
	return service.fetchNewShow(ctx, feedURL)
}

func (service *Service) fetchNewShow(ctx context.Context, feedURL string) (Show, error) {
	if err := service.addSlots.Acquire(ctx, 1); err != nil {
		return Show{}, fmt.Errorf("wait for one of maxConcurrentAddCount=%d slots: %w", maxConcurrentAddCount, err)
	}
	defer service.addSlots.Release(1)

	result, err := service.downloader.downloadFeed(ctx, feedURL, feedState{})
	if err != nil {
		return Show{}, err
	}
	showID, err := service.registerFeed(ctx, result)
	if err != nil {
		return Show{}, err
	}
	// Only its own refresh changes an existing show: this download may come from a URL that the show has left.
	if show, err := service.GetShow(ctx, showID); !errors.Is(err, ErrNotFound) {
		return show, err
	}
	if err := service.storeDownload(ctx, showID, result); err != nil {
		return Show{}, err
	}
	return service.GetShow(ctx, showID)
}
