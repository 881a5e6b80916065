package httpapi

import (
	"cmp"
	"context"
	"errors"

	"github.com/gofiber/fiber/v3"

	"kilocycle.app/server/internal/feed"
	"kilocycle.app/server/internal/httpapi/apigen"
	"kilocycle.app/server/internal/podcast"
)

const (
	codeFeedURLInvalid       = "feed_url_invalid"
	codeDirectoryUnavailable = "directory_unavailable"

	defaultPageLimit = 50
)

// The cause of a podcast.FeedError is not sent: it would tell a client what an internal host name resolves to.
var messageByFeedFailure = map[podcast.FailureCode]string{
	podcast.FeedUnreachable:  "the feed's server could not be reached, or failed",
	podcast.FeedNotFound:     "the feed's server has no document at feedUrl",
	podcast.FeedAccessDenied: "the feed's server denied access to feedUrl",
	podcast.FeedIsWebPage:    "feedUrl is an HTML page, not a feed",
	podcast.FeedMalformed:    "feedUrl is not a readable RSS or Atom feed",
	podcast.FeedHasNoAudio:   "no item of the feed has an audio enclosure",
	podcast.FeedTooLarge:     "the feed exceeds 64 MiB or 20,000 items",
}

type podcastHandlers struct {
	podcasts *podcast.Service
}

func (h podcastHandlers) ListShows(ctx context.Context, request apigen.ListShowsRequestObject) (apigen.ListShowsResponseObject, error) {
	params := request.Params
	filter := podcast.ShowFilter{
		Category: getValueOrZero(params.Category),
		Region:   getValueOrZero(params.Region),
		Query:    getValueOrZero(params.Query),
	}
	page, err := h.podcasts.ListShows(ctx, filter, newPageRequest(params.Cursor, params.Limit))
	if err != nil {
		return nil, translatePodcastError(err)
	}
	return apigen.ListShows200JSONResponse{
		Shows:      convertSlice(page.Rows, convertShow),
		NextCursor: getPointerOrNil(page.NextCursor),
	}, nil
}

func (h podcastHandlers) AddShow(ctx context.Context, request apigen.AddShowRequestObject) (apigen.AddShowResponseObject, error) {
	show, err := h.podcasts.AddShow(ctx, request.Body.FeedURL, GetClientIP(ctx))
	if err != nil {
		return nil, translatePodcastError(err)
	}
	return apigen.AddShow200JSONResponse(convertShow(show)), nil
}

func (h podcastHandlers) GetShow(ctx context.Context, request apigen.GetShowRequestObject) (apigen.GetShowResponseObject, error) {
	show, err := h.podcasts.GetShow(ctx, request.ID)
	if err != nil {
		return nil, translatePodcastError(err)
	}
	return apigen.GetShow200JSONResponse(convertShow(show)), nil
}

func (h podcastHandlers) ListShowEpisodes(ctx context.Context, request apigen.ListShowEpisodesRequestObject) (apigen.ListShowEpisodesResponseObject, error) {
	page, err := h.podcasts.ListEpisodes(ctx, request.ID, newPageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, translatePodcastError(err)
	}
	return apigen.ListShowEpisodes200JSONResponse{
		Episodes:   convertSlice(page.Rows, convertEpisode),
		NextCursor: getPointerOrNil(page.NextCursor),
	}, nil
}

func (h podcastHandlers) ListLatestEpisodes(ctx context.Context, request apigen.ListLatestEpisodesRequestObject) (apigen.ListLatestEpisodesResponseObject, error) {
	resultByShowID, err := h.podcasts.ListLatestEpisodes(ctx, request.Body.ShowIds, request.Body.EpisodesPerShow)
	if err != nil {
		return nil, err
	}

	response := apigen.ListLatestEpisodes200JSONResponse{Shows: []apigen.ShowWithEpisodes{}, UnknownShowIds: []string{}}
	seenIDs := map[string]bool{}
	for _, showID := range request.Body.ShowIds {
		if seenIDs[showID] {
			continue
		}
		seenIDs[showID] = true
		if result, exists := resultByShowID[showID]; exists {
			response.Shows = append(response.Shows, ConvertShowWithEpisodes(result))
		} else {
			response.UnknownShowIds = append(response.UnknownShowIds, showID)
		}
	}
	return response, nil
}

func (h podcastHandlers) GetEpisode(ctx context.Context, request apigen.GetEpisodeRequestObject) (apigen.GetEpisodeResponseObject, error) {
	details, err := h.podcasts.GetEpisode(ctx, request.ID)
	if err != nil {
		return nil, translatePodcastError(err)
	}
	return apigen.GetEpisode200JSONResponse{
		Episode:            convertEpisode(details.Episode),
		Show:               convertShow(details.Show),
		Notes:              convertSlice(details.Notes, convertNoteBlock),
		Chapters:           convertSlice(details.Chapters, convertChapter),
		AreChaptersPending: details.AreChaptersPending,
	}, nil
}

func (h podcastHandlers) GetDirectoryFacets(ctx context.Context, _ apigen.GetDirectoryFacetsRequestObject) (apigen.GetDirectoryFacetsResponseObject, error) {
	categories, err := h.podcasts.ListCategories(ctx)
	if err != nil {
		return nil, err
	}
	regions, err := h.podcasts.ListRegions(ctx)
	if err != nil {
		return nil, err
	}
	return apigen.GetDirectoryFacets200JSONResponse{
		Categories: convertSlice(categories, convertFacet),
		Regions:    convertSlice(regions, convertFacet),
	}, nil
}

func (h podcastHandlers) SearchExternalDirectory(ctx context.Context, request apigen.SearchExternalDirectoryRequestObject) (apigen.SearchExternalDirectoryResponseObject, error) {
	shows, err := h.podcasts.SearchExternalDirectory(ctx, request.Params.Query, GetClientIP(ctx))
	if err != nil {
		return nil, translatePodcastError(err)
	}
	return apigen.SearchExternalDirectory200JSONResponse{
		IsEnabled: h.podcasts.IsExternalSearchEnabled(),
		Shows:     convertSlice(shows, convertExternalShow),
	}, nil
}

func newPageRequest(cursor *string, limit *int) podcast.PageRequest {
	return podcast.PageRequest{Cursor: getValueOrZero(cursor), Limit: cmp.Or(getValueOrZero(limit), defaultPageLimit)}
}

func translatePodcastError(err error) error {
	if feedError, isFeedError := errors.AsType[*podcast.FeedError](err); isFeedError {
		return newAPIError(fiber.StatusUnprocessableEntity, string(feedError.Code), errors.New(messageByFeedFailure[feedError.Code]))
	}
	switch {
	case errors.Is(err, podcast.ErrNotFound):
		return newAPIError(fiber.StatusNotFound, codeNotFound, podcast.ErrNotFound)
	case errors.Is(err, podcast.ErrInvalidCursor):
		return newAPIError(fiber.StatusBadRequest, codeInvalidRequest, err)
	case errors.Is(err, feed.ErrInvalidURL):
		return newAPIError(fiber.StatusBadRequest, codeFeedURLInvalid, err)
	case errors.Is(err, podcast.ErrProviderUnavailable):
		return errors.Join(newAPIError(fiber.StatusBadGateway, codeDirectoryUnavailable, podcast.ErrProviderUnavailable), err)
	default:
		return err
	}
}
