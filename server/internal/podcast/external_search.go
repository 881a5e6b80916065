package podcast

import (
	"cmp"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"regexp"
	"slices"
	"strconv"
	"time"

	"kilocycle.app/server/internal/feed"
	"kilocycle.app/server/internal/httpclient"
	"kilocycle.app/server/internal/ratelimit"
	"kilocycle.app/server/internal/richtext"
)

const (
	maxExternalShowCount  = 25
	maxExternalNameLength = 300
	maxExternalReplyBytes = 2 << 20
	externalSearchTimeout = 8 * time.Second
)

// A scheme, or a host that is followed by a path or a query.
var urlPattern = regexp.MustCompile(`://|\S\.[\w-]+(?::\d+)?[/?]\S`)

// ErrProviderUnavailable reports that the external directory gave no usable reply.
var ErrProviderUnavailable = errors.New("the external directory is unavailable")

// ExternalShow is a result of the external directory. Pass FeedURL to AddShow to read its episodes.
type ExternalShow struct {
	Title      string
	Publisher  string
	FeedURL    string
	ArtworkURL string
}

// iTunesResult is an entry of a reply in the iTunes Search format.
type iTunesResult struct {
	CollectionName string `json:"collectionName"`
	ArtistName     string `json:"artistName"`
	FeedURL        string `json:"feedUrl"`
	LargeArtwork   string `json:"artworkUrl600"`
	SmallArtwork   string `json:"artworkUrl100"`
}

// IsExternalSearchEnabled reports whether the operator has set a provider.
func (service *Service) IsExternalSearchEnabled() bool {
	return service.config.SearchURL.Host != ""
}

// SearchExternalDirectory returns the provider's matches, without the shows that ListShows has.
// It stores nothing, because providers forbid building a database from their replies.
// It fails with ErrProviderUnavailable or a *ratelimit.ExceededError.
func (service *Service) SearchExternalDirectory(ctx context.Context, query, clientIP string) ([]ExternalShow, error) {
	// A feed URL pasted into the search field can hold a private token, which the provider must not see.
	if !service.IsExternalSearchEnabled() || urlPattern.MatchString(query) || len(splitSearchWords(query)) == 0 {
		return nil, nil
	}
	if err := service.consumeSearchQuota(ctx, clientIP); err != nil {
		return nil, err
	}
	shows, err := service.queryProvider(ctx, query)
	if err != nil {
		return nil, fmt.Errorf("%w: %w", ErrProviderUnavailable, err)
	}
	return service.removeListedShows(ctx, shows)
}

// consumeSearchQuota gives one client at most half of the provider's quota.
func (service *Service) consumeSearchQuota(ctx context.Context, clientIP string) error {
	quota := service.config.SearchRequestsPerMinute
	clientRule := ratelimit.Rule{Name: "external_searches_per_ip", Limit: max(1, quota/2), Window: time.Minute}
	if err := service.limiter.Consume(ctx, clientRule, clientIP); err != nil {
		return err
	}
	return service.limiter.Consume(ctx, ratelimit.Rule{Name: "external_searches", Limit: quota, Window: time.Minute}, "")
}

func (service *Service) queryProvider(ctx context.Context, query string) ([]ExternalShow, error) {
	ctx, cancel := context.WithTimeout(ctx, externalSearchTimeout)
	defer cancel()

	searchURL := service.config.SearchURL
	parameters := searchURL.Query()
	parameters.Set("term", query)
	parameters.Set("media", "podcast")
	parameters.Set("limit", strconv.Itoa(maxExternalShowCount))
	searchURL.RawQuery = parameters.Encode()
	response, err := service.client.Get(ctx, httpclient.Request{URL: searchURL.String(), MaxBodyBytes: maxExternalReplyBytes})
	if err != nil {
		return nil, err
	}
	return parseProviderReply(response.Body)
}

// parseProviderReply decodes each result separately, so that an unusable one does not cost the others.
func parseProviderReply(body []byte) ([]ExternalShow, error) {
	var reply struct {
		Results []json.RawMessage `json:"results"`
	}
	if err := json.Unmarshal(body, &reply); err != nil {
		return nil, fmt.Errorf("decode reply: %w", err)
	}

	var shows []ExternalShow
	seenURLs := map[string]bool{}
	for _, rawResult := range reply.Results {
		var result iTunesResult
		if json.Unmarshal(rawResult, &result) != nil {
			continue
		}
		show := ExternalShow{
			Title:      richtext.CleanLine(result.CollectionName, maxExternalNameLength),
			Publisher:  richtext.CleanLine(result.ArtistName, maxExternalNameLength),
			FeedURL:    feed.ResolveURL(result.FeedURL, nil),
			ArtworkURL: feed.ResolveURL(cmp.Or(result.LargeArtwork, result.SmallArtwork), nil),
		}
		if show.Title != "" && show.FeedURL != "" && !seenURLs[show.FeedURL] {
			seenURLs[show.FeedURL] = true
			shows = append(shows, show)
		}
	}
	return shows[:min(len(shows), maxExternalShowCount)], nil
}

func (service *Service) removeListedShows(ctx context.Context, shows []ExternalShow) ([]ExternalShow, error) {
	urlHashes := make([]string, len(shows))
	for index, show := range shows {
		urlHashes[index] = hashFeedURL(show.FeedURL)
	}
	var listedHashes []string
	err := service.db.WithContext(ctx).Model(&feedAlias{}).
		Joins("JOIN shows ON shows.id = show_id").
		Where("is_listed AND url_hash IN ?", urlHashes).
		Pluck("url_hash", &listedHashes).Error
	if err != nil {
		return nil, fmt.Errorf("find listed shows among external results: %w", err)
	}
	return slices.DeleteFunc(shows, func(show ExternalShow) bool {
		return slices.Contains(listedHashes, hashFeedURL(show.FeedURL))
	}), nil
}
