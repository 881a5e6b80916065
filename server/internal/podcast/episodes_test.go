package podcast

import (
	"errors"
	"net/http"
	"testing"

	"kilocycle.app/server/internal/database/databasetest"
	"kilocycle.app/server/internal/expect"
	"kilocycle.app/server/internal/feed"
	"kilocycle.app/server/internal/feed/feedtest"
)

const chapterPath = "/chapters.json"

var fileChapters = []feed.Chapter{{StartSec: 5, Title: "From the file"}}

// addEpisodeWithChapterFile returns the id of an episode whose chapter file holds fileChapters.
func (f *fixture) addEpisodeWithChapterFile() string {
	chaptersURL := f.publisher.ServeBody(chapterPath, `{"chapters": [{"startTime": 5, "title": "From the file"}]}`)
	document := feedtest.NewDocument(1)
	document.Items[0].ExtraXML = `<podcast:chapters url="` + chaptersURL + `"/>`
	return f.listEpisodes(f.addShow(f.publish(document)))[0].ID
}

func TestEpisodePagesKeepDocumentOrderForEqualDates(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	document := feedtest.NewDocument(5)
	for index := range document.Items {
		document.Items[index].PubDate = document.Items[0].PubDate
	}
	show := f.addShow(f.publish(document))

	var titles []string
	for request := (PageRequest{Limit: 2}); len(titles) == 0 || request.Cursor != ""; {
		page, err := f.service.ListEpisodes(t.Context(), show.ID, request)
		expect.NoError(t, err)
		titles, request.Cursor = append(titles, getEpisodeTitles(page.Rows)...), page.NextCursor
	}

	expect.Equal(t, []string{"Episode 5", "Episode 4", "Episode 3", "Episode 2", "Episode 1"}, titles)
}

func TestNewEpisodeDoesNotShiftTheNextPage(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	show := f.addShow(f.publish(feedtest.NewDocument(2)))
	page, err := f.service.ListEpisodes(t.Context(), show.ID, PageRequest{Limit: 1})
	expect.NoError(t, err)
	f.publish(feedtest.NewDocument(3))
	f.refreshShow(show)

	page, err = f.service.ListEpisodes(t.Context(), show.ID, PageRequest{Limit: 1, Cursor: page.NextCursor})

	expect.NoError(t, err)
	expect.Equal(t, []string{"Episode 1"}, getEpisodeTitles(page.Rows))
}

func TestParseCursorRefusesOtherText(t *testing.T) {
	for _, cursor := range []string{"x", "1", "1_2_3", " 1_2", "9223372036854775807_0"} {
		if _, err := parseCursor(cursor); !errors.Is(err, ErrInvalidCursor) {
			t.Errorf("parseCursor(%q): err = %v, expected ErrInvalidCursor", cursor, err)
		}
	}
}

func TestListLatestEpisodesLimitsEachShowSeparately(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	longShow := f.addShow(f.publish(feedtest.NewDocument(5)))
	shortShow := f.addShow(f.publishEntry("Short", "", "").FeedURL)

	resultByShowID, err := f.service.ListLatestEpisodes(t.Context(), []string{longShow.ID, shortShow.ID, "unknown"}, 2)

	expect.NoError(t, err)
	expect.Equal(t, map[string]ShowWithEpisodes{
		longShow.ID:  {Show: longShow, Episodes: f.listEpisodes(longShow)[:2]},
		shortShow.ID: {Show: shortShow, Episodes: f.listEpisodes(shortShow)},
	}, resultByShowID)
}

func TestGetEpisodeDoesNotWaitForTheChapterFile(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	details := f.getEpisode(f.addEpisodeWithChapterFile())

	expect.Equal(t, true, details.AreChaptersPending)
	expect.Equal(t, 0, len(f.publisher.ListRequests(chapterPath)))
}

func TestUnreadableChapterFileIsNoLongerPending(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	episodeID := f.addEpisodeWithChapterFile()
	f.publisher.ServeBody(chapterPath, "<html>")

	expect.NoError(t, f.service.fetchChapterFile(t.Context(), episodeID))

	expect.Equal(t, false, f.getEpisode(episodeID).AreChaptersPending)
}

func TestFailedChapterFetchKeepsThePreviousChapters(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	episodeID := f.addEpisodeWithChapterFile()
	expect.NoError(t, f.service.fetchChapterFile(t.Context(), episodeID))
	f.publisher.ServeStatus(chapterPath, http.StatusServiceUnavailable)

	expect.NoError(t, f.service.fetchChapterFile(t.Context(), episodeID))

	expect.Equal(t, fileChapters, f.getEpisode(episodeID).Chapters)
}

func TestOldChapterFileIsServedWhileItIsFetchedAgain(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	episodeID := f.addEpisodeWithChapterFile()
	expect.NoError(t, f.service.fetchChapterFile(t.Context(), episodeID))
	databasetest.Exec(t, f.db, "UPDATE chapter_files SET checked_at = now() - interval '2 hours'")

	expect.Equal(t, fileChapters, f.getEpisode(episodeID).Chapters)
	expect.Equal(t, 1, f.countJobs(chapterArgs{}))
}
