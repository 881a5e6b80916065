package podcast

import (
	"slices"
	"testing"
	"time"

	"pgregory.net/rapid"

	"kilocycle.app/server/internal/expect"
	"kilocycle.app/server/internal/feed"
	"kilocycle.app/server/internal/propertytest"
)

var (
	monday  = time.Date(2024, time.March, 4, 8, 0, 0, 0, time.UTC)
	tuesday = monday.AddDate(0, 0, 1)
	friday  = monday.AddDate(0, 0, 4)
)

func newItem(guid, audioURL, title string, publishedAt time.Time) feed.Item {
	return feed.Item{GUID: guid, AudioURL: audioURL, Title: title, PublishedAt: publishedAt}
}

func convertToStoredEpisodes(rows []episodeRow) []storedEpisode {
	storedEpisodes := make([]storedEpisode, len(rows))
	for index, row := range rows {
		storedEpisodes[index] = storedEpisode{row.ID, row.GUID, row.AudioURL, row.Title, row.PublishedAt, true, row.ContentHash}
	}
	return storedEpisodes
}

func buildFirstRows(items ...feed.Item) []episodeRow {
	return buildEpisodeRows("show", items, nil, friday)
}

// buildNextRows builds the rows of a version of the feed that is read a day after previousRows.
func buildNextRows(previousRows []episodeRow, items ...feed.Item) []episodeRow {
	return buildEpisodeRows("show", items, convertToStoredEpisodes(previousRows), friday.AddDate(0, 0, 1))
}

func getRowTitles(rows []episodeRow) (titles []string) {
	for _, row := range rows {
		titles = append(titles, row.Title)
	}
	return titles
}

func TestEpisodeIdentityAcrossVersions(t *testing.T) {
	original := newItem("guid", "a.mp3", "Title", monday)
	tests := []struct {
		name          string
		before, after feed.Item
		expectsSameID bool
	}{
		{"new GUID", original, newItem("other", "a.mp3", "Title", tuesday), true},
		{"new audio URL", original, newItem("guid", "b.mp3", "Title", tuesday), true},
		{"new title", original, newItem("guid", "a.mp3", "Edited", tuesday), true},
		{"republished", original, newItem("guid", "a.mp3", "Title", tuesday), true},
		{"GUID removed", original, newItem("", "a.mp3", "Title", monday), true},
		{"new title and audio URL at the same time", original, newItem("guid", "b.mp3", "Edited", monday), true},
		{"new title and GUID at the same time", original, newItem("other", "a.mp3", "Edited", monday), true},
		{"new title without a GUID", newItem("", "a.mp3", "Title", monday), newItem("", "a.mp3", "Edited", tuesday), true},
		{"new signature without a GUID", newItem("", "https://a/1.mp3?s=1", "Title", monday), newItem("", "https://a/1.mp3?s=2", "Title", monday), true},
		{"https in a URL that is the GUID", newItem("http://a/1.mp3", "http://a/1.mp3", "Title", monday), newItem("https://a/1.mp3", "https://a/1.mp3", "Title", monday), true},
		{"bulletin that differs in the query", newItem("1", "https://a/play?id=1", "News", monday), newItem("2", "https://a/play?id=2", "News", monday), false},
		{"GUID reused for a later episode", original, newItem("guid", "b.mp3", "Next", tuesday), false},
		{"audio URL reused for a later episode", original, newItem("other", "a.mp3", "Next", tuesday), false},
		{"bulletin with the same title and time", original, newItem("other", "b.mp3", "Title", monday), false},
		{"same title without GUIDs", newItem("", "a.mp3", "News", monday), newItem("", "b.mp3", "News", monday), false},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			rowsBefore := buildFirstRows(test.before)

			rowsAfter := buildNextRows(rowsBefore, test.after)

			expect.Equal(t, test.expectsSameID, rowsAfter[0].ID == rowsBefore[0].ID)
		})
	}
}

func TestDuplicatesInsideOneVersion(t *testing.T) {
	older := newItem("guid", "a.mp3", "Title", monday)
	tests := []struct {
		name          string
		newer         feed.Item
		expectedCount int
	}{
		{"same GUID and title", newItem("guid", "b.mp3", "Title", tuesday), 1},
		{"same GUID and audio URL", newItem("guid", "a.mp3", "Edited", tuesday), 1},
		{"same audio URL and title", newItem("other", "a.mp3", "Title", tuesday), 1},
		{"same GUID only", newItem("guid", "b.mp3", "Next", tuesday), 2},
		{"same audio URL only", newItem("other", "a.mp3", "Rerun", tuesday), 2},
		{"same title only", newItem("other", "b.mp3", "Title", tuesday), 2},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			rows := buildFirstRows(older, test.newer)

			expect.Equal(t, test.expectedCount, len(rows))
			expect.Equal(t, tuesday, rows[0].PublishedAt)
		})
	}
}

func TestNewEpisodeWithAReusedGUIDDoesNotTakeTheOldID(t *testing.T) {
	first := newItem("guid", "a.mp3", "First", monday)
	rowsBefore := buildFirstRows(first)

	rowsAfter := buildNextRows(rowsBefore, newItem("guid", "b.mp3", "Second", monday), first)

	expect.Equal(t, []string{"Second", "First"}, getRowTitles(rowsAfter))
	expect.Equal(t, rowsBefore[0].ID, rowsAfter[1].ID)
}

func TestUndatedItemsOfANewFeedComeLastInDocumentOrder(t *testing.T) {
	rows := buildFirstRows(
		newItem("1", "1.mp3", "Undated", time.Time{}),
		newItem("2", "2.mp3", "Far future", friday.AddDate(70, 0, 0)),
		newItem("3", "3.mp3", "Dated", monday),
	)

	expect.Equal(t, []string{"Dated", "Undated", "Far future"}, getRowTitles(rows))
}

func TestUndatedItemKeepsItsFirstDate(t *testing.T) {
	undated := newItem("1", "1.mp3", "Undated", time.Time{})

	rows := buildNextRows(buildFirstRows(undated), undated)

	expect.Equal(t, friday, rows[0].PublishedAt)
}

func TestUndatedItemOfAKnownFeedIsNewest(t *testing.T) {
	dated := newItem("1", "1.mp3", "Dated", monday)

	rows := buildNextRows(buildFirstRows(dated), dated, newItem("2", "2.mp3", "Undated", time.Time{}))

	expect.Equal(t, []string{"Undated", "Dated"}, getRowTitles(rows))
}

// itemsGenerator draws from few values, so that items collide in every combination.
var itemsGenerator = rapid.SliceOfN(rapid.Custom(func(t *rapid.T) feed.Item {
	return newItem(
		rapid.SampledFrom([]string{"", "g1", "g2", "g3"}).Draw(t, "guid"),
		rapid.SampledFrom([]string{"a.mp3", "b.mp3", "c.mp3", "d.mp3"}).Draw(t, "audioURL"),
		rapid.SampledFrom([]string{"One", "Two", "Three", "Four"}).Draw(t, "title"),
		rapid.SampledFrom([]time.Time{{}, monday, tuesday}).Draw(t, "publishedAt"),
	)
}), 1, 12)

func TestReadingAVersionAgainChangesNothing(t *testing.T) {
	propertytest.Check(t, func(t *rapid.T) {
		items := itemsGenerator.Draw(t, "items")
		rows := buildNextRows(buildFirstRows(itemsGenerator.Draw(t, "previousItems")...), items...)

		changedRows, removedIDs := compareEpisodes(buildNextRows(rows, items...), convertToStoredEpisodes(rows))

		if len(changedRows) > 0 || len(removedIDs) > 0 {
			t.Fatalf("changedRows = %+v, removedIDs = %v, expected none", changedRows, removedIDs)
		}
	})
}

func TestRowsHaveDistinctIDsAndDescendingSortKeys(t *testing.T) {
	propertytest.Check(t, func(t *rapid.T) {
		rows := buildNextRows(buildFirstRows(itemsGenerator.Draw(t, "previousItems")...), itemsGenerator.Draw(t, "items")...)

		for index, row := range rows[1:] {
			previous := rows[index]
			isAfterPrevious := row.PublishedAt.Before(previous.PublishedAt) ||
				(row.PublishedAt.Equal(previous.PublishedAt) && row.TieRank < previous.TieRank)
			hasUsedID := slices.ContainsFunc(rows[:index+1], func(other episodeRow) bool { return other.ID == row.ID })
			if !isAfterPrevious || hasUsedID {
				t.Fatalf("row %d is out of order or repeats an id: %+v", index+1, rows)
			}
		}
	})
}

func TestReplacingEveryGUIDKeepsEveryID(t *testing.T) {
	propertytest.Check(t, func(t *rapid.T) {
		items := removeDuplicates(sortNewestFirst(itemsGenerator.Draw(t, "items"), friday))
		rowsBefore := buildFirstRows(items...)
		for index := range items {
			items[index].GUID = hashValues(items[index].AudioURL, items[index].Title)
		}

		rowsAfter := buildNextRows(rowsBefore, items...)

		if !slices.EqualFunc(rowsBefore, rowsAfter, func(a, b episodeRow) bool { return a.ID == b.ID }) {
			t.Fatalf("ids changed from %+v to %+v", rowsBefore, rowsAfter)
		}
	})
}
