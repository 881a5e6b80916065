package podcast

import (
	"context"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"net/http"
	"slices"
	"time"

	"kilocycle.app/server/internal/feed"
	"kilocycle.app/server/internal/httpclient"
)

const (
	// downloadTimeout covers a feed together with the feeds that it says it has moved to.
	downloadTimeout = 60 * time.Second
	maxMoveCount    = 3
	feedMediaTypes  = "application/rss+xml, application/atom+xml, application/xml;q=0.9, text/xml;q=0.9, */*;q=0.8"
)

// FailureCode says why a feed could not be read. Its values are error codes of the API.
type FailureCode string

// The failure codes.
const (
	FeedUnreachable  FailureCode = "feed_unreachable"
	FeedNotFound     FailureCode = "feed_not_found"
	FeedAccessDenied FailureCode = "feed_access_denied"
	FeedIsWebPage    FailureCode = "feed_is_web_page"
	FeedMalformed    FailureCode = "feed_malformed"
	FeedHasNoAudio   FailureCode = "feed_has_no_audio"
	FeedTooLarge     FailureCode = "feed_too_large"
)

var errNoAudio = errors.New("no item has an audio enclosure")

// FeedError is a failure on the publisher's side. Cause can name a host or an address, so it is not for clients.
type FeedError struct {
	Code  FailureCode
	Cause error
}

func (err *FeedError) Error() string { return string(err.Code) + ": " + err.Cause.Error() }
func (err *FeedError) Unwrap() error { return err.Cause }

// download is the outcome of one check of a feed.
type download struct {
	// isUnchanged is true when the feed equals the known version. It was then not parsed, and only maxAge is set.
	isUnchanged bool
	feed        feed.Feed
	// urls lead from the requested URL to the one to use in the future.
	urls       []string
	validators httpclient.Validators
	bodyHash   string
	maxAge     time.Duration
}

func (result download) getFeedURL() string { return result.urls[len(result.urls)-1] }

// downloadFeed fetches and parses a feed, and follows its itunes:new-feed-url. known describes the stored version,
// and is zero for an unconditional request. Every error is a *FeedError.
func downloadFeed(ctx context.Context, client *httpclient.Client, feedURL string, known feedState) (download, error) {
	ctx, cancel := context.WithTimeout(ctx, downloadTimeout)
	defer cancel()

	result, err := downloadDocument(ctx, client, feedURL, known)
	if err != nil {
		return download{}, &FeedError{Code: classifyFailure(err), Cause: err}
	}
	if result.isUnchanged {
		return result, nil
	}
	result = followMoves(ctx, client, result)
	if len(result.feed.Items) == 0 {
		return download{}, &FeedError{Code: FeedHasNoAudio, Cause: errNoAudio}
	}
	return result, nil
}

func downloadDocument(ctx context.Context, client *httpclient.Client, feedURL string, known feedState) (download, error) {
	response, err := client.Get(ctx, httpclient.Request{
		URL:          feedURL,
		Accept:       feedMediaTypes,
		MaxBodyBytes: feed.MaxBytes,
		Validators:   httpclient.Validators{ETag: known.ETag, LastModified: known.LastModified},
	})
	if err != nil {
		return download{}, err
	}
	bodyDigest := sha256.Sum256(response.Body)
	bodyHash := hex.EncodeToString(bodyDigest[:])
	permanentURL := response.PermanentURL.String()
	if response.IsNotModified || (bodyHash == known.BodyHash && permanentURL == feedURL) {
		return download{isUnchanged: true, maxAge: response.MaxAge}, nil
	}

	parsedFeed, err := feed.Parse(response.Body, response.FinalURL)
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

// followMoves returns the last usable feed along itunes:new-feed-url, or origin when the feeds form a loop.
func followMoves(ctx context.Context, client *httpclient.Client, origin download) download {
	current := origin
	for range maxMoveCount {
		newURL := current.feed.NewFeedURL
		if newURL == "" || containsFeedURL(current.urls[len(current.urls)-2:], newURL) {
			break
		}
		if containsFeedURL(current.urls, newURL) {
			return origin
		}
		next, err := downloadDocument(ctx, client, newURL, feedState{})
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

func classifyFailure(err error) FailureCode {
	if statusError, isStatusError := errors.AsType[*httpclient.StatusError](err); isStatusError {
		switch statusError.StatusCode {
		case http.StatusNotFound, http.StatusGone:
			return FeedNotFound
		case http.StatusUnauthorized, http.StatusPaymentRequired, http.StatusForbidden, http.StatusUnavailableForLegalReasons:
			return FeedAccessDenied
		}
	}
	switch {
	case errors.Is(err, feed.ErrWebPage):
		return FeedIsWebPage
	case errors.Is(err, feed.ErrMalformed):
		return FeedMalformed
	case errors.Is(err, feed.ErrTooLarge), errors.Is(err, httpclient.ErrBodyTooLarge):
		return FeedTooLarge
	default:
		return FeedUnreachable
	}
}
