package website

import (
	"context"
	"hash/crc32"
	"regexp"
	"slices"
	"strings"

	"github.com/google/uuid"

	"kilocycle.app/server/internal/podcast"
	"kilocycle.app/server/internal/usersync"
)

const (
	followsPerPage  = 50
	maxInitialCount = 2
	// plateColorCount is the number of .plate-color-N rules in lists.css.
	plateColorCount = 6
)

var initialPattern = regexp.MustCompile(`[\p{L}\p{N}]\p{M}*`)

// followList is one page of an account's follows. A page number of 0 means that there is no such page.
type followList struct {
	TotalCount         int
	Shows              []followedShow
	PreviousPageNumber int
	NextPageNumber     int
}

// followedShow has no URL: artwork would be a third-party request, and a feed URL can hold a token.
type followedShow struct {
	// Title is empty when the server does not know the show.
	Title           string
	Publisher       string
	Initials        string
	PlateColorIndex uint32
	LatestEpisode   *podcast.Episode
}

// listFollows returns the nearest existing page to pageNumber, most recently followed first.
func (h handlers) listFollows(ctx context.Context, accountID uuid.UUID, pageNumber int) (followList, error) {
	showIDs, err := h.services.Sync.ListKeys(ctx, accountID, usersync.Follows)
	if err != nil || len(showIDs) == 0 {
		return followList{}, err
	}
	pages := slices.Collect(slices.Chunk(showIDs, followsPerPage))
	pageNumber = min(max(pageNumber, 1), len(pages))
	pageShowIDs := pages[pageNumber-1]

	showByID, err := h.services.Podcasts.ListLatestEpisodes(ctx, pageShowIDs, 1)
	if err != nil {
		return followList{}, err
	}
	list := followList{TotalCount: len(showIDs), PreviousPageNumber: pageNumber - 1}
	if pageNumber < len(pages) {
		list.NextPageNumber = pageNumber + 1
	}
	for _, showID := range pageShowIDs {
		list.Shows = append(list.Shows, convertShow(showByID[showID]))
	}
	return list, nil
}

func convertShow(source podcast.ShowWithEpisodes) followedShow {
	show := followedShow{
		Title:           source.Show.Title,
		Publisher:       source.Show.Publisher,
		Initials:        getInitials(source.Show.Title),
		PlateColorIndex: crc32.ChecksumIEEE([]byte(source.Show.Title)) % plateColorCount,
	}
	if len(source.Episodes) > 0 {
		show.LatestEpisode = &source.Episodes[0]
	}
	return show
}

// getInitials returns the first letter or digit of each of the first two words that have one.
func getInitials(title string) string {
	var initials []string
	for word := range strings.FieldsSeq(title) {
		if initial := initialPattern.FindString(word); initial != "" && len(initials) < maxInitialCount {
			initials = append(initials, initial)
		}
	}
	return strings.ToUpper(strings.Join(initials, ""))
}
