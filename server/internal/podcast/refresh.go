package podcast

import (
	"context"
	"errors"
	"fmt"
	"math/rand/v2"
	"strings"
	"time"

	"gorm.io/gorm"

	"kilocycle.app/server/internal/httpclient"
)

const (
	maxCheckDelay = 24 * time.Hour
	// maxCacheDelay caps a publisher's max-age, which is often a CDN default of a day or a year.
	maxCacheDelay   = 6 * time.Hour
	firstRetryDelay = 5 * time.Minute
	// Some servers answer 304 for a changed feed, so a feed not parsed for this long is fetched unconditionally.
	unconditionalFetchInterval = 24 * time.Hour
	// Jitter spreads the checks of feeds that were added together.
	maxJitterRatio = 0.1
)

// RefreshShow checks the feed of a show and schedules the next check.
// A failure on the publisher's side is recorded and not returned; the stored episodes stay as they are.
func (service *Service) RefreshShow(ctx context.Context, showID string) error {
	db := service.db.WithContext(ctx)
	var show Show
	var state feedState
	if err := errors.Join(db.Take(&show, "id = ?", showID).Error, db.Take(&state, "show_id = ?", showID).Error); err != nil {
		return fmt.Errorf("read feed state: %w", err)
	}

	conditionalState := state
	if state.LastParsedAt == nil || time.Since(*state.LastParsedAt) > unconditionalFetchInterval {
		conditionalState = feedState{}
	}
	result, err := service.downloader.downloadFeed(ctx, show.FeedURL, conditionalState)
	if feedError, isFeedError := errors.AsType[*FeedError](err); isFeedError {
		return service.recordFailure(ctx, show, state.FailureCount+1, feedError)
	}

	if result.isUnchanged {
		return service.recordSuccess(db, showID, result)
	}
	if err := service.applyDownload(ctx, show, result); err != nil {
		// The feed would stay due and be downloaded every minute. ctx has expired when the cause is a timeout.
		return errors.Join(err, service.scheduleRetry(context.WithoutCancel(ctx), showID, state.FailureCount+1, storageFailed, 0))
	}
	return nil
}

func (service *Service) applyDownload(ctx context.Context, show Show, result download) error {
	if result.getFeedURL() != show.FeedURL {
		if err := service.moveShow(ctx, show.ID, result); err != nil {
			return err
		}
	}
	return service.storeDownload(ctx, show.ID, result)
}

func (service *Service) recordSuccess(db *gorm.DB, showID string, result download) error {
	columns := map[string]any{
		"failure_count":     0,
		"last_failure_code": "",
		// A header value can hold bytes that a text column refuses.
		"etag":          strings.ToValidUTF8(result.validators.ETag, ""),
		"last_modified": strings.ToValidUTF8(result.validators.LastModified, ""),
	}
	if !result.isUnchanged {
		columns["body_hash"] = result.bodyHash
		columns["last_parsed_at"] = time.Now()
	}
	return scheduleCheck(db, showID, calculateCheckDelay(service.config.RefreshInterval, result.maxAge), columns)
}

func (service *Service) recordFailure(ctx context.Context, show Show, failureCount int, feedError *FeedError) error {
	if err := ctx.Err(); err != nil {
		return fmt.Errorf("refresh show: %w", err)
	}
	logger := service.logger.With("code", feedError.Code, "failure_count", failureCount)
	// Only a directory entry has a region. The id and the cause of any other show can give its private URL away.
	if show.Region != "" {
		logger = logger.With("show_id", show.ID, "error", feedError.Cause)
	}
	logger.WarnContext(ctx, "feed check failed")

	var retryAfter time.Duration
	if statusError, isStatusError := errors.AsType[*httpclient.StatusError](feedError); isStatusError {
		retryAfter = statusError.RetryAfter
	}
	return service.scheduleRetry(ctx, show.ID, failureCount, feedError.Code, retryAfter)
}

func (service *Service) scheduleRetry(ctx context.Context, showID string, failureCount int, code FailureCode, retryAfter time.Duration) error {
	delay := calculateRetryDelay(service.config.RefreshInterval, failureCount, retryAfter)
	columns := map[string]any{"failure_count": failureCount, "last_failure_code": code}
	return scheduleCheck(service.db.WithContext(ctx), showID, delay, columns)
}

// scheduleCheck sets next_check_at, and the other columns of the feeds row.
func scheduleCheck(db *gorm.DB, showID string, delay time.Duration, columns map[string]any) error {
	delaySec := delay.Seconds() * (1 + maxJitterRatio*rand.Float64()) //nolint:gosec // Jitter needs no secure source.
	columns["next_check_at"] = gorm.Expr("now() + make_interval(secs => ?)", delaySec)
	if err := db.Table("feeds").Where("show_id = ?", showID).Updates(columns).Error; err != nil {
		return fmt.Errorf("schedule check delay=%s: %w", delay, err)
	}
	return nil
}

func calculateCheckDelay(refreshInterval, maxAge time.Duration) time.Duration {
	return max(refreshInterval, min(maxAge, maxCacheDelay))
}

// calculateRetryDelay doubles with each consecutive failure.
func calculateRetryDelay(refreshInterval time.Duration, failureCount int, retryAfter time.Duration) time.Duration {
	delay := min(refreshInterval, firstRetryDelay)
	for count := 1; count < failureCount && delay < maxCheckDelay; count++ {
		delay *= 2
	}
	return min(max(delay, retryAfter), maxCheckDelay)
}
