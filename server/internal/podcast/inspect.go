package podcast

import (
	"context"
	"time"

	"kilocycle.app/server/internal/feed"
	"kilocycle.app/server/internal/httpclient"
)

// A stored show gets a random id. This fixed one makes the ids of two inspections comparable.
const inspectedShowID = "inspected"

// InspectURL returns what the server would store for the feed at address, and stores nothing.
func InspectURL(ctx context.Context, client *httpclient.Client, address string) (ShowWithEpisodes, error) {
	feedURL, err := feed.NormalizeURL(address)
	if err != nil {
		return ShowWithEpisodes{}, err
	}
	downloader := newDownloader(client)
	result, err := downloader.downloadDocument(ctx, feedURL, feedState{})
	if err != nil {
		return ShowWithEpisodes{}, err
	}
	result = downloader.followMoves(ctx, result)
	return convertParsedFeed(result.feed, result.getFeedURL()), nil
}

// InspectDocument is like InspectURL for the content of a feed.
func InspectDocument(body []byte) (ShowWithEpisodes, error) {
	parsedFeed, err := feed.Parse(body, nil)
	if err != nil {
		return ShowWithEpisodes{}, err
	}
	return convertParsedFeed(parsedFeed, ""), nil
}

func convertParsedFeed(parsedFeed feed.Feed, feedURL string) ShowWithEpisodes {
	rows := buildEpisodeRows(inspectedShowID, parsedFeed.Items, nil, time.Now())
	result := ShowWithEpisodes{Show: mergeShow(Show{ID: inspectedShowID, FeedURL: feedURL}, parsedFeed, len(rows))}
	for _, row := range rows {
		result.Episodes = append(result.Episodes, row.Episode)
	}
	return result
}
