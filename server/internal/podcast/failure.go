package podcast

import (
	"errors"
	"net/http"

	"kilocycle.app/server/internal/feed"
	"kilocycle.app/server/internal/httpclient"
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

// storageFailed is only recorded in the feeds table. It is not a FeedError, since the publisher is not the cause.
const storageFailed FailureCode = "storage_failed"

var errNoAudio = errors.New("no item has an audio enclosure")

// FeedError is a failure on the publisher's side. Cause can name a host or an address, so it is not for clients.
type FeedError struct {
	Code  FailureCode
	Cause error
}

func (err *FeedError) Error() string { return string(err.Code) + ": " + err.Cause.Error() }
func (err *FeedError) Unwrap() error { return err.Cause }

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
