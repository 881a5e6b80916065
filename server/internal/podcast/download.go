package podcast

import (
	"context"
	"crypto/sha256"
	"encoding/hex"
	"fmt"
	"net/url"
	"slices"
	"time"

	"golang.org/x/sync/semaphore"

	"kilocycle.app/server/internal/feed"
	"kilocycle.app/server/internal/httpclient"
)

const (
	// downloadTimeout covers a feed together with the feeds that it says it has moved to.
	downloadTimeout = 60 * time.Second
	maxMoveCount    = 3
	// Parsing takes many times the size of a feed in memory, and only processor time, so more at once gain nothing.
	maxConcurrentParseCount = 4
)

// download is the outcome of one check of a feed.
type download struct {
	// isUnchanged is true when the feed equals the known version. It was then not parsed, and only validators and maxAge are set.
	isUnchanged bool
	feed        feed.Feed
	// urls lead from the requested URL to the one to use in the future.
	urls       []string
	validators httpclient.Validators
	bodyHash   string
	maxAge     time.Duration
}

func (result download) getFeedURL() string { return result.urls[len(result.urls)-1] }

// isOwnURL reports whether feedURL is where the last document came from, with or without the credentials and the query.
// A members' feed often names its public URL in itunes:new-feed-url, and following that would lose the paid episodes.
func (result download) isOwnURL(feedURL string) bool {
	requestedURL, permanentURL := result.urls[len(result.urls)-2], result.getFeedURL()
	return containsFeedURL([]string{requestedURL, permanentURL, getPublicURL(requestedURL), getPublicURL(permanentURL)}, feedURL)
}

// downloader is safe for concurrent use.
type downloader struct {
	client     *httpclient.Client
	parseSlots *semaphore.Weighted
}

func newDownloader(client *httpclient.Client) downloader {
	return downloader{client: client, parseSlots: semaphore.NewWeighted(maxConcurrentParseCount)}
}

// downloadFeed fetches and parses a feed, and follows its itunes:new-feed-url. storedState describes the stored version,
// and is zero for an unconditional request. Every error is a *FeedError.
func (d downloader) downloadFeed(ctx context.Context, feedURL string, storedState feedState) (download, error) {
	ctx, cancel := context.WithTimeout(ctx, downloadTimeout)
	defer cancel()

	result, err := d.downloadDocument(ctx, feedURL, storedState)
	if err != nil {
		return download{}, &FeedError{Code: classifyFailure(err), Cause: err}
	}
	if result.isUnchanged {
		return result, nil
	}
	result = d.followMoves(ctx, result)
	if len(result.feed.Items) == 0 {
		return download{}, &FeedError{Code: FeedHasNoAudio, Cause: errNoAudio}
	}
	return result, nil
}

func (d downloader) downloadDocument(ctx context.Context, feedURL string, storedState feedState) (download, error) {
	response, err := d.client.Get(ctx, httpclient.Request{
		URL:          feedURL,
		Accept:       feed.AcceptHeader,
		MaxBodyBytes: feed.MaxBytes,
		Validators:   storedState.getValidators(),
	})
	if err != nil {
		return download{}, err
	}
	bodyDigest := sha256.Sum256(response.Body)
	bodyHash := hex.EncodeToString(bodyDigest[:])
	permanentURL := feed.EscapeURL(response.PermanentURL.String())
	if response.IsNotModified {
		return download{isUnchanged: true, validators: storedState.getValidators(), maxAge: response.MaxAge}, nil
	}
	if bodyHash == storedState.BodyHash && permanentURL == feedURL {
		return download{isUnchanged: true, validators: response.Validators, maxAge: response.MaxAge}, nil
	}

	parsedFeed, err := d.parseFeed(ctx, response)
	if err != nil {
		return download{}, err
	}
	return download{
		feed:       parsedFeed,
		urls:       []string{feedURL, permanentURL},
		validators: response.Validators,
		bodyHash:   bodyHash,
		maxAge:     response.MaxAge,
	}, nil
}

func (d downloader) parseFeed(ctx context.Context, response httpclient.Response) (feed.Feed, error) {
	if err := d.parseSlots.Acquire(ctx, 1); err != nil {
		return feed.Feed{}, fmt.Errorf("wait for one of maxConcurrentParseCount=%d slots: %w", maxConcurrentParseCount, err)
	}
	defer d.parseSlots.Release(1)
	return feed.Parse(response.Body, response.FinalURL)
}

// followMoves returns the last usable feed along itunes:new-feed-url, or origin when the feeds form a loop.
func (d downloader) followMoves(ctx context.Context, origin download) download {
	current := origin
	for range maxMoveCount {
		newURL := current.feed.NewFeedURL
		if newURL == "" || current.isOwnURL(newURL) {
			break
		}
		if containsFeedURL(current.urls, newURL) {
			return origin
		}
		next, err := d.downloadDocument(ctx, newURL, feedState{})
		if err != nil || len(next.feed.Items) == 0 || containsFeedURL(current.urls, next.getFeedURL()) {
			break
		}
		next.urls = slices.Concat(current.urls, next.urls)
		current = next
	}
	return current
}

func containsFeedURL(feedURLs []string, feedURL string) bool {
	return slices.ContainsFunc(feedURLs, func(candidate string) bool { return hashFeedURL(candidate) == hashFeedURL(feedURL) })
}

func getPublicURL(feedURL string) string {
	parsedURL, err := url.Parse(feedURL)
	if err != nil {
		return feedURL
	}
	return feed.RemoveSecrets(parsedURL).String()
}
