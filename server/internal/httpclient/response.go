package httpclient

import (
	"fmt"
	"net/http"
	"net/url"
	"regexp"
	"strconv"
	"time"
)

var maxAgePattern = regexp.MustCompile(`(?i)\bmax-age=(\d{1,9})\b`)

// Validators identify one version of a document.
type Validators struct {
	ETag         string
	LastModified string
}

// Response is a successful reply.
type Response struct {
	// Body is nil when IsNotModified is true.
	Body          []byte
	IsNotModified bool
	Validators    Validators
	// MaxAge is from Cache-Control, or 0.
	MaxAge time.Duration
	// FinalURL served the body. It is the base of relative links.
	FinalURL *url.URL
	// PermanentURL is the last URL reached through permanent redirects alone: the one to request in the future.
	PermanentURL *url.URL
}

// StatusError is a reply with an unexpected status.
type StatusError struct {
	StatusCode int
	// RetryAfter is from the header of that name, or 0.
	RetryAfter time.Duration
}

func (e *StatusError) Error() string {
	return fmt.Sprintf("unexpected status=%d %s", e.StatusCode, http.StatusText(e.StatusCode))
}

func newResponse(httpResponse *http.Response) Response {
	header := httpResponse.Header
	return Response{
		IsNotModified: httpResponse.StatusCode == http.StatusNotModified,
		Validators:    Validators{ETag: header.Get("ETag"), LastModified: header.Get("Last-Modified")},
		MaxAge:        parseMaxAge(header.Get("Cache-Control")),
		FinalURL:      httpResponse.Request.URL,
		PermanentURL:  findPermanentURL(httpResponse.Request),
	}
}

func newStatusError(httpResponse *http.Response) *StatusError {
	return &StatusError{
		StatusCode: httpResponse.StatusCode,
		RetryAfter: parseRetryAfter(httpResponse.Header.Get("Retry-After")),
	}
}

// findPermanentURL walks the redirect chain backwards, and returns the URL that sent the earliest temporary redirect.
func findPermanentURL(finalRequest *http.Request) *url.URL {
	permanentURL := finalRequest.URL
	for redirect := finalRequest.Response; redirect != nil; redirect = redirect.Request.Response {
		if redirect.StatusCode != http.StatusMovedPermanently && redirect.StatusCode != http.StatusPermanentRedirect {
			permanentURL = redirect.Request.URL
		}
	}
	return permanentURL
}

func parseMaxAge(cacheControl string) time.Duration {
	match := maxAgePattern.FindStringSubmatch(cacheControl)
	if match == nil {
		return 0
	}
	seconds, _ := strconv.Atoi(match[1])
	return time.Duration(seconds) * time.Second
}

func parseRetryAfter(value string) time.Duration {
	if seconds, err := strconv.ParseInt(value, 10, 32); err == nil {
		return max(0, time.Duration(seconds)*time.Second)
	}
	if retryAt, err := http.ParseTime(value); err == nil {
		return max(0, time.Until(retryAt))
	}
	return 0
}
