package podcast

import (
	"cmp"
	"fmt"
	"slices"
	"strconv"
	"time"

	"kilocycle.app/server/internal/feed"
)

// A date further ahead than this is a typing error, which would keep its episode on top.
const maxFutureDateOffset = 30 * 24 * time.Hour

// storedEpisode holds what is needed to recognize an episode in a later version of its feed.
type storedEpisode struct {
	ID          string
	GUID        string `gorm:"column:guid"`
	AudioURL    string
	Title       string
	PublishedAt time.Time
	IsInFeed    bool
	ContentHash string
}

// identityKey is a pair of an episode's values. One with an empty value matches nothing.
type identityKey [2]string

// identityRules say when two items are one episode, the strongest evidence first.
var identityRules = []func(episode storedEpisode) identityKey{
	func(episode storedEpisode) identityKey { return identityKey{episode.GUID, episode.AudioURL} },
	func(episode storedEpisode) identityKey { return identityKey{episode.GUID, episode.Title} },
	func(episode storedEpisode) identityKey { return identityKey{episode.AudioURL, episode.Title} },
	func(episode storedEpisode) identityKey {
		return identityKey{episode.AudioURL, cmp.Or(episode.GUID, "no GUID")}
	},
}

// editRules also apply between two versions of a feed, but not inside one. With an unchanged publication time they
// recognize a new title and audio file, a new title and GUID, and a new scheme or signature in the audio URL.
var editRules = []func(episode storedEpisode) identityKey{
	func(episode storedEpisode) identityKey {
		return identityKey{episode.GUID, formatUnixTime(episode.PublishedAt)}
	},
	func(episode storedEpisode) identityKey {
		return identityKey{episode.AudioURL, formatUnixTime(episode.PublishedAt)}
	},
	func(episode storedEpisode) identityKey {
		return identityKey{feed.GetAudioFileLocation(episode.AudioURL), formatUnixTime(episode.PublishedAt) + " " + episode.Title}
	},
}

func (key identityKey) isComplete() bool { return key[0] != "" && key[1] != "" }

func formatUnixTime(instant time.Time) string { return strconv.FormatInt(instant.Unix(), 10) }

func convertToStoredEpisode(item feed.Item) storedEpisode {
	return storedEpisode{GUID: item.GUID, AudioURL: item.AudioURL, Title: item.Title, PublishedAt: item.PublishedAt}
}

// buildEpisodeRows returns one row for each distinct episode in items, newest first.
// An item that matches one of storedEpisodes keeps its id.
func buildEpisodeRows(showID string, items []feed.Item, storedEpisodes []storedEpisode, now time.Time) []episodeRow {
	items = removeDuplicates(sortNewestFirst(items, now))
	matches := matchStoredEpisodes(items, storedEpisodes)
	firstSeenAt := chooseFirstSeenTime(items, len(storedEpisodes) > 0, now)
	usedIDs := make(map[string]bool, len(items))
	for _, episode := range storedEpisodes {
		usedIDs[episode.ID] = true
	}

	rows := make([]episodeRow, len(items))
	for index, item := range items {
		rows[index] = newEpisodeRow(showID, item)
		row, match := &rows[index], matches[index]
		if row.ID = match.ID; row.ID == "" {
			row.ID = allocateEpisodeID(showID, item, usedIDs)
		}
		row.PublishedAt = cmp.Or(item.PublishedAt, match.PublishedAt, firstSeenAt).UTC()
	}

	slices.SortStableFunc(rows, func(a, b episodeRow) int { return b.PublishedAt.Compare(a.PublishedAt) })
	// Ties are counted from the oldest, so that a new episode leaves the other rows as they are.
	for index := len(rows) - 1; index >= 0; index-- {
		if index+1 < len(rows) && rows[index].PublishedAt.Equal(rows[index+1].PublishedAt) {
			rows[index].TieRank = rows[index+1].TieRank + 1
		}
		rows[index].ContentHash = hashContent(rows[index])
	}
	return rows
}

// sortNewestFirst returns a copy in which undated items come last.
func sortNewestFirst(items []feed.Item, now time.Time) []feed.Item {
	items = slices.Clone(items)
	for index := range items {
		if items[index].PublishedAt.After(now.Add(maxFutureDateOffset)) {
			items[index].PublishedAt = time.Time{}
		}
	}
	slices.SortStableFunc(items, func(a, b feed.Item) int { return b.PublishedAt.Compare(a.PublishedAt) })
	return items
}

// removeDuplicates keeps the first item of each episode.
func removeDuplicates(items []feed.Item) []feed.Item {
	for _, getKey := range identityRules {
		seenKeys := make(map[identityKey]bool, len(items))
		items = slices.DeleteFunc(items, func(item feed.Item) bool {
			key := getKey(convertToStoredEpisode(item))
			isDuplicate := key.isComplete() && seenKeys[key]
			seenKeys[key] = true
			return isDuplicate
		})
	}
	return items
}

// matchStoredEpisodes returns the stored episode of each item, or a zero value. None is matched twice.
func matchStoredEpisodes(items []feed.Item, storedEpisodes []storedEpisode) []storedEpisode {
	matches := make([]storedEpisode, len(items))
	matchedIDs := make(map[string]bool, len(storedEpisodes))
	for _, getKey := range slices.Concat(identityRules, editRules) {
		if len(matchedIDs) == min(len(items), len(storedEpisodes)) {
			break
		}
		candidateByKey := map[identityKey]storedEpisode{}
		for _, episode := range storedEpisodes {
			key := getKey(episode)
			if key.isComplete() && !matchedIDs[episode.ID] && !candidateByKey[key].IsInFeed {
				candidateByKey[key] = episode
			}
		}
		for index, item := range items {
			candidate, exists := candidateByKey[getKey(convertToStoredEpisode(item))]
			if exists && matches[index].ID == "" && !matchedIDs[candidate.ID] {
				matches[index], matchedIDs[candidate.ID] = candidate, true
			}
		}
	}
	return matches
}

// chooseFirstSeenTime returns the date for new undated items. In a known feed they were published just now.
// In a new feed their age is unknown, so they go with its oldest item.
func chooseFirstSeenTime(sortedItems []feed.Item, isFeedKnown bool, now time.Time) time.Time {
	if !isFeedKnown {
		for _, item := range slices.Backward(sortedItems) {
			if !item.PublishedAt.IsZero() {
				return item.PublishedAt
			}
		}
	}
	return now.Truncate(time.Second)
}

// allocateEpisodeID derives an id that is not in usedIDs, and adds it.
func allocateEpisodeID(showID string, item feed.Item, usedIDs map[string]bool) string {
	id := hashValues(showID, cmp.Or(item.GUID, item.AudioURL))
	for usedIDs[id] {
		id = hashValues(id, item.AudioURL, item.Title)
	}
	usedIDs[id] = true
	return id
}

func newEpisodeRow(showID string, item feed.Item) episodeRow {
	return episodeRow{
		Episode: Episode{
			ShowID:      showID,
			Title:       item.Title,
			Summary:     item.Summary,
			AudioURL:    item.AudioURL,
			AudioType:   item.AudioType,
			AudioBytes:  item.AudioBytes,
			ArtworkURL:  item.ArtworkURL,
			DurationSec: item.DurationSec,
		},
		GUID:        item.GUID,
		IsInFeed:    true,
		Chapters:    item.Chapters,
		ChaptersURL: item.ChaptersURL,
		NotesHTML:   item.NotesHTML,
	}
}

func hashContent(row episodeRow) string {
	numbers := fmt.Sprint(row.AudioBytes, row.DurationSec, row.PublishedAt.Unix(), row.TieRank, row.Chapters)
	return hashValues(
		row.GUID, row.Title, row.Summary, row.AudioURL, row.AudioType, row.ArtworkURL, row.ChaptersURL, row.NotesHTML, numbers,
	)
}
